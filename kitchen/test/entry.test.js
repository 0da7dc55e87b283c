import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  LANGUAGES,
  LIMITS,
  UNITS,
  commonFoodsOf,
  foodName,
  formatAmount,
  formatNumber,
  readEntry,
  readNumber,
  splitEntries,
} from '../index.js';

const SEEDED = { seed: 11, numRuns: 300 };
const anyLanguage = fc.constantFrom(...LANGUAGES);

/** Each row is `line = name | code | quantity unit`. */
const reads = (language, rows) =>
  test(`reads ${language} lines`, () => {
    const wanted = rows.trim().split(/\s*\n\s*/);
    const got = wanted.map((row) => {
      const [line] = row.split(' = ');
      const { name, code, quantity, unit } = readEntry(line, language);
      return `${line} = ${name} | ${code} | ${quantity === null ? unit : `${quantity} ${unit}`}`;
    });
    assert.deepEqual(got, wanted);
  });

reads(
  'en',
  `
  rice = rice | rice | null
  cream 0,25 l = cream | cream | 0.25 l
  2 lbs ground beef = ground beef | ground_beef | 2 lb
  1,000 g Flour = Flour | flour | 1000 g
  1 1/2 cups of sugar = sugar | sugar | 1.5 cup
  1½ kg potatoes = potatoes | potato | 1.5 kg
  2% milk = 2% milk | milk | null
  2% milk 1 gal = 2% milk | milk | 1 gal
  7up = 7up | soft_drink | null
  00 flour = 00 flour | flour | null
  half and half = half and half | light_cream | null
  five spice = five spice | five_spice | null
  7 grain bread = 7 grain bread | bread | null
  a dozen eggs = eggs | egg | 12 piece
  half a dozen eggs = eggs | egg | 6 piece
  two lemons = lemons | lemon | 2 piece
  2 x 400 g chickpeas = chickpeas | chickpeas | 800 g
  2 cans tomatoes = tomatoes | canned_tomato | 2 can
  1 (14 oz) can tomatoes = tomatoes | canned_tomato | 14 oz
  3 cloves garlic = garlic | garlic | 3 clove
  6 cloves = cloves | cloves | 6 piece
  - apples x3 = apples | apple | 3 piece
  2. Butter (250g) = Butter | butter | 250 g
  [ ] eggs, 12 = eggs | egg | 12 piece
  ground beef 80/20 = ground beef 80/20 | ground_beef | null
  a few carrots = carrots | carrot | null
  3 zorblers = zorblers | null | 3 piece
  9999999 kg rice = rice | rice | null`,
);

reads(
  'fr',
  `
  une douzaine d’œufs = œufs | egg | 12 piece
  25 cl de crème fraîche = crème fraîche | creme_fraiche | 250 ml
  2 c. à soupe de miel = miel | honey | 2 tbsp
  un demi-litre de lait = lait | milk | 0.5 l
  lait demi-écrémé 1 L = lait demi-écrémé | milk | 1 l
  farine T45 = farine T45 | flour | null`,
);

reads(
  'es',
  `
  medio kilo de tomates = tomates | tomato | 0.5 kg
  1.000 g de arroz = arroz | rice | 1000 g
  un kilo y medio de patatas = patatas | potato | 1.5 kg
  leche 6 x 1 L = leche | milk | 6 l`,
);

reads(
  'ja',
  `
  卵 10個 = 卵 | egg | 10 piece
  ・牛乳１．５Ｌ = 牛乳 | milk | 1.5 l
  醤油 大さじ1と1/2 = 醤油 | soy_sauce | 1.5 tbsp
  豆腐一丁 = 豆腐 | tofu | 1 piece
  にんじん2本 = にんじん | carrot | 2 piece
  塩 少々 = 塩 | salt | null
  七味 = 七味 | shichimi | null
  三つ葉 = 三つ葉 | mitsuba | null`,
);

