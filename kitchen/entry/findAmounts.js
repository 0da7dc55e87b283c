import { rateBetween } from '../amounts/units.js';
import { amountGrammar, isContainer, isSize } from './amountGrammar.js';
import { foldInPlace } from './patterns.js';
import { hasDecimalComma, readHanNumber, readNumber } from './readNumber.js';

const SUBUNITS = { lb: 'oz', kg: 'g', l: 'ml', g: 'g' };
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const SMALLEST_MULTIPACK = 3;

/** Walks along a text. `attempt` goes back to where it was if its reading comes to nothing. */
const cursorAt = (text, start) => {
  const cursor = {
    end: start,
    take: (pattern) => {
      pattern.lastIndex = cursor.end;
      const found = pattern.exec(text);
      if (found) cursor.end = pattern.lastIndex;
      return found;
    },
    attempt: (read) => {
      const before = cursor.end;
      const value = read();
      if (!value) cursor.end = before;
      return value || null;
    },
  };
  return cursor;
};

const readDigits = (digits, unit, language) => {
  // No kitchen holds 1250 kg or weighs out 1.250 g, whichever mark its language groups with.
  if (isSize(unit) && THOUSANDS_OR_DECIMALS.test(digits)) {
    const isSmall = /^(?:g|ml)$/.test(unit.choices[0]) && unit.factor === 1;
    return Number(digits.replace(/[.,]/, isSmall ? '' : '.'));
  }
  // "93/7" and "16/20" grade beef and shrimp, and "10/3" is a day.
  const [, above, below] = digits.match(/(\d+)\/(\d+)/)?.map(Number) ?? [];
  const isNoFraction = above > 9 || (!unit && (above >= below || below > 4));
  return isNoFraction ? null : readNumber(digits, language);
};

const takeUnit = ({ take, attempt }) =>
  attempt(() => {
    const grammar = amountGrammar();
    take(grammar.ofUnit);
    const [, word, plural] = take(grammar.unit) ?? [];
    return word && { ...grammar.units.get(word), isPlural: Boolean(plural) };
  });

/** One number and its unit, if it has one. */
const takeMeasure = (cursor, language) => {
  const grammar = amountGrammar();
  const { take } = cursor;
  const spoon = grammar.units.get(take(grammar.leadingUnit)?.[1]);
  const [, below, above] = take(grammar.parts) ?? [];
  // Where spaces don't group thousands, "2 400g cans" is two cans.
  const count =
    !below &&
    ((!hasDecimalComma(language) && take(grammar.countBeforeSize)) || take(grammar.count));
  if (!(below || count) || take(grammar.inName)) return null;
  const [, digits, han, word] = count || [];
  const numberEnd = cursor.end;
  const halfBefore = take(grammar.andHalf);
  const unit = spoon ?? takeUnit(cursor);
  const half = halfBefore || (unit && take(grammar.andHalf)) ? 0.5 : 0;
  // 三 and 두 begin many names: only a counter shows that they count.
  if (!unit && (han || /^[가-힣ぁ-ゖ]/.test(word))) return null;
  const readTerm = (term) => Number(term) || readHanNumber(term);
  let number = grammar.numbers.get(word);
  if (below) number = readTerm(above) / readTerm(below);
  else if (digits) number = readDigits(digits, unit, language);
  else if (han) number = readHanNumber(han);
  const isWord = Boolean(han ?? word) && word !== '半分';
  // The 0 of "yaourt 0" is a part of its name.
  const isNone = digits === '0' && (unit || numberEnd === 1);
  return number || isNone ? { number: number + half, unit, numberEnd, isWord } : null;
};

/** The rest of "1 lb 4 oz", "1斤2两" or "1kg500", as a share of the first unit. */
const takeRemainder = (cursor, { number, unit }, language) => {
  const grammar = amountGrammar();
  const whole = unit?.choices[0];
  if (!SUBUNITS[whole] || !Number.isInteger(number)) return 0;
  const share = cursor.attempt(() => {
    const rest = cursor.take(grammar.and) && takeMeasure(cursor, language);
    if (rest?.unit?.choices[0] !== SUBUNITS[whole] || rest.unit.word === unit.word) return null;
    const { rate } = rateBetween({ unit: SUBUNITS[whole] }, { unit: whole });
    const part = (rest.number * rest.unit.factor * rate) / unit.factor;
    return part < 1 && part;
  });
  const decimals = !share && /^(?:kg|l)$/.test(whole) && cursor.take(grammar.decimals)?.[1];
  return share ?? (decimals ? Number(`0.${decimals.trim()}`) : 0);
};

