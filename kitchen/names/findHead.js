import {
  BLENDED,
  CARRIERS,
  DISH_BASES,
  FLAVOURS,
  FORMS,
  PACKING,
  SHORT_HEADS,
} from '../data/words/foodRules.js';
import { originsOf } from '../vocabulary.js';
import { among, isHousehold, isKindOf } from './foodGroups.js';
import { isHeadFirst } from './phrases.js';
import { isLatin } from './spelling.js';

const isCarrier = among(CARRIERS);
const isFlavour = among(FLAVOURS);
const isDishBase = among(DISH_BASES);
const isBlended = among(BLENDED);
const isPacking = among(PACKING);
const takesUnknownPrefix = among(SHORT_HEADS);

export const isThing = ({ code, role }) => Boolean(code) || role === 'product';
const isWord = (phrase) => isThing(phrase) || phrase.role === 'unknown';

// What a word does to its neighbour: "no salt", "sugar free", "lemon flavour", "カレー用".
const NEIGHBOURS = {
  without: [1, 'absent'],
  free: [-1, 'absent'],
  flavour: [-1, 'tail'],
  use: [-1, 'absent'],
};
const BRACKETED = 100;
const TAILS = { with: 'tail', in: 'tail', for: 'absent' };

/** Gives each phrase its clause, and its `place`: in the main wording, in a tail, or ruled out. */
const placePhrases = (phrases) => {
  let state = { clause: 0, place: 'main' };
  let [outside, hasBegun] = [null, false];
  const placed = phrases.map((phrase, at) => {
    const { role } = phrase;
    // After a bracket, the wording goes on where it left off.
    if (role === 'open') [outside, state] = [outside ?? state, { ...state, clause: BRACKETED }];
    if (role === 'close') [outside, state] = [null, outside ?? state];
    if (role === 'pause' && hasBegun) state = { ...state, clause: state.clause + 1 };
    if (TAILS[role] && hasBegun) state = { ...state, place: TAILS[role] };
    hasBegun ||= isWord(phrase) || phrase.isPart;
    return { ...phrase, at, ...state };
  });
  for (const { role, at } of placed) {
    const [step, newPlace] = NEIGHBOURS[role] ?? [];
    const neighbour = step && placed[at + step];
    if (neighbour && (isWord(neighbour) || FORMS[neighbour.role])) neighbour.place = newPlace;
  }
  return placed;
};

/** "ハム" ends "グラハム" and "파" ends "소파": so short a name counts only as a word of its own. */
const isAccident = (phrase, before) =>
  phrase.glued &&
  before?.role === 'unknown' &&
  (phrase.size === 1 || /^[ぁ-ゖー]{2}$/.test(phrase.key)) &&
  !(phrase.code && takesUnknownPrefix(phrase.code));

const outranks = (other, head) => {
  if (head.role === 'product') return false;
  if (other.role === 'product') return isFlavour(head.code) || other.at > head.at;
  if (isHousehold(other.code) && other.size > 1) return !isHousehold(head.code);
  return isCarrier(other.code) && !isFlavour(other.code) && isFlavour(head.code);
};

const pickHead = (things, language) => {
  const inOrder = isHeadFirst(language) ? things : [...things].reverse();
  const firstClause = Math.min(...things.map(({ clause }) => clause));
  const head = inOrder.find(({ clause }) => clause === firstClause);
  const others = inOrder.filter((other) => other !== head);
  if (head.isPart) {
    const whole = others.find(({ code }) => code && isDishBase(code));
    if (whole) return whole;
  }
  // French and Spanish never put a flavour first; CJK does so only in a word of its own.
  if (isHeadFirst(language)) return head;
  const isApart = (other) => language === 'en' || other.at > head.at || !head.glued;
  return others.find((other) => isApart(other) && outranks(other, head)) ?? head;
};

/** An unknown word where the head should be may be the product itself: "lemon thingamajig". */
const isOvershadowed = (head, main, language) => {
  if (isCarrier(head.code)) return !isLatin(language) && isGluedToUnknown(head, main);
  return main.some(({ role, at, clause }) => {
    if (role !== 'unknown' || clause > head.clause) return false;
    if (clause < head.clause) return isFlavour(head.code) || isHeadFirst(language);
    if (isHeadFirst(language)) return at < head.at;
    if (at < head.at) return false;
    return language === 'en' || isFlavour(head.code) || isGluedToUnknown(head, main);
  });
};

const isGluedToUnknown = (head, main) => {
  const after = main.filter(({ at, clause }) => at > head.at && clause === head.clause);
  const end = after.findIndex(({ glued }) => !glued);
  return after.slice(0, end < 0 ? undefined : end).some(({ role }) => role === 'unknown');
};

const isJoined = (head, other, placed) =>
  Math.abs(other.at - head.at) === 2 && placed[(other.at + head.at) / 2].role === 'and';

/** "Rice and beans" and "poulet au curry" name dishes. */
const isMixture = (head, others, placed) =>
  others.some((other) => {
    if (!other.code) return isJoined(head, other, placed);
    if (isPacking(other.code) || originsOf(other.code).includes(head.code)) return false;
    if (other.place === 'tail') return isDishBase(head.code);
    const isAlike = isKindOf(head.code, other.code) || isBlended(head.code);
    return !isCarrier(head.code) && !isAlike && isJoined(head, other, placed);
  });

/** In "Chicken with Ginger Broth" the tail ends before the last word. */
const liftLateHead = (phrases) => {
  const things = phrases.filter(isThing);
  const [late, ...tail] = things.filter(({ place }) => place === 'tail').reverse();
  const isJoinedOn = phrases.some(({ role, at }) => role === 'and' && at === late?.at - 1);
  const lacksHead = things.every(({ place, code }) => place === 'tail' || isFlavour(code));
  if (tail.length > 0 && lacksHead && !isJoinedOn && isCarrier(late.code)) late.place = 'main';
};

/** The phrase that says what the thing is, and the rest that bear on it; null if that isn't clear. */
export const findHead = (phrases, language) => {
  const placed = placePhrases(phrases);
  const present = placed.filter(({ place }) => place !== 'absent');
  if (language === 'en') liftLateHead(present);
  const main = present.filter(({ place }) => place === 'main');
  const things = main.filter(
    (phrase) => isThing(phrase) && !isAccident(phrase, placed[phrase.at - 1]),
  );
  if (things.length === 0) return null;

  if (placed.some(({ role }) => role === 'nonfood')) {
    const goods = things.find(({ code }) => code && isHousehold(code));
    return goods ? { head: goods, rest: [] } : null;
  }
  const head = pickHead(things, language);
  const rest = present.filter((phrase) => phrase !== head);
  if (!head.code) return { head, rest };
  const isUnclear =
    isOvershadowed(head, main, language) || isMixture(head, rest.filter(isThing), placed);
  return isUnclear ? null : { head, rest };
};
