import { foldText } from '../../../kitchen/index.js';
import { among, isKindOf } from '../../../kitchen/names/foodGroups.js';
import { PRODUCTS, USUALLY } from '../../data/receipts/brands.js';
import { blur } from './mendCjk.js';

const SHORTEST_IN_A_RUN = 7;
const LEAST_SQUEEZED_LETTERS = 5;

// These borrow another product's name: "Oreo ice cream".
const takesBrandAsFlavour = among('@desserts @household cake coffee_creamer');

const plainly = (text) => blur(foldText(text)).replaceAll("'", '');

const asWord = (letters) => `(?<![a-z])${letters}s?(?![a-z])`;

/** A short Latin brand must be a word of its own. A long one may run into others, or lose its vowels. */
const patternOf = (brand) => {
  const letters = plainly(brand).replace(/ ?& ?/, ' & ').replaceAll(' ', '[ .-]?');
  const isShort = /^[ -~]+$/.test(brand) && brand.length < SHORTEST_IN_A_RUN;
  if (isShort) return new RegExp(asWord(letters));
  const stem = letters.replace(/s$/, '');
  const squeezed = stem.replace(/(?<=[a-z])[aeiou]/g, '').replace(/([a-z])\1/g, '$1$1?');
  const isTelling = new Set(squeezed.match(/[a-z]/g)).size >= LEAST_SQUEEZED_LETTERS;
  return new RegExp(stem + (isTelling ? `|${asWord(squeezed)}` : ''));
};

const finderOf = (list) => {
  const brands = Object.entries(list)
    .flatMap(([code, names]) => names.split('|').map((brand) => ({ code, brand })))
    .sort((a, b) => b.brand.length - a.brand.length)
    .map(({ code, brand }) => ({ code, pattern: patternOf(brand) }));
  return (line) => brands.find(({ pattern }) => pattern.test(line))?.code;
};

const [productIn, usualFoodIn] = [PRODUCTS, USUALLY].map(finderOf);

/** The food that a line's brand stands for, given the one that its other words name, if any. */
export const brandedFood = (text, named) => {
  const line = plainly(text);
  const product = productIn(line);
  if (!named) return product ?? usualFoodIn(line) ?? null;
  return !product || isKindOf(named, product) || takesBrandAsFlavour(named) ? named : product;
};
