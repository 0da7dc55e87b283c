import { addDays, daysBetween } from '../dates.js';
import { stateOf } from '../names/foodState.js';
import { describeIngredient } from '../vocabulary.js';
import { estimateExpiry, receiptDays, soonerOf, usualPlaceOf } from './shelfLife.js';

const RECENT_DAYS = 14;

/** The day that a receipt's dates count from. An old or future date is more likely a misreading. */
export const purchaseDayOf = (purchasedOn, today) => {
  const age = purchasedOn === null ? -1 : daysBetween(purchasedOn, today);
  return age >= 0 && age <= RECENT_DAYS ? purchasedOn : today;
};

/**
 * When a scanned line `{ code, category }` is due, once the cook has made an item of it. The
 * section's default holds where the food belongs. In another place, or under a name that gives it
 * a state, it is due no later than the food's own days allow.
 */
export const receiptExpiry = (line, { ingredientCode: code, location, name }, boughtOn) => {
  const section = code === line.code ? line.category : describeIngredient(code)?.section;
  const usualPlace = section === 'frozen' ? 'freezer' : usualPlaceOf(code);
  const own = estimateExpiry(code, location, boughtOn, name);
  // Only the food says how it keeps frozen, thawed or unchilled: milk in a pantry is long-life.
  const isAgainstType = (location === 'freezer') !== (section === 'frozen');
  if (isAgainstType || (location === 'pantry' && usualPlace === 'fridge')) return own;
  const days = receiptDays(section, code);
  const usual = days === null ? null : addDays(boughtOn, days);
  return location === usualPlace && !stateOf(name, code) ? usual : soonerOf(usual, own);
};
