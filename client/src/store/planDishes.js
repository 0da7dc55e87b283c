import { PAGE_SIZE, PLAN_DAYS, SLOTS, dueFoodsUnusedBy } from '@meal-planner/kitchen';
import { requestSearch } from '../services/api';
import { candidatesOf, createAssessor } from './candidates';
import { currentPreferences } from './preferences';
import { currentStock } from './stock';
import { fetchSuggestionPages, suggestionRequestOf } from './suggestionPages';
import { recordsOf } from './tables';

// Enough for a slot to have a choice even when every other meal has taken one of its dishes.
const DISHES_PER_SLOT = PLAN_DAYS * SLOTS.length + PAGE_SIZE;
const MOST_FOODS_SOUGHT = 8;

const withoutRepeats = (recipes) =>
  recipes.filter((recipe, at) => recipes.findIndex(({ id }) => id === recipe.id) === at);

const cachedDishes = (stock, language) => {
  const cache = { recipes: recordsOf('recipes'), suggestions: [], language };
  return Object.values(candidatesOf(cache, createAssessor(stock, new Map()), {}))
    .flat()
    .map(({ recipe }) => recipe);
};

// The ranking favours well-stocked dishes, so its top may have none for a food that is about to go.
const seekDishes = async (codes, language, isAllowed) => {
  const replies = await Promise.all(
    codes
      .slice(0, MOST_FOODS_SOUGHT)
      .map((q) => requestSearch({ q, mode: 'ingredient' }, language)),
  );
  return replies.flatMap(({ data }) =>
    (data?.recipes ?? []).filter(isAllowed).slice(0, DISHES_PER_SLOT),
  );
};

/**
 * The `dishes` to plan from, by slot. When the server doesn't answer they are the cached ones, and
 * `isFresh` is false.
 */
export const gatherDishes = async (slots, language) => {
  const stock = currentStock();
  const isAllowed = (recipe) => stock.exclusions.causeAgainst(recipe) === null;
  const ranked = await fetchSuggestionPages({
    request: suggestionRequestOf(stock, currentPreferences()),
    slots,
    language,
    wantsMore: (slot, found) => found[slot].filter(isAllowed).length < DISHES_PER_SLOT,
  });
  const unused = ranked && dueFoodsUnusedBy(Object.values(ranked).flat().filter(isAllowed), stock);
  const others = ranked
    ? await seekDishes(unused, language, isAllowed)
    : cachedDishes(stock, language);
  const dishesFor = (slot) =>
    withoutRepeats([
      ...(ranked?.[slot] ?? []),
      ...others.filter((recipe) => recipe.slots.includes(slot)),
    ]);
  return {
    isFresh: ranked !== null,
    dishes: Object.fromEntries(slots.map((slot) => [slot, dishesFor(slot)])),
  };
};
