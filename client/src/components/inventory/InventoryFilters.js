import { PLACES } from '@meal-planner/kitchen';
import { View } from 'react-native';
import { layout } from '../../constants/layout';
import { useWords } from '../../hooks/useWords';
import Chip from '../common/Chip';
import Segments from '../common/Segments';

const SUMMARIES = [
  { band: 'within_2_days', key: 'inventory.useSoon', tone: 'soon', icon: 'time-outline' },
  { band: 'expired', key: 'inventory.expired', tone: 'bad', icon: 'alert-circle-outline' },
];

/** The place segments, and the summary of what is due, whose chips narrow the list. */
const InventoryFilters = ({ view }) => {
  const t = useWords();
  const { counts } = view;
  const { place, band, ids } = view.filter;
  const summaries = SUMMARIES.filter(
    (summary) => counts[summary.band] > 0 || band === summary.band,
  );
  return (
    <>
      <Segments
        label={t('item.place')}
        value={place}
        onChange={view.showPlace}
        options={['all', ...PLACES].map((value) => ({
          value,
          title: t(`places.${value}`),
          detail: counts[value],
        }))}
      />
      {(summaries.length > 0 || ids) && (
        <View style={layout.wrap}>
          {ids && (
            <Chip selected title={t('inventory.fromReminder')} onPress={view.showEverything} />
          )}
          {summaries.map(({ band: own, key, ...look }) => (
            <Chip
              key={own}
              {...look}
              title={t(key, { count: counts[own] })}
              selected={band === own}
              onPress={() => view.showBand(band === own ? null : own)}
            />
          ))}
        </View>
      )}
    </>
  );
};

export default InventoryFilters;
