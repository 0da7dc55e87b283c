import {
  UNMEASURED,
  cannedFormOf,
  completeFood,
  foldText,
  matchIngredient,
  placeHintOf,
  readEntry,
  stockCodeOf,
  usualPlaceOf,
} from '@meal-planner/kitchen';
import { rememberLast } from '../utils/rememberLast';
import { recordsOf } from './tables';

// A habit is a name that the cook has entered: which food it is, where it goes, and how often.
const habitsById = rememberLast((records) => new Map(records.map((habit) => [habit.id, habit])));
const habitsByUse = rememberLast((records) => [...records].sort((a, b) => b.uses - a.uses));
const habitOf = (name) => habitsById(recordsOf('habits')).get(foldText(name));

const plainCodeOf = (name, language) => stockCodeOf(name, matchIngredient(name, language));

const correctedOr = (name, code) => {
  const habit = habitOf(name);
  return habit?.corrected ? habit.ingredientCode : stockCodeOf(name, code);
};

/** The food that a name stands for. The cook's own correction comes before the vocabulary. */
export const recogniseFood = (name, language) => correctedOr(name, matchIngredient(name, language));

/**
 * A typed line as `{ name, code, quantity, unit }`. `picked`, a `{ code, name }` that the cook
 * chose, takes the place of the line's own food; its name may be left out. With a `calendar`, its
 * dates are read too, as by `readEntry`.
 */
export const foodOfLine = (line, language, picked, calendar) => {
  const entry = readEntry(line, language, calendar);
  const name = picked?.name ?? entry.name ?? line.trim();
  if (!picked) return { ...entry, name, code: correctedOr(name, entry.code) };
  return { ...entry, name, code: entry.unit === 'can' ? cannedFormOf(picked.code) : picked.code };
};

export const placeFor = (name, code) => {
  const habit = habitOf(name);
  return (
    placeHintOf(name) ??
    (habit?.ingredientCode === code ? habit.location : usualPlaceOf(code, name))
  );
};

// "2 cans tomatoes" says nothing of what "tomatoes" are, or of where they go.
const isCannedByAmount = ({ name, ingredientCode: code, unit }, language) => {
  const named = recogniseFood(name, language);
  return unit !== UNMEASURED && code !== named && code === cannedFormOf(named);
};

/** The habits that new items teach. `isNew` is false for an edit, which only teaches corrections. */
export const habitChanges = (items, language, { isNew }) => {
  const taught = new Map();
  for (const item of items) {
    const { name, ingredientCode, location } = item;
    const corrected = ingredientCode !== plainCodeOf(name, language);
    if (isNew && corrected && isCannedByAmount(item, language)) continue;
    const id = foldText(name);
    const known = taught.get(id) ?? habitOf(name);
    taught.set(id, {
      id,
      name,
      ingredientCode,
      corrected,
      // One batch put by in the freezer says little about where the next one goes.
      location:
        isNew && location !== 'freezer'
          ? location
          : (known?.location ?? usualPlaceOf(ingredientCode, name)),
      uses: (known?.uses ?? 0) + Number(isNew),
    });
  }
  return { habits: { put: [...taught.values()] } };
};

/** Foods `{ name, code }` for what has been typed so far, the cook's own usual ones first. */
export const offerFoods = (text, language, most) => {
  const typed = foldText(text);
  const usual = [];
  for (const { id, name, ingredientCode } of habitsByUse(recordsOf('habits'))) {
    if (usual.length === (typed ? Math.ceil(most / 2) : most)) break;
    if (id.startsWith(typed) || id.includes(` ${typed}`))
      usual.push({ name, code: ingredientCode });
  }
  const isOffered = ({ name }) => usual.some((own) => foldText(own.name) === foldText(name));
  const known = typed ? completeFood(text, language, most).filter((food) => !isOffered(food)) : [];
  return [...usual, ...known].slice(0, most);
};
