import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { foodGroups } from '../data/foods.js';
import { describeIngredient, ingredientCodes, isBasic } from '../index.js';
import { findVocabularyFaults } from '../scripts/vocabularyFaults.js';

test('the vocabulary has no faults, and every file of it is loaded', async () => {
  assert.deepEqual(await findVocabularyFaults(), []);
  assert.equal(
    Object.keys(foodGroups).length,
    readdirSync(new URL('../data/foods/', import.meta.url)).length,
  );
  assert.ok(ingredientCodes.length >= 900);
});

test('only water, salt, pepper and everyday oils are basic', () => {
  const others = ingredientCodes
    .filter(isBasic)
    .filter((code) => describeIngredient(code).parent !== 'cooking_oil');
  assert.deepEqual(others.filter((code) => !code.endsWith('_oil')).sort(), [
    'black_pepper',
    'salt',
    'water',
  ]);
  assert.equal(isBasic('sesame_oil'), false);
});

test('marks come from a food’s parent and from what it is made from', () => {
  assert.ok(describeIngredient('cheddar').allergens.includes('milk'));
  assert.ok(describeIngredient('soy_sauce').allergens.includes('gluten'));
  assert.deepEqual(describeIngredient('bacon').notFor, ['pescatarian', 'vegan', 'vegetarian']);
  assert.deepEqual(describeIngredient('vegetable_stock').notFor, []);
  assert.equal(describeIngredient('constructor'), null);
});
