// Cuts the Ionicons font down to the icons that the app names.
import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { FULL_FONT, findNamedIcons } from './namedIcons.js';

const ASSETS = new URL('../client/assets/', import.meta.url);

const glyphs = findNamedIcons();
const font = await subsetFont(
  readFileSync(FULL_FONT),
  String.fromCodePoint(...Object.values(glyphs)),
  { targetFormat: 'truetype' },
);
writeFileSync(new URL('icons.ttf', ASSETS), font);
writeFileSync(new URL('icons.json', ASSETS), `${JSON.stringify(glyphs, null, 2)}\n`);
