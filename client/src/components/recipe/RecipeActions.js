import { View } from 'react-native';
import { layout } from '../../constants/layout';
import { useWords } from '../../hooks/useWords';
import { openSheet } from '../../store/sheet';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import { offerToPlan } from '../plan/AddToPlanSheet';
import CookSheet from './CookSheet';
import { listMissing } from './ingredientActions';

const RecipeActions = ({ assessment, servings, scale, slot }) => {
  const t = useWords();
  const { recipe } = assessment;
  return (
    <>
      <View style={layout.centred}>
        <IconButton
          icon="calendar-outline"
          kind="soft"
          label={t('plan.add')}
          onPress={() => offerToPlan(recipe)}
        />
      </View>
      <Button
        kind="secondary"
        title={t('recipe.addMissing')}
        onPress={() => listMissing(recipe, scale)}
        style={layout.fill}
      />
      <Button
        title={t('recipe.logCooked')}
        onPress={() => openSheet(CookSheet, { assessment, servings, slot })}
        style={layout.fill}
      />
    </>
  );
};

export default RecipeActions;
