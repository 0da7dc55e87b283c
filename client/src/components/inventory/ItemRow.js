import { quantityBand, shareLeftOf } from '@meal-planner/kitchen';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { corners, palette, space } from '../../constants/tokens';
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

const ItemRow = ({ item, today }) => {
  const t = useWords();
  const facts = joinFacts([
    amountLeftOf(t, item),
    t(`places.${item.location}`),
    item.openedOn && t('item.opened'),
  ]);
  return (
    <View style={styles.slot}>
      <SwipeToDelete id={item.id} onDelete={deleteItem}>
        {(isSwiped) => (
          <View testID="item-row" style={styles.row}>
            <Touchable
              onPress={() => isSwiped() || goTo('ItemEditor', { id: item.id })}
              style={styles.main}
            >
              <FoodArt code={item.ingredientCode} />
              <View style={styles.words}>
                <View style={styles.heading}>
                  <Words variant="strong" numberOfLines={2} style={styles.name}>
                    {item.name}
                  </Words>
                  <ExpiryBadge item={item} today={today} />
                </View>
                <View style={layout.row}>
                  <Words variant="small" muted style={layout.shrink}>
                    {facts}
                  </Words>
                  <View style={styles.bar}>
                    <Bar
                      share={shareLeftOf(item)}
                      tone={quantityBand(item) === 'low' ? 'soon' : 'good'}
                    />
                  </View>
                </View>
              </View>
            </Touchable>
            <IconButton
              icon="ellipsis-vertical"
              colour={palette.muted}
              label={t('item.actionsFor', { name: item.name })}
              onPress={() => isSwiped() || openSheet(ItemSheet, { id: item.id })}
            />
          </View>
        )}
      </SwipeToDelete>
    </View>
  );
};

const styles = StyleSheet.create({
  slot: { paddingBottom: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corners.md,
    backgroundColor: palette.white,
  },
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
