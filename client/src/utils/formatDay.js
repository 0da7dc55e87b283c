const STYLES = {
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayAlone: { weekday: 'short' },
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  time: { hour: 'numeric', minute: '2-digit' },
  digits: { day: 'numeric', month: 'numeric', year: 'numeric' },
  year: { day: 'numeric', month: 'short', year: 'numeric' },
};

const formats = new Map();

/** A calendar day in words. It is formatted in UTC, so a change of zone can't shift it. */
export const formatDay = (day, language, style = 'short') => {
  const key = `${language} ${style}`;
  if (!formats.has(key)) {
    formats.set(key, new Intl.DateTimeFormat(language, { ...STYLES[style], timeZone: 'UTC' }));
  }
  return formats.get(key).format(new Date(day));
};

/** The day with its year, unless that is this year. */
export const formatDueDay = (day, language, today) =>
  formatDay(day, language, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'year');

export const formatTime = (time, language) => formatDay(`2000-01-01T${time}:00Z`, language, 'time');
