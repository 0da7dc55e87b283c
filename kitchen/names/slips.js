import { distance } from 'fastest-levenshtein';
import { lexiconOf, perLanguage } from './lexicon.js';
import { isLatin } from './spelling.js';

const SHORTEST_WORD = 4;
const SHORTEST_WITH_WRONG_LETTER = 6;
const SHORTEST_WITH_TWO_SLIPS = 12;

const isSwap = (typed, word) => {
  const at = [...typed].findIndex((letter, index) => letter !== word[index]);
  return typed.slice(0, at) + typed[at + 1] + typed[at] + typed.slice(at + 2) === word;
};

/** Short words allow least, since a changed letter soon makes another word: "toast", "roast". */
export const isSlipOf = (typed, word) => {
  const gap = Math.abs(typed.length - word.length);
  if (typed.length < SHORTEST_WORD || gap > 2) return false;
  if (gap === 0 && isSwap(typed, word)) return true;
  if (typed.length >= SHORTEST_WITH_TWO_SLIPS) return distance(typed, word) <= 2;
  const isLongEnough = Math.max(typed.length, word.length) >= SHORTEST_WITH_WRONG_LETTER;
  return isLongEnough && distance(typed, word) === 1;
};

const wordsByInitial = perLanguage(() => new Map());

// People seldom get the first letter wrong, so only words that share it are compared.
const wordsStartingWith = (initial, language) => {
  const known = wordsByInitial(language);
  if (!known.has(initial)) {
    const pattern = isLatin(language) ? `[^a-z]${initial}[a-z]+` : `\\|${initial}[^| ]+(?=\\|)`;
    const found = lexiconOf(language).stems.match(new RegExp(pattern, 'g')) ?? [];
    known.set(initial, [...new Set(found.map((word) => word.slice(1)))]);
  }
  return known.get(initial);
};

/** The known words that a typed one could be a slip for. Hangul is compared letter by letter. */
export const wordsNear = (typed, language) => {
  if (language === 'zh-Hans') return [];
  const letters = typed.normalize('NFD');
  return wordsStartingWith(typed[0], language).filter((word) =>
    isLatin(language)
      ? isSlipOf(typed, word)
      : typed.length > 2 && isSlipOf(letters, word.normalize('NFD')) && distance(typed, word) === 1,
  );
};
