import { daysBetween } from '@meal-planner/kitchen';
import { formatDay } from './formatDay';
import { capitalised } from './wording';

const NEAR_DAYS = ['log.today', 'log.yesterday'];

export const mealSlotName = (t, slot) => t(slot === 'snack' ? 'log.snack' : `slots.${slot}`);

export const loggedDayInWords = (t, day, today) => {
  const near = NEAR_DAYS[daysBetween(day, today)];
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return near ? t(near) : capitalised(formatDay(day, t.language, isThisYear ? 'full' : 'year'));
};
