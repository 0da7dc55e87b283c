import {
  UNMEASURED,
  estimateExpiry,
  expiryAfterMove,
  readEntry,
  stateOf,
} from '@meal-planner/kitchen';
import { capitalised } from '../utils/wording';
import { currentDay } from './clock';
import { foodOfLine, placeFor, recogniseFood } from './habits';

/**
 * A draft is an inventory item that isn't stored yet. Whatever `food` leaves out (`code`,
 * `location`, the amount) is filled in, with an estimated date counted from `boughtOn`.
 */
export const draftOf = (food, language, boughtOn = currentDay()) => {
  const { name, code = recogniseFood(name, language), quantity = null, unit } = food;
  const location = food.location ?? placeFor(name, code);
  return {
    name,
    ingredientCode: code,
    location,
    quantity: quantity ?? 1,
    initialQuantity: quantity ?? 1,
    unit: quantity === null ? UNMEASURED : (unit ?? 'piece'),
    expiresOn: estimateExpiry(code, location, boughtOn, name),
    expiryEstimated: true,
    openedOn: stateOf(name, code) === 'opened' ? boughtOn : null,
    remind: true,
  };
};

/** A draft from an offered `{ name, code }`, whose name is in lower case for use in sentences. */
export const draftOfOffer = ({ name, code }, language) =>
  draftOf({ name: capitalised(name), code }, language);

/** A draft from a typed line, such as "2 lbs ground beef", or from its amount of a `picked` food. */
export const draftOfLine = (line, language, picked) =>
  draftOf(foodOfLine(line, language, picked), language);

/** The fields that a move changes. Only an estimated date follows it unasked. */
export const fieldsAfterMove = (item, location) => ({
  location,
  expiresOn: item.expiryEstimated ? expiryAfterMove(item, location, currentDay()) : item.expiresOn,
});

const AMOUNT_ERRORS = { nothing: 'item.errors.nothing', tooMuch: 'item.errors.tooMuch' };

/** The locale key of what is wrong with a typed line's amount, if anything is. */
export const amountErrorOf = (line, language) => AMOUNT_ERRORS[readEntry(line, language).fault];

/** The same, as a check for a zod schema. */
export const refusingBadAmounts = (language) => (line, context) => {
  const message = amountErrorOf(line, language);
  if (message) context.addIssue(message);
};
