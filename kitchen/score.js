export const POINTS = { expiring: 3, matched: 2, missing: -1.5 };
export const LIKE_STEPS = { cooked: 1, dismissed: -0.5 };
const LIKE_BONUS_MOST = 2;

export const EMPTY_TALLY = { expiring: 0, matched: 0, missing: 0, dueSoon: 0, plenty: 0 };
const MISSING_TALLY = { ...EMPTY_TALLY, missing: 1 };
const PLENTY = { low: 0, some: 1, plenty: 2 };

/** What one ingredient, not a basic, adds to a recipe's tally, given the stock entry that covers it. */
export const tallyIngredient = (optional, entry) => {
  if (!entry) return optional ? EMPTY_TALLY : MISSING_TALLY;
  return {
    expiring: entry.expiry === 'within_2_days' ? 1 : 0,
    matched: 1,
    missing: 0,
    dueSoon: entry.expiry === 'within_7_days' ? 1 : 0,
    plenty: PLENTY[entry.quantity],
  };
};

export const addTallies = (a, b) => ({
  expiring: a.expiring + b.expiring,
  matched: a.matched + b.matched,
  missing: a.missing + b.missing,
  dueSoon: a.dueSoon + b.dueSoon,
  plenty: a.plenty + b.plenty,
});

export const likeBonusOf = (like = 0) => Math.min(LIKE_BONUS_MOST, Math.max(0, like));

export const scoreOf = ({ expiring, matched, missing }, likeBonus = 0) =>
  POINTS.expiring * expiring + POINTS.matched * matched + POINTS.missing * missing + likeBonus;

// Each tie-break stays under this, and scores move in halves.
const STEP = 128;

/**
 * One number that orders recipes: the score, then fewer missing, more due within a week, and
 * plenty over low. It is a sum over the ingredients, so the server adds it up food by food.
 */
export const rankOf = (tally, likeBonus = 0) =>
  ((2 * scoreOf(tally, likeBonus) * STEP - tally.missing) * STEP + tally.dueSoon) * STEP +
  tally.plenty;
