import { foldText, ingredientCodes, namesOf } from '../../../kitchen/index.js';
import { isLatin } from '../../../kitchen/names/spelling.js';
import { namesIn } from './kinds.js';
import { bareTitle } from './titles.js';

const WORD = /\p{L}{2,}/gu;

/** Text as slips are counted in it: Hangul letter by letter, and kana apart from their marks. */
export const lettersOf = (text) => foldText(text).normalize('NFD');

/**
 * What a cook could have meant to type in one language, commonest first. Each spelling is
 * `{ letters, text, dishes, nameIn }`; `nameIn(language)` says it in another language.
 */
export const listSpellings = ({ recipes, dishKinds, broadKinds, foods }, language) => {
  const spellings = new Map();
  const add = (text, dishes, nameIn) => {
    const known = spellings.get(text);
    if (known) known.dishes += dishes;
    else spellings.set(text, { text, dishes, nameIn });
  };
  const addNames = (namesBy, dishes) => {
    const nameIn = (other) => namesBy(other)[0];
    for (const name of namesBy(language)) add(name.toLowerCase(), dishes, nameIn);
  };
  const dishesWith = (codes) => codes.reduce((sum, code) => sum + foods.dishesWith(code).length, 0);

  for (const { words, positions } of dishKinds) {
    addNames((other) => namesIn(words, other), positions.length);
  }
  for (const { words, codes } of broadKinds) {
    addNames((other) => namesIn(words, other), dishesWith(codes));
  }
  for (const code of ingredientCodes) {
    const dishes = dishesWith(foods.kindsOf(code)) || foods.servedBy(code).length;
    if (dishes > 0) addNames((other) => namesOf(code, other), dishes);
  }
  // "Peanut buter" is mended word by word.
  for (const { text, nameIn } of isLatin(language) ? [...spellings.values()] : []) {
    for (const word of text.match(WORD) ?? []) add(word, 0, nameIn);
  }
  for (const { text } of recipes) {
    const nameIn = (other) => bareTitle(text[other].title);
    add(nameIn(language).toLowerCase(), 1, nameIn);
    for (const word of text[language].title.toLowerCase().match(WORD) ?? []) {
      add(word, 1, (other) => (other === language ? word : nameIn(other)));
    }
  }

  const found = [...spellings.values()].sort((a, b) => b.dishes - a.dishes);
  const letters = lettersOf(found.map(({ text }) => text).join('|')).split('|');
  found.forEach((spelling, at) => (spelling.letters = letters[at]));
  return found;
};
