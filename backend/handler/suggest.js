import {
  PAGE_SIZE,
  coverNeeds,
  exclusionsOf,
  rankOf,
  tallyIngredient,
} from '../../kitchen/index.js';
import { MISSING_RANK } from '../repository/catalogue.js';
import { dailyOrderOf } from '../repository/dailyOrder.js';

const NONE = new Uint32Array(0);
const RULED_OUT = 255;

const addTo = (totals, positions, amount) => {
  for (let at = 0; at < positions.length; at += 1) totals[positions[at]] += amount;
};

// Starts from a kitchen with nothing in it, and visits only the recipes that each food improves.
const rankRecipes = (catalogue, covers) => {
  const ranks = catalogue.emptyKitchenRanks.slice();
  const missing = catalogue.requiredCounts.slice();
  let usesStock = false;
  for (const [need, [source]] of covers) {
    const requiring = catalogue.requiring.get(need) ?? NONE;
    const welcoming = catalogue.welcoming.get(need) ?? NONE;
    const gain = rankOf(tallyIngredient(false, source));
    addTo(ranks, requiring, gain - MISSING_RANK);
    addTo(ranks, welcoming, gain);
    addTo(missing, requiring, -1);
    usesStock ||= requiring.length + welcoming.length > 0;
  }
  return { ranks: usesStock ? ranks : ranks.fill(0), missing };
};

// Keeping the best few in order is quickest, until a late page makes them many.
const MOST_KEPT_IN_ORDER = 120;

const sortAll = (positions, count, { ranks, order, missing, mostMissing }) =>
  [...positions]
    .filter((position) => missing[position] <= mostMissing)
    .sort((a, b) => ranks[b] + order[b] - (ranks[a] + order[a]))
    .slice(0, count);

const takeBest = (positions, count, { ranks, order, missing, mostMissing }) => {
  const best = [];
  const keys = [];
  for (let at = 0; at < positions.length; at += 1) {
    const position = positions[at];
    if (missing[position] > mostMissing) continue;
    const key = ranks[position] + order[position];
    if (best.length === count && key <= keys[count - 1]) continue;
    let place = Math.min(best.length, count - 1);
    for (; place > 0 && keys[place - 1] < key; place -= 1) {
      keys[place] = keys[place - 1];
      best[place] = best[place - 1];
    }
    keys[place] = key;
    best[place] = position;
  }
  return best;
};

/** One page of each slot's ranking, and the ingredients that the stock covers. */
export const suggest = (catalogue, request, day) => {
  const { ingredients, slots, mood, maxMissing, page } = request;
  const exclusions = exclusionsOf(request);
  const covers = coverNeeds(ingredients.filter(({ code }) => !exclusions.excludesFood(code)));
  const { ranks, missing } = rankRecipes(catalogue, covers);
  for (const trait of exclusions.traits) {
    const positions = catalogue.byTrait.get(trait) ?? NONE;
    for (let at = 0; at < positions.length; at += 1) missing[positions[at]] = RULED_OUT;
  }

  const mostMissing = Math.min(maxMissing ?? Infinity, RULED_OUT - 1);
  const standings = { ranks, order: dailyOrderOf(catalogue, day), missing, mostMissing };
  const skipped = page * PAGE_SIZE;
  const pageOf = (slot) => {
    const fitting = catalogue.bySlotAndMood.get(slot).get(mood);
    if (skipped >= fitting.length) return [];
    const rank = skipped < MOST_KEPT_IN_ORDER ? takeBest : sortAll;
    return rank(fitting, skipped + PAGE_SIZE, standings)
      .slice(skipped)
      .map((position) => catalogue.recipes[position]);
  };
  return { pages: [...new Set(slots)].map((slot) => [slot, pageOf(slot)]), covers };
};
