import { useWords } from '../../hooks/useWords';
import { useAccess } from '../../store/entitlement';
import { goTo } from '../../utils/navigate';
import Button from '../common/Button';
import Notice from '../common/Notice';

/** Says why a former subscriber can change nothing. For anyone else it shows nothing. */
const ReadOnlyNotice = () => {
  const t = useWords();
  const access = useAccess();
  if (access === 'active' || access === 'free') return null;
  return (
    <Notice icon="lock-closed-outline" tone="soon" message={t(`paid.readOnly.${access}`)}>
      {access === 'lapsed' && (
        <Button kind="quiet" title={t('paid.renew')} onPress={() => goTo('Paywall')} />
      )}
    </Notice>
  );
};

export default ReadOnlyNotice;
