import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import fluentCodePoints from '../data/art/fluent.js';

const DRAWN_FOLDER = fileURLToPath(new URL('../data/art', import.meta.url));
const FLUENT_FOLDER = join(
  dirname(createRequire(import.meta.url).resolve('@lobehub/fluent-emoji-3d/package.json')),
  'assets',
);

/** The picture file of each art name: a Fluent emoji, or a drawing where Fluent has none that fits. */
export const artFiles = new Map([
  ...Object.entries(fluentCodePoints).map(([name, codePoint]) => [
    name,
    join(FLUENT_FOLDER, `${codePoint}.webp`),
  ]),
  ...readdirSync(DRAWN_FOLDER)
    .filter((file) => file.endsWith('.svg'))
    .map((file) => [basename(file, '.svg'), join(DRAWN_FOLDER, file)]),
]);
