import { ActivityIndicator } from 'react-native';
import { palette } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { changeWish } from '../../store/ideas';
import { goTo } from '../../utils/navigate';
import Button from '../common/Button';
import Card from '../common/Card';
import Words from '../common/Words';

const REMEDIES = {
  mood: () => changeWish({ mood: null }),
  readyOnly: () => changeWish({ readyOnly: false }),
  both: () => changeWish({ mood: null, readyOnly: false }),
  exclusions: () => goTo('Settings'),
};

/** A slot with no pick says which setting is in the way, and offers to change it. */
const EmptySlot = ({ blocker, isLoading, isOffline }) => {
  const t = useWords();
  if (isLoading && !isOffline) {
    return (
      <Card>
        <ActivityIndicator aria-label={t('today.loading')} color={palette.green} />
      </Card>
    );
  }
  // With no server to ask, the cache may simply lack a dish that exists.
  const remedy = isOffline && blocker === 'exclusions' ? null : REMEDIES[blocker];
  return (
    <Card>
      <Words muted>
        {t(
          isOffline && blocker !== 'resting' ? 'today.blocked.offline' : `today.blocked.${blocker}`,
        )}
      </Words>
      {remedy && <Button kind="secondary" title={t(`today.unblock.${blocker}`)} onPress={remedy} />}
    </Card>
  );
};

export default EmptySlot;
