import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { findNamedIcons } from '../scripts/namedIcons.js';

test('the icon font has every icon that the app names (`npm run assets` rebuilds it)', () => {
  const built = JSON.parse(readFileSync(new URL('../client/assets/icons.json', import.meta.url)));
  assert.deepEqual(built, findNamedIcons());
});
