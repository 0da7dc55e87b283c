import { useStore } from '@tanstack/react-form';
import { useWords } from './useWords';

/** A form's first error for each field, in words. Its zod schema gives locale keys as messages. */
export const useFormErrors = (form) => {
  const t = useWords();
  const issues = useStore(form.store, (state) => state.errorMap.onSubmit);
  return Object.fromEntries(
    Object.entries(issues ?? {}).map(([field, [{ message }]]) => [field, t(message)]),
  );
};
