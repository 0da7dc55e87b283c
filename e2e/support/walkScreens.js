import { readFileSync, readdirSync } from 'node:fs';
import { foodName } from '../../kitchen/index.js';
import { seedStore } from './seedStore.js';

const wordsOf = (language) => {
  const folder = new URL(`../../client/src/locales/${language}/`, import.meta.url);
  const files = readdirSync(folder).filter((file) => file.endsWith('.json'));
  const tree = Object.assign(
    {},
    ...files.map((file) => JSON.parse(readFileSync(new URL(file, folder), 'utf8'))),
  );
  return (key) => key.split('.').reduce((branch, name) => branch[name], tree);
};

const SLIDE_MS = 250;

/** Opens every screen and sheet in a language, and calls `look(name)` on each. */
export const walkScreens = async (page, language, look) => {
  const words = wordsOf(language);
  // A label starts with its key's words; any value may fill their gaps.
  const nameFor = (key) => {
    const text = (words(key).other ?? words(key))
      .split(/%\{\w+\}/)
      .map((part) => part.replace(/[.*+?^$()|[\]]/g, '\\$&'));
    return new RegExp(`^${text.join('.+').replace(/\s/g, '\\s')}($|, )`);
  };
  const find = (key, role = 'button') => page.getByRole(role, { name: nameFor(key) }).first();
  const tap = (key, role) => find(key, role).click();
  const see = async (name, landmark) => {
    await landmark?.first().waitFor();
    await page.waitForTimeout(SLIDE_MS);
    await look(name);
  };
  const visit = async (key, { landmark, leave = 'common.back' } = {}) => {
    await tap(key);
    await see(key, landmark);
    await tap(leave);
  };
  const inSheet = { leave: 'common.close' };

  await seedStore(page, { language, items: 14, listRows: 8, meals: 40 });
  await page.goto('/');
  await see('today', page.getByTestId('recipe-card'));
  await visit('why.open', inSheet);
  await visit('today.alternatives', inSheet);
  await page.getByTestId('recipe-title').first().click();
  await see('recipe', page.getByTestId('ingredient'));
  await visit('recipe.logCooked', inSheet);
  await tap('common.back');

  await tap('search.title');
  await see('search');
  await find('search.title', 'textbox').fill(foodName('egg', language));
  await see('results', page.getByTestId('result-count'));
  await tap('common.back');

  await tap('tabs.inventory', 'tab');
  await see('inventory', page.getByTestId('item-row'));
  await tap('item.actionsFor');
  await see('item');
  await visit('common.edit');
  await tap('inventory.addFood');
  await see('add');
  await visit('inventory.scanReceipt');
  await tap('inventory.addFood');
  await tap('inventory.addManually');
  await find('item.name', 'textbox').fill(
    ['milk', 'tofu'].map((code) => foodName(code, language)).join('\n'),
  );
  await tap('item.reviewItems');
  await see('review', page.getByTestId('draft'));
  await tap('review.addItems');

  await tap('tabs.list', 'tab');
  await see('list');
  await tap('tabs.log', 'tab');
  await see('log');
  await visit('log.add');

  await tap('tabs.more', 'tab');
  await see('more');
  await tap('plan.title');
  await tap('plan.autoFill');
  await see('plan', page.locator('img[src*="pictures"]').filter({ visible: true }));
  await tap('common.back');
  await visit('health.title', { landmark: page.getByRole('img') });
  await tap('more.settings');
  await see('settings');
  await tap('data.deleteAll');
  await page.getByRole('textbox').fill('DELETE');
  await see('erase');
  await tap('data.deleteAll');

  for (const step of ['language', 'allergens', 'diet', 'dislikes']) {
    await see(step, find('onboarding.skip'));
    await tap('onboarding.skip');
  }
  await tap('tabs.inventory', 'tab');
  await see('empty inventory');
  await tap('tabs.more', 'tab');
  await tap('plan.title');
  await see('paywall', find('paid.restore'));
};
