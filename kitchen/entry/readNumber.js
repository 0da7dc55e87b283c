const VULGAR = '¼½¾⅓⅔⅛⅜⅝⅞';
const DIGITS = String.raw`(?:[1-9]\d{0,2}(?: \d{3})+(?![\d/])(?:[.,]\d+)?|\d+(?:[.,]\d+)*|[.,]\d+)`;
const FRACTION = String.raw`(?:\d+[/⁄]\d+|[${VULGAR}])`;

/** A number in digits, as a pattern: 1,5 or 1 000 or 1½ or 1 1/2. */
export const NUMBER = String.raw`(?:(?:\d+(?:[ と-](?=\d)| ?(?=[${VULGAR}])))?${FRACTION}|${DIGITS})`;

const WHOLE_TEXT = new RegExp(`^${NUMBER}$`);
const WITH_FRACTION = new RegExp(`^(?:(\\d+)(?:[ と-]|(?=[${VULGAR}])))?(${FRACTION})$`);
const GROUPED = { ',': /^[1-9]\d{0,2}(?:,\d{3})+$/, '.': /^[1-9]\d{0,2}(?:\.\d{3})+$/ };

/** Full-width digits and signs as ASCII, one for one. NFKC would run 1½ together as 11⁄2. */
export const narrowText = (text) =>
  text.replace(/[！-～]/g, (wide) => wide.normalize('NFKC')).replace(/\s/g, ' ');

const readDigits = (digits, language) => {
  const usualGroup = language === 'fr' || language === 'es' ? '.' : ',';
  const last = digits.match(/[.,](?=\d*$)/)?.[0];
  if (!last) return Number(digits);
  const isRepeated = digits.indexOf(last) !== digits.lastIndexOf(last);
  if (GROUPED[last].test(digits) && (last === usualGroup || isRepeated)) {
    return Number(digits.replaceAll(last, ''));
  }
  const at = digits.lastIndexOf(last);
  const [whole, group] = [digits.slice(0, at), last === '.' ? ',' : '.'];
  if (!/^\d*$/.test(whole) && !GROUPED[group].test(whole)) return NaN;
  return Number(`${whole.replaceAll(group, '')}.${digits.slice(at + 1)}`);
};

const readFraction = ([, whole = 0, fraction]) => {
  const [above, below] = fraction.normalize('NFKC').split(/[/⁄]/);
  return Number(whole) + above / below;
};

/**
 * The number that the whole text is, or null. Either mark is read as a decimal one, except that the
 * language's own thousands mark before three digits groups them: English 1,000 and Spanish 1.000.
 */
export const readNumber = (text, language) => {
  const written = narrowText(text)
    .trim()
    .replace(/^(\d+)[.,]$/, '$1');
  if (!WHOLE_TEXT.test(written)) return null;
  const fraction = written.match(WITH_FRACTION);
  const number = fraction
    ? readFraction(fraction)
    : readDigits(written.replaceAll(' ', ''), language);
  return Number.isFinite(number) ? number : null;
};
