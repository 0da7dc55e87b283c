import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { LANGUAGES, addDays, commonFoodsOf, foodName, isDay, readEntry } from '../index.js';

const MONDAY = '2027-01-11';
const SEEDED = { seed: 23, numRuns: 300 };

/** Each row is `line = name | what its dates come to`. */
const reads = (language, order, rows) =>
  test(`reads dates in ${language} lines, written ${order}`, () => {
    const wanted = rows.trim().split(/\s*\n\s*/);
    const got = wanted.map((row) => {
      const [line] = row.split(' = ');
      const { name, dueOn, since, fault } = readEntry(line, language, { today: MONDAY, order });
      const days = [dueOn, since && `since ${since}`].filter(Boolean).join(' ');
      return `${line} = ${fault ?? `${name} | ${days || 'none'}`}`;
    });
    assert.deepEqual(got, wanted);
  });

reads(
  'en',
  'mdy',
  `
  milk expires tomorrow = milk | 2027-01-12
  2 lbs beef, use by 2/3 = beef | 2027-02-03
  ham EXP 25/1 = ham | 2027-01-25
  ham use by 12/28 = ham | 2026-12-28
  ham use by the 20th = ham | 2027-01-20
  ham use by Fri 1/22 = ham | 2027-01-22
  milk expires in 2-3 days = milk | 2027-01-13
  chicken 2 days left = chicken | 2027-01-13
  chicken frozen 12/20 = chicken frozen 12/20 | since 2026-12-20
  soup made Friday good for 4 days = soup made Friday | 2027-01-12 since 2027-01-08
  soup made tomorrow = soup made tomorrow | none
  pizza frozen 3.49 = pizza frozen | none
  peas frozen 2.19 = peas frozen | none
  opened mayo 2 = opened mayo | none
  opened sun dried tomatoes = opened sun dried tomatoes | none
  pizza 1/8 = pizza 1/8 | none
  ham use by the 2nd = unclearDate
  chili 1/9 = unclearDate
  yogurt (exp 15-Jan-2027) = yogurt | 2027-01-15
  rice bb 02/2028 = rice | 2028-02-29
  milk expires in a week = milk | 2027-01-18
  milk expired 2 days ago = milk | 2027-01-09
  milk expired friday = milk | 2027-01-08
  eggs by Friday = eggs | 2027-01-15
  eggs by next Monday = eggs | 2027-01-18
  milk 1/15 = milk | 2027-01-15
  soup made last Monday = soup made last Monday | since 2027-01-04
  scallops 10/20 = scallops 10/20 | none
  beef 80/20 = beef 80/20 | none
  wine 2019 = wine 2019 | none
  parmesan 24 months = parmesan 24 months | none
  ham use by 31/2 = unclearDate
  milk expires next week = unclearDate
  milk expires in a few days = unclearDate`,
);

reads('en', 'dmy', 'beef use by 2/3 = beef | 2027-03-02');

reads(
  'fr',
  'dmy',
  `
  lait DLC 12/01 = lait | 2027-01-12
  jambon a consommer avant le 1er fevrier = jambon | 2027-02-01
  yaourt périme après-demain = yaourt | 2027-01-13
  yaourt périmé depuis 2 jours = yaourt | 2027-01-09
  poulet acheté avant-hier = poulet acheté avant-hier | since 2027-01-09
  yaourt périmé vendredi = yaourt | 2027-01-08
  yaourt périme vendredi = yaourt | 2027-01-15
  crème DLC 15 janvier 25 cl = crème | 2027-01-15
  poulet cuit le 09/01/2027 = poulet cuit le 09/01/2027 | since 2027-01-09
  poulet congelé le 20.12 = poulet congelé le 20.12 | since 2026-12-20
  riz DDM 12/27 = unclearDate
  comté 18 mois = comté 18 mois | none`,
);

reads(
  'es',
  'dmy',
  `
  leche caduca el 15 de enero = leche | 2027-01-15
  pollo caduca pasado mañana = pollo | 2027-01-13
  leche vence el viernes = leche | 2027-01-15
  miel caduca 15 ago = miel | 2027-08-15
  pollo comprado hace 2 días = pollo comprado hace 2 días | since 2027-01-09`,
);

reads(
  'ja',
  'ymd',
  `
  牛乳 賞味期限１月１２日 = 牛乳 | 2027-01-12
  卵 10個 賞味期限27.01.25 = 卵 | 2027-01-25
  豆腐 来週の金曜まで = 豆腐 | 2027-01-22
  牛乳1/15(金) = 牛乳 | 2027-01-15
  牛乳 来月5日まで = 牛乳 | 2027-02-05
  ハム 15日まで = ハム | 2027-01-15
  ハム 消費期限あと3日 = ハム | 2027-01-14
  ハム 消費期限3日 = unclearDate`,
);

reads(
  'ko',
  'ymd',
  `
  우유 유통기한 내일 = 우유 | 2027-01-12
  우유 유통기한 1주일 지남 = 우유 | 2027-01-04
  우유 내일모레까지 = 우유 | 2027-01-13
  두부 금요일까지 = 두부 | 2027-01-15
  우유 유통기한 3일 남음 = 우유 | 2027-01-14`,
);

reads(
  'zh-Hans',
  'ymd',
  `
  牛奶 明天到期 = 牛奶 | 2027-01-12
  豆腐 下周五到期 = 豆腐 | 2027-01-22
  牛奶 过期3天 = 牛奶 | 2027-01-08
  豆腐 下下周五到期 = 豆腐 | 2027-01-29
  牛奶 3天前过期 = 牛奶 | 2027-01-08
  酸奶 生产日期1月5日 保质期21天 = 酸奶 生产日期1月5日 | 2027-01-26 since 2027-01-05`,
);

const LABELS = {
  en: ['mdy', 'use by #'],
  fr: ['dmy', 'DLC #'],
  es: ['dmy', 'caduca #'],
  ja: ['ymd', '#まで'],
  ko: ['ymd', '#까지'],
  'zh-Hans': ['ymd', '#到期'],
};

test('a day is read as itself, however its language writes it', () => {
  const property = fc.property(
    fc.constantFrom(...LANGUAGES),
    fc.nat(39),
    fc.nat(1500),
    fc.integer({ min: -30, max: 290 }),
    fc.constantFrom('numeric', 'short', 'long'),
    fc.constantFrom('numeric', undefined),
    (language, at, daysOn, daysLeft, month, year) => {
      const today = addDays(MONDAY, daysOn);
      const dueOn = addDays(today, daysLeft);
      const style = { day: 'numeric', month, year, timeZone: 'UTC' };
      const written = new Date(dueOn).toLocaleDateString(language, style);
      const [order, label] = LABELS[language];
      const name = foodName(commonFoodsOf(language)[at], language);
      const line = `${name} ${label.replace('#', written)}`;
      const read = readEntry(line, language, { today, order });
      assert.deepEqual([read.name, read.dueOn, read.quantity], [name, dueOn, null], line);
    },
  );
  fc.assert(property, SEEDED);
});

test('any mix of date words gives real days or none', () => {
  const pieces = 'milk exp bought 0 1 31 2027 99999 / . - jan days ago fri 月 日 まで 前'.split(
    ' ',
  );
  const property = fc.property(
    fc.array(fc.constantFrom(...pieces, ' ', ' '), { maxLength: 12 }),
    (some) => {
      const { dueOn, since } = readEntry(some.join(''), 'en', { today: MONDAY, order: 'mdy' });
      assert.ok([dueOn, since].every((day) => day === null || isDay(day)));
    },
  );
  fc.assert(property, SEEDED);
});
