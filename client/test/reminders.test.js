import { addDays } from '@meal-planner/kitchen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { chooseLanguage } from '../src/store/device';
import { draftOf } from '../src/store/drafts';
import { addItems, editItem, removeItems } from '../src/store/inventory';
import { updatePreferences } from '../src/store/preferences';
import { syncReminders } from '../src/store/reminders';
import { recordsOf } from '../src/store/tables';
import { centre, pendingNotifications, tapNotification } from './support/notifications';
import { installAfresh, launchApp, openTab, press, setClock } from './support/phone';

const due = (name, expiresOn) => ({
  ...draftOf({ name }, 'en'),
  expiresOn,
  expiryEstimated: false,
});
const pending = () =>
  pendingNotifications().map(({ trigger, content }) => [new Date(trigger.date), content.body]);
const expectPending = (...wanted) =>
  waitFor(
    () => expect(pending()).toEqual(wanted.map(([moment, body]) => [new Date(moment), body])),
    { timeout: 5000 },
  );

const openEditor = async () => {
  await openTab('Inventory');
  await press('Add food');
  await press('Add manually');
};

const saveMilkDueTomorrow = async () => {
  await launchApp();
  await openEditor();
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Milk');
  await press(/^Expiry date/);
  fireEvent(
    screen.UNSAFE_getByType('DateTimePicker'),
    'valueChange',
    {},
    new Date(2027, 2, 10, 23, 30),
  );
  await press('Add');
};

beforeEach(async () => {
  setClock('2027-03-09T07:30');
  await installAfresh();
});

test('check 2: milk due tomorrow is announced today at 09:00', async () => {
  await saveMilkDueTomorrow();
  await expectPending(['2027-03-09T09:00', 'Expiring tomorrow: Milk']);
  expect(recordsOf('inventory')).toMatchObject([{ location: 'fridge', expiresOn: '2027-03-10' }]);
  expect(centre.timesAsked).toBe(1);
});

test('check 2: once 09:00 has passed, it is announced at the next possible time', async () => {
  setClock('2027-03-09T18:00');
  await saveMilkDueTomorrow();
  await expectPending(['2027-03-10T09:00', 'Expiring today: Milk']);
});

test('a denied permission shows on the toggle, and the item is saved all the same', async () => {
  centre.answer = 'denied';
  await saveMilkDueTomorrow();
  expect(
    await screen.findByText('Enable notifications in Settings', {}, { timeout: 5000 }),
  ).toBeOnTheScreen();
  expect(recordsOf('inventory')).toHaveLength(1);
  expect(pending()).toEqual([]);
});

test('each change leaves exactly the right notifications pending', async () => {
  await launchApp();
  expect(centre.timesAsked).toBe(0);
  await act(() => addItems([due('Ham', '2027-03-12')]));
  const [{ id }] = recordsOf('inventory');
  await expectPending(['2027-03-11T09:00', 'Expiring tomorrow: Ham']);

  await act(() => editItem(id, { expiresOn: '2027-03-14' }));
  await act(() => updatePreferences(() => ({ reminderTime: '18:30', reminderLeadDays: 3 })));
  await expectPending(['2027-03-11T18:30', 'Expiring in 3 days: Ham']);

  for (const change of [
    () => editItem(id, { quantity: 0 }),
    () => editItem(id, { remind: false }),
    () => removeItems([id]),
  ]) {
    const saved = await act(change);
    await expectPending();
    await act(saved.undo);
    await expectPending(['2027-03-11T18:30', 'Expiring in 3 days: Ham']);
  }

  await act(() => chooseLanguage('ja'));
  await expectPending(['2027-03-11T18:30', expect.stringMatching(/3日.*Ham/)]);
});

test('frozen chicken moved to the fridge is offered a date two days on, and the reminder follows', async () => {
  await addItems([{ ...due('Chicken', '2027-09-01'), location: 'freezer' }]);
  await launchApp();
  await openTab('Inventory');
  await press('Actions for Chicken');
  await press('Thaw in the fridge');
  expect(recordsOf('inventory')).toMatchObject([{ expiresOn: '2027-09-01' }]);
  await press('Use Mar 11');
  await expectPending(['2027-03-10T09:00', 'Expiring tomorrow: Chicken']);
});

test('12 items due tomorrow share one notification, 100 dates give 60, and old food none', async () => {
  await addItems([
    due('Cumin', '2027-01-28'),
    ...Array.from({ length: 12 }, (_, at) => due(`Yogurt ${at}`, '2027-03-10')),
  ]);
  await syncReminders({ mayAsk: true });
  expect(pendingNotifications().map(({ content }) => content.data.itemIds.length)).toEqual([12]);

  await addItems(Array.from({ length: 100 }, (_, at) => due('Jam', addDays('2027-03-11', at))));
  await syncReminders();
  expect(pending()).toHaveLength(60);
  expect(pending().at(-1)[0]).toEqual(new Date(`${addDays('2027-03-09', 59)}T09:00`));
});

test('an item is announced once for a date, and again for a new one', async () => {
  await addItems([due('Milk', '2027-03-10')]);
  await syncReminders({ mayAsk: true });
  setClock('2027-03-09T09:05');
  await launchApp();
  await act(syncReminders);
  expect(pending()).toEqual([]);

  await act(() => editItem(recordsOf('inventory')[0].id, { expiresOn: '2027-03-11' }));
  await expectPending(['2027-03-10T09:00', 'Expiring tomorrow: Milk']);
});

test('a launch repairs drift', async () => {
  await addItems([due('Milk', '2027-03-10')]);
  await syncReminders({ mayAsk: true });
  centre.scheduled = new Map([
    ['stray', { identifier: 'stray', content: {}, trigger: { date: Date.now() + 1e6 } }],
  ]);
  await launchApp();
  await expectPending(['2027-03-09T09:00', 'Expiring tomorrow: Milk']);
});

test('a reminder tapped while the app is closed opens Inventory on its items', async () => {
  await addItems([due('Milk', '2027-03-10'), due('Rice', '2028-01-01')]);
  await syncReminders({ mayAsk: true });
  tapNotification(pendingNotifications()[0]);
  await launchApp();
  expect(await screen.findByRole('button', { name: 'Actions for Milk' })).toBeOnTheScreen();
  expect(screen.queryByText('Rice')).toBeNull();
  await press('From your reminder', 'checkbox');
  expect(await screen.findByText('Rice')).toBeOnTheScreen();
});
