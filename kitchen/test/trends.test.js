import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  LANGUAGES,
  dailyLatest,
  dailyTotals,
  daysUpTo,
  momentOf,
  readWeight,
  suggestActivity,
  summariseSeries,
} from '../index.js';

const reading = (day, time, value) => ({ at: momentOf(day, time).toISOString(), value });
const DAYS = daysUpTo('2027-03-09', 4);

test('weight 72,4 is 72.4 kg in every language', () => {
  for (const language of LANGUAGES) {
    for (const text of ['72,4', '72.4', '７２．４', '72.44']) {
      assert.equal(readWeight(text, language), 72.4);
    }
  }
});

test('a weight lies between 20 and 400 kg', () => {
  assert.deepEqual([readWeight('20', 'en'), readWeight('400', 'en')], [20, 400]);
  for (const text of ['19.9', '400.1', '', '-70', 'heavy'])
    assert.equal(readWeight(text, 'en'), null);
});

test('calories add up by local day, and a day without a value is a gap', () => {
  const meals = [
    reading('2027-03-05', '23:59', 900),
    reading('2027-03-06', '00:00', 300),
    reading('2027-03-06', '23:59', 500),
    reading('2027-03-07', '12:00', null),
    reading('2027-03-09', '08:00', 0),
  ];
  const totals = dailyTotals(meals, DAYS);
  assert.deepEqual(totals, [800, null, null, 0]);
  assert.deepEqual(summariseSeries(totals, DAYS), {
    count: 2,
    average: 400,
    first: { day: '2027-03-06', value: 800 },
    last: { day: '2027-03-09', value: 0 },
  });
  assert.equal(summariseSeries(dailyTotals([], DAYS), DAYS), null);
});

test('a day’s weight is its last', () => {
  const weights = [reading('2027-03-08', '21:00', 73), reading('2027-03-08', '07:00', 72.4)];
  assert.deepEqual(dailyLatest(weights, DAYS), [null, null, 73, null]);
});

test('the activity target builds on last week, holds all week, and falls back on the guideline', () => {
  const energyWith = (activeDays) =>
    daysUpTo('2027-03-07', 7).map((day, at) => reading(day, '12:00', at < activeDays ? 300 : 299));
  const targetAfter = (activeDays) =>
    suggestActivity(energyWith(activeDays), '2027-03-08').targetMinutes;
  assert.deepEqual([0, 3, 5, 7].map(targetAfter), [90, 120, 180, 210]);
  assert.deepEqual(
    suggestActivity([...energyWith(3), reading('2027-03-10', '12:00', 900)], '2027-03-14'),
    suggestActivity(energyWith(3), '2027-03-08'),
  );
  assert.deepEqual(suggestActivity([], '2027-03-09'), {
    weekStart: '2027-03-08',
    activeDays: null,
    targetDays: 5,
    targetMinutes: 150,
  });
});
