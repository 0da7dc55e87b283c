import assert from 'node:assert/strict';
import { browserTest } from './support/browserTest.js';
import {
  addFoods,
  button,
  checkbox,
  eventually,
  onboard,
  openTab,
  radio,
  seeText,
  textsDownward,
} from './support/cook.js';

const type = (page, text) => page.getByRole('textbox', { name: 'Search' }).fill(text);
const cards = (page) => textsDownward(page.getByTestId('recipe-card'));

const openSearch = async (page) => {
  await openTab(page, 'Today');
  await button(page, 'Search').click();
};

for (const mode of ['By ingredient', 'By kind']) {
  browserTest(
    `check 3: with peanuts excluded, "satay" hides and counts them (${mode})`,
    async (page) => {
      await onboard(page, { allergens: ['Peanuts'] });
      await openSearch(page);
      await radio(page, mode).click();
      const answer = page.waitForResponse('**/search*');
      await type(page, 'satay');
      const withPeanuts = (await (await answer).json()).recipes.filter(({ allergens }) =>
        allergens.includes('peanuts'),
      );
      assert.ok(withPeanuts.length >= 1);
      await seeText(page, `${withPeanuts.length} hidden for your allergens`);
      for (const { title } of withPeanuts) assert.equal(await page.getByText(title).count(), 0);
    },
  );
}

browserTest('chips from the inventory search, and the best fit leads', async (page) => {
  await onboard(page, { diet: 'Vegetarian' });
  await addFoods(page, [{ line: 'spinach', days: 1 }, 'eggs', 'cheddar']);
  await openSearch(page);
  await button(page, 'Eggs').click();
  await seeText(page, /hidden for your diet/);
  await eventually(async () =>
    assert.match((await cards(page))[0], /Nothing missing.*uses spinach expiring tomorrow/),
  );
  await type(page, 'mushr');
  await button(page, 'Mushrooms').click();
  await checkbox(page, 'Mushrooms').waitFor();
  await eventually(async () => assert.match((await cards(page))[0], /1 missing.*uses spinach/));
});

browserTest('kinds combine, and a result opens its recipe', async (page) => {
  await onboard(page);
  await openSearch(page);
  await radio(page, 'By kind').click();
  await button(page, 'Korean').click();
  await type(page, 'quick soup');
  await page.waitForResponse(/search.*soup/);
  await eventually(async () => assert.match((await cards(page))[0], /soup|guk/i));
  const [title] = await textsDownward(page.getByTestId('recipe-title'));
  await page.getByText(title).last().click();
  await seeText(page, 'Check labels and preparation details before cooking.');
  await seeText(page, /^Korean$/);
});
