import { useWords } from '../../hooks/useWords';
import { useOnline } from '../../store/connection';
import { replaceWith } from '../../utils/navigate';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Notice from '../common/Notice';
import PictureSources from '../common/PictureSources';

// With these the picture isn't at fault, so the same one is worth sending again.
const PASSING_CAUSES = ['busy', 'noAnswer', 'serverFault'];

/** The ways to begin a scan: the first time, or after one that failed. */
const ScanStart = ({ scan: { cause, start, retry, cancel } }) => {
  const t = useWords();
  const online = useOnline();
  const offline = !online && (
    <Notice icon="cloud-offline-outline" tone="soon" message={t('inventory.scanNeedsConnection')} />
  );
  const byHand = (
    <Button
      kind="secondary"
      icon="create-outline"
      title={t('inventory.addManually')}
      onPress={() => replaceWith('ItemEditor')}
    />
  );

  return cause ? (
    <EmptyState
      icon="alert-circle-outline"
      title={t('receipt.failed')}
      message={t(`receipt.causes.${cause}`)}
    >
      {offline}
      <Button
        title={t('common.retry')}
        disabled={!online}
        onPress={PASSING_CAUSES.includes(cause) ? retry : cancel}
      />
      {byHand}
    </EmptyState>
  ) : (
    <EmptyState icon="receipt-outline" title={t('receipt.howTo')} message={t('receipt.tips')}>
      {offline || <Notice icon="cloud-upload-outline" message={t('receipt.privacy')} />}
      <PictureSources isMain onPick={start} disabled={!online} />
      {!online && byHand}
    </EmptyState>
  );
};

export default ScanStart;
