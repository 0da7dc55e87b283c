import { priceWords } from '../data/words/amounts.js';
import { links, openings } from '../data/words/dates.js';
import { anyIn, anyOf, foldInPlace, once } from './patterns.js';

const SUM = '\\d+(?:[.,]\\d+)*';
const AT_END = '(?= ?(?:$|[,)]))';

const pricePattern = once(() => {
  const { before, after, leadIn, per, tax } = priceWords;
  const { since, ...due } = openings;
  const link = `[.: ]*(?:${anyOf(links)} ?)?`;
  const dated = [
    `${anyIn(due)}${link}[\\d.,: ]+`,
    // Latin words such as "frozen" end names too, so after them only a day and its month are a date.
    `${anyOf(since)}(?:(?<![a-z])[\\d.,: ]+|${link}\\d\\d?\\.(?:0\\d|1[0-2]))`,
  ].join('|');
  const sums = [
    `${anyOf(before)} ?${SUM}`,
    `${SUM}(?! [$€]\\d)(?:[万만천] ?\\d*)* ?${anyOf(after)}(?:\\d\\d(?!\\d| ?[a-z]))?(?![a-z가-힣])`,
    `\\d\\dp${AT_END}|\\d+[.,]\\d+块|\\d+块\\d${AT_END}`,
    // Two decimals and no unit are money, unless they are a quarter or a date: "DLC 10.01".
    `(?<= )\\d+[.,](?!25|75)\\d\\d$(?<!(?<![a-z])(?:${dated}))`,
  ];
  const lead = `(?<![a-z])${anyOf(leadIn, tax)} ?`;
  const rate = ` ?(?:${anyOf(per)} ?(?:100 ?g|kg|kilo|lb|pound|oz|l|斤|个|盒)|each|ea|piece)(?![a-z\\d])`;
  return new RegExp(`(?:${lead})?(?:${sums.join('|')})(?:${rate}| ?\\(?${anyOf(tax)}\\)?)?`, 'g');
});

/** Where a line gives prices, as `{ start, end }`: "$3.49", "198円", "à 2,50 € le kilo". */
export const findPrices = (line) =>
  Array.from(foldInPlace(line).matchAll(pricePattern()), ({ 0: price, index }) => ({
    start: index,
    end: index + price.length,
  }));
