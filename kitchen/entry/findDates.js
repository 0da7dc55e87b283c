import { amountGrammar } from './amountGrammar.js';
import { YEAR, datePatterns } from './datePatterns.js';
import { foldInPlace } from './patterns.js';

// Left at the end of a line, these are neither fractions nor counts.
const TAIL = new RegExp(
  `^(?:[~〜]?(?![1-3]/[2-4]$|1/[68]$)\\d+/\\d+|0\\d-\\d\\d|\\d\\d-0\\d|[~〜]\\d+\\.\\d\\d|${YEAR})$`,
);
const ENDS = /^(?: ?[,)]|$)/;
const ENDS_OR_AMOUNT = /^(?: ?[,)]| \d|$)/;
const ALSO_FOODS = /^(?:sun|may|mar|(?:mayo|mars)(?: \d\d?)?)$/;
const KIND_OF_FORM = { past: 'since', left: 'until' };

const groupOf = (found) => found && Object.keys(found.groups).find((name) => found.groups[name]);

/** Whether a date is one without a word that says so. "2 mars bars" and "mayo 2" are amounts. */
const standsAlone = ({ form, date }, before, after) => {
  if (/^(?:full|past|left|ofMonth)$/.test(form)) return true;
  if (!/[ (ぁ-ー\u3400-\u9fff가-힣]$/.test(before)) return false;
  if (form !== 'named')
    return TAIL.test(date) && (form === 'pair' ? ENDS_OR_AMOUNT : ENDS).test(after);
  return (
    /^(?!mayo|mars|julio).*\d/.test(date) && !/ de $/.test(before) && ENDS_OR_AMOUNT.test(after)
  );
};

const startsWithUnit = (text) => {
  const { unit } = amountGrammar();
  unit.lastIndex = 0;
  return unit.test(text);
};

/** Not so in "opened 1/2 jar", "pizza frozen 2", "opened mayo" or "juice by Sun Pacific". */
const isOpenedBy = (opening, { form, date }, after) => {
  const { since, until } = opening.groups;
  if (since && form === 'number') return opening[0].trim() !== since;
  if (ALSO_FOODS.test(date) && (since || until)) return Boolean(until) && ENDS.test(after);
  return !startsWithUnit(after);
};

// Only its accent tells "périmé" from "périme".
const isPastTense = ({ groups: { expiry } }, typed) =>
  /é/i.test(expiry ? typed[expiry.length - 1] : '');

/**
 * Where a line gives dates, with the words that go with them: "use by 10/3", "내일까지". Each has
 * its folded `date`, its `form` in datePatterns.js, and the `kind` of any such words in words/dates.js.
 */
export const findDates = (line) => {
  const text = foldInPlace(line);
  const patterns = datePatterns();
  const dates = [];
  for (const found of text.matchAll(patterns.date)) {
    const form = groupOf(found);
    const read = { form, date: found.groups[form] };
    const [from, to] = [found.index, found.index + found[0].length];
    const [before, after] = [text.slice(dates.at(-1)?.end, from), text.slice(to)];
    const [opening, next] = [before.match(patterns.opening), after.match(patterns.closing)];
    // In "保质期3天 开封1月10日" the word after one date opens the next.
    const closing = opening && next?.groups.since ? null : next;
    const isDate =
      closing || (opening && isOpenedBy(opening, read, after)) || standsAlone(read, before, after);
    if (!isDate || from < dates.at(-1)?.end) continue;
    const [start, end] = [from - (opening?.[0].length ?? 0), to + (closing?.[0].length ?? 0)];
    const kind =
      opening && isPastTense(opening, line.slice(start))
        ? 'expired'
        : (groupOf(closing) ?? groupOf(opening) ?? KIND_OF_FORM[form]);
    dates.push({ ...read, start, end, kind });
  }
  return dates;
};

export const speaksOfExpiry = (text) => datePatterns().expiryWord.test(foldInPlace(text));
