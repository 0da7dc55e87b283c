import assert from 'node:assert/strict';
import { browserTest } from './support/browserTest.js';
import {
  addFoods,
  button,
  checkbox,
  eventually,
  onboard,
  pickOf,
  radio,
  seeText,
  sheet,
} from './support/cook.js';
import { buyInSandbox, openFromMore } from './support/subscriber.js';

const tiles = (page) => page.getByTestId('plan-meal');
const dishesOf = (page) =>
  tiles(page).evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel.replace(/^.*?: /, '')));

browserTest(
  'check 8: Plan shows the paywall, and its grid after a sandbox purchase',
  async (page) => {
    await page.clock.setFixedTime('2026-12-28T09:00:00+01:00');
    await onboard(page);
    await openFromMore(page, 'Plan');
    await seeText(page, 'sample prices');
    assert.equal(await tiles(page).count(), 0);
    await radio(page, 'Yearly, $29.99 a year').click();
    await buyInSandbox(page);
    await seeText(page, 'Monday, December 28');
    await seeText(page, 'Sunday, January 3');
    assert.equal(await tiles(page).count(), 21);
  },
);

browserTest(
  'auto-fill keeps a chosen dish, and the week can be changed and shopped for',
  async (page) => {
    await onboard(page);
    const chosen = await pickOf(page, 'dinner').getByTestId('recipe-title').innerText();
    await pickOf(page, 'dinner').getByRole('button').first().click();
    await button(page, 'Add to plan').click();
    await buyInSandbox(page);
    await button(page, 'Add to plan').click();
    await sheet(page).getByRole('radio').last().click();
    await button(page, 'Dinner, Nothing planned').click();
    await button(page, 'Back').click();
    await addFoods(page, [{ line: 'Secret Farm leeks', days: 4 }, 'eggs', 'rice', 'onions']);

    const sent = [];
    page.on('request', (request) => sent.push(request.url(), request.postData()));
    await openFromMore(page, 'Plan');
    await button(page, 'Auto-fill').click();
    await seeText(page, 'Planned 20 meals');
    const filled = await dishesOf(page);
    assert.equal(filled.at(-1), chosen);
    assert.equal(new Set(filled).size, 21);
    assert.match(sent.join(), /"leek"/);
    assert.doesNotMatch(sent.join(), /secret/i);

    await tiles(page).first().click();
    await button(page, 'Swap').click();
    await page.getByTestId('plan-dish').first().click();
    await eventually(async () => assert.ok(!filled.includes((await dishesOf(page))[0])));
    await tiles(page).first().click();
    await button(page, 'Clear').click();
    await eventually(async () => assert.equal((await dishesOf(page))[0], 'Nothing planned'));

    await button(page, 'Add week’s missing to list').click();
    await seeText(page, /Added \d+ items to the list/);
    await button(page, 'Add week’s missing to list').click();
    await seeText(page, 'Already on the list');
  },
);

browserTest(
  'with no server a plan opens and refills, and marks newly excluded dishes',
  async (page) => {
    await onboard(page);
    await addFoods(page, ['eggs']);
    await openFromMore(page, 'Plan');
    await buyInSandbox(page);
    await button(page, 'Auto-fill').click();
    await seeText(page, 'Planned 21 meals');
    const filled = await dishesOf(page);

    await page.route(/suggestions|search/, (route) => route.abort());
    await page.reload();
    await openFromMore(page, 'Plan');
    await eventually(async () => assert.deepEqual(await dishesOf(page), filled));
    await tiles(page).first().click();
    await button(page, 'Clear').click();
    await button(page, 'Auto-fill').click();
    await seeText(page, 'only earlier ideas could be used');
    await seeText(page, 'Planned 1 meal');

    await button(page, 'Back').click();
    await openFromMore(page, 'Settings');
    await checkbox(page, 'Egg').click();
    await button(page, 'Back').click();
    await openFromMore(page, 'Plan');
    const unfit = tiles(page).filter({ hasText: 'No longer fits' });
    await unfit.first().click();
    await seeText(sheet(page), 'now rule out the dish');
    assert.equal(await unfit.locator('img').count(), 0);
    assert.doesNotMatch((await dishesOf(page)).join(), /\beggs?\b|omelette/i);
  },
);
