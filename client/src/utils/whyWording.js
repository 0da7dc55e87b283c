import {
  POINTS,
  foodName,
  formatAmount,
  formatNumber,
  isUnknownDislike,
  leadReasonOf,
} from '@meal-planner/kitchen';
import { formatDueDay } from './formatDay';
import { aboutFood, joinFacts, listOf, whenDue } from './wording';

const WEEK = 7;

export const ingredientName = (t, { code, name }) => foodName(code, t.language) ?? name;

const namesOf = (t, lines) =>
  listOf(
    t,
    lines.map(({ ingredient }) => ingredientName(t, ingredient)),
  );

const leadInWords = (t, { kind, code, daysLeft }) =>
  t(
    `why.lead.${kind}`,
    code && {
      ...aboutFood(t, foodName(code, t.language)),
      when: kind === 'expiring' && whenDue(t, daysLeft),
    },
  );

/** The why chip: the strongest true reason, the count, and whatever that count would hide. */
export const reasonOf = (t, assessment) => {
  const { lines, tally } = assessment;
  const lead = leadInWords(t, leadReasonOf(assessment));
  if (tally.matched === 0) return lead;
  const short = lines.filter(({ status }) => status === 'short');
  const swaps = lines.filter(({ source }) => source?.relation === 'standIn');
  return [
    lead,
    t('why.count', { matched: tally.matched, count: tally.matched + tally.missing }),
    short.length > 0 && t('why.short', { foods: namesOf(t, short) }),
    ...swaps.map(({ source, ingredient }) =>
      t('why.swap', {
        food: foodName(source.entry.code, t.language),
        need: ingredientName(t, ingredient),
      }),
    ),
  ]
    .filter(Boolean)
    .join(t('why.separator'));
};

export const missingInWords = (t, { tally, toBuy }) => {
  if (tally.missing > 0) return t('why.missing', { count: tally.missing });
  return toBuy.length > 0 ? t('why.topUp', { count: toBuy.length }) : t('why.noneMissing');
};

export const differenceInWords = (t, { kind, count, code }) =>
  t(`why.differs.${kind}`, code ? aboutFood(t, foodName(code, t.language)) : { count });

const dueInWords = (t, { daysLeft, item }, today) => {
  if (daysLeft === null) return null;
  if (daysLeft <= WEEK)
    return t(item.expiryEstimated ? 'why.dueEstimated' : 'why.due', { when: whenDue(t, daysLeft) });
  const day = formatDueDay(item.expiresOn, t.language, today);
  return t('item.until', { day: item.expiryEstimated ? t('item.about', { when: day }) : day });
};

const roleInWords = (t, relation, ingredient) =>
  relation !== 'same' &&
  t(relation === 'standIn' ? 'why.standsInFor' : 'why.servesAs', {
    need: ingredientName(t, ingredient),
  });

export const shortfallInWords = (t, { status, lacking, ingredient }) =>
  status === 'short' &&
  (lacking
    ? t('why.shortBy', { amount: formatAmount(lacking, ingredient.unit, t.language) })
    : t('recipe.status.short'));

/** Each of the cook's own items that a recipe draws on: `{ code, name, facts, isDue }`. */
export const itemsInWords = (t, { lines }, today) =>
  lines
    .filter(({ source }) => source)
    .flatMap((line) =>
      (line.draws.length > 0 ? line.draws : [line.source]).map(({ entry, relation }, at, all) => ({
        code: entry.code,
        name: entry.item.name,
        isDue: entry.expiry === 'within_2_days',
        facts: joinFacts([
          t(`places.${entry.item.location}`),
          dueInWords(t, entry, today),
          roleInWords(t, relation, line.ingredient),
          entry.quantity === 'low' && t('why.runningLow'),
          at === all.length - 1 && shortfallInWords(t, line),
        ]),
      })),
    );

/** What else speaks for a dish: the mood, past cooking, and the exclusions that it respects. */
export const fitInWords = (
  t,
  { mood, cooked, preferences: { allergens, diet, dislikes }, today },
) =>
  [
    mood && t('why.fitsMood', { mood: t(`moods.${mood}`) }),
    cooked &&
      t('why.cookedBefore', {
        count: cooked.times,
        day: formatDueDay(cooked.lastOn, t.language, today),
      }),
    allergens.length > 0 &&
      t('why.withoutAllergens', {
        allergens: listOf(
          t,
          allergens.map((allergen) => t(`allergens.${allergen}`)),
        ),
      }),
    diet !== 'none' && t('why.suitsDiet', { diet: t(`diets.${diet}`) }),
    dislikes.length > 0 && !dislikes.some(isUnknownDislike) && t('why.withoutDislikes'),
  ].filter(Boolean);

export const pointsInWords = (t, points) =>
  `${points < 0 ? '−' : '+'}${formatNumber(Math.abs(points), t.language)}`;

/** The parts `{ title, points }` that add up to the score. */
export const scorePartsOf = (t, { tally, likeBonus }) => [
  ...Object.entries(POINTS)
    .filter(([part]) => tally[part] > 0)
    .map(([part, each]) => ({
      title: t(`why.parts.${part}`, { count: tally[part], each: pointsInWords(t, each) }),
      points: each * tally[part],
    })),
  ...(likeBonus > 0 ? [{ title: t('why.parts.liked'), points: likeBonus }] : []),
];
