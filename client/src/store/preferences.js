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

export const addExclusions = ({ allergens = [], dislikes }) =>
  updatePreferences((current) => ({
    allergens: [...new Set([...current.allergens, ...allergens])],
    dislikes: [...new Set([...current.dislikes, ...dislikes])],
  }));

export const addTypedDislikes = (text, language) => addExclusions(readDislikes(text, language));

export const dropDislike = (dropped) =>
  updatePreferences(({ dislikes }) => ({
    dislikes: dislikes.filter((dislike) => dislike !== dropped),
  }));
