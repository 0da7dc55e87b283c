import { setImmediate as nextTurn } from 'node:timers/promises';
import { searchRequest } from '../../kitchen/api.js';
import { LANGUAGES } from '../../kitchen/index.js';
import { search } from '../handler/search/search.js';
import { buildSearchIndex } from '../repository/search/searchIndex.js';
import { sendCompressed } from './compression.js';
import { joinChunks, matchedCodesOf, recipeArrayChunks } from './recipeJson.js';
import { requestLanguage } from './requestLanguage.js';

// A piece at a time, so that requests are answered in between.
const prepare = async (index) => {
  for (const build of [index.dictionaryOf, index.titlesOf, index.spellingsOf]) {
    for (const language of LANGUAGES) {
      await nextTurn();
      build(language);
    }
  }
};

export const searchRoute = async (app, { catalogue }) => {
  const index = buildSearchIndex(catalogue);
  app.addHook('onListen', async () => void prepare(index));

  app.get('/search', (request, reply) => {
    const language = requestLanguage(request);
    const query = searchRequest.parse(request.query);
    const { relevance, codes, nearSpellings } = search(index, query, language);
    const recipes = recipeArrayChunks([...relevance.keys()], language, (recipe) => ({
      matchedCodes: matchedCodesOf(recipe, codes),
      relevance: relevance.get(recipe),
    }));
    const ending = `,"nearSpellings":${JSON.stringify(nearSpellings)}}`;
    return sendCompressed(request, reply, joinChunks(['{"recipes":', ...recipes, ending]));
  });
};
