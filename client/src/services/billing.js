// The `Billing` interface, in its local version: a sandbox that stands for an app store.
import { NO_ENTITLEMENT } from '@meal-planner/kitchen';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';

// The store's own record. It is apart from the app's data, so it outlives "delete all".
const KEY = 'sandbox-purchase';
const DAY_MS = 86_400_000;
const TERM_DAYS = { monthly: 30, annual: 365 };

const EUROS = { currency: 'EUR', monthly: 3.99, annual: 29.99 };
const SAMPLE_PRICES = {
  en: { currency: 'USD', monthly: 3.99, annual: 29.99 },
  fr: EUROS,
  es: EUROS,
  ja: { currency: 'JPY', monthly: 600, annual: 4500 },
  ko: { currency: 'KRW', monthly: 5500, annual: 42000 },
  'zh-Hans': { currency: 'CNY', monthly: 28, annual: 208 },
};

const getEntitlement = async () => {
  // A real store can't be asked offline, so neither can this one.
  if ((await NetInfo.fetch()).isConnected === false) throw new Error('The store is out of reach');
  const purchase = JSON.parse(await AsyncStorage.getItem(KEY));
  const checkedAt = new Date().toISOString();
  return purchase
    ? { ...purchase, active: purchase.expiresAt > checkedAt, checkedAt }
    : { ...NO_ENTITLEMENT, checkedAt };
};

/** Every call but `getOffers` rejects when the store is out of reach. */
export const Billing = {
  /** Each `{ plan, price, isSample }`, with the price as it is written in that language. */
  getOffers: async (language) => {
    const { currency, ...amounts } = SAMPLE_PRICES[language];
    const money = new Intl.NumberFormat(language, { style: 'currency', currency });
    return Object.entries(amounts).map(([plan, amount]) => ({
      plan,
      price: money.format(amount),
      isSample: true,
    }));
  },

  /**
   * Gives `{ outcome }`: 'cancelled', 'failed', or 'bought' with the `entitlement`. The sandbox has
   * no payment sheet of its own, so `ask()` shows one and gives the outcome chosen there.
   */
  purchase: async (plan, ask) => {
    const held = await getEntitlement();
    if (held.active) return { outcome: 'bought', entitlement: held };
    const outcome = await ask();
    if (outcome !== 'bought') return { outcome };
    const now = new Date();
    const expiresAt = new Date(now.getTime() + TERM_DAYS[plan] * DAY_MS).toISOString();
    await AsyncStorage.setItem(KEY, JSON.stringify({ plan, expiresAt }));
    return {
      outcome,
      entitlement: { active: true, plan, expiresAt, checkedAt: now.toISOString() },
    };
  },

  restore: getEntitlement,

  getEntitlement,
};
