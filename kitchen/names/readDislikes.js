import dislikeWords from '../data/dislikeWords.js';
import { foldText } from './foldText.js';
import { matchIngredient } from './matchIngredient.js';

// One code can't stand for "mushrooms and olives", so whatever joins foods splits them.
const BETWEEN_FOODS = /[,;，、/&\n]|\s(?:and|or|et|ou|y|o)\s/i;
const SEPARATE_WORDS = /[\s・と和]+/;

const codeOf = (words, language) =>
  Object.keys(dislikeWords).find((code) =>
    foldText(dislikeWords[code]).split('|').includes(foldText(words)),
  ) ?? matchIngredient(words, language);

// "Onion garlic" is two foods; "peanut butter" is one, which is neither of its words.
const codesOf = (words, language) => {
  const whole = codeOf(words, language);
  const parts = words.split(SEPARATE_WORDS).map((part) => codeOf(part, language));
  const isList = parts.length > 1 && parts.every(Boolean) && (!whole || parts.includes(whole));
  return isList ? parts : [whole ?? words];
};

/** The foods in a typed list to avoid: each as its code, or in the cook's words when we don't know it. */
export const readDislikes = (text, language) =>
  text
    .split(BETWEEN_FOODS)
    .map((words) => words.trim())
    .filter(Boolean)
    .flatMap((words) => codesOf(words, language));
