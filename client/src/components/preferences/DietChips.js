import { DIETS } from '@meal-planner/kitchen';
import { View } from 'react-native';
import { layout } from '../../constants/layout';
import { useWords } from '../../hooks/useWords';
import { updatePreferences, usePreferences } from '../../store/preferences';
import Chip from '../common/Chip';

const DietChips = () => {
  const t = useWords();
  const preferences = usePreferences();
  return (
    <View role="radiogroup" aria-label={t('preferences.diet')} style={layout.wrap}>
      {DIETS.map((diet) => (
        <Chip
          key={diet}
          role="radio"
          title={t(`diets.${diet}`)}
          selected={diet === preferences.diet}
          onPress={() => updatePreferences(() => ({ diet }))}
        />
      ))}
    </View>
  );
};

export default DietChips;
