import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import unitNames from '../data/unitNames.js';
import {
  LANGUAGES,
  LIMITS,
  commonFoodsOf,
  foodName,
  formatAmount,
  formatNumber,
  matchIngredient,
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
  pizza frozen 3.49 = pizza frozen | pizza | null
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
  9999999 kg rice = rice | rice | null
  milk $3.49 = milk | milk | null
  bacon 3.49 = bacon | bacon | null
  2 lb chicken @ $3.99/lb = chicken | chicken | 2 lb
  eggs (exp Jan 20) = eggs (exp Jan 20) | egg | null
  milk 2027-01-10 = milk 2027-01-10 | milk | null
  eggs 12 10/3 = eggs 10/3 | egg | 12 piece
  2 mars bars = mars bars | chocolates | 2 piece
  opened 1/2 jar pesto = opened pesto | pesto | 0.5 jar
  1 lb 4 oz ground beef = ground beef | ground_beef | 1.25 lb
  1 lb (450 g) butter = butter | butter | 1 lb
  3 14oz cans tomatoes = tomatoes | canned_tomato | 42 oz
  2 400g cans chickpeas = chickpeas | chickpeas | 800 g
  2 chicken breasts 900g = chicken breasts | chicken_breast | 900 g
  2 steaks 300g each = steaks | beef_steak | 600 g
  1 cup flour (120g) = flour | flour | 120 g
  2 packs of 6 eggs = eggs | egg | 12 piece
  eggs 12 pack = eggs | egg | 12 piece
  gallon of milk = milk | milk | 1 gal
  3 large cloves garlic = garlic | garlic | 3 clove
  2 sticks butter = butter | butter | 8 oz
  salmon 2 fillets = salmon fillets | salmon | 2 piece
  1 and 1/2 cups rice = rice | rice | 1.5 cup
  93/7 ground beef = 93/7 ground beef | ground_beef | null
  1 lb 99/1 turkey = 99/1 turkey | turkey | 1 lb
  1,250 kg chicken = chicken | chicken | 1.25 kg
  1 head celery = celery | celery | 1 bunch
  1 head broccoli = broccoli | broccoli | 1 piece
  ground beef 500 = ground beef | ground_beef | 500 g
  50 shrimp = shrimp | shrimp | 50 piece
  1 milk = milk | milk | 1 piece
  2 milks = milks | milk | 2 piece`,
);

reads(
  'fr',
  `
  une douzaine d’œufs = œufs | egg | 12 piece
  25 cl de crème fraîche = crème fraîche | creme_fraiche | 250 ml
  2 c. à soupe de miel = miel | honey | 2 tbsp
  un demi-litre de lait = lait | milk | 0.5 l
  lait demi-écrémé 1 L = lait demi-écrémé | milk | 1 l
  farine T45 = farine T45 | flour | null
  1 kg de pommes à 2,50 € le kilo = pommes | apple | 1 kg
  lait DLC 10.01 = lait DLC 10.01 | milk | null
  1kg500 carottes = carottes | carrot | 1.5 kg
  1.250 kg poulet = poulet | chicken | 1.25 kg
  4 yaourts 125g = yaourts | yogurt | 500 g
  deux cents grammes de lardons = lardons | lardons | 200 g
  2 pieds de porc = pieds de porc | pork_trotter | 2 piece`,
);

reads(
  'es',
  `
  medio kilo de tomates = tomates | tomato | 0.5 kg
  1.000 g de arroz = arroz | rice | 1000 g
  un kilo y medio de patatas = patatas | potato | 1.5 kg
  leche 6 x 1 L = leche | milk | 6 l
  6 leches = leches | milk | 6 piece
  2 latas de 400 g de tomate = tomate | canned_tomato | 800 g
  kilo y medio de papas = papas | potato | 1.5 kg
  huevos 12 L = huevos | egg | 12 piece`,
);

reads(
  'ja',
  `
  卵 10個 = 卵 | egg | 10 piece
  食パン6枚切り = 食パン6枚切り | sandwich_bread | null
  ・牛乳１．５Ｌ = 牛乳 | milk | 1.5 l
  醤油 大さじ1と1/2 = 醤油 | soy_sauce | 1.5 tbsp
  豆腐一丁 = 豆腐 | tofu | 1 piece
  にんじん2本 = にんじん | carrot | 2 piece
  塩 少々 = 塩 | salt | null
  七味 = 七味 | shichimi | null
  三つ葉 = 三つ葉 | mitsuba | null
  八丁味噌 = 八丁味噌 | miso | null
  豚バラ 300g 498円(税込) = 豚バラ | pork_belly | 300 g
  卵 10個入り 2パック = 卵 | egg | 20 piece
  鶏もも肉 2枚 600g = 鶏もも肉 | chicken_thigh | 600 g
  2分の1 玉ねぎ = 玉ねぎ | onion | 0.5 piece
  玉ねぎ2分の1個 = 玉ねぎ | onion | 0.5 piece
  キャベツ半分 = キャベツ | cabbage | 0.5 piece
  豚こま300 = 豚こま | sliced_pork | 300 g
  食パン1斤 = 食パン | sandwich_bread | 1 piece`,
);

reads(
  'ko',
  `
  양파 두 개 = 양파 | onion | 2 piece
  돼지고기 1근 = 돼지고기 | pork | 600 g
  대파 한 단 = 대파 | spring_onion | 1 bunch
  두부 반 모 = 두부 | tofu | 0.5 piece
  두부 = 두부 | tofu | null
  우유 1L 2개 = 우유 | milk | 2 l
  사과 1kg 5개 = 사과 | apple | 1 kg
  쌀 10kg 3만원 = 쌀 | rice | 10 kg
  2 단호박 = 단호박 | kabocha | 2 piece`,
);

reads(
  'zh-Hans',
  `
  三个鸡蛋 = 鸡蛋 | egg | 3 piece
  猪肉两斤 = 猪肉 | pork | 1000 g
  半斤虾 = 虾 | shrimp | 250 g
  十二个鸡蛋 = 鸡蛋 | egg | 12 piece
  五香粉 = 五香粉 | five_spice | null
  三文鱼 = 三文鱼 | salmon | null
  1斤2两猪肉 = 猪肉 | pork | 600 g
  牛肉两百克 = 牛肉 | beef | 200 g
  两百克牛肉 = 牛肉 | beef | 200 g
  一点五斤牛肉 = 牛肉 | beef | 750 g
  牛奶一箱12盒 = 牛奶 | milk | 12 pack
  2根芹菜 = 芹菜 | celery | 2 piece
  猪肉 15元一斤 = 猪肉 | pork | null`,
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

// `D` is a day of the month and `M` a month.
const TAILS = {
  en: ['$D.49', '£1.20', '(exp Jan D)', '2027-M-D', 'use by M/D', 'best before D Jan', 'by Friday'],
  fr: ['D,35 €', '1€20', 'DLC D/M', 'DLC D.M', 'à consommer avant le D mars'],
  es: ['D,95€', '$D', 'caducidad D/M/27', 'caduca el D de mayo'],
  ja: ['D8円', '¥D8', 'M/Dまで', '賞味期限M月D日', '明日まで'],
  ko: ['D,500원', 'M월 D일까지', '유통기한 M/D', 'D일까지'],
  'zh-Hans': ['D元', '￥D.8', 'M月D日到期', '保质期至2027年M月D日'],
};

test('a price or a date changes neither the food nor its amount', () => {
  const property = fc.property(
    anyLanguage,
    fc.nat(39),
    fc.constantFrom('', ' 2', ' 500 g'),
    fc.nat(),
    fc.tuple(fc.integer({ min: 1, max: 28 }), fc.integer({ min: 1, max: 12 })),
    (language, at, amount, which, [day, month]) => {
      const line = foodName(commonFoodsOf(language)[at], language) + amount;
      const pattern = TAILS[language][which % TAILS[language].length];
      const tail = pattern.replace(/D(?!LC)/, day).replace('M', month);
      const { name, ...read } = readEntry(`${line} ${tail}`, language);
      const { name: plainName, ...plain } = readEntry(line, language);
      assert.deepEqual(read, plain);
      assert.equal(matchIngredient(name, language), plain.code);
      if (/[$£€¥￥円원元]/.test(tail)) assert.equal(name, plainName);
    },
  );
  fc.assert(property, SEEDED);
});

test('keeps the words of a date in the name', () => {
  for (const [food, words, language] of [
    ['chicken', 'use by 10/3', 'en'],
    ['leche', 'caducidad 10/01', 'es'],
    ['牛乳', '1/10まで', 'ja'],
    ['우유', '1월 10일까지', 'ko'],
    ['牛奶', '1月10日到期', 'zh-Hans'],
  ]) {
    const { name } = readEntry(`${food} ${words}`, language);
    assert.equal(name.replace(/[()]/g, ''), `${food} ${words}`);
  }
});

/** Each row is `text = part | part`, or a text that stays whole. */
const splits = (language, rows) =>
  test(`splits ${language} lists`, () => {
    for (const row of rows.trim().split(/\s*\n\s*/)) {
      const [text, parts = text] = row.split(' = ');
      assert.equal(splitEntries(text, language).join(' | '), parts);
    }
  });

splits(
  'en',
  `
  onion, red onion = onion | red onion
  chicken, chicken breast = chicken | chicken breast
  milk, cheese, cheddar = milk | cheese | cheddar
  milk / eggs / bread = milk | eggs | bread
  milk, eggs and orange juice = milk | eggs | orange juice
  milk, eggs, and bread = milk | eggs | bread
  milk, macaroni and cheese = milk | macaroni and cheese
  2 onions and 3 carrots = 2 onions | 3 carrots
  milk, exp 1/10, eggs, $3 = milk, exp 1/10 | eggs, $3
  Fruit: apples, pears = apples | pears
  salt and vinegar chips
  chicken and mushroom soup
  one and a half lemons
  beef/pork mince
  garlic and herb cream cheese
  lemon garlic chicken
  yogurt: strawberry
  milk: 2 l`,
);

splits(
  'fr',
  `
  oignon, oignon rouge = oignon | oignon rouge
  Frigo : lait, œufs et pain = lait | œufs | pain
  yaourt fraise et banane`,
);

splits(
  'es',
  `
  arroz, arroz integral = arroz | arroz integral
  leche, huevos y pan = leche | huevos | pan`,
);

splits(
  'ja',
  `
  卵 牛乳 玉ねぎ = 卵 | 牛乳 | 玉ねぎ
  卵・牛乳・玉ねぎ = 卵 | 牛乳 | 玉ねぎ
  卵 10個 牛乳 1本 = 卵 10個 | 牛乳 1本
  さといもとにんじん = さといも | にんじん
  鶏肉 もも 卵 牛乳 = 鶏肉 もも | 卵 | 牛乳
  抹茶 ミルク アイス
  国産 豚肉 こま切れ
  バニラ・アイス`,
);

splits(
  'ko',
  `
  계란 우유 양파 = 계란 | 우유 | 양파
  돼지고기 목살 양파 마늘 = 돼지고기 목살 | 양파 | 마늘
  양파 두 개 대파 한 단 = 양파 두 개 | 대파 한 단
  계란이랑 우유 = 계란 | 우유
  딸기 우유
  김치 참치 볶음밥
  돼지고기 목살`,
);

splits(
  'zh-Hans',
  `
  鸡蛋 牛奶 西红柿 = 鸡蛋 | 牛奶 | 西红柿
  鸡蛋和牛奶 = 鸡蛋 | 牛奶
  西红柿炒鸡蛋`,
);

test('drops the headings of a list', () => {
  const list = 'Shopping list\nDairy:\nmilk\n## For Sunday\n- rice\n【野菜】\nなす';
  assert.deepEqual(splitEntries(list, 'en'), ['milk', 'rice', 'なす']);
});

test('three foods are three items, however they are parted', () => {
  const property = fc.property(
    anyLanguage,
    fc.uniqueArray(fc.nat(39), { minLength: 3, maxLength: 3 }),
    fc.constantFrom(', ', '、', ' / ', '\n'),
    (language, places, separator) => {
      const names = places.map((at) => foodName(commonFoodsOf(language)[at], language));
      assert.deepEqual(splitEntries(names.join(separator), language), names);
    },
  );
  fc.assert(property, SEEDED);
});

test('a long list keeps every food, and one past the limit stays whole', () => {
  for (const separator of [', ', '\n']) {
    const listOf = (pairs) => Array(pairs).fill(['milk', 'rice']).flat().join(separator);
    assert.equal(splitEntries(listOf(150), 'en').length, 300);
    assert.deepEqual(splitEntries(listOf(5000), 'en'), [listOf(5000)]);
  }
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

test('an amount of nothing, or of too much, is a fault', () => {
  const faultOf = (line) => readEntry(line, 'en').fault;
  for (const line of ['0 eggs', 'milk 0 l', '卵 0個']) assert.equal(faultOf(line), 'nothing', line);
  assert.equal(faultOf('9999999 kg rice'), 'tooMuch');
  for (const line of ['00 flour', '0% yogurt', 'yaourt 0', '0,5 l milk', '10 eggs'])
    assert.equal(faultOf(line), undefined, line);
});

test('any text gives a sound entry', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      ...'1 0 ½ / , . x ( ) kg 斤 두 개 半 a dozen milk 卵 % - $ 円 exp and ・ : \n 99999999'.split(
        ' ',
      ),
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
        : quantity > 0 && quantity <= LIMITS.amount && unit in unitNames,
    );
    assert.ok(!Number.isNaN(readNumber(typed, language)));
    assert.ok(splitEntries(typed, language).every((line) => line !== '' && line === line.trim()));
  });
  fc.assert(property, SEEDED);
});

test('a cut, a blend or a number in a name is read with its food', () => {
  const codes = {
    '鶏肉 もも': 'chicken_thigh',
    '豚肉 もも': 'pork',
    もも: 'peach',
    'beef/pork mince': 'ground_meat',
    'pork/beef mince': 'ground_meat',
    'tres leches': 'cake',
    '500克装饰糖': 'sprinkles',
  };
  for (const [line, code] of Object.entries(codes)) assert.equal(readEntry(line).code, code, line);
});
