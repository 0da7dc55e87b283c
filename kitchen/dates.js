// A day is `YYYY-MM-DD` on the phone's calendar. Sums run in UTC, where no clock change can bend them.

const DAY_MS = 86_400_000;
const pad = (number, width = 2) => String(number).padStart(width, '0');

/** A day from its parts, whether or not it exists. A year of two digits is in this century. */
export const dayFrom = (year, month, day) =>
  `${String(year).length > 2 ? year : `20${pad(year)}`}-${pad(month)}-${pad(day)}`;

/** The calendar day of a Date in the local zone. */
export const dayOf = (date) =>
  `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;

/** From 0 for Monday to 6 for Sunday. */
export const weekdayOf = (day) => (new Date(day).getUTCDay() + 6) % 7;

/** The local moment of a day at `HH:mm`. */
export const momentOf = (day, time = '12:00') => {
  const [year, month, date] = day.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(year, month - 1, date, hours, minutes);
};

export const timeOf = (date) => `${pad(date.getHours())}:${pad(date.getMinutes())}`;

export const addDays = (day, count) =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

// A kitchen has many items and few dates, so each date is parsed once.
const dayNumbers = new Map();
const numberOf = (day) =>
  dayNumbers.get(day) ?? dayNumbers.set(day, Date.parse(day) / DAY_MS).get(day);

export const daysBetween = (from, to) => numberOf(to) - numberOf(from);

/** True for a day that exists, in the years that a kitchen can mean. */
export const isDay = (text) =>
  /^2[01]\d\d-\d\d-\d\d$/.test(text) &&
  !Number.isNaN(Date.parse(text)) &&
  addDays(text, 0) === text;

export const daysFrom = (first, count) =>
  Array.from({ length: count }, (_, at) => addDays(first, at));
