import { isDay, momentOf, readWeight } from '@meal-planner/kitchen';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { currentDay } from './clock';
import { commitPaid } from './entitlement';

/** Reads the form's `{ kg, day }`. Its messages are locale keys. */
export const weightFormSchema = (language) =>
  z.object({
    kg: z
      .string()
      .transform((text) => readWeight(text, language))
      .refine((kg) => kg !== null, 'health.weight.errors.range'),
    day: z
      .string('common.errors.noSuchDay')
      .refine(isDay, 'common.errors.noSuchDay')
      .refine((day) => day <= currentDay(), 'health.weight.errors.future'),
  });

export const addWeight = ({ kg, day }) => {
  const measuredAt = (day === currentDay() ? new Date() : momentOf(day)).toISOString();
  return commitPaid(() => ({
    weights: { put: [{ id: randomUUID(), kg, measuredAt, source: 'manual' }] },
  }));
};

export const removeWeight = (id) => commitPaid(() => ({ weights: { remove: [id] } }));