/** What the first measure is multiplied by: "2 x 400 g", "3 14oz cans", "2 boxes of 6". */
const takeFactor = (cursor, first, leads, language) => {
  const grammar = amountGrammar();
  const { take, attempt } = cursor;
  const after = (pattern) => attempt(() => take(pattern) && takeMeasure(cursor, language));
  const takeContainer = () => attempt(() => [takeUnit(cursor)].find(isContainer));
  const factor = after(grammar.times) ?? (isContainer(first.unit) && after(grammar.ofCount));
  if (factor) return { ...factor, container: takeContainer() ?? first.unit };
  return attempt(() => {
    const size = !first.unit && after(grammar.open);
    if (!isSize(size?.unit)) return null;
    take(grammar.close);
    const container = takeContainer();
    return (leads || container) && { ...size, container };
  });
};

/** A unit that leads with no number: "dozen eggs", "gallon of milk", "pack of 6 eggs". */
const takeLoneUnit = (cursor, language) => {
  const grammar = amountGrammar();
  const unit = takeUnit(cursor);
  if (!unit || unit.isPlural || !/^[a-z]{3}/.test(unit.word)) return null;
  if (isContainer(unit)) {
    const contents = cursor.take(grammar.ofCount) && takeMeasure(cursor, language);
    return contents && { ...contents, container: unit };
  }
  const number = cursor.take(grammar.andHalf) ? 1.5 : 1;
  const isOne = unit.factor === 12 || (isSize(unit) && cursor.take(grammar.ofFood));
  return isOne && { number, unit, numberEnd: 0, isWord: true };
};

/** Reads the amount that starts at `start`, or gives null. */
const amountAt = (text, start, language) => {
  const grammar = amountGrammar();
  const cursor = cursorAt(text, start);
  const isMultiple = Boolean(cursor.take(grammar.times));
  const first =
    cursor.attempt(() => takeMeasure(cursor, language)) ??
    (start === 0 && takeLoneUnit(cursor, language));
  if (!first) return null;
  let { number, unit } = first;
  number += takeRemainder(cursor, first, language);
  const factor = takeFactor(cursor, first, start === 0, language);
  if (factor) {
    number *= factor.number;
    if (!isSize(unit))
      unit = factor.unit ?? (isContainer(unit) ? grammar.units.get('piece') : unit);
  } else if (!unit) cursor.take(grammar.times);
  // A "6 pack" is six things; "6 packs" are six packs.
  if (/^p(?:ac)?k$/.test(unit?.word) && !unit.isPlural && number >= SMALLEST_MULTIPACK) {
    unit = grammar.units.get('piece');
  }
  const isEach = Boolean(unit && cursor.take(grammar.each));
  const { container } = factor ?? first;
  return { ...first, number, unit, container, isEach, isMultiple, start, end: cursor.end };
};

/** "T45", "7up" and "Omega 3" hold a number that is no amount. */
const isLabel = (text, { start, end, unit, isMultiple }) => {
  if (isSize(unit)) return false;
  const around = text.slice(Math.max(start - 1, 0), end + 2);
  const isInWord = !unit && !isMultiple && /[a-z]\d|\d[a-z]{2}|\d-[a-z]/.test(around);
  return isInWord || amountGrammar().numbered.test(text.slice(0, start));
};

/** Everything in a line that reads as an amount: `{ number, unit, start, numberEnd, end }`. */
export const findAmounts = (line, language) => {
  const text = foldInPlace(line);
  const amounts = [];
  for (const { index } of text.matchAll(amountGrammar().start)) {
    const amount = !(index < amounts.at(-1)?.end) && amountAt(text, index, language);
    if (amount && !isLabel(text, amount)) amounts.push(amount);
  }
  return amounts;
};

/** Where a line says "some" or "少々", as `{ start, end }`; null if it doesn't. */
export const findVagueAmount = (line) => {
  const found = foldInPlace(line).match(amountGrammar().vague);
  return found && { start: found.index, end: found.index + found[0].length };
};
