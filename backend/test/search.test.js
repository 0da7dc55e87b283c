import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { searchReply } from '../../kitchen/api.js';
import {
  CATEGORIES,
  CUISINES,
  LANGUAGES,
  LIMITS,
  MOODS,
  SLOTS,
  dishKindName,
  foodName,
  ingredientCodes,
  isBasic,
  isKnownCode,
} from '../../kitchen/index.js';
import { buildApp } from '../app.js';
import { broadKinds } from '../data/searchWords.js';
import { search } from '../handler/search/search.js';
import { loadCatalogue } from '../repository/catalogue.js';
import { buildSearchIndex } from '../repository/search/searchIndex.js';

const MODES = ['ingredient', 'category'];
const catalogue = loadCatalogue();
const { recipes } = catalogue;
const index = buildSearchIndex(catalogue);
const app = await buildApp({ catalogue });
after(() => app.close());

const ask = (q, mode = 'ingredient', language = 'en') => search(index, { q, mode }, language);
const find = (...query) => [...ask(...query).relevance.keys()];
const best = (...query) => {
  const tiers = [...ask(...query).relevance];
  return tiers.filter(([, tier]) => tier === tiers[0][1]).map(([recipe]) => recipe);
};
const idsOf = (found) => found.map(({ id }) => id).sort();
const has = (code) => (recipe) => recipe.ingredients.some((ingredient) => ingredient.code === code);
const oneOf = (list) => fc.nat(list.length - 1).map((at) => list[at]);
const check = (numRuns, ...parts) => fc.assert(fc.property(...parts), { seed: 5, numRuns });

const assertAll = (found, isRight, label) => {
  assert.ok(found.length > 0, label);
  assert.deepEqual(idsOf(found.filter((recipe) => !isRight(recipe))), [], label);
};
const assertIncludes = (found, wanted, label) =>
  assertAll(wanted, (recipe) => found.includes(recipe), label);
const assertAlike = (queries, pick, mode) => {
  const wanted = idsOf(pick(queries[0], mode));
  assert.ok(wanted.length > 0, queries[0]);
  for (const language of LANGUAGES) {
    for (const q of queries)
      assert.deepEqual(idsOf(pick(q, mode, language)), wanted, `${q} (${language})`);
  }
};

test('a food is understood in any language, case, width or script', () => {
  assertAlike(
    [
      'onion',
      'ONIONS',
      'oignons',
      'cebollas',
      '玉ねぎ',
      'たまねぎ',
      'ﾀﾏﾈｷﾞ',
      '양파',
      '洋葱',
      '洋蔥',
    ],
    best,
  );
  assertAlike(
    [
      'spinach',
      'epinards',
      'ÉPINARDS',
      'ｓｐｉｎａｃｈ',
      '200 g spinach',
      'ほうれん草を使った料理',
    ],
    best,
  );
});

test('slips and unfinished words are forgiven', () => {
  assertAlike(['broccoli', 'brocoli', 'brocolli', 'ブロコリー', '브로컬리'], best);
  assert.deepEqual(find('mozzar'), find('mozzarella'));
  assert.deepEqual(find('peanut buter'), find('peanut_butter'));
  assert.deepEqual(find('carbonarra', 'category'), find('carbonara', 'category'));
  assert.deepEqual(find('된장찌게', 'category'), find('된장찌개', 'category'));
});

test('several foods may be separated in any way', () => {
  const queries = [
    'egg, tomato',
    'eggs tomatoes',
    'tomato and egg',
    'œufs et tomates',
    'huevos y tomate',
    'tomato, oeufs',
    '卵とトマト',
    '卵、トマト',
    '卵トマト',
    '계란과 토마토',
    '토마토와 달걀',
    '番茄和鸡蛋',
    '鸡蛋番茄',
  ];
  const both = best(queries[0]);
  assertAll(both, has('egg'));
  assertAlike(queries, (...query) => find(...query).slice(0, both.length));
});

