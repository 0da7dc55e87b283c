import { z } from 'zod';
import {
  CATEGORIES,
  CUISINES,
  LANGUAGES,
  MOODS,
  SLOTS,
  dataKeyOf,
  foldText,
  gramsPerUnit,
  isBasic,
  isKnownCode,
} from '../../kitchen/index.js';
import { buildRecipe, readIngredient } from '../repository/recipe.js';
import { findUnlistedFoods } from './unlistedFoods.js';

const KCAL = { least: 150, most: 1100, light: 600 };
const QUICK_MINUTES = 20;
const INGREDIENT =
  /^(salt|black_pepper|water)$|^[a-z0-9_]+ \d+(\.\d+)? (g|ml|piece|tbsp|tsp|clove|slice|sheet|sprig|pinch)( optional)?$/;

const entrySchema = z.strictObject({
  category: z.enum(CATEGORIES),
  cuisine: z.enum(CUISINES),
  slots: z.array(z.enum(SLOTS)).min(1),
  moods: z.array(z.enum(MOODS)).min(1),
  servings: z.int().min(1).max(12),
  minutes: z.int().min(1),
  colour: z.enum(['white', 'cream', 'golden', 'orange', 'red', 'brown', 'green', 'pink', 'purple']),
  loved: z.literal(true).optional(),
  ingredients: z.array(z.string().regex(INGREDIENT, 'Expected "code amount unit"')),
  ...Object.fromEntries(
    LANGUAGES.map((language) => [
      dataKeyOf(language),
      z.string().regex(/.\n.+\n./, 'Expected a title and steps'),
    ]),
  ),
});

const faultsOfForm = ({ id, entry }) => {
  if (!/^[a-z0-9]+(-[a-z0-9]+)*$/.test(id)) return ['the id is not in kebab case'];
  const { error } = entrySchema.safeParse(entry);
  if (error) return error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  return entry.ingredients
    .map(readIngredient)
    .filter(({ code }) => !isKnownCode(code))
    .map(({ code }) => `unknown code ${code}`);
};

const needsOf = ({ ingredients }) => ingredients.filter(({ code }) => !isBasic(code));

function* faultsOfIngredients(recipe) {
  const { ingredients, kcalPerServing: kcal, moods, minutes } = recipe;
  const needs = needsOf(recipe);
  const optionalCount = needs.filter(({ optional }) => optional).length;
  if (needs.length - optionalCount < 3) yield 'fewer than three ingredients besides basics';
  if (optionalCount > 2) yield 'more than two optional ingredients';
  if (new Set(ingredients.map(({ code }) => code)).size < ingredients.length)
    yield 'a code is listed twice';
  for (const { code, unit } of ingredients) {
    if (unit && !gramsPerUnit(unit, code))
      yield `the vocabulary has no weight for a ${unit} of ${code}`;
  }
  if (kcal < KCAL.least || kcal > KCAL.most) yield `${kcal} kcal a serving is implausible`;
  if (moods.includes('light') && kcal > KCAL.light) yield `${kcal} kcal a serving is not light`;
  if (moods.includes('quick') && minutes > QUICK_MINUTES) yield `${minutes} minutes is not quick`;
}

const figuresOf = (steps) => (steps.join(' ').match(/\d+(?:°C)?/g) ?? []).sort().join(' ');

function* faultsOfText(recipe) {
  const english = recipe.text.en.steps;
  for (const [language, { steps }] of Object.entries(recipe.text).slice(1)) {
    if (steps.length !== english.length) yield `${language} has another number of steps`;
    if (steps.some((step) => english.includes(step))) yield `${language} is not translated`;
    if (figuresOf(steps) !== figuresOf(english)) {
      yield `${language} has the figures ${figuresOf(steps)}, English ${figuresOf(english)}`;
    }
  }
  for (const food of findUnlistedFoods(recipe))
    yield `the steps name "${food}", which the list lacks`;
}

// Two recipes that share any one of these are the same dish.
const likenessesOf = (recipe) => [
  `id ${recipe.id}`,
  ...LANGUAGES.map((language) => `${language} title ${foldText(recipe.text[language].title)}`),
  `category and ingredients ${recipe.category} ${needsOf(recipe)
    .filter(({ optional }) => !optional)
    .map(({ code }) => code)
    .sort()}`,
];

/** Every `{ file, id, fault }` among the entries of the recipe files. */
export const findCatalogueFaults = (entries) => {
  const firstWith = new Map();
  return entries.flatMap(({ file, id, entry }) => {
    const faults = faultsOfForm({ id, entry });
    if (faults.length === 0) {
      const recipe = buildRecipe({ id, entry });
      faults.push(...faultsOfIngredients(recipe), ...faultsOfText(recipe));
      for (const likeness of likenessesOf(recipe)) {
        if (firstWith.has(likeness)) faults.push(`same as ${firstWith.get(likeness)}: ${likeness}`);
        else firstWith.set(likeness, `${id} in ${file}`);
      }
    }
    return faults.map((fault) => ({ file, id, fault }));
  });
};
