// Every `Health` call is made here, behind its toggle and the subscription.
import { Health } from '../services/health';
import { currentTranslator } from './device';
import { commitPaid, isSubscribed } from './entitlement';
import { defineSetting } from './settings';
import { tables } from './tables';
import { showToast } from './toast';

const PERMISSIONS = {
  readWeight: ['read', 'weight'],
  readActiveEnergy: ['read', 'activeEnergy'],
  writeWeight: ['write', 'weight'],
  writeDietaryEnergy: ['write', 'dietaryEnergy'],
};

export const SHARE_TOGGLES = Object.keys(PERMISSIONS);

const setting = defineSetting(
  'healthShare',
  Object.fromEntries(SHARE_TOGGLES.map((toggle) => [toggle, false])),
);

export const useHealthShare = setting.useValue;

export const healthGivesSamples = Health.givesSamples;

export const readingOfMeal = ({ id, eatenAt, kcal }) => ({ id, at: eatenAt, value: kcal });

export const readingOfWeight = ({ id, measuredAt, kg }) => ({ id, at: measuredAt, value: kg });

const isShared = (toggle) => setting.read()[toggle] && isSubscribed();
const typeOf = (toggle) => PERMISSIONS[toggle][1];
const complain = (key) => showToast(currentTranslator()(key), { tone: 'bad' });

export const startSharing = async (toggle) => {
  if (!isSubscribed()) return;
  const isAllowed = await Health.permissions(...PERMISSIONS[toggle]).catch(() => false);
  if (isAllowed) await commitPaid(() => setting.changesFor({ [toggle]: true }));
  else complain('health.refused');
};

export const stopSharing = (toggle) => setting.update(() => ({ [toggle]: false }));

/** The readings that a toggle shares. They are for showing, and are never stored. */
export const readShared = async (toggle, days) =>
  isShared(toggle) ? Health.read(typeOf(toggle), days) : [];

const differenceOf = (records, before, readingOf) => {
  const [now, then] = [new Set(records), new Set(before)];
  const readingsOf = (list, others) =>
    list
      .filter((record) => !others.has(record))
      .map(readingOf)
      .filter(({ value }) => value !== null);
  const put = readingsOf(records, then);
  const remove = readingsOf(before, now)
    .map(({ id }) => id)
    .filter((id) => !put.some((reading) => reading.id === id));
  return { put, remove };
};

// Following the table catches every way in: the quick log, "Log as cooked", an edit, an undo.
const mirror = (table, toggle, readingOf) =>
  tables[table].subscribe(async ({ records }, { records: before }) => {
    if (!isShared(toggle)) return;
    // "Delete all" empties the toggles a moment after this table, and must not reach the health store.
    await Promise.resolve();
    if (!isShared(toggle)) return;
    const changes = differenceOf(records, before, readingOf);
    if (changes.put.length + changes.remove.length === 0) return;
    await Health.write(typeOf(toggle), changes).catch(() => complain('health.writeFailed'));
  });

/** Writes weights and meals' calories to the health store as they change, where that is shared. */
export const watchHealthWrites = () => {
  const stops = [
    mirror('weights', 'writeWeight', readingOfWeight),
    mirror('meals', 'writeDietaryEnergy', readingOfMeal),
  ];
  return () => stops.forEach((stop) => stop());
};
