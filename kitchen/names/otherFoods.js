import { ALLERGEN_FOODS } from '../data/dislikeWords.js';
import { FORMS } from '../data/words/foodRules.js';
import { LIMITS } from '../terms.js';
import { describeIngredient, lineageOf, namesOf } from '../vocabulary.js';
import { among } from './foodGroups.js';
import { findRuledOut } from './negation.js';
import { isChance, scanFoods, tidyText } from './scanFoods.js';
import { languagesOf } from './spelling.js';

const isMeat = among('@meat');
const isBaked = among('@bakery @noodles flour oats pizza');
const isPlainFood = among('@meat @deli @seafood @cheese @vegetables @mushrooms tofu');
const isDishToMake = among('sandwich soup pizza');
// Each pair is a word, and a food that it may describe without being in it.
const MERE_WORDS = [
  ...Object.entries({ ...FORMS.vegan.becomes, ...FORMS.glutenFree.becomes }),
  ...['peanut_butter', 'almond_butter', 'nut_butter'].map((spread) => ['butter', spread]),
  ...['milk', 'dairy', 'cream'].map((food) => [food, 'coconut_milk']),
  ['dairy', 'plant_milk'],
  ['chicken', 'egg'],
  ...['milk', 'yogurt', 'butter', 'cheese'].map((food) => ['goat_meat', food]),
];

/** Whether a word only says what sort of food it is: "hazelnut milk", "sandwich ham". */
const isSortOf = (code, named) =>
  lineageOf(code).includes(named) ||
  (isDishToMake(named) && isPlainFood(code)) ||
  MERE_WORDS.some(
    ([word, food]) => lineageOf(named).includes(word) && lineageOf(code).includes(food),
  );

const isAllergen = ({ codes = [] }) => ALLERGEN_FOODS.includes(codes[0]);

// "Nut and dairy free" has no nuts, but "almond and sugar free" may well have almonds.
const reaches = (term, { list, link }) =>
  link === 'or' || (link === 'and' && isAllergen(term) && isAllergen(list.at(-1)));

const isImitated = (named, beside) =>
  beside.some((term) => term?.role === 'mock') && describeIngredient(named).notFor.length > 0;

/** The foods that an item's name says are in it besides its own: walnut, for "walnut bread". */
export const otherFoodsIn = (name, code) => {
  const lower = name.toLowerCase();
  // Items don't record their language, so it is the one that their own food is named in.
  const [own] = languagesOf(name)
    .flatMap((language) => namesOf(code, language).map((spelling) => ({ language, spelling })))
    .filter(({ spelling }) => lower.includes(spelling.toLowerCase()))
    .sort((a, b) => b.spelling.length - a.spelling.length);
  if (own?.spelling.length === name.length) return [];

  const text = tidyText(name.slice(0, LIMITS.nameLength));
  const terms = scanFoods(text, own?.language).filter(({ role }) => role !== 'filler');
  const ruledOut = findRuledOut(terms, reaches);
  const isGlutenFree =
    !describeIngredient(code).allergens.includes('gluten') &&
    (code.startsWith('gluten_free') ||
      [...ruledOut].some(({ codes }) => codes?.[0] === 'wheat_gluten'));
  const foods = terms.flatMap((term, at) => {
    const [before, after] = [terms[at - 1], terms[at + 1]];
    const isPurpose = before?.role === 'for' || after?.role === 'use';
    if (!term.codes || ruledOut.has(term) || isPurpose || isChance(term, before, text)) return [];
    const isCut = term.isPart && isMeat(term.codes[0]) && isPlainFood(code);
    return isCut ? [] : term.codes.filter((named) => !isImitated(named, [before, after]));
  });
  // The pizza of "gluten-free pizza flour" is not made of wheat.
  const isDenied = (named) => isGlutenFree && isBaked(named);
  return foods.filter((named) => !isSortOf(code, named) && !isDenied(named));
};
