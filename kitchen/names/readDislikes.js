import { ALLERGEN_FOODS } from '../data/dislikeWords.js';
import { CUISINES, kindOfFood } from '../dishKinds.js';
import { foodName } from '../vocabulary.js';
import { among } from './foodGroups.js';
import { matchIngredient, readName } from './matchIngredient.js';
import { isChance, scanFoods, tidyText } from './scanFoods.js';

// Whoever avoids stew or toast means the dish, not the can or the bread.
const isDishItself = among('@ready @bakery @desserts @snacks');
const STRAY_LETTER = /^[a-zà-ɏぁ-ー]$/i;
const HAN = /[\u3400-\u9fff]/;

/** Known bits of an unknown CJK word belong to it: the や of くさや, the ハム of グラハム. */
const isInUnknownWord = (terms, at, text) => {
  const [before, term, after] = [terms[at - 1], terms[at], terms[at + 1]];
  if (!term.isCjk || term.role === 'pause') return false;
  if (term.codes || term.kind) return isChance(term, before, text) && !HAN.test(text[term.start]);
  const isBit = (other) => !other || other.isUnknown || (other.size === 1 && !other.codes);
  const touching = [term.glued ? before : null, after?.glued ? after : null];
  const isSmall = term.size === 1 || term.isDescriptive;
  return isSmall && touching.some((other) => other?.isUnknown) && touching.every(isBit);
};

/** The terms, with each stretch of unknown ones made one. */
const joinUnknown = (terms, text) =>
  terms.reduce((joined, term, at) => {
    const last = joined.at(-1);
    if (!term.isUnknown && !isInUnknownWord(terms, at, text)) return [...joined, term];
    const goesOn = last?.isUnknown && last.isCjk === term.isCjk && (term.glued || !term.isCjk);
    const { start } = goesOn ? last : term;
    const word = { start, end: term.end, isCjk: term.isCjk, isUnknown: true };
    return [...(goesOn ? joined.slice(0, -1) : joined), word];
  }, []);

/** The runs of terms that no little word parts. */
const runsOf = (terms) => {
  const runs = [[]];
  for (const term of terms) {
    if (!term.role) runs.at(-1).push(term);
    else if (term.role !== 'filler') runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
};

const isModifier = ({ codes, kind, isDescriptive }) =>
  !codes && (isDescriptive || CUISINES.includes(kind));

const readUnknown = (words, language) => {
  if (STRAY_LETTER.test(words)) return [];
  const codes = words.split(' ').map((word) => matchIngredient(word, language));
  return [...codes.filter(Boolean), ...(codes.every(Boolean) ? [] : [words])];
};

const readTerm = ({ codes = [], kind, isUnknown, allergen }, words, language) => {
  if (isUnknown) return readUnknown(words, language);
  if (allergen || (!kind && codes.length > 0) || codes.some((code) => kindOfFood(code) === kind)) {
    return codes;
  }
  const isMeant = (code) => !isDishItself(code) || foodName(code, language) === words;
  return STRAY_LETTER.test(words) ? [] : [words, ...codes.filter(isMeant)];
};

/** In a list that only spaces part, "soy milk eggs" may well be three foods. */
const allergensIn = (words, language) => {
  const codes = words.split(' ').map((word) => scanFoods(word, language)[0]?.codes?.[0]);
  return codes.length > 1 && codes.every((code) => ALLERGEN_FOODS.includes(code)) ? codes : null;
};

const readRun = (run, text, language) => {
  const wordsOf = (first, last = first) => text.slice(first.start, last.end);
  const things = run.filter((term) => !isModifier(term));
  // A describing word counts only alone, as in "fried food". With a food it may name another.
  if (things.length === 0 && text[run[0].start - 1] === '(') return [];
  if (things.length === 0) return run.flatMap((term) => readTerm(term, wordsOf(term), language));
  const [{ isName, kind, isUnknown }] = things;
  if (things.length === 1 && run.length > 1 && (isUnknown || (isName && !kind))) {
    const words = wordsOf(run[0], run.at(-1));
    const whole = matchIngredient(words, language);
    if (whole) return [whole];
  }
  return things.flatMap(
    (term) =>
      (things.length > 1 && allergensIn(wordsOf(term), language)) ||
      readTerm(term, wordsOf(term), language),
  );
};

/** A digit or a dot parts a list, but not a name that has one: "5 spice", "E220", "red 40". */
const readAsOneName = (part, terms, language) => {
  if (!/[\d・]/.test(part)) return null;
  const [name, ...others] = readName(part, language).phrases;
  if (name?.code && others.length === 0) return [name.code];
  const isLabel = /^\s*[a-z]+[ -]?\d+[a-z]?\s*$/i.test(part);
  const namesFood = terms.some(({ codes, allergen, kind }) => codes || allergen || kind);
  return isLabel && !namesFood ? [part.trim()] : null;
};

/**
 * What a typed list to avoid comes to: `dislikes`, each a food's code or else the cook's own words;
 * and the `allergens` that it names. Every food that is named is avoided, even after "except".
 */
export const readDislikes = (typed, language) => {
  const text = tidyText(typed);
  // Each part may be in a language of its own.
  const parts = text.split(/[,;、。\n]/).map((part) => {
    const terms = joinUnknown(scanFoods(part, language), part);
    const dislikes =
      readAsOneName(part, terms, language) ??
      runsOf(terms).flatMap((run) => readRun(run, part, language));
    const allergens = terms.flatMap(({ allergen }) => allergen ?? []);
    return { allergens, dislikes };
  });
  const gather = (field) => parts.flatMap((part) => part[field]);
  return { allergens: gather('allergens'), dislikes: gather('dislikes') };
};
