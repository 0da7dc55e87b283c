import { quantityAfter } from '@meal-planner/kitchen';
import { commit } from './commit';
import { unchooseChanges } from './dayChoices';
import { useDevice } from './device';
import { draftOf } from './drafts';
import { newItemOf, revisedItem } from './inventory';
import { likeChanges } from './likes';
import { newMealOf } from './meals';
import { recordOf } from './tables';

const leftoverOf = ({ name, portions, location }) =>
  newItemOf(
    draftOf(
      { name, code: 'leftovers', quantity: portions, unit: 'portion', location },
      useDevice.getState().language,
    ),
    'manual',
  );

/**
 * Logs a recipe as cooked, in one undoable step: the meal, the like, each `{ itemId, taken }`
 * off its item, and `leftovers` (`{ name, portions, location }`) into the kitchen.
 */
export const logCooking = ({ recipe, slot, deductions, leftovers }) =>
  commit(() => {
    const drawn = deductions.flatMap(({ itemId, taken }) => {
      const item = recordOf('inventory', itemId);
      return item ? [revisedItem(item, { quantity: quantityAfter(item, taken) })] : [];
    });
    const meal = newMealOf({
      slot,
      title: recipe.title,
      recipeId: recipe.id,
      kcal: recipe.kcalPerServing,
    });
    return {
      meals: { put: [meal] },
      inventory: { put: leftovers ? [...drawn, leftoverOf(leftovers)] : drawn },
      ...likeChanges(recipe.id, 'cooked'),
      ...unchooseChanges(recipe.id),
    };
  });
