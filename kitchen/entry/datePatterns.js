import * as words from '../data/words/dates.js';
import { anyIn, anyOf, once } from './patterns.js';

const DAY = '(?:[012]?\\d|3[01])';
export const YEAR = '20[1-4]\\d';
const FULL = [
  `(?:${YEAR}\\. ?|\\d\\d\\. )${DAY}\\. ?${DAY}\\.?`,
  `${YEAR}[-/.]${DAY}(?:[-/.]${DAY})?|${DAY}/${YEAR}`,
  `${DAY}(?:/${DAY}/|\\.${DAY}\\.|-${DAY}-)(?:20)?\\d\\d`,
  `(?:\\d+[年년] ?)?${DAY}[月월](?: ?${DAY}[日号일]?|(?![^ ,)]))`,
].join('|');
const PAIR = `${DAY}\\. ?${DAY}\\.|[~〜]?${DAY}[-/.]${DAY}`;
// In "15 jan 25 cl" the 25 is no year.
const SHORT_YEAR = '2[5-9](?= ?(?:$|[,)]))';
const BRACKETED_WEEKDAY = ' ?\\([月火水木金土日월화수목금토일]\\)';

const groupsOf = (forms) =>
  Object.entries(forms)
    .map(([name, pattern]) => `(?<${name}>${pattern})`)
    .join('|');
const kindsIn = (table) =>
  groupsOf(Object.fromEntries(Object.entries(table).map(([kind, list]) => [kind, anyOf(list)])));

const datePattern = () => {
  const { one, agoBefore, agoAfter, lateAfter, leftBefore, leftAfter, hence } = words.spanWords;
  const [month, weekday, which] = [words.months, words.weekdays, words.weekdayWords].map(anyIn);
  const day = `${DAY}(?:st|nd|rd|th|er)?`;
  const year = `[ -]?(?:del? )?${YEAR}`;
  const span = `(?:\\d{1,4}(?:[-~〜]\\d\\d?)? ?|${anyOf(one)} )${anyIn(words.spans)}`;
  const forms = groupsOf({
    full: FULL,
    past: `${anyOf(agoBefore)} ${span}|${span} ?${anyOf(agoAfter)}`,
    left: `${anyOf(leftBefore)}${span}|${span} ?${anyOf(leftAfter, lateAfter)}`,
    named: [
      `${day}[ -]?(?:de |of )?${month}\\.?(?:${year}|[ -]?${SHORT_YEAR})?`,
      `${month}\\.?(?:${year}| ?${day}(?:,? (?:${YEAR}|${SHORT_YEAR}))?)?`,
      `${YEAR} ${month} ${DAY}`,
    ].join('|'),
    ofMonth: `${anyIn(words.monthsAway)} ?${DAY}[日号일]`,
    span: `${span}(?: ?${anyOf(hence)})?`,
    pair: PAIR,
    ordinal: `${DAY}(?:号|st|nd|rd|th)`,
    number: `(?:\\d\\d?|\\d{4,8})(?=$|[,)])`,
  });
  const wordy = [
    `(?:${anyIn(words.weeks)} ?|${which} )?${weekday}(?: ${which})?`,
    anyOf(...Object.values(words.nearDays), words.vagueTimes),
  ].join('|');
  const dated = `(?:${weekday},? (?:the )?)?(?:${forms})(?:${BRACKETED_WEEKDAY})?`;
  return new RegExp(`(?<!\\d|[a-z](?=[a-z]))(?:${dated}|(?<wordy>${wordy}))(?![a-z\\d])`, 'g');
};

/** Patterns for folded text. A group's name gives a `date`'s form, or the kind of the words beside it. */
export const datePatterns = once(() => {
  const { expiry, expired, shelfLife } = words.openings;
  const link = `(?:${anyOf(words.links)}[.: ]*)?`;
  return {
    date: datePattern(),
    opening: new RegExp(`(?<![a-z])(?:${kindsIn(words.openings)})[.: ]*${link}$`),
    closing: new RegExp(`^ ?(?:${kindsIn(words.closings)})`),
    expiryWord: new RegExp(`(?<![a-z])${anyOf(expiry, expired, shelfLife)}(?![a-z])`),
  };
});
