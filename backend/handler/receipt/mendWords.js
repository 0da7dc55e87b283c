import { foldText } from '../../../kitchen/index.js';
import { LITTLE_WORD, likenessIn } from './tillLexicon.js';

const SHORTEST_WORD = 3;
const SHORTEST_STEM = 4;
const SHORTEST_PART = 5;
const LONGEST_RUN = 30;
const LEAST_PHRASE_LETTERS = 6;
const FIT = { same: 1, misread: 0.85, cut: 0.8, squeezed: 0.75, loose: 0.5 };

const isAlike = likenessIn('latin');
const skeletonOf = (word) => word.replace(/(?!^)[aeiou]/g, '').replace(/(.)\1/g, '$1');
const singular = (word) => word.replace(/(?<=...)s$/, '');

const isWithin = (short, word) =>
  [...word].reduce((at, letter) => at + Number(letter === short[at]), 0) === short.length;

const isMisread = (read, word) => {
  if (read.length !== word.length || read.length < SHORTEST_STEM) return false;
  const slips = [...read].flatMap((letter, at) => (letter === word[at] ? [] : [at]));
  const most = read.length > 2 * SHORTEST_STEM ? 2 : 1;
  return slips.length <= most && slips.every((at) => isAlike(read[at], word[at]));
};

/** How well a printed word stands for a full one, from 0 to 1. */
const fitOf = (printed, word) => {
  const short = singular(printed);
  if (short === singular(word) || printed === `${word}es`) return FIT.same;
  if (isMisread(printed, word) || isMisread(short, singular(word))) return FIT.misread;
  if (word.startsWith(printed)) return FIT.cut;
  if (short[0] !== word[0] || !isWithin(short, word)) return 0;
  if (skeletonOf(short) === skeletonOf(singular(word))) return FIT.squeezed;
  return short.length > 2 && skeletonOf(word).startsWith(skeletonOf(short)) ? FIT.loose : 0;
};

const bestOf = (candidates) => candidates.sort((a, b) => b.score - a.score)[0];

/** Rewrites each word that the lexicon doesn't know, where `repair` has an answer. */
const mendEach = (repair) => (text, lexicon) =>
  text.replace(/\p{L}+/gu, (printed) => {
    const word = foldText(printed);
    if (word.length > LONGEST_RUN || lexicon.isKnown(word)) return printed;
    return repair(word, lexicon) ?? printed;
  });

const splitRun = (run, lexicon, splits = 3) => {
  const isWord = (word) =>
    word.length >= SHORTEST_WORD && (lexicon.isKnown(word) || lexicon.longForms.has(word));
  if (isWord(run)) return run;
  for (let at = run.length - SHORTEST_WORD; splits > 0 && at >= 2; at -= 1) {
    const start = run.slice(0, at);
    const isJoint = splits < 3 && LITTLE_WORD.test(start);
    const rest = (isWord(start) || isJoint) && splitRun(run.slice(at), lexicon, splits - 1);
    if (rest) return `${start} ${rest}`;
  }
  return null;
};

/** Puts back lost spaces, where a run of letters is nothing but known words. */
export const unglue = mendEach(splitRun);

export const spellOutShortForms = (text, { longForms }) =>
  text.replace(/(\p{L}+)(?:\.|(\/))?/gu, (all, word, slash = '') => {
    const long = longForms.get(word + slash) ?? longForms.get(word);
    return long === undefined ? all : `${long} `;
  });

/** The likeliest word that was cut short, stripped of its vowels or misread. */
export const guessWords = mendEach((printed, lexicon) => {
  if (printed.length < SHORTEST_STEM) return null;
  const words = [...lexicon.wordsByInitial]
    .filter(([initial]) => isAlike(initial, printed[0]))
    .flatMap(([, list]) => list);
  const least = printed.length > SHORTEST_STEM ? FIT.loose : FIT.squeezed;
  const guesses = words.flatMap((word) => {
    const fit = fitOf(printed, word);
    const likelihood = Math.log1p(lexicon.weightOf(word)) / 20 + printed.length / word.length / 5;
    return fit >= least ? [{ word, score: fit + likelihood }] : [];
  });
  return bestOf(guesses)?.word;
});

/** Frees the longest known word from whatever is stuck before or after it. */
export const peel = mendEach((run, lexicon) => {
  for (let size = run.length - 1; size >= SHORTEST_STEM; size -= 1) {
    for (let at = run.length - size; at >= 0; at -= 1) {
      const word = run.slice(at, at + size);
      const isAtEdge = at === 0 || at + size === run.length;
      const isTelling = size >= SHORTEST_PART + Number(!isAtEdge);
      const isPlain = isAtEdge && run.length - size > 1 && lexicon.isCommon(word);
      if (isPlain || (isTelling && lexicon.weightOf(word) > 0)) {
        return `${run.slice(0, at)} ${word} ${run.slice(at + size)}`;
      }
    }
  }
  return null;
});

const scoreOfPhrase = (printed, { parts, isCommon }, lexicon) => {
  if (printed.length < parts.length) return 0;
  const used = printed.slice(0, parts.length);
  const fits = used.map(({ word }, at) => fitOf(word, parts[at]));
  const isSound = used.every(({ word, isMarked }, at) => {
    if (fits[at] === FIT.same) return true;
    // A whole word stands for itself, and a lone letter is a size unless it has a full stop.
    if (word.length > 2 && lexicon.weightOf(word) > 0 && !isMarked) return false;
    return fits[at] > 0 && (word.length > 1 || isMarked);
  });
  const letters = used.reduce((sum, { word }) => sum + word.length, 0);
  if (!isSound || letters < LEAST_PHRASE_LETTERS) return 0;
  return fits.reduce((sum, fit) => sum + fit, isCommon ? 0.1 : 0) - parts.join('').length / 1000;
};

/** Words too short to guess alone give each other away: "pap toil", "sprklng water". */
export const spellOutPhrases = (text, lexicon) => {
  const tokens = Array.from(text.matchAll(/(?<![\d\p{L}])(\p{L}+)(\.)?/gu), (found) => ({
    word: foldText(found[1]),
    isMarked: Boolean(found[2]),
    from: found.index,
    to: found.index + found[0].length,
  })).filter(({ word, isMarked }) => isMarked || !LITTLE_WORD.test(word));
  const found = tokens.flatMap(({ word, from }, at) =>
    (lexicon.phrasesByInitial.get(word[0]) ?? []).flatMap((phrase) => {
      const score = scoreOfPhrase(tokens.slice(at), phrase, lexicon);
      return score ? [{ ...phrase, score, from, to: tokens[at + phrase.parts.length - 1].to }] : [];
    }),
  );
  const best = bestOf(found);
  return best ? `${text.slice(0, best.from)}${best.name} ${text.slice(best.to)}` : text;
};
