import { completeFood, foodName, isUnknownDislike } from '@meal-planner/kitchen';
import { View } from 'react-native';
import { layout } from '../../constants/layout';
import { useWords } from '../../hooks/useWords';
import {
  addExclusions,
  addTypedDislikes,
  dropDislike,
  usePreferences,
} from '../../store/preferences';
import { capitalised, listOf } from '../../utils/wording';
import Chip from '../common/Chip';
import Notice from '../common/Notice';
import SearchField from '../common/SearchField';
import FoodChips from '../inventory/FoodChips';

const OFFERS = 4;
const OFTEN_DISLIKED = ['mushroom', 'cilantro', 'olive', 'onion', 'eggplant', 'pork'];

/** The screen holds the typed `text`, so that it can save what is still in the field. */
const DislikesField = ({ text, onText }) => {
  const t = useWords();
  const { dislikes } = usePreferences();
  const unknown = dislikes.filter(isUnknownDislike);
  const typed = text.trim();
  const foods = typed
    ? completeFood(typed, t.language, OFFERS)
    : OFTEN_DISLIKED.map((code) => ({ code, name: foodName(code, t.language) }));
  const addTyped = async () => (await addTypedDislikes(typed, t.language)) && onText('');

  return (
    <>
      {dislikes.length > 0 && (
        <View style={layout.wrap}>
          {dislikes.map((dislike) => (
            <Chip
              key={dislike}
              selected
              title={capitalised(foodName(dislike, t.language) ?? dislike)}
              onPress={() => dropDislike(dislike)}
            />
          ))}
        </View>
      )}
      {unknown.length > 0 && (
        <Notice
          tone="soon"
          message={t('preferences.unknownDislikes', { words: listOf(t, unknown) })}
        />
      )}
      <SearchField
        label={t('preferences.addDislike')}
        value={text}
        onChangeText={onText}
        enterKeyHint="done"
        onSubmitEditing={addTyped}
      />
      <View style={layout.wrap}>
        <FoodChips
          foods={foods.filter(({ code }) => !dislikes.includes(code))}
          onPick={async ({ code }) => (await addExclusions({ dislikes: [code] })) && onText('')}
        />
        {typed !== '' && (
          <Chip icon="add" title={t('preferences.addTyped', { text: typed })} onPress={addTyped} />
        )}
      </View>
    </>
  );
};

export default DislikesField;
