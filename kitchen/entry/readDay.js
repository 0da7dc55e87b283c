import * as words from '../data/words/dates.js';
import { addDays, dayFrom, daysFrom, isDay, weekdayOf } from '../dates.js';
import { anyOf, once } from './patterns.js';

// How long ago an expiry date may be, where it lacks its year or its month, before it is the next one.
const LATE_DAYS = { year: 60, month: 7 };

// "scallops 10/20" is a size, so two numbers with no word beside them are a date only if it is near.
const BARE_DAYS = 45;

const finderOf = (table) => {
  const pattern = once(() => {
    const lists = Object.values(table).map((list) => `(${anyOf(list)})`);
    return new RegExp(`(?<![a-z])(?:${lists.join('|')})(?![a-z])`);
  });
  return (text) => {
    const at = text.match(pattern())?.slice(1).findIndex(Boolean);
    return at === undefined ? undefined : Number(Object.keys(table)[at]);
  };
};
const [monthIn, weekdayIn, weekIn, nearDayIn, spanIn] = [
  words.months,
  words.weekdays,
  words.weeks,
  words.nearDays,
  words.spans,
].map(finderOf);
const testerOf = (...lists) => {
  const find = finderOf(lists);
  return (text) => find(text) !== undefined;
};
const { one, agoBefore, agoAfter } = words.spanWords;
const [saysOne, saysAgo] = [testerOf(one), testerOf(agoBefore, agoAfter)];
const [saysLast, saysNext] = [testerOf(words.weekdayWords.last), testerOf(words.weekdayWords.next)];

/** With no day, a month counts to its end, as a pack's date does. */
const dayIn = (year, month, day) =>
  (day === undefined ? [31, 30, 29, 28] : [day])
    .map((each) => dayFrom(year, month, each))
    .find(isDay);

const nearestOf = (days, { today, isPast }, lateDays) =>
  isPast
    ? days.findLast((day) => day <= today)
    : days.find((day) => day >= addDays(today, -lateDays));

const inSomeYear = (month, day, view) => {
  const year = Number(view.today.slice(0, 4));
  const days = [year - 1, year, year + 1].map((each) => dayIn(each, month, day));
  return nearestOf(days, view, LATE_DAYS.year);
};

const inSomeMonth = (day, view) => {
  const { today, isPast } = view;
  const first = isPast ? addDays(today, -61) : `${today.slice(0, 8)}01`;
  const days = daysFrom(first, 92).filter((each) => Number(each.slice(8)) === day);
  return nearestOf(days, view, LATE_DAYS.month);
};

const onWeekday = (date, weekday, { today, isPast }) => {
  const [gap, week] = [weekday - weekdayOf(today), weekIn(date)];
  if (week !== undefined) return addDays(today, gap + 7 * week);
  const [back, ahead] = [(gap - 7) % 7, (gap + 7) % 7];
  if (saysLast(date)) return addDays(today, back || -7);
  if (saysNext(date)) return addDays(today, ahead || 7);
  return addDays(today, isPast ? back : ahead);
};

// A Chinese pack gives its shelf life from the day that it was made.
const afterSpan = (date, days, { today, since, kind, isPast }) =>
  isPast || saysAgo(date)
    ? addDays(today, -days)
    : addDays((kind === 'shelfLife' && since) || today, days);

const isYear = (number) => number > 2000;

const withMonthName = (month, numbers, view) => {
  const [day, year] = isYear(numbers[0]) ? [undefined, numbers[0]] : numbers;
  return year ? dayIn(year, month, day) : inSomeYear(month, day, view);
};

// The cook's own order comes first, and the other where that gives no day: 25/1 is never a month.
const fromDigits = (date, [a, b, c], view) => {
  if (isYear(a)) return b === undefined ? view.kind && dayIn(a, 12) : dayIn(a, b, c);
  if (isYear(b)) return dayIn(b, a);
  if (/[年년]/.test(date) || (c !== undefined && !isYear(c) && view.order === 'ymd'))
    return dayIn(a, b, c);
  if (/[月월]/.test(date)) return inSomeYear(a, b, view);
  if (b === undefined) return inSomeMonth(a, view);
  const read = (month, day) =>
    c === undefined ? inSomeYear(month, day, view) : dayIn(c, month, day);
  const day = view.order === 'dmy' ? (read(b, a) ?? read(a, b)) : (read(a, b) ?? read(b, a));
  return (view.kind || c !== undefined || day <= addDays(view.today, BARE_DAYS)) && day;
};

const dayOfWords = (date, view) => {
  const numbers = (date.match(/\d+/g) ?? []).map(Number);
  const [nearDay, weekday, span, month] = [nearDayIn, weekdayIn, spanIn, monthIn].map((find) =>
    find(date),
  );
  if (numbers.length === 0 && nearDay !== undefined) return addDays(view.today, nearDay);
  if (weekday !== undefined) return onWeekday(date, weekday, view);
  // 3日まで is the third of a month, but 賞味期限3日 may as well be three days.
  if (/^\d+[日일]$/.test(date)) return view.kind !== 'expiry' && inSomeMonth(numbers[0], view);
  if (span && (numbers.length === 1 || saysOne(date)))
    return afterSpan(date, (numbers[0] ?? 1) * span, view);
  if (month !== undefined) return withMonthName(month + 1, numbers, view);
  return numbers.length > 0 && fromDigits(date, numbers, view);
};

/**
 * The day that one of `findDates` means, or null. `calendar` has `today`, the `order` in which the
 * cook writes a date ('dmy', 'mdy' or 'ymd'), and perhaps `since`, the day that the food was made.
 */
export const readDay = ({ date, kind }, calendar) => {
  const isPast = kind === 'since' || kind === 'expired';
  const day = dayOfWords(date, { ...calendar, kind, isPast });
  return day && isDay(day) ? day : null;
};
