import {
  CATEGORIES,
  CUISINES,
  MOODS,
  SLOTS,
  commonFoodsOf,
  dishKindName,
  foodName,
  isBasic,
} from '@meal-planner/kitchen';
import { ScrollView, View } from 'react-native';
import { layout } from '../../constants/layout';
import { useWords } from '../../hooks/useWords';
import Card from '../common/Card';
import Chip from '../common/Chip';
import ChipStrip from '../common/ChipStrip';
import FoodChips from '../inventory/FoodChips';
import { isCookedWith } from '../inventory/itemActions';

const FOODS_SHOWN = 18;

/** The foods to offer as one-tap terms: the kitchen's, soonest first, or common ones if it is empty. */
export const starterFoods = (stock, language) => {
  const own = stock.usable
    .filter(({ code, item }) => !isBasic(code) && isCookedWith(item))
    .map(({ code }) => code);
  const codes = own.length > 0 ? [...new Set(own)] : commonFoodsOf(language);
  return codes.slice(0, FOODS_SHOWN).map((code) => ({ code, name: foodName(code, language) }));
};

const kindGroupsOf = (t) => {
  const named = (codes) =>
    codes.map((code) => dishKindName(code, t.language)).map((name) => ({ name, query: name }));
  const occasions = [
    ...SLOTS.map((slot) => ({ name: t(`slots.${slot}`), query: slot })),
    ...MOODS.map((mood) => ({ name: t(`moods.${mood}`), query: mood })),
  ];
  return [
    [t('search.occasions'), occasions],
    [t('search.dishes'), named(CATEGORIES)],
    [t('search.cuisines'), named(CUISINES)],
  ];
};

/** What to tap before typing anything. `onPick` gets a term `{ name, query }`. */
const SearchStarters = ({ mode, stock, onPick }) => {
  const t = useWords();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.listContent, layout.looseStack]}
    >
      {mode === 'ingredient' ? (
        <Card
          kind="frosted"
          title={t(stock.usable.length > 0 ? 'search.fromYourKitchen' : 'search.commonFoods')}
        >
          <View style={layout.wrap}>
            <FoodChips
              foods={starterFoods(stock, t.language)}
              onPick={({ name, code }) => onPick({ name, query: code })}
            />
          </View>
        </Card>
      ) : (
        kindGroupsOf(t).map(([title, terms]) => (
          <Card key={title} kind="frosted" title={title}>
            <ChipStrip>
              {terms.map((term) => (
                <Chip key={term.query} title={term.name} onPress={() => onPick(term)} />
              ))}
            </ChipStrip>
          </Card>
        ))
      )}
    </ScrollView>
  );
};

export default SearchStarters;
