import assert from 'node:assert/strict';
import { after } from 'node:test';
import { browserTest } from './support/browserTest.js';
import {
  addFoods,
  button,
  checkbox,
  eventually,
  field,
  inventoryRows,
  onboard,
  openTab,
  pickOf,
  seeText,
} from './support/cook.js';
import { startStandInServer } from './support/standInServer.js';

const BANNER = 'Offline – showing earlier ideas';
const standIn = await startStandInServer();
after(standIn.stop);

const useStandIn = (page, manner) => {
  standIn.manner = manner;
  return page.route(/\/(suggestions|search)/, (route) =>
    route.continue({ url: `${standIn.origin}/` }),
  );
};

browserTest(
  'check 7: offline, Today shows cached ideas and the banner, and recovers by itself',
  async (page) => {
    await onboard(page);
    const title = await pickOf(page, 'dinner').getByTestId('recipe-title').innerText();
    await page.context().setOffline(true);
    await seeText(page, BANNER);
    await seeText(pickOf(page, 'dinner'), title);
    await page.context().setOffline(false);
    await page.getByText(BANNER).waitFor({ state: 'detached' });
  },
);

browserTest(
  'while the server hangs, the inventory works; after 10 s Today says so',
  async (page) => {
    await onboard(page);
    await pickOf(page, 'dinner').waitFor();
    await useStandIn(page, 'silent');
    await checkbox(page, 'Light').click();
    await addFoods(page, ['rice']);
    await page.reload();
    await pickOf(page, 'dinner').waitFor();
    await seeText(page, BANNER);
    await openTab(page, 'Inventory');
    await eventually(async () => assert.match((await inventoryRows(page))[0], /^rice/));
  },
);

browserTest('a late reply never replaces a newer one', async (page) => {
  await onboard(page);
  await pickOf(page, 'dinner').waitFor();
  const held = [];
  await page.route('**/suggestions', (route) =>
    route.request().postDataJSON().mood === 'light' ? held.push(route) : route.continue(),
  );
  await checkbox(page, 'Light').click();
  await eventually(() => assert.equal(held.length, 1));
  await checkbox(page, 'Light').click();
  standIn.manner = 'refusing';
  await held[0].continue({ url: `${standIn.origin}/` });
  await page.waitForTimeout(500);
  assert.equal(await page.getByText(BANNER).count(), 0);
});

browserTest('a failed search offers a retry', async (page) => {
  await onboard(page);
  await button(page, 'Search').click();
  await useStandIn(page, 'refusing');
  await field(page, 'Search').last().fill('rice');
  await seeText(page, 'Couldn’t search');
  standIn.manner = 'fixed';
  await button(page, 'Try again').click();
  await seeText(page, '4 dishes');
});

browserTest('a second tab says that the app is open elsewhere, and harms nothing', async (page) => {
  await onboard(page);
  await addFoods(page, ['rice']);
  const second = await page.context().newPage();
  await second.goto('/');
  await seeText(second, 'open in another tab');
  await page.close();
  await button(second, 'Try again').click();
  await openTab(second, 'Inventory');
  await seeText(second, 'rice');
});
