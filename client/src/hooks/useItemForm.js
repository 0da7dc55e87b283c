import { UNMEASURED, formatNumber, quantityAtShare } from '@meal-planner/kitchen';
import { useCallback, useMemo, useState } from 'react';
import { BLANK_FORM, formOfItem, itemFormSchema, readItemForm } from '../store/itemForm';
import { useCheckedForm } from './useCheckedForm';
import { useWords } from './useWords';

/** The item editor's state, for a new item or for `item`. `submit(save)` saves a valid draft. */
export const useItemForm = (item) => {
  const { language } = useWords();
  const [defaultValues] = useState(() => (item ? formOfItem(item, language) : BLANK_FORM));
  const { form, values, errors } = useCheckedForm({
    defaultValues,
    schema: useMemo(() => itemFormSchema(language, { isNew: !item }), [language, item]),
    onSubmit: ({ value, meta: { save } }) => save(readItemForm(value, item, language).draft),
  });
  const { draft, shownUnit } = useMemo(
    () => readItemForm(values, item, language),
    [values, item, language],
  );

  const set = useCallback(
    (fields) =>
      Object.entries(fields)
        .filter(([field, value]) => form.getFieldValue(field) !== value)
        .forEach(([field, value]) => form.setFieldValue(field, value)),
    [form],
  );

  return {
    values,
    draft,
    shownUnit,
    errors,
    set,
    isChanged: Object.keys(BLANK_FORM).some((field) => values[field] !== defaultValues[field]),
    setShare: (share) => {
      const amount =
        draft.unit === UNMEASURED ? '' : formatNumber(quantityAtShare(draft, share), language, 4);
      set({ share, amount, full: draft.initialQuantity });
    },
    submit: (save) => form.handleSubmit({ save }),
    /** Empties the form, and gives a function that puts back what it held, ahead of any new typing. */
    clear: () => {
      const held = form.state.values;
      form.reset();
      return () => set({ ...held, name: [held.name, form.state.values.name].join('\n').trim() });
    },
  };
};
