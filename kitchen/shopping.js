import { UNMEASURED, isCounted, rateBetween, tidyAmount } from './amounts/units.js';
import { assessRecipe } from './assessRecipe.js';
import { foldText } from './names/foldText.js';

// A list row holds `needs`, each `{ recipeId, title, amount, unit }` (no recipe for the cook's own),
// and `stocked`: the `{ amount, unit, itemIds }` of them that the kitchen already has. That amount
// is negative on a row that makes up for stock which a ticked row counted on, and which has gone.

const SPOONED = ['tsp', 'tbsp', 'cup', 'pinch'];
const NOT_SOLD_BY = [...SPOONED, 'clove', 'sprig'];

/** A recipe's ingredient as a purchase in full, whatever the kitchen is thought to hold. */
export const purchaseOf = (recipe, { code, name, amount, unit }) => ({
  code,
  name,
  needs: [{ recipeId: recipe.id, title: recipe.title, amount, unit }],
  stocked: null,
});

const isMeasured = (part) => Boolean(part) && part.amount !== null && part.unit !== UNMEASURED;
const rateOf = (from, to, code) => rateBetween({ unit: from, code }, { unit: to, code })?.rate ?? 0;

/** The total in `unit` of those amounts of a food that compare with it. */
const totalIn = (unit, amounts, code) =>
  tidyAmount(
    amounts
      .filter(isMeasured)
      .reduce((sum, part) => sum + part.amount * rateOf(part.unit, unit, code), 0),
  );

/** Adds amounts `{ amount, unit }` of one food: one total for each set of units that compare. */
const sumAmounts = (amounts, code) => {
  const units = amounts.filter(isMeasured).map(({ unit }) => unit);
  return units
    .filter((unit, at) => units.findIndex((other) => rateOf(unit, other, code)) === at)
    .map((unit) => ({ amount: totalIn(unit, amounts, code), unit }));
};

const sumStocked = (parts, code) => {
  const [total] = sumAmounts(parts, code);
  const itemIds = [...new Set(parts.flatMap((part) => part?.itemIds ?? []))];
  return total?.amount ? { ...total, itemIds } : null;
};

const needsOf = (lines, code) =>
  [...new Map(lines.map(({ recipe }) => [recipe.id, recipe])).values()].flatMap(({ id, title }) => {
    const asked = lines.filter(({ recipe }) => recipe.id === id).map((line) => line.ingredient);
    const totals = sumAmounts(asked, code);
    const amounts = totals.length > 0 ? totals : [{ amount: null, unit: null }];
    return amounts.map((total) => ({ recipeId: id, title, ...total }));
  });

const drawnBy = ({ ingredient: { amount, unit }, lacking, draws }) =>
  lacking < amount
    ? { amount: amount - lacking, unit, itemIds: draws.map(({ entry }) => entry.item.id) }
    : null;

/** One assessed line as a purchase: a short one is topped up, and any other bought in full. */
export const purchaseOfLine = (recipe, line) => ({
  ...purchaseOf(recipe, line.ingredient),
  stocked: line.status === 'short' ? drawnBy(line) : null,
});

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
    return {
      code,
      name: own[0].ingredient.name,
      needs: needsOf(own, code),
      stocked: sumStocked(own.map(drawnBy), code),
    };
  });
};

// The cook's own amounts add up. A recipe counts once, however often it is added.
const unlistedPartOf = (need, row, ticked) => {
  if (need.recipeId === null) return isMeasured(need) || row.needs.length === 0 ? [need] : [];
  const listed = [row, ...ticked]
    .flatMap(({ needs }) => needs)
    .filter(({ recipeId }) => recipeId === need.recipeId);
  if (!isMeasured(need)) return listed.length > 0 ? [] : [need];
  const amount = tidyAmount(need.amount - totalIn(need.unit, listed, row.ingredientCode));
  return amount > 0 ? [{ ...need, amount }] : [];
};

