// What a cook does in the English interface.
import { addDays } from '../../kitchen/index.js';

const named = (role) => (scope, name) => scope.getByRole(role, { name, exact: true });
export const button = named('button');
export const checkbox = named('checkbox');
export const radio = named('radio');
export const field = (scope, name) =>
  scope.getByLabel(name, { exact: true }).filter({ visible: true });
export const sheet = (page) => page.getByRole('dialog');
export const seeText = (scope, text) =>
  scope.getByText(text).filter({ visible: true }).first().waitFor();

export const openTab = (page, name) => named('tab')(page, name).click();

export const dayFromNow = async (page, days) =>
  addDays(await page.evaluate(() => new Date().toLocaleDateString('sv')), days);

/** Opens the app for the first time and goes through onboarding to Today. */
export const onboard = async (page, { allergens = [], diet, dislikes = '' } = {}) => {
  await page.goto('/');
  await button(page, 'Continue').click();
  await seeText(page, 'Any allergies?');
  for (const allergen of allergens) await checkbox(page, allergen).click();
  await button(page, 'Continue').click();
  if (diet) await radio(page, diet).click();
  await button(page, 'Continue').click();
  await field(page, 'Type a food to avoid').fill(dislikes);
  await button(page, 'See today’s ideas').click();
  await named('tab')(page, 'Today').waitFor();
};

export const openEditor = async (page) => {
  await openTab(page, 'Inventory');
  await button(page, 'Add food').click();
  await button(page, 'Add manually').click();
};

/** Adds foods through the editor, each a typed line or `{ line, days, place }`. Ends on Inventory. */
export const addFoods = async (page, foods) => {
  await openEditor(page);
  for (const food of foods) {
    const { line = food, days, place } = food;
    await field(page, 'Name').fill(line);
    if (place) await radio(page, place).click();
    if (days !== undefined) await field(page, 'Expiry date').fill(await dayFromNow(page, days));
    await button(page, 'Add').click();
    await page.waitForFunction(
      (input) => input.value === '',
      await field(page, 'Name').elementHandle(),
    );
  }
  await button(page, 'Done').click();
  await page.getByTestId('item-row').first().waitFor();
};

/** The text of each match from the top of the screen down: a recycled list's DOM order is not that. */
export const textsDownward = (locator) =>
  locator.filter({ visible: true }).evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) =>
        element.innerText
          .replace(/[\uE000-\uF8FF]/g, '')
          .trim()
          .replace(/\n+/g, ' | '),
      ),
  );

export const inventoryRows = (page) => textsDownward(page.getByTestId('item-row'));

export const pickOf = (page, slot) => page.getByTestId(`slot-${slot}`).getByTestId('recipe-card');

/** Retries `check` until it stops throwing. */
export const eventually = async (check, patienceMs = 10_000) => {
  const deadline = Date.now() + patienceMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  }
};
