import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  announcementId,
  dayOf,
  daysBetween,
  isDay,
  momentOf,
  planReminders,
} from '../index.js';
import { TODAY, inDays, itemOf } from './support/kitchens.js';

const ZONES = ['America/Los_Angeles', 'Asia/Tokyo', 'Pacific/Kiritimati', 'America/Santiago'];
const USUAL = { reminderTime: '09:00', reminderLeadDays: 1 };

test('a day is the same day in every zone, across changes of the clocks', () => {
  const sameDay = fc.property(fc.constantFrom(...ZONES), fc.nat(800), (zone, days) => {
    process.env.TZ = zone;
    const day = addDays('2027-03-14', days);
    assert.equal(dayOf(momentOf(day)), day);
    assert.equal(daysBetween('2027-03-14', day), days);
  });
  fc.assert(sameDay, { seed: 6, examples: ZONES.map((zone) => [zone, 0]) });
});

test('only days that exist are days', () => {
  assert.deepEqual(['2028-02-29', '2027-02-30', '2027-13-01', '0027-03-01', 'soon'].map(isDay), [
    true,
    false,
    false,
    false,
    false,
  ]);
});

test('food due today, after the reminder time, is announced in a minute, and that moment holds', () => {
  const milk = itemOf('milk', { days: 0 });
  const now = momentOf(TODAY, '18:00');
  const [{ at }] = planReminders([milk], USUAL, new Map(), now);
  assert.equal(at, momentOf(TODAY, '18:01').getTime());
  const announced = new Map([[announcementId(milk), at]]);
  assert.equal(planReminders([milk], USUAL, announced, new Date(at - 5000))[0].at, at);
  assert.deepEqual(planReminders([milk], USUAL, announced, new Date(at)), []);
});

test('a reminder is always ahead, and never after the food’s last day', () => {
  const time = fc.tuple(fc.nat(23), fc.nat(59)).map((parts) => parts.join(':'));
  const timely = fc.property(
    fc.integer({ min: -2, max: 12 }),
    fc.nat(7),
    time,
    time,
    (days, reminderLeadDays, reminderTime, clock) => {
      const now = momentOf(TODAY, clock);
      const planned = planReminders(
        [itemOf('milk', { days })],
        { reminderTime, reminderLeadDays },
        new Map(),
        now,
      );
      assert.ok(
        planned.every(({ at }) => at > now.getTime() && dayOf(new Date(at)) <= inDays(days)),
      );
      assert.equal(planned.length, days < 0 || (days === 0 && clock === '23:59') ? 0 : 1);
    },
  );
  fc.assert(timely, { seed: 7, numRuns: 500, examples: [[0, 1, '9:0', '23:59']] });
});
