const VULGAR = '¼½¾⅓⅔⅛⅜⅝⅞';
const DIGITS = String.raw`(?:[1-9]\d{0,2}(?: \d{3})+(?![\d/])(?:[.,]\d+)?|\d+(?:[.,]\d+)*|[.,]\d+)`;
const FRACTION = String.raw`(?:\d+[/⁄]\d+|[${VULGAR}])`;

/** A number in digits, as a pattern: 1,5 or 1 000 or 1½ or 1 1/2. */
export const NUMBER = String.raw`(?:(?:\d+(?:[ と-](?=\d)| ?(?=[${VULGAR}])))?${FRACTION}|${DIGITS})`;

/** A number in Han characters, as a pattern. Before anything but 百 and 千, 两 may be the weight. */
export const HAN_NUMBER =
  '(?:[一二三四五六七八九十百千]|[两兩](?=[百千])|零){1,8}(?:点[一二三四五六七八九])?|[两兩半]';

const HAN_DIGITS = '零一二三四五六七八九';
const HAN_PLACES = { 十: 10, 百: 100, 千: 1000 };
const WHOLE_TEXT = new RegExp(`^${NUMBER}$`);
const WITH_FRACTION = new RegExp(`^(?:(\\d+)(?:[ と-]|(?=[${VULGAR}])))?(${FRACTION})$`);
const GROUPED = { ',': /^[1-9]\d{0,2}(?:,\d{3})+$/, '.': /^[1-9]\d{0,2}(?:\.\d{3})+$/ };

/** Full-width digits and signs as ASCII, one for one. NFKC would run 1½ together as 11⁄2. */
export const narrowText = (text) =>
  text.replace(/[！-～]/g, (wide) => wide.normalize('NFKC')).replace(/\s/g, ' ');

export const hasDecimalComma = (language) => language === 'fr' || language === 'es';

const readDigits = (digits, language) => {
  const usualGroup = hasDecimalComma(language) ? '.' : ',';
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

export const readHanNumber = (text) => {
  if (text === '半') return 0.5;
  const [whole, tenths] = text.split('点');
  if (tenths) return readHanNumber(whole) + readHanNumber(tenths) / 10;
  let [total, digit, place] = [0, 0, 10];
  for (const character of text.replace(/[两兩]/g, '二')) {
    if (HAN_PLACES[character]) {
      place = HAN_PLACES[character];
      [total, digit] = [total + (digit || 1) * place, 0];
    } else digit = HAN_DIGITS.indexOf(character);
    if (character === '零') place = 10;
  }
  // A last digit takes the next place down: 两百五 is 250, and 两百零五 is 205.
  return total + (digit * place) / 10;
};
