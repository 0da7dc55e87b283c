import { useState } from 'react';
import { currentDay } from '../store/clock';
import { weightFormSchema } from '../store/weights';
import { useCheckedForm } from './useCheckedForm';
import { useWords } from './useWords';

/** The weight form's state. `submit(save)` saves a valid `{ kg, day }`. */
export const useWeightForm = () => {
  const schema = weightFormSchema(useWords().language);
  const [defaultValues] = useState(() => ({ kg: '', day: currentDay() }));
  const { form, values, errors } = useCheckedForm({
    defaultValues,
    schema,
    onSubmit: ({ value, meta: { save } }) => save(schema.parse(value)),
  });
  return {
    values,
    errors,
    set: form.setFieldValue,
    submit: (save) => form.handleSubmit({ save }),
  };
};
