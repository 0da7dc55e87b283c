import { daysLeftOf, expiryBand } from '@meal-planner/kitchen';
import { useWords } from '../../hooks/useWords';
import { formatDueDay } from '../../utils/formatDay';
import { capitalised, whenDue } from '../../utils/wording';
import Badge from '../common/Badge';

const TONES = {
  expired: 'bad',
  within_2_days: 'soon',
  within_7_days: 'good',
  later: 'good',
  none: 'plain',
};

/** An item's date as `{ title, tone }`: in words as well as colour. */
const describeExpiry = (t, item, today) => {
  const daysLeft = daysLeftOf(item, today);
  const band = expiryBand(daysLeft);
  const tone = TONES[band];
  if (band === 'none') return { tone, title: t('common.noDate') };
  if (band === 'expired') return { tone, title: t('item.expired') };
  const when =
    band === 'later'
      ? formatDueDay(item.expiresOn, t.language, today)
      : capitalised(whenDue(t, daysLeft));
  return { tone, title: item.expiryEstimated ? t('item.about', { when }) : when };
};

const ExpiryBadge = ({ item, today }) => <Badge {...describeExpiry(useWords(), item, today)} />;

export default ExpiryBadge;
