import {
  byExpiry,
  daysLeftOf,
  expiryBand,
  foldText,
  foodName,
  lineageOf,
} from '@meal-planner/kitchen';
import { useCallback, useMemo, useState } from 'react';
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

const countRows = (rows, place) => {
  const counts = {
    all: rows.length,
    fridge: 0,
    freezer: 0,
    pantry: 0,
    within_2_days: 0,
    expired: 0,
  };
  for (const { item, band } of rows) {
    counts[item.location] += 1;
    if (band in counts && (place === 'all' || item.location === place)) counts[band] += 1;
  }
  return counts;
};

/** The inventory in expiry order, narrowed by place, band, text, or a tapped reminder's `reminded` ids. */
export const useInventoryView = (items, today, reminded) => {
  const { language } = useWords();
  const [filter, setFilter] = useState(EVERYTHING);
  const [seenReminder, setSeenReminder] = useState();
  if (reminded !== seenReminder) {
    setSeenReminder(reminded);
    setFilter({ ...EVERYTHING, ids: reminded ?? null });
  }

  const rows = useMemo(
    () =>
      [...items]
        .sort(byExpiry)
        .map((item) => ({ item, band: expiryBand(daysLeftOf(item, today)) })),
    [items, today],
  );
  // The field and its offers answer a key first; the list follows.
  const text = useLaggingValue(filter.text);
  const { place, band, ids } = filter;
  const shown = useMemo(() => {
    const words = foldText(text).split(' ').filter(Boolean);
    return rows
      .filter(
        (row) => (place === 'all' || row.item.location === place) && (!band || row.band === band),
      )
      .map(({ item }) => item)
      .filter(
        (item) =>
          (!ids || ids.includes(item.id)) &&
          words.every((word) => searchTextOf(item, language).includes(word)),
      );
  }, [rows, text, place, band, ids, language]);

  const change = (fields) => setFilter((current) => ({ ...current, ids: null, ...fields }));
  return {
    shown,
    filterKey: [text, place, band, ids].join(),
    state: { ...filter, counts: countRows(rows, filter.place) },
    showPlace: (place) => change({ place }),
    showBand: (band) => change({ band }),
    showText: (text) => change({ text }),
    showEverything: useCallback(() => setFilter(EVERYTHING), []),
  };
};
