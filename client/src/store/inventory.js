import { randomUUID } from 'expo-crypto';
import { commit } from './commit';
import { useDevice } from './device';
import { habitChanges } from './habits';
import { recordOf } from './tables';

export const newItemOf = (draft, source) => {
  const { name, ingredientCode, location, quantity, unit, initialQuantity } = draft;
  const { expiresOn, expiryEstimated, openedOn, remind } = draft;
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    name,
    ingredientCode,
    location,
    quantity,
    unit,
    initialQuantity,
    expiresOn,
    expiryEstimated,
    openedOn,
    remind,
    source,
    createdAt: now,
    updatedAt: now,
  };
};

export const revisedItem = (item, fields) => ({
  ...item,
  ...fields,
  updatedAt: new Date().toISOString(),
});

/** The changes that store drafts. `source` is 'manual', 'receipt' or 'list'. */
export const additionChanges = (drafts, source) => ({
  inventory: { put: drafts.map((draft) => newItemOf(draft, source)) },
  ...habitChanges(drafts, useDevice.getState().language, { isNew: true }),
});

export const addItems = (drafts, source = 'manual') =>
  commit(() => additionChanges(drafts, source));

export const editItem = (id, fields) =>
  commit(() => {
    const before = recordOf('inventory', id);
    if (!before) return {};
    const item = revisedItem(before, fields);
    const isCorrected = item.ingredientCode !== before.ingredientCode;
    return {
      inventory: { put: [item] },
      ...(isCorrected && habitChanges([item], useDevice.getState().language, { isNew: false })),
    };
  });

export const removeItems = (ids) => commit(() => ({ inventory: { remove: ids } }));