test('a longer name is not taken for its parts', () => {
  assertAll(best('peanut butter'), has('peanut_butter'));
  assertAll(
    best('eggplant'),
    (recipe) => has('eggplant')(recipe) || /eggplant/i.test(recipe.text.en.title),
  );
  assert.deepEqual(find('牛乳'), find('milk', 'ingredient', 'ja'));
  assert.deepEqual(find('グラハム'), []);
});

test('kinds count, and stand-ins come after', () => {
  assertIncludes(best('cheese'), recipes.filter(has('feta')));
  const tiers = ask('cheddar').relevance;
  const [own, served] = ['cheddar', 'cheese'].map((code) =>
    recipes.find(
      (recipe) =>
        has(code)(recipe) && !/cheddar/i.test(recipe.text.en.title) === (code === 'cheese'),
    ),
  );
  assert.ok(tiers.get(own) > tiers.get(served) && tiers.get(served) > 0);
});

test('any two foods of a dish find it, ahead of dishes with only one', () =>
  check(150, oneOf(recipes), fc.nat(), (recipe, at) => {
    const codes = recipe.ingredients.map(({ code }) => code).filter((code) => !isBasic(code));
    const pair = [codes[at % codes.length], codes[(at + 1) % codes.length]];
    const { relevance, codes: accounted } = ask(pair.join(', '));
    const [first, second] = pair.map((code) => ask(code).relevance);
    assert.ok(pair.every((code) => accounted.has(code)));
    for (const [other, tier] of relevance) {
      if (!first.has(other) || !second.has(other)) assert.ok(tier < relevance.get(recipe));
    }
    assert.ok(relevance.has(recipe));
  }));

test('every ingredient finds its dishes by its name in each language', () => {
  const lost = index.foods.codes.flatMap((code) =>
    LANGUAGES.filter(
      (language) => !find(foodName(code, language), 'ingredient', language).some(has(code)),
    ).map((language) => `${code} ${language}`),
  );
  assert.deepEqual(lost, []);
});

test('a title finds its dish among the best, in either mode', () =>
  check(500, oneOf(recipes), oneOf(LANGUAGES), oneOf(MODES), (recipe, language, mode) => {
    const { title } = recipe.text[language];
    assert.ok(best(title, mode, language).includes(recipe), title);
  }));

test('"satay" finds the peanut satays in both modes', () => {
  for (const mode of MODES) {
    assert.ok(find('satay', mode).some(({ allergens }) => allergens.includes('peanuts')));
    assertAlike(['satay', 'サテ', '沙爹'], find, mode);
  }
});

test('every browse chip finds exactly its kind first', () => {
  for (const language of LANGUAGES) {
    for (const code of [...CATEGORIES, ...CUISINES]) {
      const name = dishKindName(code, language);
      const wanted = recipes.filter(({ category, cuisine }) => [category, cuisine].includes(code));
      const found = find(name, 'category', language).slice(0, wanted.length);
      assert.deepEqual(idsOf(found), idsOf(wanted), name);
    }
    for (const code of [...SLOTS, ...MOODS]) {
      const wanted = recipes.filter(({ slots, moods }) => [...slots, ...moods].includes(code));
      assert.deepEqual(idsOf(find(code, 'category', language)), idsOf(wanted), code);
    }
  }
});

test('kinds combine', () => {
  const queries = [
    'quick, Korean, Soups',
    'quick Korean soup',
    'soupe coréenne rapide',
    'sopa coreana rápida',
    '簡単 韓国 スープ',
    '간단한 한식 수프',
    '快手韩式汤',
  ];
  assertAlike(queries, best, 'category');
  assertAll(
    find(queries[1], 'category'),
    ({ cuisine, moods }) => cuisine === 'korean' && moods.includes('quick'),
  );
  assertAll(
    find('vegan dinner', 'category'),
    ({ notFor, slots }) => !notFor.includes('vegan') && slots.includes('dinner'),
  );
});

