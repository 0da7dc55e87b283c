import { PLACES, formatAmount, quantityAtShare, shareLeftOf } from '@meal-planner/kitchen';
import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../constants/layout';
import { placeIcons } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { useToday } from '../../store/clock';
import { editItem } from '../../store/inventory';
import { closeSheet } from '../../store/sheet';
import { useRecord } from '../../store/tables';
import { goTo } from '../../utils/navigate';
import ActionRow from '../common/ActionRow';
import FoodArt from '../common/FoodArt';
import Words from '../common/Words';
import AmountSlider from './AmountSlider';
import ExpiryBadge from './ExpiryBadge';
import { deleteItem, findDishesWith, leadsToDishes, moveItem, openItem } from './itemActions';
import { askIfUsedUp } from './UsedUpSheet';

const moveKeyOf = (from, to) =>
  from === 'freezer' && to === 'fridge' ? 'item.thaw' : `item.moveTo.${to}`;

/** An item's everyday changes, each one tap. */
const ItemSheet = ({ id }) => {
  const t = useWords();
  const today = useToday();
  const item = useRecord('inventory', id);
  const [dragged, setDragged] = useState(null);
  if (!item) return null;

  const share = dragged ?? shareLeftOf(item);
  const saveShare = async (settled) => {
    const saved = await editItem(id, { quantity: quantityAtShare(item, settled) });
    setDragged(null);
    if (saved) askIfUsedUp(saved);
  };
  const remove = () => {
    closeSheet();
    return deleteItem(id);
  };
  const edit = () => {
    closeSheet();
    goTo('ItemEditor', { id });
  };

  return (
    <>
      <View style={layout.row}>
        <FoodArt code={item.ingredientCode} />
        <Words variant="title" style={layout.fill}>
          {item.name}
        </Words>
        <ExpiryBadge item={item} today={today} />
      </View>
      <AmountSlider
        share={share}
        amount={formatAmount(quantityAtShare(item, share), item.unit, t.language)}
        onChange={setDragged}
        onSettle={saveShare}
      />
      <View>
        {leadsToDishes(item) && (
          <ActionRow
            icon="bulb-outline"
            tone="soon"
            title={t('item.whatCanIMake')}
            onPress={() => findDishesWith(item.ingredientCode)}
          />
        )}
        {PLACES.filter((place) => place !== item.location).map((place) => (
          <ActionRow
            key={place}
            icon={placeIcons[place]}
            tone="info"
            title={t(moveKeyOf(item.location, place))}
            onPress={() => moveItem(item, place)}
          />
        ))}
        {!item.openedOn && (
          <ActionRow
            icon="open-outline"
            title={t('item.markOpened')}
            onPress={() => openItem(item)}
          />
        )}
        <ActionRow icon="create-outline" title={t('common.edit')} onPress={edit} />
        <ActionRow icon="trash-outline" tone="bad" title={t('common.delete')} onPress={remove} />
      </View>
    </>
  );
};

export default ItemSheet;
