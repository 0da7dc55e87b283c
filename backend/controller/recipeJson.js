import { LRUCache } from 'lru-cache';
import { LANGUAGES, dishKindName, foodName, formatAmount } from '../../kitchen/index.js';

const OVEN_HEAT = 120;
const openings = new Map(LANGUAGES.map((language) => [language, new LRUCache({ max: 2000 })]));

// Ovens are set in steps of 25°F; doneness is to the degree.
const withFahrenheit = (text) =>
  text.replace(/(\d+)°C/g, (celsius, degrees) => {
    const step = degrees >= OVEN_HEAT ? 25 : 1;
    return `${celsius} (${Math.round((degrees * 1.8 + 32) / step) * step}°F)`;
  });

const present = (recipe, language) => {
  const { id, allergens, notFor, kcalPerServing, servings, minutes, slots, moods } = recipe;
  const { title, steps } = recipe.text[language];
  return {
    id,
    title,
    category: dishKindName(recipe.category, language),
    cuisine: dishKindName(recipe.cuisine, language),
    imageUrl: `/pictures/${id}.webp`,
    ingredients: recipe.ingredients.map((ingredient) => ({
      name: foodName(ingredient.code, language),
      measure: formatAmount(ingredient.amount, ingredient.unit, language),
      ...ingredient,
    })),
    instructions: language === 'en' ? withFahrenheit(steps.join('\n')) : steps.join('\n'),
    allergens,
    notFor,
    kcalPerServing,
    servings,
    minutes,
    slots,
    moods,
  };
};

const openingOf = (recipe, language) => {
  const known = openings.get(language);
  let opening = known.get(recipe);
  if (!opening) {
    opening = Buffer.from(`${JSON.stringify(present(recipe, language)).slice(0, -1)},`);
    known.set(recipe, opening);
  }
  return opening;
};

/**
 * A JSON array of recipes, as chunks for `joinChunks`. Each recipe is serialised once; only
 * `fieldsOf(recipe)`, which differs between replies, is added each time.
 */
export const recipeArrayChunks = (recipes, language, fieldsOf) => [
  '[',
  ...recipes.flatMap((recipe, at) => [
    openingOf(recipe, language),
    JSON.stringify(fieldsOf(recipe)).slice(1) + (at < recipes.length - 1 ? ',' : ''),
  ]),
  ']',
];

/** Those of a recipe's ingredients that are among `codes`, a set or a map. */
export const matchedCodesOf = ({ ingredients }, codes) =>
  ingredients.map(({ code }) => code).filter((code) => codes.has(code));

export const joinChunks = (chunks) =>
  Buffer.concat(chunks.map((chunk) => (typeof chunk === 'string' ? Buffer.from(chunk) : chunk)));

export const sendJson = (reply, bytes) =>
  reply
    .type('application/json; charset=utf-8')
    .header('x-content-type-options', 'nosniff')
    .send(bytes);
