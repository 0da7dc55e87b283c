import { randomUUID } from 'expo-crypto';
import { clearExports, clearPickedCopies } from '../services/files';
import { encodeJpeg, pickImage } from '../services/imagePicker';
import { Photos } from '../services/photos';
import { commit } from './commit';
import { recordsOf } from './tables';

export { mayUseCamera, openCameraSettings } from '../services/imagePicker';

const MOST_PIXELS = 1_500_000;

export const photoAddress = Photos.addressOf;

/** Picks a meal photo and keeps it. Gives its path, or null if the cook backs out. */
export const pickMealPhoto = async (source) => {
  try {
    const picture = await pickImage(source);
    if (!picture) return null;
    const { uri } = await encodeJpeg(picture, { mostPixels: MOST_PIXELS });
    return await Photos.keep(uri, `${randomUUID()}.jpg`);
  } finally {
    clearPickedCopies();
  }
};

const removeUnused = async (paths) => {
  // A save that is still queued may be about to use one of them.
  await commit(() => ({}));
  const used = new Set(recordsOf('meals').map(({ photoPath }) => photoPath));
  await Promise.all(paths.filter((path) => path && !used.has(path)).map(Photos.remove));
};

/** Deletes those of the photos that no meal has. One that resists goes at the next launch. */
export const releasePhotos = (paths) => removeUnused(paths).catch(() => {});

/** Deletes every file that no record refers to: stray photos, picked copies and exports. */
export const sweepFiles = async () => {
  await removeUnused(await Photos.paths());
  clearPickedCopies();
  clearExports();
};
