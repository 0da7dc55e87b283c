import assert from 'node:assert/strict';
import { EXPIRY_BANDS, QUANTITY_BANDS, SLOTS, isKnownCode } from '../kitchen/index.js';
import { browserTest } from './support/browserTest.js';
import {
  addFoods,
  button,
  checkbox,
  eventually,
  inventoryRows,
  onboard,
  openTab,
  pickOf,
  seeText,
  sheet,
} from './support/cook.js';

const GROCERIES = [
  { line: 'Organic Baby Spinach', days: 2 },
  'Large Eggs',
  'cheddar',
  'Yellow Onions',
];
const titleOf = (card) => card.getByTestId('recipe-title').innerText();
const titles = (page) => Promise.all(SLOTS.map((slot) => titleOf(pickOf(page, slot))));

const stockKitchen = async (page, preferences) => {
  await onboard(page, preferences);
  await addFoods(page, GROCERIES);
  const answered = page.waitForResponse('**/suggestions');
  await openTab(page, 'Today');
  await answered;
  await seeText(pickOf(page, 'breakfast'), /uses spinach/);
  await page.waitForTimeout(500);
};

browserTest(
  'check 1: a fresh install shows three general suggestions and the hint',
  async (page) => {
    await onboard(page);
    await seeText(page, 'Add items to your inventory to get personalised ideas');
    assert.equal(new Set(await titles(page)).size, 3);
    assert.deepEqual(
      await page.getByTestId('reason').allInnerTexts(),
      Array(3).fill('a general suggestion'),
    );
  },
);

browserTest(
  'groceries give a dish that uses the spinach, says why, and outlasts a reload',
  async (page) => {
    await stockKitchen(page);
    for (const visit of ['first', 'reloaded']) {
      const reason = await pickOf(page, 'breakfast').getByTestId('reason').innerText();
      assert.match(
        reason,
        /^uses spinach expiring in 2 days; \d of \d ingredients in stock/,
        visit,
      );
      await page.reload();
    }
    await pickOf(page, 'breakfast').getByTestId('why').click();
    assert.match(
      await sheet(page).innerText(),
      /Organic Baby Spinach\s+Fridge · expires in 2 days[^]*1 expiring within 2 days \(\+3 each\)/,
    );
    await button(page, 'Close').click();
    await openTab(page, 'Inventory');
    await eventually(async () => assert.equal((await inventoryRows(page)).length, 4));
  },
);

browserTest('check 12: every request holds only codes and bands', async (page) => {
  const requests = [];
  page.context().on('request', (request) => requests.push(request));
  await stockKitchen(page, { allergens: ['Peanuts'], dislikes: 'olives, Zorblax' });
  await addFoods(page, ['Grandma Qwyx special']);
  await button(page, 'Actions for Organic Baby Spinach').click();
  await button(page, 'What can I make with this?').click();
  await page.getByTestId('result-count').waitFor();

  const sent = requests.map(
    (request) =>
      decodeURIComponent(request.url()) + request.postData() + JSON.stringify(request.headers()),
  );
  assert.doesNotMatch(
    sent.join('\n'),
    /organic|baby|large eggs|yellow onions|qwyx|zorblax|\d{4}-\d\d-\d\d/i,
  );
  const calls = requests
    .filter((request) => ['xhr', 'fetch'].includes(request.resourceType()))
    .map((request) => new URL(request.url()));
  assert.deepEqual(
    calls.filter(({ pathname }) => pathname === '/search').map(({ search }) => search),
    ['?q=spinach&mode=ingredient'],
  );

  const bodies = requests
    .filter((request) => request.method() !== 'GET')
    .map((request) => request.postDataJSON());
  assert.ok(bodies.some(({ ingredients }) => ingredients.length === 4));
  for (const { ingredients, ...rest } of bodies) {
    assert.deepEqual(Object.keys(rest).sort(), [
      'allergens',
      'diet',
      'dislikes',
      'maxMissing',
      'mood',
      'page',
      'slots',
    ]);
    assert.deepEqual([rest.allergens, rest.dislikes], [['peanuts'], ['olive']]);
    for (const { code, quantity, expiry, ...more } of ingredients) {
      assert.ok(
        isKnownCode(code) && QUANTITY_BANDS.includes(quantity) && EXPIRY_BANDS.includes(expiry),
      );
      assert.deepEqual(more, {});
    }
  }
});

browserTest('an alternative can be picked, and "Not today" can be undone', async (page) => {
  await stockKitchen(page);
  await button(pickOf(page, 'lunch'), 'Alternatives').click();
  const offers = sheet(page).getByTestId('recipe-card');
  await eventually(async () => assert.equal(await offers.count(), 5));
  const chosen = await titleOf(offers.nth(2));
  await button(offers.nth(2), `Pick this: ${chosen}`).click();
  await seeText(pickOf(page, 'lunch'), chosen);

  await button(pickOf(page, 'lunch'), 'Not today').click();
  await eventually(async () => assert.ok(!(await titles(page)).includes(chosen)));
  await button(page, 'Undo').click();
  await seeText(pickOf(page, 'lunch'), chosen);
});

browserTest(
  'a mood and "Nothing to buy" narrow the ideas, and an empty slot names the cause',
  async (page) => {
    await onboard(page);
    await checkbox(page, 'Quick').click();
    await eventually(async () => {
      for (const slot of SLOTS)
        assert.ok(Number(/(\d+) min/.exec(await pickOf(page, slot).innerText())[1]) <= 20);
    });
    await page.getByRole('switch', { name: 'Nothing to buy' }).click();
    await seeText(
      page.getByTestId('slot-dinner'),
      'Every dish that fits needs something that you don’t have.',
    );
    await addFoods(page, GROCERIES);
    await openTab(page, 'Today');
    await seeText(pickOf(page, 'breakfast'), 'Nothing missing');
  },
);

browserTest(
  'the use-soon strip names food that no pick uses, and leads to dishes that do',
  async (page) => {
    await onboard(page);
    await addFoods(page, [{ line: 'mussels', days: 1 }]);
    await openTab(page, 'Today');
    await page.getByRole('switch', { name: 'Nothing to buy' }).click();
    await seeText(page, 'No pick uses: mussels.');
    await button(page, 'Mussels · tomorrow').click();
    await seeText(page, /uses mussels expiring tomorrow/);
  },
);
