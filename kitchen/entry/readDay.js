import * as words from '../data/words/dates.js';
import { addDays, isDay, weekdayOf } from '../dates.js';
import { dayIn, fromDigits, inSomeMonth, inSomeYear, isYear } from './partialDates.js';
import { anyIn, once, spellingsOf } from './patterns.js';

const OLDEST_DAYS = 5 * 365;

/** Gives the key, as a number, of the list in `table` that has a word of a text. */
const finderOf = (table) => {
  const lists = Object.entries(table);
  const pattern = once(() => new RegExp(`(?<![a-z])${anyIn(table)}(?![a-z])`));
  return (text) => {
    const [word] = text.match(pattern()) ?? [];
    return word && Number(lists.find(([, list]) => spellingsOf(list).includes(word))[0]);
  };
};
const [monthIn, monthsAwayIn, weekdayIn, weekIn, nearDayIn, spanIn] = [
  words.months,
  words.monthsAway,
  words.weekdays,
  words.weeks,
  words.nearDays,
  words.spans,
].map(finderOf);
const testerOf = (...lists) => {
  const find = finderOf(lists);
  return (text) => find(text) !== undefined;
};
const { agoBefore, agoAfter, lateAfter } = words.spanWords;
const saysAgo = testerOf(agoBefore, agoAfter, lateAfter);
const [saysLast, saysNext] = [testerOf(words.weekdayWords.last), testerOf(words.weekdayWords.next)];

const onWeekday = (date, weekday, { today, looksBack }) => {
  const [gap, week] = [weekday - weekdayOf(today), weekIn(date)];
  if (week !== undefined) return addDays(today, gap + 7 * week);
  const [back, ahead] = [(gap - 7) % 7, (gap + 7) % 7];
  if (saysLast(date)) return addDays(today, back || -7);
  if (saysNext(date)) return addDays(today, ahead || 7);
  return addDays(today, looksBack ? back : ahead);
};

const bySpan = (date, [count = 1], view) => {
  const { today, since, kind, form, looksBack } = view;
  // 3日まで is the third of a month, but 賞味期限3日 may as well be three days.
  if (/^\d+[日일]$/.test(date)) return kind !== 'expiry' && inSomeMonth(count, view);
  const days = count * spanIn(date);
  if (Number.isNaN(days)) return null;
  if (looksBack || saysAgo(date)) return addDays(today, -days);
  // In "made Friday, good for 4 days" they count from Friday.
  return addDays((form === 'span' && kind !== 'expiry' && since) || today, days);
};

const READERS = {
  span: bySpan,
  past: bySpan,
  left: bySpan,
  wordy: (date, _, view) => {
    const [nearDay, weekday] = [nearDayIn(date), weekdayIn(date)];
    if (weekday !== undefined) return onWeekday(date, weekday, view);
    return nearDay !== undefined && addDays(view.today, nearDay);
  },
  named: (date, [first, second], view) => {
    const month = monthIn(date.replace(/(?<=\d)(?:st|nd|rd|th|er)/, ' ')) + 1;
    if (isYear(first)) return dayIn(first, month, second);
    return second ? dayIn(second, month, first) : inSomeYear(month, first, view);
  },
  ofMonth: (date, [day], { today }) => {
    const [year, month] = addDays(`${today.slice(0, 8)}15`, 30 * monthsAwayIn(date)).split('-');
    return dayIn(year, month, day);
  },
};

/**
 * The day that one of `findDates` means, or null. `calendar` has `today`, the `order` in which the
 * cook writes a date ('dmy', 'mdy' or 'ymd'), and perhaps `since`, the day that the food was made.
 */
export const readDay = ({ date, form, kind }, calendar) => {
  const view = { ...calendar, form, kind, looksBack: kind === 'since' || kind === 'expired' };
  const numbers = (date.match(/\d+/g) ?? []).map(Number);
  const day = (READERS[form] ?? fromDigits)(date, numbers, view);
  return day && isDay(day) && day > addDays(calendar.today, -OLDEST_DAYS) ? day : null;
};
