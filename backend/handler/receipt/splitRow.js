import { foldText } from '../../../kitchen/index.js';
import { MEASURE_WORDS } from '../../data/receipts/tillWords.js';

const LONGEST_ROW = 160;
// Two more digits at the very end are a tax code that has run into the price.
const WITH_CENTS =
  /(?<![\d/:]|\d[.,])(\d{1,4}|(?<![\p{L}.]))(?:[.,] ?|(?<=\t\d{1,3})[\t ](?=\d\d$))(\d\d)(?:\d\d$|(?!\d|[.,/:]\d))/gu;
const WHOLE =
  /(?<=^|[\s¥₩\\*▲△-])(?<!\d[-,.] ?)(\d{1,3}(?:[,.] ?\d{3})+|[1-9]\d{0,5})(?![\d/:]|[-,.]\d)/g;
const UNIT_AFTER = /^ ?(?:[$€]? ?\/|%|(?:[l1I]bs?|kg|oz|ml|cl|ea|each)\b|l\b(?!\s*$))/i;
const UNIT_AFTER_WHOLE = /^ ?(?:[個个点コ本枚年月日時分号개gG]|ml)/;
const RATE_BEFORE = /(?:@|\d\s*[x×]|[単单]価?)\s*[$€£¥]?\s*$/i;
const MOST_FLAG_LETTERS = 3;

const amountsIn = (row, hasNoCents) =>
  [...row.matchAll(hasNoCents ? WHOLE : WITH_CENTS)].map(
    ({ 0: all, 1: units, 2: cents, index }) => ({
      value: Number(hasNoCents ? units.replace(/\D/g, '') : `${units}.${cents}`),
      before: row.slice(0, index),
      after: row.slice(index + all.length),
    }),
  );

const isLineTotal = ({ before, after }, hasNoCents) => {
  const [flags] = after.split('\t');
  if (RATE_BEFORE.test(before) || flags.replace(/\P{L}/gu, '').length > MOST_FLAG_LETTERS)
    return false;
  if (!hasNoCents) return !UNIT_AFTER.test(after);
  return (
    !UNIT_AFTER_WHOLE.test(after) && !/\p{L}{2}|\d/u.test(after) && /^$|\t|[¥₩\\]| $/.test(before)
  );
};

const hasWords = (text) => {
  const rest = foldText(text).replace(MEASURE_WORDS, ' ');
  return /[a-z]{3}|[a-z]{2}\W+[a-z]{2}|[ぁ-ゖ一-鿿가-힣]/.test(rest);
};

/** Drops the columns around a name: codes, counts, unit prices and tax flags. */
const nameIn = (text) =>
  text
    .replace(/\d{6,}[A-Z]{0,2}(?![a-z])/g, ' ')
    .replace(/\s\d+ ?(?:[x×@] ?[$€£]?\d*[.,]\d\d).*/i, '')
    .split('\t')
    .filter((cell) => hasWords(cell) && !/^\d{3,4} ?\P{ASCII}$/u.test(cell.trim()))
    .join(' ')
    .replace(/\s[$€£]?\d+[.,]\d\d\s*[$€£]?\s*$/, '')
    .replace(/^\W*\d+ ?[x×]? +(?=\p{L})/iu, '')
    .replace(/^[\s*#>※-]+|[\s*$€£¥₩\\▲△-]+$/g, '')
    .replace(/\s+/g, ' ');

/** A row's `name` ('' if it has none) and `price` (null if none, negative for money off). */
export const splitRow = (text, hasNoCents) => {
  const row = text.slice(0, LONGEST_ROW).normalize('NFKC').trim();
  const amount = amountsIn(row, hasNoCents).findLast((each) => isLineTotal(each, hasNoCents));
  if (!amount) return { name: nameIn(row), price: null };
  const { value, before, after } = amount;
  const isMoneyOff = /[-−▲△] ?[$€£¥₩]?$/.test(before) || /^ ?[$€]?-/.test(after);
  return { name: nameIn(before), price: isMoneyOff ? -value : value };
};
