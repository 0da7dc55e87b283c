import { categories, cuisines } from '../../../kitchen/data/dishKinds.js';
import { dataKeyOf, describeIngredient } from '../../../kitchen/index.js';
import { among } from '../../../kitchen/names/foodGroups.js';
import { broadKinds, diets, moods, regions, slots } from '../../data/searchWords.js';
import { positionsWhere } from '../positions.js';

const DISH_KINDS = [
  ['category', categories, (recipe, code) => recipe.category === code],
  ['cuisine', cuisines, (recipe, code) => recipe.cuisine === code],
  ['region', regions, (recipe, code) => regions[code].cuisines.split(' ').includes(recipe.cuisine)],
  ['slot', slots, (recipe, code) => recipe.slots.includes(code)],
  ['mood', moods, (recipe, code) => recipe.moods.includes(code)],
  ['diet', diets, (recipe, code) => !recipe.notFor.includes(code)],
];

export const namesIn = (words, language) => words[dataKeyOf(language)].split('|').filter(Boolean);

/** Every kind of dish that can be asked for, with its `words` and its recipes' `positions`. */
export const listDishKinds = (recipes) =>
  DISH_KINDS.flatMap(([facet, kinds, fits]) =>
    Object.entries(kinds).map(([code, words]) => ({
      facet,
      words,
      positions: positionsWhere(recipes, (recipe) => fits(recipe, code)),
    })),
  );

/** Every broad kind of food, with its `words` and those of the `codes` that it takes in. */
export const listBroadKinds = (codes) =>
  Object.values(broadKinds).map((words) => {
    const marks = words.marks?.split(' ');
    const isListed = words.among ? among(words.among) : () => true;
    const isMarked = ({ allergens, notFor }) =>
      !marks || [...allergens, ...notFor].some((mark) => marks.includes(mark));
    const marked = codes.filter((code) => isMarked(describeIngredient(code)));
    const listed = marked.filter(isListed);
    // "Without fish" rules out fish sauce too, though "fish" does not ask for it.
    return { words, codes: listed, traces: marks ? marked : listed };
  });
