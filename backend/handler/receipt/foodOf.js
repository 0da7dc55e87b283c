import { foldText, ingredientCodes, matchIngredient, namesOf } from '../../../kitchen/index.js';
import { readName } from '../../../kitchen/names/matchIngredient.js';

const SHORTEST_WORD = 3;
const SHORTEST_STEM = 4;
const SHORTEST_PART = 5;
const LONGEST_RUN = 30;
const DIGIT_LETTERS = { 0: 'o', 1: 'i', 5: 's', 8: 'b' };
// Letters that look alike in till fonts: as read, then as printed.
const LOOKALIKES = ['hm', 'hw', 'nm', 'uv', 'mn', 'li', 'il', 'qo', 'do', 'eb', 'fp', 'co'];

const wordSets = new Map();
const foodWordsOf = (language) => {
  if (!wordSets.has(language)) {
    const names = ingredientCodes.flatMap((code) => namesOf(code, language));
    wordSets.set(language, new Set(foldText(names.join(' ')).match(/[a-z]{3,}/g)));
  }
  return wordSets.get(language);
};

const isKnown = (word, known) =>
  known.has(word) || known.has(word.replace(/e?s$/, '')) || known.has(word.replace(/s$/, ''));

/** A run of letters as two or three known words, where spaces were lost. */
const unglue = (run, known, splits = 2) => {
  if (isKnown(run, known)) return run;
  for (let at = run.length - SHORTEST_WORD; splits > 0 && at >= SHORTEST_WORD; at -= 1) {
    const rest = isKnown(run.slice(0, at), known) && unglue(run.slice(at), known, splits - 1);
    if (rest) return `${run.slice(0, at)} ${rest}`;
  }
  return null;
};

const respell = (word, known) =>
  word.length >= SHORTEST_STEM &&
  LOOKALIKES.map(([read, printed]) => word.replace(read, printed)).find((each) => known.has(each));

/** The shortest known word of which a till printed only the start. */
const complete = (stem, known) =>
  stem.length >= SHORTEST_STEM &&
  [...known].filter((word) => word.startsWith(stem)).sort((a, b) => a.length - b.length)[0];

const skeletonOf = (word) => word.replace(/(?!^)[aeiou]/g, '').replace(/(.)\1/g, '$1');

/** The one known word that a till shortened by dropping its vowels. */
const restoreVowels = (short, known) => {
  const skeleton = skeletonOf(short);
  if (skeleton.length < SHORTEST_STEM) return null;
  const words = [...known].filter(
    (word) => word[0] === short[0] && word.length > short.length && skeletonOf(word) === skeleton,
  );
  return words.length === 1 ? words[0] : null;
};

/** Frees a known word from something unknown that is stuck before or after it. */
const peel = (run, known) => {
  for (let size = run.length - 2; size >= SHORTEST_PART; size -= 1) {
    const at = [size, run.length - size].find((cut, isEnd) =>
      isKnown(isEnd ? run.slice(cut) : run.slice(0, cut), known),
    );
    if (at) return `${run.slice(0, at)} ${run.slice(at)}`;
  }
  return null;
};

const tidy = (name) =>
  name
    .replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' ')
    .toLowerCase()
    .replace(
      /(?<=[a-z])[0158](?=[a-z]{2})|(?<=[a-z]{2})0(?![\d.,%])|(?<!\d)0(?=[a-z]{3})/g,
      (digit) => DIGIT_LETTERS[digit],
    )
    .replace(
      /(?<=[a-z]{2})(?=\d)|(?<=\d)(?=[a-z]{3})|(?<=[a-z])\.(?=[a-z]{2})|(?<=[a-z]{2})[/-](?=[a-z]{2})/g,
      ' ',
    );

/** Tills surround a food with brands and codes, so the words that mean nothing are left out. */
const matchKnownWords = (text, language) => {
  const { code, phrases, language: read } = readName(text, language);
  if (code || phrases.some(({ role }) => role === 'nonfood' || role === 'product')) return code;
  const things = phrases.filter((phrase) => phrase.code && phrase.key.length > 1);
  if (things.length < 2) return things[0]?.code ?? null;
  return matchIngredient(things.map(({ key }) => key).join(' '), read);
};

/** The code of the food on a receipt line, or null. Bolder repairs are tried only if need be. */
export const foodOf = (name, language) => {
  if (/[ぁ-ヿ一-鿿가-힣]/.test(name))
    return matchIngredient(name, language) ?? matchKnownWords(name, language);
  const known = foodWordsOf(language);
  const mend = (text, ...repairs) =>
    text.replace(/\p{L}+/gu, (word) => {
      if (word.length > LONGEST_RUN || isKnown(word, known)) return word;
      return repairs.reduce((mended, repair) => mended || repair(word, known), null) || word;
    });
  const spaced = mend(tidy(name), unglue);
  return (
    matchIngredient(spaced, language) ??
    matchIngredient(name, language) ??
    matchKnownWords(spaced, language) ??
    matchKnownWords(mend(spaced, complete, respell, restoreVowels, peel), language)
  );
};
