import { findRecipes } from './findRecipes.js';
import { nearSpellings } from './nearSpellings.js';
import { readQuery } from './readQuery.js';

/**
 * The matching recipes, as a map to their `relevance`, best first; the ingredient `codes` that the
 * query accounts for; and `nearSpellings` if nothing matches. `language` only breaks ties.
 */
export const search = (index, { q, mode }, language) => {
  const read = (query) => ({ query, mode, language, terms: readQuery(query, language, index) });
  const reading = read(q);
  const found = findRecipes(index, reading);
  const hasResults = (query) => findRecipes(index, read(query)).relevance.size > 0;
  const isFruitless = found.relevance.size === 0 && reading.terms.length > 0;
  return { ...found, nearSpellings: isFruitless ? nearSpellings(index, reading, hasResults) : [] };
};
