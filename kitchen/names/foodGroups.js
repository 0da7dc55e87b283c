import { foodGroups } from '../data/foods.js';
import { lineageOf } from '../vocabulary.js';

/**
 * A test of whether a food is among those that a rule lists. The list holds codes, which take in
 * their kinds, and whole files of the vocabulary, as in `@fruit`; `-code` makes an exception.
 */
export const among = (list) => {
  const terms = list.split(/\s+/);
  const groups = terms.filter((term) => term[0] === '@').map((term) => foodGroups[term.slice(1)]);
  return (code) => {
    const lineage = lineageOf(code);
    if (lineage.some((kind) => terms.includes(`-${kind}`))) return false;
    return groups.some((group) => code in group) || lineage.some((kind) => terms.includes(kind));
  };
};

export const isHousehold = among('@household');

export const isKindOf = (code, other) => code !== other && lineageOf(code).includes(other);
