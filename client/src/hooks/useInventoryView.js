import { useCallback, useMemo, useState } from 'react';
import { countItems } from '../utils/narrowInventory';
import { useHeldValue } from './useHeldValue';
import { useIdleValue } from './useIdleValue';

const EVERYTHING = { place: 'all', band: null, text: '', ids: null };
// Rows that were redrawn between two keys would hold up the second, so they wait for a pause.
const TYPING_PAUSE_MS = 300;
const CLEARED_MS = 120;

/**
 * The `filter` on the inventory: a place, a band, text, or a tapped reminder's `reminded` ids.
 * `listingOf(segment)` gives what that segment's rows are drawn from.
 */
export const useInventoryView = (items, today, reminded) => {
  const [filter, setFilter] = useState(EVERYTHING);
  const [seenReminder, setSeenReminder] = useState();
  if (reminded !== seenReminder) {
    setSeenReminder(reminded);
    setFilter({ ...EVERYTHING, ids: reminded ?? null });
  }

  // The field and its offers answer a key first; the rows and counts follow. React's own deferring
  // won't do: FlashList drops its layouts as it renders, and throws if the old rows are measured
  // before that commits.
  const lagMs = filter.text ? TYPING_PAUSE_MS : CLEARED_MS;
  const areRowsBehind = (useIdleValue(filter.text, false, lagMs) ?? '') !== filter.text;
  const listed = useHeldValue(items, areRowsBehind);
  const { place, band, text, ids } = useHeldValue(filter, areRowsBehind);
  const usual = useMemo(() => ({ items: listed, today, band, ids }), [listed, today, band, ids]);
  // Only All looks for the text, so the other segments have nothing to redraw.
  const found = useMemo(() => text.trim() && { items: listed, today, text }, [listed, today, text]);

  const change = (fields) => setFilter((current) => ({ ...current, ids: null, ...fields }));
  return {
    filter,
    counts: useMemo(() => countItems(listed, place, today), [listed, place, today]),
    shownSegment: place,
    listingOf: (segment) => (segment === 'all' && found) || usual,
    showPlace: (place) => change({ place }),
    showBand: (band) => change({ band, text: '' }),
    showText: (text) => setFilter({ ...EVERYTHING, text }),
    restoreText: (text) =>
      setFilter((current) => (current.text ? current : { ...EVERYTHING, text })),
    showEverything: useCallback(() => setFilter(EVERYTHING), []),
  };
};
