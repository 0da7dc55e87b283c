import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { browserTest } from './support/browserTest.js';
import {
  addFoods,
  button,
  dayFromNow,
  eventually,
  field,
  onboard,
  openTab,
  radio,
  seeText,
  sheet,
  textsDownward,
} from './support/cook.js';
import { choosePicture, keptPhotos, plainPicture } from './support/pictures.js';

const history = async (page) =>
  (await textsDownward(page.getByTestId(/^(list-head|meal-row)$/))).join('\n');

const startMeal = async (page, title) => {
  await openTab(page, 'Log');
  await button(page, 'Log a meal').click();
  await field(page, 'What did you eat?').fill(title);
};

const logRamenWithPhoto = async (page) => {
  await startMeal(page, 'Ramen');
  await radio(page, 'Eaten out').click();
  await choosePicture(page, await plainPicture());
  await button(page, 'Remove photo').waitFor();
  await button(page, 'Save').click();
  await page.getByTestId('meal-row').waitFor();
};

const exported = async (page) => {
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Settings/ }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Export data.*Photos are not in it/ }).click();
  return JSON.parse(await readFile(await (await download).path(), 'utf8'));
};

browserTest('check 9: a meal’s photo survives a reload, and goes with the meal', async (page) => {
  await onboard(page);
  await logRamenWithPhoto(page);
  await page.reload();
  await openTab(page, 'Log');
  const photo = page.getByTestId('meal-row').locator('img');
  await eventually(async () => assert.equal(await photo.evaluate((img) => img.naturalWidth), 800));
  assert.match(await history(page), /^Today\nRamen \| .* · Eaten out$/);
  assert.equal((await keptPhotos(page)).length, 1);

  await page.getByTestId('meal-row').click();
  await button(page, 'Delete').click();
  await button(sheet(page), 'Delete').click();
  await seeText(page, 'No meals logged yet');
  assert.deepEqual(await keptPhotos(page), []);
});

browserTest('a meal is checked, grouped under its day, and can be edited', async (page) => {
  await onboard(page);
  await startMeal(page, ' ');
  await field(page, 'Calories (kcal)').fill('lots');
  await field(page, 'Date').fill(await dayFromNow(page, 1));
  await field(page, 'Time').fill('');
  await choosePicture(page, Buffer.from('not a picture'));
  await seeText(page, 'Couldn’t use that photo');
  await button(page, 'Save').click();
  for (const error of ['Enter what you ate', 'from 0 to 20,000', 'an earlier day', 'the minutes']) {
    await seeText(page, error);
  }
  await field(page, 'What did you eat?').fill('Crisps');
  await radio(page, 'Snack').click();
  await field(page, 'Calories (kcal)').fill('１５０');
  await field(page, 'Date').fill(await dayFromNow(page, -1));
  await field(page, 'Time').fill('23:30');
  await button(page, 'Save').click();
  await startMeal(page, 'Soup');
  await button(page, 'Save').click();

  await page.getByRole('button', { name: /^Crisps/ }).click();
  await radio(page, 'Other').click();
  await button(page, 'Save').click();
  await eventually(async () =>
    assert.match(
      await history(page),
      /^Today\nSoup .*\nYesterday\nCrisps \| Snack · 11:30.PM · Other · 150.kcal$/,
    ),
  );
});

/** Whether any of the database's files holds the text, in a live row or a deleted one. */
const isOnDisk = (page, text) =>
  page.evaluate(async (sought) => {
    const root = await navigator.storage.getDirectory();
    const handles = await Array.fromAsync((await root.getDirectoryHandle('expo-sqlite')).values());
    const texts = await Promise.all(handles.map(async (file) => (await file.getFile()).text()));
    return texts.some((held) => held.includes(sought));
  }, text);

browserTest('check 11: export holds the records, and delete all leaves none', async (page) => {
  await onboard(page, { allergens: ['Peanuts'] });
  await addFoods(page, ['1 l milk']);
  await openTab(page, 'List');
  await field(page, 'Add to the list').fill('200 g rice');
  await button(page, 'Add').click();
  await logRamenWithPhoto(page);

  const { formatVersion, inventory, list, logs, preferences } = await exported(page);
  assert.deepEqual(
    [formatVersion, inventory[0].name, list[0].quantityText, logs[0].title, preferences.allergens],
    [1, 'milk', '200 g', 'Ramen', ['peanuts']],
  );

  assert.ok(await isOnDisk(page, 'Ramen'));
  await page.getByRole('button', { name: /^Delete all data/ }).click();
  await seeText(page, 'This does not cancel a subscription');
  assert.ok(await button(page, 'Delete all data').isDisabled());
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete all data').click();
  await seeText(page, 'Cook what you have');
  assert.deepEqual(await keptPhotos(page), []);
  assert.ok(!(await isOnDisk(page, 'Ramen')));
  assert.equal(await page.evaluate(() => localStorage.length), 0);

  // With no server to fill the cache again, the next export shows what was left.
  await page.route('**/suggestions', (route) => route.abort());
  await onboard(page);
  const after = await exported(page);
  assert.deepEqual(Object.values(after).filter(Array.isArray).flat(), []);
  assert.deepEqual([after.preferences.allergens, after.settings], [[], {}]);
});
