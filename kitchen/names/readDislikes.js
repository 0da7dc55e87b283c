import { after, allergens, before, meanings } from '../data/dislikeWords.js';
import { foldText } from './foldText.js';
import { matchIngredient } from './matchIngredient.js';

// One code can't stand for "mushrooms and olives", so whatever joins foods splits them.
const BETWEEN_FOODS = /[,;，、/&\n]|\s(?:and|or|et|ou|y|o)\s/i;
const SEPARATE_WORDS = /[\s・と和]+/;

const keyFor = (table, words) =>
  Object.keys(table).find((key) => foldText(table[key]).split('|').includes(foldText(words)));

const codeOf = (words, language) => keyFor(meanings, words) ?? matchIngredient(words, language);

// "Onion garlic" is two foods; "peanut butter" is one, which is neither of its words.
const codesOf = (words, language) => {
  const whole = codeOf(words, language);
  const parts = words.split(SEPARATE_WORDS).map((part) => codeOf(part, language));
  const isList = parts.length > 1 && parts.every(Boolean) && (!whole || parts.includes(whole));
  return (isList ? parts.join(' ') : whole)?.split(' ') ?? [words];
};

/**
 * What a typed list to avoid comes to: `dislikes`, each a food's code or, when we don't know it,
 * the cook's own words; and the `allergens` that it names.
 */
export const readDislikes = (text, language) => {
  const named = text
    .split(BETWEEN_FOODS)
    .map((words) => words.trim().replace(before, '').replace(after, '').trim())
    .filter(Boolean);
  return {
    allergens: named.flatMap((words) => keyFor(allergens, words) ?? []),
    dislikes: named
      .filter((words) => !keyFor(allergens, words))
      .flatMap((words) => codesOf(words, language)),
  };
};
