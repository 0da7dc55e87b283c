import { distance } from 'fastest-levenshtein';
import { foldText, foodName } from '../../../kitchen/index.js';
import { languagesOf } from '../../../kitchen/names/spelling.js';
import { namesIn } from '../../repository/search/kinds.js';
import { lettersOf } from '../../repository/search/spellings.js';

const MOST_OFFERED = 5;
const MOST_TRIED = 10;
const MOST_PIECES = 3;
const FOREIGN_COST = 0.15;
const WIDEST_GAP = { sameStart: 0.45, otherwise: 0.3 };

const spellingsNear = (piece, language, index) => {
  const typed = lettersOf(piece);
  return languagesOf(piece, language).flatMap((each, order) => {
    const near = [];
    for (const { letters, text, nameIn } of index.spellingsOf(each)) {
      const widest = letters[0] === typed[0] ? WIDEST_GAP.sameStart : WIDEST_GAP.otherwise;
      const length = Math.max(letters.length, typed.length);
      if (Math.abs(letters.length - typed.length) > length * widest) continue;
      const gap = distance(typed, letters) / length;
      // Another language's word must be nearer than one of the cook's own.
      const cost = gap + (order > 0 ? FOREIGN_COST : 0);
      if (cost <= widest) near.push({ cost, name: each === language ? text : nameIn(language) });
    }
    return near;
  });
};

const nameOfTerm = ({ food, broadKind, dishKind }, language) => {
  const kind = broadKind ?? dishKind;
  return kind ? namesIn(kind.words, language)[0] : foodName(food, language);
};

/** What to try in place of a query that found nothing: near spellings, then its terms alone. */
export const nearSpellings = (index, { query, language, terms }, hasResults) => {
  const wanted = terms.filter(({ isRuledOut }) => !isRuledOut);
  const hasUnknown = wanted.some(({ isUnknown }) => isUnknown);
  const words = query.match(/[\p{L}\p{M}]{2,}/gu) ?? [];
  const unknownWords = words.slice(0, MOST_TRIED).filter((word) => !hasResults(word));
  const near = [...new Set(hasUnknown ? [query, ...unknownWords] : [])]
    .slice(0, MOST_PIECES)
    .flatMap((piece) => spellingsNear(piece, language, index))
    .sort((a, b) => a.cost - b.cost)
    .map(({ name }) => name);
  const alone = wanted.map((term) => nameOfTerm(term, language)).filter(Boolean);
  const offers = new Map();
  for (const name of [...near.slice(0, Math.max(1, MOST_OFFERED - alone.length)), ...alone]) {
    if (!offers.has(foldText(name))) offers.set(foldText(name), name);
  }
  return [...offers.values()].slice(0, MOST_TRIED).filter(hasResults).slice(0, MOST_OFFERED);
};
