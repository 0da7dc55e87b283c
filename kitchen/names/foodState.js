import { FORMS } from '../data/words/foodRules.js';
import { LASTING, MEALS, RAW_CUTS, STATE_WORDS } from '../data/words/states.js';
import { LIMITS, dataKeyOf } from '../terms.js';
import { lineageOf } from '../vocabulary.js';
import { among } from './foodGroups.js';
import { keysOf, lexiconOf, perLanguage } from './lexicon.js';
import { phrasesOf } from './phrases.js';
import { inForm } from './refineHead.js';
import { isLatin, languagesOf, unitsOf } from './spelling.js';

const STATES = Object.keys(STATE_WORDS);
const isSoldRoasted = among(`${LASTING} ${RAW_CUTS}`);
const isHousehold = among('@household');

const statesByKey = perLanguage(
  (language) =>
    new Map(
      STATES.flatMap((state) =>
        keysOf(STATE_WORDS[state][dataKeyOf(language)], language).map((key) => [key, state]),
      ),
    ),
);

/** Not so in "non cuit" or "焼き用", nor where one character is part of an unknown word: "生協". */
const isMeant = (phrase, before, after, language) => {
  if (before?.role === 'without' || after?.role === 'use') return false;
  const isInsideWord =
    (phrase.glued && before?.role === 'unknown') || (after?.glued && after.role === 'unknown');
  return isLatin(language) || phrase.size > 1 || !isInsideWord;
};

const keyOfUnits = (units) => units.map(({ key }) => key).join('');

const isFoodName = (text, language) =>
  lexiconOf(language).entriesOf(keyOfUnits(unitsOf(text, language)))[0]?.code;

const statesIn = (text, language) => {
  const states = statesByKey(language);
  const units = unitsOf(text, language);
  const letters = keyOfUnits(units);
  // Most names have no such word, and are spared the building of another language's lexicon.
  if (![...states.keys()].some((key) => letters.includes(key))) return [];
  const phrases = phrasesOf(units, text, lexiconOf(language));
  return phrases
    .filter((phrase, at) => isMeant(phrase, phrases[at - 1], phrases[at + 1], language))
    .flatMap(({ key }) => states.get(key) ?? []);
};

/** The state of words/states.js that a name, in any language, gives the food `code`; or null. */
export const stateOf = (name, code) => {
  if (!name || isHousehold(code)) return null;
  const text = name.slice(0, LIMITS.nameLength);
  const languages = languagesOf(text);
  const named = languages.flatMap((language) => statesIn(text, language));
  // 鯖水煮 is a can in Japanese, though it reads as cooked in Chinese.
  if (named.length === 0 || languages.some((language) => isFoodName(text, language))) return null;
  const applies = (state) => named.includes(state) && !(state === 'roasted' && isSoldRoasted(code));
  return STATES.find(applies) ?? null;
};

/** The code that a kitchen holds a food under: cooked pasta is leftovers, and no pasta to cook. */
export const stockCodeOf = (name, code) => {
  const meals = MEALS[stateOf(name, code)];
  if (!meals || (code && !among(meals)(code))) return code;
  const hasCookedForm = lineageOf(code).some((kind) => kind in FORMS.cooked.becomes);
  return hasCookedForm ? inForm(code, 'cooked') : 'leftovers';
};

/** The food that comes in a can of this one, which is itself where we know no other. */
export const cannedFormOf = (code) => inForm(code, 'canned') ?? code;
