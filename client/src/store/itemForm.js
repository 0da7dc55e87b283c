import {
  LIMITS,
  UNMEASURED,
  afterOpening,
  dayOf,
  describeIngredient,
  estimateExpiry,
  formatNumber,
  isDay,
  keepingDays,
  rateBetween,
  readNumber,
  shareLeftOf,
  soonerOf,
  stateOf,
  splitEntries,
  tidyAmount,
  usualPlaceOf,
} from '@meal-planner/kitchen';
import { z } from 'zod';
import { currentDay } from './clock';
import { datedFoodOf, draftOf, fieldsAfterMove, refusingFaults } from './drafts';
import { recogniseFood } from './habits';

// A field that is undefined is the app's to fill in: it follows the name and the place.
export const BLANK_FORM = {
  name: '',
  code: undefined,
  location: undefined,
  amount: '',
  unit: undefined,
  share: undefined,
  full: undefined,
  dueOn: undefined,
  remind: true,
};

export const formOfItem = (item, language) => ({
  ...BLANK_FORM,
  name: item.name,
  amount: item.unit === UNMEASURED ? '' : formatNumber(item.quantity, language, 4),
  remind: item.remind,
});

/** The rules of the form; each message is a locale key. */
export const itemFormSchema = (language, { isNew = true } = {}) =>
  z.looseObject({
    name: z
      .string()
      .trim()
      .min(1, 'item.errors.noName')
      .max(LIMITS.listLength, 'item.errors.longList')
      .max(LIMITS.nameLength, 'item.errors.longName')
      .superRefine(refusingFaults((name) => (isNew ? datedFoodOf(name, language) : {}))),
    amount: z
      .string()
      .trim()
      .refine(
        (text) => text === '' || readNumber(text, language) !== null,
        'item.errors.notANumber',
      )
      .refine((text) => !isNew || readNumber(text, language) !== 0, 'item.errors.nothing')
      .refine((text) => readNumber(text, language) <= LIMITS.amount, 'item.errors.tooMuch'),
    dueOn: z.string().refine(isDay, 'common.errors.noSuchDay').nullish(),
  });

const usualUnitOf = (code) => describeIngredient(code)?.unit ?? 'piece';

const newDraftOf = (values, language) => {
  const picked = values.code === undefined ? undefined : { code: values.code };
  // A pasted list of one food may still have its heading.
  const [entry = values.name] = values.name.includes('\n')
    ? splitEntries(values.name, language)
    : [values.name];
  const line = datedFoodOf(entry, language, picked);
  const quantity = readNumber(values.amount, language) ?? line.quantity;
  const unit = values.unit ?? line.unit ?? usualUnitOf(line.code);
  return {
    ...draftOf({ ...line, location: values.location, quantity, unit }, language),
    shownUnit: unit,
  };
};

// More than there was is a restock, which fills the bar again; less is some of it used.
const amountsOf = (item, values, language) => {
  const typed = readNumber(values.amount, language);
  const unit =
    values.unit ?? (item.unit === UNMEASURED ? usualUnitOf(item.ingredientCode) : item.unit);
  if (typed === null) {
    return {
      shownUnit: unit,
      unit: UNMEASURED,
      initialQuantity: 1,
      quantity: shareLeftOf(item),
    };
  }
  const { rate, exact } = rateBetween({ unit: item.unit }, { unit }) ?? {};
  const isSameStock = exact && typed <= tidyAmount(item.quantity * rate);
  const full = isSameStock ? tidyAmount(item.initialQuantity * rate) : typed;
  // The slider keeps the scale that it started from.
  return {
    shownUnit: unit,
    unit,
    quantity: typed,
    initialQuantity: values.share === undefined ? full : values.full,
  };
};

const estimateFrom = (day, item) => {
  const { ingredientCode, location, name, openedOn } = item;
  const expiresOn = estimateExpiry(ingredientCode, location, day, name);
  return openedOn ? afterOpening({ ...item, expiresOn }, openedOn).expiresOn : expiresOn;
};

const stateOfItem = ({ name, ingredientCode }) => stateOf(name, ingredientCode);

// An estimate belongs to the food: what turns out to be chicken doesn't keep like rice. A date
// with a history, such as a thaw, can't be worked out again, so it only ever comes closer.
const estimateAsOtherFood = (draft, item) => {
  const addedOn = dayOf(new Date(item.createdAt));
  const isPlain =
    draft.location === item.location &&
    stateOfItem(draft) === stateOfItem(item) &&
    item.expiresOn === estimateFrom(addedOn, item);
  return isPlain
    ? (estimateFrom(addedOn, draft) ?? draft.expiresOn)
    : soonerOf(draft.expiresOn, estimateFrom(currentDay(), draft));
};

// Leftovers go by the name of their dish, and canned tomatoes may go by "tomatoes".
const codeOnceRenamed = (item, name, language) => {
  if (name === item.name || item.ingredientCode === 'leftovers') return item.ingredientCode;
  const code = recogniseFood(name, language);
  return code && code !== recogniseFood(item.name, language) ? code : item.ingredientCode;
};

const editedDraftOf = (values, item, language) => {
  const name = values.name.trim();
  const code = values.code === undefined ? codeOnceRenamed(item, name, language) : values.code;
  const food = { name, ingredientCode: code };
  const isOtherFood =
    code !== item.ingredientCode || (name !== item.name && stateOfItem(food) !== stateOfItem(item));
  const isOutOfPlace = isOtherFood && keepingDays(code, item.location, name) === 0;
  const place = values.location ?? (isOutOfPlace ? usualPlaceOf(code, name) : item.location);
  const draft = {
    ...item,
    ...food,
    ...amountsOf(item, values, language),
    ...fieldsAfterMove(item, place),
  };
  return item.expiryEstimated && isOtherFood
    ? { ...draft, expiresOn: estimateAsOtherFood(draft, item) }
    : draft;
};

/**
 * What the form's values come to: `draft` for a new item, or for `item` once edited, and the
 * unit that the form shows.
 */
export const readItemForm = (values, item, language) => {
  const { shownUnit, ...draft } = item
    ? editedDraftOf(values, item, language)
    : newDraftOf(values, language);
  if (values.share !== undefined && draft.unit === UNMEASURED) draft.quantity = values.share;
  if (values.dueOn !== undefined)
    Object.assign(draft, { expiresOn: values.dueOn, expiryEstimated: false });
  return { draft: { ...draft, remind: values.remind }, shownUnit };
};
