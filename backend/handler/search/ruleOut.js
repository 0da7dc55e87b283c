import { ALLERGEN_FOODS } from '../../../kitchen/data/dislikeWords.js';
import { describeIngredient } from '../../../kitchen/index.js';
import { findRuledOut } from '../../../kitchen/names/negation.js';

const isFood = ({ food, broadKind }) => Boolean(food || broadKind);
const isTaste = ({ broadKind }) => Boolean(broadKind?.words.isTaste);
const isAllergen = ({ food, broadKind }) =>
  ALLERGEN_FOODS.includes(food) || Boolean(broadKind?.words.marks);
const sectionOf = ({ food }) => describeIngredient(food)?.section;

const isAkin = (one, other) =>
  (isAllergen(one) && isAllergen(other)) || (one.food && sectionOf(one) === sectionOf(other));

const reachAmong =
  (terms) =>
  (term, { list, link, step }) => {
    const last = list.at(-1);
    // "No meat and quick" asks for something quick.
    if (!isFood(term))
      return link === 'and' && !isFood(last) && term.dishKind?.facet === last.dishKind?.facet;
    if (link === 'and') return step > 0 || !isTaste(term);
    // With no conjunction the list may have ended: "no egg pancakes", "salmon, dairy free".
    if (term.dishKind && !link) return false;
    // A lone food before a comma may be one of the app's chips: "egg, gluten free".
    const mayBeChip = link === 'pause' && list.length === 1 && term.food && term.script !== 'cjk';
    if (step < 0) return isAkin(term, last) && !mayBeChip;
    const followsWish = terms.slice(0, terms.indexOf(list[0])).some(({ role }) => !role);
    const goesOn = link && terms.slice(terms.indexOf(term)).some(({ role }) => role === 'and');
    return isAkin(term, last) || followsWish || goesOn;
  };

// The name "gluten-free pasta" would hide its "free" from the list in "egg and gluten-free pasta".
const withInnerNegation = (term, at, terms) =>
  terms[at - 1]?.role === 'and' && /_free_/.test(term.food)
    ? [{ isStub: true, food: 'wheat_gluten' }, { role: 'free' }, term]
    : [term];

/** Marks what "without" and "free" rule out; then the little words have done their job. */
export const ruleOut = (typed) => {
  const terms = typed.flatMap(withInnerNegation);
  // "Without fresh tomato" is about the tomato.
  const describesFood = (term, at) => term.isDescriptive && isFood(terms[at + 1] ?? {});
  const words = terms.filter((term, at) => term.role !== 'filler' && !describesFood(term, at));
  const ruledOut = findRuledOut(words, reachAmong(words));
  return terms
    .filter(
      (term, at) =>
        !term.role && !term.isStub && !(describesFood(term, at) && ruledOut.has(terms[at + 1])),
    )
    .map((term) => ({ ...term, isRuledOut: ruledOut.has(term) }));
};
