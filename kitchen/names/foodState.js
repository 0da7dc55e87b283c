import { FORMS } from '../data/words/foodRules.js';
import { MEALS, SOLD_ROASTED, STATE_WORDS } from '../data/words/states.js';
import { LIMITS, dataKeyOf } from '../terms.js';
import { lineageOf } from '../vocabulary.js';
import { among, isHousehold } from './foodGroups.js';
import { keysOf, lexiconOf, perLanguage } from './lexicon.js';
import { phrasesOf } from './phrases.js';
import { inForm } from './refineHead.js';
import { isLatin, languagesOf, unitsOf } from './spelling.js';

const STATES = Object.keys(STATE_WORDS);
const isSoldRoasted = among(SOLD_ROASTED);
const isCannedCooked = among('@pulses @preserves');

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

const phrasesIn = (text, language) => phrasesOf(unitsOf(text, language), text, lexiconOf(language));

/** 鯖水煮 is a can in Japanese, though it reads as cooked in Chinese. */
const isInForeignName = ({ key }, text, language) =>
  languagesOf(text)
    .filter((other) => other !== language)
    .flatMap((other) => phrasesIn(text, other))
    .some((phrase) => phrase.code && phrase.key !== key && phrase.key.includes(key));

const statesIn = (text, code, language) => {
  const states = statesByKey(language);
  const letters = unitsOf(text, language).reduce((all, { key }) => all + key, '');
  // Most names have no such word, and are spared the building of another language's lexicon.
  if (![...states.keys()].some((key) => letters.includes(key))) return [];
  const phrases = phrasesIn(text, language);
  if (phrases.length === 1 && phrases[0].code) return [];
  const roles = phrases.map(({ role }) => role);
  const isAsSold = (state, at) =>
    (state === 'roasted' && isSoldRoasted(code)) ||
    (state === 'cooked' && roles.includes('canned') && isCannedCooked(code)) ||
    // Pasta "para cocido" or "aux œufs frais" is dry.
    (state === 'cooked' && roles[at - 1] === 'for' && at === roles.length - 1) ||
    (state === 'fresh' && roles.slice(0, at).includes('with'));
  return phrases.flatMap((phrase, at) => {
    const state = states.get(phrase.key);
    const counts =
      state &&
      isMeant(phrase, phrases[at - 1], phrases[at + 1], language) &&
      !isAsSold(state, at) &&
      !isInForeignName(phrase, text, language);
    return counts ? state : [];
  });
};

/** The state of words/states.js that a name, in any language, gives the food `code`; or null. */
export const stateOf = (name, code) => {
  if (!name || isHousehold(code)) return null;
  const text = name.slice(0, LIMITS.nameLength);
  const named = languagesOf(text).flatMap((language) => statesIn(text, code, language));
  return STATES.find((state) => named.includes(state)) ?? null;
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
