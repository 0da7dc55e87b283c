import { byExpiry } from '@meal-planner/kitchen';
import { create } from 'zustand';

const NAMES = [
  'inventory',
  'announcements',
  'habits',
  'shopping',
  'meals',
  'plan',
  'weights',
  'recipes',
  'suggestions',
  'likes',
  'settings',
];

// The long tables are kept in the order that they show in: one change leaves little to sort.
const ORDERS = {
  inventory: byExpiry,
  meals: (a, b) => Number(a.eatenAt < b.eatenAt) - Number(a.eatenAt > b.eatenAt),
};

/** A zustand store for each table, holding its `records`. */
export const tables = Object.fromEntries(
  NAMES.map((name) => [name, create(() => ({ records: [] }))]),
);

/** Only for `commit.js`, which keeps the stores and the database in step. */
export const setRecords = (table, records) =>
  tables[table].setState({ records: ORDERS[table] ? records.sort(ORDERS[table]) : records });

export const useRecords = (table) => tables[table]((state) => state.records);

export const useRecord = (table, id) =>
  tables[table]((state) => state.records.find((record) => record.id === id));

export const recordsOf = (table) => tables[table].getState().records;

export const recordOf = (table, id) => recordsOf(table).find((record) => record.id === id);
