import { gramsPerUnit, isCounted, tidyAmount } from '../amounts/units.js';
import { describeIngredient, lineageOf } from '../vocabulary.js';
import { CONTAINERS, isSize } from './amountGrammar.js';

const PIECES = { choices: ['piece'], factor: 1 };
const STICK_OF_BUTTER = { choices: ['oz'], factor: 4 };
const LEAST_WEIGHED = 50;
const LEAST_WEIGHED_IN_FRONT = 100;

const unitFor = ({ choices }, food) => {
  if (choices[0] === 'head') return food?.unit === 'bunch' ? 'bunch' : 'piece';
  const fits = (unit) =>
    food?.unit === unit || food?.grams[unit] || (unit === 'bottle' && food?.unit === 'ml');
  return choices.find(fits) ?? choices.at(-1);
};

/** "Ground beef 500" is grams, though "50 shrimp" are fifty. */
const unitOfBare = ({ number, start, isMultiple }, food) => {
  const least = start === 0 && food?.grams.piece ? LEAST_WEIGHED_IN_FRONT : LEAST_WEIGHED;
  const isWeighed = number >= least && !isMultiple && /^(?:g|ml)$/.test(food?.unit);
  return isWeighed ? { choices: [food.unit], factor: 1 } : PIECES;
};

const measureOf = (amount, food, line) => {
  let unit = amount.unit ?? unitOfBare(amount, food);
  // A Japanese 斤 is a loaf of bread, not a weight, and L is a size of egg.
  const isLoaf = unit.word === '斤' && /パン|ぱん/.test(line);
  if (isLoaf || (unit.word === 'l' && food?.code === 'egg')) unit = PIECES;
  if (unit.word === 'stick' && lineageOf(food?.code).includes('butter')) unit = STICK_OF_BUTTER;
  const { isEach, number } = amount;
  return {
    quantity: number * unit.factor,
    unit: unitFor(unit, food),
    word: unit.word,
    isEach,
    isSize: isSize(unit),
  };
};

/** Whether a size is that of each thing counted, or else of them all: "2 chicken breasts 900g". */
const isSizeOfEach = (size, count, food) => {
  if (!isCounted(count.unit)) return false;
  if (size.isEach || CONTAINERS.includes(count.unit)) return true;
  if (gramsPerUnit(size.unit) === null) return true;
  const typical = gramsPerUnit(count.unit, food?.code);
  // Of a food that has no pieces, a count is of its packets.
  if (!typical) return Boolean(food) && count.unit === 'piece';
  return size.quantity * gramsPerUnit(size.unit) <= typical;
};

const combine = (first, second, food) => {
  const times = (inner, outer) => ({ ...inner, quantity: inner.quantity * outer.quantity });
  if (first.isSize && second.isSize) return first;
  if (first.isSize || second.isSize) {
    const [size, count] = first.isSize ? [first, second] : [second, first];
    return isSizeOfEach(size, count, food) ? times(size, count) : size;
  }
  if (first.isEach) return times(first, second);
  if (first.word === second.word) return first;
  if (first.unit === 'pack') return times(second, first);
  return second.unit === 'pack' ? times(first, second) : first;
};

/** What the amounts of one line come to, as `{ quantity, unit }` of that food. */
export const totalAmount = (line, amounts, code) => {
  const food = describeIngredient(code);
  const { quantity, unit } = amounts
    .map((amount) => measureOf(amount, food, line))
    .reduce((total, measure) => combine(total, measure, food));
  return { quantity: tidyAmount(quantity), unit };
};
