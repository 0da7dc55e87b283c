import { describeIngredient } from '../vocabulary.js';

/** The unit of an item entered with no amount: its quantity is the share that is left, of 1. */
export const UNMEASURED = 'share';

const GRAMS = { g: 1, kg: 1000, oz: 28.3495, lb: 453.592 };
const MILLILITRES = {
  ml: 1,
  l: 1000,
  fl_oz: 29.5735,
  gal: 3785.41,
  cup: 240,
  tbsp: 15,
  tsp: 5,
  pinch: 0.3,
};

export const isCounted = (unit) => !(unit in GRAMS || unit in MILLILITRES);

/** Drops binary noise, so that ten tenths taken from a kilo leave exactly nothing. */
export const tidyAmount = (amount) => Math.round(amount * 1e4) / 1e4;

/** Grams in one unit of a food, or null where that isn't known. */
export const gramsPerUnit = (unit, code) => {
  if (unit in GRAMS) return GRAMS[unit];
  const grams = describeIngredient(code)?.grams ?? {};
  if (unit in MILLILITRES)
    return grams.cup ? (grams.cup * MILLILITRES[unit]) / MILLILITRES.cup : null;
  return grams[unit] ?? null;
};

/**
 * How many of `to` make one `from`, each a `{ unit, code }`; null where they can't be compared.
 * A rate that rests on typical weights is not `exact`.
 */
export const rateBetween = (from, to) => {
  const scale = [GRAMS, MILLILITRES].find((units) => from.unit in units && to.unit in units);
  if (scale) return { rate: scale[from.unit] / scale[to.unit], exact: true };
  if (from.unit === to.unit && from.code === to.code) return { rate: 1, exact: true };
  // Stock is bought as cubes and used by the litre: its weight says nothing of what it makes.
  if (describeIngredient(from.code)?.diluted) return null;
  const [fromGrams, toGrams] = [from, to].map(({ unit, code }) => gramsPerUnit(unit, code));
  return fromGrams && toGrams ? { rate: fromGrams / toGrams, exact: false } : null;
};
