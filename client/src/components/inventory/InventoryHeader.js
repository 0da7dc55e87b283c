import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import Card from '../common/Card';
import SearchField from '../common/SearchField';
import DueSummary from './DueSummary';
import PlaceSegments from './PlaceSegments';
import QuickAdd from './QuickAdd';

/** The find field and the filters. Its offers cover the segments, so the list below keeps its size. */
const InventoryHeader = ({ view }) => {
  const t = useWords();
  const { place, band, text, ids } = view.filter;
  const isTyping = text.trim() !== '';
  return (
    <Card style={styles.card}>
      <SearchField label={t('inventory.findOrAdd')} value={text} onChangeText={view.showText} />
      <View>
        <View aria-hidden={isTyping} inert={isTyping} style={isTyping && styles.covered}>
          <PlaceSegments place={place} counts={view.counts} onChange={view.showPlace} />
        </View>
        {isTyping && (
          <View style={styles.cover}>
            <QuickAdd text={text} onTaken={view.showEverything} onFailed={view.restoreText} />
          </View>
        )}
      </View>
      <DueSummary
        counts={view.counts}
        band={band}
        isReminded={ids !== null}
        onChange={view.showBand}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    paddingVertical: space.snug,
    marginHorizontal: space.md,
    marginBottom: space.snug,
  },
  covered: { opacity: 0, pointerEvents: 'none' },
  cover: { position: 'absolute', inset: 0, justifyContent: 'center' },
});

export default InventoryHeader;
