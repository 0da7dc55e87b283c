import { addDays } from '../dates.js';
import { describeIngredient } from '../vocabulary.js';
import { daysLeftOf } from './bands.js';

const FROZEN_DAYS = 90;
const THAWED_MEAT_DAYS = 2;
const THAWED_DAYS_AT_MOST = 5;
const UNCHILLED_DAYS = { produce: 3, meat_fish: 0, frozen: 0 };
const SECTION_DAYS = { produce: 5, dairy: 7, meat_fish: 2, frozen: FROZEN_DAYS, pantry: 180 };

export const usualPlaceOf = (code) => describeIngredient(code)?.place ?? 'fridge';

/** Days that a food keeps from purchase in a place, or null where we can't say. */
export const keepingDays = (code, place) => {
  const food = describeIngredient(code);
  if (food?.section === 'household') return null;
  if (place === 'freezer') return food?.days.freezer ?? FROZEN_DAYS;
  if (!food) return null;
  if (place === 'fridge') return food.days.fridge ?? food.days.pantry ?? THAWED_MEAT_DAYS;
  return food.days.pantry ?? UNCHILLED_DAYS[food.section] ?? null;
};

/** A receipt line keeps for its section's default, or the food's own days where there is none. */
export const receiptDays = (section, code) => {
  // Fresh pasta is filed beside the dry, but half a year would be unsafe for it.
  const isChilled = section === 'pantry' && describeIngredient(code)?.place === 'fridge';
  return isChilled || !(section in SECTION_DAYS)
    ? keepingDays(code, usualPlaceOf(code))
    : SECTION_DAYS[section];
};

export const estimateExpiry = (code, place, boughtOn) => {
  const days = keepingDays(code, place);
  return days === null ? null : addDays(boughtOn, days);
};

const thawedDays = (code, place) => {
  const food = describeIngredient(code);
  const isMeat = !food || food.section === 'meat_fish';
  if (place === 'fridge' && isMeat) return THAWED_MEAT_DAYS;
  return Math.min(keepingDays(code, place) ?? 0, THAWED_DAYS_AT_MOST);
};

/** The date that fits an item once it is moved. Nothing brings expired food back. */
export const expiryAfterMove = (item, place, today) => {
  const { ingredientCode: code, location, expiresOn, openedOn } = item;
  const daysLeft = daysLeftOf(item, today);
  if (place === location || (daysLeft !== null && daysLeft < 0)) return expiresOn;
  if (describeIngredient(code)?.section === 'household') return expiresOn;
  if (place === 'freezer') {
    const frozen = estimateExpiry(code, place, today);
    return expiresOn && expiresOn > frozen ? expiresOn : frozen;
  }
  if (location === 'freezer')
    return addDays(today, Math.min(thawedDays(code, place), daysLeft ?? Infinity));

  // Between pantry and fridge, the share of its life that is left carries over.
  const [before, after] = [keepingDays(code, location), keepingDays(code, place)];
  if (after === null || (after > before && (openedOn || place === 'pantry'))) return expiresOn;
  const shareLeft = daysLeft === null || !before ? 1 : Math.min(1, daysLeft / before);
  return before === after ? expiresOn : addDays(today, Math.floor(shareLeft * after));
};

/** Where an item belongs and when it is due once opened. Opening never lengthens a date. */
export const afterOpening = (item, today) => {
  const { location, expiresOn } = item;
  const opened = describeIngredient(item.ingredientCode)?.opened ?? {};
  const place = location in opened ? location : Object.keys(opened)[0];
  if (location === 'freezer' || !place) return { location, expiresOn };
  const due = addDays(today, opened[place]);
  return {
    location: place === 'fridge' ? place : location,
    expiresOn: expiresOn && expiresOn < due ? expiresOn : due,
  };
};
