import { useState } from 'react';
import Button from '../components/common/Button';
import Card from '../components/common/Card';
import IconButton from '../components/common/IconButton';
import LeaveGuard from '../components/common/LeaveGuard';
import Page from '../components/common/Page';
import { askQuestion } from '../components/common/QuestionSheet';
import MealFields from '../components/log/MealFields';
import PhotoField from '../components/log/PhotoField';
import { layout } from '../constants/layout';
import { tones } from '../constants/tokens';
import { useFinish } from '../hooks/useFinish';
import { useMealForm } from '../hooks/useMealForm';
import { useWords } from '../hooks/useWords';
import { deleteMeal, saveMeal } from '../store/meals';
import { recordOf } from '../store/tables';
import { showToast } from '../store/toast';
import { goBack } from '../utils/navigate';

const MealEditorScreen = ({ route }) => {
  const t = useWords();
  const finish = useFinish();
  const [meal] = useState(() => recordOf('meals', route.params?.id));
  const [isPicking, setPicking] = useState(false);
  const form = useMealForm(meal);

  const leaveSaying = async (message) => {
    showToast(message);
    await finish();
  };
  const save = () =>
    form.submit(
      async (fields) => (await saveMeal(fields, meal?.id)) && leaveSaying(t('log.saved')),
    );
  const askToDelete = () =>
    askQuestion({
      title: t('log.deleteQuestion'),
      message: meal.photoPath && t('log.deletePhotoNote'),
      answers: [
        {
          title: t('common.delete'),
          kind: 'danger',
          run: async () => (await deleteMeal(meal.id)) && leaveSaying(t('log.deleted')),
        },
        { title: t('common.cancel'), kind: 'secondary' },
      ],
    });

  return (
    <Page
      title={t(meal ? 'log.editTitle' : 'log.add')}
      onBack={goBack}
      actions={
        meal && (
          <IconButton
            icon="trash-outline"
            kind="soft"
            colour={tones.bad.text}
            label={t('common.delete')}
            onPress={askToDelete}
          />
        )
      }
      footer={
        <Button title={t('common.save')} disabled={isPicking} onPress={save} style={layout.fill} />
      }
    >
      <LeaveGuard isOn={form.isChanged} />
      <MealFields form={form} isNew={!meal} />
      <Card>
        <PhotoField
          path={form.values.photoPath}
          onChange={form.setter('photoPath')}
          isBusy={isPicking}
          onBusy={setPicking}
        />
      </Card>
    </Page>
  );
};

export default MealEditorScreen;
