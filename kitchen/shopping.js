import { UNMEASURED, isCounted, rateBetween, tidyAmount } from './amounts/units.js';
import { assessRecipe } from './assessRecipe.js';

// A list row holds `needs`, each `{ recipeId, title, amount, unit }` (no recipe for the cook's own),
// and `stocked`: the `{ amount, unit }` of them that the kitchen already has.

/** A recipe's ingredient as a purchase in full, whatever the kitchen is thought to hold. */
export const purchaseOf = (recipe, { code, name, amount, unit }) => ({
  code,
  name,
  needs: [{ recipeId: recipe.id, title: recipe.title, amount, unit }],
  stocked: null,
});

/** Adds amounts `{ amount, unit }` of one food: one total for each set of units that compare. */
const sumAmounts = (amounts, code) => {
  const totals = [];
  for (const { amount, unit } of amounts) {
    if (amount === null || unit === UNMEASURED) continue;
    const rateTo = (total) => rateBetween({ unit, code }, { unit: total.unit, code })?.rate;
    const total = totals.find(rateTo);
    if (total) total.amount = tidyAmount(total.amount + amount * rateTo(total));
    else totals.push({ amount, unit });
  }
  return totals;
};

/**
 * What to buy so that each of the meals `{ recipe, stock, scale }` can be cooked in turn. Each meal
 * finds only what the ones before it left, so food that is counted on twice is bought once more.
 */
export const purchasesFor = (meals) => {
  const left = new Map();
  const uses = meals.flatMap(({ recipe, stock, scale }) => {
    const { lines, toBuy } = assessRecipe(recipe, stock, { scale, left });
    return lines
      .filter(({ ingredient }) => !ingredient.optional)
      .map((line) => ({ ...line, recipe, isLacking: toBuy.includes(line) }));
  });
  const codes = new Set(
    uses.filter(({ isLacking }) => isLacking).map(({ ingredient }) => ingredient.code),
  );

  return [...codes].map((code) => {
    const own = uses.filter(({ ingredient }) => ingredient.code === code);
    const needs = new Map();
    for (const { recipe, ingredient } of own) {
      const [need] = purchaseOf(recipe, ingredient).needs;
      const again = needs.get(recipe.id)?.amount;
      needs.set(recipe.id, again ? { ...need, amount: again + need.amount } : need);
    }
    const drawn = own
      .filter(({ ingredient, lacking }) => lacking < ingredient.amount)
      .map(({ ingredient: { amount, unit }, lacking }) => ({ amount: amount - lacking, unit }));
    return {
      code,
      name: own[0].ingredient.name,
      needs: [...needs.values()],
      stocked: sumAmounts(drawn, code)[0] ?? null,
    };
  });
};

const holds = (row, need) =>
  row.needs.some(
    ({ recipeId, amount, unit }) =>
      recipeId === need.recipeId &&
      (need.amount === null || (unit === need.unit && amount >= need.amount)),
  );

/**
 * An open row with a purchase's needs added; the same row if it has nothing new. A recipe counts
 * once, however often it is added. `boughtRows` are the ticked rows of the same food.
 */
export const withNeeds = (row, { needs, stocked = null }, boughtRows) => {
  const isBought = (need) =>
    need.recipeId !== null && boughtRows.some((bought) => holds(bought, need));
  const unbought = needs.filter((need) => !isBought(need));
  const fresh = unbought.filter((need) => !holds(row, need));
  // Stock that a ticked row counted on can't be counted on again.
  const spare =
    boughtRows.some((bought) => bought.stocked) || unbought.length < needs.length ? null : stocked;
  const hasLess =
    unbought.length > 0 && row.stocked !== null && (spare?.amount ?? 0) < row.stocked.amount;
  if (fresh.length === 0 && !hasLess) return row;

  const kept = row.needs.filter(
    ({ recipeId }) => !fresh.some((need) => need.recipeId === recipeId),
  );
  const isOwnOnly = needs.every(({ recipeId }) => recipeId === null);
  return { ...row, needs: [...kept, ...fresh], stocked: isOwnOnly ? row.stocked : spare };
};

/** A row's amounts to buy: its needs less what is in stock, rounded up to whole pieces. */
export const amountsToBuy = ({ needs, stocked, ingredientCode: code }) =>
  sumAmounts([...needs, ...(stocked ? [{ ...stocked, amount: -stocked.amount }] : [])], code)
    .filter(({ amount }) => amount > 0)
    .map(({ amount, unit }) => ({
      amount: isCounted(unit) || unit === 'g' || unit === 'ml' ? Math.ceil(amount) : amount,
      unit,
    }));
