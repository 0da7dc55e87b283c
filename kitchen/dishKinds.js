import { categories, cuisines } from './data/dishKinds.js';
import { foldText } from './names/foldText.js';
import { among } from './names/foodGroups.js';
import { perLanguage } from './names/lexicon.js';
import { isLatin, keyOfStems, languagesOf, stemText } from './names/spelling.js';
import { dataKeyOf } from './terms.js';
import { isKnownCode, namesOf } from './vocabulary.js';

export const CATEGORIES = Object.keys(categories);
export const CUISINES = Object.keys(cuisines);

const isReadyDish = among('@ready');

const namesOfKind = (code, language) =>
  (categories[code] ?? cuisines[code])[dataKeyOf(language)].split('|');

/** The shown name of a category or a cuisine. */
export const dishKindName = (code, language) => namesOfKind(code, language)[0];

const stemsOf = (text, language) => stemText(foldText(text), language);
const keyOf = (text, language) => keyOfStems(stemsOf(text, language));

const kindsByKey = perLanguage(
  (language) =>
    new Map(
      [...CATEGORIES, ...CUISINES].flatMap((kind) =>
        namesOfKind(kind, language)
          .flatMap((name) => [name, ...name.split('·')])
          .map((name) => [keyOf(name, language), kind]),
      ),
    ),
);

export const kindOfKey = (key, language) => kindsByKey(language).get(key);

/** The category that a food shares its name with, as soup and pizza do; else undefined. */
export const kindOfFood = (code) => kindOfKey(keyOf(namesOf(code, 'en')[0], 'en'), 'en');

/** The category or cuisine that a dislike names, be it a code or the cook's words; else undefined. */
export const kindOfDislike = (dislike) =>
  isKnownCode(dislike)
    ? kindOfFood(dislike)
    : languagesOf(dislike)
        .map((language) => kindOfKey(keyOf(dislike, language), language))
        .find(Boolean);

// Spaces mark the ends of words. A name of one character counts only at the end: 미역국, not 국수.
const wordsOf = (text, language) =>
  ` ${stemsOf(text, language)
    .split(/[\s,:()-]+/)
    .join(' ')
    .trim()} `;
const patternOf = (name, language) => {
  const words = wordsOf(name, language);
  return isLatin(language) ? words : name.length === 1 ? words.trimStart() : words.trim();
};

/** A test of whether a recipe is a dish that the dislikes name, by its kind or by its title. */
export const dishesAmong = (dislikes) => {
  const kinds = dislikes.map(kindOfDislike).filter(Boolean);
  const dishes = dislikes.filter((dislike) => isKnownCode(dislike) && isReadyDish(dislike));
  if (kinds.length + dishes.length === 0) return () => false;
  const patternsOf = perLanguage((language) =>
    [
      ...kinds.filter((kind) => categories[kind]).flatMap((kind) => namesOfKind(kind, language)),
      ...dishes.flatMap((code) => namesOf(code, language)),
    ].map((name) => patternOf(name, language)),
  );
  return ({ category, cuisine, title = '' }) =>
    kinds.includes(category) ||
    kinds.includes(cuisine) ||
    languagesOf(title).some((language) => {
      const words = wordsOf(title, language);
      return patternsOf(language).some((pattern) => words.includes(pattern));
    });
};
