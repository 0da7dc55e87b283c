import { readEntry } from '@meal-planner/kitchen';
import { foodOfLine, offerFoods } from '../store/habits';
import { listLineSchema } from '../store/shopping';
import { useCheckedForm } from './useCheckedForm';
import { useWords } from './useWords';

const OFFERS = 5;
const BLANK = { line: '' };

/** A line being typed into the list. `submit(offer)` saves its amount of an offer, or of its own food. */
export const useListLine = (save) => {
  const { language } = useWords();
  const { form, values, errors } = useCheckedForm({
    defaultValues: BLANK,
    schema: listLineSchema(language),
    onSubmit: async ({ value, meta: { offer } }) => {
      const saved = await save(foodOfLine(value.line, language, offer));
      // The cook may be typing the next line already.
      if (saved && form.getFieldValue('line') === value.line) form.reset();
    },
  });
  const { line } = values;
  const typed = line.trim() && readEntry(line, language).name;
  return {
    line,
    error: errors.line,
    offers: typed ? offerFoods(typed, language, OFFERS) : [],
    setLine: (text) => form.setFieldValue('line', text),
    submit: (offer) => form.handleSubmit({ offer }),
  };
};
