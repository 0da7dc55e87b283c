import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import Database from 'better-sqlite3';
import { openStorage } from '../src/store/commit';
import { useDevice } from '../src/store/device';
import { recordsOf } from '../src/store/tables';
import firstRecords from './fixtures/format-1.json';
import { launchApp, openTab, setClock } from './support/phone';
import { disk } from './support/sqlite';

const folder = mkdtempSync(join(tmpdir(), 'formats-'));
afterAll(() => rmSync(folder, { recursive: true }));

test('a database of the first format opens whole', async () => {
  const file = join(folder, 'kitchen.db');
  copyFileSync(join(__dirname, 'fixtures/format-1.db'), file);
  disk.database = new Database(file);
  setClock('2027-03-09T07:30');
  useDevice.setState({ language: 'en', stage: 'done' });
  await openStorage();
  expect(disk.database.pragma('journal_mode', { simple: true })).toBe('wal');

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
