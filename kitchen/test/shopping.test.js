import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  amountsToBuy,
  assessRecipe,
  boughtAmountOf,
  formatAmount,
  mergedRows,
  purchaseOf,
  purchasesFor,
  recipesOfRow,
  rowsAfterListing,
  surveyStock,
} from '../index.js';
import { TODAY, itemOf, recipeOf } from './support/kitchens.js';

const ANYTHING = { allergens: [], diet: 'none', dislikes: [] };
const stockOf = (items) => surveyStock(items, ANYTHING, TODAY);
const holding = (code, amount) => [itemOf(code, { amount })];

let made = 0;
const newRowOf = ({ code, name }) => {
  made += 1;
  return { id: made, name, ingredientCode: code, needs: [], stocked: null, bought: false };
};
const listed = (list, purchases) => {
  const changed = rowsAfterListing(list, purchases, newRowOf);
  return [...new Map([...list, ...changed].map((row) => [row.id, row])).values()];
};
const missingOf = (recipes, items = [], scale = 1) =>
  purchasesFor(recipes.map((recipe) => ({ recipe, scale, stock: stockOf(items) })));
const addInTurn = (list, recipes, items) =>
  recipes.reduce((rows, recipe) => listed(rows, missingOf([recipe], items)), list);
const ticked = (list) => list.map((row) => ({ ...row, bought: true }));
const shown = (list) =>
  list.map((row) =>
    [
      row.bought && '✓',
      row.name,
      ...amountsToBuy(row).map(({ amount, unit }) => formatAmount(amount, unit, 'en')),
    ]
      .filter(Boolean)
      .join(' '),
  );
const own = (code, amount, unit, name = code) => ({
  code,
  name,
  needs: [{ recipeId: null, title: null, amount, unit }],
});

const RAGU = recipeOf('ground_beef 200 g');
const CHILLI = recipeOf('ground_beef 0.3 kg');

test('eggs and spinach in stock, with salt and water, leave nothing to add', () => {
  const omelette = recipeOf('egg 2 piece', 'spinach 50 g', 'salt', 'water 1 tbsp');
  assert.deepEqual(missingOf([omelette], [itemOf('egg'), itemOf('spinach')]), []);
});

test('two recipes share one row and both titles, and adding one again changes nothing', () => {
  const list = addInTurn([], [RAGU, CHILLI]);
  assert.deepEqual(shown(list), ['ground_beef 500 g']);
  assert.deepEqual(
    recipesOfRow(list[0]).map(({ recipeId }) => recipeId),
    [RAGU.id, CHILLI.id],
  );
  assert.deepEqual(rowsAfterListing(list, missingOf([RAGU]), newRowOf), []);
});

test('a new need for a ticked food shows unticked, and unticking joins the two', () => {
  const list = addInTurn(ticked(addInTurn([], [RAGU])), [RAGU, CHILLI]);
  assert.deepEqual(shown(list), ['✓ ground_beef 200 g', 'ground_beef 300 g']);
  assert.deepEqual(shown([mergedRows(list[1], list[0])]), ['ground_beef 500 g']);
});

test('more servings of a ticked recipe list only the difference', () => {
  const list = listed(ticked(addInTurn([], [RAGU])), missingOf([RAGU], [], 1.5));
  assert.deepEqual(shown(list), ['✓ ground_beef 200 g', 'ground_beef 100 g']);
});

test('stock is counted once, and made up for when it goes', () => {
  const list = addInTurn([], [CHILLI, RAGU], holding('ground_beef', '0.1 kg'));
  assert.deepEqual(shown(list), ['ground_beef 400 g']);
  assert.deepEqual(shown(addInTurn(list, [RAGU], holding('ground_beef', '40 g'))), [
    'ground_beef 460 g',
  ]);
  assert.deepEqual(shown(addInTurn(ticked(list), [RAGU, RAGU], [])), [
    '✓ ground_beef 400 g',
    'ground_beef 100 g',
  ]);
});

test('one block of cheddar does not serve as both cheese and cheddar', () => {
  const recipes = [recipeOf('cheese 200 g'), recipeOf('cheddar 200 g')];
  assert.deepEqual(shown(addInTurn([], recipes, holding('cheddar', '100 g'))), [
    'cheese 100 g',
    'cheddar 200 g',
  ]);
});

test('an ingredient that the app wrongly thinks is there is listed in full', () => {
  const toast = recipeOf('butter 30 g');
  assert.deepEqual(shown(listed([], [purchaseOf(toast, toast.ingredients[0])])), ['butter 30 g']);
});

test('a food that a recipe names twice is added across its units', () => {
  assert.deepEqual(shown(addInTurn([], [recipeOf('milk 0.5 l', 'milk 2 tbsp')])), ['milk 530 ml']);
});

