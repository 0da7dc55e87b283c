import {
  LIMITS,
  SECTIONS,
  boughtAmountOf,
  describeIngredient,
  isSameFood,
  mergedRows,
  placeHintOf,
  readEntry,
  rowsAfterListing,
} from '@meal-planner/kitchen';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { listedNameOf } from '../utils/listWording';
import { commit } from './commit';
import { useDevice } from './device';
import { draftOf, refusingFaults } from './drafts';
import { additionChanges } from './inventory';
import { recordOf, recordsOf } from './tables';

const newRowOf = ({ code, name }) => ({
  id: randomUUID(),
  name,
  ingredientCode: code,
  section: placeHintOf(name) ? 'frozen' : (describeIngredient(code)?.section ?? 'other'),
  needs: [],
  stocked: null,
  bought: false,
  createdAt: new Date().toISOString(),
});

const listingChanges = (purchases) => ({
  shopping: { put: rowsAfterListing(recordsOf('shopping'), purchases, newRowOf) },
});

/** Puts purchases `{ code, name, needs, stocked }` on the list. */
export const listPurchases = (purchases) => commit(() => listingChanges(purchases));

/** A purchase that is the cook's own wish, for no recipe. */
export const ownPurchaseOf = ({ code, name, quantity, unit }) => ({
  // Rows merge by code, and two cooked dishes are not one food.
  code: code === 'leftovers' ? null : code,
  name,
  needs: [{ recipeId: null, title: null, amount: quantity || null, unit: unit ?? 'piece' }],
});

/** The rules of a line typed into the list; each message is a locale key. */
export const listLineSchema = (language) =>
  z.object({
    line: z
      .string()
      .trim()
      .max(LIMITS.nameLength, 'item.errors.longName')
      .refine((line) => readEntry(line, language).name, 'list.errors.noFood')
      .superRefine(refusingFaults((line) => readEntry(line, language))),
  });

/** Takes used-up items out of the kitchen, and puts them on the list to buy as much again. */
export const relistItems = (ids) =>
  commit(() => {
    const purchases = ids
      .map((id) => recordOf('inventory', id))
      .filter(Boolean)
      .map(({ ingredientCode: code, name, initialQuantity: quantity, unit }) => ({
        ...ownPurchaseOf({ code, name, quantity, unit }),
        stocked: null,
      }));
    return { inventory: { remove: ids }, ...listingChanges(purchases) };
  });

/** Ticks or unticks a row. An unticked one takes in its food's open row, if there is one. */
export const markBought = (id, bought) =>
  commit(() => {
    const row = recordOf('shopping', id);
    if (!row || row.bought === bought) return {};
    const twins = bought
      ? []
      : recordsOf('shopping').filter((other) => !other.bought && isSameFood(row, other));
    return {
      shopping: {
        put: [twins.reduce(mergedRows, { ...row, bought })],
        remove: twins.map((twin) => twin.id),
      },
    };
  });

export const removeRow = (id) => commit(() => ({ shopping: { remove: [id] } }));

const boughtRows = () => recordsOf('shopping').filter(({ bought }) => bought);
const clearingChanges = () => ({ shopping: { remove: boughtRows().map(({ id }) => id) } });

export const clearBought = () => commit(clearingChanges);

const draftOfRow = (row, language) => {
  const { amount: quantity, unit } = boughtAmountOf(row) ?? {};
  const name = listedNameOf(row, language);
  return draftOf({ name, code: row.ingredientCode, quantity, unit }, language);
};

export const stockBought = () =>
  commit(() => {
    const drafts = boughtRows().map((row) => draftOfRow(row, useDevice.getState().language));
    return { ...additionChanges(drafts, 'list'), ...clearingChanges() };
  });

// Ticking must not move a row, so the order rests on what never changes.
const placeOf = ({ createdAt, id }) => createdAt + id;

/** The list as it shows: each section's name, then its rows, oldest first. */
export const withSectionHeads = (rows) =>
  SECTIONS.flatMap((section) => {
    const own = rows.filter((row) => row.section === section);
    return own.length > 0
      ? [section, ...own.sort((a, b) => (placeOf(a) < placeOf(b) ? -1 : 1))]
      : [];
  });
