import assert from 'node:assert/strict';
import { browserTest } from './support/browserTest.js';
import { button, onboard, openTab, radio, seeText } from './support/cook.js';
import { findAxeFaults, findLayoutFaults } from './support/layoutFaults.js';
import { walkScreens } from './support/walkScreens.js';
import { LANGUAGES } from '../kitchen/index.js';

const NARROW = { width: 320, height: 640, textScale: 1 };
const WIDE_WITH_LARGE_TEXT = { width: 430, height: 932, textScale: 1.5 };
// The other languages' words are shorter, and differ in nothing else.
const WALKS = [...LANGUAGES.map((language) => [language, NARROW]), ['fr', WIDE_WITH_LARGE_TEXT]];
const EVERY_WALK = LANGUAGES.flatMap((language) =>
  [NARROW, WIDE_WITH_LARGE_TEXT].map((size) => [language, size]),
);

for (const [language, { textScale, ...viewport }] of process.env.EVERY_WALK ? EVERY_WALK : WALKS) {
  browserTest(
    `every screen is whole in ${language} at ${viewport.width} points`,
    async (page) => {
      const faults = [];
      await walkScreens(page, language, async (screen) => {
        const found = [
          ...(await findLayoutFaults(page, textScale)),
          ...(language === 'en' ? await findAxeFaults(page) : []),
        ];
        faults.push(...found.map((fault) => `${screen}: ${fault}`));
      });
      assert.deepEqual(faults, []);
    },
    { viewport, locale: language },
  );
}

browserTest(
  'check 10: Japanese shows in tabs, labels and ideas without a restart',
  async (page) => {
    await onboard(page);
    await openTab(page, 'More');
    await page.getByRole('button', { name: /^Settings/ }).click();
    await radio(page, '日本語').click();
    await seeText(page, '設定');
    await button(page, '戻る').click();
    await openTab(page, '今日');
    await seeText(page, '朝食');
    await page
      .getByTestId('recipe-title')
      .filter({ hasText: /[ぁ-ヿ一-鿿]/ })
      .first()
      .waitFor();
  },
);
