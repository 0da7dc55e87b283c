import {
  PLACES,
  daysLeftOf,
  expiryBand,
  foldText,
  foodName,
  lineageOf,
} from '@meal-planner/kitchen';

export const SEGMENTS = ['all', ...PLACES];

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

/** How many items each segment has, and how many of those in `place` are due or expired. */
export const countItems = (items, place, today) => {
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

export const narrowItems = (items, { place, band, text = '', ids }, today, language) => {
  const words = foldText(text).split(' ').filter(Boolean);
  return items.filter(
    (item) =>
      isIn(item, place) &&
      (!band || bandOf(item, today) === band) &&
      (!ids || ids.includes(item.id)) &&
      words.every((word) => searchTextOf(item, language).includes(word)),
  );
};
