import { SLOTS, assessRecipe } from '@meal-planner/kitchen';

export const listIdOf = (slot, { mood, readyOnly }) =>
  `${slot} ${mood ?? 'any'}${readyOnly ? ' ready' : ''}`;

/** Gives a recipe's assessment, worked out once; or null where the cook's exclusions forbid it. */
export const createAssessor = (stock, likes) => {
  const known = new WeakMap();
  return (recipe) => {
    if (!known.has(recipe)) {
      const isAllowed = stock.exclusions.causeAgainst(recipe) === null;
      known.set(
        recipe,
        isAllowed ? assessRecipe(recipe, stock, { like: likes.get(recipe.id) }) : null,
      );
    }
    return known.get(recipe);
  };
};

export const suitsWish = (assessment, { readyOnly }) =>
  assessment !== null && (!readyOnly || assessment.toBuy.length === 0);

/**
 * Each slot's cached dishes that suit a wish `{ mood, readyOnly }`: the server's latest answer in
 * its order, then any other cached dish that fits. So a new wish, or no network, still has ideas.
 */
export const candidatesOf = ({ recipes, suggestions, language }, assess, wish) => {
  const translated = recipes.filter((cached) => cached.language === language);
  const pool = new Map(
    (translated.length > 0 ? translated : recipes).map(({ id, recipe }) => [id, recipe]),
  );
  const forSlot = (slot) => {
    const listed = suggestions.find(({ id }) => id === listIdOf(slot, wish))?.recipeIds ?? [];
    const fitting = [...pool.values()].filter(
      ({ slots, moods }) => slots.includes(slot) && (!wish.mood || moods.includes(wish.mood)),
    );
    return [...new Set([...listed.map((id) => pool.get(id)).filter(Boolean), ...fitting])]
      .map(assess)
      .filter((assessment) => suitsWish(assessment, wish));
  };
  return Object.fromEntries(SLOTS.map((slot) => [slot, forSlot(slot)]));
};

/** The wishes to try when one finds nothing, each with the setting that it shows to be in the way. */
export const looserWishes = ({ mood, readyOnly }) =>
  [
    mood && { blocker: 'mood', wish: { mood: null, readyOnly } },
    readyOnly && { blocker: 'readyOnly', wish: { mood, readyOnly: false } },
    mood && readyOnly && { blocker: 'both', wish: { mood: null, readyOnly: false } },
  ].filter(Boolean);
