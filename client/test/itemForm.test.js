import { UNMEASURED } from '@meal-planner/kitchen';
import { draftOfLine } from '../src/store/drafts';
import { foodOfLine, offerFoods } from '../src/store/habits';
import { addItems, editItem } from '../src/store/inventory';
import { BLANK_FORM, formOfItem, itemFormSchema, readItemForm } from '../src/store/itemForm';
import { listPurchases, markBought, ownPurchaseOf, stockBought } from '../src/store/shopping';
import { recordsOf } from '../src/store/tables';
import { installAfresh, setClock } from './support/phone';

const typed = (values, language = 'en') =>
  readItemForm({ ...BLANK_FORM, ...values }, null, language).draft;
const edited = (item, values) =>
  readItemForm({ ...formOfItem(item, 'en'), ...values }, item, 'en').draft;
const errorsOf = (values) =>
  itemFormSchema('en')
    .safeParse({ ...BLANK_FORM, name: 'Milk', ...values })
    .error?.issues.map(({ message }) => message) ?? [];

beforeEach(async () => {
  setClock('2027-03-09T12:00');
  await installAfresh();
});

test('a line of no eggs, or of too much rice, is refused with the cause', () => {
  expect(errorsOf({ name: '0 eggs' })).toEqual(['item.errors.nothing']);
  expect(errorsOf({ name: '9999999 kg rice' })).toEqual(['item.errors.tooMuch']);
});

test('a date in the line is the cook’s own, and one of purchase starts the estimate', () => {
  const own = { expiresOn: '2027-03-10', expiryEstimated: false };
  expect(typed({ name: '1 l milk expires tomorrow' })).toMatchObject({ ...own, name: 'milk' });
  expect(typed({ name: 'lait DLC 10/03' }, 'fr')).toMatchObject({ ...own, name: 'lait' });
  expect(draftOfLine('mil 3/10', 'en', { name: 'Milk', code: 'milk' })).toMatchObject(own);
  expect(typed({ name: 'milk exp 3/20', dueOn: '2027-03-10' })).toMatchObject(own);
  expect(typed({ name: 'tuna opened yesterday' })).toMatchObject({
    openedOn: '2027-03-08',
    expiresOn: '2027-03-11',
    expiryEstimated: true,
  });
});

test('a date that names no day, or a list past the limit, is refused with the cause', () => {
  expect(errorsOf({ name: 'milk expires soon' })).toEqual(['item.errors.unclearDate']);
  expect(errorsOf({ name: 'milk\n'.repeat(9000) })[0]).toBe('item.errors.longList');
});

test('a pasted list of one food loses its heading', () => {
  expect(typed({ name: 'Dairy:\n1 l milk' })).toMatchObject({ name: 'milk', quantity: 1 });
});

test('a name alone is enough', () => {
  expect(typed({ name: 'rice' })).toMatchObject({
    name: 'rice',
    ingredientCode: 'rice',
    location: 'pantry',
    unit: UNMEASURED,
    expiryEstimated: true,
  });
});

test('an amount comes from the line or from its own field, in any spelling', () => {
  expect(typed({ name: 'crème 0,25 l' }, 'fr')).toMatchObject({
    name: 'crème',
    quantity: 0.25,
    unit: 'l',
  });
  for (const amount of ['1,5', '1.5', '１．５', '1½', '1 1/2']) {
    expect(typed({ name: 'Flour', amount, unit: 'kg' })).toMatchObject({
      quantity: 1.5,
      initialQuantity: 1.5,
    });
  }
});

test('chicken put straight in the freezer gets a freezer date, and a typed date stays', () => {
  expect(typed({ name: 'Chicken' }).expiresOn <= '2027-03-11').toBe(true);
  expect(typed({ name: 'Chicken', location: 'freezer' }).expiresOn > '2027-06-01').toBe(true);
  const dated = typed({ name: 'Chicken', location: 'freezer', dueOn: '2027-03-12' });
  expect(dated).toMatchObject({ expiresOn: '2027-03-12', expiryEstimated: false });
  expect(edited(dated, { location: 'fridge' }).expiresOn).toBe('2027-03-12');
});

test('yesterday is a date; 30 February and other bad input are refused with the cause', () => {
  expect(errorsOf({ dueOn: '2027-03-08' })).toEqual([]);
  expect(errorsOf({ dueOn: '2027-02-30' })).toEqual(['common.errors.noSuchDay']);
  expect(errorsOf({ name: '  ' })).toEqual(['item.errors.noName']);
  expect(errorsOf({ amount: '0' })).toEqual(['item.errors.nothing']);
  expect(errorsOf({ amount: '-2' })).toEqual(['item.errors.notANumber']);
});

