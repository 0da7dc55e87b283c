import { PAGE_SIZE, SLOTS } from './terms.js';

/** Best first. Where no recipe uses anything in stock there is nothing to score: the order stands. */
export const inRankOrder = (assessments) =>
  assessments.some(({ tally }) => tally.matched > 0)
    ? [...assessments].sort((a, b) => b.rank - a.rank)
    : assessments;

/**
 * Each slot's `{ pick, alternatives }`, from its assessed candidates in the server's order.
 * `chosen` is the cook's own pick by slot. `resting` dishes (dismissed or just cooked) don't lead,
 * and no dish leads twice, so a slot may have alternatives and no pick.
 */
export const pickMeals = (candidates, { chosen = {}, resting = [] }) => {
  const ranked = Object.fromEntries(SLOTS.map((slot) => [slot, inRankOrder(candidates[slot])]));
  const picks = {};
  const isFree = ({ recipe }) =>
    !Object.values(picks).some((pick) => pick?.recipe.id === recipe.id);
  const isRested = ({ recipe }) => !resting.includes(recipe.id);

  for (const slot of SLOTS) {
    picks[slot] = ranked[slot].find((one) => one.recipe.id === chosen[slot] && isFree(one));
  }
  // A slot with a single dish goes first, or another slot could take it and leave this one empty.
  const roomOf = (slot) => Math.min(SLOTS.length, ranked[slot].filter(isRested).length);
  for (const slot of [...SLOTS].sort((a, b) => roomOf(a) - roomOf(b))) {
    picks[slot] ??= ranked[slot].find((one) => isRested(one) && isFree(one));
  }

  return Object.fromEntries(
    SLOTS.map((slot) => {
      const others = ranked[slot].filter(isFree);
      const alternatives = [...others.filter(isRested), ...others.filter((one) => !isRested(one))];
      return [
        slot,
        { pick: picks[slot] ?? null, alternatives: alternatives.slice(0, PAGE_SIZE - 1) },
      ];
    }),
  );
};
