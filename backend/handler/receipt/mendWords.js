import { foldText } from '../../../kitchen/index.js';
import { isSlipOf } from '../../../kitchen/names/slips.js';
import { LITTLE_WORD, likenessIn } from './tillLexicon.js';

const SHORTEST_WORD = 3;
const SHORTEST_STEM = 4;
const SHORTEST_PART = 5;
const SHORTEST_SURE = 7;
const LONGEST_RUN = 30;
const LEAST_PHRASE_LETTERS = 6;
const FIT = { same: 1, misread: 0.85, cut: 0.8, squeezed: 0.75, slipped: 0.6, loose: 0.5 };

const isAlike = likenessIn('latin');
const skeletonOf = (word) => word.replace(/(?!^)[aeiou]/g, '').replace(/(.)\1/g, '$1');
const innerVowelsIn = (word) => word.match(/(?!^)[aeiou]/g)?.length ?? 0;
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
  const isShortened = short[0] === word[0] && isWithin(short, word);
  if (isShortened && skeletonOf(short) === skeletonOf(singular(word))) return FIT.squeezed;
  if (isSlipOf(printed, word)) return FIT.slipped;
  const isLoose = isShortened && short.length > 2 && innerVowelsIn(short) < 2;
  return isLoose && skeletonOf(word).startsWith(skeletonOf(short)) ? FIT.loose : 0;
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
export const unglue = mendEach((run, lexicon) => {
  // Many a word is made of short ones by chance: "con sole", "mes sage".
  const isTelling = (word) =>
    word.length >= SHORTEST_PART || lexicon.isCommon(word) || !/[aeiou]/.test(word);
  const words = splitRun(run, lexicon);
  return words?.split(' ').some(isTelling) ? words : null;
});

/** A short form that begins a name is left as it is: "chick peas", "tom yum". */
export const spellOutShortForms = (text, { longForms, isName }) =>
  text.replace(/(\p{L}+)(?:\.|(\/))?(?=( ?\p{L}+)?)/gu, (all, word, slash = '', next) => {
    const long = longForms.get(word + slash) ?? longForms.get(word);
    return long === undefined || (next && isName(word + next)) ? all : `${long} `;
  });

/** A short print is near many words, so it may stand for a rare one only by a plain cut or squeeze. */
const isLikely = (printed, fit, isCommon) => {
  if (fit === FIT.same || fit === FIT.cut) return true;
  if (fit === FIT.slipped) return printed.length >= SHORTEST_SURE + (isCommon ? -1 : 1);
  if (fit === FIT.loose && printed.length <= SHORTEST_STEM) return false;
  const isSqueezed = fit !== FIT.misread && innerVowelsIn(printed) * 4 < printed.length;
  return fit > 0 && (isCommon || isSqueezed || printed.length >= SHORTEST_SURE - 1);
};

/** The likeliest word that was cut short, stripped of its vowels or misread. */
export const guessWords = mendEach((printed, lexicon) => {
  if (printed.length < SHORTEST_STEM) return null;
  const guesses = lexicon.words.flatMap((word) => {
    if (word[0] !== printed[0] && word[1] !== printed[1]) return [];
    const fit = fitOf(printed, word);
    const likelihood = Math.log1p(lexicon.weightOf(word)) / 20 + printed.length / word.length / 5;
    return isLikely(printed, fit, lexicon.isCommon(word))
      ? [{ word, score: fit + likelihood }]
      : [];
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
  const spelled = used.filter(
    ({ word }, at) => lexicon.longForms.get(word) === singular(parts[at]),
  );
  const hasFragment = used.some(({ word }) => word.length > 3 && !lexicon.isKnown(word));
  const isSound = used.every(({ word, isMarked }, at) => {
    if (fits[at] === FIT.same) return true;
    // A whole word stands for itself, unless its neighbour shows that the till cuts words.
    const isWhole = word.length > 2 && lexicon.weightOf(word) > 0 && !isMarked;
    if (isWhole) return hasFragment && fits[at] === FIT.cut;
    // A lone letter is a size unless it has a full stop.
    return word.length > 1 ? fits[at] > 0 : isMarked && Math.min(...fits) >= FIT.cut;
  });
  const letters = used.reduce((sum, { word }) => sum + word.length, 0);
  if (!isSound || letters < LEAST_PHRASE_LETTERS) return 0;
  const bonus = (isCommon ? 0.1 : 0) + spelled.length * (FIT.same - FIT.cut);
  return fits.reduce((sum, fit) => sum + fit, bonus) - parts.join('').length / 1000;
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
