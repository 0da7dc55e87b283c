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

/** A zustand store for each table, holding its `records`. Only `commit` changes them. */
export const tables = Object.fromEntries(
  NAMES.map((name) => [name, create(() => ({ records: [] }))]),
);

export const useRecords = (table) => tables[table]((state) => state.records);

export const useRecord = (table, id) =>
  tables[table]((state) => state.records.find((record) => record.id === id));

export const recordsOf = (table) => tables[table].getState().records;

export const recordOf = (table, id) => recordsOf(table).find((record) => record.id === id);
