import { dayOf } from '@meal-planner/kitchen';
import { randomUUID } from 'expo-crypto';
import { rememberLast } from '../utils/rememberLast';
import { commit } from './commit';
import { likeChanges } from './likes';
import { releasePhotos } from './photos';
import { recordOf, useRecords } from './tables';

const SLOT_ENDS = [
  ['breakfast', 11],
  ['lunch', 16],
  ['dinner', 24],
];

export const slotAt = (date) => SLOT_ENDS.find(([, end]) => date.getHours() < end)[0];

export const newMealOf = (fields) => ({
  id: randomUUID(),
  type: 'home',
  recipeId: null,
  photoPath: null,
  kcal: null,
  eatenAt: new Date().toISOString(),
  ...fields,
});

/** Saves a new meal, or with an `id` a change to one. */
export const saveMeal = (fields, id) =>
  commit(() => ({ meals: { put: [newMealOf({ ...recordOf('meals', id), ...fields })] } }));

export const deleteMeal = async (id) => {
  const { photoPath, recipeId } = recordOf('meals', id) ?? {};
  const saved = await commit(() => ({
    meals: { remove: [id] },
    ...(recipeId && likeChanges(recipeId, 'uncooked')),
  }));
  await releasePhotos([photoPath]);
  return saved;
};

/** By recipe id: how many `times` it was cooked, and the day it was last (`lastOn`). */
export const cookingHistoryOf = rememberLast((meals) => {
  const latest = new Map();
  for (const { recipeId, eatenAt } of meals) {
    if (!recipeId) continue;
    const { times = 0, lastAt = '' } = latest.get(recipeId) ?? {};
    latest.set(recipeId, { times: times + 1, lastAt: eatenAt > lastAt ? eatenAt : lastAt });
  }
  return new Map(
    [...latest].map(([id, { times, lastAt }]) => [id, { times, lastOn: dayOf(new Date(lastAt)) }]),
  );
});

export const useCookingHistory = () => cookingHistoryOf(useRecords('meals'));
