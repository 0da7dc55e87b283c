import EmptyState from '../components/common/EmptyState';
import IconButton from '../components/common/IconButton';
import Page from '../components/common/Page';
import MealHistory from '../components/log/MealHistory';
import { useVisibleRecords } from '../hooks/useVisibleRecords';
import { useWords } from '../hooks/useWords';
import { goTo } from '../utils/navigate';

const logMeal = () => goTo('MealEditor');

const LogScreen = () => {
  const t = useWords();
  const meals = useVisibleRecords('meals');
  return (
    <Page
      isTab
      hasList={meals.length > 0}
      title={t('tabs.log')}
      actions={<IconButton icon="add" kind="primary" label={t('log.add')} onPress={logMeal} />}
    >
      {meals.length > 0 ? (
        <MealHistory meals={meals} />
      ) : (
        <EmptyState icon="book-outline" title={t('log.empty')} message={t('log.emptyHint')} />
      )}
    </Page>
  );
};

export default LogScreen;
