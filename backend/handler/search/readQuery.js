import { isKnownCode, readEntry } from '../../../kitchen/index.js';
import { keyOfName, unitsOf } from '../../repository/search/keys.js';
import { mendWord } from './mendWord.js';
import { ruleOut } from './ruleOut.js';
import { splitTerms } from './splitTerms.js';

const SEPARATOR = /([,;、。/|\n])/;
// The app joins its chips with commas, so the other marks bind a list more tightly.
const ROLE_OF_SEPARATOR = { '/': 'and', '|': 'filler', '、': 'filler', ';': 'with', '。': 'with' };
const WORD = /[\p{L}\p{M}_'’]+/gu;
const MOST_MENDED = 4;

const countUnknown = (terms) => terms.filter(({ isUnknown }) => isUnknown).length;

// A code is that food in every language, and keeps what else the word means: `pizza`, `fish`.
const codeTerm = (code, { language, index }) => {
  const [first, ...others] = splitTerms(code, 'en', index);
  const word = others.length === 0 && !first.isUnknown && !first.role ? first : { keys: [] };
  // A French cook who types "prune" means a plum.
  const namesake = index.dictionaryOf(language).lookUp(keyOfName(code, language), code)?.food;
  return { ...word, isTitle: false, food: code, namesake, language: 'en' };
};

/** A part's terms, with those of its words replaced that are unknown and can be mended. */
const readPart = (typed, isLast, { language, index, budget }) => {
  const part = /\d/.test(typed) ? (readEntry(typed, language).name ?? '') : typed;
  let [text, terms] = [part, splitTerms(part, language, index)];
  const words = [...part.matchAll(WORD)].reverse();
  for (const { 0: word, index: at } of countUnknown(terms) > 0 ? words : []) {
    const start = unitsOf(part.slice(0, at)).length;
    const end = start + unitsOf(word).length;
    if (!terms.some(({ isUnknown, from }) => isUnknown && from >= start && from < end)) continue;
    if (budget.mends === 0) break;
    budget.mends -= 1;
    const mended = mendWord(word, isLast && at === words[0].index, language, index);
    if (!mended) continue;
    text = text.slice(0, at) + mended + text.slice(at + word.length);
    terms = splitTerms(text, language, index);
  }
  const isStrange = countUnknown(terms) === terms.length;
  return terms.map((term) => ({ ...term, standsApart: isStrange }));
};

/** Parts "eggless" and "dairyfree" into a food and "free". */
const spellOutNegation = (query, index) =>
  query
    .replace(/\b(?:free of|w\/o|non(?=dairy))/gi, 'without ')
    .replace(/\b([a-z]+)(?:less|free)\b/gi, (word, stem) => {
      const dictionary = index.dictionaryOf('en');
      const [whole, { food, broadKind } = {}] = [word, stem].map((text) =>
        dictionary.lookUp(keyOfName(text, 'en'), text),
      );
      const isNegation = (food || broadKind) && !whole && !/^(?:bone|seed)$/i.test(stem);
      return isNegation ? `${stem} free` : word;
    });

/** A query's `terms`: foods, broad kinds, kinds of dish, pieces of titles and unknown words. */
export const readQuery = (query, language, index) => {
  const context = { language, index, budget: { mends: MOST_MENDED } };
  const pieces = spellOutNegation(query.normalize('NFKC'), index)
    // A code with an underscore is a part of its own, whatever is beside it.
    .replace(/[a-z\d]+(?:_[a-z\d]+)+/g, '|$&|')
    .split(SEPARATOR)
    .map((piece) => piece.trim())
    .filter(Boolean);
  const parts = pieces.filter((piece) => !SEPARATOR.test(piece));
  const termsOf = (piece) => {
    if (SEPARATOR.test(piece)) return [{ role: ROLE_OF_SEPARATOR[piece] ?? 'pause' }];
    if (isKnownCode(piece)) return [codeTerm(piece, context)];
    return readPart(piece, piece === parts.at(-1), context);
  };
  return ruleOut(pieces.flatMap(termsOf));
};
