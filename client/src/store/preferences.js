import { matchIngredient } from '@meal-planner/kitchen';
import { defineSetting } from './settings';

export const {
  read: currentPreferences,
  useValue: usePreferences,
  update: updatePreferences,
} = defineSetting('preferences', {
  allergens: [],
  diet: 'none',
  dislikes: [],
  reminderTime: '09:00',
  reminderLeadDays: 1,
});

export const addDislikes = (added) =>
  updatePreferences(({ dislikes }) => ({ dislikes: [...new Set([...dislikes, ...added])] }));

/** Each typed food is kept as its code, or in the cook's own words when we don't know it. */
export const addTypedDislikes = (text, language) =>
  addDislikes(
    text
      .split(/[,;，、\n]/)
      .map((words) => words.trim())
      .filter(Boolean)
      .map((words) => matchIngredient(words, language) ?? words),
  );

export const dropDislike = (dropped) =>
  updatePreferences(({ dislikes }) => ({
    dislikes: dislikes.filter((dislike) => dislike !== dropped),
  }));
