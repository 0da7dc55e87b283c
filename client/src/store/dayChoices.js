import { daysBetween } from '@meal-planner/kitchen';
import { currentDay } from './clock';
import { commit } from './commit';
import { likeChanges } from './likes';
import { defineSetting } from './settings';

const REST_DAYS = 2;
const NO_CHOICES = { date: null, chosen: {}, dismissed: [] };
const setting = defineSetting('dayChoices', NO_CHOICES);

const choicesOn = (today, stored) => (stored.date === today ? stored : NO_CHOICES);
const currentChoices = () => ({ ...choicesOn(currentDay(), setting.read()), date: currentDay() });

/** Today's own picks by slot (`chosen`), and the dishes set aside (`dismissed`). */
export const useDayChoices = (today) => choicesOn(today, setting.useValue());

/** The dishes that don't lead today: those set aside, and those cooked in the last two days. */
export const restingDishes = (dismissed, history, today) => [
  ...dismissed,
  ...[...history]
    .filter(([, { lastOn }]) => daysBetween(lastOn, today) <= REST_DAYS)
    .map(([id]) => id),
];

export const chooseDish = (slot, id) =>
  commit(() => {
    const choices = currentChoices();
    const dismissed = choices.dismissed.filter((other) => other !== id);
    return setting.changesFor({ ...choices, dismissed, chosen: { ...choices.chosen, [slot]: id } });
  });

/** The change that stops a dish from being the cook's own pick for any slot. */
export const unchooseChanges = (id, more = {}) => {
  const choices = currentChoices();
  const chosen = Object.fromEntries(
    Object.entries(choices.chosen).filter(([, other]) => other !== id),
  );
  return setting.changesFor({ ...choices, chosen, ...more });
};

export const dismissDish = (id) =>
  commit(() => ({
    ...unchooseChanges(id, { dismissed: [...currentChoices().dismissed, id] }),
    ...likeChanges(id, 'dismissed'),
  }));
