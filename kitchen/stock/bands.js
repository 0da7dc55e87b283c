import { daysBetween } from '../dates.js';

/** Whole days until the item's date: 0 on that day, null with no date. */
export const daysLeftOf = (item, today) =>
  item.expiresOn ? daysBetween(today, item.expiresOn) : null;

export const expiryBand = (daysLeft) => {
  if (daysLeft === null) return 'none';
  if (daysLeft < 0) return 'expired';
  if (daysLeft <= 2) return 'within_2_days';
  return daysLeft <= 7 ? 'within_7_days' : 'later';
};

export const shareLeftOf = ({ quantity, initialQuantity }) =>
  initialQuantity > 0 ? Math.min(1, quantity / initialQuantity) : 0;

export const quantityBand = (item) => {
  const share = shareLeftOf(item);
  if (share < 0.25) return 'low';
  return share > 0.75 ? 'plenty' : 'some';
};

const compareText = (a, b) => (a < b ? -1 : Number(a > b));

/** Soonest first, undated last; among equals, the newest entry first. */
export const byExpiry = (a, b) =>
  compareText(a.expiresOn ?? '~', b.expiresOn ?? '~') ||
  compareText(b.createdAt, a.createdAt) ||
  compareText(a.id, b.id);
