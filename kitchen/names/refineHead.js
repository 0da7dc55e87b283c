import { BLENDS, FORMS, IMITATIONS, PACKED, PACKING } from '../data/words/foodRules.js';
import { describeIngredient, lineageOf } from '../vocabulary.js';
import { among, isKindOf } from './foodGroups.js';
import { isHeadFirst } from './phrases.js';

const isPacking = among(PACKING);
const isCheese = among('@cheese');
// "Cheese slices" are processed cheese only when no other cheese is named.
const isAnyCheese = (code) => code === 'cheese' || code === 'processed_cheese';
const isImitation = among(IMITATIONS);
const isPacked = among(PACKED);

const codeOfKey = (key, lexicon) => lexicon.entriesOf(key)[0]?.code;

/** Whether a phrase stands where the language puts a head, or in a clause of its own. */
const isBeyond = ({ at, clause }, head, { language }) =>
  clause !== head.clause || (isHeadFirst(language) ? at < head.at : at > head.at);

/** Finds a longer name whose words stand apart or are inverted: "Tomatoes, Diced", "豚肉(バラ)". */
const joinWords = (head, rest, lexicon) => {
  const near = rest
    .filter(({ key, place }) => key && place === 'main')
    .sort((a, b) => Math.abs(a.at - head.at) - Math.abs(b.at - head.at));
  const pairs = near.flatMap((first) =>
    near.filter(({ at }) => at === first.at + 1).map((second) => [first, second]),
  );
  for (const used of [...pairs, ...near.map((phrase) => [phrase])]) {
    const words = used.map(({ key }) => key).join('');
    const keys = [words + head.key, head.key + words];
    if (isHeadFirst(lexicon.language)) keys.reverse();
    // "Sauce Tomato" and "Butter, Peanut" turn round; "white eggs" and "cheese garlic" don't.
    const [{ code, role, isPart }] = used;
    const mayTurn = isBeyond(used[0], head, lexicon) || isPart || (!code && role !== 'plain');
    // The cut goes between the animal and 肉: 豚バラ肉.
    const asCut = head.key.replace(/(?=肉$|고기$)/, words);
    const key = [...keys.slice(0, mayTurn ? 2 : 1), ...(asCut === head.key ? [] : [asCut])].find(
      (joined) => codeOfKey(joined, lexicon),
    );
    if (key) {
      const longer = { ...head, key, code: codeOfKey(key, lexicon) };
      const left = rest.filter((phrase) => !used.includes(phrase));
      const isNews = longer.code !== head.code && !(head.code && isKindOf(head.code, longer.code));
      if (isNews) return joinWords(longer, left, lexicon);
    }
  }
  return { head, rest };
};

/** "Pasta penne", "ricotta cheese": of a food and its kind, the kind is meant. */
const narrow = (code, others) =>
  others.reduce((best, other) => {
    const isNarrower =
      isKindOf(other, best) || (isAnyCheese(best) && isCheese(other) && !isAnyCheese(other));
    return isNarrower ? other : best;
  }, code);

/** Some foods change with what is named beside them: "hazelnut milk" is no milk. */
const blend = (code, others) => {
  const rules = BLENDS[code] ?? [];
  const strangers = others.filter((other) => !lineageOf(code).includes(other));
  const rule = rules.find(([sources]) => strangers.some(among(sources)));
  return rule ? rule[1] : code;
};

const suits = (food, { lacks }) =>
  ![...food.allergens, ...food.notFor].includes(lacks) && lacks !== undefined;

/** The food as canned, dried, vegan and so on; null where that is a food that we don't know. */
export const inForm = (code, name) => {
  const form = FORMS[name];
  if (!code || suits(describeIngredient(code), form)) return code;
  if (Object.values(form.becomes).includes(code)) return code;
  const listed = lineageOf(code).find((kind) => form.becomes[kind]);
  if (listed) return form.becomes[listed];
  if (form.stays) return among(form.stays)(code) ? code : null;
  return form.spoils && among(form.spoils)(code) ? null : code;
};

const givesForm = (phrase, head, lexicon) => {
  const form = FORMS[phrase.role];
  if (!form || (phrase.place !== 'main' && !form.anywhere)) return false;
  return !form.asHead || isBeyond(phrase, head, lexicon);
};

/** The code that a head comes to, once the words around it are taken in. */
export const refineHead = (found, lexicon) => {
  const { head, rest } = joinWords(found.head, found.rest, lexicon);
  if (!head.code) return null;
  const codesOf = (phrases) => phrases.map(({ code }) => code).filter(Boolean);
  const main = rest.filter(({ place }) => place === 'main');
  const forms = rest.filter((phrase) => givesForm(phrase, head, lexicon)).map(({ role }) => role);
  // "Vegan cheddar" is one phrase, and still says something of the "slices" after it.
  if (codesOf(main).some(isImitation)) forms.push('vegan');
  const isInLiquid = rest.some(({ role }) => role === 'in') && codesOf(rest).some(isPacking);
  if (isInLiquid && isPacked(head.code)) forms.push('canned');
  const blended = blend(narrow(head.code, codesOf(main)), codesOf(rest));
  return forms.reduce(inForm, blended);
};
