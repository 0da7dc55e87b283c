import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  afterOpening,
  assessRecipe,
  bandedStock,
  byExpiry,
  deductionsOf,
  expiryAfterMove,
  expiryBand,
  formatAmount,
  ingredientCodes,
  PLACES,
  quantityAfter,
  quantityAtShare,
  quantityBand,
  receiptDays,
  surveyStock,
} from '../index.js';
import { TODAY, inDays, itemOf, recipeOf } from './support/kitchens.js';

const cook = (items, ...ingredients) =>
  deductionsOf(assessRecipe(recipeOf(...ingredients), surveyStock(items, {}, TODAY))).map(
    ({ item, taken }) => (taken === null ? 'left alone' : quantityAfter(item, taken)),
  );

test('bands have the spec’s edges', () => {
  assert.deepEqual([-1, 0, 2, 3, 7, 8, null].map(expiryBand), [
    'expired',
    'within_2_days',
    'within_2_days',
    'within_7_days',
    'within_7_days',
    'later',
    'none',
  ]);
  const bands = [24, 25, 75, 76].map((quantity) =>
    quantityBand({ quantity, initialQuantity: 100 }),
  );
  assert.deepEqual(bands, ['low', 'some', 'some', 'plenty']);
});

test('items sort soonest first, with undated ones last', () => {
  const items = [null, 5, -1].map((days) => itemOf('milk', { days }));
  assert.deepEqual(
    items.sort(byExpiry).map(({ expiresOn }) => expiresOn),
    [inDays(-1), inDays(5), null],
  );
});

test('the server gets each code once, from its soonest good batch, and nothing else', () => {
  const items = [
    itemOf('milk', { days: -1 }),
    itemOf('milk', { days: 9 }),
    { ...itemOf('milk', { days: 4 }), quantity: 0.1 },
    { ...itemOf('egg'), quantity: 0 },
    itemOf(null),
  ];
  assert.deepEqual(bandedStock(surveyStock(items, {}, TODAY)), [
    { code: 'milk', quantity: 'low', expiry: 'within_7_days' },
  ]);
});

test('the slider works from the first amount: 1 l at 20%, then at 50%', () => {
  const milk = itemOf('milk', { amount: '1 l' });
  const fifth = { ...milk, quantity: quantityAtShare(milk, 0.2) };
  assert.equal(formatAmount(fifth.quantity, 'l', 'en'), '200 ml');
  assert.equal(formatAmount(quantityAtShare(fifth, 0.5), 'l', 'en'), '500 ml');
});

test('cooking empties the soonest batch first, and the food scores once', () => {
  const items = [
    itemOf('milk', { amount: '1 l', days: 8 }),
    itemOf('milk', { amount: '300 ml', days: 1 }),
  ];
  assert.deepEqual(cook(items, 'milk 500 ml'), [0, 0.8]);
  assert.equal(assessRecipe(recipeOf('milk 500 ml'), surveyStock(items, {}, TODAY)).score, 5);
});

test('cooking never takes an item below zero', () => {
  assert.deepEqual(cook([itemOf('beef', { amount: '420 g' })], 'beef 500 g'), [0]);
});

test('spoons come off millilitres, and a bottle is left alone', () => {
  for (const oil of ['sesame_oil', 'olive_oil']) {
    assert.deepEqual(cook([itemOf(oil, { amount: '500 ml' })], `${oil} 2 tbsp`), [470]);
    assert.deepEqual(cook([itemOf(oil, { amount: '1 bottle' })], `${oil} 2 tbsp`), ['left alone']);
  }
});

test('one chicken may be a piece or a bird, so it is not weighed', () => {
  assert.deepEqual(cook([itemOf('chicken', { amount: '1 piece' })], 'chicken 500 g'), [
    'left alone',
  ]);
});

test('ten tenths of a kilo leave exactly nothing', () => {
  const rice = itemOf('rice', { amount: '1 kg' });
  for (let meal = 0; meal < 10; meal += 1) [rice.quantity] = cook([rice], 'rice 0.1 kg');
  assert.equal(rice.quantity, 0);
});

test('amounts that only look comparable are left alone', () => {
  assert.deepEqual(cook([itemOf('rice', { amount: '1 kg' })], 'cooked_rice 300 g'), ['left alone']);
  assert.deepEqual(cook([itemOf('chicken_stock', { amount: '80 g' })], 'chicken_stock 500 ml'), [
    'left alone',
  ]);
});

test('a receipt gives chilled food from the pantry aisle its own days', () => {
  assert.equal(receiptDays('pantry', 'pasta'), 180);
  assert.ok(receiptDays('pantry', 'cooked_rice') <= 7);
});

test('thawed chicken is due two days on', () => {
  const chicken = { ...itemOf('chicken', { days: 200 }), location: 'freezer' };
  assert.equal(expiryAfterMove(chicken, 'fridge', TODAY), inDays(2));
});

test('opening shortens a far date, and leaves a near one', () => {
  assert.equal(afterOpening(itemOf('milk', { days: 1 }), TODAY).expiresOn, inDays(1));
  const jar = afterOpening({ ...itemOf('pasta_sauce', { days: 300 }), location: 'pantry' }, TODAY);
  assert.equal(jar.location, 'fridge');
  assert.ok(jar.expiresOn <= inDays(14));
});

test('no opening lengthens a date, no move revives expired food, and only a colder place adds days', () => {
  const place = fc.constantFrom(...PLACES);
  const dated = fc.property(
    fc.constantFrom(...ingredientCodes),
    fc.integer({ min: -5, max: 400 }),
    place,
    place,
    (code, days, location, to) => {
      const item = { ...itemOf(code, { days }), location };
      assert.ok(afterOpening(item, TODAY).expiresOn <= item.expiresOn);
      const moved = expiryAfterMove(item, to, TODAY);
      if (days < 0) assert.equal(moved, item.expiresOn);
      else assert.ok(moved >= TODAY);
      if (location === 'freezer' || to === 'pantry') assert.ok(moved <= item.expiresOn);
    },
  );
  fc.assert(dated, { seed: 4, numRuns: 2000 });
});
