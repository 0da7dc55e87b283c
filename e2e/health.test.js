import assert from 'node:assert/strict';
import { browserTest } from './support/browserTest.js';
import { button, dayFromNow, field, onboard, radio, seeText } from './support/cook.js';
import { buyInSandbox, openFromMore } from './support/subscriber.js';

const openHealth = async (page) => {
  await onboard(page);
  await openFromMore(page, 'Health & Trends');
  await buyInSandbox(page);
};

const saveWeight = async (page, kg, days) => {
  await field(page, 'Weight in kg').fill(kg);
  await field(page, 'Date').fill(await dayFromNow(page, days));
  await button(page, 'Save').click();
};

browserTest('weight 72,4 is saved as 72.4 kg and charted; bad input is refused', async (page) => {
  await openHealth(page);
  await button(page, 'Add weight').click();
  await saveWeight(page, '19,9', 1);
  await seeText(page, 'from 20 to 400 kg');
  await seeText(page, 'today or an earlier day');
  await saveWeight(page, '72,4', 0);
  await button(page, 'Add weight').click();
  await saveWeight(page, '74', -20);
  await page.getByRole('img', { name: /^Weight · Your entries · 72\.4 kg on/ }).waitFor();
  await radio(page, '30 days').click();
  await page.getByRole('img', { name: /From 74 kg on .* to 72\.4 kg on/ }).waitFor();

  await page.getByRole('button', { name: /^Delete 74 kg/ }).click();
  await seeText(page, 'Weight deleted');
  assert.equal(await page.getByTestId('weight-row').filter({ visible: true }).count(), 1);
});

browserTest('calories burned are charted only while they are shared', async (page) => {
  await openHealth(page);
  await seeText(page, 'Aim for 150 minutes');
  const chart = page.getByRole('img', { name: /^Calories · Burned by activity \(sample\)/ });
  const toggle = page.getByRole('switch', { name: 'Read active energy' });
  await toggle.click();
  await chart.waitFor();
  await radio(page, '90 days').click();
  await seeText(page, 'over 90 days with a value');
  await toggle.click();
  await chart.waitFor({ state: 'detached' });
});
