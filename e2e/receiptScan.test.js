import assert from 'node:assert/strict';
import sharp from 'sharp';
import { browserTest } from './support/browserTest.js';
import {
  button,
  dayFromNow,
  eventually,
  field,
  inventoryRows,
  onboard,
  openTab,
  radio,
  seeText,
} from './support/cook.js';
import { choosePicture, plainPicture, receiptPicture } from './support/pictures.js';

const PARSE = '**/receipts/parse';
// Tall enough for every card to be drawn at once.
const TALL = { viewport: { width: 390, height: 1800 } };

const openScan = async (page) => {
  await onboard(page);
  await openTab(page, 'Inventory');
  await button(page, 'Add food').click();
  await button(page, 'Scan receipt').click();
  await seeText(page, 'The picture goes to our server to be read. It isn’t stored there.');
};

const cardOf = (page, printed) => page.getByTestId('draft').filter({ hasText: printed });
const expectRows = (page, pattern) =>
  eventually(async () => assert.match((await inventoryRows(page)).join('\n'), pattern));

browserTest(
  'check 6: only the kept lines of a scanned receipt are added, sorted by expiry',
  async (page) => {
    await openScan(page);
    const receipt = await receiptPicture([
      ['CORNER MARKET'],
      ['RICE', '2.10'],
      ['MILK', '1.45'],
      ['BANANAS', '1.80'],
      ['CHICKEN BREAST', '5.25'],
      ['TOTAL', '10.60'],
      ['CASH', '20.00'],
    ]);
    await choosePicture(page, receipt);
    await button(page, 'Add 4 items').waitFor();
    await field(cardOf(page, 'MILK'), 'Name').fill('2 l whole milk');
    await button(page, 'Remove Bananas').click();
    await button(page, 'Add 3 items').click();
    await expectRows(
      page,
      /^Chicken breast .*In 2 days.*\nwhole milk .*In 7 days \| 2 L.*\nRice .*$/i,
    );
  },
  TALL,
);

browserTest(
  'dates count from the purchase and follow a line; a flagged line keeps its printed words',
  async (page) => {
    await openScan(page);
    const lines = [
      { text: 'CHKN', name: 'chicken', code: 'chicken', price: 5.2, category: 'meat_fish' },
      { text: 'MISC 0042', name: null, price: 1, category: 'other' },
    ].map((line) => ({ ...line, suggestedDays: line.code ? 2 : null }));
    const json = { lines, purchasedOn: await dayFromNow(page, -3) };
    await page.route(PARSE, (route) => route.fulfill({ json }));
    await choosePicture(page, await plainPicture());

    const dueOf = (printed) => field(cardOf(page, printed), 'Suggested expiry').inputValue();
    assert.equal(await dueOf('CHKN'), await dayFromNow(page, -1));
    await radio(cardOf(page, 'CHKN'), 'Freezer').click();
    assert.ok((await dueOf('CHKN')) > (await dayFromNow(page, 80)));

    await seeText(cardOf(page, 'MISC'), 'No food found in this line');
    assert.equal(await field(cardOf(page, 'MISC'), 'Name').inputValue(), 'MISC');
    await field(cardOf(page, 'MISC'), 'Name').fill('');
    await button(page, 'Add 2 items').click();
    await seeText(page, 'Enter a name.');
    await field(cardOf(page, 'MISC'), 'Name').fill('Yogurt');
    assert.equal(await dueOf('MISC'), await dayFromNow(page, 4));
    await button(page, 'Add 2 items').click();
    await expectRows(page, /^Yogurt .*\nChicken .*Freezer$/);
  },
  TALL,
);

browserTest('a failed scan names its cause, and offers a retry or manual entry', async (page) => {
  await openScan(page);
  const requests = [];
  await page.route(PARSE, (route) => requests.push(route));
  const refuse = async (status, cause) => {
    await seeText(page, /(Sending the picture|Reading the receipt)…/);
    const route = await eventually(() => requests.pop() ?? assert.fail('Nothing was sent'));
    await route.fulfill({ status, json: {} });
    await seeText(page, 'Couldn’t read this receipt');
    await seeText(page, cause);
    return route.request().postDataJSON();
  };

  await choosePicture(page, await plainPicture(600, 4000));
  const sent = await refuse(503, 'The server is busy');
  const { format, width } = await sharp(Buffer.from(sent.image, 'base64')).metadata();
  assert.deepEqual([format, width], ['jpeg', 600]);
  await button(page, 'Try again').click();
  assert.deepEqual(await refuse(413, 'The picture is too large'), sent);
  await button(page, 'Try again').click();
  await choosePicture(page, Buffer.from('not a picture'));
  await seeText(page, 'couldn’t be opened as a picture');
  await button(page, 'Add manually').click();
  await field(page, 'Name').waitFor();
});

browserTest('check 7: in airplane mode, Scan receipt is disabled', async (page) => {
  await openScan(page);
  await page.context().setOffline(true);
  await seeText(page, 'Scanning a receipt needs a connection.');
  assert.ok(await button(page, 'Take a photo').isDisabled());
  assert.ok(await button(page, 'Choose from library').isDisabled());
  await button(page, 'Back').click();
  await button(page, 'Add food').click();
  assert.ok(await button(page, 'Scan receipt').isDisabled());
});

browserTest('the review says when only part of a receipt was read', async (page) => {
  await openScan(page);
  await page.route(PARSE, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), isPartial: true } });
  });
  await choosePicture(
    page,
    await receiptPicture([['CORNER MARKET'], ['RICE', '2.10'], ['MILK', '1.45']]),
  );
  await seeText(
    page,
    'Only the top of this receipt was read in time. Add these lines, then scan the rest.',
  );
});
