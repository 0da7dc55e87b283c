import sharp from 'sharp';
import { button } from './cook.js';

export const plainPicture = (width = 800, height = 600) =>
  sharp({ create: { width, height, channels: 3, background: 'tomato' } })
    .png()
    .toBuffer();

/** A till receipt of rows `[words, price]`. */
export const receiptPicture = (rows) => {
  const texts = rows.map(
    ([words, price = ''], at) => `<g transform="translate(0 ${80 + 50 * at})">
      <text x="40">${words}</text><text x="600" text-anchor="end">${price}</text></g>`,
  );
  const svg = `<svg width="640" height="${120 + 50 * rows.length}" font-family="monospace" font-size="30">${texts.join('')}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'white' }).png().toBuffer();
};

export const choosePicture = async (page, buffer) => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (await chooser).setFiles({ name: 'picture.png', mimeType: 'image/png', buffer });
};

/** The names of the photo files that the page keeps. */
export const keptPhotos = (page) =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    return Array.fromAsync((await root.getDirectoryHandle('photos')).keys());
  });
