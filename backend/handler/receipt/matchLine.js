import { matchIngredient } from '../../../kitchen/index.js';
import { findHead } from '../../../kitchen/names/findHead.js';
import { among } from '../../../kitchen/names/foodGroups.js';
import { lexiconOf } from '../../../kitchen/names/lexicon.js';
import { readName } from '../../../kitchen/names/matchIngredient.js';
import { isHeadFirst } from '../../../kitchen/names/phrases.js';
import { refineHead } from '../../../kitchen/names/refineHead.js';
import { isLatin } from '../../../kitchen/names/spelling.js';
import {
  ESSENCES,
  FILLINGS,
  FLAVOURS,
  FLESH,
  MAINS,
  SEASONINGS,
} from '../../data/receipts/foodRoles.js';
import { tillLexiconOf } from './tillLexicon.js';

const [isEssence, isFilling, isFlavour, isFlesh] = [ESSENCES, FILLINGS, FLAVOURS, FLESH].map(among);
const [isMain, isSeasoning, isFruit] = [MAINS, SEASONINGS, '@fruit'].map(among);

const DRINK_SIZE = /\d ?(?:ml|cl|l|ltr|fl ?oz)\b/i;
// Two syllables, in Latin letters or kana. Anything less may be a code or a stray mark.
const WHOLE_WORD = /^(?=.{5})[^aeiou]{0,3}(?:[aeiou]+[^aeiou]{1,3})+[aeiou]|^[ぁ-ゖー]{3}/;

const codeOf = (phrases, language) => {
  const found = findHead(phrases, language);
  return found && refineHead(found, lexiconOf(language));
};

/** Tills surround a food with brands and codes, so words that mean nothing get no say. */
const codeAmidNoise = ({ phrases, language }, printedIn) => {
  // A tiny name is often there by chance, above all one of another language: "pan", "the".
  const shortest = language === printedIn ? 2 : 4;
  const quiet = phrases.map((phrase) =>
    phrase.role === 'unknown' || (phrase.code && phrase.key.length < shortest)
      ? { ...phrase, code: undefined, role: 'plain' }
      : phrase,
  );
  const code = codeOf(quiet, language);
  const tail = quiet.findIndex(({ role }) => role === 'with');
  if (code || tail < 1) return code;
  // Beans with bacon are still beans, but chicken with anything is a dish.
  const bought = codeOf(quiet.slice(0, tail), language);
  return bought && !isFlesh(bought) ? bought : null;
};

/** English puts the head last, but its tills often don't: "almonds sea salt", "beef broccoli". */
const inTillOrder = (code, [first]) => {
  if (!first || first === code) return code;
  if (isSeasoning(code) && isMain(first)) return first;
  return isFlesh(first) && isFilling(code) ? null : code;
};

/** A flavour is no food if it comes by the litre, or an unknown word is in the head's place. */
const isOnlyFlavour = (code, { phrases, unknown, language }, text) => {
  const at = phrases.findIndex((phrase) => phrase.code === code);
  if (!isFlavour(code) || at < 0) return false;
  const { key, size } = phrases[at];
  if (isEssence(code) && size === 1 && unknown.length > 0) return true;
  // A flavour is never a plural.
  if (isLatin(language) && new RegExp(`${key}e?s\\b`).test(text)) return false;
  const head = phrases[at + (isHeadFirst(language) ? -1 : 1)];
  const isStrange = head?.role === 'unknown' && WHOLE_WORD.test(head.key);
  if (isStrange) return !isLatin(language) || !tillLexiconOf(language).isKnown(head.key);
  return isFruit(code) && DRINK_SIZE.test(text);
};

/** The `code` of a mended line's food or null, all the `foods` that it names, and its `language`. */
export const matchLine = (text, printedIn) => {
  const reading = readName(text.replaceAll('.', ' '), printedIn);
  const { phrases, language } = reading;
  const foods = phrases.map(({ code }) => code).filter(Boolean);
  // kitchen forgives typing slips, and a cut Latin word looks like one: "courget" is no "courge".
  const plain = isLatin(printedIn) ? null : matchIngredient(text, printedIn);
  const found = plain ?? codeAmidNoise(reading, printedIn);
  const code = found && language === 'en' ? inTillOrder(found, foods) : found;
  return { code: code && !isOnlyFlavour(code, reading, text) ? code : null, foods, language };
};
