import { useForm, useStore } from '@tanstack/react-form';
import { useWords } from './useWords';

// Compiling a schema takes longer than the few checks that it would speed up.
const UNCOMPILED = { jitless: true };

/**
 * A form that a zod `schema`, whose messages are locale keys, checks on submit. Gives the `form`,
 * its `values`, and each field's first error in words.
 */
export const useCheckedForm = ({ defaultValues, schema, onSubmit }) => {
  const t = useWords();
  const form = useForm({
    defaultValues,
    onSubmit,
    // The error is the form's own. Given the schema itself, the library would pin errors on fields
    // that only a mounted Field clears, and the form could never be submitted again.
    validators: { onSubmit: ({ value }) => schema.safeParse(value, UNCOMPILED).error },
  });
  const issues = useStore(form.store, (state) => state.errorMap.onSubmit?.issues) ?? [];
  return {
    form,
    values: useStore(form.store, (state) => state.values),
    errors: Object.fromEntries(issues.map(({ path, message }) => [path[0], t(message)]).reverse()),
  };
};
