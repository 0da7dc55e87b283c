import { memo, useCallback, useEffect, useRef } from 'react';
import { useWords } from '../../hooks/useWords';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import RowList from '../common/RowList';
import ItemRow from './ItemRow';

/** The rows of the inventory. They start from the top whenever `filter` changes. */
const ItemRows = ({ items, today, filter, onShowEverything }) => {
  const t = useWords();
  const list = useRef(null);
  const renderItem = useCallback(({ item }) => <ItemRow item={item} today={today} />, [today]);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return (
    <RowList
      ref={list}
      data={items}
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
