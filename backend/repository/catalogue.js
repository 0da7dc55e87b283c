import {
  MOODS,
  SLOTS,
  isBasic,
  rankOf,
  tallyIngredient,
  traitsOfFood,
} from '../../kitchen/index.js';
import { listUnder } from './positions.js';
import { buildRecipe } from './recipe.js';
import { readRecipeFiles } from './recipeFiles.js';

export const MISSING_RANK = rankOf(tallyIngredient(false));

const packed = (index) =>
  new Map([...index].map(([key, positions]) => [key, Uint32Array.from(positions)]));

/** Recipes with the indexes that ranking reads. An index lists recipes by their position. */
export const indexRecipes = (recipes) => {
  const [requiring, welcoming, byTrait, byOccasion] = [new Map(), new Map(), new Map(), new Map()];
  const requiredCounts = new Uint8Array(recipes.length);

  recipes.forEach(({ ingredients, slots, moods }, position) => {
    for (const { code, optional } of ingredients) {
      for (const trait of traitsOfFood(code)) listUnder(byTrait, trait, position);
      if (isBasic(code)) continue;
      listUnder(optional ? welcoming : requiring, code, position);
      if (!optional) requiredCounts[position] += 1;
    }
    for (const slot of slots) {
      for (const mood of [null, ...moods]) listUnder(byOccasion, `${slot} ${mood}`, position);
    }
  });

  const fitting = (slot) =>
    new Map(
      [null, ...MOODS].map((mood) => [
        mood,
        Uint32Array.from(byOccasion.get(`${slot} ${mood}`) ?? []),
      ]),
    );
  return {
    recipes,
    byId: new Map(recipes.map((recipe) => [recipe.id, recipe])),
    requiring: packed(requiring),
    welcoming: packed(welcoming),
    byTrait: packed(byTrait),
    bySlotAndMood: new Map(SLOTS.map((slot) => [slot, fitting(slot)])),
    requiredCounts,
    emptyKitchenRanks: Float64Array.from(requiredCounts, (count) => count * MISSING_RANK),
  };
};

export const loadCatalogue = () => indexRecipes(readRecipeFiles().map(buildRecipe));