test('using some keeps the bar’s scale, in any unit, and restocking resets it', () => {
  const milk = { ...typed({ name: '1 l milk' }), quantity: 0.2 };
  expect(edited(milk, { amount: '100', unit: 'ml' })).toMatchObject({
    quantity: 100,
    initialQuantity: 1000,
  });
  expect(edited(milk, { amount: '0.75' })).toMatchObject({ quantity: 0.75, initialQuantity: 0.75 });
  expect(edited(milk, { name: 'Milk' })).toMatchObject({ quantity: 0.2, initialQuantity: 1 });
});

test('clearing the quantity keeps the share that is left', () => {
  const milk = { ...typed({ name: '1 l milk' }), quantity: 0.3 };
  expect(edited(milk, { amount: '' })).toMatchObject({ unit: UNMEASURED, quantity: 0.3 });
});

test('an estimated date follows the food when that is corrected', () => {
  const rice = {
    ...typed({ name: 'rice', location: 'fridge' }),
    createdAt: new Date().toISOString(),
  };
  expect(edited(rice, { name: 'chicken' }).expiresOn <= '2027-03-11').toBe(true);
});

test('a correction is remembered, and the cook’s usual foods are offered first', async () => {
  await addItems([typed({ name: 'Chèvre de Mamie' })]);
  await editItem(recordsOf('inventory')[0].id, { ingredientCode: 'feta' });
  expect(typed({ name: 'CHEVRE DE MAMIE' }).ingredientCode).toBe('feta');
  expect(offerFoods('che', 'en', 4)[0]).toEqual({ name: 'Chèvre de Mamie', code: 'feta' });
});

const stored = (values, fields) => ({
  ...typed(values),
  createdAt: new Date().toISOString(),
  ...fields,
});

test('a name’s state sets the place and the date', () => {
  const chilled = { location: 'fridge', expiresOn: '2027-03-12' };
  expect(typed({ name: '200 g cooked pasta' })).toMatchObject({
    ...chilled,
    ingredientCode: 'leftovers',
  });
  expect(typed({ name: 'tuna (opened)' })).toMatchObject({ ...chilled, openedOn: '2027-03-09' });
  expect(edited(stored({ name: 'Pasta' }), { name: 'Cooked pasta' })).toMatchObject(chilled);
  expect(edited(stored({ name: 'Homemade mayo' }), { name: 'Mayo' })).toMatchObject(chilled);
});

test('renamed leftovers are still leftovers', () => {
  expect(edited(stored({ name: 'Leftovers' }), { name: 'Lentils' })).toMatchObject({
    ingredientCode: 'leftovers',
    expiresOn: '2027-03-12',
  });
});

test('a rename works a plain estimate out again, and only brings any other closer', () => {
  expect(edited(stored({ name: 'Chicken' }), { name: 'Carrots' }).expiresOn).toBe('2027-03-27');
  const thawed = stored(
    { name: 'Chicken' },
    { createdAt: '2026-11-01T12:00:00.000Z', expiresOn: '2027-03-11' },
  );
  expect(edited(thawed, { name: 'Chicken thighs' }).expiresOn).toBe('2027-03-10');
  expect(edited(thawed, { name: 'Carrots' }).expiresOn).toBe('2027-03-11');
});

test('food in cans is canned, typed, picked or renamed, and teaches nothing of the fresh', async () => {
  const cans = stored({ name: '2 cans tomatoes' });
  const drafts = [
    cans,
    edited(cans, { name: 'Tomatoes' }),
    typed({ name: 'トマト 2缶' }, 'ja'),
    draftOfLine('2 cans toma', 'en', { name: 'Tomatoes', code: 'tomato' }),
  ];
  for (const draft of drafts) {
    expect(draft).toMatchObject({ ingredientCode: 'canned_tomato', quantity: 2, unit: 'can' });
  }
  expect(foodOfLine('1 can salmon', 'en').code).toBe('canned_salmon');
  await addItems([cans]);
  expect(typed({ name: 'tomatoes' }).ingredientCode).toBe('tomato');
  expect(offerFoods('tomatoes', 'en', 4)[0].code).toBe('tomato');
});

test('two cooked dishes on the list stay two rows, and keep for days once bought', async () => {
  const lines = ['cooked quinoa', 'roast potatoes'];
  await listPurchases(lines.map((line) => ownPurchaseOf(foodOfLine(line, 'en'))));
  for (const { id } of recordsOf('shopping')) await markBought(id, true);
  await stockBought();
  expect(recordsOf('inventory').map(({ expiresOn }) => expiresOn)).toEqual([
    '2027-03-12',
    '2027-03-12',
  ]);
});
