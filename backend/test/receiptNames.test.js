import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isKnownCode } from '../../kitchen/index.js';
import { PRODUCTS, USUALLY } from '../data/receipts/brands.js';
import { foodOf } from '../handler/receipt/foodOf.js';

for (const [kind, line, language, code] of [
  ['dropped vowels', 'SWNSN CHKN BRTH', 'en', 'chicken_stock'],
  ['its noun first', 'BUTTER PEANUT CRMY', 'en', 'peanut_butter'],
  ['something added', 'BEANS W/BACON', 'en', 'beans'],
  ['two cut words', 'PAP TOIL X12', 'fr', 'toilet_paper'],
  ['a shortened noun first', 'TORT MAIZ KG', 'es', 'corn_tortilla'],
  ['a brand with its flavour', 'CHOBANI VAN', 'en', 'yogurt'],
  ['goods named like a food', 'GIFT WRAP', 'en', null],
  ['a lost voicing mark', 'フロッコリー', 'ja', 'broccoli'],
  ['a name cut at the end', '빙그레바나나맛우', 'ko', 'flavoured_milk'],
  ['a lookalike character', '本地黄爪', 'zh-Hans', 'cucumber'],
]) {
  test(`reads a till line with ${kind}`, () => assert.equal(foodOf(line, language), code));
}

test('every brand stands for a known food', () => {
  assert.ok(Object.keys({ ...PRODUCTS, ...USUALLY }).every(isKnownCode));
});
