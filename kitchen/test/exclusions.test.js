import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  CATEGORIES,
  LANGUAGES,
  dishKindName,
  exclusionsOf,
  foodName,
  isUnknownDislike,
  matchIngredient,
  readDislikes,
} from '../index.js';

const COMMON =
  'peanut walnut shrimp crab pork beef kiwi celery garlic eggplant cilantro peach'.split(' ');
const JOINTS = {
  en: [' ', ' and ', ' no ', ', ', '/'],
  fr: [' ', ' et ', ' ni ', ', pas de '],
  es: [' ', ' y ', ' ni ', ' sin '],
  ja: ['', 'と', 'や', '・', ' '],
  ko: [' ', '랑 ', '와 ', '하고 '],
  'zh-Hans': ['', '和', '、', '跟'],
};

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 7, numRuns: 300 });
const assertRead = (language, cases) => {
  for (const [text, wanted] of Object.entries(cases)) {
    assert.equal(readDislikes(text, language).dislikes.join(' '), wanted, text);
  }
};
const excludes = (preferences, name) => {
  const code = matchIngredient(name, 'en');
  assert.ok(code, name);
  return exclusionsOf(preferences).excludesFood(code, name);
};
const dish = (fields) => ({
  title: 'Supper',
  category: 'skillet',
  cuisine: 'french',
  ingredients: [],
  ...fields,
});
const hides = (text, language, fields) =>
  exclusionsOf(readDislikes(text, language)).causeAgainst(dish(fields)) === 'dislike';

test('a typed list loses no food, however it is joined', () => {
  assertRead('en', {
    'no pork no beef': 'pork beef',
    'kiwi peanut butter': 'kiwi peanut_butter',
    'all nuts except almonds': 'nuts almond',
    'I’m allergic to seafood and tree nuts': 'fish shellfish nuts',
    'pork and beans': 'pork beans',
    'soy milk eggs': 'soybeans milk egg',
    'tomatoes (raw)': 'tomato',
    'egg-free nut-free': 'egg nuts',
    'brocoli and dried tomatoes': 'broccoli sun_dried_tomato',
  });
  assertRead('fr', {
    'je n’aime pas les champignons ni les olives': 'mushroom olive',
    pâté: 'pate',
  });
  assertRead('es', { 'soy alérgico al marisco y a los frutos secos': 'shellfish nuts' });
  assertRead('ja', {
    パン: 'bread',
    えびかに: 'shrimp crab',
    そばと落花生のアレルギーがあります: 'buckwheat peanut',
  });
  assertRead('ko', { '땅콩이랑 호두': 'peanut walnut', '새우와 게': 'shrimp crab' });
  assertRead('zh-Hans', {
    花生芝麻: 'peanut sesame_seeds',
    葱姜蒜: 'spring_onion ginger garlic',
    牛羊肉: 'beef lamb',
  });
});

test('any list of foods, in any language, excludes each of them', () =>
  check(
    fc.shuffledSubarray(COMMON, { minLength: 2, maxLength: 4 }),
    fc.constantFrom(...LANGUAGES),
    fc.nat(),
    (codes, language, at) => {
      const joint = JOINTS[language][at % JOINTS[language].length];
      const text = codes.map((code) => foodName(code, language)).join(joint);
      const { excludesFood } = exclusionsOf(readDislikes(text, language));
      for (const code of codes) assert.ok(excludesFood(code), `${code} in ${text}`);
    },
  ));

test('what is not understood is kept in the cook’s words', () => {
  assertRead('en', {
    'peanut Zorblax': 'peanut Zorblax',
    'kiwi мясо': 'kiwi мясо',
    'fried food': 'fried',
  });
  assertRead('ja', { くさやが苦手: 'くさや', グラハム: 'グラハム' });
  assert.deepEqual(['Zorblax', 'kiwi', 'stew', '煮物'].filter(isUnknownDislike), ['Zorblax']);
  assert.ok(hides('zorblaxes, qux', 'en', { title: 'Baked qux' }));
  assert.ok(!hides('qux', 'en', { title: 'Quxtail' }));
});

