import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { NO_ENTITLEMENT, accessOf } from '../index.js';

const WEEK_MS = 7 * 86_400_000;
const CHECKED = Date.parse('2027-03-09T12:00Z');
const PAID = {
  active: true,
  plan: 'monthly',
  expiresAt: '2027-03-12T12:00:00.000Z',
  checkedAt: new Date(CHECKED).toISOString(),
};

test('the store’s answer is trusted for exactly seven days', () => {
  assert.equal(accessOf(PAID, CHECKED + WEEK_MS), 'active');
  assert.equal(accessOf(PAID, CHECKED + WEEK_MS + 1), 'unconfirmed');
});

test('at any time, only a recent yes from the store gives access', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: WEEK_MS }), fc.constantFrom(1, -1), (age, direction) => {
      const recent = CHECKED + direction * age;
      const distant = recent + direction * (WEEK_MS + 1);
      assert.equal(accessOf(PAID, recent), 'active');
      assert.equal(accessOf(PAID, distant), 'unconfirmed');
      for (const now of [recent, distant]) {
        assert.equal(accessOf({ ...PAID, active: false }, now), 'lapsed');
        assert.equal(accessOf(NO_ENTITLEMENT, now), 'free');
      }
    }),
    { seed: 7 },
  );
});
