import { describeIngredient, foodName, placeHintOf, receiptDays } from '../../../kitchen/index.js';
import { findItems } from './findItems.js';
import { foodOf } from './foodOf.js';
import { purchaseDayOf } from './purchaseDay.js';
import { receiptLanguageOf } from './receiptLanguage.js';

const sectionOf = (text, code) =>
  placeHintOf(text) === 'freezer' ? 'frozen' : (describeIngredient(code)?.section ?? 'other');

/** The API's reply for a receipt's rows of text. Foods are named in `language`. */
export const parseReceipt = (rows, language) => {
  const printedIn = receiptLanguageOf(rows, language);
  const lines = findItems(rows, printedIn).items.map(({ name: text, price }) => {
    const code = foodOf(text, printedIn);
    const category = sectionOf(text, code);
    const suggestedDays = receiptDays(category, code);
    return { text, name: foodName(code, language), code, price, category, suggestedDays };
  });
  return { lines, purchasedOn: purchaseDayOf(rows, printedIn) };
};
