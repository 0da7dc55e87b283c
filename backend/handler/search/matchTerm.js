import { ALLERGENS, LANGUAGES, exclusionsOf, namesOf, perFood } from '../../../kitchen/index.js';
import { positionsWhere } from '../../repository/positions.js';
import { keyOfName } from '../../repository/search/keys.js';

export const STRENGTH = { standIn: 1, plain: 2, named: 3 };

const nameKeysOf = perFood((code) =>
  Object.fromEntries(
    LANGUAGES.map((each) => [each, keyOfName(namesOf(code, each).join('|'), each).split('|')]),
  ),
);

// A word with a meaning is sought in titles only where it has it: French "raisin" is a grape.
const titleKeysOf = ({ keys, language, isTitle, food }, index) => {
  const typed = keys.filter(([each, key], at) => key && (isTitle || at === 0 || each === language));
  // What no recipe cooks with, such as hummus, may be what one makes, under any of its names.
  const isDish = food && index.foods.kindsOf(food).length === 0;
  const named = isDish ? nameKeysOf(food)[language].map((key) => [language, key]) : [];
  return [...typed, ...named].flatMap(([each, word]) =>
    index
      .dictionaryOf(each)
      .synonymsOf(word)
      .map((key) => ({ language: each, key })),
  );
};

const titleHits = (term, index) =>
  titleKeysOf(term, index).flatMap(({ language, key }) =>
    index
      .titlesOf(language)
      .find(key, !term.isTitle)
      .map((position) => ({ position, key, language })),
  );

// "Peanut butter toast" does not name butter.
const isPartOfAnotherFood = ({ position, key, language }, { recipes, titlesOf }) =>
  key.length === 1 ||
  recipes[position].ingredients.some(({ code }) =>
    nameKeysOf(code)[language].some(
      (name) => name !== key && name.includes(key) && titlesOf(language).holds(position, name),
    ),
  );

const foodsOf = ({ food, namesake, broadKind, isLabel }, mode, { foods }) => {
  // The chip "Toast" asks for the category, not for every dish with bread.
  if (isLabel && mode === 'category') return { own: [], served: [] };
  return {
    own: [...(broadKind?.codes ?? []), ...[food, namesake].filter(Boolean).flatMap(foods.kindsOf)],
    served: food && !broadKind ? foods.servedBy(food) : [],
  };
};

/** How well each recipe answers one term (0 for not at all), and the ingredients it accounts for. */
export const matchTerm = (term, mode, index) => {
  const { dishKind, broadKind, food, isTitle } = term;
  const strengths = new Uint8Array(index.recipes.length);
  const raise = (positions, strength) => {
    for (const position of positions) strengths[position] = Math.max(strengths[position], strength);
  };
  const best = mode === 'category' ? STRENGTH.named : STRENGTH.plain;
  const { own, served } = foodsOf(term, mode, index);
  for (const code of served) raise(index.foods.dishesWith(code), STRENGTH.standIn);
  for (const code of own) raise(index.foods.dishesWith(code), broadKind ? best : STRENGTH.plain);
  raise(dishKind?.positions ?? [], best);

  const isFood = food && !broadKind;
  if (isTitle || isFood || dishKind?.facet === 'category') {
    const counts = (hit) =>
      isTitle ||
      strengths[hit.position] >= STRENGTH.plain ||
      (dishKind && !food) ||
      !isPartOfAnotherFood(hit, index);
    const positions = titleHits(term, index)
      .filter(counts)
      .map(({ position }) => position);
    // Among dishes that have the food, one that only has its name comes after: "Egg roll in a bowl".
    const isMereName = mode === 'ingredient' && !dishKind && own.length > 0;
    raise(positions, isMereName ? STRENGTH.standIn : dishKind ? STRENGTH.plain : best);
  }
  return { strengths, codes: [...own, ...served] };
};

/** The recipes that "without" the term rules out: for a food, all that a dislike of it would. */
export const ruledOutBy = (term, index) => {
  const { food, broadKind, dishKind } = term;
  if (!food && !broadKind) {
    const { strengths } = matchTerm(term, 'category', index);
    return positionsWhere(strengths, Boolean);
  }
  const allergens = ALLERGENS.filter((allergen) => [food, `${food}s`].includes(allergen));
  const { traits } = exclusionsOf({ allergens, dislikes: food ? [food] : [] });
  return [
    ...traits.flatMap((trait) => [...(index.byTrait.get(trait) ?? [])]),
    ...(dishKind?.positions ?? []),
    ...(broadKind?.traces ?? []).flatMap(index.foods.dishesWith),
  ];
};
