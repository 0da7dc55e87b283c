import { Image } from 'paddleocr';
import sharp from 'sharp';
import { LIMITS } from '../../../kitchen/terms.js';
import { brokenImage, tooLarge } from './refusals.js';

// A budget of area, not of length, so that a long receipt keeps legible letters.
const MOST_PIXELS = 1600 * 1200;
const LONGEST_SIDE = 3200;
const SHORTEST_SIDE = 32;
const MOST_ENLARGEMENT = 2;

sharp.cache(false);
sharp.concurrency(1);

const refuseBroken = () => Promise.reject(brokenImage());

/** The image upright, in RGB, at the size that the engines read best. */
export const decodePicture = async (bytes) => {
  const image = sharp(bytes, { limitInputPixels: false, autoOrient: true });
  const { width, height } = (await image.metadata().catch(refuseBroken)).autoOrient;
  if (width * height > LIMITS.imagePixels) throw tooLarge();
  const scale = Math.min(
    Math.sqrt(MOST_PIXELS / (width * height)),
    LONGEST_SIDE / Math.max(width, height),
    Math.max(1, Math.min(MOST_ENLARGEMENT, 1200 / Math.max(width, height))),
  );
  const [columns, rows] = [width, height].map((side) =>
    Math.max(SHORTEST_SIDE, Math.round(side * scale)),
  );
  const pixels = await image
    .flatten({ background: 'white' })
    .resize(columns, rows, { fit: 'fill' })
    .toColourspace('srgb')
    .raw()
    .toBuffer()
    .catch(refuseBroken);
  return new Image(columns, rows, 3, pixels);
};
