// Renders the app's icon and food pictures. Run it after changing backend/data/art.
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';
import sharp from 'sharp';
import { artFiles } from '../backend/repository/art.js';

const FOOD_PIXELS = 96;
const [GREEN, PALE_GREEN, INK] = ['#4CAF50', '#C8E6C9', '#1A1D1E'];

const inClient = (path) => fileURLToPath(new URL(`../client/${path}`, import.meta.url));

const FRIDGE = `
  <g stroke="${INK}" stroke-width="3" stroke-linecap="round" stroke-linejoin="round">
    <rect x="-18" y="-28" width="41" height="61" rx="9" fill="${INK}"/>
    <rect x="-22" y="-32" width="41" height="61" rx="9" fill="#fff"/>
    <path d="M-22-12h41M-15-23v5M-15-5v8"/>
    <path d="M-6 17C-11 4-1-3 12-3c1 13-5 24-18 20Z" fill="${GREEN}" stroke-width="2.4"/>
    <path d="M-9 21 4 6" stroke-width="2.4"/>
  </g>`;

const fridgeOn = (ground, scale) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-50 -50 100 100">
    ${ground}<g transform="scale(${scale})">${FRIDGE}</g></svg>`);

const square = (corner) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${GREEN}"/>`;
const glow = `<circle cx="34" cy="-36" r="46" fill="${PALE_GREEN}" opacity=".3"/>`;

const drawIcons = () =>
  Promise.all([
    sharp(fridgeOn(square(0) + glow, 1.08))
      .removeAlpha()
      .toFile(inClient('assets/icon.png')),
    // Android may mask all but a centred circle, 61% of the width across.
    sharp(fridgeOn('', 0.74)).toFile(inClient('assets/mark.png')),
    sharp(fridgeOn(square(22), 1.25))
      .resize(48)
      .toFile(inClient('assets/favicon.png')),
  ]);

const drawFoods = async () => {
  await rm(inClient('assets/food'), { recursive: true, force: true });
  await mkdir(inClient('assets/food'));
  for (const [name, file] of artFiles) {
    await sharp(file)
      .resize(FOOD_PIXELS)
      .webp({ quality: 85 })
      .toFile(inClient(`assets/food/${name}.webp`));
  }
};

const listFoods = async () => {
  const filepath = inClient('src/constants/foodPictures.js');
  const entries = [...artFiles.keys()]
    .sort()
    .map((name) => `'${name}': require('../../assets/food/${name}.webp'),`);
  const source = `// Written by scripts/drawAssets.js.\nexport default {\n${entries.join('\n')}\n};`;
  await writeFile(filepath, await format(source, { ...(await resolveConfig(filepath)), filepath }));
};

await Promise.all([drawIcons(), drawFoods(), listFoods()]);
