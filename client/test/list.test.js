import { UNMEASURED } from '@meal-planner/kitchen';
import {
  listLineSchema,
  listPurchases,
  markBought,
  ownPurchaseOf,
  stockBought,
} from '../src/store/shopping';
import { recordsOf } from '../src/store/tables';
import { listedNameOf, quantityTextOf } from '../src/utils/listWording';
import { installAfresh, setClock } from './support/phone';

const list = (name, code, quantity, unit) =>
  listPurchases([ownPurchaseOf({ name, code, quantity, unit })]);
const tickAll = () => Promise.all(recordsOf('shopping').map(({ id }) => markBought(id, true)));

beforeEach(async () => {
  setClock('2027-03-09T12:00');
  await installAfresh();
});

test('bought rows move to their places with dates, in one step that can be undone', async () => {
  await list('Chicken', 'chicken', 500, 'g');
  await list('Soy sauce', 'soy_sauce', 2, 'tbsp');
  await list('Dish soap', 'dish_soap');
  await tickAll();
  await list('Milk', 'milk');
  const { undo } = await stockBought();
  expect(recordsOf('inventory')).toMatchObject([
    { location: 'fridge', quantity: 500, unit: 'g', expiresOn: expect.stringMatching(/-03-1/) },
    { name: 'Soy sauce', unit: UNMEASURED, source: 'list' },
    { name: 'Dish soap', location: 'pantry', expiresOn: null },
  ]);
  expect(recordsOf('shopping')).toMatchObject([{ name: 'Milk' }]);
  await undo();
  expect([recordsOf('inventory').length, recordsOf('shopping').length]).toEqual([0, 4]);
});

test('unticking a row takes in the open row of the same food', async () => {
  await list('Milk', 'milk', 1, 'l');
  await tickAll();
  await list('Milk', 'milk', 500, 'ml');
  await markBought(recordsOf('shopping')[0].id, false);
  expect(recordsOf('shopping').map((row) => quantityTextOf(row, 'en'))).toEqual(['1.5 L']);
});

test('the vocabulary’s names follow the language, and the cook’s own stay', () => {
  expect(listedNameOf({ name: 'Milk', ingredientCode: 'milk' }, 'fr')).toBe('Lait');
  expect(listedNameOf({ name: 'Farm milk', ingredientCode: 'milk' }, 'fr')).toBe('Farm milk');
});

test('a typed line needs a name and a sane amount', () => {
  const errorOf = (line) => listLineSchema('en').safeParse({ line }).error?.issues[0].message;
  expect(['  ', '500 g', 'x'.repeat(201), '2 lb beef'].map(errorOf)).toEqual([
    'list.errors.noFood',
    'list.errors.noFood',
    'item.errors.longName',
    undefined,
  ]);
});
