import { FREEZE_WELL } from '../data/words/states.js';
import { addDays } from '../dates.js';
import { among } from '../names/foodGroups.js';
import { describeIngredient } from '../vocabulary.js';
import { daysLeftOf } from './bands.js';
import { FROZEN_DAYS, isLasting, keepingOf } from './keeping.js';

const THAWED_MEAT_DAYS = 2;
const THAWED_DAYS_AT_MOST = 5;
const SECTION_DAYS = { produce: 5, dairy: 7, meat_fish: 2, frozen: FROZEN_DAYS, pantry: 180 };

const freezesWell = among(FREEZE_WELL);

// `name` is the cook's own for the food, which may say that it is cooked, open, fresh or homemade.
export const usualPlaceOf = (code, name) => keepingOf(code, name).place;

/** Days that a food keeps from purchase in a place, or null where we can't say. */
export const keepingDays = (code, place, name) => keepingOf(code, name)[place];

/** A receipt line keeps for its section's default, or the food's own days where there is none. */
export const receiptDays = (section, code) => {
  // Fresh pasta is filed beside the dry, but half a year would be unsafe for it.
  const isChilled = section === 'pantry' && describeIngredient(code)?.place === 'fridge';
  return isChilled || !(section in SECTION_DAYS)
    ? keepingDays(code, usualPlaceOf(code))
    : SECTION_DAYS[section];
};

export const estimateExpiry = (code, place, boughtOn, name) => {
  const days = keepingDays(code, place, name);
  return days === null ? null : addDays(boughtOn, days);
};

/** The earlier of two dates, either of which may be null. */
export const soonerOf = (day, other) => (day && !(other && other < day) ? day : other);

// What comes out of a freezer is seldom still sealed.
const thawedDays = ({ ingredientCode: code, name }, place) => {
  const food = describeIngredient(code);
  if (place === 'fridge' && (!food || food.section === 'meat_fish')) return THAWED_MEAT_DAYS;
  const keeping = keepingOf(code, name, { isOpened: true });
  const days = keeping[place] ?? 0;
  return keeping.isShelved || freezesWell(code) ? days : Math.min(days, THAWED_DAYS_AT_MOST);
};

/** Milk or stock keeps longer on a shelf only if it is not the chilled, open or cooked kind. */
const isChilledKind = (code, { isShelved, pantry, fridge }, daysLeft) =>
  fridge < pantry &&
  !isLasting(code) &&
  describeIngredient(code).section !== 'produce' &&
  (!isShelved || (daysLeft !== null && daysLeft <= fridge));

const expiryBetweenPantryAndFridge = (item, place, today) => {
  const { ingredientCode: code, name, location, expiresOn, openedOn } = item;
  const daysLeft = daysLeftOf(item, today);
  const keeping = keepingOf(code, name, { isOpened: Boolean(openedOn) });
  const [before, after] = [keeping[location], keeping[place]];
  if (place === 'pantry' && (after === 0 || isChilledKind(code, keeping, daysLeft))) return today;
  if (before === after || (keeping.isShelved && place === 'fridge')) return expiresOn;
  if (keeping.isShelved && after < before) return soonerOf(expiresOn, addDays(today, after));
  // Food that was opened, or left out where it doesn't keep, gains nothing.
  const gainsNothing = openedOn || place === 'pantry' || (before === 0 && expiresOn);
  if (after > before && gainsNothing) return expiresOn;
  // The share of its life that is left carries over.
  const shareLeft = daysLeft === null || !before ? 1 : Math.min(1, daysLeft / before);
  return addDays(today, Math.floor(shareLeft * after));
};

/** The date that fits an item once it is moved. Nothing brings expired food back. */
export const expiryAfterMove = (item, place, today) => {
  const { ingredientCode: code, name, location, expiresOn } = item;
  const daysLeft = daysLeftOf(item, today);
  if (place === location || (daysLeft !== null && daysLeft < 0)) return expiresOn;
  if (describeIngredient(code)?.section === 'household') return expiresOn;
  if (place === 'freezer') {
    const frozen = estimateExpiry(code, place, today, name);
    return expiresOn && expiresOn > frozen ? expiresOn : frozen;
  }
  return location === 'freezer'
    ? soonerOf(expiresOn, addDays(today, thawedDays(item, place)))
    : expiryBetweenPantryAndFridge(item, place, today);
};

/** Where an item belongs and when it is due once opened. Opening never lengthens a date. */
export const afterOpening = (item, today) => {
  const { location, expiresOn } = item;
  const opened = describeIngredient(item.ingredientCode)?.opened ?? {};
  const place = location in opened ? location : Object.keys(opened)[0];
  if (location === 'freezer' || !place) return { location, expiresOn };
  return {
    location: place === 'fridge' ? place : location,
    expiresOn: soonerOf(expiresOn, addDays(today, opened[place])),
  };
};
