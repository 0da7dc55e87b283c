import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import * as fc from 'fast-check';
import { suggestionsReply, suggestionsRequest } from '../../kitchen/api.js';
import {
  ALLERGENS,
  DIETS,
  EXPIRY_BANDS,
  LANGUAGES,
  MOODS,
  PAGE_SIZE,
  QUANTITY_BANDS,
  SLOTS,
  assessRecipe,
  foodName,
  ingredientCodes,
  surveyStock,
} from '../../kitchen/index.js';
import { buildApp } from '../app.js';
import { suggest } from '../handler/suggest.js';
import { loadCatalogue } from '../repository/catalogue.js';

const DAY = '2027-03-01';
const catalogue = loadCatalogue();
const app = await buildApp({ catalogue });
after(() => app.close());

const post = (payload, headers) =>
  app.inject({ method: 'POST', url: '/suggestions', payload, headers });
const stocked = (code) => ({ code, quantity: 'plenty', expiry: 'later' });
const DINNER = { ingredients: ['egg', 'spinach'].map(stocked), slots: ['dinner'] };

const cookedCodes = catalogue.recipes.flatMap(({ ingredients }) =>
  ingredients.map(({ code }) => code),
);
const oneOf = (list) => fc.nat(list.length - 1).map((at) => list[at]);
const food = fc.oneof(oneOf(cookedCodes), oneOf(ingredientCodes));
const entry = fc.record({
  code: food,
  quantity: oneOf(QUANTITY_BANDS),
  expiry: oneOf(EXPIRY_BANDS),
});
const anyRequest = fc.record(
  {
    ingredients: fc.array(entry, { maxLength: 80, size: 'max' }),
    slots: fc.tuple(oneOf(SLOTS)),
    mood: fc.option(oneOf(MOODS), { freq: 2 }),
    diet: fc.oneof(fc.constant('none'), oneOf(DIETS)),
    allergens: fc.subarray(ALLERGENS, { maxLength: 2 }),
    dislikes: fc.array(food, { maxLength: 3 }),
    maxMissing: fc.option(fc.nat(6), { freq: 2 }),
  },
  { noNullPrototype: true },
);

const DATE_IN_BAND = {
  expired: '2027-02-28',
  within_2_days: '2027-03-03',
  within_7_days: '2027-03-08',
  later: '2027-03-09',
  none: null,
};
const itemInBands = ({ code, quantity, expiry }, at) => ({
  id: String(at),
  name: code,
  ingredientCode: code,
  createdAt: DAY,
  expiresOn: DATE_IN_BAND[expiry],
  quantity: { low: 1, some: 5, plenty: 10 }[quantity],
  initialQuantity: 10,
  unit: 'kg',
});

/** The slot's eligible recipes, each assessed on its own as the app does it. */
const assessEligible = (request) => {
  const { ingredients, slots, mood, maxMissing } = request;
  const stock = surveyStock(ingredients.map(itemInBands), request, DAY);
  const assessed = catalogue.recipes.map((recipe) => assessRecipe(recipe, stock));
  const eligible = assessed.filter(
    ({ recipe, tally }) =>
      recipe.slots.includes(slots[0]) &&
      (mood === null || recipe.moods.includes(mood)) &&
      tally.missing <= (maxMissing ?? Infinity) &&
      stock.exclusions.causeAgainst(recipe) === null,
  );
  return { eligible, usesStock: assessed.some(({ tally }) => tally.matched > 0) };
};

const pageOf = (request, page, day = DAY) =>
  suggest(catalogue, suggestionsRequest.parse({ ...request, page }), day).pages[0][1];

const walk = (request, day) => {
  const pages = [pageOf(request, 0, day)];
  while (pages.at(-1).length === PAGE_SIZE) pages.push(pageOf(request, pages.length, day));
  assert.deepEqual(pageOf(request, pages.length, day), []);
  return pages.flat();
};

const idsOf = (recipes) => recipes.map(({ id }) => id);
const check = (numRuns, ...parts) => fc.assert(fc.asyncProperty(...parts), { seed: 27, numRuns });

test('pages reach each eligible recipe once, in the order that the app would give', () =>
  check(60, anyRequest, async (request) => {
    const { eligible, usesStock } = assessEligible(request);
    const walked = idsOf(walk(request));
    const ranks = new Map(eligible.map(({ recipe, rank }) => [recipe.id, rank]));
    assert.deepEqual([...walked].sort(), [...ranks.keys()].sort());
    if (!usesStock) return;
    assert.deepEqual(
      walked.map((id) => ranks.get(id)),
      [...ranks.values()].sort((a, b) => b - a),
    );
  }));

