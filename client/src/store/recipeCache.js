import { recordsOf } from './tables';

const MOST_CACHED = 240;

/** The changes that cache recipes. The oldest make room, but never one that is planned. */
export const cachingChanges = (recipes, language) => {
  const cachedAt = new Date().toISOString();
  const fresh = new Map(
    recipes.map((recipe) => [recipe.id, { id: recipe.id, language, recipe, cachedAt }]),
  );
  const planned = new Set(recordsOf('plan').map(({ recipeId }) => recipeId));
  const stale = recordsOf('recipes')
    .filter(({ id }) => !fresh.has(id) && !planned.has(id))
    .sort((a, b) => (a.cachedAt > b.cachedAt ? -1 : 1))
    .slice(Math.max(0, MOST_CACHED - fresh.size));
  return { recipes: { put: [...fresh.values()], remove: stale.map(({ id }) => id) } };
};
