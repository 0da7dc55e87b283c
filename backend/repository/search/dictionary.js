import { dataKeyOf } from '../../../kitchen/index.js';
import { among } from '../../../kitchen/names/foodGroups.js';
import { lexiconOf, meaningOf } from '../../../kitchen/names/lexicon.js';
import { littleWords, titleSynonyms } from '../../data/searchWords.js';
import { keyOfName } from './keys.js';
import { namesIn } from './kinds.js';

const isReadyMade = among('@ready');

/** What one language's keys mean: any of `{ food, broadKind, dishKind, isLabel, role }`. */
export const buildDictionary = ({ dishKinds, broadKinds, foods }, language) => {
  const lexicon = lexiconOf(language);
  const entries = new Map();
  const define = (words, meaningAt) =>
    namesIn(words, language).forEach((name, at) => {
      const key = keyOfName(name, language);
      entries.set(key, { ...meaningAt(at), ...entries.get(key) });
    });
  for (const dishKind of dishKinds) define(dishKind.words, (at) => ({ dishKind, isLabel: !at }));
  for (const broadKind of broadKinds) define(broadKind.words, () => ({ broadKind }));
  for (const [role, words] of Object.entries(littleWords)) define(words, () => ({ role }));

  const synonyms = new Map(
    titleSynonyms[dataKeyOf(language)]
      .flatMap((group) => {
        const keys = keyOfName(group, language).split('|');
        return keys.map((key) => [key, keys]);
      })
      .reverse(),
  );

  // Unless a recipe calls for the can, "tomato soup" is tomato and soup.
  const isIngredient = (code) => !isReadyMade(code) || foods.kindsOf(code).length > 0;

  return {
    lookUp: (key, typed) => {
      const entry = entries.get(key);
      const code = lexicon.keys.has(key) && meaningOf(key, typed, lexicon).code;
      return code && !entry?.role && isIngredient(code) ? { ...entry, food: code } : entry;
    },
    /** The keys under which titles may have this word. */
    synonymsOf: (key) => synonyms.get(key) ?? [key],
    /** Whether shops use the word to describe a food, as they do "fresh", "large" or "sliced". */
    isDescriptive: (key) =>
      lexicon.entriesOf(key).some(({ role }) => role && !['product', 'nonfood'].includes(role)),
  };
};
