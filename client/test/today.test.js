import { act, screen, waitFor } from '@testing-library/react-native';
import { startStandInServer } from '../../e2e/support/standInServer';
import { draftOf } from '../src/store/drafts';
import { addItems } from '../src/store/inventory';
import { updatePreferences } from '../src/store/preferences';
import { recordsOf } from '../src/store/tables';
import { installAfresh, launchApp, press, setClock } from './support/phone';

const OFFLINE = 'Offline – showing earlier ideas';
const titles = () => screen.queryAllByTestId('recipe-title').map(({ props }) => props.children);
let server;

beforeAll(async () => {
  server = await startStandInServer();
  process.env.EXPO_PUBLIC_API_URL = server.origin;
});
afterAll(() => server.stop());

beforeEach(async () => {
  server.manner = 'fixed';
  setClock('2027-03-09T12:00');
  await installAfresh();
  await addItems([
    { ...draftOf({ name: 'Spinach', quantity: 60, unit: 'g' }, 'en'), expiresOn: '2027-03-11' },
  ]);
});

const seeIdeas = async () => {
  await launchApp();
  await waitFor(() => expect(titles()).toHaveLength(3), { timeout: 10_000 });
};

test('the app filters and scores for itself, whatever the server sends', async () => {
  await updatePreferences(() => ({ allergens: ['peanuts'] }));
  await seeIdeas();
  expect(titles()).toEqual(['Spinach Omelette', 'Tomato Rice', 'Thai Cucumber Salad']);
  expect(
    screen.getByText('uses spinach expiring in 2 days; 1 of 2 ingredients in stock'),
  ).toBeOnTheScreen();
});

test.each(['refusing', 'nonsense'])(
  'with a %s server, cached ideas are filtered and explained afresh',
  async (manner) => {
    await seeIdeas();
    screen.unmount();
    server.manner = manner;
    setClock('2027-03-10T12:00');
    await updatePreferences(() => ({ allergens: ['fish'] }));
    await launchApp();
    expect(await screen.findByText(OFFLINE)).toBeOnTheScreen();
    expect(titles()).toEqual(['Spinach Omelette', 'Peanut Noodles', 'Tomato Rice']);
    expect(screen.getByText(/^uses spinach expiring tomorrow/)).toBeOnTheScreen();
  },
);

test('with no cache yet, a failure offers a retry', async () => {
  server.manner = 'refusing';
  await launchApp();
  expect(await screen.findByText('No ideas to show yet')).toBeOnTheScreen();
  server.manner = 'fixed';
  await press('Try again');
  await waitFor(() => expect(titles()).toHaveLength(3));
});

test('cooking a dish adds 1 to its like, and it no longer leads', async () => {
  await seeIdeas();
  await press(/^Spinach Omelette/);
  await press('Log as cooked');
  await press('Log meal');
  await press('Back');
  expect(recordsOf('likes')).toEqual([{ id: 'r101', value: 1 }]);
  await act(async () => {});
  expect(titles()).toEqual(['Peanut Noodles', 'Tomato Rice', 'Thai Cucumber Salad']);
});
