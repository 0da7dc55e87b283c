import unitNames from '../data/unitNames.js';
import { dataKeyOf } from '../terms.js';
import { isCounted } from './units.js';

const FRACTIONS = { 0.25: '¼', 0.33: '⅓', 0.5: '½', 0.67: '⅔', 0.75: '¾' };
const SPOONED = ['tbsp', 'tsp', 'cup'];
const LARGER_UNITS = { g: 'kg', ml: 'l' };
const SMALLER_UNITS = { kg: 'g', l: 'ml' };

/** A number as it is typed in that language: no grouping, and a comma in French and Spanish. */
export const formatNumber = (number, language, decimals = 2) => {
  const text = String(Number(number.toFixed(decimals)));
  return language === 'fr' || language === 'es' ? text.replace('.', ',') : text;
};

const formatCount = (count, language) => {
  const whole = Math.floor(count);
  const fraction = FRACTIONS[Number((count - whole).toFixed(2))];
  return fraction ? `${whole || ''}${fraction}` : formatNumber(count, language, count < 1 ? 2 : 1);
};

const wordsOf = (unit, language, isPlural) => {
  const forms = unitNames[unit][dataKeyOf(language)].split('|');
  return isPlural ? forms.at(-1) : forms[0];
};

export const unitName = (unit, language) => wordsOf(unit, language, false).replace('#', '').trim();

/** "200 ml", "1,5 kg", "大さじ½". Empty where there is no amount. */
export const formatAmount = (amount, unit, language) => {
  if (amount === null || !unitNames[unit]) return '';
  if (amount >= 1000 && LARGER_UNITS[unit]) {
    return formatAmount(amount / 1000, LARGER_UNITS[unit], language);
  }
  if (amount > 0 && amount < 1 && SMALLER_UNITS[unit]) {
    return formatAmount(amount * 1000, SMALLER_UNITS[unit], language);
  }
  const number =
    isCounted(unit) || SPOONED.includes(unit)
      ? formatCount(amount, language)
      : formatNumber(amount, language, LARGER_UNITS[unit] && amount >= 10 ? 0 : 2);
  const isPlural = language === 'fr' ? amount >= 2 : amount > 1 || amount === 0;
  return wordsOf(unit, language, isPlural).replace('#', number);
};
