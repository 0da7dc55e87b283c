import { useWords } from '../../hooks/useWords';
import { removeItems } from '../../store/inventory';
import { closeSheet, openSheet } from '../../store/sheet';
import { relistItems } from '../../store/shopping';
import { showUndoToast } from '../../store/toast';
import { listOf } from '../../utils/wording';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Words from '../common/Words';

/** `cause` is the saved change that used the items up: undoing the answer takes that back too. */
const UsedUpSheet = ({ items, cause, news, onAnswered }) => {
  const t = useWords();
  const names = listOf(
    t,
    items.map(({ name }) => name),
  );

  const answerWith = (save, message) => async () => {
    const saved = await save(items.map(({ id }) => id));
    if (!saved) return;
    closeSheet();
    showUndoToast(message, { undo: async () => (await saved.undo()) && cause?.undo() });
    onAnswered?.();
  };
  const undoCause = async () => (await cause.undo()) && closeSheet();

  return (
    <>
      {news && <Notice tone="good" icon="checkmark-circle" message={news} />}
      <Words variant="title">{t('item.usedUpQuestion')}</Words>
      <Words muted>{t('item.usedUpNames', { names })}</Words>
      <Button
        title={t('item.addToList')}
        icon="cart-outline"
        onPress={answerWith(relistItems, t('item.listed', { name: names }))}
      />
      <Button
        title={t('item.remove')}
        icon="trash-outline"
        kind="danger"
        onPress={answerWith(removeItems, t('item.deleted', { name: names }))}
      />
      {cause && <Button title={t('common.undo')} kind="quiet" onPress={undoCause} />}
    </>
  );
};

/** Asks once about the items that a saved change used up, under its `news`. False if there were none. */
export const askIfUsedUp = (saved, news) => {
  const items = saved.changes.inventory?.put.filter(({ quantity }) => quantity === 0) ?? [];
  if (items.length > 0) openSheet(UsedUpSheet, { items, cause: saved, news });
  return items.length > 0;
};

export default UsedUpSheet;
