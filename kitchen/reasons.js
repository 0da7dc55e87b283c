const soonestOf = (lines) =>
  lines
    .map(({ source }) => source?.entry)
    .filter((entry) => entry && entry.daysLeft !== null)
    .sort((a, b) => a.daysLeft - b.daysLeft)[0];

/** The strongest true thing to say for an assessed recipe, as facts: the app words it when shown. */
export const leadReasonOf = ({ lines, tally, toBuy, likeBonus }) => {
  if (tally.matched === 0) return { kind: likeBonus > 0 ? 'liked' : 'general' };
  const soonest = soonestOf(lines);
  const dated = { code: soonest?.code, daysLeft: soonest?.daysLeft };
  if (tally.expiring > 0) return { kind: 'expiring', ...dated };
  if (toBuy.length === 0) return { kind: 'ready' };
  if (tally.dueSoon > 0) return { kind: 'expiring', ...dated };
  if (likeBonus > 0) return { kind: 'liked' };
  return { kind: 'uses', code: lines.find(({ source }) => source).source.entry.code };
};

/** The stock entries that a recipe draws on, each once. */
export const entriesUsedBy = ({ lines }) => [
  ...new Set(
    lines
      .flatMap(({ source, draws }) => (source ? [source, ...draws] : []))
      .map(({ entry }) => entry),
  ),
];

const NOTICEABLE_MINUTES = 10;

/** How an alternative differs from the pick: the one or two things that a cook would weigh. */
export const differencesFrom = (pick, alternative) => {
  const extraToBuy = alternative.toBuy.length - pick.toBuy.length;
  const extraMinutes = (alternative.recipe.minutes ?? NaN) - (pick.recipe.minutes ?? NaN);
  const dueCodes = (assessment) =>
    entriesUsedBy(assessment)
      .filter(({ expiry }) => expiry === 'within_2_days')
      .map(({ code }) => code);
  const [picked, offered] = [dueCodes(pick), dueCodes(alternative)];
  const rescued = offered.find((code) => !picked.includes(code));
  const passedOver = picked.find((code) => !offered.includes(code));

  const differences = [
    extraToBuy > 0 && { kind: 'moreToBuy', count: extraToBuy },
    extraToBuy < 0 && { kind: 'lessToBuy', count: -extraToBuy },
    rescued && { kind: 'alsoUses', code: rescued },
    passedOver && { kind: 'leaves', code: passedOver },
    extraMinutes <= -NOTICEABLE_MINUTES && { kind: 'quicker', count: -extraMinutes },
    extraMinutes >= NOTICEABLE_MINUTES && { kind: 'slower', count: extraMinutes },
  ].filter(Boolean);
  return differences.length > 0 ? differences.slice(0, 2) : [{ kind: 'alike' }];
};
