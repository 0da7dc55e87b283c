import { completeFood } from '@meal-planner/kitchen';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/layout';
import { space } from '../../constants/tokens';
import { useWords } from '../../hooks/useWords';
import { capitalised } from '../../utils/wording';
import Chip from '../common/Chip';
import ChipStrip from '../common/ChipStrip';
import SearchField from '../common/SearchField';
import Segments from '../common/Segments';
import FoodChips from '../inventory/FoodChips';
import { starterFoods } from './SearchStarters';

const MODES = ['ingredient', 'category'];
const OFFERS = 5;

const SearchHeader = ({ search, stock, autoFocus }) => {
  const t = useWords();
  const { mode, text, terms, lastWords } = search;
  const isChosen = ({ code }) => terms.some(({ query }) => query === code);
  const foods = lastWords
    ? completeFood(lastWords, t.language, OFFERS)
    : starterFoods(stock, t.language);
  const offers =
    mode === 'ingredient' && search.query
      ? foods.filter((food) => !isChosen(food)).slice(0, OFFERS)
      : [];

  return (
    <View style={[layout.gutter, layout.stack, styles.header]}>
      <SearchField
        label={t('search.title')}
        placeholder={t(`search.placeholder.${mode}`)}
        value={text}
        onChangeText={search.setText}
        autoFocus={autoFocus}
      />
      <Segments
        label={t('search.mode')}
        value={mode}
        onChange={search.setMode}
        options={MODES.map((value) => ({ value, title: t(`search.modes.${value}`) }))}
      />
      {terms.length + offers.length > 0 && (
        <ChipStrip>
          {terms.map((term) => (
            <Chip
              key={term.query}
              selected
              title={capitalised(term.name)}
              onPress={() => search.dropTerm(term)}
            />
          ))}
          <FoodChips
            foods={offers}
            onPick={({ name, code }) => search.addTerm({ name, query: code })}
          />
        </ChipStrip>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { paddingBottom: space.snug },
});

export default SearchHeader;
