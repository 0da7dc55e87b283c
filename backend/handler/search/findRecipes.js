import { LIMITS } from '../../../kitchen/index.js';
import { languagesOf } from '../../../kitchen/names/spelling.js';
import { positionsWhere } from '../../repository/positions.js';
import { keyOfName } from '../../repository/search/keys.js';
import { STRENGTH, matchTerm, ruledOutBy } from './matchTerm.js';

const TIERS_PER_TERM = STRENGTH.named + 1;
const TITLED = 1000;
const EXACT = 2000;

const isFood = ({ food, broadKind, isLabel }, mode) =>
  Boolean(food || broadKind) && !(isLabel && mode === 'category');

const identityOf = ({ food, keys }) => food ?? keys[0]?.[1];

/**
 * A dish must answer every kind and title word, and at least one food. Its standing is how many
 * terms it answers, then how well it answers its weakest; 0 is no match.
 */
const standingsOf = (matches, size) => {
  const hasFoods = matches.some(({ isFood }) => isFood);
  return new Uint16Array(size).map((_, position) => {
    let [answered, weakest, hasFood] = [0, STRENGTH.named, false];
    for (const { strengths, isFood, isOptional } of matches) {
      const strength = strengths[position];
      if (strength === 0 && !isOptional) return 0;
      if (strength === 0) continue;
      answered += 1;
      weakest = Math.min(weakest, strength);
      hasFood ||= isFood;
    }
    if (matches.length > 0 && (answered === 0 || hasFood !== hasFoods)) return 0;
    return answered * TIERS_PER_TERM + weakest;
  });
};

const dropPartialMatches = (standings, termCount) => {
  const complete = termCount * TIERS_PER_TERM;
  if (!standings.some((standing) => standing > complete)) return standings;
  return standings.map((standing) => (standing > complete ? standing : 0));
};

/** The dish that is called what was typed leads, then those with the whole phrase in their title. */
const liftTitles = (standings, { query, language, terms }, index) => {
  const isPhrase = terms.length > 1 && !query.includes(',');
  for (const each of languagesOf(query, language)) {
    const [titles, key] = [index.titlesOf(each), keyOfName(query, each)];
    for (const position of key ? titles.containing(key) : []) {
      if (titles.isCalled(position, key)) standings[position] = EXACT;
      else if (
        isPhrase &&
        (standings[position] > 0 || terms.every(({ script }) => script === 'cjk'))
      ) {
        standings[position] = Math.max(standings[position], TITLED);
      }
    }
  }
};

const inTiers = (standings, recipes) => {
  const found = positionsWhere(standings, Boolean);
  const tiers = [...new Set(found.map((position) => standings[position]))].sort((a, b) => a - b);
  return found
    .sort((a, b) => standings[b] - standings[a] || recipes[b].loved - recipes[a].loved)
    .slice(0, LIMITS.searchResults)
    .map((position) => [recipes[position], tiers.indexOf(standings[position]) + 1]);
};

/** Each matching recipe's relevance, best first, and the ingredients that the query accounts for. */
export const findRecipes = (index, reading) => {
  const { terms, mode } = reading;
  const distinct = (list) => [...new Map(list.map((term) => [identityOf(term), term])).values()];
  const known = terms.filter(({ isUnknown }) => !isUnknown);
  const matches = distinct(known.filter(({ isRuledOut }) => !isRuledOut)).map((term) => ({
    ...matchTerm(term, mode, index),
    isFood: isFood(term, mode),
    isOptional: isFood(term, mode) || term.isDescriptive,
  }));
  // In a list of foods, one that we don't know is one more that no dish has. Beside a single food
  // it is more likely a dish that we lack: "chicken vindaloo".
  const foodCount = mode === 'ingredient' ? matches.filter(({ isFood }) => isFood).length : 0;
  const isPassable = ({ isUnknown, standsApart }) =>
    !isUnknown || foodCount > (standsApart ? 0 : 1);
  const isUnderstood = known.length > 0 && terms.every(isPassable);

  const size = index.recipes.length;
  let standings = isUnderstood ? standingsOf(matches, size) : new Uint16Array(size);
  for (const term of distinct(known.filter(({ isRuledOut }) => isRuledOut))) {
    for (const position of ruledOutBy(term, index)) standings[position] = 0;
  }
  liftTitles(standings, reading, index);
  const namesADish = standings.includes(foodCount === matches.length ? EXACT : TITLED);
  if (mode === 'category' || namesADish) standings = dropPartialMatches(standings, matches.length);
  return {
    relevance: new Map(inTiers(standings, index.recipes)),
    codes: new Set(matches.flatMap(({ codes }) => codes)),
  };
};
