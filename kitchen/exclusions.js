import { foldText } from './names/foldText.js';
import { ALLERGENS } from './terms.js';
import { describeIngredient, isKnownCode, originsOf, perFood } from './vocabulary.js';

// A trait is anything that a cook can exclude: `allergen:milk`, `diet:vegan`, `dislike:tomato`.
const traitsOf = ({ allergens = [], notFor = [], dislikes = [] }) => [
  ...allergens.map((allergen) => `allergen:${allergen}`),
  ...notFor.map((diet) => `diet:${diet}`),
  ...dislikes.map((code) => `dislike:${code}`),
];

// Avoiding celery covers the stock that is marked for it, though celery is not among its origins.
const FOOD_OF_ALLERGEN = {
  celery: 'celery',
  egg: 'egg',
  fish: 'fish',
  gluten: 'wheat_gluten',
  milk: 'dairy',
  mustard: 'mustard',
  peanuts: 'peanut',
  sesame: 'sesame_seeds',
  soy: 'soybeans',
};

export const traitsOfFood = perFood((code) => {
  const { allergens = [], notFor } = describeIngredient(code) ?? {};
  const marked = allergens.flatMap((allergen) => FOOD_OF_ALLERGEN[allergen] ?? []);
  return traitsOf({ allergens, notFor, dislikes: [...new Set([...originsOf(code), ...marked])] });
});

/** A recipe's allergens and broken diets, from all its ingredients, optional ones included. */
export const marksOfIngredients = (codes) => {
  const foods = codes.map(describeIngredient).filter(Boolean);
  return {
    allergens: ALLERGENS.filter((mark) => foods.some((food) => food.allergens.includes(mark))),
    notFor: [...new Set(foods.flatMap((food) => food.notFor))].sort(),
  };
};

/** What a cook's preferences rule out. A dislike is a food's code, or failing that their own words. */
export const exclusionsOf = ({ allergens = [], diet = 'none', dislikes = [] }) => {
  const notFor = diet === 'none' ? [] : [diet];
  // "Tuna" names the can, but whoever dislikes it means the fresh fish too.
  const codes = dislikes
    .filter(isKnownCode)
    .flatMap((code) => [code, ...describeIngredient(code).alsoMeans]);
  const traits = traitsOf({ allergens, notFor, dislikes: codes });
  const words = dislikes
    .filter((dislike) => !isKnownCode(dislike))
    .map(foldText)
    .filter(Boolean);
  const hasBanned = (held) => traits.some((trait) => held.includes(trait));
  const namesDislike = (text) =>
    words.length > 0 && words.some((word) => foldText(text).includes(word));

  return {
    traits,

    excludesFood: (code, name = '') => hasBanned(traitsOfFood(code)) || namesDislike(name),

    /** 'allergen', 'diet' or 'dislike', the gravest first; null for a recipe that may show. */
    causeAgainst: (recipe) => {
      // The server's marks count too: it may know foods that this release does not.
      const stated = traitsOf(recipe);
      const holds = (trait) =>
        stated.includes(trait) ||
        recipe.ingredients.some(({ code }) => traitsOfFood(code).includes(trait));
      const trait = traits.find(holds);
      if (trait) return trait.split(':')[0];
      const texts = [recipe.title, ...recipe.ingredients.map(({ name }) => name)];
      return texts.some(namesDislike) ? 'dislike' : null;
    },
  };
};
