import { addDays } from '../dates.js';
import { readDay } from './readDay.js';

const UNLABELLED_DAYS = 45;

const isStart = ({ kind }) => kind === 'since';
const earliestOf = (days) => days.filter(Boolean).sort()[0] ?? null;

/**
 * With no word such as "use by", a date that is past, or far off and with no year, may as well say
 * when the food was made. Two bare numbers may be no date at all: "scallops 10/20" is a size.
 */
const readEnd = (found, calendar) => {
  const { kind, form, date } = found;
  const day = readDay(found, calendar);
  if (kind) return { found, day, isUnclear: !day };
  const isPast = day !== null && day < calendar.today;
  const isFar =
    day > addDays(calendar.today, UNLABELLED_DAYS) && !/\d{4}|\d+\D+\d+\D+\d/.test(date);
  if (day && !isPast && !isFar) return { found, day };
  return { found, isUnclear: isPast || !/^(?:pair|number)$/.test(form) };
};

/** The `days` that a line's dates give, the dates that are `kept` in its name, and whether one `isUnclear`. */
export const readDates = (dates, calendar) => {
  const starts = dates.filter(isStart).map((date) => readDay(date, calendar));
  const since = earliestOf(starts.filter((day) => day <= calendar.today));
  const ends = dates
    .filter((date) => !isStart(date))
    .map((date) => readEnd(date, { ...calendar, since }));
  return {
    days: { dueOn: earliestOf(ends.map(({ day }) => day)), since },
    kept: dates.filter((date) => !ends.some(({ found, day }) => day && found === date)),
    isUnclear: ends.some(({ isUnclear }) => isUnclear),
  };
};
