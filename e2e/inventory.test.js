import assert from 'node:assert/strict';
import { browserTest } from './support/browserTest.js';
import {
  addFoods,
  button,
  checkbox,
  eventually,
  field,
  inventoryRows,
  onboard,
  openEditor,
  openTab,
  radio,
  seeText,
  sheet,
} from './support/cook.js';

const expectRows = (page, ...patterns) =>
  eventually(async () => {
    const rows = await inventoryRows(page);
    assert.equal(rows.length, patterns.length, rows.join('\n'));
    patterns.forEach((pattern, at) => assert.match(rows[at], pattern));
  });

const dragLeft = async (page, locator, from, to) => {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width * from, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * to, y + height / 2, { steps: 12 });
  await page.mouse.up();
};

browserTest(
  'check 5: 500 g slid to 0% asks whether to remove it or add it to the list',
  async (page) => {
    await onboard(page);
    await addFoods(page, ['500 g flour', 'rice']);
    await page.getByRole('button', { name: /^flour/ }).click();
    await dragLeft(page, page.getByRole('slider'), 0.98, 0.5);
    assert.equal(await field(page, 'Quantity').inputValue(), '250');
    await dragLeft(page, page.getByRole('slider'), 0.5, 0);
    await seeText(sheet(page), 'Remove item or add to list?');
    await button(page, 'Add to list').click();
    await expectRows(page, /^rice/);
    await openTab(page, 'List');
    await seeText(page, '500 g');
  },
);

browserTest(
  'rows sort by date and narrow by place, band and text; a swipe deletes, with undo',
  async (page) => {
    await onboard(page);
    await addFoods(page, [
      'Mystery jar',
      { line: 'Cheddar', days: 5 },
      { line: 'Ham', days: -1 },
      { line: 'Bread', days: 2, place: 'Pantry' },
    ]);
    await expectRows(
      page,
      /^Ham \| Expired/,
      /^Bread \| In 2 days/,
      /^Cheddar/,
      /^Mystery jar \| No date/,
    );
    await radio(page, 'Pantry, 1').click();
    await expectRows(page, /^Bread/);
    await radio(page, 'All, 4').click();
    await checkbox(page, '1 expired').click();
    await expectRows(page, /^Ham/);
    await checkbox(page, '1 expired').click();

    await dragLeft(
      page,
      page.getByTestId('item-row').filter({ hasText: 'Bread', visible: true }),
      0.7,
      0.1,
    );
    await expectRows(page, /^Ham/, /^Cheddar/, /^Mystery/);
    await button(page, 'Undo').click();
    await expectRows(page, /^Ham/, /^Bread/, /^Cheddar/, /^Mystery/);
    await field(page, 'Find or add food').fill('CHEESE');
    await expectRows(page, /^Cheddar/);
  },
);

browserTest(
  'every segment follows an edit and its undo; text looks in all of them',
  async (page) => {
    await onboard(page);
    await addFoods(page, ['Peas', { line: 'Bread', place: 'Pantry' }]);
    await page.getByRole('button', { name: /^Bread/ }).click();
    await radio(page, 'Freezer').click();
    await button(page, 'Save').click();
    await seeText(page, /^Bread: Freezer/);
    await radio(page, 'Pantry, 0').click();
    await seeText(page, 'Show everything');
    await button(page, 'Undo').click();
    await expectRows(page, /^Bread/);
    assert.equal(await page.getByRole('button', { name: /^Actions for/ }).count(), 1);

    await field(page, 'Find or add food').fill('pea');
    await expectRows(page, /^Peas/);
    await field(page, 'Find or add food').fill('0 eggs');
    await seeText(page, 'Enter more than 0');
    await button(page, 'Clear').click();
    await radio(page, 'Pantry, 1').click();
    await expectRows(page, /^Bread/);
  },
);

browserTest(
  'a swipe deletes nothing if its row gets another item under the finger',
  async (page) => {
    await onboard(page);
    await addFoods(page, [{ line: 'Ham', days: 1 }, 'Rice']);
    await field(page, 'Find or add food').fill('rice');
    await expectRows(page, /^Rice/);
    const { x, y, width } = await page.getByRole('button', { name: /^Rice/ }).boundingBox();
    await page.mouse.move(x + width * 0.8, y + 20);
    await page.mouse.down();
    await field(page, 'Find or add food').fill('ham');
    await expectRows(page, /^Ham/);
    await page.mouse.move(x, y + 20, { steps: 12 });
    await page.mouse.up();
    await field(page, 'Find or add food').fill('');
    await expectRows(page, /^Ham/, /^Rice/);
  },
);

browserTest('Enter, pressed twice, saves an edit and goes back once', async (page) => {
  await onboard(page);
  await addFoods(page, ['Rice']);
  await page.getByRole('button', { name: /^Rice/ }).click();
  await field(page, 'Name').fill('Brown rice');
  await Promise.all([page.keyboard.press('Enter'), page.keyboard.press('Enter')]);
  await expectRows(page, /^Brown rice/);
  await button(page, 'Undo').click();
  await expectRows(page, /^Rice/);
});