test('the cook’s own amounts add up, beside a recipe’s; a bare name is listed once', () => {
  const beef = own('ground_beef', 500, 'g');
  assert.deepEqual(shown(listed(addInTurn([], [RAGU]), [beef, beef])), ['ground_beef 1.2 kg']);
  const list = listed([], [own(null, null, null, 'Birthday candles')]);
  assert.deepEqual(
    rowsAfterListing(list, [own(null, null, null, 'birthday CANDLES')], newRowOf),
    [],
  );
});

test('amounts round up to what shows, and spoons are not what comes home', () => {
  const list = addInTurn([], [recipeOf('rice 1004 g', 'onion 0.5 piece', 'soy_sauce 1.04 tbsp')]);
  assert.deepEqual(shown(list), ['rice 1.01 kg', 'onion 1 piece', 'soy_sauce 1¼ tbsp']);
  assert.deepEqual(list.map(boughtAmountOf), [
    { amount: 1010, unit: 'g' },
    { amount: 1, unit: 'piece' },
    null,
  ]);
});

const FOODS = {
  ground_beef: { g: 1, kg: 1000, lb: 453.592 },
  milk: { ml: 1, l: 1000, tbsp: 15 },
  egg: { piece: 50 },
};
const amountOf = (code) =>
  fc
    .tuple(fc.integer({ min: 1, max: 900 }), fc.constantFrom(...Object.entries(FOODS[code])))
    .map(([size, [unit, each]]) => `${Number((size / each).toFixed(3))} ${unit}`);
const someFoods = fc.array(
  fc
    .constantFrom(...Object.keys(FOODS))
    .chain((code) => fc.tuple(fc.constant(code), amountOf(code))),
  { maxLength: 4 },
);
const steps = fc.array(fc.record({ recipe: fc.nat(2), tick: fc.option(fc.nat(), { freq: 2 }) }), {
  minLength: 1,
  maxLength: 8,
});

const toggled = (list, at) => {
  const row = list[at % list.length];
  const twins = list.filter(
    (other) => row.bought && !other.bought && other.ingredientCode === row.ingredientCode,
  );
  const rest = list.filter((other) => other !== row && !twins.includes(other));
  return [...rest, twins.reduce(mergedRows, { ...row, bought: !row.bought })];
};

test('whatever is added and ticked, the list buys enough, no more, and never duplicates', () => {
  const kitchens = fc.tuple(fc.array(someFoods, { minLength: 3, maxLength: 3 }), someFoods, steps);
  const property = fc.property(kitchens, ([dishes, held, actions]) => {
    const recipes = dishes.map((foods) => recipeOf(...foods.map((food) => food.join(' '))));
    const items = held.map(([code, amount]) => itemOf(code, { amount }));
    const wanted = new Map();
    let list = [];
    for (const { recipe: at, tick } of actions) {
      const recipe = recipes[at];
      const purchases = missingOf([recipe], items);
      list = listed(list, purchases);
      assert.deepEqual(rowsAfterListing(list, purchases, newRowOf), []);
      const lacking = purchases.map(({ code }) => code);
      wanted.set(
        recipe.id,
        recipe.ingredients.filter(({ code }) => lacking.includes(code)),
      );
      if (tick !== null && list.length > 0) list = toggled(list, tick);
      const open = list.filter(({ bought }) => !bought).map((row) => row.ingredientCode);
      assert.equal(new Set(open).size, open.length);
    }

    for (const [code, sizes] of Object.entries(FOODS)) {
      const total = (amounts) => amounts.reduce((sum, a) => sum + a.amount * sizes[a.unit], 0);
      const rows = list.filter((row) => row.ingredientCode === code);
      const needed = total([...wanted.values()].flat().filter((need) => need.code === code));
      const stocked = total(
        items
          .filter((item) => item.ingredientCode === code)
          .map(({ quantity, unit }) => ({ amount: quantity, unit })),
      );
      const surplus = total(rows.flatMap(amountsToBuy)) - Math.max(0, needed - stocked);
      // Amounts are kept to four decimals of a kilo, and a row rounds up by at most an egg.
      assert.ok(surplus > -0.5, `${code} is short by ${-surplus}`);
      assert.ok(surplus <= 50 * rows.length, `${code} is over by ${surplus}`);
    }
  });
  fc.assert(property, { seed: 6, numRuns: 500 });
});

test('a week’s purchases let every meal be cooked in turn', () => {
  const week = [RAGU, CHILLI, RAGU];
  const items = holding('ground_beef', '250 g');
  const list = listed([], missingOf(week, items));
  assert.deepEqual(shown(list), ['ground_beef 450 g']);
  const { amount, unit } = boughtAmountOf(list[0]);
  const stock = stockOf([...items, ...holding('ground_beef', `${amount} ${unit}`)]);
  const left = new Map();
  for (const recipe of week) assert.deepEqual(assessRecipe(recipe, stock, { left }).toBuy, []);
});