reads(
  'ko',
  `
  양파 두 개 = 양파 | onion | 2 piece
  돼지고기 1근 = 돼지고기 | pork | 600 g
  대파 한 단 = 대파 | spring_onion | 1 bunch
  두부 반 모 = 두부 | tofu | 0.5 piece
  두부 = 두부 | tofu | null`,
);

reads(
  'zh-Hans',
  `
  三个鸡蛋 = 鸡蛋 | egg | 3 piece
  猪肉两斤 = 猪肉 | pork | 1000 g
  半斤虾 = 虾 | shrimp | 250 g
  十二个鸡蛋 = 鸡蛋 | egg | 12 piece
  五香粉 = 五香粉 | five_spice | null
  三文鱼 = 三文鱼 | salmon | null`,
);

test('reads a number however it is written', () => {
  for (const text of ['1,5', '1.5', '１．５', '1½', '1 1/2', ' 3/2 '])
    assert.equal(readNumber(text, 'en'), 1.5, text);
  assert.equal(readNumber('1,000', 'en'), 1000);
  assert.equal(readNumber('1,000', 'fr'), 1);
  assert.equal(readNumber('1 250,5', 'fr'), 1250.5);
  assert.equal(readNumber('1.250,5', 'es'), 1250.5);
  assert.equal(readNumber('72,4', 'en'), 72.4);
  assert.equal(readNumber('0', 'en'), 0);
  for (const text of ['', 'abc', '2 kg', '-1', '1/0', '1.2.3', '1e3'])
    assert.equal(readNumber(text, 'en'), null, text);
});

test('reads back the numbers and amounts that the app writes', () => {
  const measure = fc.constantFrom(
    'g',
    'ml',
    'oz',
    'lb',
    'cup',
    'tbsp',
    'tsp',
    'piece',
    'bunch',
    'pack',
  );
  const property = fc.property(
    anyLanguage,
    fc.nat(39),
    fc.integer({ min: 1, max: 999 }),
    measure,
    (language, at, count, unit) => {
      const [code, quantity] = [commonFoodsOf(language)[at], count < 20 ? count / 2 : count];
      const name = foodName(code, language);
      assert.equal(readNumber(formatNumber(quantity, language), language), quantity);
      const entry = readEntry(`${name} ${formatAmount(quantity, unit, language)}`, language);
      assert.deepEqual(entry, { name, code, quantity, unit });
    },
  );
  fc.assert(property, SEEDED);
});

test('splits a list where its parts are separate foods', () => {
  const split = (text) => splitEntries(text, 'en');
  assert.deepEqual(split('milk, eggs, 1,5 kg potatoes'), ['milk', 'eggs', '1,5 kg potatoes']);
  assert.deepEqual(split('1. milk\r\n\n2) eggs; zorbler, rice'), [
    'milk',
    'eggs',
    'zorbler',
    'rice',
  ]);
  assert.deepEqual(split('卵、牛乳2本、玉ねぎ'), ['卵', '牛乳2本', '玉ねぎ']);
  for (const one of [
    'Tomatoes, Whole Peeled',
    'Cheese, Cheddar',
    'flour, 1 kg',
    'herbs (dill, mint)',
    'Organic, Milk',
  ]) {
    assert.deepEqual(split(one), [one]);
  }
});

test('any text gives a sound entry', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      ...'1 0 ½ / , . x ( ) kg 斤 두 개 半 a dozen milk 卵 % - \n 99999999'.split(' '),
      ' ',
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const text = fc.array(piece, { maxLength: 60, size: 'max' }).map((pieces) => pieces.join(''));
  const property = fc.property(text, anyLanguage, (typed, language) => {
    const { quantity, unit } = readEntry(typed, language);
    assert.ok(
      quantity === null
        ? unit === null
        : quantity > 0 && quantity <= LIMITS.amount && UNITS.includes(unit),
    );
    assert.ok(!Number.isNaN(readNumber(typed, language)));
    assert.ok(splitEntries(typed, language).every((line) => line !== '' && line === line.trim()));
  });
  fc.assert(property, SEEDED);
});
