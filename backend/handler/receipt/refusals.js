import { LIMITS } from '../../../kitchen/terms.js';
import { Refusal } from '../Refusal.js';

const SIZES = `${LIMITS.imageBytes / 2 ** 20} MB and ${LIMITS.imagePixels / 1e6} megapixels`;

export const brokenImage = () => new Refusal(400, 'broken_image', 'The image cannot be decoded.');
export const tooLarge = () => new Refusal(413, 'too_large', `An image may have up to ${SIZES}.`);
export const notAnImage = () =>
  new Refusal(415, 'unsupported_type', 'Expected a JPEG, PNG or WebP image in base64.');
export const noReceipt = () => new Refusal(422, 'no_receipt', 'No receipt was found in the image.');
export const busy = () => new Refusal(503, 'busy', 'Other receipts are being read. Try again.');
export const tooSlow = () => new Refusal(503, 'too_slow', 'The receipt took too long to read.');
export const readerFailed = () =>
  new Refusal(503, 'reader_failed', 'The reader failed. Try again.');
