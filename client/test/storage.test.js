import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Database from 'better-sqlite3';
import { NewerFormatError, openDatabase } from '../src/database/connection';
import migrations from '../src/database/migrations';
import { commit, openStorage } from '../src/store/commit';
import { draftOf } from '../src/store/drafts';
import { addItems, additionChanges, editItem } from '../src/store/inventory';
import { recordsOf } from '../src/store/tables';
import { closeApp, installAfresh, launchApp, openTab, press } from './support/phone';
import { disk, rowsOf } from './support/sqlite';

const draft = (name) => draftOf({ name }, 'en');

const onOtherDisk = async (run) => {
  const usual = disk.database;
  disk.database = new Database(':memory:');
  await run().finally(() => (disk.database = usual));
};

beforeEach(installAfresh);

test('any text comes back as it was typed', async () => {
  const names = [
    "'); DROP TABLE inventory;--",
    '{"a": [1]}',
    '007',
    '1e5',
    'null',
    '玉ねぎ 🧅 \\ "%{x}"',
  ];
  await addItems(names.map(draft));
  const saved = recordsOf('inventory');
  closeApp();
  await openStorage();
  expect(recordsOf('inventory')).toEqual(saved);
  expect(saved.map(({ name }) => name).sort()).toEqual(names.sort());
});

test('overlapping writes all land, each on top of the last', async () => {
  await addItems([draft('Milk')]);
  const [{ id }] = recordsOf('inventory');
  await Promise.all([
    editItem(id, { quantity: 0.5 }),
    addItems([draft('Rice')]),
    editItem(id, { name: 'Oat milk' }),
  ]);
  expect(rowsOf('inventory')).toMatchObject([
    { name: 'Rice' },
    { name: 'Oat milk', quantity: 0.5 },
  ]);
});

test('a failure to trim the log fails no save', async () => {
  disk.failWhen = /wal_checkpoint/;
  for (let count = 0; count < 20; count += 1) await addItems([draft('Milk')]);
  disk.failWhen = null;
  expect(rowsOf('inventory')).toHaveLength(20);
});

test('a write that fails halfway changes nothing, and the next one works', async () => {
  const refused = { likes: { put: [{ id: 'soup', value: null }] } };
  const changes = { ...additionChanges([draft('Milk')], 'manual'), ...refused };
  expect(await commit(() => changes)).toBeNull();
  expect([rowsOf('inventory'), rowsOf('habits'), recordsOf('inventory')]).toEqual([[], [], []]);
  await commit(() => ({ likes: { put: [{ id: 'soup', value: 1 }] } }));
  expect(rowsOf('likes')).toEqual([{ id: 'soup', value: 1 }]);
});

test('a failed save says so and keeps what was typed; a double tap then saves once', async () => {
  await launchApp();
  await openTab('Inventory');
  await press('Add food');
  await press('Add manually');
  fireEvent.changeText(await screen.findByLabelText('Name'), '2 lbs ground beef');
  disk.failWhen = /INSERT/;
  await press('Add');
  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('2 lbs ground beef');

  disk.failWhen = null;
  const add = screen.getByRole('button', { name: 'Add' });
  await act(async () => [add, add].forEach((button) => fireEvent.press(button)));
  await waitFor(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue(''));
  expect(rowsOf('inventory')).toMatchObject([{ name: 'ground beef', quantity: 2, unit: 'lb' }]);
});

test('a database from a newer release is refused and left alone', () =>
  onOtherDisk(async () => {
    disk.database.exec(
      `CREATE TABLE future (id); INSERT INTO future VALUES (1); PRAGMA user_version = ${migrations.length + 1}`,
    );
    await expect(openDatabase()).rejects.toBeInstanceOf(NewerFormatError);
    expect(rowsOf('future')).toEqual([{ id: 1 }]);
  }));

test('a migration that fails halfway leaves the database as it was', () =>
  onOtherDisk(async () => {
    disk.database.exec('CREATE TABLE meals (id); INSERT INTO meals VALUES (1)');
    await expect(openDatabase()).rejects.toThrow(/already exists/);
    expect(rowsOf('sqlite_schema').map(({ name }) => name)).toEqual(['meals']);
    expect(disk.database.pragma('user_version', { simple: true })).toBe(0);
  }));

test('data that cannot be read is reported, never wiped, and opens on a retry', async () => {
  await addItems([draft('Milk')]);
  disk.failWhen = /SELECT/;
  await launchApp();
  expect(await screen.findByText('Couldn’t open your data')).toBeOnTheScreen();
  disk.failWhen = null;
  await press('Try again');
  await openTab('Inventory');
  expect(await screen.findByText('Milk')).toBeOnTheScreen();
});
