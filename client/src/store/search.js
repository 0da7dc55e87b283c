import { requestSearch } from '../services/api';

/**
 * Splits the server's matches into those that may show, best first, and counts of the hidden.
 * Among equally good matches, the best fit to the kitchen leads.
 */
export const sortResults = (recipes, stock, assess) => {
  const hidden = { allergen: 0, diet: 0, dislike: 0 };
  const shown = [];
  for (const recipe of recipes) {
    const assessment = assess(recipe);
    if (assessment) shown.push(assessment);
    else hidden[stock.exclusions.causeAgainst(recipe)] += 1;
  }
  const fitOf = ({ rank }) => (stock.usable.length > 0 ? rank : 0);
  shown.sort((a, b) => b.recipe.relevance - a.recipe.relevance || fitOf(b) - fitOf(a));
  return { shown, hidden };
};

export const searchRecipes = (q, mode, language, signal) =>
  requestSearch({ q, mode }, language, signal);
