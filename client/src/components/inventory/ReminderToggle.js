import { useWords } from '../../hooks/useWords';
import {
  openNotificationSettings,
  remindersShowInPage,
  useReminderPermission,
} from '../../store/reminders';
import Button from '../common/Button';
import { memoControl } from '../common/memoControl';
import Toggle from '../common/Toggle';

const ReminderToggle = ({ isOn, hasDate, onChange }) => {
  const t = useWords();
  const isDenied = useReminderPermission(({ permission }) => permission === 'denied');
  const hint =
    (isDenied && 'reminder.denied') ||
    (!hasDate && 'reminder.needsDate') ||
    (remindersShowInPage && 'reminder.inPage');
  return (
    <>
      <Toggle
        title={t('reminder.toggle')}
        hint={hint && t(hint)}
        value={isOn && hasDate}
        disabled={!hasDate}
        onChange={onChange}
      />
      {isDenied && (
        <Button kind="quiet" title={t('common.openSettings')} onPress={openNotificationSettings} />
      )}
    </>
  );
};

export default memoControl(ReminderToggle, 'onChange');
