// What a subscriber does in the English interface.
import { button, openTab } from './cook.js';

export const openFromMore = async (page, title) => {
  await openTab(page, 'More');
  await page.getByRole('button', { name: `${title},` }).click();
};

export const buyInSandbox = async (page) => {
  await button(page, 'Buy').click();
  await button(page, 'Confirm purchase').click();
};
