import { useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { currentDay } from '../store/clock';
import { weightFormSchema } from '../store/weights';
import { useFormErrors } from './useFormErrors';
import { useWords } from './useWords';

/** The weight form's state. `submit(save)` saves a valid `{ kg, day }`. */
export const useWeightForm = () => {
  const schema = weightFormSchema(useWords().language);
  const [defaultValues] = useState(() => ({ kg: '', day: currentDay() }));
  const form = useForm({
    defaultValues,
    validators: { onSubmit: schema },
    onSubmit: ({ value, meta: { save } }) => save(schema.parse(value)),
  });
  return {
    values: useStore(form.store, (state) => state.values),
    errors: useFormErrors(form),
    set: form.setFieldValue,
    submit: (save) => form.handleSubmit({ save }),
  };
};
