import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  LANGUAGES,
  PLACES,
  daysBetween,
  describeIngredient,
  expiryAfterMove,
  foodName,
  ingredientCodes,
  keepingDays,
  matchIngredient,
  namesOf,
  stateOf,
  stockCodeOf,
  usualPlaceOf,
} from '../index.js';
import { TODAY, itemOf } from './support/kitchens.js';

const SEEDED = { seed: 11, numRuns: 1500 };
const foods = ingredientCodes.filter((code) => describeIngredient(code).section !== 'household');
const anyFood = fc.constantFrom(...foods);
const anyLanguage = fc.constantFrom(...LANGUAGES);
const anyPlace = fc.constantFrom(...PLACES);

const codeOf = (name, language = 'en') => stockCodeOf(name, matchIngredient(name, language));

/** Each row is `name = code place days`. */
const keeps = (title, rows) =>
  test(title, () => {
    const wanted = rows.trim().split(/\s*[;\n]\s*/);
    const got = wanted.map((row) => {
      const [name] = row.split(' = ');
      const code = codeOf(name);
      const place = usualPlaceOf(code, name);
      return `${name} = ${code} ${place} ${keepingDays(code, place, name)}`;
    });
    assert.deepEqual(got, wanted);
  });

/** The days left of a food that is added to the first place and moved through the others. */
const daysAfter = (code, first, ...others) => {
  const days = keepingDays(code, first);
  const added = { ...itemOf(code, { days }), name: foodName(code, 'en'), location: first };
  const moved = others.reduce(
    (item, location) => ({ ...item, location, expiresOn: expiryAfterMove(item, location, TODAY) }),
    added,
  );
  return daysBetween(TODAY, moved.expiresOn);
};

keeps(
  'a cooked staple or a dish is leftovers, and no stock to cook from',
  `cooked pasta;leftover spaghetti;pâtes cuites;reste de pâtes;pasta cocida;茹でパスタ;삶은 파스타
  煮好的意面;cooked quinoa;leftover curry;残りのカレー;cooked potatoes;roast potatoes;leftover risotto`
    .split(/\s*[;\n]\s*/)
    .map((name) => `${name} = leftovers fridge 3`)
    .join(';'),
);

keeps(
  'what recipes take cooked stays itself, for days',
  `leftover beans = beans fridge 3; leftover tuna = canned_tuna fridge 3; leftover pizza = pizza fridge 3
  cooked lentils = cooked_lentils fridge 3; leftover basmati rice = cooked_rice fridge 3`,
);

keeps(
  'opened, fresh and homemade food leaves the shelf',
  `tuna (opened) = canned_tuna fridge 3; open can of beans = beans fridge 4; thon entamé = canned_tuna fridge 3
  atún abierto = canned_tuna fridge 3; ツナ缶 開封済み = canned_tuna fridge 3; 개봉한 참치캔 = canned_tuna fridge 3
  已开封金枪鱼罐头 = canned_tuna fridge 3; fresh egg noodles = egg_noodles fridge 3; 生そば = soba fridge 3
  fresh salsa = salsa fridge 3; homemade stock = stock fridge 3; mayonnaise maison = mayonnaise fridge 3
  fresh noodles = wheat_noodles fridge 3; homemade jam = jam fridge 30; lait UHT = milk pantry 90; dried basil = dried_basil pantry 365`,
);

keeps(
  'a word that only looks like a state changes nothing',
  `roasted almonds = almond pantry 120; pork shoulder roast = pork_shoulder fridge 3; 花生 = peanut pantry 120
  fresh ground pepper = black_pepper pantry 730; 未開封ツナ缶 = canned_tuna pantry 1095
  quinoa non cuit = quinoa pantry 912; homemade bread = bread pantry 4; fresh onions = onion pantry 30`,
);

keeps(
  'the wording of a label leaves a sealed product its date',
  `roasted garlic pasta sauce = pasta_sauce pantry 540; roast chicken stock cubes = chicken_stock pantry 365
  homemade-style mayonnaise = mayonnaise pantry 135; easy open tuna = canned_tuna pantry 1095
  garbanzos cocidos en bote = chickpeas pantry 1278; fideos para cocido = soup_pasta pantry 730
  tagliatelles aux œufs frais = tagliatelle pantry 730; patatas fritas = french_fries freezer 360
  早ゆでパスタ = pasta pantry 730; 国産 鯖水煮 = canned_mackerel pantry 730; 手工挂面 = wheat_noodles pantry 365`,
);

