import { PAGE_SIZE, SLOTS, pickMeals } from '@meal-planner/kitchen';
import { create } from 'zustand';
import { listIdOf, looserWishes, suitsWish } from './candidates';
import { currentDay } from './clock';
import { commitCache } from './commit';
import { cachingChanges } from './recipeCache';
import { fetchSuggestionPages, suggestionRequestOf } from './suggestionPages';

// Alternatives are worth a few more pages; a pick is worth them all.
const PAGES_FOR_ALTERNATIVES = 3;
const FIRST_STATE = { wish: { mood: null, readyOnly: false }, isLoading: true, hasFailed: false };

export const useIdeas = create(() => FIRST_STATE);

export const changeWish = (fields) =>
  useIdeas.setState(({ wish }) => ({ wish: { ...wish, ...fields }, isLoading: true }));

let inFlight = null;

/** Forgets the wish, and drops any reply that is still to come. */
export const resetIdeas = () => {
  inFlight?.abort();
  useIdeas.setState(FIRST_STATE);
};

const fetchWish = async (
  wish,
  slots,
  { stock, preferences, language, assess, resting },
  signal,
) => {
  const usableOf = (recipes = []) =>
    recipes.map(assess).filter((assessment) => suitsWish(assessment, wish));
  const wantsMore = (slot, found, page) => {
    const candidates = Object.fromEntries(SLOTS.map((each) => [each, usableOf(found[each])]));
    const { pick, alternatives } = pickMeals(candidates, { resting })[slot];
    return !pick || (page + 1 < PAGES_FOR_ALTERNATIVES && alternatives.length < PAGE_SIZE - 1);
  };
  const request = suggestionRequestOf(stock, preferences, wish);
  const found = await fetchSuggestionPages({ request, slots, language, signal, wantsMore });
  return (
    found &&
    slots.map((slot) => ({
      slot,
      wish,
      recipes: usableOf(found[slot]).map(({ recipe }) => recipe),
    }))
  );
};

// For a slot with nothing, looser wishes are fetched too, to learn which setting is in the way.
const fetchLists = async (wish, cook, signal) => {
  const lists = [];
  let empty = SLOTS;
  for (const attempt of [wish, ...looserWishes(wish).map((looser) => looser.wish)]) {
    const fetched = await fetchWish(attempt, empty, cook, signal);
    if (!fetched) return null;
    lists.push(...fetched);
    empty = fetched.filter(({ recipes }) => recipes.length === 0).map(({ slot }) => slot);
  }
  return lists;
};

const listChanges = (lists, language) => ({
  ...cachingChanges(
    lists.flatMap(({ recipes }) => recipes),
    language,
  ),
  suggestions: {
    put: lists.map(({ slot, wish, recipes }) => ({
      id: listIdOf(slot, wish),
      date: currentDay(),
      slot,
      mood: wish.mood,
      recipeIds: recipes.map(({ id }) => id),
    })),
  },
});

/**
 * Asks the server again and caches its answer. A newer call cancels this one, so a late reply
 * changes nothing. `cook` is `{ stock, preferences, language, assess, resting }`.
 */
export const refreshIdeas = async (wish, cook) => {
  inFlight?.abort();
  inFlight = new AbortController();
  const { signal } = inFlight;
  useIdeas.setState({ isLoading: true });
  const lists = await fetchLists(wish, cook, signal);
  if (lists) await commitCache(() => (signal.aborted ? {} : listChanges(lists, cook.language)));
  if (!signal.aborted) useIdeas.setState({ isLoading: false, hasFailed: !lists });
};
