import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, statSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { CLIENT, runExpo } from './expo.js';

export const WEB_FOLDER = process.env.WEB_FOLDER ?? join(CLIENT, 'dist');

const STAMP = join(WEB_FOLDER, '.sources');
const SOURCES = [
  'App.js',
  'index.js',
  'app.json',
  'metro.config.js',
  'src',
  'assets',
  'public',
  '../kitchen',
  '../package-lock.json',
];
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };

const filesIn = (path) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesIn(join(path, name)))
    : [path];

const fingerprintSources = () =>
  SOURCES.flatMap((source) => filesIn(join(CLIENT, source)))
    .reduce(
      (hash, file) => hash.update(readFileSync(file)),
      createHash('sha1').update(process.env.EXPO_PUBLIC_API_URL ?? ''),
    )
    .digest('hex');

const compress = async (file) => {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
};

/** Builds the web app, unless the build is of these very sources. A packed release has only the build. */
export const buildWebIfStale = async () => {
  if (!existsSync(join(CLIENT, 'App.js'))) return;
  const fingerprint = fingerprintSources();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === fingerprint) return;
  await runExpo(['export', '--platform', 'web', '--output-dir', WEB_FOLDER]);
  await Promise.all(
    filesIn(WEB_FOLDER)
      .filter((file) => /\.(js|wasm|ttf|html)$/.test(file))
      .map(compress),
  );
  await writeFile(STAMP, fingerprint);
};
