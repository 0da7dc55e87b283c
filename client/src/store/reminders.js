import { announcementId, dayOf, daysBetween, planReminders } from '@meal-planner/kitchen';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { Reminders } from '../services/reminders';
import { createQueue } from '../utils/createQueue';
import { shortListOf, whenDue } from '../utils/wording';
import { useClock } from './clock';
import { commitCache } from './commit';
import { currentTranslator, noteAskedToNotify, useDevice } from './device';
import { currentPreferences } from './preferences';
import { recordsOf, tables } from './tables';
import { showToast } from './toast';

const SETTLE_MS = 250;
const NAMES_SHOWN = 6;
const enqueue = createQueue();

export const useReminderPermission = create(() => ({ permission: 'undetermined' }));

export const {
  showsInPage: remindersShowInPage,
  openSettings: openNotificationSettings,
  watchTaps: watchReminderTaps,
} = Reminders;

const fingerprintOf = (text) => {
  let hash = 0;
  for (let at = 0; at < text.length; at += 1)
    hash = (Math.imul(hash, 31) + text.charCodeAt(at)) >>> 0;
  return hash.toString(36);
};

/** "Expiring tomorrow: milk, ham", a line for each date, as seen on the day `seenOn`. */
export const wordReminder = (t, items, seenOn) =>
  [...new Set(items.map(({ expiresOn }) => expiresOn))]
    .map((day) => {
      const names = items.filter(({ expiresOn }) => expiresOn === day).map(({ name }) => name);
      return t('reminder.line', {
        when: whenDue(t, daysBetween(seenOn, day)),
        foods: shortListOf(t, names, NAMES_SHOWN),
      });
    })
    .join('\n');

// The id stands for the whole content, so a pending notification with a wanted id is right as it is.
const notificationOf = (t, { at, items }) => {
  const body = wordReminder(t, items, dayOf(new Date(at)));
  const itemIds = items.map(({ id }) => id);
  return {
    id: `expiry-${at}-${fingerprintOf(body + itemIds)}`,
    at,
    title: t('reminder.title'),
    body,
    itemIds,
    items,
  };
};

const announcementChanges = (notifications, now) => {
  const known = new Map(recordsOf('announcements').map((record) => [record.id, record]));
  const wanted = notifications.flatMap(({ id: notificationId, at, items }) =>
    items.map((item) => ({
      id: announcementId(item),
      itemId: item.id,
      expiresOn: item.expiresOn,
      at,
      notificationId,
      seen: false,
    })),
  );
  const wantedIds = new Set(wanted.map(({ id }) => id));
  const today = dayOf(now);
  const isObsolete = ({ id, at, expiresOn }) =>
    expiresOn < today || (at > now.getTime() && !wantedIds.has(id));
  return {
    announcements: {
      put: wanted.filter(
        ({ id, notificationId }) => known.get(id)?.notificationId !== notificationId,
      ),
      remove: [...known.values()].filter(isObsolete).map(({ id }) => id),
    },
  };
};

const planNow = (now) => {
  const announcedAt = new Map(recordsOf('announcements').map(({ id, at }) => [id, at]));
  return planReminders(recordsOf('inventory'), currentPreferences(), announcedAt, now);
};

const learnPermission = async (t, isWanted) => {
  const { hasAskedToNotify } = useDevice.getState();
  const ask = isWanted && !hasAskedToNotify;
  const answer = await Reminders.permission({ ask, channelName: t('reminder.channel') });
  if (ask) await noteAskedToNotify();
  // Android would let us ask a second time, but one refusal is an answer.
  const permission = hasAskedToNotify && answer === 'undetermined' ? 'denied' : answer;
  useReminderPermission.setState({ permission });
  return permission;
};

const bringPendingInLine = async (mayAsk) => {
  const t = currentTranslator();
  const permission = await learnPermission(t, mayAsk && planNow(new Date()).length > 0);
  const pending = await Reminders.pending();
  const now = new Date();
  const wanted =
    permission === 'granted' ? planNow(now).map((reminder) => notificationOf(t, reminder)) : [];
  // Android may deliver a few minutes late: one whose moment has come is left to arrive.
  const itemIds = new Set(recordsOf('inventory').map(({ id }) => id));
  const arriving = recordsOf('announcements').filter(
    ({ at, itemId }) => at <= now.getTime() && itemIds.has(itemId),
  );
  const kept = new Set([
    ...wanted.map(({ id }) => id),
    ...arriving.map(({ notificationId }) => notificationId),
  ]);

  for (const id of pending) if (!kept.has(id)) await Reminders.cancel(id);
  for (const notification of wanted)
    if (!pending.includes(notification.id)) await Reminders.schedule(notification);
  await commitCache(() => announcementChanges(wanted, now));
};

/** Works out every reminder that should be pending, and brings the phone's pending ones to that. */
export const syncReminders = ({ mayAsk = false } = {}) =>
  enqueue(() => bringPendingInLine(mayAsk)).catch(() =>
    showToast(currentTranslator()('reminder.failed'), { tone: 'bad' }),
  );

/** Syncs now, and after every change that bears on reminders. */
export const watchReminders = () => {
  let timer;
  let mayAsk = false;
  // The change shows first, and a burst of them is synced once.
  const syncSoon = () => {
    clearTimeout(timer);
    timer = setTimeout(() => {
      syncReminders({ mayAsk });
      mayAsk = false;
    }, SETTLE_MS);
  };
  const appState = AppState.addEventListener('change', () => syncReminders());
  const stops = [
    tables.inventory.subscribe(() => {
      mayAsk = true;
      syncSoon();
    }),
    tables.settings.subscribe(syncSoon),
    useDevice.subscribe(syncSoon),
    useClock.subscribe(
      (clock, before) => (clock.today !== before.today || clock.zone !== before.zone) && syncSoon(),
    ),
    () => appState.remove(),
    () => clearTimeout(timer),
  ];
  syncReminders();
  return () => stops.forEach((stop) => stop());
};

export const markRemindersSeen = (announcements) =>
  commitCache(() => ({
    announcements: { put: announcements.map((record) => ({ ...record, seen: true })) },
  }));
