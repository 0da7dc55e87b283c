import { Directory, File, Paths } from 'expo-file-system';

// iOS moves the document directory on an update, so a photo's path is relative to it.
const FOLDER = 'photos';
const folder = () => new Directory(Paths.document, FOLDER);

export const Photos = {
  /** Keeps the picture at `uri` under `name`, and gives its path. */
  keep: async (uri, name) => {
    folder().create({ idempotent: true });
    await new File(uri).copy(new File(folder(), name));
    return `${FOLDER}/${name}`;
  },

  addressOf: async (path) => new File(Paths.document, path).uri,

  paths: async () =>
    (folder().exists ? folder().list() : []).map(({ name }) => `${FOLDER}/${name}`),

  remove: async (path) => {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
};
