import { exclusionsOf, namesOf, perFood, LANGUAGES } from '../../../kitchen/index.js';
import { keyOfName } from '../../repository/search/keys.js';

export const STRENGTH = { standIn: 1, plain: 2, named: 3 };

const nameKeysOf = perFood((code) =>
  Object.fromEntries(
    LANGUAGES.map((each) => [each, keyOfName(namesOf(code, each).join('|'), each)]),
  ),
);

// A word with a meaning is sought in titles only where it has it: French "raisin" is a grape.
const titleHits = ({ keys, language, isTitle }, index) =>
  keys
    .filter(([each, key], at) => key && (isTitle || at === 0 || each === language))
    .flatMap(([each, key]) =>
      index
        .titlesOf(each)
        .find(key, !isTitle)
        .map((position) => ({ position, key, language: each })),
    );

// "Peanut butter toast" does not name butter.
const isPartOfAnotherFood = ({ position, key, language }, { recipes }) =>
  key.length === 1 ||
  recipes[position].ingredients.some(({ code }) => nameKeysOf(code)[language].includes(key));

const foodsOf = ({ food, broadKind, isLabel }, mode, { foods }) => {
  // The chip "Toast" asks for the category, not for every dish with bread.
  if (isLabel && mode === 'category') return { own: [], served: [] };
  return {
    own: [...(broadKind?.codes ?? []), ...(food ? foods.kindsOf(food) : [])],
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
    raise(positions, dishKind ? STRENGTH.plain : best);
  }
  return { strengths, codes: [...own, ...served] };
};

/** The recipes that "without" the term rules out: for a food, all that a dislike of it would. */
export const ruledOutBy = (term, index) => {
  const { food, broadKind } = term;
  if (!food && !broadKind) {
    const { strengths } = matchTerm(term, 'category', index);
    return [...strengths.keys()].filter((position) => strengths[position] > 0);
  }
  const { traits } = exclusionsOf({ dislikes: food ? [food] : [] });
  return [
    ...traits.flatMap((trait) => [...(index.byTrait.get(trait) ?? [])]),
    ...(broadKind?.traces ?? []).flatMap(index.foods.dishesWith),
  ];
};
