import { LIMITS } from '../../../kitchen/terms.js';
import { notAnImage, tooLarge } from './refusals.js';

// sharp would also take SVG, TIFF and more: those decoders are never reached.
const SIGNATURE = /^(?:\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

export const imageBytesOf = (base64) => {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length > LIMITS.imageBytes) throw tooLarge();
  if (!SIGNATURE.test(bytes.toString('latin1', 0, 12))) throw notAnImage();
  return bytes;
};
