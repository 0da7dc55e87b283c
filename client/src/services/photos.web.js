// The browser's private file system stands for the document directory.
const FOLDER = 'photos';
const addresses = new Map();

const folder = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(FOLDER, { create: true });
const nameOf = (path) => path.slice(FOLDER.length + 1);

export const Photos = {
  keep: async (uri, name) => {
    const file = await (await folder()).getFileHandle(name, { create: true });
    await (await fetch(uri)).body.pipeTo(await file.createWritable());
    return `${FOLDER}/${name}`;
  },

  addressOf: async (path) => {
    if (!addresses.has(path)) {
      const file = await (await folder()).getFileHandle(nameOf(path));
      addresses.set(path, URL.createObjectURL(await file.getFile()));
    }
    return addresses.get(path);
  },

  paths: async () => {
    const names = (await folder()).keys();
    const paths = [];
    for await (const name of names) paths.push(`${FOLDER}/${name}`);
    return paths;
  },

  remove: async (path) => {
    URL.revokeObjectURL(addresses.get(path));
    addresses.delete(path);
    await (await folder()).removeEntry(nameOf(path));
  },
};
