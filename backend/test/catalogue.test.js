import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MOODS, SLOTS, isBasic } from '../../kitchen/index.js';
import { buildRecipe } from '../repository/recipe.js';
import { readRecipeFiles } from '../repository/recipeFiles.js';
import { findCatalogueFaults } from '../scripts/catalogueFaults.js';

const entries = readRecipeFiles();
const recipes = entries.map(buildRecipe);
const count = (...tests) =>
  recipes.filter((recipe) => tests.every((passes) => passes(recipe))).length;
const suits =
  (diet) =>
  ({ notFor }) =>
    !notFor.includes(diet);
const isFor =
  (slot) =>
  ({ slots }) =>
    slots.includes(slot);

test('the catalogue has no faults', () => {
  assert.deepEqual(findCatalogueFaults(entries), []);
});

test('the check refuses each kind of fault', () => {
  const sound = entries.find(({ id }) => id === 'spinach-omelette');
  const { entry } = sound;
  const faultOf = (changes) =>
    findCatalogueFaults([{ ...sound, entry: { ...entry, ...changes } }])
      .map(({ fault }) => fault)
      .join('\n');
  assert.match(
    faultOf({ ingredients: [...entry.ingredients, 'moon_dust 1 g'] }),
    /unknown code moon_dust/,
  );
  assert.match(faultOf({ ko: undefined }), /^ko:/);
  assert.match(faultOf({ fr: entry.en }), /fr is not translated/);
  assert.match(
    faultOf({ en: `${entry.en.trim()} Top with peanuts.` }),
    /"peanut", which the list lacks/,
  );
  assert.match(faultOf({ es: entry.es.replace(/\d+/, '45') }), /es has the figures/);
  assert.match(faultOf({ ingredients: [...entry.ingredients, 'lard 900 g'] }), /implausible/);
  assert.match(
    findCatalogueFaults([sound, { ...sound, id: 'twin' }])[0].fault,
    /same as spinach-omelette/,
  );
});

test('it is mostly everyday food, from many kitchens', () => {
  assert.ok(recipes.length >= 600);
  assert.ok(
    count(({ ingredients }) => ingredients.filter(({ code }) => !isBasic(code)).length <= 6) >=
      recipes.length / 2,
  );
  assert.ok(
    count(isFor('breakfast')) >= 150 &&
      count(suits('vegetarian')) >= 220 &&
      count(suits('vegan')) >= 110,
  );
  for (const cuisines of [
    'japanese',
    'korean',
    'chinese',
    'french',
    'spanish mexican latin_american',
  ]) {
    assert.ok(count(({ cuisine }) => cuisines.split(' ').includes(cuisine)) >= 50, cuisines);
  }
});

test('a strict diet still has a choice in every slot and mood', () => {
  const isFree = ({ allergens }) =>
    !['gluten', 'milk', 'egg'].some((mark) => allergens.includes(mark));
  for (const slot of SLOTS) {
    assert.ok(count(isFor(slot), isFree) >= 20, slot);
    for (const mood of MOODS) {
      assert.ok(
        count(isFor(slot), suits('vegan'), ({ moods }) => moods.includes(mood)) >= 6,
        `${slot} ${mood}`,
      );
    }
  }
});
