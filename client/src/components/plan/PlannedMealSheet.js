import { View } from 'react-native';
import { layout } from '../../constants/layout';
import { useWords } from '../../hooks/useWords';
import { openSheet } from '../../store/sheet';
import { timeAndEnergyOf } from '../../utils/wording';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Words from '../common/Words';
import DishRow from './DishRow';
import { aboutMeal, openPlannedRecipe, takeOffPlan } from './mealActions';
import SwapSheet from './SwapSheet';

const PlannedMealSheet = ({ meal }) => {
  const t = useWords();
  return (
    <>
      <Words variant="title">{t('plan.meal', aboutMeal(t, meal))}</Words>
      {meal.recipe ? (
        <DishRow
          recipe={meal.recipe}
          detail={timeAndEnergyOf(t, meal.recipe) || null}
          onPress={() => openPlannedRecipe(meal)}
        />
      ) : (
        <Notice icon="eye-off-outline" tone="bad" message={t('plan.unfitDetail')} />
      )}
      <View style={layout.row}>
        <Button
          kind="secondary"
          title={t('common.clear')}
          onPress={() => takeOffPlan(meal)}
          style={layout.fill}
        />
        <Button
          icon="swap-horizontal"
          title={t('plan.swap')}
          onPress={() => openSheet(SwapSheet, { meal })}
          style={layout.fill}
        />
      </View>
    </>
  );
};

export default PlannedMealSheet;
