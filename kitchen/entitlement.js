export const TRUST_MS = 7 * 24 * 60 * 60 * 1000;

export const NO_ENTITLEMENT = { active: false, plan: null, expiresAt: null, checkedAt: null };

/**
 * What the store's last answer allows at `now` (in ms): 'free' for someone who never paid, 'active',
 * 'lapsed', or 'unconfirmed' once the answer is too old to trust. Until then it holds even past
 * `expiresAt`, since a subscription renews while its phone is offline.
 */
export const accessOf = ({ active, plan, checkedAt }, now) => {
  if (!plan) return 'free';
  if (!active) return 'lapsed';
  // Either way, so that turning the clock back doesn't stretch the trust for ever.
  return Math.abs(now - Date.parse(checkedAt)) <= TRUST_MS ? 'active' : 'unconfirmed';
};
