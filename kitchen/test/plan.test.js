import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  SLOTS,
  dueFoodsUnusedBy,
  exclusionsOf,
  fillWeek,
  isSameMeal,
  lastPlanStart,
  mealsToShopFor,
  optionsForMeal,
  purchasesFor,
  surveyStock,
  weekOf,
} from '../index.js';
import { TODAY, inDays, itemOf, recipeOf } from './support/kitchens.js';

const SEEDED = { seed: 21, numRuns: 80 };

const cookWith = (items, preferences = {}) => ({ items, preferences, likes: new Map() });
const forEverySlot = (recipes) => Object.fromEntries(SLOTS.map((slot) => [slot, recipes]));
const mealOf = (days, slot, recipe) => ({ date: inDays(days), slot, recipe });
const weekWith = (meals, preferences = {}) =>
  weekOf(
    TODAY,
    meals.map(({ date, slot, recipe }) => ({ date, slot, recipeId: recipe.id })),
    (id) => meals.find(({ recipe }) => recipe.id === id).recipe,
    exclusionsOf(preferences),
  );
const uses = ({ recipe }, code) => recipe.ingredients.some((line) => line.code === code);
const idsOf = (meals) => meals.map(({ recipe }) => recipe.id);
const boughtFor = (week, items) =>
  purchasesFor(mealsToShopFor(week, cookWith(items))).map(({ code }) => code);

test('a plan from 28 December has seven days, to 3 January', () => {
  const week = weekOf('2026-12-28', [], () => null, exclusionsOf({}));
  assert.equal(week.length, 21);
  assert.deepEqual([week[0].date, week.at(-1).date], ['2026-12-28', '2027-01-03']);
});

test('a plan that can’t be changed shows the last week planned', () => {
  assert.equal(lastPlanStart([], TODAY), TODAY);
  assert.equal(lastPlanStart([{ date: inDays(6) }], TODAY), TODAY);
  assert.equal(lastPlanStart([{ date: inDays(-20) }, { date: inDays(-26) }], TODAY), inDays(-26));
});

test('food about to go is used ahead of a better-stocked dish', () => {
  const items = [
    itemOf('leek', { days: 4 }),
    ...['rice', 'egg', 'onion'].map((code) => itemOf(code)),
  ];
  const [friedRice, soup] = [recipeOf('rice', 'egg', 'onion'), recipeOf('leek', 'potato')];
  const filled = fillWeek(weekWith([]), forEverySlot([friedRice, soup]), cookWith(items));
  assert.deepEqual(idsOf(filled), [soup.id, friedRice.id]);
});

test('food is not counted twice, measured or not', () => {
  const dishes = [recipeOf('spinach 100 g'), recipeOf('spinach 100 g', 'salt'), recipeOf('rice')];
  for (const amount of ['100 g', undefined]) {
    const items = [itemOf('spinach', { amount, days: 1 }), itemOf('rice')];
    const filled = fillWeek(weekWith([]), forEverySlot(dishes), cookWith(items));
    assert.deepEqual(idsOf(filled), [dishes[0].id, dishes[2].id, dishes[1].id]);
  }
});

test('a meal planned for later keeps its food, unless it is the one being swapped', () => {
  const items = [itemOf('spinach', { amount: '100 g', days: 2 }), itemOf('rice')];
  const kept = mealOf(2, 'dinner', recipeOf('spinach 100 g', 'salt'));
  const dishes = [recipeOf('spinach 100 g'), recipeOf('rice'), kept.recipe];
  const optionsFor = (meal) =>
    idsOf(optionsForMeal(meal, weekWith([kept]), dishes, cookWith(items)));
  assert.deepEqual(optionsFor(mealOf(0, 'lunch')), [dishes[1].id, dishes[0].id]);
  assert.deepEqual(optionsFor(kept), [dishes[0].id, dishes[1].id]);
});

test('in the evening, food due today goes to dinner', () => {
  const items = [itemOf('salmon', { days: 0 })];
  const dishes = forEverySlot([recipeOf('rice'), recipeOf('salmon')]);
  const filled = fillWeek(weekWith([]), dishes, cookWith(items), 'dinner');
  assert.deepEqual(filled[0], mealOf(0, 'dinner', recipeOf('salmon')));
});

