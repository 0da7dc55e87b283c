import {
  ALSO_SOLD_FRESH,
  ALSO_SOLD_LONG_LIFE,
  DRY_STAPLES,
  LASTING,
} from '../data/words/states.js';
import { among } from '../names/foodGroups.js';
import { stateOf } from '../names/foodState.js';
import { describeIngredient } from '../vocabulary.js';

// A keeping is `{ place, pantry, fridge, freezer }`: where a food belongs, and its days in each
// place, null where we can't say. `isShelved` marks what needs no chilling while it is sealed.

export const FROZEN_DAYS = 90;
const COOKED_DAYS = 3;
const FROZEN_GOODS_CHILLED_DAYS = 2;
const PRODUCE_UNCHILLED_DAYS = 3;
const SHELVED_DAYS_AT_LEAST = 60;
const LONG_LIFE_DAYS = 90;
const HOMEMADE_DAYS_AT_MOST = 30;
const UNKNOWN = { place: 'fridge', pantry: null, fridge: null, freezer: FROZEN_DAYS };

export const isLasting = among(LASTING);
const isDryStaple = among(DRY_STAPLES);
const isAlsoSoldFresh = among(ALSO_SOLD_FRESH);
const isAlsoSoldLongLife = among(ALSO_SOLD_LONG_LIFE);

/** Shelf food that is first seen in the fridge is there because it is open, or cooked. */
const fridgeDaysOf = ({ code, days, opened }, isShelved) => {
  const inUse = opened.fridge ?? (isDryStaple(code) ? COOKED_DAYS : days.pantry);
  return days.fridge ?? (isShelved ? inUse : days.pantry) ?? FROZEN_GOODS_CHILLED_DAYS;
};

const asSold = (food) => {
  const { place, section, days } = food;
  const isProduce = section === 'produce';
  const isShelved = place === 'pantry' && !isProduce && days.pantry >= SHELVED_DAYS_AT_LEAST;
  const fridge = fridgeDaysOf(food, isShelved);
  return {
    place,
    isShelved,
    pantry: days.pantry ?? (isProduce ? Math.min(fridge, PRODUCE_UNCHILLED_DAYS) : 0),
    fridge,
    freezer: days.freezer ?? FROZEN_DAYS,
  };
};

const asOpened = (keeping, { code, opened }) => {
  const days = opened.fridge ?? opened.pantry ?? Infinity;
  const needsChilling = 'fridge' in opened && !isLasting(code);
  return {
    ...keeping,
    place: 'fridge' in opened ? 'fridge' : keeping.place,
    pantry: needsChilling ? 0 : Math.min(keeping.pantry, days),
    fridge: Math.min(keeping.fridge, days),
  };
};

const asCooked = (keeping, food) => ({
  // Ice cream doesn't last a day in a fridge, whoever made it.
  place: keeping.fridge === 0 ? keeping.place : 'fridge',
  pantry: 0,
  fridge: Math.min(asOpened(keeping, food).fridge, COOKED_DAYS),
  freezer: Math.min(keeping.freezer, FROZEN_DAYS),
});

const asHomemade = (keeping, food) => {
  if (!isLasting(food.code)) return asCooked(keeping, food);
  const { place, pantry, fridge, freezer } = asOpened(keeping, food);
  const capped = (days) => Math.min(days, HOMEMADE_DAYS_AT_MOST);
  return { place, pantry: capped(pantry), fridge: capped(fridge), freezer };
};

const asFresh = (keeping, food) => {
  const { code, place, section } = food;
  if (isAlsoSoldLongLife(code)) return { ...keeping, pantry: 0 };
  const isFreshAnyway = place === 'fridge' || section === 'produce';
  return isFreshAnyway || isLasting(code) || !isAlsoSoldFresh(code)
    ? keeping
    : asCooked(keeping, food);
};

const asLongLife = (keeping, { code }) =>
  isAlsoSoldLongLife(code)
    ? { ...keeping, place: 'pantry', isShelved: true, pantry: LONG_LIFE_DAYS }
    : keeping;

const IN_STATE = {
  leftover: asCooked,
  cooked: asCooked,
  roasted: asCooked,
  homemade: asHomemade,
  opened: asOpened,
  fresh: asFresh,
  longLife: asLongLife,
};

/** How a food keeps, in the state that its name gives it. */
export const keepingOf = (code, name, { isOpened = false } = {}) => {
  const inState = IN_STATE[stateOf(name, code)];
  const isUnknownDish = !code && (inState === asCooked || inState === asHomemade);
  const food = describeIngredient(isUnknownDish ? 'leftovers' : code);
  if (!food) return UNKNOWN;
  if (food.section === 'household') return { ...UNKNOWN, place: food.place, freezer: null };
  const keeping = inState ? inState(asSold(food), food) : asSold(food);
  return isOpened ? asOpened(keeping, food) : keeping;
};
