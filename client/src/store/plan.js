import {
  SLOTS,
  exclusionsOf,
  fillWeek,
  isSameMeal,
  mealsToShopFor,
  optionsForMeal,
  purchasesFor,
  weekOf,
} from '@meal-planner/kitchen';
import { randomUUID } from 'expo-crypto';
import { currentDay } from './clock';
import { useDevice } from './device';
import { commitPaid, isSubscribed } from './entitlement';
import { likesById } from './likes';
import { slotAt } from './meals';
import { gatherDishes } from './planDishes';
import { currentPreferences } from './preferences';
import { cachingChanges } from './recipeCache';
import { recordOf, recordsOf } from './tables';

const cachedRecipe = (id) => recordOf('recipes', id)?.recipe;

const currentWeek = () =>
  weekOf(currentDay(), recordsOf('plan'), cachedRecipe, exclusionsOf(currentPreferences()));

const currentCook = () => ({
  items: recordsOf('inventory'),
  preferences: currentPreferences(),
  likes: likesById(recordsOf('likes')),
});

const emptyMeals = () => currentWeek().filter(({ recipeId }) => !recipeId);

/** The changes that plan meals `{ date, slot, recipe }` and cache their dishes. Past days drop out. */
const planningChanges = (meals, language) => {
  const today = currentDay();
  const dishes = meals.map(({ recipe }) => recipe);
  const { recipes } = cachingChanges(
    dishes.filter((recipe) => recipe !== cachedRecipe(recipe.id)),
    language,
  );
  const isReplaced = (entry) => entry.date < today || meals.some((meal) => isSameMeal(meal, entry));
  return {
    recipes: {
      put: recipes.put,
      remove: recipes.remove.filter((id) => !dishes.some((recipe) => recipe.id === id)),
    },
    plan: {
      put: meals.map(({ date, slot, recipe }) => ({
        id: randomUUID(),
        date,
        slot,
        recipeId: recipe.id,
      })),
      remove: recordsOf('plan')
        .filter(isReplaced)
        .map(({ id }) => id),
    },
  };
};

export const planDish = ({ date, slot }, recipe) =>
  commitPaid(() => planningChanges([{ date, slot, recipe }], useDevice.getState().language));

export const clearMeal = (meal) =>
  commitPaid(() => ({
    plan: {
      remove: recordsOf('plan')
        .filter((entry) => isSameMeal(entry, meal))
        .map(({ id }) => id),
    },
  }));

/**
 * Fills the week's empty meals. Gives the commit as `saved`, how many meals are `stillEmpty`, and
 * whether the server answered (`isFresh`); or null if nothing could be saved.
 */
export const autoFillWeek = async () => {
  if (!isSubscribed()) return null;
  const { language } = useDevice.getState();
  const { dishes, isFresh } = await gatherDishes(SLOTS, language);
  // The week is read in the commit's turn, so a meal chosen while the server answered is kept.
  const saved = await commitPaid(() =>
    planningChanges(fillWeek(currentWeek(), dishes, currentCook(), slotAt(new Date())), language),
  );
  return saved && { saved, isFresh, stillEmpty: emptyMeals().length };
};

/** The assessed dishes that could take a meal's place, best first, as `options`. */
export const findMealOptions = async (meal, language) => {
  const { dishes, isFresh } = await gatherDishes([meal.slot], language);
  return {
    isFresh,
    options: optionsForMeal(meal, currentWeek(), dishes[meal.slot], currentCook()),
  };
};

/** What the week lacks. A dish cooked on its day, by the cooking `history`, has had its food. */
export const weekPurchases = (history) => {
  const toCook = currentWeek().filter(
    ({ date, recipeId }) => history.get(recipeId)?.lastOn !== date,
  );
  return purchasesFor(mealsToShopFor(toCook, currentCook()));
};
