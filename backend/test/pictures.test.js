import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import sharp from 'sharp';
import { describeIngredient, ingredientCodes } from '../../kitchen/index.js';
import { buildApp } from '../app.js';
import { servedByArt, servedByCode } from '../data/art/servings.js';
import { composePicture } from '../handler/picture/compose.js';
import { artFiles } from '../repository/art.js';
import { loadCatalogue } from '../repository/catalogue.js';

const FLESH =
  `meat-on-bone poultry-leg cut-of-meat bacon hamburger hot-dog sausage ham mince fish sushi shrimp
  fried-shrimp crab lobster squid octopus oyster salmon-fillet white-fillet fish-cake-with-swirl pizza taco burrito
  sandwich spaghetti curry-rice bento-box pot-of-food fish-tin meat-tin`.split(/\s+/);
const EGG_AND_DAIRY =
  'egg cheese-wedge white-cheese butter cream yogurt glass-of-milk honey-pot'.split(' ');

/** The pieces that stand for barred art, or for a food that the diet rules out. */
const barredPieces = (diet, barred) => [
  ...barred.map((art) => servedByArt[art]),
  ...Object.keys(servedByCode)
    .filter((code) => describeIngredient(code).notFor.includes(diet))
    .map((code) => servedByCode[code]),
  ...(barred.includes('egg') ? ['egg'] : []),
];

const catalogue = loadCatalogue();
const app = await buildApp({ catalogue, rateLimit: 1 });
const pictures = catalogue.recipes.map((recipe) => ({ recipe, ...composePicture(recipe) }));

test('every food has art, on the server and in the app', () => {
  const inClient = (path) => new URL(`../../client/${path}`, import.meta.url);
  const list = readFileSync(inClient('src/constants/foodPictures.js'), 'utf8');
  for (const art of new Set([
    'package',
    ...ingredientCodes.map((code) => describeIngredient(code).art),
  ])) {
    assert.ok(existsSync(artFiles.get(art)), art);
    assert.ok(list.includes(`/food/${art}.webp`), art);
    assert.ok(existsSync(inClient(`assets/food/${art}.webp`)), art);
  }
});

for (const [diet, barred] of Object.entries({
  vegetarian: FLESH,
  vegan: [...FLESH, ...EGG_AND_DAIRY],
})) {
  test(`a ${diet} recipe shows no art or piece that breaks the diet`, () => {
    const suiting = pictures.filter(({ recipe }) =>
      recipe.ingredients.every(({ code }) => !describeIngredient(code).notFor.includes(diet)),
    );
    assert.ok(suiting.length > 0);
    const pieces = barredPieces(diet, barred);
    for (const { recipe, beside, morsels } of suiting) {
      for (const { form, colours } of morsels) {
        const piece = [form, ...colours].join(' ');
        assert.ok(!pieces.includes(piece), `${recipe.id}: ${piece}`);
      }
      for (const { art } of beside) assert.ok(!barred.includes(art), `${recipe.id}: ${art}`);
    }
  });
}

test('each recipe has a complete picture of its own, the same every time', () => {
  assert.equal(new Set(pictures.map(({ svg }) => svg)).size, pictures.length);
  for (const { recipe, svg } of pictures) assert.doesNotMatch(svg, /undefined|NaN/, recipe.id);
  assert.equal(composePicture(pictures[0].recipe).svg, pictures[0].svg);
});

test('each category is served as a small square WebP, outside the rate limit', async () => {
  for (const id of new Map(catalogue.recipes.map((r) => [r.category, r.id])).values()) {
    const { headers, rawPayload } = await app.inject(`/pictures/${id}.webp`);
    const { format, width, height } = await sharp(rawPayload).metadata();
    assert.deepEqual(
      [headers['content-type'], format, width, height],
      ['image/webp', 'webp', 512, 512],
    );
    assert.ok(rawPayload.length < 25_000, id);
  }
});

test('a picture may be kept, and is not sent twice', async () => {
  const url = `/pictures/${catalogue.recipes[0].id}.webp`;
  const { headers } = await app.inject(url);
  assert.match(headers['cache-control'], /^public, max-age=\d{7,}$/);
  const again = await app.inject({ url, headers: { 'if-none-match': headers.etag } });
  assert.deepEqual([again.statusCode, again.body], [304, '']);
});

test('an unknown recipe has no picture', async () => {
  const response = await app.inject('/pictures/stone-soup.webp');
  assert.deepEqual([response.statusCode, response.json().error.code], [404, 'not_found']);
});
