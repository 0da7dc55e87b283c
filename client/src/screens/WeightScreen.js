import Button from '../components/common/Button';
import Card from '../components/common/Card';
import LeaveGuard from '../components/common/LeaveGuard';
import MomentField from '../components/common/MomentField';
import Page from '../components/common/Page';
import TextField from '../components/common/TextField';
import { weightInWords } from '../components/health/weightInWords';
import ReadOnlyNotice from '../components/paid/ReadOnlyNotice';
import { layout } from '../constants/layout';
import { useFinish } from '../hooks/useFinish';
import { useSinglePress } from '../hooks/useSinglePress';
import { useWeightForm } from '../hooks/useWeightForm';
import { useWords } from '../hooks/useWords';
import { showUndoToast } from '../store/toast';
import { addWeight } from '../store/weights';
import { goBack } from '../utils/navigate';

const WeightScreen = () => {
  const t = useWords();
  const finish = useFinish();
  const { values, errors, set, submit } = useWeightForm();

  const save = useSinglePress(() =>
    submit(async (entry) => {
      const saved = await addWeight(entry);
      if (!saved) return;
      showUndoToast(t('health.weight.saved', { weight: weightInWords(t, entry.kg) }), saved);
      await finish();
    }),
  );

  return (
    <Page
      title={t('health.weight.add')}
      onBack={goBack}
      footer={<Button title={t('common.save')} onPress={save} style={layout.fill} />}
    >
      <LeaveGuard isOn={values.kg !== ''} />
      <ReadOnlyNotice />
      <Card>
        <TextField
          autoFocus
          label={t('health.weight.field')}
          inputMode="decimal"
          value={values.kg}
          error={errors.kg}
          onChangeText={(text) => set('kg', text)}
          onSubmitEditing={save}
        />
        <MomentField
          label={t('health.weight.date')}
          value={values.day}
          error={errors.day}
          onChange={(day) => set('day', day)}
        />
      </Card>
    </Page>
  );
};

export default WeightScreen;
