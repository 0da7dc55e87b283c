import { purchaseOfLine, purchasesFor } from '@meal-planner/kitchen';
import { currentTranslator } from '../../store/device';
import { draftOfOffer } from '../../store/drafts';
import { listPurchases } from '../../store/shopping';
import { currentStock } from '../../store/stock';
import { showToast, showUndoToast } from '../../store/toast';
import { ingredientName } from '../../utils/whyWording';
import { capitalised } from '../../utils/wording';
import { addDrafts } from '../inventory/itemActions';

/** Lists purchases under their names in today's language, and says how many were new. */
export const addToList = async (purchases) => {
  const t = currentTranslator();
  const saved = await listPurchases(
    purchases.map((purchase) => ({ ...purchase, name: capitalised(ingredientName(t, purchase)) })),
  );
  if (!saved) return;
  const count = saved.changes.shopping.put.length;
  if (count > 0) showUndoToast(t('recipe.listed', { count }), saved);
  else showToast(t(purchases.length > 0 ? 'recipe.alreadyListed' : 'why.noneMissing'));
};

export const listMissing = (recipe, scale) =>
  addToList(purchasesFor([{ recipe, scale, stock: currentStock() }]));

export const listIngredient = (recipe, line) => addToList([purchaseOfLine(recipe, line)]);

export const stockIngredient = (ingredient) => {
  const t = currentTranslator();
  return addDrafts([
    draftOfOffer({ name: ingredientName(t, ingredient), code: ingredient.code }, t.language),
  ]);
};
