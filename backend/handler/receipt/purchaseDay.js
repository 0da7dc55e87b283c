import { dayFrom, foldText, isDay } from '../../../kitchen/index.js';
import {
  DAY_FIRST_MARKS,
  MONTHS,
  MONTH_FIRST_MARKS,
  OTHER_DATE,
} from '../../data/receipts/tillWords.js';

const MONTH = `(${MONTHS.join('|')})[a-z]{0,7}`;
// The time of day often follows with no space.
const END = '(?=\\d\\d:|$|[^\\d./-]|[.-](?!\\d)|-\\d\\d:)';
const YEAR_FIRST = /(?<!\d)(20\d\d) ?[-/.年년] ?(\d\d?) ?[-/.月월] ?(\d\d?)/;
const NUMERIC = new RegExp(`(?<![\\d./-])(\\d\\d?)([-/.])(\\d\\d?)\\2(20\\d\\d|\\d\\d)${END}`);
const DAY_MONTH = new RegExp(`(?<!\\d)(\\d\\d?)(?: de)?[ /-]?${MONTH}(?: de)?[ ./-]*(20\\d\\d)`);
const MONTH_DAY = new RegExp(`${MONTH}[ .]*(\\d\\d?)[, ]+(20\\d\\d)`);

const monthOf = (name) => MONTHS.findIndex((pattern) => new RegExp(pattern).test(name)) + 1;

/** The days that a row's date could mean. */
const readingsOf = (row, orders) => {
  const [yearFirst, dayMonth, monthDay, numeric] = [YEAR_FIRST, DAY_MONTH, MONTH_DAY, NUMERIC].map(
    (pattern) => pattern.exec(row),
  );
  if (yearFirst) return [dayFrom(...yearFirst.slice(1))];
  if (dayMonth) return [dayFrom(dayMonth[3], monthOf(dayMonth[2]), dayMonth[1])];
  if (monthDay) return [dayFrom(monthDay[3], monthOf(monthDay[1]), monthDay[2])];
  if (!numeric) return [];
  const [, a, , b, c] = numeric;
  const days = { dmy: dayFrom(c, b, a), mdy: dayFrom(c, a, b), ymd: dayFrom(a, b, c) };
  return orders.map((order) => days[order]);
};

const ordersOf = (text, language) => {
  if (language === 'fr') return /\bt\W?p\W?s\b|\bqc\b/.test(text) ? ['dmy', 'ymd'] : ['dmy'];
  if (language === 'es') return ['dmy'];
  if (language !== 'en') return ['ymd'];
  if (DAY_FIRST_MARKS.test(text)) return ['dmy'];
  return MONTH_FIRST_MARKS.test(text) ? ['mdy'] : ['dmy', 'mdy'];
};

/** The first printed date that can mean only one day where the receipt is from, or null. */
export const purchaseDayOf = (rows, language) => {
  const folded = rows.map(foldText);
  const orders = ordersOf(folded.join('\n'), language);
  const days = folded
    .filter((row) => !OTHER_DATE.test(row))
    .map((row) => [...new Set(readingsOf(row, orders).filter(isDay))]);
  return days.find(({ length }) => length === 1)?.[0] ?? null;
};
