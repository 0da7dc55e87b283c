import { quantityBand, shareLeftOf } from '@meal-planner/kitchen';
import { createContext, memo, use, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { palette, space } from '../../constants/tokens';
import { useTouchedId } from '../../hooks/useTouchedId';
import { useWords } from '../../hooks/useWords';
import { openSheet } from '../../store/sheet';
import { goTo } from '../../utils/navigate';
import { amountLeftOf, joinFacts } from '../../utils/wording';
import Bar from '../common/Bar';
import FoodArt from '../common/FoodArt';
import IconButton from '../common/IconButton';
import Touchable from '../common/Touchable';
import Words from '../common/Words';
import ExpiryBadge from './ExpiryBadge';
import { deleteItem } from './itemActions';
import ItemSheet from './ItemSheet';
import SwipeToDelete from './SwipeToDelete';

// The list reuses a row for other items. Its frame is rendered once, and only the parts that read
// this context follow the item.
const Shown = createContext(null);

const Art = () => <FoodArt code={use(Shown).item.ingredientCode} />;

const NameAndDate = () => {
  const { item, today } = use(Shown);
  return (
    <>
      <Words variant="strong" numberOfLines={2} style={styles.name}>
        {item.name}
      </Words>
      <ExpiryBadge item={item} today={today} />
    </>
  );
};

const Facts = () => {
  const { item, t } = use(Shown);
  return (
    <Words variant="small" muted style={layout.shrink}>
      {joinFacts([
        amountLeftOf(t, item),
        t(`places.${item.location}`),
        item.openedOn && t('item.opened'),
      ])}
    </Words>
  );
};

const AmountBar = () => {
  const { item } = use(Shown);
  return <Bar share={shareLeftOf(item)} tone={quantityBand(item) === 'low' ? 'soon' : 'good'} />;
};

const ActionsButton = ({ onPress }) => {
  const { item, t } = use(Shown);
  return (
    <IconButton
      icon="ellipsis-vertical"
      colour={palette.muted}
      label={t('item.actionsFor', { name: item.name })}
      onPress={onPress}
    />
  );
};

const edit = (id) => goTo('ItemEditor', { id });
const showActions = (id) => openSheet(ItemSheet, { id });

const frameOf = (touch) => (
  <SwipeToDelete
    testID="item-row"
    style={styles.row}
    touch={touch}
    onDelete={() => touch.act(deleteItem)}
  >
    {(isSwiped) => (
      <>
        <Touchable onPress={() => isSwiped() || touch.act(edit)} style={styles.main}>
          <Art />
          <View style={styles.words}>
            <View style={styles.heading}>
              <NameAndDate />
            </View>
            <View style={layout.row}>
              <Facts />
              <View style={styles.bar}>
                <AmountBar />
              </View>
            </View>
          </View>
        </Touchable>
        <ActionsButton onPress={() => isSwiped() || touch.act(showActions)} />
      </>
    )}
  </SwipeToDelete>
);

const ItemRow = ({ item, today }) => {
  const t = useWords();
  const touch = useTouchedId(item.id);
  const frame = useMemo(() => frameOf(touch), [touch]);
  return <Shown value={{ item, today, t }}>{frame}</Shown>;
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingLeft: space.snug,
    paddingVertical: space.sm,
  },
  words: { flex: 1, gap: space.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  bar: { flex: 1, minWidth: space.xl },
});

export default memo(ItemRow);