test('the week’s shopping covers food that is used up or past its date by then', () => {
  const items = [itemOf('milk', { amount: '1 l', days: 1 }), itemOf('rice', { amount: '200 g' })];
  const first = mealOf(0, 'lunch', recipeOf('milk 200 ml', 'rice 150 g'));
  assert.deepEqual(boughtFor(weekWith([first]), items), []);
  const later = mealOf(3, 'lunch', recipeOf('milk 100 ml', 'rice 150 g'));
  assert.deepEqual(boughtFor(weekWith([first, later]), items), ['milk', 'rice']);
});

test('a dish that has since been excluded keeps its place, and gives nothing to show or buy', () => {
  const satay = recipeOf('peanut_butter', 'rice');
  const week = weekWith([mealOf(0, 'breakfast', satay)], { allergens: ['peanuts'] });
  assert.deepEqual(week[0], { date: TODAY, slot: 'breakfast', recipeId: satay.id, recipe: null });
  assert.deepEqual(boughtFor(week, []), []);
});

test('foods due within the week that no dish uses are named', () => {
  const items = [2, 6, 7].map((days, at) => itemOf(['cheddar', 'leek', 'carrot'][at], { days }));
  const stock = surveyStock(items, {}, TODAY);
  assert.deepEqual(dueFoodsUnusedBy([recipeOf('cheese')], stock), ['leek']);
});

// None of these stands in for another.
const FOODS = ['spinach', 'salmon', 'carrot', 'rice', 'cheddar', 'tomato', 'banana', 'lentils'];
const anyItems = fc
  .uniqueArray(
    fc.tuple(fc.constantFrom(...FOODS), fc.option(fc.integer({ min: -2, max: 9 })), fc.boolean()),
    { selector: ([code]) => code },
  )
  .map((foods) =>
    foods.map(([code, days, isMeasured]) =>
      itemOf(code, { days, amount: isMeasured ? '250 g' : undefined }),
    ),
  );
const anyDishes = fc.uniqueArray(
  fc
    .subarray(FOODS, { minLength: 1, maxLength: 4 })
    .map((codes) => recipeOf(...codes.map((code) => `${code} 100 g`))),
  { selector: ({ id }) => id, maxLength: 30, size: 'max' },
);

test('auto-fill keeps what is planned, repeats no dish, obeys exclusions and fills all it can', () => {
  const anyPlaces = fc.uniqueArray(fc.nat(20), { maxLength: 8 });
  const anyAllergens = fc.subarray(['fish', 'milk']);
  fc.assert(
    fc.property(
      anyItems,
      anyDishes,
      anyPlaces,
      anyAllergens,
      (items, dishes, places, allergens) => {
        const kept = places
          .slice(0, dishes.length)
          .map((place, at) => mealOf(Math.floor(place / 3), SLOTS[place % 3], dishes[at]));
        const cook = cookWith(items, { allergens });
        const filled = fillWeek(weekWith(kept, { allergens }), forEverySlot(dishes), cook);
        const all = [...kept, ...filled];
        const allowed = dishes
          .slice(kept.length)
          .filter((dish) => !dish.allergens.some((allergen) => allergens.includes(allergen)));

        assert.ok(
          all.every((meal, at) => all.findIndex((other) => isSameMeal(meal, other)) === at),
        );
        assert.equal(new Set(idsOf(all)).size, all.length);
        assert.ok(filled.every(({ recipe }) => allowed.includes(recipe)));
        assert.equal(filled.length, Math.min(21 - kept.length, allowed.length));
      },
    ),
    SEEDED,
  );
});

test('auto-fill uses every food due this week by its date, while there are meals enough', () => {
  fc.assert(
    fc.property(anyItems, anyDishes, (items, dishes) => {
      const due = items.filter(({ expiresOn }) => expiresOn >= TODAY && expiresOn <= inDays(6));
      const mealsBy = (day) => weekWith([]).filter(({ date }) => date <= day).length;
      const dueBy = (day) => due.filter(({ expiresOn }) => expiresOn <= day).length;
      fc.pre(due.every(({ expiresOn }) => dueBy(expiresOn) <= mealsBy(expiresOn)));

      const filled = fillWeek(weekWith([]), forEverySlot(dishes), cookWith(items));
      for (const { ingredientCode: code, expiresOn } of due) {
        assert.equal(
          filled.some((meal) => meal.date <= expiresOn && uses(meal, code)),
          dishes.some((recipe) => uses({ recipe }, code)),
        );
      }
    }),
    SEEDED,
  );
});
