import {
  countedInNames,
  leadingUnits,
  numberWords,
  numberedInNames,
  unitWords,
  vagueAmounts,
} from '../data/words/amounts.js';
import { foldText } from '../names/foldText.js';
import { NUMBER, narrowText, readNumber } from './readNumber.js';

const HAN_DIGITS = '〇一二三四五六七八九';
const HAN_PLACES = { 十: 10, 百: 100, 千: 1000 };
const HAN_NUMBER = '[一二三四五六七八九十百千]{1,7}|[两兩半]';
const TIMES = '[x×*]';
const ENDS_WORD = "(?![a-z'])";

const anyOf = (spellings) =>
  spellings
    .sort((a, b) => b.length - a.length)
    .map((word) => word.replaceAll('.', '\\.'))
    .join('|');
const spellingsOf = (list) => foldText(list).split('|');

const buildGrammar = () => {
  const numbers = new Map(
    Object.entries(numberWords).flatMap(([number, list]) =>
      spellingsOf(list).map((word) => [word, Number(number)]),
    ),
  );
  const units = new Map(
    unitWords.flatMap(([choices, list, factor = 1]) =>
      spellingsOf(list).map((word) => [word, { choices: choices.split(' '), factor, word }]),
    ),
  );
  const count = `(${NUMBER})(?: ?(?:[-–~〜]|to|a|ou|o) ?${NUMBER})?`;
  const word = `(${anyOf([...numbers.keys()])})`;
  const sticky = (pattern) => new RegExp(pattern, 'y');
  return {
    numbers,
    units,
    start: new RegExp(
      `${NUMBER}|${HAN_NUMBER}|[a-z]+|[가-힣]|ひと|ふた|${TIMES}|${anyOf(spellingsOf(leadingUnits))}`,
      'g',
    ),
    count: sticky(`${count}|(${HAN_NUMBER})|${word}(?![a-z])`),
    unit: sticky(`[ -]?(${anyOf([...units.keys()])})(?:e?s)?(?:${ENDS_WORD}|(?=x ?\\d))\\.?`),
    leadingUnit: sticky(`(${anyOf(spellingsOf(leadingUnits))}) ?`),
    ofUnit: sticky(' (?:of an?|of|de)(?= )'),
    andHalf: sticky('半| 반(?![가-힣])| (?:and a half|et demie?|y medi[oa])(?![a-z])'),
    times: sticky(` ?${TIMES}(?![a-z]) ?`),
    bracket: sticky(' ?\\('),
    close: sticky('\\)'),
    inName: sticky(` ?[%°]|[ -](?:${anyOf(spellingsOf(countedInNames))})(?![a-z])`),
    numbered: new RegExp(`(?:^|[^a-z])(?:${anyOf(spellingsOf(numberedInNames))}) ?$`),
    vague: new RegExp(
      `^(?:${anyOf(spellingsOf(vagueAmounts))})(?:(?<=')|(?![a-z]))|(?<![a-z])(?:${anyOf(spellingsOf(vagueAmounts))})$`,
    ),
  };
};

let grammar;

/** Folds each character by itself, so that a place in the result is the same place in the line. */
const foldInPlace = (line) =>
  narrowText(line).replace(/[^ -@[-~]/g, (character) => {
    const folded = foldText(character);
    return folded.length === 1 ? folded : character;
  });

const readHanNumber = (text) => {
  if (text === '半') return 0.5;
  if (/[两兩]/.test(text)) return 2;
  let [total, digit] = [0, 0];
  for (const character of text) {
    if (HAN_PLACES[character]) [total, digit] = [total + (digit || 1) * HAN_PLACES[character], 0];
    else digit = HAN_DIGITS.indexOf(character);
  }
  return total + digit;
};

/** Reads the amount that starts at `start`, or gives null. */
const amountAt = (text, start, language) => {
  let end = start;
  const take = (pattern) => {
    pattern.lastIndex = end;
    const found = pattern.exec(text);
    if (found) end = pattern.lastIndex;
    return found;
  };
  const attempt = (read) => {
    const before = end;
    const value = read();
    if (!value) end = before;
    return value;
  };
  const takeUnit = () =>
    attempt(() => {
      take(grammar.ofUnit);
      return grammar.units.get(take(grammar.unit)?.[1]);
    });
  const takeMeasure = () => {
    const spoon = grammar.units.get(take(grammar.leadingUnit)?.[1]);
    const [, digits, han, word] = take(grammar.count) ?? [];
    if (!(digits ?? han ?? word) || take(grammar.inName)) return null;
    const numberEnd = end;
    const halfBefore = take(grammar.andHalf);
    const unit = spoon ?? takeUnit();
    const half = halfBefore || (unit && take(grammar.andHalf)) ? 0.5 : 0;
    const number = digits
      ? readNumber(digits, language)
      : (grammar.numbers.get(word) ?? readHanNumber(han));
    // "80/20" and "16/20" grade beef and shrimp.
    if (!unit && /\/\d\d/.test(digits ?? '')) return null;
    // 三 and 두 begin many names: only a counter shows that they count.
    if (!unit && !digits && !/^[a-z]/.test(word ?? '')) return null;
    return number ? { number: number + half, unit, numberEnd, isWord: !digits } : null;
  };

  const isMultiple = Boolean(take(grammar.times));
  const first = takeMeasure();
  if (!first) return null;
  const second =
    attempt(() => take(grammar.times) && takeMeasure()) ??
    attempt(() => {
      const size = !first.unit && take(grammar.bracket) && takeMeasure();
      return size?.unit && take(grammar.close) ? size : null;
    });
  if (!second) {
    if (!first.unit) take(grammar.times);
    return { ...first, start, end, isMultiple };
  }
  const isSize = ({ unit }) => unit && /^(?:k?g|m?l|lb|(?:fl_)?oz)$/.test(unit.choices[0]);
  const unit = isSize(first) ? first.unit : (second.unit ?? first.unit);
  const container = takeUnit();
  return { ...first, number: first.number * second.number, unit, container, start, end };
};

/** Everything in a line that reads as an amount: `{ number, unit, start, numberEnd, end }`. */
export const findAmounts = (line, language) => {
  grammar ??= buildGrammar();
  const text = foldInPlace(line);
  const amounts = [];
  for (const { index } of text.matchAll(grammar.start)) {
    if (index < amounts.at(-1)?.end || grammar.numbered.test(text.slice(0, index))) continue;
    const amount = amountAt(text, index, language);
    const isInWord =
      amount &&
      !amount.unit &&
      /[a-z]\d|\d[a-z]{2}|\d-[a-z]/.test(text.slice(Math.max(index - 1, 0), amount.end + 2));
    if (amount && (amount.isMultiple || !isInWord)) amounts.push(amount);
  }
  return amounts;
};

/** Where a line says "some" or "少々", as `{ start, end }`; null if it doesn't. */
export const findVagueAmount = (line) => {
  grammar ??= buildGrammar();
  const found = foldInPlace(line).match(grammar.vague);
  return found && { start: found.index, end: found.index + found[0].length };
};
