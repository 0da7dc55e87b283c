import { assessRecipe } from './assessRecipe.js';
import { addDays, daysFrom } from './dates.js';
import { surveyStock } from './stock/surveyStock.js';
import { SLOTS } from './terms.js';

// A week is its 21 meals in order, each `{ date, slot, recipeId, recipe }`. An empty meal has no
// `recipeId`. One whose dish no longer fits has no `recipe`, so nothing of it can show or be bought.

export const PLAN_DAYS = 7;

export const planDaysFrom = (first) => daysFrom(first, PLAN_DAYS);

/** Where a plan that can't be changed starts: early enough to show the last week that was planned. */
export const lastPlanStart = (entries, today) => {
  const last = entries.reduce((latest, { date }) => (date > latest ? date : latest), '');
  const start = last ? addDays(last, 1 - PLAN_DAYS) : today;
  return start < today ? start : today;
};

export const isSameMeal = (a, b) => a.date === b.date && a.slot === b.slot;

/** The week from `first`, given the stored entries and `recipeOf(id)`. */
export const weekOf = (first, entries, recipeOf, exclusions) =>
  planDaysFrom(first).flatMap((date) =>
    SLOTS.map((slot) => {
      const { recipeId = null } = entries.find((entry) => isSameMeal(entry, { date, slot })) ?? {};
      const recipe = recipeId && recipeOf(recipeId);
      const fits = recipe && exclusions.causeAgainst(recipe) === null;
      return { date, slot, recipeId, recipe: fits ? recipe : null };
    }),
  );

const drawsOf = ({ lines }) => lines.flatMap(({ draws }) => draws);

/** The kitchen as a week's meals use it up. */
const openLarder = (week, { items, preferences, likes }) => {
  const left = new Map();
  const planned = new Set(week.map(({ recipeId }) => recipeId));
  const lastDay = week.at(-1).date;
  const isDue = ({ expiresOn }) => Boolean(expiresOn) && expiresOn <= lastDay;

  // Surveyed afresh for each meal: a used-up item would otherwise still score as matched.
  const stockOn = (date) =>
    surveyStock(
      items.map((item) => (left.has(item.id) ? { ...item, quantity: left.get(item.id) } : item)),
      preferences,
      date,
    );

  const serve = ({ date, recipe }) => {
    planned.add(recipe.id);
    for (const { entry, taken } of drawsOf(assessRecipe(recipe, stockOn(date), { left }))) {
      // With no amount to go by, fresh food is good for one meal; rice or oil for any number.
      if (taken === null && isDue(entry.item)) left.set(entry.item.id, 0);
    }
  };

  // Days until the soonest food goes off that this dish would be the first to use.
  const urgencyOf = (assessment) =>
    Math.min(
      PLAN_DAYS,
      ...drawsOf(assessment)
        .filter(({ entry: { item } }) => isDue(item) && !left.has(item.id))
        .map(({ entry }) => entry.daysLeft),
    );

  const rank = (date, recipes) => {
    const stock = stockOn(date);
    const options = recipes
      .filter((recipe) => !planned.has(recipe.id) && !stock.exclusions.causeAgainst(recipe))
      .map((recipe) => assessRecipe(recipe, stock, { like: likes.get(recipe.id) }))
      .map((assessment) => ({ assessment, urgency: urgencyOf(assessment) }));
    if (options.some(({ assessment }) => assessment.tally.matched > 0)) {
      options.sort((a, b) => a.urgency - b.urgency || b.assessment.rank - a.assessment.rank);
    }
    return options.map(({ assessment }) => assessment);
  };

  return { serve, rank };
};

/**
 * The assessed `recipes` that could take a meal's place, best first: those that save the food due
 * soonest, then by score. `cook` is `{ items, preferences, likes }`.
 */
export const optionsForMeal = (meal, week, recipes, cook) => {
  const larder = openLarder(week, cook);
  week.filter((other) => other.recipe && !isSameMeal(other, meal)).forEach(larder.serve);
  return larder.rank(meal.date, recipes);
};

/**
 * A dish `{ date, slot, recipe }` for each empty meal that one can be found for, from `candidates`
 * by slot. Planned meals have first call on the stock. Those of the first day that come before
 * `nextSlot` are over, so they choose last.
 */
export const fillWeek = (week, candidates, cook, nextSlot = SLOTS[0]) => {
  const larder = openLarder(week, cook);
  week.filter(({ recipe }) => recipe).forEach(larder.serve);
  const over = SLOTS.indexOf(nextSlot);
  return [...week.slice(over), ...week.slice(0, over)]
    .filter(({ recipeId }) => !recipeId)
    .flatMap(({ date, slot }) => {
      const [best] = larder.rank(date, candidates[slot]);
      if (!best) return [];
      const meal = { date, slot, recipe: best.recipe };
      larder.serve(meal);
      return [meal];
    });
};

/** The codes of foods due within the plan's days that none of `recipes` uses, soonest first. */
export const dueFoodsUnusedBy = (recipes, stock) => {
  const used = new Set(
    recipes
      .flatMap(({ ingredients }) => ingredients)
      .flatMap(({ code }) => stock.covers.get(code) ?? [])
      .map(({ entry }) => entry.code),
  );
  const due = stock.usable.filter(({ daysLeft }) => daysLeft !== null && daysLeft < PLAN_DAYS);
  return [...new Set(due.map(({ code }) => code))].filter((code) => !used.has(code));
};

/** The week's dishes for `purchasesFor`, each with the stock that is still good on its day. */
export const mealsToShopFor = (week, { items, preferences }) =>
  week
    .filter(({ recipe }) => recipe)
    .map(({ date, recipe }) => ({ recipe, stock: surveyStock(items, preferences, date) }));
