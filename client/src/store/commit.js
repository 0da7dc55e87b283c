import { create } from 'zustand';
import { NewerFormatError } from '../database/connection';
import { openRecords } from '../database/records';
import { isHeldElsewhere, startOver } from '../database/startOver';
import { createQueue } from '../utils/createQueue';
import { currentTranslator } from './device';
import { recordsOf, setRecords, tables } from './tables';
import { showToast, withdrawAction } from './toast';

const enqueue = createQueue();
let database;

/** `status` is 'opening', 'open', 'newer' (saved by a later release), 'busy' or 'failed'. */
export const useStorage = create(() => ({ status: 'opening' }));

export const openStorage = () =>
  enqueue(async () => {
    if (useStorage.getState().status === 'open') return;
    try {
      const names = Object.keys(tables);
      database ??= await openRecords(names);
      const contents = await Promise.all(names.map(database.read));
      names.forEach((name, at) => setRecords(name, contents[at]));
      useStorage.setState({ status: 'open' });
    } catch (error) {
      const fault = isHeldElsewhere(error) ? 'busy' : 'failed';
      useStorage.setState({ status: error instanceof NewerFormatError ? 'newer' : fault });
    }
  });

export const reopenStorage = () => startOver(openStorage);

const hasWork = ([, { put = [], remove = [] }]) => put.length + remove.length > 0;

/** Changes the stores, and gives the changes that would take it back. */
const applyToStores = (changes) =>
  Object.fromEntries(
    Object.entries(changes)
      .filter(hasWork)
      .map(([table, { put = [], remove = [] }]) => {
        const touched = new Set([...put.map(({ id }) => id), ...remove]);
        const before = recordsOf(table);
        setRecords(table, [...before.filter(({ id }) => !touched.has(id)), ...put]);
        return [table, { remove: [...touched], put: before.filter(({ id }) => touched.has(id)) }];
      }),
  );

const store = async (changes) => {
  await database.write(changes);
  // In a turn of its own, so that this save shows without waiting for it.
  enqueue(database.trimLog);
};

const queueWrite = (work) =>
  enqueue(async () => {
    try {
      return await work();
    } catch {
      showToast(currentTranslator()('storage.saveFailed'), { tone: 'bad' });
      return null;
    }
  });

/**
 * The one way to change stored data. `describe` runs in its turn, so it sees every earlier write,
 * and gives `{ table: { put: [record], remove: [id] } }`. The stores change only once the database
 * has. Gives `{ changes, undo }`; or null, after telling the user that the save failed.
 */
export const commit = (describe) =>
  queueWrite(async () => {
    const changes = describe();
    if (Object.entries(changes).some(hasWork)) {
      await store(changes);
      // An Undo on offer would now take this change back too.
      withdrawAction();
    }
    const reversal = applyToStores(changes);
    return { changes, undo: () => commit(() => reversal) };
  });

/** For what can be worked out again: it shows at once, and a failed write goes unmentioned. */
export const commitCache = (describe) =>
  enqueue(async () => {
    const changes = describe();
    applyToStores(changes);
    if (Object.entries(changes).some(hasWork)) await store(changes).catch(() => {});
  });

/** Empties every table. Gives null if that failed. */
export const eraseTables = () =>
  queueWrite(async () => {
    await database.erase();
    Object.keys(tables).forEach((table) => setRecords(table, []));
    return true;
  });
