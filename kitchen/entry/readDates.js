import { readDay } from './readDay.js';

const isStart = ({ kind }) => kind === 'since';

const earliestOf = (dates, calendar) =>
  dates
    .map((date) => readDay(date, calendar))
    .filter(Boolean)
    .sort()[0] ?? null;

/** The `days` that a line's dates give, the dates that are `kept` in its name, and whether one `isUnclear`. */
export const readDates = (dates, calendar) => {
  const since = earliestOf(dates.filter(isStart), calendar);
  const ends = dates.filter((date) => !isStart(date));
  const unread = ends.filter((date) => !readDay(date, calendar));
  return {
    days: { dueOn: earliestOf(ends, { ...calendar, since }), since },
    kept: dates.filter((date) => isStart(date) || unread.includes(date)),
    isUnclear: unread.some(({ kind }) => kind),
  };
};
