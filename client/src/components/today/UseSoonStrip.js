import { entriesUsedBy, foodName } from '@meal-planner/kitchen';
import { StyleSheet } from 'react-native';
import { sizes, space, tones } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { goToTab } from '../../utils/navigate';
import { capitalised, joinFacts, shortListOf, whenDue } from '../../utils/wording';
import Card from '../common/Card';
import Chip from '../common/Chip';
import ChipStrip from '../common/ChipStrip';
import FoodArt from '../common/FoodArt';
import Words from '../common/Words';
import { findDishesWith } from '../inventory/itemActions';

const MOST_SHOWN = 8;
const LEFTOVERS = 'leftovers';

/** The food that is due, those that no pick uses first. Each leads to dishes that use it. */
const UseSoonStrip = ({ stock, picks }) => {
  const t = useWords();
  const used = new Set(picks.flatMap(entriesUsedBy).map(({ code }) => code));
  const soonestByFood = new Map();
  for (const entry of stock.usable) {
    if (entry.expiry === 'within_2_days' && !soonestByFood.has(entry.code))
      soonestByFood.set(entry.code, entry);
  }
  const due = [...soonestByFood.values()];
  if (due.length === 0) return null;

  const unused = due.filter(({ code }) => !used.has(code));
  const nameOf = ({ code }) => foodName(code, t.language);
  // Leftovers are eaten as they are: no dish is made from them.
  const follow = ({ code, item }) =>
    code === LEFTOVERS ? goToTab('Inventory', { reminded: [item.id] }) : findDishesWith(code);

  return (
    <Card testID="use-soon" style={styles.card}>
      <Words variant="small" muted>
        <Words variant="label" colour={tones.soon.text}>
          {t('today.useSoon')}
        </Words>
        {`  ${unused.length > 0 ? t('today.notInPicks', { foods: shortListOf(t, unused.map(nameOf)) }) : t('today.allInPicks')}`}
      </Words>
      <ChipStrip>
        {[...new Set([...unused, ...due])].slice(0, MOST_SHOWN).map((entry) => (
          <Chip
            key={entry.code}
            tone={used.has(entry.code) ? undefined : 'soon'}
            leading={<FoodArt code={entry.code} size={sizes.icon} />}
            title={joinFacts([capitalised(nameOf(entry)), whenDue(t, entry.daysLeft)])}
            onPress={() => follow(entry)}
          />
        ))}
      </ChipStrip>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.snug },
});

export default UseSoonStrip;
