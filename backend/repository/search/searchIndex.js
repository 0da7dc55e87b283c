import { perLanguage } from '../../../kitchen/names/lexicon.js';
import { buildDictionary } from './dictionary.js';
import { indexFoods } from './foods.js';
import { listBroadKinds, listDishKinds } from './kinds.js';
import { listSpellings } from './spellings.js';
import { indexTitles } from './titles.js';

/** All that search reads. A language's parts are built at their first use. */
export const buildSearchIndex = ({ recipes, byTrait }) => {
  const foods = indexFoods(recipes);
  const shared = {
    recipes,
    byTrait,
    foods,
    dishKinds: listDishKinds(recipes),
    broadKinds: listBroadKinds(foods.codes),
  };
  return {
    ...shared,
    dictionaryOf: perLanguage((language) => buildDictionary(shared, language)),
    titlesOf: perLanguage((language) => indexTitles(recipes, language)),
    spellingsOf: perLanguage((language) => listSpellings(shared, language)),
  };
};
