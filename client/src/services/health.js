// The `Health` interface, in its local version: sample figures stand for the phone's health store.
import { momentOf } from '@meal-planner/kitchen';

// The same for a day at every reading, and between 0 and 1.
const wobbleOf = (day) => Math.abs(1000 * Math.sin(Date.parse(day))) % 1;

const SAMPLES = {
  activeEnergy: (day) => Math.round(200 + 200 * wobbleOf(day)),
  weight: (day) => Math.round(700 + 8 * wobbleOf(day)) / 10,
};

/** The types are 'weight' (kg), 'activeEnergy' and 'dietaryEnergy' (kcal). */
export const Health = {
  givesSamples: true,

  /** Asks to 'read' or 'write' a type, and gives whether that is allowed. */
  permissions: async (access, type) => access === 'write' || type in SAMPLES,

  /** The readings `{ at, value }` of a type on the given days. */
  read: async (type, days) =>
    days.map((day) => ({ at: momentOf(day).toISOString(), value: SAMPLES[type](day) })),

  /**
   * `write(type, { put, remove })` puts readings `{ id, at, value }` and removes others by id.
   * With no health store behind it, the local version keeps nothing.
   */
  write: async () => {},
};
