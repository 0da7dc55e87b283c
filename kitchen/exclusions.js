import { dishesAmong, kindOfDislike } from './dishKinds.js';
import { foldText } from './names/foldText.js';
import { otherFoodsIn } from './names/otherFoods.js';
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

const MOST_NAMES_KEPT = 10_000;
const readings = new Map();

// The stock is surveyed after every change, so each name is read once.
const traitsInName = (name, code) => {
  if (readings.get(name)?.code !== code) {
    if (readings.size >= MOST_NAMES_KEPT) readings.clear();
    readings.set(name, { code, traits: otherFoodsIn(name, code).flatMap(traitsOfFood) });
  }
  return readings.get(name).traits;
};

// A short word is inside too many others to count there, and a plural finds its singular.
const testOfWord = (word) => {
  if (/^[a-z]{1,3}$/.test(word)) {
    const pattern = new RegExp(`\\b${word}s?\\b`);
    return (text) => pattern.test(text);
  }
  const singular = word.replace(/([a-z]{4})s$/, '$1');
  return (text) => text.includes(singular);
};

/** Whether a dislike is neither a food nor a kind of dish, so that only its words can be sought. */
export const isUnknownDislike = (dislike) => !isKnownCode(dislike) && !kindOfDislike(dislike);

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
  const wordTests = dislikes.filter(isUnknownDislike).map(foldText).filter(Boolean).map(testOfWord);
  const isAvoidedDish = dishesAmong(dislikes);
  const hasBanned = (held) => traits.some((trait) => held.includes(trait));
  const namesDislike = (text) => wordTests.some((isIn) => isIn(foldText(text)));
  const holdsBanned = (code, name) =>
    hasBanned(traitsOfFood(code)) ||
    (name !== '' && isKnownCode(code) && hasBanned(traitsInName(name, code)));

  return {
    traits,

    excludesFood: (code, name = '') =>
      (traits.length > 0 && holdsBanned(code, name)) || namesDislike(name),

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
      return isAvoidedDish(recipe) || texts.some(namesDislike) ? 'dislike' : null;
    },
  };
};
