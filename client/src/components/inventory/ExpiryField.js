import { addDays } from '@meal-planner/kitchen';
import { useWords } from '../../hooks/useWords';
import { useToday } from '../../store/clock';
import { formatDueDay } from '../../utils/formatDay';
import Chip from '../common/Chip';
import ChipStrip from '../common/ChipStrip';
import { memoControl } from '../common/memoControl';
import MomentField from '../common/MomentField';
import Words from '../common/Words';

const SHORTCUTS = [
  [1, 'item.shortcuts.tomorrow'],
  [3, 'item.shortcuts.threeDays'],
  [7, 'item.shortcuts.week'],
  [30, 'item.shortcuts.month'],
];

/** An item's date. `offer` is a day that suits it better after a move, for the cook to take or not. */
const ExpiryField = ({ day, isEstimate, offer, error, onChange }) => {
  const t = useWords();
  const today = useToday();
  return (
    <>
      <MomentField label={t('item.expiryDate')} value={day} error={error} onChange={onChange} />
      {isEstimate && day && (
        <Words variant="small" muted>
          {t('item.estimateNote')}
        </Words>
      )}
      <ChipStrip>
        {offer && (
          <Chip
            tone="info"
            icon="sparkles"
            title={t('item.useDate', { day: formatDueDay(offer, t.language, today) })}
            onPress={() => onChange(offer)}
          />
        )}
        {SHORTCUTS.map(([days, key]) => (
          <Chip key={key} title={t(key)} onPress={() => onChange(addDays(today, days))} />
        ))}
        <Chip title={t('common.noDate')} onPress={() => onChange(null)} />
      </ChipStrip>
    </>
  );
};

export default memoControl(ExpiryField, 'onChange');
