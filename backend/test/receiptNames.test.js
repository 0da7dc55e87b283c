import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isKnownCode } from '../../kitchen/index.js';
import { PRODUCTS, USUALLY } from '../data/receipts/brands.js';
import { DECISIVE, IMPLIED } from '../data/receipts/productWords.js';
import { foodOf } from '../handler/receipt/foodOf.js';

for (const [kind, line, language, code] of [
  ['dropped vowels', 'SWNSN CHKN BRTH', 'en', 'chicken_stock'],
  ['its noun first', 'BUTTER PEANUT CRMY', 'en', 'peanut_butter'],
  ['something added', 'BEANS W/BACON', 'en', 'beans'],
  ['two cut words', 'PAP TOIL X12', 'fr', 'toilet_paper'],
  ['a shortened noun first', 'TORT MAIZ KG', 'es', 'corn_tortilla'],
  ['a brand with its flavour', 'CHOBANI VAN', 'en', 'yogurt'],
  ['goods named like a food', 'GIFT WRAP', 'en', null],
  ['a short form of two meanings', 'BNLS CHICK BRST', 'en', 'chicken_breast'],
  ['a short form that begins a name', 'NN CHICK PEAS', 'en', 'chickpeas'],
  ['a cut word that is a word', 'PEAN BUTT', 'en', 'peanut_butter'],
  ['a cut word near another food', 'COURGET.VRAC', 'fr', 'zucchini'],
  ['milk left unsaid', '1% GALLON', 'en', 'milk'],
  ['milk called cream', 'COLES FULL CREAM 2L', 'en', 'milk'],
  ['a dish in a bowl', 'TERIYAKI CHKN BOWL', 'en', 'ready_meal'],
  ['a stir-fry mix', 'MUSHROOM STIR FRY', 'en', 'mixed_vegetables'],
  ['meat for a stir-fry', 'BEEF STIR FRY', 'en', 'beef'],
  ['a product word inside a better name', 'SANDWICH BREAD', 'en', 'sandwich_bread'],
  ['a filling', 'SAND.POULET CRUD', 'fr', 'sandwich'],
  ['a scent', 'LIMP.LIMON', 'es', 'cleaner'],
  ['a seasoning after its food', 'ALMONDS SEA SALT', 'en', 'almond'],
  ['meat with something added', 'CHKN W/BROCCOLI', 'en', null],
  ['a flavour after a squeezed product', 'GTS KMBCHA GINGER', 'en', 'kombucha'],
  ['a flavour of something unknown', 'CHERRY ZINGERS', 'en', null],
  ['a fruit with its grower', 'CHERRIES ZIRKLE', 'en', 'cherry'],
  ['a fruit by the litre', 'ZQ MANGO 2L', 'en', null],
  ['two foods that make a dish', 'BEEF BROCCOLI', 'en', null],
  ['a word near a rare food', 'CRAIE BLANCHE', 'fr', null],
  ['a word made of two short ones', 'CONSOLE', 'en', null],
  ['a squeezed brand', 'GTRD LMN LIME', 'en', 'sports_drink'],
  ['its product first', 'おにぎり辛子明太子', 'ja', 'onigiri'],
  ['its product cut off', 'バタークッキ', 'ja', 'cookies'],
  ['a word that begins a longer name', 'いちごパック', 'ja', 'strawberry'],
  ['a lost voicing mark', 'フロッコリー', 'ja', 'broccoli'],
  ['a name cut at the end', '빙그레바나나맛우', 'ko', 'flavoured_milk'],
  ['a lookalike character', '本地黄爪', 'zh-Hans', 'cucumber'],
]) {
  test(`reads a till line with ${kind}`, () => assert.equal(foodOf(line, language), code));
}

test('every brand and product word stands for a known food', () => {
  const lists = [PRODUCTS, USUALLY, ...Object.values(DECISIVE), ...Object.values(IMPLIED)];
  assert.deepEqual(
    lists.flatMap(Object.keys).filter((code) => !isKnownCode(code)),
    [],
  );
});
