import { addDays, dayOf, daysFrom, momentOf, weekdayOf } from './dates.js';
import { readNumber } from './entry/readNumber.js';

// A series has a value for each of its days, or null: a day without one is a gap, never a zero.

export const TREND_RANGES = [7, 30, 90];
const WEIGHT_KG = { least: 20, most: 400 };

export const ACTIVE_DAY = { kcal: 300, minutes: 30 };
// Five such days are the 150 minutes a week that the WHO gives as an adult's minimum.
const ACTIVE_DAYS = { guideline: 5, least: 3, most: 7 };

/** A typed weight in kg, to one decimal; or null if it is no weight. */
export const readWeight = (text, language) => {
  const kg = readNumber(text, language);
  return kg >= WEIGHT_KG.least && kg <= WEIGHT_KG.most ? Math.round(kg * 10) / 10 : null;
};

export const daysUpTo = (last, count) => daysFrom(addDays(last, 1 - count), count);

const seriesOf = (readings, days, combine) => {
  const start = momentOf(days[0], '00:00').toISOString();
  const byDay = new Map();
  readings
    .filter(({ at, value }) => value !== null && at >= start)
    .sort((a, b) => (a.at < b.at ? -1 : 1))
    .forEach(({ at, value }) => {
      const day = dayOf(new Date(at));
      byDay.set(day, combine(byDay.get(day) ?? 0, value));
    });
  return days.map((day) => byDay.get(day) ?? null);
};

/** Each day's sum of readings `{ at, value }`, by the phone's calendar. */
export const dailyTotals = (readings, days) =>
  seriesOf(readings, days, (total, value) => total + value);

/** Each day's last reading. */
export const dailyLatest = (readings, days) => seriesOf(readings, days, (_, value) => value);

/** A series' `count` of values, their `average`, and its `first` and `last`; null if it has none. */
export const summariseSeries = (values, days) => {
  const points = days
    .map((day, at) => ({ day, value: values[at] }))
    .filter(({ value }) => value !== null);
  if (points.length === 0) return null;
  const total = points.reduce((sum, { value }) => sum + value, 0);
  const count = points.length;
  return { count, average: total / count, first: points[0], last: points.at(-1) };
};

const mondayOf = (day) => addDays(day, -weekdayOf(day));

/**
 * The target for the week of `today`: one more active day than the week before had, going by its
 * readings of active energy. With none, `activeDays` is null and the target is the guideline.
 */
export const suggestActivity = (energy, today) => {
  const weekStart = mondayOf(today);
  const lastWeek = dailyTotals(energy, daysUpTo(addDays(weekStart, -1), 7));
  const activeDays = lastWeek.some((kcal) => kcal !== null)
    ? lastWeek.filter((kcal) => kcal >= ACTIVE_DAY.kcal).length
    : null;
  const targetDays =
    activeDays === null
      ? ACTIVE_DAYS.guideline
      : Math.min(ACTIVE_DAYS.most, Math.max(ACTIVE_DAYS.least, activeDays + 1));
  return { weekStart, activeDays, targetDays, targetMinutes: targetDays * ACTIVE_DAY.minutes };
};
