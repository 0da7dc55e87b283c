import { matchIngredient } from '../names/matchIngredient.js';
import { LIMITS } from '../terms.js';
import { dropBullet, without } from './cutLine.js';
import { findVagueAmount } from './findAmounts.js';
import { findDates, speaksOfExpiry } from './findDates.js';
import { findPrices } from './findPrices.js';
import { bareOf, pickAmounts } from './pickAmounts.js';
import { readDates } from './readDates.js';
import { totalAmount } from './totalAmount.js';

const comesInCans = ({ container, unit }) => (container ?? unit)?.choices[0] === 'can';

const readFoodAndAmount = (line, language) => {
  const entryOf = (name) => ({
    name: name || null,
    code: matchIngredient(name, language),
    quantity: null,
    unit: null,
  });
  const vague = findVagueAmount(line);
  if (vague) return entryOf(without(line, [vague]) || line);
  let amounts = pickAmounts(line, language);
  let entry = entryOf(without(line, amounts));
  if (amounts.length === 0) return entry;

  if (!entry.name && amounts[0].unit) {
    // In "6 cloves" the unit is the food.
    const count = bareOf(amounts[0]);
    const counted = entryOf(without(line, [count]));
    if (counted.code) [entry, amounts] = [counted, [count]];
  }
  // Tomatoes that come in cans are canned tomatoes.
  if (amounts.some(comesInCans)) entry.code = matchIngredient(line, language) ?? entry.code;
  const total = totalAmount(line, amounts, entry.code);
  if (total.quantity > LIMITS.amount) return { ...entry, fault: 'tooMuch' };
  return total.quantity > 0 ? { ...entry, ...total } : { ...entry, fault: 'nothing' };
};

/** The name with its date words, in brackets if need be, unless they would hide the food even so. */
const withDateWords = (name, dates, line, language) => {
  const words = dates.map(({ start, end }) => line.slice(start, end)).join(' ');
  const [plain, bracketed] = [`${name} ${words}`, `${name} (${words})`];
  const [code, plainCode] = [name, plain].map((text) => matchIngredient(text, language));
  // "Poulet cuit le 9/01" is cooked chicken.
  if (dates[0].kind === 'since' && plainCode && plainCode !== code)
    return { name: plain, code: plainCode };
  const fits = (dated) => dated.length <= LIMITS.nameLength;
  if (!line.includes(`${words})`) && fits(plain) && plainCode === code) return { name: plain };
  return {
    name: fits(bracketed) && matchIngredient(bracketed, language) === code ? bracketed : name,
  };
};

/**
 * A typed line as `{ name, code, quantity, unit }`, with null for whatever it doesn't give. An amount
 * that can't be stocked gives a `fault`: 'nothing' or 'tooMuch'.
 *
 * Dates stay in the name, unless there is a `calendar` (see `readDay`) to read them by. Then the
 * entry also has `dueOn`, its expiry date, and `since`, when it was bought, made or opened. An
 * expiry date that names no one day is the fault 'unclearDate'.
 */
export const readEntry = (text, language, calendar) => {
  const typed = dropBullet(text.slice(0, LIMITS.nameLength).normalize('NFC'));
  const line = without(typed, findPrices(typed));
  const dates = findDates(line);
  const undated = without(line, dates);
  const { days, kept, isUnclear } = calendar ? readDates(dates, calendar) : { kept: dates };
  const entry = { ...readFoodAndAmount(undated, language), ...days };
  if (isUnclear || (calendar && !days.dueOn && speaksOfExpiry(undated)))
    entry.fault ??= 'unclearDate';
  if (kept.length === 0 || !entry.name) return entry;
  return { ...entry, ...withDateWords(entry.name, kept, line, language) };
};
