import { ErrorBoundary } from 'react-error-boundary';
import { useWords } from '../../hooks/useWords';
import Button from './Button';
import EmptyState from './EmptyState';
import Page from './Page';

const Crashed = ({ resetErrorBoundary }) => {
  const t = useWords();
  return (
    <Page>
      <EmptyState icon="alert-circle-outline" title={t('crash.title')} message={t('crash.message')}>
        <Button title={t('crash.wayBack')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Page>
  );
};

/** Catches a screen that throws, and offers a way back. */
const CrashGuard = ({ onReset, children }) => (
  <ErrorBoundary FallbackComponent={Crashed} onReset={onReset}>
    {children}
  </ErrorBoundary>
);

export default CrashGuard;
