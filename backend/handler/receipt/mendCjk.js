import { foldText } from '../../../kitchen/index.js';
import { lexiconOf, perLanguage } from '../../../kitchen/names/lexicon.js';
import { simplifyHan } from '../../../kitchen/names/spelling.js';
import { foodNamesOf, likenessIn } from './tillLexicon.js';

const SMALL_KANA = /[ぁぃぅぇぉっゃゅょ]/g;
const KANA = /[ぁ-ゖー]/g;
const SIZE_AT_END = /[ -~×]*$/;
// Weights are in kana: a Chinese character or a Hangul syllable says about as much as two.
const LEAST_WEIGHT = { blurred: 3, misread: 4, cut: 3, wrong: 6 };
const LEAST_SHARE_OF_CUT = 0.6;
const FLAW_COST = { blurred: 0.3, misread: 0.6, cut: 0.7, wrong: 2.5 };

/** Without what small print loses first: ハ, バ and パ are one, as are ヤ and ャ. */
export const blur = (folded) =>
  simplifyHan(folded)
    .normalize('NFD')
    .replace(/[\u3099\u309a]/g, '')
    .normalize('NFC')
    .replace(SMALL_KANA, (small) => String.fromCharCode(small.charCodeAt(0) + 1));

const weightOf = (text) => 2 * text.length - (text.match(KANA)?.length ?? 0);

const indexOf = perLanguage((language) => {
  const isAlike = likenessIn(language);
  const isAlikeSyllable = (a, b) => {
    const [one, other] = [a, b].map((syllable) => [...syllable.normalize('NFD')]);
    const slips = one.flatMap((letter, at) => (letter === other[at] ? [] : [[letter, other[at]]]));
    return one.length === other.length && slips.length === 1 && isAlike(...slips[0]);
  };
  const names = foodNamesOf(language)
    .map(({ name, isCommon }) => ({ name: foldText(name).replaceAll(' ', ''), isCommon }))
    .filter(({ name }) => name.length > 1)
    .map((entry) => ({ ...entry, blurred: blur(entry.name) }));
  return { names, isAlike: language === 'ko' ? isAlikeSyllable : isAlike };
});

/** What keeps a stretch of the line from being this name: a flaw, 'none', or null for too much. */
const flawOf = (printed, seen, { name, blurred }, isAlike) => {
  if (printed === name) return 'none';
  if (seen === blurred) return 'blurred';
  if (seen.length < blurred.length) {
    const isEnough = seen.length / blurred.length >= LEAST_SHARE_OF_CUT;
    return isEnough && blurred.startsWith(seen) ? 'cut' : null;
  }
  const slips = [...seen].flatMap((letter, at) => (letter === blurred[at] ? [] : [at]));
  if (slips.length > 1) return null;
  return isAlike(seen[slips[0]], blurred[slips[0]]) ? 'misread' : 'wrong';
};

/** The likeliest name of a food in a folded line: `{ name, flaw, at }`, with no name if there is none. */
const bestNameIn = (line, language) => {
  const { names, isAlike } = indexOf(language);
  const seen = blur(line);
  let best = { score: 0 };
  for (const entry of names) {
    const { name, blurred, isCommon } = entry;
    for (let at = 0; at < line.length - 1; at += 1) {
      if (seen[at] !== blurred[0] && seen[at + 1] !== blurred[1]) continue;
      const printed = line.slice(at, at + name.length);
      const flaw = flawOf(printed, seen.slice(at, at + name.length), entry, isAlike);
      const weight = flaw && weightOf(name.slice(0, printed.length));
      if (!flaw || weight - (flaw === 'wrong' ? 1 : 0) < LEAST_WEIGHT[flaw]) continue;
      // A known word is what it says: パック is no cut パックごはん.
      if (flaw !== 'none' && lexiconOf(language).keys.has(printed)) continue;
      const score = weight - (FLAW_COST[flaw] ?? 0) + (isCommon ? 0.2 : 0) - name.length / 100;
      if (score > best.score) best = { score, flaw, name, at };
    }
  }
  return best;
};

/** The line with its longest name of a food put right, and one after it that was cut off. */
export const mendCjk = (text, language) => {
  const line = foldText(text).replace(SIZE_AT_END, '').replaceAll(' ', '');
  const { name, flaw, at } = bestNameIn(line, language);
  if (!name) return text;
  const rest = line.slice(at + name.length);
  const last = bestNameIn(rest, language);
  const end = last.flaw === 'cut' ? rest.slice(0, last.at) + last.name : rest;
  return flaw === 'none' && end === rest ? text : line.slice(0, at) + name + end;
};
