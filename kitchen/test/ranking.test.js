import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  SLOTS,
  assessRecipe,
  differencesFrom,
  exclusionsOf,
  matchIngredient,
  pickMeals,
  readDislikes,
  surveyStock,
} from '../index.js';
import { TODAY, itemOf, recipeOf } from './support/kitchens.js';

const assess = (recipe, items, preferences = {}, like) =>
  assessRecipe(recipe, surveyStock(items, preferences, TODAY), { like });
const statusOf = (need, item, preferences) =>
  assess(recipeOf(need), [item], preferences).lines[0].status;

test('the score is the spec’s formula, with the like held to 0–2', () => {
  const recipe = recipeOf(
    'spinach 100 g',
    'egg 2 piece',
    'feta 50 g',
    'dill 1 tbsp optional',
    'salt',
  );
  const items = [itemOf('spinach', { days: 2 }), itemOf('egg', { days: 3 })];
  const scores = [0, 0.5, 7, -1].map((like) => assess(recipe, items, {}, like).score);
  assert.deepEqual(scores, [5.5, 6, 7.5, 5.5]);
});

test('basics are never missing', () => {
  const { tally, toBuy } = assess(recipeOf('egg 2 piece', 'spinach 80 g', 'salt', 'water'), [
    itemOf('egg'),
    itemOf('spinach'),
  ]);
  assert.deepEqual([tally.matched, tally.missing, toBuy], [2, 0, []]);
});

test('a kind, a plain parent or a stand-in covers an ingredient; what is made from it does not', () => {
  assert.equal(statusOf('cheese 50 g', itemOf('cheddar')), 'stocked');
  assert.equal(statusOf('chicken_thigh 4 piece', itemOf('chicken')), 'stocked');
  assert.equal(statusOf('spinach 100 g', itemOf('kale')), 'standIn');
  assert.equal(statusOf('tomato 2 piece', itemOf('tomato_paste')), 'missing');
  assert.equal(statusOf('feta 50 g', itemOf('cheddar')), 'missing');
});

test('expired, used-up and excluded items cover nothing', () => {
  assert.equal(statusOf('milk 100 ml', itemOf('milk', { days: 0 })), 'stocked');
  assert.equal(statusOf('milk 100 ml', itemOf('milk', { days: -1 })), 'expired');
  assert.equal(statusOf('milk 100 ml', { ...itemOf('milk'), quantity: 0 }), 'missing');
  assert.equal(statusOf('cheese 50 g', itemOf('parmesan'), { diet: 'vegetarian' }), 'missing');
  assert.equal(statusOf('cheese 50 g', itemOf('feta'), { dislikes: ['feta'] }), 'missing');
  assert.equal(statusOf('cooked_rice 50 g', itemOf('rice'), { dislikes: ['MY RICE'] }), 'missing');
});

test('too little still scores, but is something to buy', () => {
  const { score, toBuy } = assess(recipeOf('beef 500 g'), [itemOf('beef', { amount: '0.42 kg' })]);
  assert.deepEqual([score, toBuy[0].status, toBuy[0].lacking], [2, 'short', 80]);
});

test('ties go to fewer missing, then to food due within a week, then to plenty, then to the real thing', () => {
  const rank = (items, ...needs) => assess(recipeOf(...needs), items).rank;
  const three = ['egg', 'rice', 'tofu'].map((code) => itemOf(code));
  assert.ok(
    rank(three, 'salt') > rank(three, 'egg', 'rice', 'tofu', 'lamb', 'mango', 'mussels', 'fennel'),
  );
  const low = (item) => ({ ...item, quantity: 0.1 });
  assert.ok(
    rank([low(itemOf('egg', { days: 5 }))], 'egg') > rank([itemOf('egg', { days: 9 })], 'egg'),
  );
  assert.ok(rank([itemOf('kale')], 'spinach') > rank([low(itemOf('spinach'))], 'spinach'));
  assert.ok(rank([itemOf('spinach')], 'spinach') > rank([itemOf('kale')], 'spinach'));
});

