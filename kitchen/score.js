export const POINTS = { expiring: 3, matched: 2, missing: -1.5 };
export const LIKE_STEPS = { cooked: 1, uncooked: -1, dismissed: -0.5 };
const LIKE_BONUS_MOST = 2;

export const EMPTY_TALLY = {
  expiring: 0,
  matched: 0,
  missing: 0,
  dueSoon: 0,
  plenty: 0,
  standIns: 0,
};
const MISSING_TALLY = { ...EMPTY_TALLY, missing: 1 };
const PLENTY = { low: 0, some: 1, plenty: 2 };

/** What one ingredient, not a basic, adds to a recipe's tally, given the source that covers it. */
export const tallyIngredient = (optional, source) => {
  if (!source) return optional ? EMPTY_TALLY : MISSING_TALLY;
  const { entry, relation } = source;
  return {
    expiring: entry.expiry === 'within_2_days' ? 1 : 0,
    matched: 1,
    missing: 0,
    dueSoon: entry.expiry === 'within_7_days' ? 1 : 0,
    plenty: PLENTY[entry.quantity],
    standIns: relation === 'standIn' ? 1 : 0,
  };
};

export const addTallies = (a, b) => ({
  expiring: a.expiring + b.expiring,
  matched: a.matched + b.matched,
  missing: a.missing + b.missing,
  dueSoon: a.dueSoon + b.dueSoon,
  plenty: a.plenty + b.plenty,
  standIns: a.standIns + b.standIns,
});

export const likeBonusOf = (like = 0) => Math.min(LIKE_BONUS_MOST, Math.max(0, like));

export const scoreOf = ({ expiring, matched, missing }, likeBonus = 0) =>
  POINTS.expiring * expiring + POINTS.matched * matched + POINTS.missing * missing + likeBonus;

// Each tie-break stays under this, and scores move in halves.
const STEP = 128;

/**
 * One number that orders recipes: the score, then fewer missing, more due within a week, plenty
 * over low, and fewer stand-ins. It is a sum over the ingredients, so the server adds it up food
 * by food.
 */
export const rankOf = (tally, likeBonus = 0) => {
  const byScore = 2 * scoreOf(tally, likeBonus) * STEP - tally.missing;
  return ((byScore * STEP + tally.dueSoon) * STEP + tally.plenty) * STEP - tally.standIns;
};
