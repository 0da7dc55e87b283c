import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import Page from '../components/common/Page';
import { useWords } from '../hooks/useWords';
import { reopenStorage } from '../store/commit';

/** The database won't open. It is left exactly as it is. */
const StorageFaultScreen = ({ status }) => {
  const t = useWords();
  return (
    <Page>
      <EmptyState
        icon="alert-circle-outline"
        title={t('storage.cannotOpen')}
        message={t(`storage.${status}`)}
      >
        <Button title={t('common.retry')} onPress={reopenStorage} />
      </EmptyState>
    </Page>
  );
};

export default StorageFaultScreen;