test('exclusions reach hidden, optional and derived ingredients, and the server’s own marks', () => {
  const cause = (preferences, recipe) => exclusionsOf(preferences).causeAgainst(recipe);
  for (const need of ['fish_sauce', 'dashi', 'worcestershire_sauce 1 tsp optional']) {
    assert.equal(cause({ allergens: ['fish'] }, { ...recipeOf(need), allergens: [] }), 'allergen');
  }
  assert.equal(
    cause({ allergens: ['lupin'] }, { ...recipeOf('newer_food'), allergens: ['lupin'] }),
    'allergen',
  );
  assert.equal(cause({ diet: 'pescatarian' }, recipeOf('lard')), 'diet');
  assert.equal(cause({ dislikes: ['buckwheat'] }, recipeOf('soba')), 'dislike');
  assert.equal(
    cause({ dislikes: ['Flambé'] }, { ...recipeOf('banana'), title: 'FLAMBE bananas' }),
    'dislike',
  );
  assert.equal(
    cause(
      { allergens: ['egg'], diet: 'vegan', dislikes: ['shiitake'] },
      recipeOf('eggplant', 'mushroom'),
    ),
    null,
  );
});

test('typed dislikes become every food that they name, and reach what is only marked for it', () => {
  const read = (text, language = 'en') => readDislikes(text, language).dislikes.join(' ');
  assert.equal(
    read('Mushrooms and olives, onion garlic; peanut butter'),
    'mushroom olive onion garlic peanut_butter',
  );
  assert.equal(
    read('soy / Épicé、なすとトマト, Zorblax', 'fr'),
    'soybeans chili eggplant tomato Zorblax',
  );
  assert.equal(
    read('no garlic, kiwi allergy, pas de porc, pas d’ail, sin cebolla, 桃アレルギー, 不吃香菜'),
    'garlic kiwi pork garlic onion peach cilantro',
  );
  assert.equal(read('nori, noodles'), `nori ${matchIngredient('noodles', 'en')}`);
  assert.deepEqual(readDislikes('Sulfites', 'en'), { allergens: ['sulphites'], dislikes: [] });
  assert.equal(exclusionsOf({ dislikes: ['celery'] }).excludesFood('vegetable_stock'), true);
  assert.equal(exclusionsOf(readDislikes('gluten-free', 'en')).excludesFood('barley'), true);
});

test('an alternative says how it differs', () => {
  const items = [itemOf('spinach', { days: 1 }), itemOf('egg')];
  const [pick, other] = [recipeOf('spinach', 'egg'), recipeOf('egg', 'ham')].map((recipe) =>
    assess(recipe, items),
  );
  assert.deepEqual(differencesFrom(pick, other), [
    { kind: 'moreToBuy', count: 1 },
    { kind: 'leaves', code: 'spinach' },
  ]);
});

test('no dish leads twice, a resting one never leads, and no better dish is passed over', () => {
  const dishes = Array.from({ length: 8 }, (_, id) => ({
    recipe: { id },
    rank: id,
    tally: { matched: 1 },
  }));
  const some = fc.shuffledSubarray(dishes);
  const picking = fc.property(
    fc.record({ breakfast: some, lunch: some, dinner: some }),
    some,
    (candidates, rested) => {
      const meals = pickMeals(candidates, { resting: rested.map(({ recipe }) => recipe.id) });
      const picks = SLOTS.map((slot) => meals[slot].pick).filter(Boolean);
      assert.equal(new Set(picks).size, picks.length);
      for (const slot of SLOTS) {
        const { pick, alternatives } = meals[slot];
        const free = candidates[slot].filter(
          (dish) => !rested.includes(dish) && !picks.includes(dish),
        );
        assert.ok(
          !rested.includes(pick) &&
            alternatives.length <= 5 &&
            !alternatives.some((dish) => picks.includes(dish)),
        );
        assert.ok(free.every((dish) => pick?.rank > dish.rank));
      }
    },
  );
  fc.assert(picking, { seed: 5, numRuns: 500 });
});

test('with nothing in stock, the server’s order stands', () => {
  const listed = [recipeOf('egg', 'ham', 'cheese'), recipeOf('rice')].map((recipe) =>
    assess(recipe, []),
  );
  assert.equal(
    pickMeals({ breakfast: listed, lunch: [], dinner: [] }, {}).breakfast.pick,
    listed[0],
  );
});
