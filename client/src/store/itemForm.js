import {
  LIMITS,
  UNMEASURED,
  afterOpening,
  dayOf,
  describeIngredient,
  estimateExpiry,
  formatNumber,
  isDay,
  rateBetween,
  readEntry,
  readNumber,
  shareLeftOf,
  tidyAmount,
} from '@meal-planner/kitchen';
import { z } from 'zod';
import { draftOf, fieldsAfterMove } from './drafts';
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
      .max(LIMITS.nameLength, 'item.errors.longName'),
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
  const line = readEntry(values.name, language);
  const name = line.name ?? values.name.trim();
  const code = values.code === undefined ? recogniseFood(name, language) : values.code;
  const typed = readNumber(values.amount, language);
  const unit = values.unit ?? line.unit ?? usualUnitOf(code);
  return {
    ...draftOf(
      { name, code, location: values.location, quantity: typed ?? line.quantity, unit },
      language,
    ),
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

// An estimate belongs to the food: what turns out to be chicken doesn't keep like rice.
const estimateAsOtherFood = (draft) => {
  const { ingredientCode, location, createdAt, openedOn } = draft;
  const expiresOn =
    estimateExpiry(ingredientCode, location, dayOf(new Date(createdAt))) ?? draft.expiresOn;
  return openedOn ? afterOpening({ ...draft, expiresOn }, openedOn).expiresOn : expiresOn;
};

const editedDraftOf = (values, item, language) => {
  const name = values.name.trim();
  const renamedCode =
    name === item.name
      ? item.ingredientCode
      : (recogniseFood(name, language) ?? item.ingredientCode);
  const ingredientCode = values.code === undefined ? renamedCode : values.code;
  const place = values.location ?? item.location;
  const draft = {
    ...item,
    name,
    ingredientCode,
    ...amountsOf(item, values, language),
    ...fieldsAfterMove(item, place),
  };
  const isEstimatedAnew = item.expiryEstimated && ingredientCode !== item.ingredientCode;
  return isEstimatedAnew ? { ...draft, expiresOn: estimateAsOtherFood(draft) } : draft;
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
