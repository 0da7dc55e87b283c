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
    submit: async (save) => {
      // With no mounted fields, `handleSubmit` would stop at the errors of the last attempt.
      await form.validate('submit');
      return form.handleSubmit({ save });
    },
  };
};
