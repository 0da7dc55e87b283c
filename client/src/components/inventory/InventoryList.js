import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { space } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import Card from '../common/Card';
import SearchField from '../common/SearchField';
import InventoryFilters from './InventoryFilters';
import ItemRows from './ItemRows';
import QuickAdd from './QuickAdd';

const InventoryList = ({ view, today }) => {
  const t = useWords();
  const { text } = view.state;
  return (
    <>
      <View style={layout.gutter}>
        <Card style={styles.header}>
          <SearchField label={t('inventory.findOrAdd')} value={text} onChangeText={view.showText} />
          {text.trim() ? (
            <QuickAdd text={text} onAdded={view.showEverything} />
          ) : (
            <InventoryFilters view={view} />
          )}
        </Card>
      </View>
      <ItemRows
        items={view.shown}
        today={today}
        filterKey={view.filterKey}
        onShowEverything={view.showEverything}
      />
    </>
  );
};

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingVertical: space.snug, marginBottom: space.snug },
});

export default InventoryList;
