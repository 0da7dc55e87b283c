import { addDays, daysBetween } from '../dates.js';
import { describeIngredient } from '../vocabulary.js';
import { estimateExpiry, receiptDays } from './shelfLife.js';

const RECENT_DAYS = 14;

/** The day that a receipt's dates count from. An old or future date is more likely a misreading. */
export const purchaseDayOf = (purchasedOn, today) => {
  const age = purchasedOn === null ? -1 : daysBetween(purchasedOn, today);
  return age >= 0 && age <= RECENT_DAYS ? purchasedOn : today;
};

/**
 * When a scanned line `{ code, category }` is due, once the cook has made an item of it. The
 * section's default holds, unless the item goes into the freezer or stays out of it against type.
 */
export const receiptExpiry = (line, { ingredientCode: code, location }, boughtOn) => {
  const section = code === line.code ? line.category : describeIngredient(code)?.section;
  if ((location === 'freezer') !== (section === 'frozen')) {
    return estimateExpiry(code, location, boughtOn);
  }
  const days = receiptDays(section, code);
  return days === null ? null : addDays(boughtOn, days);
};
