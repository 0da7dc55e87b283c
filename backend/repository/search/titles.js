import { foldText } from '../../../kitchen/index.js';
import { isLatin } from '../../../kitchen/names/spelling.js';
import { listUnder, positionsWhere } from '../positions.js';
import { keyOf, unitsOf } from './keys.js';

const MOST_JOINED = 3;

const indexWords = (titles, language) => {
  const [byKey, keys] = [new Map(), new Map()];
  const keyOfWord = ({ text }) => keys.get(text) ?? keys.set(text, keyOf(text, language)).get(text);
  const keyed = titles.map((title, position) => {
    const words = unitsOf(title).map(keyOfWord).filter(Boolean);
    words.forEach((word, at) => {
      listUnder(byKey, word, position);
      // "Pad thai" is also typed "padthai".
      for (let from = Math.max(0, at - MOST_JOINED + 1); from < at; from += 1) {
        listUnder(byKey, words.slice(from, at + 1).join(''), position);
      }
    });
    return words.join('');
  });
  return { keyed, has: (key) => byKey.has(key), find: (key) => byKey.get(key) ?? [] };
};

const indexCharacters = (titles, language) => {
  const keyed = titles.map((title) => keyOf(title, language));
  const all = keyed.join('|');
  // Most runs of characters are in no title, which their ends tell without a scan.
  const pairs = new Set(Array.from({ length: all.length }, (_, at) => all.slice(at, at + 2)));
  const mayBeIn = (key) =>
    key.length === 1 ||
    (pairs.has(key.slice(0, 2)) && pairs.has(key.slice(-2)) && all.includes(key));
  // One character means itself only at the end of a word: 국 ends 미역국, and starts 국수.
  const ending = (key) => {
    const pattern = new RegExp(`${key}(?!\\p{L})`, 'u');
    return positionsWhere(titles, (title) => title.includes(key) && pattern.test(title));
  };
  // Two syllables either side of a space are no word: "채소 파에야" has no "소파".
  const textsFor = (key) => (language === 'ko' && key.length === 2 ? titles : keyed);
  const containing = (key) => positionsWhere(textsFor(key), (title) => title.includes(key));
  return {
    keyed,
    has: (key) => mayBeIn(key) && textsFor(key).some((title) => title.includes(key)),
    find: (key, isWord) => (key.length === 1 && isWord ? ending(key) : containing(key)),
  };
};

/** A title without the gloss in its brackets. */
export const bareTitle = (title) => title.replace(/\s*[(（].*?[)）]/g, '');

/** One language's titles: `find` takes the key of a word or, in CJK, of any run of characters. */
export const indexTitles = (recipes, language) => {
  const titles = recipes.map(({ text }) => foldText(text[language].title));
  const { keyed, ...index } = (isLatin(language) ? indexWords : indexCharacters)(titles, language);
  return {
    ...index,
    containing: (key) => positionsWhere(keyed, (title) => title.includes(key)),
    holds: (position, key) => keyed[position].includes(key),
    isCalled: (position, key) =>
      keyed[position] === key ||
      (keyed[position].startsWith(key) && keyOf(bareTitle(titles[position]), language) === key),
  };
};