// The first recipe says how much stock a food's rows count on. Later ones can only lower that.
const stockedAfter = (row, ticked, found) => {
  const [rows, code] = [[row, ...ticked], row.ingredientCode];
  if (!rows.some(({ needs }) => needs.some(({ recipeId }) => recipeId !== null))) return found;
  const counted = sumStocked(
    rows.map(({ stocked }) => stocked),
    code,
  );
  const gone = counted ? tidyAmount(counted.amount - totalIn(counted.unit, [found], code)) : 0;
  return gone > 0 ? sumStocked([row.stocked, { ...counted, amount: -gone }], code) : row.stocked;
};

/**
 * An open row with a purchase's needs added; the same row if it has nothing new. `ticked` are the
 * bought rows of the same food, and `others` the rows of other foods. A purchase without `stocked`
 * says nothing of the kitchen.
 */
const withNeeds = (row, { needs, stocked: found }, ticked, others) => {
  // The cheddar that one row counts on as cheese can't serve another row too.
  const isSpokenFor = others.some((other) =>
    other.stocked?.itemIds?.some((id) => found?.itemIds?.includes(id)),
  );
  const stocked =
    found === undefined ? row.stocked : stockedAfter(row, ticked, isSpokenFor ? null : found);
  const all = [...row.needs, ...needs.flatMap((need) => unlistedPartOf(need, row, ticked))];
  if (all.length === row.needs.length && stocked === row.stocked) return row;
  return {
    ...row,
    stocked,
    needs: all.length > 0 ? all : needs.map((need) => ({ ...need, amount: 0 })),
  };
};

export const isSameFood = (row, other) =>
  row.ingredientCode === other.ingredientCode &&
  (row.ingredientCode !== null || foldText(row.name) === foldText(other.name));

/** One row that asks for all that two rows of a food did. */
export const mergedRows = (row, other) => ({
  ...row,
  needs: [...row.needs, ...other.needs],
  stocked: sumStocked([row.stocked, other.stocked], row.ingredientCode),
});

// The smallest step that shows when the amount is written out.
const stepOf = ({ amount, unit }) => {
  if (unit === 'g' || unit === 'ml') return amount > 1000 ? 10 : 1;
  if (SPOONED.includes(unit)) return 0.25;
  if (isCounted(unit)) return 1;
  return amount < 1 && (unit === 'kg' || unit === 'l') ? 0.001 : 0.01;
};

/** A row's amounts to buy: its needs less what is in stock, rounded up. */
export const amountsToBuy = ({ needs, stocked, ingredientCode: code }) =>
  sumAmounts([...needs, stocked && { ...stocked, amount: -stocked.amount }], code)
    .filter(({ amount }) => amount > 0)
    .map((total) => {
      const step = stepOf(total);
      return { ...total, amount: tidyAmount(Math.ceil(tidyAmount(total.amount / step)) * step) };
    });

/** How much a bought row brings home. Null where the list can't tell: nobody buys two spoons. */
export const boughtAmountOf = (row) => {
  const amounts = amountsToBuy(row);
  return amounts.length === 1 && !NOT_SOLD_BY.includes(amounts[0].unit) ? amounts[0] : null;
};

/** The recipes `{ recipeId, title }` that a row is for, each once. */
export const recipesOfRow = ({ needs }) =>
  [...new Map(needs.map(({ recipeId, title }) => [recipeId, { recipeId, title }])).values()].filter(
    ({ recipeId }) => recipeId !== null,
  );

/**
 * The rows that change when purchases `{ code, name, needs, stocked }` join a list. A food has one
 * open row; `newRowOf(purchase)` makes it where there is none.
 */
export const rowsAfterListing = (list, purchases, newRowOf) => {
  const rows = new Map(list.map((row) => [row.id, row]));
  const changed = new Map();
  for (const purchase of purchases) {
    const blank = newRowOf(purchase);
    const all = [...rows.values()];
    const same = all.filter((row) => isSameFood(row, blank));
    const open = same.find(({ bought }) => !bought) ?? blank;
    const ticked = same.filter(({ bought }) => bought);
    const others = all.filter((row) => !same.includes(row));
    const row = withNeeds(open, purchase, ticked, others);
    if (row === open) continue;
    rows.set(row.id, row);
    changed.set(row.id, row);
  }
  return [...changed.values()];
};
