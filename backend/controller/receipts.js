import { receiptRequest } from '../../kitchen/api.js';
import { LIMITS } from '../../kitchen/index.js';
import { imageBytesOf } from '../handler/receipt/imageBytes.js';
import { createReceiptQueue } from '../handler/receipt/queue.js';
import { createReader } from '../handler/receipt/reader.js';
import { busy } from '../handler/receipt/refusals.js';
import { requestLanguage } from './requestLanguage.js';

const BODY_BYTES = Math.ceil(LIMITS.imageBytes / 3) * 4 + 1024;
const MOST_UPLOADS = 8;

export const receiptsRoute = async (app) => {
  const reader = createReader();
  const queue = createReceiptQueue(reader);
  app.addHook('onClose', async () => reader.stop());

  // Before the body is read, so that a rush of large images takes no memory.
  let uploads = 0;
  const admit = async (request, reply) => {
    if (uploads >= MOST_UPLOADS || !queue.hasRoom()) throw busy();
    uploads += 1;
    reply.raw.once('close', () => (uploads -= 1));
  };

  app.post('/receipts/parse', { bodyLimit: BODY_BYTES, preParsing: admit }, (request) =>
    queue.read({
      image: imageBytesOf(receiptRequest.parse(request.body).image),
      language: requestLanguage(request),
    }),
  );
};
