import { readFileSync, readdirSync } from 'node:fs';
import yaml from 'js-yaml';

const FOLDER = new URL('../data/recipes/', import.meta.url);

/** Every recipe as its file states it: `{ file, id, entry }`. */
export const readRecipeFiles = () =>
  readdirSync(FOLDER)
    .sort()
    .flatMap((file) => {
      const entries = yaml.load(readFileSync(new URL(file, FOLDER), 'utf8'), { filename: file });
      return Object.entries(entries).map(([id, entry]) => ({ file, id, entry }));
    });
