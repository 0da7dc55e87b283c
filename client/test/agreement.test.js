import { PLACES, addDays, assessRecipe, deductionsOf } from '@meal-planner/kitchen';
import fc from 'fast-check';
import { currentDay } from '../src/store/clock';
import { openStorage } from '../src/store/commit';
import { logCooking } from '../src/store/cooking';
import { draftOf, fieldsAfterMove } from '../src/store/drafts';
import { addItems, editItem, removeItems } from '../src/store/inventory';
import { currentPreferences, updatePreferences } from '../src/store/preferences';
import { syncReminders } from '../src/store/reminders';
import { relistItems } from '../src/store/shopping';
import { currentStock } from '../src/store/stock';
import { recordsOf, tables } from '../src/store/tables';
import { pendingNotifications } from './support/notifications';
import { closeApp, installAfresh, setClock } from './support/phone';

const RECIPE = {
  id: 'creamy-beef',
  title: 'Creamy beef',
  kcalPerServing: 500,
  ingredients: [
    { code: 'milk', amount: 300, unit: 'ml', optional: false },
    { code: 'ground_beef', amount: 0.25, unit: 'kg', optional: false },
  ],
};
const FOODS = [
  ['Milk', 1, 'l'],
  ['Mince', 420, 'g'],
  ['Rice', null],
  ['Mystery', 3, 'piece'],
];

const dayAt = (days) => (days === null ? null : addDays(currentDay(), days));
const onItem = (act) => (at, value) => {
  const items = recordsOf('inventory');
  return items.length > 0 ? act(items[at % items.length], value) : null;
};
const cook = () => {
  const deductions = deductionsOf(assessRecipe(RECIPE, currentStock())).map(({ item, taken }) => ({
    itemId: item.id,
    taken,
  }));
  return logCooking({
    recipe: RECIPE,
    slot: 'dinner',
    deductions,
    leftovers: { name: 'Spare', portions: 1, location: 'fridge' },
  });
};

const days = fc.option(fc.integer({ min: -2, max: 9 }));
const STEPS = {
  add: [
    days,
    (at, value) => {
      const [name, quantity, unit] = FOODS[at % FOODS.length];
      return addItems([{ ...draftOf({ name, quantity, unit }, 'en'), expiresOn: dayAt(value) }]);
    },
  ],
  date: [
    days,
    onItem(({ id }, value) => editItem(id, { expiresOn: dayAt(value), expiryEstimated: false })),
  ],
  move: [
    fc.constantFrom(...PLACES),
    onItem((item, place) => editItem(item.id, fieldsAfterMove(item, place))),
  ],
  use: [
    fc.constantFrom(0, 0.5),
    onItem((item, share) => editItem(item.id, { quantity: item.initialQuantity * share })),
  ],
  remind: [fc.boolean(), onItem(({ id }, remind) => editItem(id, { remind }))],
  remove: [fc.boolean(), onItem(({ id }, relists) => (relists ? relistItems : removeItems)([id]))],
  lead: [
    fc.integer({ min: 0, max: 7 }),
    (at, reminderLeadDays) => updatePreferences(() => ({ reminderLeadDays })),
  ],
  cook: [fc.constant(null), cook],
};
const step = fc.oneof(
  ...['add', 'add', ...Object.keys(STEPS)].map((kind) =>
    fc.record({
      kind: fc.constant(kind),
      at: fc.nat(20),
      value: STEPS[kind][0],
      isUndone: fc.boolean(),
    }),
  ),
);

const byId = (a, b) => a.id.localeCompare(b.id);
const snapshot = (names = Object.keys(tables)) =>
  names.map((name) => [...recordsOf(name)].sort(byId));
const UNDOABLE = ['inventory', 'meals', 'likes', 'shopping', 'habits', 'settings'];

// The clock stands before 09:00, so a reminder whose day has passed is due at 09:00 today.
const wantedReminders = () =>
  recordsOf('inventory')
    .filter(
      ({ remind, quantity, expiresOn }) =>
        remind && quantity > 0 && expiresOn && expiresOn >= currentDay(),
    )
    .map(({ id, expiresOn }) => {
      const day = [
        addDays(expiresOn, -currentPreferences().reminderLeadDays),
        currentDay(),
      ].sort()[1];
      return `${id} ${new Date(`${day}T09:00`).getTime()}`;
    });

test('the store, the database and the pending notifications agree after any edits', async () => {
  setClock('2027-03-09T07:30');
  const agreement = fc.asyncProperty(
    fc.array(step, { minLength: 8, maxLength: 25 }),
    async (steps) => {
      await installAfresh();
      for (const { kind, at, value, isUndone } of steps) {
        const before = snapshot(UNDOABLE);
        const saved = await STEPS[kind][1](at, value);
        await syncReminders({ mayAsk: true });
        if (saved && isUndone) {
          await saved.undo();
          await syncReminders({ mayAsk: true });
          expect(snapshot(UNDOABLE)).toEqual(before);
        }

        const pending = pendingNotifications();
        const announced = pending.flatMap(({ trigger, content }) =>
          content.data.itemIds.map((id) => `${id} ${trigger.date}`),
        );
        expect(announced.sort()).toEqual(wantedReminders().sort());
        expect(new Set(pending.map(({ trigger }) => trigger.date)).size).toBe(pending.length);

        const inMemory = snapshot();
        closeApp();
        await openStorage();
        expect(snapshot()).toEqual(inMemory);
      }
    },
  );
  await fc.assert(agreement, { seed: 2027, numRuns: 40 });
});
