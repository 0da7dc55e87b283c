import { daysLeftOf, expiryBand, foldText, foodName, lineageOf } from '@meal-planner/kitchen';
import { useCallback, useMemo, useState } from 'react';
import { useHeldValue } from './useHeldValue';
import { useLaggingValue } from './useLaggingValue';
import { useWords } from './useWords';

const EVERYTHING = { place: 'all', band: null, text: '', ids: null };

// An item answers to the cook's name for it, and to the food that it is ("cheese" finds cheddar).
const searchTexts = new WeakMap();
const searchTextOf = (item, language) => {
  if (searchTexts.get(item)?.language !== language) {
    const names = [
      item.name,
      ...lineageOf(item.ingredientCode).map((code) => foodName(code, language)),
    ];
    searchTexts.set(item, { language, text: foldText(names.join(' ')) });
  }
  return searchTexts.get(item).text;
};

const bandOf = (item, today) => expiryBand(daysLeftOf(item, today));
const isIn = (item, place) => place === 'all' || item.location === place;

const countItems = (items, place, today) => {
  const counts = {
    all: items.length,
    fridge: 0,
    freezer: 0,
    pantry: 0,
    within_2_days: 0,
    expired: 0,
  };
  for (const item of items) {
    counts[item.location] += 1;
    const band = isIn(item, place) && bandOf(item, today);
    if (band in counts) counts[band] += 1;
  }
  return counts;
};

const narrow = (items, { place, band, text, ids }, today, language) => {
  const words = foldText(text).split(' ').filter(Boolean);
  return items.filter(
    (item) =>
      isIn(item, place) &&
      (!band || bandOf(item, today) === band) &&
      (!ids || ids.includes(item.id)) &&
      words.every((word) => searchTextOf(item, language).includes(word)),
  );
};

/** The inventory, narrowed by place, band, text, or a tapped reminder's `reminded` ids. */
export const useInventoryView = (items, today, reminded) => {
  const { language } = useWords();
  const [filter, setFilter] = useState(EVERYTHING);
  const [seenReminder, setSeenReminder] = useState();
  if (reminded !== seenReminder) {
    setSeenReminder(reminded);
    setFilter({ ...EVERYTHING, ids: reminded ?? null });
  }

  // The field and its offers answer a key first; the rows follow.
  const areRowsBehind = useLaggingValue(filter.text) !== filter.text;
  const listed = useHeldValue(items, areRowsBehind);
  const applied = useHeldValue(filter, areRowsBehind);

  const change = (fields) => setFilter((current) => ({ ...current, ids: null, ...fields }));
  return {
    filter,
    applied,
    shown: useMemo(
      () => narrow(listed, applied, today, language),
      [listed, applied, today, language],
    ),
    counts: useMemo(() => countItems(items, filter.place, today), [items, filter.place, today]),
    showPlace: (place) => change({ place }),
    showBand: (band) => change({ band }),
    showText: (text) => change({ text }),
    showEverything: useCallback(() => setFilter(EVERYTHING), []),
  };
};