test('any text gives dislikes that can be tested', () =>
  check(fc.string({ unit: 'grapheme' }), fc.constantFrom(...LANGUAGES), (text, language) => {
    const read = readDislikes(text, language);
    assert.ok(read.dislikes.every((dislike) => dislike.trim() !== ''));
    assert.equal(
      typeof exclusionsOf({ ...read, diet: 'vegan' }).excludesFood('rice', text),
      'boolean',
    );
  }));

test('an item is excluded for the other foods in its name', () => {
  const nuts = { allergens: ['tree_nuts'] };
  const named =
    'walnut bread|pain aux noix|pan de nueces|くるみパン|호두 식빵|核桃面包|hazelnut yogurt|reduced walnut bread|bread with walnuts and gluten free';
  for (const name of named.split('|'))
    assert.ok(exclusionsOf(nuts).excludesFood('bread', name), name);
  assert.ok(excludes({ allergens: ['milk'] }, 'cheese bread'));
  assert.ok(excludes({ allergens: ['milk'] }, 'lactose free cheese bread'));
  assert.ok(excludes({ diet: 'vegetarian' }, 'bacon bread'));
  assert.ok(excludes({ dislikes: ['olive'] }, 'olive bread'));
  assert.ok(!excludes({ allergens: ['peanuts'] }, 'walnut bread'));
});

test('a food that the name denies, imitates or only serves does not count', () => {
  const free =
    'nut-free bread|nut and dairy free bread|bread without seeds or nuts|pain sans lait ni noix|pan sin nueces|くるみ不使用パン|호두 없는 빵|不含核桃面包';
  for (const name of free.split('|')) {
    assert.ok(!exclusionsOf({ allergens: ['tree_nuts'] }).excludesFood('bread', name), name);
  }
  assert.ok(!excludes({ allergens: ['milk'] }, 'hazelnut milk'));
  assert.ok(!excludes({ diet: 'pescatarian' }, 'salmon steak'));
  assert.ok(!excludes({ diet: 'vegetarian' }, 'chicken eggs'));
  assert.ok(!excludes({ allergens: ['gluten'] }, 'gluten-free pizza flour'));
  assert.ok(!excludes({ allergens: ['gluten'] }, 'カレー用 豚肉'));
  assert.ok(!exclusionsOf({ diet: 'vegetarian' }).excludesFood('pasta', 'Pâtes Zorblax'));
});

test('avoiding a kind of dish hides the dishes of that kind', () => {
  for (const language of LANGUAGES) {
    for (const category of ['stew', 'soup', 'curry', 'salad', 'pizza', 'sandwich']) {
      assert.ok(
        hides(dishKindName(category, language), language, { category }),
        `${category} ${language}`,
      );
      assert.ok(!hides(dishKindName(category, language), language, {}), `${category} ${language}`);
    }
  }
  const shown = CATEGORIES.filter((category) => !hides('no stew', 'en', { category }));
  assert.equal(shown.length, CATEGORIES.length - 1);
  assert.ok(hides('찌개', 'ko', { category: 'stew' }));
  assert.ok(hides('Indian food', 'en', { cuisine: 'indian' }));
  assert.ok(!hides('French mustard', 'en', {}));
  assert.ok(hides('curries', 'en', { title: 'Curry udon' }));
  assert.ok(hides('quiche', 'en', { title: 'Leek quiche' }));
  assert.ok(!hides('pie', 'en', { title: 'Chicken pieces' }));
});

test('a dislike keeps the digits of its name', () => {
  assertRead('en', {
    '7up, 5 spice, a1 sauce': 'soft_drink five_spice brown_sauce',
    'E220, red 40': 'E220 red 40',
    'kiwi 2': 'kiwi',
  });
});

test('a dried herb is avoided fresh too, and tofu in every kind', () => {
  assert.ok(excludes(readDislikes('dried basil', 'en'), 'basil'));
  assert.ok(excludes({ dislikes: ['tofu'] }, 'silken tofu'));
  assert.ok(excludes({ allergens: ['soy'] }, 'silken tofu'));
});
