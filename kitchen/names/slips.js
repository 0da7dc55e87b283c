import { lexiconOf, perLanguage } from './lexicon.js';
import { isLatin } from './spelling.js';

const SHORTEST_WORD = 4;
const SHORTEST_WITH_WRONG_LETTER = 6;

/** What is left of two words once their shared start and end are taken off. */
const differenceOf = (a, b) => {
  const shared = Math.min(a.length, b.length);
  let [start, end] = [0, 0];
  while (start < shared && a[start] === b[start]) start += 1;
  while (start + end < shared && a.at(-1 - end) === b.at(-1 - end)) end += 1;
  return [a, b].map((word) => word.slice(start, word.length - end));
};

const isOneLetter = ([a, b]) => Math.max(a.length, b.length) === 1;
const isSwap = ([a, b]) => a.length === 2 && b === a[1] + a[0];

/** Short words allow least, since a changed letter soon makes another word: "toast", "roast". */
export const isSlipOf = (typed, word) => {
  if (typed.length < SHORTEST_WORD || Math.abs(typed.length - word.length) > 1) return false;
  const difference = differenceOf(typed, word);
  const isLongEnough = Math.max(typed.length, word.length) >= SHORTEST_WITH_WRONG_LETTER;
  return isSwap(difference) || (isLongEnough && isOneLetter(difference));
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
      : typed.length > 2 &&
        isSlipOf(letters, word.normalize('NFD')) &&
        isOneLetter(differenceOf(typed, word)),
  );
};
