import {
  LANGUAGES,
  dataKeyOf,
  describeIngredient,
  gramsPerUnit,
  marksOfIngredients,
} from '../../kitchen/index.js';

export const readIngredient = (line) => {
  const [code, amount, unit, flag] = line.split(' ');
  return {
    code,
    amount: amount ? Number(amount) : null,
    unit: unit ?? null,
    optional: flag === 'optional',
  };
};

const kcalOf = ({ code, amount, unit }) =>
  amount === null ? 0 : (amount * gramsPerUnit(unit, code) * describeIngredient(code).kcal) / 100;

/** A recipe from its entry in a file. Allergens, diets and energy come from the ingredients alone. */
export const buildRecipe = ({ id, entry }) => {
  const { category, cuisine, slots, moods, servings, minutes, colour, loved = false } = entry;
  const ingredients = entry.ingredients.map(readIngredient);
  const kcal = ingredients.reduce((sum, ingredient) => sum + kcalOf(ingredient), 0);
  const textIn = (language) => {
    const [title, ...steps] = entry[dataKeyOf(language)].trim().split('\n');
    return [language, { title, steps }];
  };
  return {
    id,
    category,
    cuisine,
    slots,
    moods,
    servings,
    minutes,
    colour,
    loved,
    ingredients,
    ...marksOfIngredients(ingredients.map(({ code }) => code)),
    kcalPerServing: Math.round(kcal / servings / 10) * 10,
    text: Object.fromEntries(LANGUAGES.map(textIn)),
  };
};
