import { foldText } from '../../../kitchen/index.js';
import { findItems } from './findItems.js';
import { purchaseDayOf } from './purchaseDay.js';
import { hasNoCents, receiptLanguageOf } from './receiptLanguage.js';
import { rowsOf } from './rows.js';
import { loadTesseract, rereadBox } from './tesseract.js';
import { standUpright } from './upright.js';

const MOST_BOXES = 600;
const LAST_CALL_MS = 700;
// What lies under the total is read only for its date, and only with this much time in hand.
const FOOTER_CALL_MS = 4500;
const SURE = 0.9;
const KOREAN_SAMPLES = 5;
const NUMBERS = /^[\d\p{P}\p{S}\s]*\d[\d\p{P}\p{S}\sA-Z]{0,2}$/u;
// Paddle is the better reader of prices and dates.
const HAS_FIGURE = /^[¥￥][\d,.]+$|20\d\d[/年]/;

let loading;
const loadPaddle = () => (loading ??= import('./paddle.js').then((paddle) => paddle.loadPaddle()));

const textsOf = (rows) => rows.map((row) => row.map(({ text }) => text).join('\t'));
const lettersIn = (text) => foldText(text).replace(/\P{L}/gu, '').length;
const isSureOf = ({ text, confidence }) => confidence > SURE && NUMBERS.test(text);

const hasTotal = (rows, hint) => {
  const texts = textsOf(rows);
  return findItems(texts, receiptLanguageOf(texts, hint)).isComplete;
};

/** Paddle makes little of Hangul, so where much is illegible a few boxes are tried as Korean. */
const seemsKorean = async (picture, boxes) => {
  const wordy = boxes.filter((box) => !isSureOf(box));
  const illegible = wordy.filter(({ confidence }) => confidence < SURE);
  if (illegible.length <= wordy.length / 2) return false;
  for (const box of illegible.sort((a, b) => b.width - a.width).slice(0, KOREAN_SAMPLES)) {
    const { text, confidence } = await rereadBox(picture, box, 'ko');
    if (confidence > 0.75 && /[가-힣]{4}/.test(text)) return true;
  }
  return false;
};

const scriptToReread = async (picture, rows, hint) => {
  const language = receiptLanguageOf(textsOf(rows), hint);
  if (hasNoCents(language)) return language;
  return (await seemsKorean(picture, rows.flat())) ? 'ko' : null;
};

const rereadRow = async (picture, row, script) => {
  for (const box of row.filter((each) => !isSureOf(each) && !HAS_FIGURE.test(each.text))) {
    const { text } = await rereadBox(picture, box, script);
    const isBetter = /[ぁ-ヿ가-힣]/.test(text) && lettersIn(text) > 1;
    const isKept = box.confidence > SURE && lettersIn(box.text) >= lettersIn(text);
    if (isBetter && !isKept) box.text = text;
  }
};

/**
 * The text of each printed row, with a tab between its boxes. Rows are read from the top, and
 * `isPartial` says that the deadline came before the last item.
 */
export const readRows = async (picture, hint, deadline) => {
  if (hasNoCents(hint)) loadTesseract(hint);
  const paddle = await loadPaddle();
  const read = (box) => paddle.readBox(picture, box);
  const isLate = (margin) => Date.now() > deadline - margin;
  const found = (await paddle.findBoxes(picture)).slice(0, MOST_BOXES);
  const unread = rowsOf(await standUpright(found, read));

  const rows = [];
  const readWhile = async (isWanted) => {
    while (unread.length > 0 && isWanted()) {
      const row = unread.shift();
      for (const box of row) Object.assign(box, await read(box));
      rows.push(row);
    }
  };
  await readWhile(() => !isLate(LAST_CALL_MS) && !hasTotal(rows, hint));
  let isPartial = unread.length > 0 && !hasTotal(rows, hint);

  const script = isLate(LAST_CALL_MS) ? null : await scriptToReread(picture, rows, hint);
  for (let at = 0; script && at < rows.length; at += 1) {
    // A name stands beside its price, or just above it.
    if (!rows.slice(at, at + 2).some((row) => isSureOf(row.at(-1)) || row.length > 1)) continue;
    if (isLate(LAST_CALL_MS)) {
      isPartial = true;
      rows.length = at;
      break;
    }
    await rereadRow(picture, rows[at], script);
    if (hasTotal(rows.slice(0, at + 1), script)) break;
  }

  const isDated = () => purchaseDayOf(textsOf(rows), receiptLanguageOf(textsOf(rows), hint));
  await readWhile(() => !isLate(FOOTER_CALL_MS) && !isDated());
  return { rows: textsOf(rows), isPartial };
};
