import { ALLERGENS } from '@meal-planner/kitchen';
import { View } from 'react-native';
import { layout } from '../../constants/layout';
import { useWords } from '../../hooks/useWords';
import { updatePreferences, usePreferences } from '../../store/preferences';
import Chip from '../common/Chip';

const setExcluded = (allergen, isExcluded) =>
  updatePreferences(({ allergens }) => ({
    allergens: ALLERGENS.filter((each) =>
      each === allergen ? isExcluded : allergens.includes(each),
    ),
  }));

const AllergenChips = () => {
  const t = useWords();
  const { allergens } = usePreferences();
  return (
    <View style={layout.wrap}>
      {ALLERGENS.map((allergen) => (
        <Chip
          key={allergen}
          title={t(`allergens.${allergen}`)}
          selected={allergens.includes(allergen)}
          onPress={() => setExcluded(allergen, !allergens.includes(allergen))}
        />
      ))}
    </View>
  );
};

export default AllergenChips;
