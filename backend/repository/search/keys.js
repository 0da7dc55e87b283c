import { foldText } from '../../../kitchen/index.js';
import { keyOfStems, simplifyHan, stemText } from '../../../kitchen/names/spelling.js';

const UNIT = /[a-z]+(?:'s\b)?|[&+]|[々ぁ-ゖー\u3400-\u9fff가-힣]|\p{L}+?/gu;

export const isLatinWord = (text) => /^[a-z&+]/.test(text);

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
  keyOfStems(stemText(language === 'zh-Hans' ? simplifyHan(folded) : folded, language));

export const keyOfName = (name, language) => keyOf(foldText(name), language);
