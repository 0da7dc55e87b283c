import { readdirSync } from 'node:fs';
import { z } from 'zod';
import { ALLERGENS, DIETS, LANGUAGES, PLACES, SECTIONS, dataKeyOf } from '../terms.js';

const FOLDER = new URL('../data/foods/', import.meta.url);
const NAME_KEYS = LANGUAGES.map(dataKeyOf);

const codes = z.array(z.string());
const daysByPlace = z.partialRecord(z.enum(PLACES), z.int().min(0));
const foodSchema = z
  .strictObject({
    parent: z.string(),
    contains: codes,
    standIns: codes,
    alsoMeans: codes,
    allergens: z.array(z.enum(ALLERGENS)),
    notFor: z.array(z.enum(DIETS)),
    freeOf: z.array(z.enum([...ALLERGENS, ...DIETS])),
    basic: z.literal(true),
    diluted: z.literal(true),
    section: z.enum(SECTIONS),
    place: z.enum(PLACES),
    unit: z.enum(['g', 'ml', 'piece', 'bunch', 'can', 'jar', 'bottle', 'pack']),
    art: z.string(),
    days: daysByPlace,
    opened: daysByPlace,
    kcal: z.number().min(0).max(902),
    grams: z.partialRecord(
      z.enum(['piece', 'cup', 'clove', 'slice', 'sheet', 'sprig', 'bunch', 'can']),
      z.number().positive(),
    ),
  })
  .partial()
  .extend(Object.fromEntries(NAME_KEYS.map((key) => [key, z.string().regex(/^[^|]+(\|[^|]+)*$/)])));

const readEntries = async () => {
  const files = readdirSync(FOLDER);
  const modules = await Promise.all(files.map((file) => import(new URL(file, FOLDER))));
  return files.flatMap((file, at) =>
    Object.entries(modules[at].default).map(([code, food]) => ({ file, code, food })),
  );
};

const sourcesOf = (food) => [food?.parent, ...(food?.contains ?? [])].filter(Boolean);

const isOwnSource = (code, foods) => {
  const reached = new Set(sourcesOf(foods[code]));
  for (const source of reached) sourcesOf(foods[source]).forEach((next) => reached.add(next));
  return reached.has(code);
};

function* faultsOfFood(code, foods) {
  const food = foods[code];
  if (!/^[a-z][a-z0-9_]*$/.test(code)) yield 'the code is not lower snake case';
  for (const { path, message } of foodSchema.safeParse(food).error?.issues ?? []) {
    yield `${path.join('.')}: ${message}`;
  }
  for (const other of [...sourcesOf(food), ...(food.standIns ?? []), ...(food.alsoMeans ?? [])]) {
    if (!foods[other]) yield `unknown code ${other}`;
  }
  if (isOwnSource(code, foods)) return yield 'it is its own parent or ingredient';

  const fieldOf = (field, from = food) =>
    from[field] ?? (foods[from.parent] && fieldOf(field, foods[from.parent]));
  const isFood = fieldOf('section') !== 'household';
  for (const field of ['section', 'place', 'unit', 'art', ...(isFood ? ['kcal'] : [])]) {
    if (fieldOf(field) === undefined) yield `no ${field}`;
  }
  if (isFood && fieldOf('days')?.[fieldOf('place')] === undefined) yield 'no days for its place';
}

/** Every `{ file, code, fault }` in the vocabulary's files. */
export const findVocabularyFaults = async () => {
  const entries = await readEntries();
  const foods = Object.fromEntries(entries.map(({ code, food }) => [code, food]));
  const owners = new Map();
  return entries.flatMap(({ file, code, food }) => {
    const faults = [...faultsOfFood(code, foods)];
    if (foods[code] !== food) faults.push('defined twice');
    for (const key of NAME_KEYS) {
      for (const name of food[key]?.toLowerCase().split('|') ?? []) {
        const owner = owners.get(`${key} ${name}`) ?? code;
        owners.set(`${key} ${name}`, owner);
        if (owner !== code) faults.push(`${key} name "${name}" is also ${owner}'s`);
      }
    }
    return faults.map((fault) => ({ file, code, fault }));
  });
};
