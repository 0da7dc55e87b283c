import { readDislikes } from '@meal-planner/kitchen';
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

export const addTypedDislikes = (text, language) => addDislikes(readDislikes(text, language));

export const dropDislike = (dropped) =>
  updatePreferences(({ dislikes }) => ({
    dislikes: dislikes.filter((dislike) => dislike !== dropped),
  }));
