import { useWords } from '../../hooks/useWords';
import {
  SHARE_TOGGLES,
  healthGivesSamples,
  startSharing,
  stopSharing,
  useHealthShare,
} from '../../store/healthLink';
import Card from '../common/Card';
import Notice from '../common/Notice';
import Toggle from '../common/Toggle';

const SharingCard = () => {
  const t = useWords();
  const share = useHealthShare();
  return (
    <Card title={t('health.sharing.title')}>
      {healthGivesSamples && (
        <Notice icon="flask-outline" tone="soon" message={t('health.samples')} />
      )}
      {SHARE_TOGGLES.map((toggle) => (
        <Toggle
          key={toggle}
          title={t(`health.sharing.${toggle}`)}
          value={share[toggle]}
          onChange={(isOn) => (isOn ? startSharing(toggle) : stopSharing(toggle))}
        />
      ))}
    </Card>
  );
};

export default SharingCard;