test('mood and maxMissing narrow the ranking and never reorder it', () =>
  check(25, anyRequest, async (request) => {
    const narrow = idsOf(walk(request));
    const wide = idsOf(walk({ ...request, mood: null, maxMissing: null }));
    assert.deepEqual(
      narrow,
      wide.filter((id) => narrow.includes(id)),
    );
  }));

test('a reply holds nothing excluded, and marks what the stock covers', () =>
  check(40, anyRequest, async (request) => {
    const reply = (await post(request)).json();
    suggestionsReply.parse(reply);
    const { eligible } = assessEligible(request);
    const recipes = reply.slots[request.slots[0]];
    assert.equal(recipes.length, Math.min(PAGE_SIZE, eligible.length));
    for (const { id, allergens, notFor, matchedCodes } of recipes) {
      assert.ok(!allergens.some((allergen) => request.allergens.includes(allergen)));
      assert.ok(!notFor.includes(request.diet));
      const covered = eligible
        .find(({ recipe }) => recipe.id === id)
        .lines.filter(({ source }) => source);
      assert.deepEqual(
        matchedCodes,
        covered.map(({ ingredient }) => ingredient.code),
      );
    }
  }));

test('with nothing usable in stock the well-loved lead, in an order that changes by the day', () => {
  const useless = [{ ...stocked('egg'), expiry: 'expired' }, stocked('salt'), stocked('moon_dust')];
  for (const slot of SLOTS) {
    const request = { ingredients: [], slots: [slot] };
    const loved = walk(request).map((recipe) => recipe.loved);
    assert.ok(loved.indexOf(false) >= PAGE_SIZE);
    assert.equal(loved.lastIndexOf(true), loved.indexOf(false) - 1);
    assert.notDeepEqual(idsOf(pageOf(request, 0)), idsOf(pageOf(request, 0, '2027-03-02')));
    assert.deepEqual(pageOf({ ...request, ingredients: useless }, 0), pageOf(request, 0));
  }
});

test('a very late page is empty', () =>
  assert.deepEqual(pageOf(DINNER, Number.MAX_SAFE_INTEGER), []));

test('an unknown field, allergen, diet, mood or band is a 400', async () => {
  const faults = [
    { name: 'Spinach' },
    { allergens: ['kiwi'] },
    { diet: 'keto' },
    { mood: 'sad' },
    { slots: ['snack'] },
    { slots: [] },
    { slots: undefined },
    { ingredients: undefined },
    { page: -1 },
    { page: 0.5 },
    { maxMissing: '1' },
    { dislikes: ['Olives!'] },
    ...[{ quantity: 'lots' }, { expiry: '2027-03-01' }, { code: 'My eggs' }, { name: 'Eggs' }].map(
      (fault) => ({ ingredients: [{ ...stocked('egg'), ...fault }] }),
    ),
  ];
  for (const fault of faults) {
    const reply = await post({ ...DINNER, ...fault });
    assert.deepEqual(
      [reply.statusCode, reply.json().error?.code],
      [400, 'bad_request'],
      JSON.stringify(fault),
    );
  }
});

test('a well-formed code that is unknown changes nothing', async () => {
  const unknown = ['moon_dust', 'constructor', 'e'];
  const ingredients = [...DINNER.ingredients, ...unknown.map(stocked)];
  const reply = await post({ ...DINNER, ingredients, dislikes: unknown });
  assert.equal(reply.statusCode, 200);
  assert.equal(reply.body, (await post(DINNER)).body);
});

test('Accept-Language picks the words and not the dishes', async () => {
  const english = (await post(DINNER)).json().slots.dinner;
  const cases = [
    ...LANGUAGES.map((language) => [language, language]),
    ['fr-CA,en;q=0.5', 'fr'],
    ['en;q=0.2, zh-CN;q=0.9', 'zh-Hans'],
    ['de, ko;q=0.1', 'ko'],
    ['ja;q=0', 'en'],
    ['*', 'en'],
    [';;,q=', 'en'],
  ];
  for (const [header, language] of cases) {
    const recipes = (await post(DINNER, { 'accept-language': header })).json().slots.dinner;
    assert.deepEqual(idsOf(recipes), idsOf(english));
    const [{ id, title, ingredients }] = recipes;
    assert.equal(title, catalogue.byId.get(id).text[language].title);
    assert.equal(ingredients[0].name, foodName(ingredients[0].code, language));
  }
});
