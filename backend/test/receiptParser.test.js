import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { receiptReply } from '../../kitchen/api.js';
import { LANGUAGES, foodName } from '../../kitchen/index.js';
import { parseReceipt } from '../handler/receipt/parseReceipt.js';

const parse = (text, language = 'en') => parseReceipt(text.split('|'), language);
const RECEIPTS = {
  en: 'CARROTS|1.20 lb @ 2.00 /lb\t2.40 F|COUPON\t0.50-|TOFU\t3.00|2 @ 1.50|TAX\t0.10|TOTAL\t5.00|CASH\t9.00',
  fr: 'CAROTTES\t2,40 €|REMISE\t-0,50|TOFU\t3,00 €|NET A PAYER\t4,90|TVA\t0,26',
  es: '1 ZANAHORIAS\t2,40|2 TOFU\t1,50\t3,00|TOTAL\t5,40|IVA\t0,21',
  ja: 'にんじん\t¥240|豆腐|2個 × 単150\t¥300|値引\t-20|小計\t¥520|合計\t¥561',
  ko: '당근\t1\t2,400|두부\t1,500\t2\t3,000|할인\t-100|합계\t5,300',
  zh: '胡萝卜\t2.40|豆腐\t2\t3.00|合计\t5.40|现金\t10.00',
};

for (const [language, text] of Object.entries(RECEIPTS)) {
  test(`finds only the items of a receipt in ${language}, under an English interface`, () => {
    const { lines } = parse(text);
    const scale = { ja: 100, ko: 1000 }[language] ?? 1;
    assert.deepEqual(
      lines.map(({ price }) => price / scale),
      [2.4, 3],
    );
    assert.deepEqual(
      lines.map(({ name }) => name),
      ['carrot', 'tofu'].map((code) => foodName(code, 'en')),
    );
  });
}

test('a frozen food keeps longer, and a line with no food has no name', () => {
  const [frozen, unknown] = parse('FROZEN SPINACH\t2.00|ZXQW VRT\t4.00').lines;
  assert.deepEqual([frozen.category, frozen.suggestedDays], ['frozen', 90]);
  assert.deepEqual([unknown.name, unknown.category], [null, 'other']);
});

test('gives a date only when it can mean one day', () => {
  for (const [text, day] of [
    ['03/04/2027', null],
    ['03/24/27', '2027-03-24'],
    ['Salem OR 97301|03/04/27', '2027-03-04'],
    ['MERCI|03/04/2027', '2027-04-03'],
    ['2027年3月4日', '2027-03-04'],
    ['30/02/2027', null],
    ['Returns until 2027-05-01', null],
  ]) {
    assert.equal(parse(text).purchasedOn, day, text);
  }
});

test('any rows give a well-formed reply', () => {
  const pieces = Object.values(RECEIPTS).flatMap((text) => text.split(/[|\t]/));
  const piece = fc.oneof(fc.constantFrom(...pieces), fc.string({ unit: 'binary' }), fc.string());
  const rows = fc.array(fc.array(piece, { maxLength: 5 }).map((cells) => cells.join('\t')));
  const isWellFormed = (texts, language) =>
    receiptReply.parse(parseReceipt(texts, language)).lines.every(({ price }) => price > 0);
  fc.assert(fc.property(rows, fc.constantFrom(...LANGUAGES), isWellFormed), {
    seed: 6,
    numRuns: 300,
  });
});

test('the reply keeps word that a receipt was cut short', () => {
  assert.equal(receiptReply.parse({ ...parse(RECEIPTS.en), isPartial: true }).isPartial, true);
});
