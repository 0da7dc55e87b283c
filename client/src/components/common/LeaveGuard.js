import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useIdleValue } from '../../hooks/useIdleValue';
import { useWords } from '../../hooks/useWords';
import { leaveBy } from '../../utils/navigate';
import { askQuestion } from './QuestionSheet';

const STAND_DOWN_MS = 400;

/** While `isOn`, its screen asks before it closes, unless it is left through `useFinish`. */
const LeaveGuard = ({ isOn }) => {
  const t = useWords();
  // Standing down makes the navigator render, so it waits until the save has shown.
  const isWatching = useIdleValue(isOn, isOn, STAND_DOWN_MS);
  const dropQuestion = useRef(null);
  useEffect(() => () => dropQuestion.current?.(), []);

  usePreventRemove(Boolean(isWatching), ({ data: { action } }) => {
    const leave = () => leaveBy(action);
    if (action.isSettled || !isOn) {
      leave();
      return;
    }
    dropQuestion.current = askQuestion({
      title: t('common.discardQuestion'),
      answers: [
        { title: t('common.keepEditing') },
        { title: t('common.discard'), kind: 'danger', run: leave },
      ],
    });
  });
  return null;
};

export default LeaveGuard;
