import { foodName, formatAmount } from '@meal-planner/kitchen';
import { View } from 'react-native';
import { layout } from '../../constants/layout';
import { useWords } from '../../hooks/useWords';
import { openSheet } from '../../store/sheet';
import { joinFacts } from '../../utils/wording';
import Button from '../common/Button';
import FoodArt from '../common/FoodArt';
import Words from '../common/Words';
import FoodPickerSheet from './FoodPickerSheet';

/** Which food the app took a draft's name for, with the way to correct it. */
const TakenAs = ({ draft, onCorrect }) => {
  const t = useWords();
  const { name, ingredientCode: code, quantity, unit } = draft;
  const reading = joinFacts([foodName(code, t.language), formatAmount(quantity, unit, t.language)]);
  return (
    <View style={layout.row}>
      <FoodArt code={code} />
      <Words variant="small" muted style={layout.fill}>
        {code ? t('item.takenAs', { food: reading }) : t('item.unknownFood')}
      </Words>
      <Button
        kind="quiet"
        title={t('item.change')}
        label={t('item.changeFoodOf', { name })}
        onPress={() => openSheet(FoodPickerSheet, { name, onPick: onCorrect })}
      />
    </View>
  );
};

export default TakenAs;
