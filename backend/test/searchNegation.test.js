import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { LANGUAGES, exclusionsOf, foodName } from '../../kitchen/index.js';
import { search } from '../handler/search/search.js';
import { loadCatalogue } from '../repository/catalogue.js';
import { buildSearchIndex } from '../repository/search/searchIndex.js';

const index = buildSearchIndex(loadCatalogue());
const find = (q, language = 'en') => [
  ...search(index, { q, mode: 'ingredient' }, language).relevance.keys(),
];
const idsOf = (...query) =>
  find(...query)
    .map(({ id }) => id)
    .sort();

const assertSame = (plain, queries) => {
  const wanted = idsOf(plain);
  assert.ok(wanted.length > 0, plain);
  for (const q of queries) assert.deepEqual(idsOf(q), wanted, q);
};

const WORDINGS = {
  en: (foods) => `without ${foods.join(' or ')}`,
  fr: (foods) => `sans ${foods.join(' ni ')}`,
  es: (foods) => `sin ${foods.join(' ni ')}`,
  ja: (foods) => `${foods.join('と')}なし`,
  ko: (foods) => `${foods.join('하고 ')} 빼고`,
  'zh-Hans': (foods) => `不要${foods.join('和')}`,
};

test('a negation reaches every food of its list', () => {
  assertSame('no egg; no milk', [
    'no eggs or milk',
    'no eggs, milk',
    'neither eggs nor milk',
    'egg and dairy free',
    'sans oeuf ni lait',
    'sin huevo ni leche',
    '卵と牛乳なし',
    '卵・乳不使用',
    '卵も牛乳も使わない',
    '계란, 우유 안 들어간',
    '无蛋奶',
  ]);
  assertSame('no gluten; no dairy', [
    'gluten and dairy free',
    'gluten/dairy free',
    'gluten dairy free',
  ]);
  assertSame('pasta; no tomato; no cheese', [
    'pasta without tomato or cheese',
    'pasta w/o fresh tomato, cheese',
  ]);
  assertSame('no gluten; no dairy; no egg', ['gluten, dairy, and egg free']);
  assertSame('no peanut butter', ['without peanut_butter']);
});

test('"non", "-less" and "free of" negate', () => {
  assertSame('no dairy', [
    'non dairy',
    'nondairy',
    'dairyfree',
    'free of dairy',
    'libre de lácteos',
  ]);
  assertSame('pancakes; no egg', ['eggless pancakes', '卵を使わないパンケーキ']);
  assertSame('chicken', ['boneless chicken']);
});

test('a negation stops where its list ends', () => {
  assertSame('pancakes; no egg', ['no egg pancakes']);
  assertSame('egg; no gluten', ['egg, gluten free']);
  assertSame('salmon; no dairy', ['salmon dairy free', 'with salmon and dairy free']);
  assertSame('quick; no meat', ['no meat and quick', 'quick and meat free']);
  assertSame('beef; no cilantro', ['no cilantro with beef', '不放香菜的牛肉']);
});

test('no dish has any food of a negated list, in any language', () => {
  const foods = 'egg milk onion garlic tomato pork shrimp peanut mushroom carrot'.split(' ');
  const lists = fc.shuffledSubarray(foods, { minLength: 2, maxLength: 3 });
  const property = fc.property(lists, fc.constantFrom(...LANGUAGES), (dislikes, language) => {
    const q = WORDINGS[language](dislikes.map((code) => foodName(code, language)));
    const found = find(q, language);
    const { causeAgainst } = exclusionsOf({ dislikes });
    assert.ok(found.length > 0, q);
    assert.ok(
      found.every(({ ingredients }) => !causeAgainst({ title: '', ingredients })),
      q,
    );
  });
  fc.assert(property, { seed: 5, numRuns: 100 });
});
