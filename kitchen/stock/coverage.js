import { EXPIRY_BANDS, QUANTITY_BANDS } from '../terms.js';
import { isBasic, lineageOf, listStandInUses, perFood } from '../vocabulary.js';

const CLOSENESS = { same: 0, kind: 0, parent: 1, standIn: 2 };

let standInUses;

/** The ingredients that a food can serve as, each `{ need, relation, basic }`. */
export const needsServedBy = perFood((code) => {
  standInUses ??= listStandInUses();
  const relations = new Map();
  const lineage = lineageOf(code);
  for (const kind of lineage) relations.set(kind, kind === code ? 'same' : 'kind');
  for (const kind of lineage) {
    for (const need of standInUses.get(kind) ?? []) {
      const isParent = lineageOf(need).includes(kind);
      // Plain chicken will do for thighs; wings, though they are chicken too, will not.
      if (relations.has(need) || (isParent && kind !== code)) continue;
      relations.set(need, isParent ? 'parent' : 'standIn');
    }
  }
  return [...relations].map(([need, relation]) => ({ need, relation, basic: isBasic(need) }));
});

// Lower is used first: food about to go, then the closest food, the soonest, the most plentiful.
const turnOf = ({ expiry, quantity }, relation) =>
  (expiry === 'within_2_days' ? 0 : 1000) +
  CLOSENESS[relation] * 100 +
  EXPIRY_BANDS.indexOf(expiry) * 10 -
  QUANTITY_BANDS.indexOf(quantity);

/**
 * For each ingredient that the stock covers, its sources `{ entry, relation }`, the first to use
 * leading. An entry is `{ code, expiry, quantity }` in bands; expired ones cover nothing.
 * Basics are left out, as they never score; with `ofBasics`, only they are covered.
 */
export const coverNeeds = (entries, { ofBasics = false } = {}) => {
  const covers = new Map();
  for (const entry of entries) {
    if (entry.expiry === 'expired') continue;
    for (const { need, relation, basic } of needsServedBy(entry.code)) {
      if (basic !== ofBasics) continue;
      const source = { entry, relation, turn: turnOf(entry, relation) };
      const sources = covers.get(need);
      if (!sources) covers.set(need, [source]);
      else if (source.turn >= sources[0].turn) sources.push(source);
      else sources.unshift(source);
    }
  }
  return covers;
};
