import {
  LIMITS,
  SLOTS,
  dayOf,
  formatNumber,
  isDay,
  momentOf,
  readNumber,
  timeOf,
} from '@meal-planner/kitchen';
import { z } from 'zod';
import { currentDay } from './clock';
import { newMealOf, slotAt } from './meals';

export const MEAL_TYPES = ['home', 'out', 'other'];
export const MEAL_SLOTS = [...SLOTS, 'snack'];
const MOST_KCAL = 20_000;

export const blankMeal = () => newMealOf({ title: '', slot: slotAt(new Date()) });

export const formOfMeal = ({ type, slot, title, photoPath, kcal, eatenAt }, language) => ({
  type,
  slot,
  title,
  photoPath,
  kcal: kcal === null ? '' : formatNumber(kcal, language),
  day: dayOf(new Date(eatenAt)),
  time: timeOf(new Date(eatenAt)),
});

/** The rules of the form; each message is a locale key. */
export const mealFormSchema = (language) =>
  z.looseObject({
    title: z
      .string()
      .trim()
      .min(1, 'log.errors.noTitle')
      .max(LIMITS.nameLength, 'item.errors.longName'),
    kcal: z
      .string()
      .trim()
      .refine(
        (text) => text === '' || (readNumber(text, language) ?? Infinity) <= MOST_KCAL,
        'log.errors.calories',
      ),
    day: z
      .string('common.errors.noSuchDay')
      .refine(isDay, 'common.errors.noSuchDay')
      .refine((day) => day <= currentDay(), 'log.errors.future'),
    time: z.string('log.errors.time').regex(/^\d\d:\d\d$/, 'log.errors.time'),
  });

/** A meal's fields from valid values. An untouched time stays to the second, and keeps its order. */
export const readMealForm = ({ day, time, title, kcal, ...chosen }, meal, language) => {
  const before = formOfMeal(meal, language);
  const isSameTime = day === before.day && time === before.time;
  return {
    ...chosen,
    title: title.trim(),
    kcal: readNumber(kcal, language),
    eatenAt: isSameTime ? meal.eatenAt : momentOf(day, time).toISOString(),
  };
};
