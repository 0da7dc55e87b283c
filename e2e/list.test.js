import assert from 'node:assert/strict';
import { browserTest } from './support/browserTest.js';
import {
  button,
  eventually,
  field,
  inventoryRows,
  onboard,
  openTab,
  seeText,
  textsDownward,
} from './support/cook.js';

const expectList = (page, expected) =>
  eventually(async () =>
    assert.deepEqual(await textsDownward(page.getByTestId(/^list-(head|row)$/)), expected),
  );

const addLines = async (page, lines) => {
  const input = field(page, 'Add to the list');
  for (const line of lines) {
    await input.fill(line);
    await input.press('Enter');
    await eventually(async () => assert.equal(await input.inputValue(), ''));
  }
};

const tick = (page, name) => page.getByRole('checkbox', { name }).click();

browserTest('check 4: three missing ingredients are listed once, by section', async (page) => {
  const title = 'Spinach and cheese omelette';
  await onboard(page);
  await button(page, 'Search').click();
  await page.getByRole('textbox', { name: 'Search' }).fill(title);
  await page.getByTestId('result-count').waitFor();
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
  await button(page, 'Add missing to list').click();
  await seeText(page, /3 items/);
  await button(page, 'Add missing to list').click();
  await seeText(page, /already/i);

  await page.reload();
  await openTab(page, 'List');
  await eventually(async () => {
    const shown = await textsDownward(page.getByTestId(/^list-(head|row)$/));
    const withoutAmounts = shown.map((text) => text.replace(/ \| \d[^|]* \|/, ' |'));
    assert.deepEqual(withoutAmounts.slice(0, 3), ['Produce', `Spinach | ${title}`, 'Dairy']);
    assert.deepEqual(withoutAmounts.slice(3).sort(), [`Cheese | ${title}`, `Eggs | ${title}`]);
  });
});

browserTest('typed lines add up, and bought ones move to the inventory or clear', async (page) => {
  await onboard(page);
  await openTab(page, 'List');
  await button(page, 'Add').click();
  await seeText(page, 'Type what to buy, such as milk.');
  await addLines(page, ['dish soap', '500 g chicken', 'candles', 'chicken 0.25 kg']);
  await field(page, 'Add to the list').fill('2 brocc');
  await button(page, 'Add broccoli to the list').click();
  await button(page, 'Remove Candles').click();
  const others = ['Meat & fish', 'Chicken | 750 g', 'Household', 'Dish soap'];
  await expectList(page, ['Produce', 'Broccoli | 2 pieces', ...others]);

  await tick(page, /^Broccoli/);
  await button(page, 'Clear bought').click();
  await expectList(page, others);
  await button(page, 'Undo').click();
  await tick(page, /^Chicken/);
  await seeText(page, '2 of 3 bought');
  await button(page, 'Move bought to inventory').click();
  await expectList(page, ['Household', 'Dish soap']);

  await openTab(page, 'Inventory');
  await eventually(async () =>
    assert.match(
      (await inventoryRows(page)).join('\n'),
      /^Chicken \| ≈ .* 750 g · Fridge\nBroccoli \| ≈ .* 2 pieces · Fridge$/,
    ),
  );
});
