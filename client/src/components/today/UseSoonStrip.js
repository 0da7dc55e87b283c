import { daysLeftOf, expiryBand, foodName } from '@meal-planner/kitchen';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, space, tones } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { useToday } from '../../store/clock';
import { openSheet } from '../../store/sheet';
import { capitalised, joinFacts, shortListOf, whenDue } from '../../utils/wording';
import Card from '../common/Card';
import Chip from '../common/Chip';
import ChipStrip from '../common/ChipStrip';
import FoodArt from '../common/FoodArt';
import Words from '../common/Words';
import { findDishesWith, isCookedWith } from '../inventory/itemActions';
import ItemSheet from '../inventory/ItemSheet';

const MOST_SHOWN = 6;

/** The soonest batch of each food that is due. */
const dueItemsOf = (items, today) => {
  const isDue = (item) =>
    item.quantity > 0 && expiryBand(daysLeftOf(item, today)) === 'within_2_days';
  const soonest = new Map();
  for (const item of items.filter(isDue)) {
    const food = isCookedWith(item) ? item.ingredientCode : item.id;
    if (!soonest.has(food)) soonest.set(food, item);
  }
  return [...soonest.values()];
};

const follow = (item) =>
  isCookedWith(item) ? findDishesWith(item.ingredientCode) : openSheet(ItemSheet, { id: item.id });

/** The food that is due, with what no pick uses first. Each leads to dishes that use it. */
const UseSoonStrip = ({ items, meals }) => {
  const t = useWords();
  const today = useToday();
  const due = useMemo(() => dueItemsOf(items, today), [items, today]);
  if (due.length === 0) return null;

  const draws = meals.flatMap(({ pick }) => pick?.lines ?? []).flatMap((line) => line.draws);
  const used = new Set(draws.map(({ entry }) => entry.code));
  const unused = due.filter(({ ingredientCode }) => !used.has(ingredientCode));
  const nameOf = (item) =>
    isCookedWith(item) ? foodName(item.ingredientCode, t.language) : item.name;
  const verdict =
    unused.length > 0
      ? t('today.notInPicks', { foods: shortListOf(t, unused.map(nameOf)) })
      : t('today.allInPicks');

  return (
    <Card testID="use-soon" style={styles.card}>
      <Words variant="small" muted>
        <Words variant="label" colour={tones.soon.text}>
          {t('today.useSoon')}
        </Words>
        {` · ${verdict}`}
      </Words>
      <ChipStrip>
        {[...new Set([...unused, ...due])].slice(0, MOST_SHOWN).map((item, at) => (
          <Chip
            key={at}
            tone={at < unused.length ? 'soon' : undefined}
            leading={<FoodArt code={item.ingredientCode} size={sizes.icon} />}
            title={joinFacts([capitalised(nameOf(item)), whenDue(t, daysLeftOf(item, today))])}
            onPress={() => follow(item)}
          />
        ))}
      </ChipStrip>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.snug },
});

export default memo(UseSoonStrip);
