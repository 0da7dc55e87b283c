// Fills in what a typed date leaves out. Where it could mean two days, the result is falsy.
import { addDays, dayFrom, daysFrom, isDay } from '../dates.js';

// An expiry date with no year may be this long past, before it means the next such day.
const LATE_DAYS = 60;
// One with no month may be a week past, later this month, or early in the next.
const [LATE_DAYS_IN_MONTH, NEXT_MONTH_DAYS] = [7, 14];
const YEARS_ON_PACKS = 5;

export const isYear = (number) => number > 2000;

/** With no day, a month counts to its end, as a pack's date does. */
export const dayIn = (year, month, day) =>
  (day === undefined ? [31, 30, 29, 28] : [day])
    .map((each) => dayFrom(year, month, each))
    .find(isDay);

const nearestOf = (days, { today, kind }, lateDays) =>
  kind === 'since'
    ? days.findLast((day) => day <= today)
    : days.find((day) => day >= addDays(today, -lateDays));

export const inSomeYear = (month, day, view) => {
  const year = Number(view.today.slice(0, 4));
  const days = [year - 1, year, year + 1].map((each) => dayIn(each, month, day));
  return day && nearestOf(days, view, LATE_DAYS);
};

export const inSomeMonth = (day, view) => {
  const { today, looksBack } = view;
  const first = looksBack ? addDays(today, -30) : `${today.slice(0, 8)}01`;
  const days = daysFrom(first, 62).filter((each) => Number(each.slice(8)) === day);
  const found = looksBack ? days[0] : nearestOf(days, view, LATE_DAYS_IN_MONTH);
  const isNear = found <= addDays(today, NEXT_MONTH_DAYS) || found?.startsWith(today.slice(0, 8));
  return isNear && found;
};

// The cook's own order comes first. The other serves for 25/1, but not for 12/27, which may be a month.
const inEitherOrder = ([a, b, year], view) => {
  const { today, order } = view;
  const read = (month, day) =>
    year === undefined ? inSomeYear(month, day, view) : dayIn(year, month, day);
  const [month, day] = order === 'dmy' ? [b, a] : [a, b];
  const yearsAway = (order === 'ymd' ? a : b) - Number(today.slice(2, 4));
  const mayBeMonth = year === undefined && yearsAway >= 0 && yearsAway <= YEARS_ON_PACKS;
  return read(month, day) ?? (!mayBeMonth && read(day, month));
};

export const fromDigits = (date, numbers, view) => {
  const [a, b, c] = numbers;
  if (b === undefined && isYear(a)) return view.kind && !view.looksBack && dayIn(a, 12);
  if (isYear(b)) return dayIn(b, a);
  const startsWithYear =
    isYear(a) || /[年년]/.test(date) || (c !== undefined && !isYear(c) && view.order === 'ymd');
  if (startsWithYear) return dayIn(a, b, c);
  if (/[月월]/.test(date)) return inSomeYear(a, b, view);
  return b === undefined ? inSomeMonth(a, view) : inEitherOrder(numbers, view);
};
