import { createHash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { artFiles } from '../../repository/art.js';
import { Refusal } from '../Refusal.js';
import { composePicture } from './compose.js';

const CACHE_BYTES = 6 * 1024 * 1024;

const render = async (recipe) => {
  // Loaded here, so that the server starts without it.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const { svg, beside } = composePicture(recipe);
  const layers = await Promise.all(
    beside.map(async ({ art, size, left, top }) => ({
      input: await sharp(artFiles.get(art)).resize(size).ensureAlpha().raw().toBuffer(),
      raw: { width: size, height: size, channels: 4 },
      left,
      top,
    })),
  );
  const bytes = await sharp(Buffer.from(svg))
    .composite(layers)
    .removeAlpha()
    .webp({ quality: 76, effort: 2 })
    .toBuffer();
  return { bytes, etag: `"${createHash('sha1').update(bytes).digest('base64url')}"` };
};

/** Gives a function from a recipe's id to its picture's bytes and ETag. */
export const createPictures = (catalogue) => {
  // One at a time: a screenful of cards would otherwise take every worker thread, and their memory.
  let queue = Promise.resolve();
  const cache = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ bytes }) => bytes.length,
    ignoreFetchAbort: true,
    fetchMethod: (id) => {
      const picture = queue.then(() => render(catalogue.byId.get(id)));
      queue = Promise.allSettled([picture]).then(() => {});
      return picture;
    },
  });
  return (id) => {
    if (!catalogue.byId.has(id)) throw new Refusal(404, 'not_found', 'There is no such recipe.');
    return cache.fetch(id);
  };
};