browserTest('the grid, the find field and a pasted list each add food', async (page) => {
  await onboard(page);
  await openTab(page, 'Inventory');
  await seeText(page, 'Nothing tracked yet');
  for (const food of ['Eggs', 'Onions']) await checkbox(page, food).click();
  await button(page, 'Done · 2 items').click();
  await field(page, 'Find or add food').fill('brocc');
  await button(page, 'Add broccoli').click();
  await radio(page, 'All, 3').waitFor();

  await openEditor(page);
  await field(page, 'Name').fill('- cream 0,25 l\n卵 10個\n2 lbs ground beef');
  await button(page, 'Review 3 items').click();
  await button(page, 'Remove ground beef').click();
  await button(page, 'Add 2 items').click();
  await radio(page, 'All, 5').waitFor();
  assert.match((await inventoryRows(page)).join('\n'), /cream.*250 ml[^]*卵.*10 pieces/);
});

browserTest(
  'a date typed with a food is read in the order of the phone’s region',
  async (page) => {
    await onboard(page);
    await openTab(page, 'Inventory');
    await openEditor(page);
    await field(page, 'Name').fill('ham expires soon');
    await button(page, 'Add').click();
    await seeText(page, 'Which day is that?');
    await field(page, 'Name').fill('cucu use by 2/3/2040');
    await button(page, 'Cucumbers').click();
    assert.equal(await field(page, 'Expiry date').inputValue(), '2040-03-02');
    await button(page, 'Add').click();
    await seeText(page, 'Added Cucumbers: Fridge · until Mar 2, 2040');
  },
  { locale: 'en-GB' },
);

browserTest(
  'the editor refuses 30 February, keeps the typing, and asks before losing it',
  async (page) => {
    await onboard(page);
    await openEditor(page);
    await field(page, 'Name').fill('Qwyx');
    await seeText(page, 'won’t shape suggestions');
    await field(page, 'Expiry date').pressSequentially('02302027');
    await button(page, 'Add').click();
    await seeText(page, 'There is no such date');
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await button(page, 'Change which food Qwyx is').click();
    await field(page, 'Find a food').fill('tofu');
    await button(page, 'Tofu').click();
    await button(page, '+3 days').click();
    await field(page, 'Name').press('Enter');
    await seeText(page, /^Added Qwyx/);
    await field(page, 'Name').fill('qwyx');
    await seeText(page, 'Counts as tofu');
  },
);

browserTest(
  'at midnight the badge and the reason change together, and a due reminder shows in the page',
  async (page) => {
    await page.clock.install({ time: new Date('2027-03-10T23:30:00+01:00') });
    await onboard(page);
    await addFoods(page, [{ line: 'Spinach', days: 0 }]);
    await expectRows(page, /^Spinach \| Today/);
    await openTab(page, 'Today');
    await seeText(page, 'uses spinach expiring today');
    // The reminder is set for a minute after it is worked out, which follows the save.
    for (let wait = 0; wait < 3; wait += 1) {
      await page.waitForTimeout(1000);
      await page.clock.fastForward('02:00');
    }
    await seeText(page, 'Expiring today: Spinach');
    await page.clock.fastForward('25:00');
    await page.getByText('uses spinach').first().waitFor({ state: 'detached' });
    await openTab(page, 'Inventory');
    await expectRows(page, /^Spinach \| Expired/);
  },
);

// Runs in the page: `fault` meets the next write of new items on its way to the database.
const spoilNextWrite = (fault) => {
  const { postMessage } = window.Worker.prototype;
  window.Worker.prototype.postMessage = function post(message) {
    const values = message.data?.bindParams;
    if (!values?.[0]?.startsWith('{"inventory"')) return postMessage.call(this, message);
    window.Worker.prototype.postMessage = postMessage;
    if (fault === 'refused') values[0] = values[0].replace(/"uses":\d+/, '"uses":null');
    postMessage.call(this, message);
    return fault === 'closed' && window.location.reload();
  };
};

browserTest('closed in the middle of a write, the app keeps all of it or none', async (page) => {
  await onboard(page);
  await addFoods(page, ['rice']);
  await openEditor(page);
  await field(page, 'Name').fill('milk\neggs\ntofu');
  await button(page, 'Review 3 items').click();
  await page.evaluate(spoilNextWrite, 'closed');
  await Promise.all([page.waitForEvent('load'), button(page, 'Add 3 items').click()]);
  await addFoods(page, ['pasta']);
  await radio(page, /^All, [25]$/).waitFor();
});

browserTest('a write that is refused halfway leaves nothing, and the next works', async (page) => {
  await onboard(page);
  await openEditor(page);
  await field(page, 'Name').fill('milk');
  await page.evaluate(spoilNextWrite, 'refused');
  // SQLite's worker logs the refusal once more, as it resets the statement for the next write.
  page.removeAllListeners('pageerror');
  await button(page, 'Add').click();
  await seeText(page, /^Couldn’t save/);
  await button(page, 'Add').click();
  await seeText(page, /^Added milk/);
  await page.reload();
  await openTab(page, 'Inventory');
  await radio(page, 'All, 1').waitFor();
});

browserTest('typing one item after another, without a pause, loses none', async (page) => {
  await onboard(page);
  await openEditor(page);
  await field(page, 'Name').pressSequentially('milk\neggs\nham\nrice\n', { delay: 30 });
  await seeText(page, /^Added rice/);
  await button(page, 'Done').click();
  await radio(page, 'All, 4').waitFor();
  const names = (await inventoryRows(page)).map((row) => row.split(' | ')[0]);
  assert.deepEqual(names.sort(), ['eggs', 'ham', 'milk', 'rice']);
});
