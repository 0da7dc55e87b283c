import Button from '../components/common/Button';
import Page from '../components/common/Page';
import Trends from '../components/health/Trends';
import WeightHistory from '../components/health/WeightHistory';
import PaidGate from '../components/paid/PaidGate';
import { layout } from '../constants/layout';
import { useWords } from '../hooks/useWords';
import { goBack, goTo } from '../utils/navigate';

const HealthScreen = () => {
  const t = useWords();
  const addButton = (
    <Button
      icon="add"
      title={t('health.weight.add')}
      onPress={() => goTo('Weight')}
      style={layout.fill}
    />
  );
  return (
    <PaidGate>
      {(canEdit) => (
        <Page hasList title={t('health.title')} onBack={goBack} footer={canEdit && addButton}>
          <WeightHistory canEdit={canEdit}>
            <Trends isActive={canEdit} />
          </WeightHistory>
        </Page>
      )}
    </PaidGate>
  );
};

export default HealthScreen;
