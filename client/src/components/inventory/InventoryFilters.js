import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { useWords } from '../../hooks/useWords';
import { SEGMENTS } from '../../utils/narrowInventory';
import Chip from '../common/Chip';
import Segments from '../common/Segments';

const SUMMARIES = [
  { band: 'within_2_days', key: 'inventory.useSoon', tone: 'soon', icon: 'time-outline' },
  { band: 'expired', key: 'inventory.expired', tone: 'bad', icon: 'alert-circle-outline' },
];

/**
 * The place segments, and the summary of what is due, whose chips narrow the list. Any children
 * cover the segments, so that the list below keeps its size.
 */
const InventoryFilters = ({ view, children }) => {
  const t = useWords();
  const { counts } = view;
  const { place, band, ids } = view.filter;
  const summaries = SUMMARIES.filter(
    (summary) => counts[summary.band] > 0 || band === summary.band,
  );
  return (
    <>
      <View>
        <View
          aria-hidden={Boolean(children)}
          inert={Boolean(children)}
          style={children && styles.covered}
        >
          <Segments
            label={t('item.place')}
            value={place}
            onChange={view.showPlace}
            options={SEGMENTS.map((value) => ({
              value,
              title: t(`places.${value}`),
              detail: counts[value],
            }))}
          />
        </View>
        {children && <View style={styles.cover}>{children}</View>}
      </View>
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

const styles = StyleSheet.create({
  covered: { opacity: 0 },
  cover: { position: 'absolute', inset: 0, justifyContent: 'center' },
});

export default InventoryFilters;
