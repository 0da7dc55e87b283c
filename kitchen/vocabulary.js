import foods from './data/foods.js';
import { ALLERGENS, LANGUAGES, dataKeyOf } from './terms.js';

const DIETS_BROKEN_BY = {
  pescatarian: ['pescatarian', 'vegetarian', 'vegan'],
  vegetarian: ['vegetarian', 'vegan'],
  vegan: ['vegan'],
  fish: ['vegetarian', 'vegan'],
  crustaceans: ['vegetarian', 'vegan'],
  molluscs: ['vegetarian', 'vegan'],
  egg: ['vegan'],
  milk: ['vegan'],
};

export const ingredientCodes = Object.keys(foods);

const knownCodes = new Set(ingredientCodes);
export const isKnownCode = (code) => knownCodes.has(code);

/** Works a food's value out at first use, so that loading the vocabulary costs next to nothing. */
export const perFood = (derive) => {
  const known = new Map();
  return (code) => {
    let value = known.get(code);
    if (value === undefined) {
      value = derive(code);
      if (knownCodes.has(code)) known.set(code, value);
    }
    return value;
  };
};

/** Every name of a food in one language; the first is the one shown. */
export const namesOf = (code, language) => foods[code][dataKeyOf(language)].split('|');

const marksOf = (food, sources) => {
  const stated = [food, ...sources].flatMap(({ allergens = [], notFor = [] }) => [
    ...allergens,
    ...notFor,
  ]);
  const isKept = (mark) => !food.freeOf?.includes(mark);
  const kept = stated.filter(isKept);
  return {
    allergens: ALLERGENS.filter((allergen) => kept.includes(allergen)),
    notFor: [...new Set(kept.flatMap((mark) => DIETS_BROKEN_BY[mark] ?? []))].sort(),
  };
};

/** All that is known of a food, with what it inherits filled in; null for an unknown code. */
export const describeIngredient = perFood((code) => {
  if (!knownCodes.has(code)) return null;
  const food = foods[code];
  const parent = food.parent ? describeIngredient(food.parent) : null;
  const inherited = (field) => food[field] ?? parent?.[field] ?? null;
  const sources = [parent, ...(food.contains ?? []).map(describeIngredient)].filter(Boolean);
  return {
    code,
    names: Object.fromEntries(LANGUAGES.map((language) => [language, namesOf(code, language)[0]])),
    parent: food.parent ?? null,
    contains: inherited('contains') ?? [],
    standIns: food.standIns ?? [],
    alsoMeans: food.alsoMeans ?? [],
    ...marksOf(food, sources),
    basic: food.basic ?? false,
    diluted: inherited('diluted') ?? false,
    section: inherited('section'),
    place: inherited('place'),
    unit: inherited('unit'),
    art: inherited('art'),
    days: inherited('days') ?? {},
    opened: inherited('opened') ?? {},
    kcal: inherited('kcal'),
    grams: { ...parent?.grams, ...food.grams },
  };
});

export const foodName = (code, language) => describeIngredient(code)?.names[language] ?? null;

export const isBasic = (code) => describeIngredient(code)?.basic ?? false;

/** The food, then what it is a kind of, nearest first. */
export const lineageOf = perFood((code) =>
  knownCodes.has(code) ? [code, ...lineageOf(foods[code].parent)] : [],
);

/** The food, what it is a kind of, and whatever it is made from, all the way down. */
export const originsOf = perFood((code) => [
  ...new Set([
    ...lineageOf(code),
    ...(describeIngredient(code)?.contains ?? []).flatMap(originsOf),
  ]),
]);

/** The foods that list each food as a stand-in. */
export const listStandInUses = () => {
  const uses = new Map();
  for (const code of ingredientCodes) {
    for (const standIn of foods[code].standIns ?? []) {
      uses.set(standIn, [...(uses.get(standIn) ?? []), code]);
    }
  }
  return uses;
};
