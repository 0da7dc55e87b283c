import { UNMEASURED, formatAmount, shareLeftOf } from '@meal-planner/kitchen';

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export const listOf = (t, words) => words.join(t('common.listSeparator'));

export const joinFacts = (facts) => facts.filter(Boolean).join(' · ');

/** The first few words of a list, and how many more there are. */
export const shortListOf = (t, words, most = 3) =>
  words.length <= most
    ? listOf(t, words)
    : t('common.andMore', { list: listOf(t, words.slice(0, most)), count: words.length - most });

const HANGUL_START = 0xac00;
const HANGUL_END = 0xd7a3;
const FINALS = 28;

/** Values for a sentence about a food. Korean's object particle depends on the name's last sound. */
export const aboutFood = (t, food) => {
  const last = food.charCodeAt(food.length - 1);
  const endsInConsonant =
    last >= HANGUL_START && last <= HANGUL_END && (last - HANGUL_START) % FINALS > 0;
  return {
    food,
    foodAsObject: t(endsInConsonant ? 'grammar.objectAfterConsonant' : 'grammar.objectAfterVowel', {
      food,
    }),
  };
};

/** "today", "tomorrow" or "in 3 days". */
export const whenDue = (t, daysLeft) => {
  if (daysLeft === 0) return t('due.today');
  return daysLeft === 1 ? t('due.tomorrow') : t('due.inDays', { count: daysLeft });
};

export const amountLeftOf = (t, item) => {
  if (item.quantity === 0) return t('item.usedUp');
  if (item.unit !== UNMEASURED) return formatAmount(item.quantity, item.unit, t.language);
  return t('item.percent', { percent: Math.max(1, Math.round(100 * shareLeftOf(item))) });
};

export const timeAndEnergyOf = (t, { minutes, kcalPerServing }) =>
  joinFacts([
    minutes && t('recipe.minutes', { count: minutes }),
    kcalPerServing && t('recipe.kcal', { count: kcalPerServing }),
  ]);
