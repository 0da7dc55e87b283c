import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { space } from '../../constants/tokens';
import { useInventoryView } from '../../hooks/useInventoryView';
import { useWords } from '../../hooks/useWords';
import { useToday } from '../../store/clock';
import Card from '../common/Card';
import SearchField from '../common/SearchField';
import InventoryFilters from './InventoryFilters';
import ItemRows from './ItemRows';
import QuickAdd from './QuickAdd';

const InventoryList = ({ items, reminded }) => {
  const t = useWords();
  const today = useToday();
  const view = useInventoryView(items, today, reminded);
  const { text } = view.filter;
  const isTyping = text.trim() !== '';
  return (
    <>
      <View style={layout.gutter}>
        <Card style={styles.header}>
          <SearchField label={t('inventory.findOrAdd')} value={text} onChangeText={view.showText} />
          {isTyping && (
            <QuickAdd text={text} onTaken={view.showEverything} onFailed={view.showText} />
          )}
          <View style={isTyping ? styles.putAway : layout.stack}>
            <InventoryFilters view={view} />
          </View>
        </Card>
      </View>
      <ItemRows
        items={view.shown}
        today={today}
        filter={view.applied}
        onShowEverything={view.showEverything}
      />
    </>
  );
};

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingVertical: space.snug, marginBottom: space.snug },
  // Hidden, not removed: they are back as soon as a food is added.
  putAway: { display: 'none' },
});

export default InventoryList;
