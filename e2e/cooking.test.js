import assert from 'node:assert/strict';
import { browserTest } from './support/browserTest.js';
import {
  addFoods,
  button,
  eventually,
  inventoryRows,
  onboard,
  openTab,
  seeText,
  sheet,
  textsDownward,
} from './support/cook.js';

const openOmelette = async (page, foods) => {
  await onboard(page);
  await addFoods(page, foods);
  await openTab(page, 'Today');
  await button(page, 'Search').click();
  await page.getByRole('textbox', { name: 'Search' }).fill('spinach and cheese omelette');
  await page.getByTestId('result-count').waitFor();
  await page.getByRole('button', { name: /^Spinach and cheese omelette/ }).click();
};

const expectIngredients = (page, pattern) =>
  eventually(async () =>
    assert.match((await textsDownward(page.getByTestId('ingredient'))).join('\n'), pattern),
  );

const kitchenAfterwards = async (page) => {
  await page.reload();
  await openTab(page, 'Inventory');
  await page.getByTestId('item-row').first().waitFor();
  return (await inventoryRows(page)).join('\n');
};

browserTest(
  'ingredients are marked, scale with the servings, and are listed or stocked in a tap',
  async (page) => {
    await openOmelette(page, ['6 eggs', 'kale', { line: 'cheddar', days: -1 }]);
    await expectIngredients(
      page,
      /Eggs · 4 pieces \| In stock\n.*Stand-in · kale\n.*Expired[^]*Salt \| Basic/,
    );
    await button(page, 'I have this: cheese').click();
    for (let more = 0; more < 2; more += 1) await button(page, 'Increase: Servings').click();
    await expectIngredients(
      page,
      /Eggs · 8 pieces \| Not enough · 2 pieces short[^]*Cheese · 80 g \| In stock/,
    );
    await button(page, 'Add to list: spinach').click();
    await button(page, 'On the list: spinach').waitFor();
  },
);

browserTest(
  'cooking deducts after a review, asks once about what ran out, and keeps leftovers',
  async (page) => {
    await openOmelette(page, ['6 eggs', '80 g spinach', 'cheddar']);
    await button(page, 'Log as cooked').click();
    await seeText(sheet(page), '6 pieces → 2 pieces');
    await button(page, 'Increase: Spare portions to keep').click();
    await button(page, 'Log meal').click();
    await seeText(sheet(page), 'None left: spinach');
    await button(page, 'Remove item').click();
    await seeText(page, 'Removed spinach');
    assert.match(
      await kitchenAfterwards(page),
      /^Leftovers: Spinach.*1 portion · Fridge\neggs.*2 pieces.*\ncheddar.*100%[^\n]*$/,
    );
  },
);

browserTest('undo restores what cooking took', async (page) => {
  await openOmelette(page, ['6 eggs', '80 g spinach']);
  await button(page, 'Log as cooked').click();
  await button(page, 'Log meal').click();
  await button(sheet(page), 'Undo').click();
  await sheet(page).waitFor({ state: 'detached' });
  assert.match(await kitchenAfterwards(page), /spinach.*80 g.*\neggs.*6 pieces/);
});