keeps(
  'a state keeps a food usable, and in a place where it lasts',
  `homemade ice cream = ice_cream freezer 90; ゆでそば = soba fridge 3
  leftover roasted garlic pasta sauce = pasta_sauce fridge 3; stock from leftovers = stock fridge 3`,
);

test('no name in the vocabulary has a state', () => {
  const stated = LANGUAGES.flatMap((language) =>
    foods.flatMap((code) => namesOf(code, language).filter((name) => stateOf(name, code))),
  );
  assert.deepEqual(stated, []);
});

const COOKED = {
  en: ['cooked #', 'leftover #'],
  fr: ['# (cuit)', 'restes de #'],
  es: ['# (cocido)', 'sobras de #'],
  ja: ['茹でた#', '残りの#'],
  ko: ['익힌 #', '남은 #'],
  'zh-Hans': ['煮好的#', '剩下的#'],
};

test('nothing named as cooked or leftover keeps over 4 days outside the freezer', () => {
  const property = fc.property(anyFood, anyLanguage, fc.nat(1), (food, language, at) => {
    const name = COOKED[language][at].replace('#', foodName(food, language));
    const code = codeOf(name, language);
    const melts = keepingDays(code, 'fridge') === 0;
    assert.equal(usualPlaceOf(code, name), melts ? 'freezer' : 'fridge', name);
    assert.equal(keepingDays(code, 'pantry', name), 0, name);
    assert.ok(keepingDays(code, 'fridge', name) <= 4, name);
  });
  fc.assert(property, SEEDED);
});

test('being opened, fresh or homemade never lengthens a food’s days', () => {
  const word = fc.constantFrom('opened', 'fresh', 'homemade');
  const property = fc.property(anyFood, anyPlace, word, (code, place, state) => {
    assert.ok(keepingDays(code, place, `my ${state} food`) <= keepingDays(code, place));
  });
  fc.assert(property, SEEDED);
});

test('perishables don’t keep in the pantry, and gain nothing by going back', () => {
  for (const code of ['milk', 'cream', 'tofu', 'leftovers', 'chicken', 'canned_tuna', 'rice']) {
    assert.equal(daysAfter(code, 'fridge', 'pantry'), 0, code);
    assert.equal(daysAfter(code, 'fridge', 'pantry', 'fridge'), 0, code);
  }
  assert.equal(daysAfter('leftovers', 'pantry'), 0);
  assert.equal(daysAfter('dates', 'fridge', 'pantry'), keepingDays('dates', 'pantry'));
});

test('long-life milk, eggs, butter and hard cheese may live in a pantry', () => {
  assert.equal(daysAfter('milk', 'pantry'), 90);
  assert.equal(daysAfter('milk', 'pantry', 'fridge'), 7);
  for (const code of ['egg', 'butter', 'comte', 'manchego']) {
    assert.ok(daysAfter(code, 'fridge', 'pantry') >= 7, code);
  }
});

test('shelf food added to the fridge is open or cooked, unless it lives there sealed', () => {
  const days = ['rice', 'pasta', 'canned_tuna', 'stock', 'beer', 'flour'].map((code) =>
    daysAfter(code, 'fridge'),
  );
  assert.deepEqual(days, [3, 3, 3, 3, 180, 270]);
});

test('sealed shelf food keeps its date into the fridge and back', () => {
  const changed = foods
    .filter((code) => usualPlaceOf(code) === 'pantry' && keepingDays(code, 'pantry') >= 90)
    .filter((code) => daysAfter(code, 'pantry', 'fridge', 'pantry') !== daysAfter(code, 'pantry'));
  assert.deepEqual(changed, []);
});

test('every food has a date in every place', () => {
  const undated = foods.filter((code) =>
    PLACES.some((place) => !Number.isInteger(keepingDays(code, place))),
  );
  assert.deepEqual(undated, []);
});

test('dry and fatty food comes out of the freezer unharmed; the rest has days', () => {
  for (const code of ['flour', 'walnut', 'coffee', 'butter', 'cheddar']) {
    assert.ok(daysAfter(code, 'freezer', 'fridge') >= 21, code);
  }
  for (const code of ['stock', 'beans', 'peas', 'onion', 'milk', 'leftovers', 'mozzarella']) {
    assert.ok(daysAfter(code, 'freezer', 'fridge') <= 5, code);
  }
  assert.equal(daysAfter('stock', 'freezer', 'pantry'), 0);
});
