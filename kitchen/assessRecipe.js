import { tidyAmount } from './amounts/units.js';
import { EMPTY_TALLY, addTallies, likeBonusOf, rankOf, scoreOf, tallyIngredient } from './score.js';
import { drawStock } from './stock/drawStock.js';
import { isBasic } from './vocabulary.js';

// A basic is never missing, but measured oil still comes off the bottle. Water comes from the tap.
const drawBasic = (ingredient, stock, left) => {
  const isDrawn = ingredient.amount !== null && ingredient.code !== 'water';
  return isDrawn ? drawStock(ingredient, stock.basics.get(ingredient.code) ?? [], left).draws : [];
};

const assessIngredient = (ingredient, stock, left) => {
  const bare = { ingredient, source: null, draws: [], lacking: ingredient.amount };
  if (isBasic(ingredient.code)) {
    return { ...bare, status: 'basic', draws: drawBasic(ingredient, stock, left) };
  }
  const sources = stock.covers.get(ingredient.code);
  if (!sources) {
    const spoiled = stock.spoiled.get(ingredient.code);
    return spoiled ? { ...bare, status: 'expired', spoiled } : { ...bare, status: 'missing' };
  }
  const { draws, lacking } = drawStock(ingredient, sources, left);
  const source = draws[0] ?? sources[0];
  const enough = source.relation === 'standIn' ? 'standIn' : 'stocked';
  return { ingredient, source, draws, lacking, status: lacking > 0 ? 'short' : enough };
};

const scaled = (ingredient, scale) =>
  scale === 1 || ingredient.amount === null
    ? ingredient
    : { ...ingredient, amount: tidyAmount(ingredient.amount * scale) };

/**
 * A recipe against the stock: a line for each ingredient, and the score that those same lines add
 * up to. Every card, reason, mark, deduction and list entry is read from this.
 * Pass one `left` map to several calls, and each meal finds what the ones before it left.
 */
export const assessRecipe = (recipe, stock, { like = 0, scale = 1, left = new Map() } = {}) => {
  const lines = recipe.ingredients.map((ingredient) =>
    assessIngredient(scaled(ingredient, scale), stock, left),
  );
  const tally = lines
    .filter(({ status }) => status !== 'basic')
    .map(({ ingredient, source }) => tallyIngredient(ingredient.optional, source))
    .reduce(addTallies, EMPTY_TALLY);
  const likeBonus = likeBonusOf(like);
  const toBuy = lines.filter(
    ({ ingredient, status }) =>
      !ingredient.optional && ['missing', 'expired', 'short'].includes(status),
  );
  return {
    recipe,
    lines,
    toBuy,
    tally,
    likeBonus,
    score: scoreOf(tally, likeBonus),
    rank: rankOf(tally, likeBonus),
  };
};
