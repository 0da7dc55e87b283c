import { tidyAmount } from '../amounts/units.js';

/**
 * What cooking an assessed recipe takes from each item: `{ item, taken }`, in the item's unit.
 * `taken` is null where the amounts can't be compared, and the item is then left alone.
 */
export const deductionsOf = ({ lines }) => {
  const byItem = new Map();
  for (const { entry, taken } of lines.flatMap(({ draws }) => draws)) {
    const before = byItem.get(entry.item.id)?.taken ?? null;
    const total = taken === null ? before : tidyAmount((before ?? 0) + taken);
    byItem.set(entry.item.id, { item: entry.item, taken: total });
  }
  return [...byItem.values()];
};

export const quantityAfter = (item, taken) => Math.max(0, tidyAmount(item.quantity - taken));

export const quantityAtShare = (item, share) => tidyAmount(item.initialQuantity * share);
