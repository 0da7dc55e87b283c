import { currentTranslator } from '../../store/device';
import {
  clearBought,
  listPurchases,
  ownPurchaseOf,
  removeRow,
  stockBought,
} from '../../store/shopping';
import { showToast, showUndoToast } from '../../store/toast';
import { capitalised } from '../../utils/wording';

/** Lists a food `{ name, code, quantity, unit }`. Gives null if the save failed. */
export const listOwnFood = async (food) => {
  const t = currentTranslator();
  const name = capitalised(food.name);
  const saved = await listPurchases([ownPurchaseOf({ ...food, name })]);
  if (saved?.changes.shopping.put.length > 0) showUndoToast(t('list.added', { name }), saved);
  else if (saved) showToast(t('list.alreadyThere', { name }));
  return saved;
};

export const takeOffList = async (id, name) => {
  const saved = await removeRow(id);
  if (saved) showUndoToast(currentTranslator()('list.removed', { name }), saved);
};

const reporting = (save, key) => async () => {
  const saved = await save();
  const count = saved?.changes.shopping.remove.length;
  if (count > 0) showUndoToast(currentTranslator()(key, { count }), saved);
};

export const moveBoughtRows = reporting(stockBought, 'list.moved');

export const clearBoughtRows = reporting(clearBought, 'list.cleared');
