import { lexiconOf } from '../names/lexicon.js';
import { readName } from '../names/matchIngredient.js';
import { unitsOf } from '../names/spelling.js';
import { amountGrammar, isSize } from './amountGrammar.js';
import { afterAmount, beforeAmount } from './cutLine.js';
import { findAmounts } from './findAmounts.js';
import { foldInPlace, once } from './patterns.js';

const MOST_BESIDE_A_SIZE = 24;

/** The food's name that runs over a stretch of a line and beyond it; undefined if there is none. */
export const nameAcross = (line, start, end, { phrases, language }) => {
  const [from, to] = [start, end].map((at) => unitsOf(line.slice(0, at), language).length);
  let at = 0;
  return phrases.find(({ code, size }) => {
    const begins = at;
    at += size;
    return code && begins < to && at > from && size > to - from;
  });
};

/** Whether the number belongs to a food's name: "7up", "quatre épices", "三つ葉". */
const isPartOfName = (line, { start, numberEnd, end, unit }, reading) => {
  // Japanese counts after the name, so a numeral joined to its front is a part of it: 八丁味噌.
  const isJapanese = reading.language === 'ja' || unit?.word === '丁';
  const isPrefix = start === 0 && /^[一二三四五六七八九十百千]/.test(line);
  if (isJapanese && isPrefix && /[^\sの]/.test(line.charAt(end))) return true;
  const name = nameAcross(line, start, numberEnd, reading);
  // A key has no signs: "2 milk" looks like "2% milk".
  const spellings = name ? lexiconOf(reading.language).entriesOf(name.key) : [];
  return spellings.some(({ spelling }) => !spelling.includes('%'));
};

/** The 玉 of "2 玉ねぎ" and the 단 of "2 단호박" are no units. In Chinese, 2根芹菜 does have one. */
const losesUnitToName = (line, { numberEnd, end, unit }, reading) =>
  unit && /[ぁ-ヺ가-힣]/.test(line) && numberEnd < end && nameAcross(line, end, end, reading);

/** An amount as its number alone. */
export const bareOf = (amount) => ({ ...amount, unit: null, end: amount.numberEnd });

/**
 * The amounts that a line gives, in its order. One leads or ends the line; in the middle, only digits
 * with a unit are one. Any others say more about the first: "2 cans tomatoes 400 g".
 */
export const pickAmounts = (line, language) => {
  const reading = once(() => readName(line, language));
  const isStated = ({ unit, isWord }) => unit && !isWord;
  const amounts = findAmounts(line, language).flatMap((amount) => {
    if (isStated(amount) && isSize(amount.unit)) return amount;
    if (isPartOfName(line, amount, reading())) return [];
    return losesUnitToName(line, amount, reading()) ? bareOf(amount) : amount;
  });
  const leads = (amount) => beforeAmount(line, amount) === '';
  const ends = (amount) =>
    (amount.unit || !amount.isWord) &&
    amountGrammar().last.test(foldInPlace(afterAmount(line, amount)));
  const main = amounts.find(leads) ?? amounts.find(isStated) ?? amounts.find(ends);
  const isBeside = (amount) =>
    amount.end <= main.start && /^[\s(（]*$/.test(line.slice(amount.end, main.start));
  const saysMore = (amount) =>
    amount.unit
      ? isStated(amount) || ends(amount) || isBeside(amount)
      : main.unit &&
        !amount.isWord &&
        amount.number <= MOST_BESIDE_A_SIZE &&
        (ends(amount) || isBeside(amount));
  return main ? amounts.filter((amount) => amount === main || saysMore(amount)) : [];
};
