import { usePreventRemove } from '@react-navigation/native';
import { useWords } from '../../hooks/useWords';
import { leaveBy } from '../../utils/navigate';
import { askQuestion } from './QuestionSheet';

/** While it is on a screen, that screen asks before it closes, unless it is left with `finish`. */
const LeaveGuard = () => {
  const t = useWords();
  usePreventRemove(true, ({ data: { action } }) => {
    const leave = () => leaveBy(action);
    if (action.isSettled) return leave();
    return askQuestion({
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
