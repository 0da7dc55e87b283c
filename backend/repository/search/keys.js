import { foldText } from '../../../kitchen/index.js';
import { keyOfStems, simplifyHan, stemText } from '../../../kitchen/names/spelling.js';

const CJK = '々ぁ-ゖー\\u3400-\\u9fff가-힣';
const UNIT = new RegExp(`[${CJK}]|[&+]|(?:(?![${CJK}])\\p{L})+(?:'s\\b)?`, 'gu');
const CJK_START = new RegExp(`^[${CJK}]`);
// Folding takes accents off, but these letters have theirs built in: "smørrebrød", "bayıldı".
const PLAIN_LETTERS = { ø: 'o', ł: 'l', ı: 'i', đ: 'd' };

export const scriptOf = (unit) => (CJK_START.test(unit) ? 'cjk' : 'latin');

const plainForm = (folded, language) =>
  language === 'zh-Hans'
    ? simplifyHan(folded)
    : folded.replace(/[øłıđ]/g, (letter) => PLAIN_LETTERS[letter]);

/** Latin words and single CJK characters, folded. A `glued` one touches the one before it. */
export const unitsOf = (text) => {
  let end = -1;
  return Array.from(foldText(text).matchAll(UNIT), ({ 0: unit, index }) => {
    const glued = index === end;
    end = index + unit.length;
    return { text: unit, glued };
  });
};

/** The form in which a language compares folded text; the vocabulary's keys have the same form. */
export const keyOf = (folded, language) =>
  keyOfStems(stemText(plainForm(folded, language), language));

export const keyOfName = (name, language) => keyOf(foldText(name), language);
