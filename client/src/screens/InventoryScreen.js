import { useEffect, useState } from 'react';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import IconButton from '../components/common/IconButton';
import Page from '../components/common/Page';
import AddSheet from '../components/inventory/AddSheet';
import CommonFoodsGrid from '../components/inventory/CommonFoodsGrid';
import InventoryList from '../components/inventory/InventoryList';
import { layout } from '../constants/layout';
import { useOnBlur } from '../hooks/useOnBlur';
import { useVisibleRecords } from '../hooks/useVisibleRecords';
import { useWords } from '../hooks/useWords';
import { openSheet } from '../store/sheet';

const InventoryScreen = ({ navigation, route }) => {
  const t = useWords();
  // The grid of common foods stays while the cook taps through it.
  const [isStocking, setStocking] = useState(false);
  const items = useVisibleRecords('inventory', (all) => (isStocking || all.length === 0) && all);
  const showsGrid = Boolean(items);
  useOnBlur(() => setStocking(false));
  const reminded = route.params?.reminded;
  useEffect(() => {
    if (showsGrid && reminded) navigation.setParams({ reminded: undefined });
  }, [showsGrid, reminded, navigation]);

  const finish = showsGrid && items.length > 0 && (
    <Button
      title={t('inventory.doneAdding', { count: items.length })}
      onPress={() => setStocking(false)}
      style={layout.fill}
    />
  );
  return (
    <Page
      isTab
      hasList={!showsGrid}
      title={t('tabs.inventory')}
      actions={
        <IconButton
          icon="add"
          kind="primary"
          label={t('inventory.addFood')}
          onPress={() => openSheet(AddSheet)}
        />
      }
      footer={finish}
    >
      {showsGrid ? (
        <>
          <EmptyState
            icon="basket-outline"
            title={t(items.length > 0 ? 'inventory.keepGoing' : 'inventory.empty')}
            message={t('inventory.tapWhatYouHave')}
          />
          <CommonFoodsGrid items={items} onTap={() => setStocking(true)} />
        </>
      ) : (
        <InventoryList reminded={reminded} />
      )}
    </Page>
  );
};

export default InventoryScreen;
