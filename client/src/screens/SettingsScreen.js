import { useState } from 'react';
import Card from '../components/common/Card';
import LeaveGuard from '../components/common/LeaveGuard';
import Page from '../components/common/Page';
import DataCards from '../components/data/DataCards';
import AllergenChips from '../components/preferences/AllergenChips';
import DietChips from '../components/preferences/DietChips';
import DislikesField from '../components/preferences/DislikesField';
import LanguageChips from '../components/preferences/LanguageChips';
import ReminderSettings from '../components/preferences/ReminderSettings';
import { useWords } from '../hooks/useWords';
import { goBack } from '../utils/navigate';

const SettingsScreen = () => {
  const t = useWords();
  const [dislike, setDislike] = useState('');
  return (
    <Page title={t('more.settings')} onBack={goBack}>
      <LeaveGuard isOn={dislike.trim() !== ''} />
      <Card title={t('preferences.language')}>
        <LanguageChips />
      </Card>
      <Card title={t('preferences.allergens')}>
        <AllergenChips />
      </Card>
      <Card title={t('preferences.diet')}>
        <DietChips />
      </Card>
      <Card title={t('preferences.dislikes')}>
        <DislikesField text={dislike} onText={setDislike} />
      </Card>
      <ReminderSettings />
      <DataCards />
    </Page>
  );
};

export default SettingsScreen;
