import { foldText } from '../../../kitchen/index.js';
import { LANGUAGE_MARKS } from '../../data/receipts/tillWords.js';

const HINT_WEIGHT = 0.5;

/** The language of the till's own words. The hint only breaks a tie. */
export const receiptLanguageOf = (rows, hint) => {
  const text = foldText(rows.join(' '));
  const hasCents = (text.match(/\d[.,]\d\d(?!\d)/g) ?? []).length > 1;
  const weightOf = ([language, marks]) => {
    const isLikely = language === hint && !(hasCents && hasNoCents(language));
    return (text.match(marks) ?? []).length + (isLikely ? HINT_WEIGHT : 0);
  };
  return Object.entries(LANGUAGE_MARKS).sort((a, b) => weightOf(b) - weightOf(a))[0][0];
};

/** Yen and won are whole numbers. */
export const hasNoCents = (language) => language === 'ja' || language === 'ko';
