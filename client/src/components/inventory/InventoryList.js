import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { space } from '../../constants/tokens';
import { useInventoryView } from '../../hooks/useInventoryView';
import { useWords } from '../../hooks/useWords';
import { useToday } from '../../store/clock';
import { SEGMENTS } from '../../utils/narrowInventory';
import Card from '../common/Card';
import SearchField from '../common/SearchField';
import InventoryFilters from './InventoryFilters';
import PlacePane from './PlacePane';
import QuickAdd from './QuickAdd';

// After a change, the segments out of sight catch up one at a time.
const FIRST_REST_MS = 200;
const NEXT_REST_MS = 80;

const InventoryList = ({ items, reminded }) => {
  const t = useWords();
  const today = useToday();
  const view = useInventoryView(items, today, reminded);
  const { text } = view.filter;
  return (
    <>
      <View style={layout.gutter}>
        <Card style={styles.header}>
          <SearchField label={t('inventory.findOrAdd')} value={text} onChangeText={view.showText} />
          <InventoryFilters view={view}>
            {text.trim() !== '' && (
              <QuickAdd text={text} onTaken={view.showEverything} onFailed={view.showText} />
            )}
          </InventoryFilters>
        </Card>
      </View>
      <View style={layout.fill}>
        {SEGMENTS.map((segment, at) => (
          <PlacePane
            key={segment}
            place={segment}
            listing={view.listingOf(segment)}
            isShown={segment === view.shownSegment}
            restMs={FIRST_REST_MS + at * NEXT_REST_MS}
            onShowEverything={view.showEverything}
          />
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingVertical: space.snug, marginBottom: space.snug },
});

export default InventoryList;
