import { foldText } from '../../../kitchen/index.js';
import { DISCOUNT, HEADING, NO_ITEM, SUBTOTAL, TOTAL } from '../../data/receipts/tillWords.js';
import { foodOf } from './foodOf.js';
import { hasNoCents } from './receiptLanguage.js';
import { splitRow } from './splitRow.js';

const SMALLEST_WON = 10;

const kindOf = ({ name, price }, language) => {
  const words = foldText(name);
  if (price < 0 || DISCOUNT.test(words)) return 'discount';
  if (!name) return price ? 'price' : 'measure';
  if (SUBTOTAL.test(words) && !HEADING.test(words)) return 'subtotal';
  if (price === null && HEADING.test(words)) return 'other';
  const tillKind = (TOTAL.test(words) && 'total') || (NO_ITEM.test(words) && 'other');
  // Single words of the till are common in Latin names of food: "Total yogurt", "beef tips".
  if (tillKind && !(/^[ -~]+$/.test(words) && foodOf(name, language))) return tillKind;
  if (price === 0) return 'other';
  return price === null ? 'name' : 'item';
};

const readRow = (text, language) => {
  const row = splitRow(text, hasNoCents(language));
  if (language === 'ko' && row.price > 0 && row.price < SMALLEST_WON) row.price = null;
  return { ...row, kind: kindOf(row, language) };
};

/** Gives each price that stands alone to the name above it, or else to the one below. */
const joinRows = (rows) => {
  const joined = [];
  for (const [at, row] of rows.entries()) {
    const [last, next] = [joined.at(-1), rows[at + 1]];
    if (row.kind === 'price' && last?.kind === 'name') {
      Object.assign(last, { price: row.price, kind: 'item' });
    } else if (row.kind === 'price' && next?.kind === 'name' && rows[at + 2]?.kind !== 'price') {
      Object.assign(next, { price: row.price, kind: 'item' });
    } else {
      joined.push(row);
    }
  }
  return joined;
};

/** The `items`, each `{ name, price }`, and whether the total was reached. */
export const findItems = (texts, language) => {
  const rows = texts.map((text) => readRow(text, language));
  const items = [];
  let sum = 0;
  let isPastSubtotal = false;
  for (const { kind, name, price } of joinRows(rows.filter((row) => row.kind !== 'measure'))) {
    if (kind === 'discount' && price < 0) sum += price;
    // An aisle's total is smaller than the sum so far.
    if (kind === 'total' && items.length > 0 && (price === null || price > sum / 2)) {
      return { items, isComplete: true };
    }
    // A total whose word was misread still equals the sum.
    const isSum = items.length > 2 && Math.abs(price - sum) < 0.005;
    isPastSubtotal ||= items.length > 0 && (kind === 'subtotal' || isSum);
    if (kind !== 'item' || (isPastSubtotal && !foodOf(name, language))) continue;
    items.push({ name, price });
    sum += price;
  }
  return { items, isComplete: false };
};
