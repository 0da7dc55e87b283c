import { PAGE_SIZE, bandedStock, isKnownCode } from '@meal-planner/kitchen';
import { requestSuggestions } from '../services/api';

/** All that the server is told: codes and bands. A dislike in the cook's own words stays here. */
export const suggestionRequestOf = (
  stock,
  { diet, allergens, dislikes },
  { mood = null, readyOnly = false } = {},
) => ({
  ingredients: bandedStock(stock),
  mood,
  diet,
  allergens,
  dislikes: dislikes.filter(isKnownCode),
  maxMissing: readyOnly ? 0 : null,
});

/**
 * Walks the server's ranking for `slots`, until it ends or `wantsMore(slot, found, page)` says no.
 * Gives the recipes found, by slot; or null if a request failed.
 */
export const fetchSuggestionPages = async ({ request, slots, language, signal, wantsMore }) => {
  const found = Object.fromEntries(slots.map((slot) => [slot, []]));
  let open = slots;
  for (let page = 0; open.length > 0; page += 1) {
    const reply = await requestSuggestions({ ...request, slots: open, page }, language, signal);
    if (!reply.ok) return null;
    const unfinished = open.filter((slot) => {
      const fresh = (reply.data.slots[slot] ?? []).filter(
        ({ id }) => !found[slot].some((seen) => seen.id === id),
      );
      found[slot].push(...fresh);
      return fresh.length >= PAGE_SIZE;
    });
    open = unfinished.filter((slot) => wantsMore(slot, found, page));
  }
  return found;
};
