import { View } from 'react-native';
import { layout } from '../../constants/layout';
import { useWords } from '../../hooks/useWords';
import Chip from '../common/Chip';
import { memoControl } from '../common/memoControl';

const SUMMARIES = [
  { band: 'within_2_days', key: 'inventory.useSoon', tone: 'soon', icon: 'time-outline' },
  { band: 'expired', key: 'inventory.expired', tone: 'bad', icon: 'alert-circle-outline' },
];

/** What is due, as chips that narrow the list to a `band`; and a tapped reminder's own chip. */
const DueSummary = ({ counts, band, isReminded, onChange }) => {
  const t = useWords();
  const summaries = SUMMARIES.filter(
    (summary) => counts[summary.band] > 0 || band === summary.band,
  );
  if (summaries.length === 0 && !isReminded) return null;
  return (
    <View style={layout.wrap}>
      {isReminded && (
        <Chip selected title={t('inventory.fromReminder')} onPress={() => onChange(null)} />
      )}
      {summaries.map(({ band: own, key, ...look }) => (
        <Chip
          key={own}
          {...look}
          title={t(key, { count: counts[own] })}
          selected={band === own}
          onPress={() => onChange(band === own ? null : own)}
        />
      ))}
    </View>
  );
};

export default memoControl(DueSummary, 'onChange');
