import { useCallback, useState } from 'react';
import { BLANK_FORM, itemFormSchema, readItemForm } from '../store/itemForm';
import { useWords } from './useWords';

/**
 * Lines to check before they become items. Each starts as `{ name, code, printed, isFlagged }`, all
 * but the name optional; `estimate(draft, line)` may give it another estimated date than the vocabulary's.
 */
export const useReviewLines = (starts, estimate) => {
  const { language } = useWords();
  const settle = useCallback(
    (line) => {
      const { draft } = readItemForm(line.values, null, language);
      return {
        ...line,
        draft:
          estimate && draft.expiryEstimated
            ? { ...draft, expiresOn: estimate(draft, line) }
            : draft,
      };
    },
    [language, estimate],
  );
  const [lines, setLines] = useState(() =>
    starts.map(({ name, code, location, ...rest }, key) =>
      settle({ key, values: { ...BLANK_FORM, name, code, location }, ...rest }),
    ),
  );

  const change = useCallback(
    (key, fields) =>
      setLines((all) =>
        all.map((line) =>
          line.key === key
            ? settle({ ...line, errors: null, values: { ...line.values, ...fields } })
            : line,
        ),
      ),
    [settle],
  );
  const remove = useCallback(
    (key) => setLines((all) => all.filter((line) => line.key !== key)),
    [],
  );

  /** Marks the lines that have errors, and gives the place of the first: -1 when all are good. */
  const check = () => {
    const schema = itemFormSchema(language);
    const checked = lines.map((line) => {
      const issues = schema.safeParse(line.values).error?.issues;
      return issues
        ? {
            ...line,
            errors: Object.fromEntries(issues.map(({ path, message }) => [path[0], message])),
          }
        : line;
    });
    setLines(checked);
    return checked.findIndex(({ errors }) => errors);
  };

  return { lines, change, remove, check };
};
