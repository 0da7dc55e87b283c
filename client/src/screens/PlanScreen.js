import Notice from '../components/common/Notice';
import Page from '../components/common/Page';
import PaidGate from '../components/paid/PaidGate';
import ReadOnlyNotice from '../components/paid/ReadOnlyNotice';
import PlanActions from '../components/plan/PlanActions';
import PlanGrid from '../components/plan/PlanGrid';
import { usePlanWeek } from '../hooks/usePlanWeek';
import { useWords } from '../hooks/useWords';
import { useOnline } from '../store/connection';
import { goBack } from '../utils/navigate';

const PlanPage = ({ canEdit }) => {
  const t = useWords();
  const online = useOnline();
  const week = usePlanWeek(canEdit);
  const isEmpty = week.every(({ recipeId }) => !recipeId);
  return (
    <Page title={t('plan.title')} onBack={goBack} footer={canEdit && <PlanActions week={week} />}>
      <ReadOnlyNotice />
      {canEdit && !online && (
        <Notice icon="cloud-offline-outline" tone="soon" message={t('plan.offline')} />
      )}
      {canEdit && isEmpty && <Notice icon="calendar-outline" message={t('plan.emptyHint')} />}
      <PlanGrid week={week} canEdit={canEdit} />
    </Page>
  );
};

const PlanScreen = () => <PaidGate>{(canEdit) => <PlanPage canEdit={canEdit} />}</PaidGate>;

export default PlanScreen;
