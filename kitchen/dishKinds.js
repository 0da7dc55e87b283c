import { categories, cuisines } from './data/dishKinds.js';
import { dataKeyOf } from './terms.js';

export const CATEGORIES = Object.keys(categories);
export const CUISINES = Object.keys(cuisines);

/** The shown name of a category or a cuisine. */
export const dishKindName = (code, language) =>
  (categories[code] ?? cuisines[code])[dataKeyOf(language)].split('|')[0];
