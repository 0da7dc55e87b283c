import { suggestionsRequest } from '../../kitchen/api.js';
import { suggest } from '../handler/suggest.js';
import { joinChunks, matchedCodesOf, recipeArrayChunks, sendJson } from './recipeJson.js';
import { requestLanguage } from './requestLanguage.js';

export const suggestionsRoute = async (app, { catalogue }) => {
  app.post('/suggestions', (request, reply) => {
    const day = new Date().toISOString().slice(0, 10);
    const { pages, covers } = suggest(catalogue, suggestionsRequest.parse(request.body), day);
    const language = requestLanguage(request);
    const matchesOf = (recipe) => ({ matchedCodes: matchedCodesOf(recipe, covers) });
    const slots = pages.flatMap(([slot, recipes], at) => [
      `${at > 0 ? ',' : ''}"${slot}":`,
      ...recipeArrayChunks(recipes, language, matchesOf),
    ]);
    sendJson(reply, joinChunks(['{"slots":{', ...slots, '}}']));
  });
};
