import { tidyAmount } from '../amounts/units.js';
import { matchIngredient, readName } from '../names/matchIngredient.js';
import { unitsOf } from '../names/spelling.js';
import { LIMITS } from '../terms.js';
import { describeIngredient } from '../vocabulary.js';
import { findAmounts, findVagueAmount } from './findAmounts.js';

const BULLET =
  /^(?:\s|[-–—*•·・●○◯◎■□▪☐☑✓✔★☆◆◇※>+①-⑳]|\[[ xX]?\]|[(（]?[\d０-９]{1,2}(?:[)）、]|[.．](?![\d０-９])))+/;
const EDGES = /^[\s,，、:：;=…・.\-–—]+|[\s,，、:：;=…・\-–—]+$/g;
const LINK = /^(?:(?:of|de|du|des)\s+|d['’]|[の的])/i;
const ABOUT = /(?:^|\s)(?:about|approx\.?|environ|aprox\.?|약)\s*$|(?:大约|[約约])\s*$/i;
const TRAILING = /^(?:入り?|分|ほど|くらい|程度|装|左右|정도|짜리)(?=$|[\s)）])/;
const PIECES = { choices: ['piece'], factor: 1 };

/** A line without the bullet or number that a list gave it. */
export const dropBullet = (line) => line.replace(BULLET, '').trim();

const without = (line, { start, end }) => {
  const before = line.slice(0, start).replace(ABOUT, '');
  const after = line.slice(end).replace(TRAILING, '');
  const rest = before.trim() ? `${before} ${after}` : after.trim().replace(LINK, '');
  return rest
    .replace(/[(（[]\s*[)）\]]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/ ([,)])/g, '$1')
    .replace(EDGES, '');
};

/** Whether the number belongs to a food's name: "7up", "quatre épices", "三つ葉". */
const isPartOfName = (line, { start, numberEnd }, { phrases, language }) => {
  const [from, to] = [start, numberEnd].map((at) => unitsOf(line.slice(0, at), language).length);
  let at = 0;
  return phrases.some(({ code, size }) => {
    const begins = at;
    at += size;
    return code && begins < to && at > from && size > to - from;
  });
};

/** An amount leads or ends the line; in the middle, only digits with a unit are one. */
const pickAmount = (line, language) => {
  const found = findAmounts(line, language);
  if (found.length === 0) return undefined;
  const reading = readName(line, language);
  const amounts = found.filter((amount) => !isPartOfName(line, amount, reading));
  const leads = ({ start }) => line.slice(0, start).replace(ABOUT, '') === '';
  const ends = ({ end }) => /^[\s)）\].。]*$/.test(line.slice(end).replace(TRAILING, ''));
  return (
    amounts.find(leads) ??
    amounts.find(({ unit, isWord }) => unit && !isWord) ??
    amounts.find((amount) => ends(amount) && (amount.unit || !amount.isWord))
  );
};

const unitFor = ({ choices }, code) => {
  const food = describeIngredient(code);
  const fits = (unit) =>
    food?.unit === unit || food?.grams[unit] || (unit === 'bottle' && food?.unit === 'ml');
  return choices.find(fits) ?? choices.at(-1);
};

/** A typed line as `{ name, code, quantity, unit }`, with null for whatever it doesn't give. */
export const readEntry = (text, language) => {
  const line = dropBullet(text.slice(0, LIMITS.nameLength).normalize('NFC'));
  const entryOf = (name) => ({
    name: name || null,
    code: matchIngredient(name, language),
    quantity: null,
    unit: null,
  });
  const vague = findVagueAmount(line);
  if (vague) return entryOf(without(line, vague) || line);
  const amount = pickAmount(line, language);
  if (!amount) return entryOf(line);

  let { unit = PIECES } = amount;
  let entry = entryOf(without(line, amount));
  if (!entry.name && amount.unit) {
    // In "6 cloves" the unit is the food.
    const counted = entryOf(without(line, { ...amount, end: amount.numberEnd }));
    if (counted.code) [entry, unit] = [counted, PIECES];
  }
  // Tomatoes that come in cans are canned tomatoes.
  if ((amount.container ?? unit).choices[0] === 'can') {
    entry.code = matchIngredient(line, language) ?? entry.code;
  }
  // A Japanese 斤 is a loaf of bread, not a weight.
  if (unit.word === '斤' && /パン|ぱん/.test(line)) unit = PIECES;
  const quantity = tidyAmount(amount.number * unit.factor);
  if (!(quantity > 0 && quantity <= LIMITS.amount)) return entry;
  return { ...entry, quantity, unit: unitFor(unit, entry.code) };
};
