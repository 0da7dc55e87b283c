import { UNMEASURED, estimateExpiry, expiryAfterMove, stateOf } from '@meal-planner/kitchen';
import { capitalised } from '../utils/wording';
import { currentCalendar } from './calendar';
import { currentDay } from './clock';
import { foodOfLine, placeFor, recogniseFood } from './habits';

/**
 * A draft is an inventory item that isn't stored yet. Whatever `food` leaves out (`code`,
 * `location`, the amount) is filled in, with an estimated date counted from `boughtOn`, unless
 * it has its own `dueOn`.
 */
export const draftOf = (food, language, boughtOn = food.since ?? currentDay()) => {
  const { name, code = recogniseFood(name, language), quantity = null, unit } = food;
  const location = food.location ?? placeFor(name, code);
  return {
    name,
    ingredientCode: code,
    location,
    quantity: quantity ?? 1,
    initialQuantity: quantity ?? 1,
    unit: quantity === null ? UNMEASURED : (unit ?? 'piece'),
    expiresOn: food.dueOn ?? estimateExpiry(code, location, boughtOn, name),
    expiryEstimated: !food.dueOn,
    openedOn: stateOf(name, code) === 'opened' ? boughtOn : null,
    remind: true,
  };
};

/** A draft from an offered `{ name, code }`, whose name is in lower case for use in sentences. */
export const draftOfOffer = ({ name, code }, language) =>
  draftOf({ name: capitalised(name), code }, language);

/** A typed line's food, with the dates that it gives. */
export const datedFoodOf = (line, language, picked) =>
  foodOfLine(line, language, picked, currentCalendar(language));

/** A draft from a typed line, such as "2 lbs ground beef", or from its amount of a `picked` food. */
export const draftOfLine = (line, language, picked) =>
  draftOf(datedFoodOf(line, language, picked), language);

/** The fields that a move changes. Only an estimated date follows it unasked. */
export const fieldsAfterMove = (item, location) => ({
  location,
  expiresOn: item.expiryEstimated ? expiryAfterMove(item, location, currentDay()) : item.expiresOn,
});

const LINE_ERRORS = {
  nothing: 'item.errors.nothing',
  tooMuch: 'item.errors.tooMuch',
  unclearDate: 'item.errors.unclearDate',
};

/** The locale key of what is wrong with a typed line's food, if anything is. */
export const errorOfFood = ({ fault }) => LINE_ERRORS[fault];

/** The same, as a zod check of a line that `read` turns into a food. */
export const refusingFaults = (read) => (line, context) => {
  const message = errorOfFood(read(line));
  if (message) context.addIssue(message);
};
