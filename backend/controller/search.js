import { setImmediate as nextTurn } from 'node:timers/promises';
import { searchRequest } from '../../kitchen/api.js';
import { LANGUAGES } from '../../kitchen/index.js';
import { search } from '../handler/search/search.js';
import { buildSearchIndex } from '../repository/search/searchIndex.js';
import { sendCompressed } from './compression.js';
import { joinChunks, matchedCodesOf, recipeArrayChunks } from './recipeJson.js';
import { requestLanguage } from './requestLanguage.js';

// Once the server is listening, and a piece at a time, so that requests are answered in between.
const prepare = async (indexOf) => {
  await nextTurn();
  const index = indexOf();
  for (const build of [index.dictionaryOf, index.titlesOf, index.spellingsOf]) {
    for (const language of LANGUAGES) {
      await nextTurn();
      build(language);
    }
  }
};

export const searchRoute = async (app, { catalogue }) => {
  let built;
  const indexOf = () => (built ??= buildSearchIndex(catalogue));
  app.addHook('onListen', async () => void prepare(indexOf));

  app.get('/search', (request, reply) => {
    const language = requestLanguage(request);
    const query = searchRequest.parse(request.query);
    const { relevance, codes, nearSpellings } = search(indexOf(), query, language);
    const recipes = recipeArrayChunks([...relevance.keys()], language, (recipe) => ({
      matchedCodes: matchedCodesOf(recipe, codes),
      relevance: relevance.get(recipe),
    }));
    const ending = `,"nearSpellings":${JSON.stringify(nearSpellings)}}`;
    sendCompressed(request, reply, joinChunks(['{"recipes":', ...recipes, ending]));
  });
};
