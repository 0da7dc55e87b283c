import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysBetween, keepingDays, purchaseDayOf, receiptExpiry } from '../index.js';

const BOUGHT = '2027-03-01';
const daysOf = (code, category, location, ingredientCode = code) => {
  const due = receiptExpiry({ code, category }, { ingredientCode, location }, BOUGHT);
  return due && daysBetween(BOUGHT, due);
};

test('chicken on a receipt of 1 March, scanned on 4 March, is due on 3 March', () => {
  const due = receiptExpiry(
    { code: 'chicken', category: 'meat_fish' },
    { ingredientCode: 'chicken', location: 'fridge' },
    purchaseDayOf(BOUGHT, '2027-03-04'),
  );
  assert.equal(due, '2027-03-03');
});

test('an unread, old or future purchase date gives way to today', () => {
  for (const read of [null, '2026-03-01', '2027-03-05']) {
    assert.equal(purchaseDayOf(read, '2027-03-04'), '2027-03-04');
  }
});

test('each section has its default, and the food’s own days serve where it has none', () => {
  assert.equal(daysOf('carrot', 'produce', 'fridge'), 5);
  assert.equal(daysOf('cheddar', 'dairy', 'fridge'), 7);
  assert.equal(daysOf('peas', 'frozen', 'freezer'), 90);
  assert.equal(daysOf('rice', 'pantry', 'pantry'), 180);
  assert.equal(daysOf('bread', 'bakery', 'pantry'), keepingDays('bread', 'pantry'));
  assert.equal(daysOf(null, 'other', 'fridge'), null);
});

test('the date follows a line into the freezer, out of it, and to another food', () => {
  assert.ok(daysOf('chicken', 'meat_fish', 'freezer') >= 90);
  assert.ok(daysOf('chicken', 'frozen', 'fridge') <= 2);
  assert.equal(daysOf('rice', 'pantry', 'fridge', 'milk'), 7);
});

test('a line that is put in another place keeps no longer than the food does there', () => {
  assert.equal(daysOf('chicken', 'meat_fish', 'pantry'), 0);
  assert.equal(daysOf('canned_tuna', 'pantry', 'fridge'), 3);
  assert.equal(daysOf('onion', 'produce', 'fridge'), 5);
  assert.equal(daysOf('milk', 'dairy', 'pantry'), keepingDays('milk', 'pantry'));
});
