import * as words from '../data/words/dates.js';
import { amountGrammar } from './amountGrammar.js';
import { anyOf, foldInPlace, once } from './patterns.js';

const DAY = '(?:[012]?\\d|3[01])';
const YEAR = '20[1-4]\\d';
const FULL = [
  `(?:${YEAR}\\. ?|\\d\\d\\. )${DAY}\\. ?${DAY}\\.?`,
  `${YEAR}[-/.]${DAY}(?:[-/.]${DAY})?|${DAY}/${YEAR}`,
  `${DAY}(?:/${DAY}/|\\.${DAY}\\.|-${DAY}-)(?:20)?\\d\\d`,
  `(?:\\d+[年년] ?)?${DAY}[月월](?: ?${DAY}[日号일]?|(?![^ ,)]))`,
].join('|');
// Left at the end of a line, these are neither fractions nor counts.
const TAIL = new RegExp(
  `^(?:(?![1-3]/[2-4]$)\\d+/\\d+|0\\d-\\d\\d|\\d\\d-0\\d|[~〜]\\d+\\.\\d\\d|${YEAR})$`,
);

const anyIn = (table) => anyOf(...Object.values(table));
const eachIn = (table) =>
  Object.entries(table)
    .map(([kind, list]) => `(?<${kind}>${anyOf(list)})`)
    .join('|');

const patterns = once(() => {
  const { one, agoBefore, agoAfter, henceBefore, henceAfter } = words.spanWords;
  const { expiry, expired, shelfLife } = words.openings;
  const [month, day] = [`${anyIn(words.months)}\\.?`, `${DAY}(?:st|nd|rd|th|er)?`];
  const named = [
    `${day}[ -]?(?:de |of )?${month}(?:[ -](?:de )?(?:${YEAR}|2[5-9]))?`,
    `${month}(?: ${YEAR}| ?${day}(?:,? ${YEAR})?)?`,
  ].join('|');
  const span = `(?:\\d{1,4} ?|${anyOf(one)} )${anyIn(words.spans)}`;
  const past = `${anyOf(agoBefore)} ${span}|${span} ?${anyOf(agoAfter)}`;
  const which = anyIn(words.weekdayWords);
  const loose = [
    `${DAY}\\. ?${DAY}\\.|[~〜]?${DAY}[-/.]${DAY}|${DAY}(?:号|st|nd|rd|th)|\\d+(?=$|[,)])`,
    `${anyOf(henceBefore)}?${span}(?: ?${anyOf(henceAfter)})?`,
    `(?:${anyIn(words.weeks)} ?|${which} )?${anyIn(words.weekdays)}(?: ${which})?`,
    anyOf(...Object.values(words.nearDays), words.vagueTimes),
  ].join('|');
  return {
    date: new RegExp(
      `(?<!\\d|[a-z](?=[a-z]))(?:(?<full>${FULL})|(?<past>${past})|(?<named>${named})|${loose})(?![a-z\\d])`,
      'g',
    ),
    opening: new RegExp(
      `(?<![a-z])(?:${eachIn(words.openings)})[.: ]*(?:${anyOf(words.links)} ?)?$`,
    ),
    closing: new RegExp(`^ ?(?:${eachIn(words.closings)})`),
    expiryWord: new RegExp(`(?<![a-z])${anyOf(expiry, expired, shelfLife)}(?![a-z])`),
  };
});

/** Whether a date is one without a word that says so. "2 mars bars" and "mayo 2" are amounts. */
const standsAlone = ({ 0: date, groups: { full, past, named } }, before, after) => {
  if (full || past) return true;
  if (!/[ (]$/.test(before)) return false;
  if (named) return /^(?!mayo|mars).*\d/.test(named) && /^(?: ?[,)]| \d|$)/.test(after);
  return TAIL.test(date) && /^(?: ?[,)]|$)/.test(after);
};

const startsWithUnit = (text) => {
  const { unit } = amountGrammar();
  unit.lastIndex = 0;
  return unit.test(text);
};

const kindOf = (found) => found && Object.keys(found.groups).find((kind) => found.groups[kind]);

/**
 * Where a line gives dates, with the words that go with them: "use by 10/3", "내일까지". Each has
 * its folded `date`, and the `kind` of those words in words/dates.js, if it has any.
 */
export const findDates = (line) => {
  const text = foldInPlace(line);
  const dates = [];
  for (const found of text.matchAll(patterns().date)) {
    const [start, end] = [found.index, found.index + found[0].length];
    const [before, after] = [text.slice(dates.at(-1)?.end, start), text.slice(end)];
    const [opening, closing] = [before.match(patterns().opening), after.match(patterns().closing)];
    // In "opened 1/2 jar" the number is an amount after all.
    const isDate =
      closing || (opening && !startsWithUnit(after)) || standsAlone(found, before, after);
    if (isDate && !(start < dates.at(-1)?.end)) {
      dates.push({
        start: start - (opening?.[0].length ?? 0),
        end: end + (closing?.[0].length ?? 0),
        date: found[0],
        kind: kindOf(closing) ?? kindOf(opening) ?? (found.groups.past && 'since'),
      });
    }
  }
  return dates;
};

export const speaksOfExpiry = (text) => patterns().expiryWord.test(foldInPlace(text));
