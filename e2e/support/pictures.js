import sharp from 'sharp';
import { button } from './cook.js';

export const plainPicture = (width = 800, height = 600) =>
  sharp({ create: { width, height, channels: 3, background: 'tomato' } })
    .png()
    .toBuffer();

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
