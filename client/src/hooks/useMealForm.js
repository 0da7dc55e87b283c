import { useEffect, useState } from 'react';
import { blankMeal, formOfMeal, mealFormSchema, readMealForm } from '../store/mealForm';
import { releasePhotos } from '../store/photos';
import { useCheckedForm } from './useCheckedForm';
import { useWords } from './useWords';

/** The quick log's state, for a new meal or for `stored`. `submit(save)` saves valid fields. */
export const useMealForm = (stored) => {
  const { language } = useWords();
  const [meal] = useState(() => stored ?? blankMeal());
  const [defaultValues] = useState(() => formOfMeal(meal, language));
  const { form, values, errors } = useCheckedForm({
    defaultValues,
    schema: mealFormSchema(language),
    onSubmit: ({ value, meta: { save } }) => save(readMealForm(value, meal, language)),
  });

  // A photo that leaves the form, or whose form closes, goes unless a saved meal has it.
  useEffect(
    () => () => {
      releasePhotos([meal.photoPath, values.photoPath]);
    },
    [meal, values.photoPath],
  );

  return {
    values,
    errors,
    isChanged: Object.keys(values).some((field) => values[field] !== defaultValues[field]),
    setter: (field) => (value) => form.setFieldValue(field, value),
    submit: (save) => form.handleSubmit({ save }),
  };
};
