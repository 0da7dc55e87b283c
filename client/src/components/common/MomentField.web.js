import { useState } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';
import { useWords } from '../../hooks/useWords';
import FieldFrame, { fieldStyles } from './FieldFrame';

/** What the field gives for typing that is no date or time, such as 30 February: forms refuse it. */
const UNREADABLE = 'unreadable';

/** The browser's own picker for a day (`YYYY-MM-DD`, or null) or, with mode 'time', an `HH:mm`. */
const MomentField = ({ label, mode = 'date', value, onChange, error, style }) => {
  const t = useWords();
  // Half-typed input has no value to clear, so clearing it takes a new element.
  const [{ shown, generation }, setSeen] = useState({ shown: value, generation: 0 });
  if (shown !== value) {
    setSeen({
      shown: value,
      generation: generation + Number(shown === UNREADABLE && value === null),
    });
  }

  const report = ({ target }) => {
    const typed = target.validity.badInput ? UNREADABLE : target.value || null;
    if (typed !== value) onChange(typed);
  };

  return (
    <FieldFrame label={label} error={error} style={style}>
      {createElement('input', {
        key: generation,
        type: mode,
        lang: t.language,
        'aria-label': label,
        'aria-invalid': Boolean(error),
        value: value === UNREADABLE ? '' : (value ?? ''),
        onChange: report,
        onKeyUp: report,
        style: [
          fieldStyles.box,
          fieldStyles.text,
          { boxSizing: 'border-box', borderStyle: 'solid', width: '100%' },
          error && fieldStyles.faulty,
        ],
      })}
    </FieldFrame>
  );
};

export default MomentField;
