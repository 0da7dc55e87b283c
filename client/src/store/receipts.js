import { formatNumber } from '@meal-planner/kitchen';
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
const SECTION_PLACES = { frozen: 'freezer', pantry: 'pantry', household: 'pantry' };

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

/** A scanned line as `useReviewLines` starts from it. */
export const reviewStartOf = (scanned, language) => {
  const { text, name, code, price, category } = scanned;
  return {
    scanned,
    name: capitalised(name ?? ''),
    code: code ?? undefined,
    // A known food has a usual place, which follows the cook's habits.
    location: category === 'frozen' || (name && !code) ? SECTION_PLACES[category] : undefined,
    printed: joinFacts([text, price !== null && formatNumber(price, language)]),
    isFlagged: name === null,
  };
};
