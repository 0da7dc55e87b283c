import { describeIngredient, foldText, withNeeds } from '@meal-planner/kitchen';
import { randomUUID } from 'expo-crypto';
import { commit } from './commit';
import { recordOf, recordsOf } from './tables';

const isSameFood = (row, { code, name }) =>
  code ? row.ingredientCode === code : !row.ingredientCode && foldText(row.name) === foldText(name);

const newRowOf = ({ code, name }) => ({
  id: randomUUID(),
  name,
  ingredientCode: code,
  section: describeIngredient(code)?.section ?? 'other',
  needs: [],
  stocked: null,
  bought: false,
  createdAt: new Date().toISOString(),
});

/**
 * The changes that put purchases `{ code, name, needs, stocked }` on the list. A food has one open
 * row. What a ticked row already holds for a recipe isn't listed again.
 */
export const listingChanges = (purchases) => {
  const rows = new Map(recordsOf('shopping').map((row) => [row.id, row]));
  const changed = new Map();
  for (const purchase of purchases) {
    const same = [...rows.values()].filter((row) => isSameFood(row, purchase));
    const open = same.find(({ bought }) => !bought) ?? newRowOf(purchase);
    const row = withNeeds(
      open,
      purchase,
      same.filter(({ bought }) => bought),
    );
    if (row === open) continue;
    rows.set(row.id, row);
    changed.set(row.id, row);
  }
  return { shopping: { put: [...changed.values()] } };
};

export const listPurchases = (purchases) => commit(() => listingChanges(purchases));

/** Takes used-up items out of the kitchen, and puts them on the list to buy as much again. */
export const relistItems = (ids) =>
  commit(() => {
    const purchases = ids
      .map((id) => recordOf('inventory', id))
      .filter(Boolean)
      .map(({ ingredientCode, name, initialQuantity, unit }) => ({
        code: ingredientCode,
        name,
        needs: [{ recipeId: null, title: null, amount: initialQuantity, unit }],
      }));
    return { inventory: { remove: ids }, ...listingChanges(purchases) };
  });
