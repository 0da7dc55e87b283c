import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { space } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import Button from '../common/Button';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import SearchField from '../common/SearchField';
import InventoryFilters from './InventoryFilters';
import ItemRow from './ItemRow';
import QuickAdd from './QuickAdd';

const NO_ANCHOR = { disabled: true };
const idOf = ({ id }) => id;

const InventoryList = ({ view, today }) => {
  const t = useWords();
  const list = useRef(null);
  const { text, place, band, ids } = view.state;
  const renderItem = useCallback(({ item }) => <ItemRow item={item} today={today} />, [today]);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text, place, band, ids]);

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
      <FlashList
        ref={list}
        data={view.shown}
        renderItem={renderItem}
        keyExtractor={idOf}
        drawDistance={space.xxl}
        maintainVisibleContentPosition={NO_ANCHOR}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.listContent}
        ListEmptyComponent={
          <EmptyState icon="search" title={t('inventory.nothingHere')}>
            <Button
              kind="secondary"
              title={t('inventory.showEverything')}
              onPress={view.showEverything}
            />
          </EmptyState>
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingVertical: space.snug, marginBottom: space.snug },
});

export default InventoryList;
