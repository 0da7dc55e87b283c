import { exclusionsOf } from '../exclusions.js';
import { LIMITS } from '../terms.js';
import { isKnownCode } from '../vocabulary.js';
import { byExpiry, daysLeftOf, expiryBand, quantityBand } from './bands.js';
import { coverNeeds, needsServedBy } from './coverage.js';

/** The inventory as recipes see it on one day: what can be cooked with, and what that covers. */
export const surveyStock = (items, preferences, today) => {
  const exclusions = exclusionsOf(preferences);
  const entries = items
    .filter(
      ({ quantity, ingredientCode: code, name }) =>
        quantity > 0 && isKnownCode(code) && !exclusions.excludesFood(code, name),
    )
    .sort(byExpiry)
    .map((item) => {
      const daysLeft = daysLeftOf(item, today);
      const bands = { expiry: expiryBand(daysLeft), quantity: quantityBand(item) };
      return { code: item.ingredientCode, ...bands, daysLeft, item };
    });

  const spoiled = new Map();
  for (const entry of entries.filter(({ expiry }) => expiry === 'expired')) {
    for (const { need, relation } of needsServedBy(entry.code)) {
      if (relation !== 'standIn') spoiled.set(need, entry);
    }
  }
  const usable = entries.filter(({ expiry }) => expiry !== 'expired');
  return {
    exclusions,
    usable,
    spoiled,
    covers: coverNeeds(usable),
    basics: coverNeeds(usable, { ofBasics: true }),
  };
};

/** All that the server learns of the stock: each code once, with the bands of its soonest good batch. */
export const bandedStock = ({ usable }) => {
  const soonest = new Map();
  for (const { code, quantity, expiry } of usable) {
    if (!soonest.has(code)) soonest.set(code, { code, quantity, expiry });
  }
  // Sorted by code, so that the order tells nothing of the dates.
  return [...soonest.values()]
    .slice(0, LIMITS.foodsPerRequest)
    .sort((a, b) => (a.code < b.code ? -1 : 1));
};
