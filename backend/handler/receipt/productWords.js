import { foldText } from '../../../kitchen/index.js';
import { perLanguage } from '../../../kitchen/names/lexicon.js';
import { isLatin } from '../../../kitchen/names/spelling.js';
import { DECISIVE, IMPLIED, NOT_FOOD } from '../../data/receipts/productWords.js';

const patternOf = (words, language) =>
  new RegExp(isLatin(language) ? `(?<![a-z])(?:${words})(?![a-z])` : foldText(words));

const finderOf = (lists) => {
  const rulesOf = perLanguage((language) =>
    Object.entries(lists[language] ?? {}).map(([code, words]) => [
      code,
      patternOf(words, language),
    ]),
  );
  return (text, language) => {
    const line = foldText(text);
    return rulesOf(language).find(([, pattern]) => pattern.test(line))?.[0] ?? null;
  };
};

/** The food that a word such as "bowl" makes of a line, whatever else it names; or null. */
export const decisiveFood = finderOf(DECISIVE);

/** The food that goes without saying in a line such as "2% gallon", or null. */
export const impliedFood = finderOf(IMPLIED);

const notFoodOf = perLanguage((language) => patternOf(NOT_FOOD[language], language));

export const isNotFood = (text, language) => notFoodOf(language).test(foldText(text));
