import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { BLENDS, FORMS } from '../data/words/foodRules.js';
import * as states from '../data/words/states.js';
import {
  LANGUAGES,
  commonFoodsOf,
  completeFood,
  describeIngredient,
  foldText,
  foodName,
  ingredientCodes,
  isBasic,
  isKnownCode,
  matchIngredient,
  namesOf,
  placeHintOf,
} from '../index.js';

const SEEDED = { seed: 7, numRuns: 300 };
const anyLanguage = fc.constantFrom(...LANGUAGES);
const anyCode = fc.constantFrom(...ingredientCodes);

/** Each row is `name = code`, or `name = -` where no answer is the right one. */
const matches = (title, language, rows) =>
  test(title, () => {
    const wanted = rows.trim().split(/\s*[;\n]\s*/);
    const got = wanted.map((row) => {
      const [name] = row.split(' = ');
      return `${name} = ${matchIngredient(name, language) ?? '-'}`;
    });
    assert.deepEqual(got, wanted);
  });

for (const language of LANGUAGES) {
  test(`every ${language} name resolves to its own food`, () => {
    const strays = ingredientCodes.flatMap((code) =>
      namesOf(code, language).filter((name) => matchIngredient(name, language) !== code),
    );
    assert.deepEqual(strays, []);
  });

  matches(
    `any language is understood under ${language}`,
    language,
    `
    tomato = tomato; Tomatoes = tomato; tomates = tomato; epinards = spinach; ÉPINARDS = spinach
    oeuf = egg; Œuf = egg; 玉ねぎ = onion; たまねぎ = onion; タマネギ = onion; ﾀﾏﾈｷﾞ = onion
    양파 = onion; 洋葱 = onion; 洋蔥 = onion; 牛乳 = milk; pechugas de pollo = chicken_breast`,
  );

  test(`${language} has 40 common foods, none of them basic`, () => {
    const codes = commonFoodsOf(language).filter((code) => isKnownCode(code) && !isBasic(code));
    assert.equal(new Set(codes).size, 40);
  });
}

matches(
  'a food word inside another name is not that food',
  'en',
  `
  eggplant = eggplant; peanut butter = peanut_butter; almond milk = almond_milk
  chicken stock = chicken_stock; lemon dish soap = dish_soap; lemon zorbler = -
  hazelnut milk = plant_milk; pecan butter = nut_butter; Chicken Stroganoff = -
  Coconut Body Butter = skin_cream; rice and beans = -; chicken with broccoli = -; salmon steaks = salmon
  Jumbo White Eggs = egg; banana flour = -; mushroom sauce = -`,
);

matches(
  'shop wording is seen through',
  'en',
  `
  Acme Organic Baby Spinach 5 oz = spinach; Sparkling Water Lime = sparkling_water
  Beans, Black = black_beans; Cheese, Cheddar = cheddar; No Salt Added Chickpeas = chickpeas
  Sugar-Free Vanilla Almond Milk = almond_milk; Yogurt, Cherry = flavoured_yogurt
  Lacinato (Dinosaur) Kale = kale; ORG BNLS SKNLS CHKN BRST = chicken_breast; corn starch = cornstarch
  Beef with Ginger Broth = beef_stock; Oat Beverage = oat_milk`,
);

matches(
  'a preserved or imitation food is not the plain one',
  'en',
  `
  canned tomatoes = canned_tomato; tomatoes, diced = canned_tomato; salmon (tinned) = canned_salmon
  gluten-free penne = gluten_free_pasta; vegan feta = vegan_cheese; vegan shrimp = -
  dried strawberries = dried_fruit; dried thyme = dried_thyme; dried zucchini = -; smoked swordfish = -
  tomato powder = -; garlic, powdered = garlic_powder; dairy-free Greek yogurt = plant_yogurt
  Vegan Cheddar Cheese Slices = vegan_cheese; chocolate covered raisins = chocolates`,
);

matches(
  'a dried herb or a fresh kind has its own code, and a gluten-free food keeps its mark or is unknown',
  'en',
  `
  dried parsley = dried_parsley; basilic séché = dried_basil; 乾燥パセリ = dried_parsley
  ドライバジル = dried_basil; tomillo seco = dried_thyme; ground sage = dried_sage; 鲜面条 = fresh_noodles
  fresh anchovies = fresh_anchovy; fresh beans = green_beans; 八丁味噌 = miso
  gluten free crackers = crackers; gluten free couscous = -; gluten free noodles = -`,
);

matches(
  'a slip is forgiven where only one food is near',
  'en',
  `
  brocoli = broccoli; chiken = chicken; tomatoe = tomato; almnod milk = almond_milk
  mill = -; carpet = -; 브로컬리 = broccoli`,
);

matches(
  'French has its head first',
  'fr',
  `
  pâté = pate; pâtes = pasta; pâte = -; pate feuilletee = puff_pastry; pommes de terre = potato
  2 belles tomates bien mûres = tomato; yaourt à la mangue = flavoured_yogurt; poulet au curry = -
  1 noisette de beurre = butter; lait de noisette = plant_milk; beurre sans sel = butter
  cuillère à soupe d'huile d'olive = olive_oil; pavés de saumon surgelés = salmon; sauce au poivre = -`,
);

