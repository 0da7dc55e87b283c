import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fastify from 'fastify';
import sharp from 'sharp';
import { receiptReply } from '../../kitchen/api.js';
import { LIMITS } from '../../kitchen/index.js';
import { sendError } from '../controller/errors.js';
import { receiptsRoute } from '../controller/receipts.js';
import { createReceiptQueue } from '../handler/receipt/queue.js';
import { createReader } from '../handler/receipt/reader.js';
import { drawReceipt } from './support/drawReceipt.js';

const LINES = [
  'CORNER MARKET',
  '2027-03-01 10:15',
  ['WHOLE MILK', '2.49'],
  ['BABY SPINACH', '3.10'],
  ['CHICKEN BREAST', '7.85'],
  ['TOTAL', '13.44'],
];
const app = fastify().setErrorHandler(sendError).register(receiptsRoute);
after(() => app.close());
const post = (image) =>
  app.inject({ method: 'POST', url: '/receipts/parse', body: { image: image.toString('base64') } });
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png()
    .toBuffer();

for (const degrees of [0, 7, 90, 180]) {
  test(`reads a receipt turned by ${degrees} degrees`, async () => {
    const reply = await post(await drawReceipt(LINES, { degrees }));
    const { lines, purchasedOn } = receiptReply.parse(reply.json());
    assert.deepEqual(
      lines.map(({ price }) => price),
      [2.49, 3.1, 7.85],
    );
    assert.deepEqual(
      lines.map(({ category }) => category),
      ['dairy', 'produce', 'meat_fish'],
    );
    assert.equal(purchasedOn, '2027-03-01');
  });
}

test('refuses what is too large, broken, no image or no receipt', async () => {
  const statusOf = async (image) => (await post(await image)).statusCode;
  assert.equal(await statusOf(Buffer.alloc(LIMITS.imageBytes + 1)), 413);
  assert.equal(await statusOf(Buffer.alloc(2 * LIMITS.imageBytes)), 413);
  assert.equal(await statusOf(blank(7100, 7100)), 413);
  assert.equal(await statusOf(Buffer.from('<svg/>')), 415);
  assert.equal(await statusOf((await drawReceipt(LINES)).subarray(0, 400)), 400);
  assert.equal(await statusOf(blank(300, 300)), 422);
});

test('a reader that dies or overruns costs one request', async (t) => {
  const reader = createReader();
  t.after(() => reader.stop());
  const image = await drawReceipt(LINES);
  const read = (ms) => reader.read({ image, language: 'en', deadline: Date.now() + ms });
  const doomed = read(30_000);
  process.kill(reader.pid(), 'SIGKILL');
  await assert.rejects(doomed, { code: 'reader_failed' });
  await assert.rejects(read(1), { code: 'too_slow' });
  assert.equal((await read(30_000)).lines.length, 3);
});

test('the queue refuses at once what would be late, and recovers', async () => {
  const queue = createReceiptQueue({ isWarm: () => false, read: async ({ id }) => id }, () => 0);
  const [first, second, third] = [1, 2, 3].map((id) => queue.read({ id }));
  await assert.rejects(third, { statusCode: 503, code: 'busy' });
  assert.deepEqual(await Promise.all([first, second]), [1, 2]);
  assert.equal(await queue.read({ id: 4 }), 4);
});
