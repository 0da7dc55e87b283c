import { NO_ENTITLEMENT, accessOf } from '@meal-planner/kitchen';
import { AppState } from 'react-native';
import { Billing } from '../services/billing';
import { watchConnection } from '../services/network';
import { useClock } from './clock';
import { commit } from './commit';
import { defineSetting } from './settings';

const setting = defineSetting('entitlement', NO_ENTITLEMENT);

/** 'free', 'active', 'lapsed' or 'unconfirmed'. */
export const useAccess = () => {
  const entitlement = setting.useValue();
  return useClock(({ now }) => accessOf(entitlement, now));
};

export const isSubscribed = () => accessOf(setting.read(), Date.now()) === 'active';

/** `commit`, for what only a subscriber may change. For anyone else it gives null. */
export const commitPaid = async (describe) => (isSubscribed() ? commit(describe) : null);

export const loadOffers = (language) => Billing.getOffers(language);

const keep = async (entitlement) =>
  (await setting.update(() => entitlement)) ? 'unlocked' : 'unsaved';

/** Gives 'unlocked', 'cancelled', 'failed', 'unreachable' or 'unsaved'. */
export const buyPlan = (plan, ask) =>
  Billing.purchase(plan, ask).then(
    ({ outcome, entitlement }) => (entitlement ? keep(entitlement) : outcome),
    () => 'unreachable',
  );

/** Gives 'unlocked', 'nothing', 'unreachable' or 'unsaved'. */
export const restorePurchase = () =>
  Billing.restore().then(
    (entitlement) => (entitlement.active ? keep(entitlement) : 'nothing'),
    () => 'unreachable',
  );

/** Asks the store again about a known purchase. With no answer, the last one stands. */
export const recheckEntitlement = async () => {
  const known = setting.read();
  if (!known.plan) return;
  const answer = await Billing.getEntitlement().catch(() => null);
  if (!answer) return;
  // A purchase or "delete all" may have come in between. Someone who once paid keeps their `plan`.
  await commit(() =>
    setting.read() === known
      ? setting.changesFor({ ...answer, plan: answer.plan ?? known.plan })
      : {},
  );
};

/** Rechecks at launch, on coming to the front, on going online and when the day changes. */
export const watchEntitlement = () => {
  recheckEntitlement();
  const front = AppState.addEventListener('change', (state) => {
    if (state === 'active') recheckEntitlement();
  });
  const stops = [
    () => front.remove(),
    watchConnection((online) => online && recheckEntitlement()),
    useClock.subscribe((clock, before) => clock.today !== before.today && recheckEntitlement()),
  ];
  return () => stops.forEach((stop) => stop());
};
