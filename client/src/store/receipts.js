import { requestReceipt } from '../services/api';
import { clearPickedCopies } from '../services/files';
import { encodeJpeg, pickImage } from '../services/imagePicker';
import { capitalised, joinFacts } from '../utils/wording';

const MOST_PIXELS = 5_000_000;
const CAUSES = {
  400: 'badPicture',
  413: 'tooLarge',
  415: 'badPicture',
  422: 'noReceipt',
  429: 'busy',
  503: 'busy',
};

/** A picked receipt as base64 JPEG, of which no file stays; null if the cook backs out. */
export const pickReceipt = async (source, onPicked) => {
  try {
    const picture = await pickImage(source);
    if (!picture) return null;
    onPicked();
    return (await encodeJpeg(picture, { mostPixels: MOST_PIXELS, base64: true })).base64;
  } finally {
    clearPickedCopies();
  }
};

/** Gives `{ receipt }`, or the `{ cause }` of a failure. */
export const readReceipt = async (image, language, options) => {
  const { ok, data, status } = await requestReceipt(image, language, options);
  if (!ok) return { cause: status ? (CAUSES[status] ?? 'serverFault') : 'noAnswer' };
  return data.lines.length > 0 ? { receipt: data } : { cause: 'noReceipt' };
};

// The currency isn't known, and yen and won have no cents.
const priceInWords = (price, language) =>
  price.toLocaleString(language, { minimumFractionDigits: Number.isInteger(price) ? 0 : 2 });

/** A scanned line as `useReviewLines` starts from it. */
export const reviewStartOf = (scanned, language) => {
  const { text, name, code, price, category } = scanned;
  return {
    scanned,
    // A line with no known food can be kept under its printed words; its figures are till codes.
    name: capitalised(name ?? text.replace(/\d+\S*/g, '').trim()),
    code: name === null ? null : (code ?? undefined),
    location: category === 'frozen' ? 'freezer' : undefined,
    printed: joinFacts([text, price !== null && priceInWords(price, language)]),
    isFlagged: name === null,
  };
};
