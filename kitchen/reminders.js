import { addDays, dayOf, momentOf } from './dates.js';
import { byExpiry } from './stock/bands.js';

// iOS keeps 64 pending notifications and drops the rest.
const MOST_PENDING = 60;
const MINUTE_MS = 60_000;

export const announcementId = (item) => `${item.id} ${item.expiresOn}`;

const momentFor = (expiresOn, { reminderTime, reminderLeadDays }, now) => {
  const today = dayOf(now);
  const ahead = addDays(expiresOn, -reminderLeadDays);
  return (ahead > today ? [ahead] : [today, addDays(today, 1)])
    .filter((day) => day <= expiresOn)
    .map((day) => momentOf(day, reminderTime).getTime())
    .find((moment) => moment > now.getTime());
};

/**
 * Every notification that should be pending, soonest first: `{ at, items }`, with `at` in ms.
 * `announcedAt` maps an item's `announcementId` to the moment last scheduled for it. Once that
 * has passed, the item has had its reminder for that date.
 */
export const planReminders = (items, preferences, announcedAt, now) => {
  const today = dayOf(now);
  const inAMinute = now.getTime() + MINUTE_MS;
  // A last-minute reminder that is on its way keeps its moment, and others join it.
  const lastChance =
    [...announcedAt.values()].find((at) => at > now.getTime() && at <= inAMinute) ?? inAMinute;
  const moments = new Map();
  const groups = new Map();

  const wanted = items.filter(
    ({ remind, quantity, expiresOn }) => remind && quantity > 0 && expiresOn && expiresOn >= today,
  );
  for (const item of wanted.sort(byExpiry)) {
    if (announcedAt.get(announcementId(item)) <= now.getTime()) continue;
    if (!moments.has(item.expiresOn)) {
      moments.set(item.expiresOn, momentFor(item.expiresOn, preferences, now) ?? lastChance);
    }
    const at = moments.get(item.expiresOn);
    if (at === lastChance && dayOf(new Date(at)) > item.expiresOn) continue;
    if (!groups.has(at)) groups.set(at, { at, items: [] });
    groups.get(at).items.push(item);
  }
  return [...groups.values()].sort((a, b) => a.at - b.at).slice(0, MOST_PENDING);
};
