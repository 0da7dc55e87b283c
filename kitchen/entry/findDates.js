import { dateWords } from '../data/words/amounts.js';
import { amountGrammar } from './amountGrammar.js';
import { anyOf, foldInPlace, once } from './patterns.js';

const DAY = '(?:[012]?\\d|3[01])';
const YEAR = '20[1-4]\\d';
const FULL = [
  `${YEAR}[-/.]${DAY}(?:[-/.]${DAY})?|${DAY}/${YEAR}`,
  `${DAY}(?:/${DAY}/|\\.${DAY}\\.|-${DAY}-)(?:20)?\\d\\d`,
  `(?:\\d+[年년] ?)?${DAY}[月월](?: ?${DAY}[日号일]?|(?![^ ,)]))`,
].join('|');
const WEEKDAY = '[月火水木金土日]曜日?|[월화수목금토일]요일|(?:下?周|星期)[一二三四五六日天]';
// Left at the end of a line, these are neither fractions nor counts.
const TAIL = new RegExp(
  `^(?:(?![1-3]/[2-4]$)\\d+/\\d+|0\\d-\\d\\d|\\d\\d-0\\d|[~〜]\\d+\\.\\d\\d|${YEAR})$`,
);

const patterns = once(() => {
  const { before, after, link, months, days, spans } = dateWords;
  const [month, day] = [`${anyOf(months)}\\.?`, `${DAY}(?:st|nd|rd|th|er)?`];
  const named = `${day} ?(?:de |of )?${month}(?: (?:de )?${YEAR})?|${month}(?: ${YEAR}| ${day}(?:,? ${YEAR})?)?`;
  const loose = [
    `[~〜]?${DAY}[-/.]${DAY}|\\d+ ?${anyOf(spans)}|${DAY}(?:[日号일]|st|nd|rd|th)`,
    `\\d+(?=$|[,)])|${anyOf(days)}|${WEEKDAY}`,
  ].join('|');
  return {
    date: new RegExp(`(?<!\\d|[a-z](?=[a-z]))(?:(${FULL})|(${named})|${loose})(?![a-z\\d])`, 'g'),
    before: new RegExp(`(?<![a-z])${anyOf(before)}[.: ]*(?:${anyOf(link)} ?)?$`),
    after: new RegExp(`^ ?${anyOf(after)}`),
  };
});

/** Whether a date is one without a word that says so. "2 mars bars" and "mayo 2" are amounts. */
const standsAlone = ([date, full, named], before, after) => {
  if (full) return true;
  if (!/[ (]$/.test(before)) return false;
  if (named) return /^(?!mayo|mars).*\d/.test(named) && /^(?: ?[,)]| \d|$)/.test(after);
  return TAIL.test(date) && /^(?: ?[,)]|$)/.test(after);
};

const startsWithUnit = (text) => {
  const { unit } = amountGrammar();
  unit.lastIndex = 0;
  return unit.test(text);
};

/** Where a line gives dates, with the words that go with them: "use by 10/3", "내일까지". */
export const findDates = (line) => {
  const text = foldInPlace(line);
  const dates = [];
  for (const found of text.matchAll(patterns().date)) {
    const [start, end] = [found.index, found.index + found[0].length];
    const [before, after] = [text.slice(dates.at(-1)?.end, start), text.slice(end)];
    const [opening = ''] = before.match(patterns().before) ?? [];
    const [closing = ''] = after.match(patterns().after) ?? [];
    // In "opened 1/2 jar" the number is an amount after all.
    const isDate =
      closing || (opening && !startsWithUnit(after)) || standsAlone(found, before, after);
    if (isDate && !(start < dates.at(-1)?.end)) {
      dates.push({ start: start - opening.length, end: end + closing.length });
    }
  }
  return dates;
};
