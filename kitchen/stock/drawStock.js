import { UNMEASURED, rateBetween, tidyAmount } from '../amounts/units.js';
import { lineageOf, originsOf } from '../vocabulary.js';

// Onions and eggs vary in size: a gap this small in an estimate is no shortage.
const ESTIMATE_SLACK = 0.2;

const isMadeFrom = (food, source) =>
  originsOf(food).includes(source) && !lineageOf(food).includes(source);

const rateOf = ({ entry: { item, code }, relation }, need) => {
  if (need.amount === null || item.unit === UNMEASURED) return null;
  // Dry rice stands in for cooked, but not gram for gram.
  if (relation === 'standIn' && (isMadeFrom(need.code, code) || isMadeFrom(code, need.code)))
    return null;
  return rateBetween({ unit: item.unit, code }, need);
};

// The lead food's batches go first, soonest first; then the other sources in their turn.
const sortForUse = (sources) => {
  const turnOf = ({ entry, turn }) =>
    entry.code === sources[0].entry.code ? -100 : Math.round(turn / 10);
  const dueOf = ({ entry }) => entry.daysLeft ?? Number.MAX_SAFE_INTEGER;
  return [...sources].sort((a, b) => turnOf(a) - turnOf(b) || dueOf(a) - dueOf(b));
};

// Hundreds of recipes draw on the same onions.
const orders = new WeakMap();
const inOrderOfUse = (sources) => {
  if (sources.length < 2) return sources;
  return orders.get(sources) ?? orders.set(sources, sortForUse(sources)).get(sources);
};

/**
 * Takes a need `{ code, amount, unit }` from its sources. `left` holds, by item id, what earlier
 * draws have left, and is updated. A draw's `taken` is in the item's unit, or null where the
 * amounts can't be compared: such an item is trusted to be enough. `lacking` is in the need's unit.
 */
export const drawStock = (need, sources, left) => {
  const draws = [];
  let lacking = need.amount;
  let slack = 0;
  for (const source of inOrderOfUse(sources)) {
    const { item } = source.entry;
    const held = left.get(item.id) ?? item.quantity;
    if (held === 0) continue;
    const conversion = rateOf(source, need);
    if (!conversion) return { draws: [...draws, { ...source, taken: null }], lacking: 0 };

    const taken = Math.min(held, tidyAmount(lacking / conversion.rate));
    left.set(item.id, tidyAmount(held - taken));
    draws.push({ ...source, taken });
    lacking = taken < held ? 0 : tidyAmount(lacking - taken * conversion.rate);
    if (!conversion.exact) slack = need.amount * ESTIMATE_SLACK;
    if (lacking <= slack) return { draws, lacking: 0 };
  }
  return { draws, lacking };
};