matches(
  'Spanish has its head first',
  'es',
  `
  Filetes de merluza Hacendado ultracongelados = hake; Bebida de avena = oat_milk
  Leche entera sin lactosa = lactose_free_milk; Aceite corporal de coco = skin_cream; limones = lemon
  Galletas con chocolate y naranja = cookies; Melocotón en almíbar = canned_peach`,
);

matches(
  'Japanese has its head last',
  'ja',
  `
  ★玉ねぎ(みじん切り) = onion; 北海道産じゃがいも = potato; 豚肉(バラ) = pork_belly
  いちご味ヨーグルト = flavoured_yogurt; カレー用牛肉 = beef; 鶏肉の炒め = -; Nutella 2個 = chocolate_spread`,
);

matches(
  'Korean has its head last',
  'ko',
  `
  닭 가슴살 = chicken_breast; 국내산 깐 양파 = onion; 딸기맛 우유 = flavoured_milk; 소파 = -; 감자조림 = -`,
);

matches(
  'Chinese has its head last',
  'zh-Hans',
  `
  新鲜雞蛋 = egg; 有机西红柿 = tomato; 草莓味酸奶 = flavoured_yogurt; 西红柿炒鸡蛋 = -; 土豆丝 = potato`,
);

test('the rules name only known foods', () => {
  const named = [
    ...Object.values(states).filter((list) => typeof list === 'string'),
    ...Object.values(states.MEALS),
    ...Object.entries(BLENDS).flatMap(([code, rows]) => [code, ...rows.flat()]),
    ...Object.values(FORMS).flatMap(({ becomes, stays, spoils }) => [
      ...Object.entries(becomes).flat(),
      stays,
      spoils,
    ]),
  ].flatMap((list) => list?.split(/\s+/) ?? []);
  const unknown = named.filter((term) => term[0] !== '@' && !isKnownCode(term.replace('-', '')));
  assert.deepEqual(unknown, []);
});

test('a vegan version of meat or fish is never the animal food', () => {
  const isFlesh = (code) => describeIngredient(code)?.notFor.includes('vegetarian');
  const leaks = ingredientCodes
    .filter((code) => isFlesh(code) && describeIngredient(code).section === 'meat_fish')
    .map((code) => `vegan ${foodName(code, 'en')}`)
    .filter((name) => isFlesh(matchIngredient(name, 'en')));
  assert.deepEqual(leaks, []);
});

test('case, outer spaces and a size leave the match alone', () => {
  const property = fc.property(anyCode, anyLanguage, (code, language) => {
    const name = ` ${foodName(code, language).toUpperCase()} (500 g) `;
    assert.equal(matchIngredient(name, language), code);
  });
  fc.assert(property, SEEDED);
});

test('any text gives a known code or none, and sound completions', () => {
  const word = fc.tuple(anyCode, anyLanguage).map((pair) => foodName(...pair));
  const piece = fc.oneof(
    word,
    fc.string({ unit: 'binary' }),
    fc.string(),
    fc.constant('constructor'),
  );
  const text = fc.array(piece, { maxLength: 30 }).map((pieces) => pieces.join(' '));
  const property = fc.property(text, anyLanguage, (typed, language) => {
    const code = matchIngredient(typed, language);
    assert.ok(code === null || isKnownCode(code));
    const offers = completeFood(typed, language, 5);
    assert.ok(offers.length <= 5 && offers.every((offer) => isKnownCode(offer.code)));
  });
  fc.assert(property, SEEDED);
});

test('completion leads with everyday foods, from the first letter', () => {
  const first = (text, language) => completeFood(text, language, 5)[0];
  assert.deepEqual(first('e', 'en'), { code: 'egg', name: 'eggs' });
  assert.deepEqual(first('たまね', 'ja'), { code: 'onion', name: '玉ねぎ' });
  assert.equal(first('epin', 'fr').code, 'spinach');
  assert.equal(first('양ㅍ', 'ko').code, 'onion');
  assert.equal(first('둡', 'ko').code, 'tofu');
  assert.equal(first('西红', 'en').code, 'tomato');
  assert.equal(first('brocol', 'en').code, 'broccoli');
  assert.equal(first('spianc', 'en').code, 'spinach');
  assert.ok(completeFood('thig', 'en', 5).some(({ code }) => code === 'chicken_thigh'));
  assert.deepEqual(completeFood(' ', 'en', 5), []);
});

test('a frozen food is hinted to the freezer', () => {
  for (const name of [
    'Frozen peas',
    'épinards surgelés',
    'merluza ultracongelada',
    '冷凍うどん',
    '냉동 만두',
    '速冻饺子',
  ]) {
    assert.equal(placeHintOf(name), 'freezer', name);
  }
  for (const name of ['peas', 'never frozen beef', '果冻', '冻干草莓'])
    assert.equal(placeHintOf(name), null, name);
});

test('folding drops case, accents, ligatures, width and katakana', () => {
  assert.equal(foldText('  ŒUFS  Épicés ＡＢ ﾀﾏﾈｷﾞ 양파'), 'oeufs epices ab たまねぎ 양파');
});
