import { currentTranslator } from '../../store/device';
import { clearMeal, planDish } from '../../store/plan';
import { closeSheet } from '../../store/sheet';
import { showUndoToast } from '../../store/toast';
import { formatDay } from '../../utils/formatDay';
import { goTo } from '../../utils/navigate';

/** Values for a sentence about a meal of the plan. */
export const aboutMeal = (t, { date, slot, recipeId, recipe }) => ({
  slot: t(`slots.${slot}`),
  day: formatDay(date, t.language, 'weekday'),
  dish: recipe?.title ?? t(recipeId ? 'plan.unfit' : 'plan.empty'),
});

const confirm = (saved, message) => {
  if (!saved) return;
  closeSheet();
  showUndoToast(message, saved);
};

export const chooseForMeal = async (meal, recipe) => {
  const t = currentTranslator();
  confirm(await planDish(meal, recipe), t('plan.planned', aboutMeal(t, meal)));
};

export const takeOffPlan = async (meal) =>
  confirm(await clearMeal(meal), currentTranslator()('plan.cleared'));

export const openPlannedRecipe = ({ recipe, slot }) => {
  closeSheet();
  goTo('Recipe', { recipe, slot });
};
