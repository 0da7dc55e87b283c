import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { useWords } from '../../hooks/useWords';
import { narrowItems } from '../../utils/narrowInventory';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import RowList from '../common/RowList';
import ItemRow from './ItemRow';

/** The rows of the items that pass the filters. They start from the top when one of those changes. */
const ItemRows = ({ items, today, place, band, text, ids, scrollsToTop, onShowEverything }) => {
  const t = useWords();
  const list = useRef(null);
  const shown = useMemo(
    () => narrowItems(items, { place, band, text, ids }, today, t.language),
    [items, place, band, text, ids, today, t],
  );
  const renderItem = useCallback(({ item }) => <ItemRow item={item} today={today} />, [today]);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [band, text, ids]);

  return (
    <RowList
      ref={list}
      data={shown}
      scrollsToTop={scrollsToTop}
      renderItem={renderItem}
      ListEmptyComponent={
        <EmptyState icon="search" title={t('inventory.nothingHere')}>
          <Button
            kind="secondary"
            title={t('inventory.showEverything')}
            onPress={onShowEverything}
          />
        </EmptyState>
      }
    />
  );
};

export default memo(ItemRows);
