import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const PICKER_FOLDERS = ['ImagePicker', 'ImageManipulator'];
const EXPORTS = 'exports';

const dropFromCache = (name) => {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
};

/** Deletes the copies that picking and re-encoding a picture leave behind. */
export const clearPickedCopies = () => PICKER_FOLDERS.forEach(dropFromCache);

export const clearExports = () => dropFromCache(EXPORTS);

/** Offers JSON text as a file. The file stays for now: Android's receiver reads it afterwards. */
export const shareJson = async (name, text) => {
  clearExports();
  const file = new File(Paths.cache, EXPORTS, name);
  file.create({ intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
};
