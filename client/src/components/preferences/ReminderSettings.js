import { useState } from 'react';
import { useWords } from '../../hooks/useWords';
import { updatePreferences, usePreferences } from '../../store/preferences';
import Card from '../common/Card';
import MomentField from '../common/MomentField';
import Stepper from '../common/Stepper';

const MOST_LEAD_DAYS = 7;

const saveTime = (reminderTime) =>
  /^\d\d:\d\d$/.test(reminderTime) && updatePreferences(() => ({ reminderTime }));

const ReminderSettings = () => {
  const t = useWords();
  const { reminderTime, reminderLeadDays } = usePreferences();
  // A half-typed time stays in the field, and the stored one stands until it is whole.
  const [typed, setTyped] = useState(reminderTime);
  return (
    <Card title={t('preferences.reminders')}>
      <MomentField
        mode="time"
        label={t('preferences.reminderTime')}
        value={typed}
        onChange={(time) => {
          setTyped(time);
          saveTime(time);
        }}
      />
      <Stepper
        label={t('preferences.leadDays')}
        value={reminderLeadDays}
        least={0}
        most={MOST_LEAD_DAYS}
        onChange={(days) => updatePreferences(() => ({ reminderLeadDays: days }))}
      />
    </Card>
  );
};

export default ReminderSettings;
