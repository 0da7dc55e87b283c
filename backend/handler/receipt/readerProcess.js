// The child process of reader.js. Any failure but a refusal ends it, and it is replaced.
import { Refusal } from '../Refusal.js';
import { parseReceipt } from './parseReceipt.js';
import { decodePicture } from './picture.js';
import { readRows } from './readRows.js';
import { noReceipt, tooSlow } from './refusals.js';

const outcomeOf = async ({ image, language, deadline }) => {
  try {
    const { rows, isPartial } = await readRows(await decodePicture(image), language, deadline);
    const receipt = parseReceipt(rows, language);
    if (receipt.lines.length === 0) throw isPartial ? tooSlow() : noReceipt();
    return { receipt: { ...receipt, isPartial } };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { ...error, message: error.message } };
  }
};

process.on('message', async (job) => {
  process.send({ ...(await outcomeOf(job)), memory: process.memoryUsage.rss() });
});
process.on('disconnect', () => process.exit());
// A signal to the whole group must let the receipt in hand finish: the server ends this process.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
