// The part of expo-file-system that we use, over a real temporary folder and as strict as it is.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const root = path.join(tmpdir(), `meal-planner-phone-${process.pid}`);
const pathOf = (part) => (part.uri ?? part).replace('file://', '');

class Entry {
  constructor(...parts) {
    this.path = path.join(...parts.map(pathOf));
    this.uri = `file://${this.path}`;
    this.name = path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  create({ intermediates } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  write(content) {
    fs.writeFileSync(this.path, content);
  }

  textSync() {
    return fs.readFileSync(this.path, 'utf8');
  }

  async copy(target) {
    fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL);
  }
}

export class Directory extends Entry {
  create({ idempotent } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }

  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export const Paths = {
  document: new Directory(root, 'document'),
  cache: new Directory(root, 'cache'),
};

export const removeDisk = () => fs.rmSync(root, { recursive: true, force: true });

export const formatDisk = () => {
  removeDisk();
  Object.values(Paths).forEach((folder) => fs.mkdirSync(folder.path, { recursive: true }));
};

/** Every file that the app has, such as `document/photos/1.jpg`. */
export const filesOnDisk = () =>
  fs
    .readdirSync(root, { recursive: true })
    .filter((name) => fs.statSync(path.join(root, name)).isFile())
    .sort();
