import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import Database from 'better-sqlite3';
import { openStorage } from '../src/store/commit';
import { useDevice } from '../src/store/device';
import { recordsOf } from '../src/store/tables';
import firstRecords from './fixtures/format-1.json';
import { launchApp, openTab, setClock } from './support/phone';
import { disk } from './support/sqlite';

test('a database of the first format opens whole', async () => {
  disk.database = new Database(readFileSync(join(__dirname, 'fixtures/format-1.db')));
  setClock('2027-03-09T07:30');
  useDevice.setState({ language: 'en', stage: 'done' });
  await openStorage();

  for (const [table, records] of Object.entries(firstRecords)) {
    expect(recordsOf(table)).toHaveLength(records.length);
    for (const record of records)
      expect(recordsOf(table).find(({ id }) => id === record.id)).toMatchObject(record);
  }

  await launchApp();
  await openTab('Inventory');
  expect(await screen.findByText('Épinards')).toBeOnTheScreen();
  await openTab('List');
  expect(await screen.findByText('30 g')).toBeOnTheScreen();
  await openTab('Log');
  expect(await screen.findByText('김밥')).toBeOnTheScreen();
});
