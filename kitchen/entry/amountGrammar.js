import {
  countedInNames,
  countedParts,
  eachWords,
  leadingUnits,
  numberWords,
  numberedInNames,
  sizeWords,
  unitWords,
  unitsInNames,
  vagueAmounts,
} from '../data/words/amounts.js';
import { anyOf, once, spellingsOf } from './patterns.js';
import { HAN_NUMBER, NUMBER } from './readNumber.js';

export const CONTAINERS = ['can', 'jar', 'bottle', 'pack'];

const TIMES = '[x×*]';
const ENDS_WORD = "(?![a-z'])";
const TERM = '[1-9一二三四五六八]';

const sticky = (pattern) => new RegExp(pattern, 'y');

export const isSize = (unit) => /^(?:k?g|m?l|lb|gal|(?:fl_)?oz)$/.test(unit?.choices[0]);
export const isContainer = (unit) => CONTAINERS.includes(unit?.choices[0]);

/** The words and patterns that amounts are made of, for folded text. */
export const amountGrammar = once(() => {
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
  const digits = `(${NUMBER})(?: ?(?:[-–~〜]|to|a|ou|o) ?${NUMBER})?`;
  const word = `(${anyOf(...Object.values(numberWords))})(?![a-z])`;
  const unit = `(?!${anyOf(unitsInNames)})(${anyOf(...unitWords.map(([, list]) => list))})`;
  const vague = anyOf(vagueAmounts);
  return {
    numbers,
    units,
    start: new RegExp(
      `${NUMBER}|${HAN_NUMBER}|[a-z]+|[가-힣]|ひと|ふた|${TIMES}|${anyOf(leadingUnits)}`,
      'g',
    ),
    count: sticky(`(?!1 demie?(?![a-z]))${digits}|(?!半分)(${HAN_NUMBER})|${word}`),
    countBeforeSize: sticky('(\\d\\d?)(?= (?!000)\\d{3})'),
    parts: sticky(`(${TERM})(?:分[の之]|분의) ?(${TERM})`),
    unit: sticky(`[ -]?${unit}(e?s)?(?:${ENDS_WORD}|(?=x ?\\d))\\.?`),
    leadingUnit: sticky(`(${anyOf(leadingUnits)}) ?`),
    ofUnit: sticky(` (?:of an?|of|de|${anyOf(sizeWords)})(?= )`),
    ofFood: sticky("(?= (?:of |de |d'))"),
    ofCount: sticky(' (?:of|de) (?=\\d)'),
    andHalf: sticky('半| 반(?![가-힣])| (?:and (?:a half|1/2|½)|et demie?|y medi[oa])(?![a-z])'),
    and: sticky(',? (?:(?:and|et|y) )?|'),
    decimals: sticky('(\\d{1,3}| \\d{3})(?=$|[ ,)])'),
    each: sticky(` ?(?!${anyOf(unitsInNames)})${anyOf(eachWords)}(?![a-z])`),
    times: sticky(` ?${TIMES}(?![a-z]) ?`),
    open: sticky(' ?\\(| (?=\\d)'),
    close: sticky('\\)'),
    inName: sticky(` ?[%°"]|(?:[ -]|(?![a-z]))${anyOf(countedInNames)}(?![a-z])`),
    numbered: new RegExp(`(?:^|[^a-z])${anyOf(numberedInNames)} ?$`),
    last: new RegExp(`^[ )\\].。]*(?:$|[,(]|${anyOf(sizeWords, countedParts)}(?:$|[,)]))`),
    vague: new RegExp(
      `^(?!一点[一二三四五六七八九](?:斤|公斤|千克|升))${vague}(?:(?<=')|(?![a-z]))|(?<![a-z])${vague}$`,
    ),
  };
});
