import {
  afterOpening,
  daysLeftOf,
  describeIngredient,
  expiryAfterMove,
} from '@meal-planner/kitchen';
import { currentDay } from '../../store/clock';
import { currentTranslator } from '../../store/device';
import { addItems, editItem, removeItems } from '../../store/inventory';
import { closeSheet } from '../../store/sheet';
import { recordOf } from '../../store/tables';
import { showUndoToast } from '../../store/toast';
import { formatDueDay } from '../../utils/formatDay';
import { goTo } from '../../utils/navigate';
import { joinFacts } from '../../utils/wording';
import { askQuestion } from '../common/QuestionSheet';

const dayInWords = (t, day) => formatDueDay(day, t.language, currentDay());

const placeAndDate = (t, { location, expiresOn }) =>
  joinFacts([
    t(`places.${location}`),
    expiresOn && t('item.until', { day: dayInWords(t, expiresOn) }),
  ]);

export const addDrafts = async (drafts, source) => {
  const t = currentTranslator();
  const saved = await addItems(drafts, source);
  if (!saved) return null;
  const [first] = drafts;
  const message =
    drafts.length === 1
      ? t('inventory.added', { name: first.name, facts: placeAndDate(t, first) })
      : t('inventory.addedMany', { count: drafts.length });
  showUndoToast(message, saved);
  return saved;
};

/** Confirms a saved change to an item, with where it now is and until when. */
export const confirmChange = (saved) => {
  const t = currentTranslator();
  const [item] = saved.changes.inventory?.put ?? [];
  if (item)
    showUndoToast(t('item.changed', { name: item.name, facts: placeAndDate(t, item) }), saved);
};

export const deleteItem = async (id) => {
  const name = recordOf('inventory', id)?.name;
  const saved = name && (await removeItems([id]));
  if (saved) showUndoToast(currentTranslator()('item.deleted', { name }), saved);
  return saved;
};

// An estimate follows the change; a date that the cook set changes only if they agree.
const changeWithDate = (item, fields, proposed) => {
  const t = currentTranslator();
  const save = async (dated) => {
    const saved = await editItem(item.id, { ...fields, ...dated });
    if (!saved) return;
    closeSheet();
    confirmChange(saved);
  };
  if (proposed === item.expiresOn) return save({});
  const estimate = { expiresOn: proposed, expiryEstimated: true };
  if (item.expiryEstimated) return save(estimate);
  return askQuestion({
    title: t('item.newDateQuestion', { name: item.name }),
    answers: [
      { title: t('item.useDate', { day: dayInWords(t, proposed) }), run: () => save(estimate) },
      {
        title: item.expiresOn
          ? t('item.keepDate', { day: dayInWords(t, item.expiresOn) })
          : t('common.noDate'),
        kind: 'secondary',
        run: () => save({}),
      },
    ],
  });
};

export const moveItem = (item, location) =>
  changeWithDate(item, { location }, expiryAfterMove(item, location, currentDay()));

export const openItem = (item) => {
  const { location, expiresOn } = afterOpening(item, currentDay());
  return changeWithDate(item, { location, openedOn: currentDay() }, expiresOn);
};

/** False for what no recipe takes: an unknown food, leftovers, or household goods. */
export const isCookedWith = ({ ingredientCode: code }) =>
  code !== null && code !== 'leftovers' && describeIngredient(code)?.section !== 'household';

/** Whether to offer dishes for an item: never for one past its date. */
export const leadsToDishes = (item) => isCookedWith(item) && daysLeftOf(item, currentDay()) >= 0;

/** Only the food's code goes to Search, and so to the server: never the cook's name for it. */
export const findDishesWith = (code) => {
  closeSheet();
  goTo('Search', { code });
};