test('broad kinds and foods work as kinds of dish', () => {
  assertAll(find('meat', 'category'), ({ notFor }) => notFor.includes('pescatarian'));
  assertIncludes(
    find('seafood', 'category'),
    ['shrimp', 'salmon'].flatMap((code) => recipes.filter(has(code))),
  );
  assertIncludes(find('leek', 'category'), recipes.filter(has('leek')));
  const listed = Object.values(broadKinds).flatMap(
    ({ among = '' }) => among.match(/(?<![@\w])\w+/g) ?? [],
  );
  assert.deepEqual(
    listed.filter((code) => !isKnownCode(code)),
    [],
  );
});

test('"without" and "free" rule a food out', () => {
  for (const q of [
    'breakfast without eggs',
    'egg-free breakfast',
    'desayuno sin huevo',
    '卵なし 朝食',
    '无鸡蛋早餐',
  ]) {
    assertAll(
      find(q, 'category'),
      ({ allergens, slots }) => !allergens.includes('egg') && slots.includes('breakfast'),
      q,
    );
  }
  assertAll(find('sans gluten', 'category'), ({ allergens }) => !allergens.includes('gluten'));
});

test('no results offers what does have some, in the language asked for', () => {
  assert.match(ask('lazanya').nearSpellings[0], /lasagn/);
  assert.ok(
    ask('chicken qwxzv', 'category', 'fr').nearSpellings.includes(foodName('chicken', 'fr')),
  );
  assert.deepEqual(ask('qwxzv').nearSpellings, []);
  assert.deepEqual(find('spinach, qwxzv'), find('spinach'));
});

test('any text gets a sound answer', () => {
  const name = fc.tuple(oneOf(ingredientCodes), oneOf(LANGUAGES)).map((pick) => foodName(...pick));
  const odd = oneOf([
    'constructor',
    '__proto__',
    '<b>',
    '(',
    '[a',
    '\\',
    '|',
    '\ud83d',
    '\0',
    'without',
    '1/0',
    '&',
    "'s",
    'ー',
    '々',
    'ㅋ',
    'ﷺ',
  ]);
  const piece = fc.oneof(
    name,
    name.map((text) => text.slice(1)),
    odd,
    fc.string({ unit: 'grapheme' }),
    fc.string(),
  );
  const query = fc
    .tuple(fc.array(piece), oneOf(['', ' ', ',']))
    .map(([pieces, gap]) => pieces.join(gap).slice(0, LIMITS.queryLength));
  check(500, query, oneOf(MODES), oneOf(LANGUAGES), (q, mode, language) => {
    const { relevance, nearSpellings } = ask(q, mode, language);
    const tiers = [...relevance.values()];
    assert.deepEqual(
      tiers,
      [...tiers].sort((a, b) => b - a),
    );
    assert.ok(nearSpellings.length <= (tiers.length > 0 ? 0 : 5));
    for (const offer of nearSpellings) assert.ok(find(offer, mode, language).length > 0);
  });
});

test('the reply has the shape of a suggestion, with relevance and the codes accounted for', async () => {
  const reply = await app.inject({
    url: '/search',
    query: { q: 'feta' },
    headers: { 'accept-language': 'fr' },
  });
  const [{ relevance, ...first }] = reply.json().recipes;
  const suggested = await app.inject({
    method: 'POST',
    url: '/suggestions',
    payload: { ingredients: [], slots: ['lunch'] },
  });
  searchReply.parse(reply.json());
  assert.deepEqual(Object.keys(first), Object.keys(suggested.json().slots.lunch[0]));
  assert.equal(first.title, catalogue.byId.get(first.id).text.fr.title);
  assert.ok(Number.isInteger(relevance) && first.matchedCodes.includes('feta'));
  for (const q of ['', ' , ']) {
    assert.deepEqual((await app.inject({ url: '/search', query: { q } })).json(), {
      recipes: [],
      nearSpellings: [],
    });
  }
});

test('a long reply is gzipped for a client that takes it', async () => {
  const get = (encoding) =>
    app.inject({ url: '/search?q=egg', headers: { 'accept-encoding': encoding } });
  const [zipped, plain] = await Promise.all(['br, gzip', 'gzip;q=0'].map(get));
  assert.equal(zipped.headers['content-encoding'], 'gzip');
  assert.equal(gunzipSync(zipped.rawPayload).toString(), plain.body);
});
