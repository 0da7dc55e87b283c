import { LIMITS } from '../terms.js';
import { findHead, isThing } from './findHead.js';
import { lexiconOf } from './lexicon.js';
import { phrasesOf } from './phrases.js';
import { refineHead } from './refineHead.js';
import { wordsNear } from './slips.js';
import { isLatin, languagesOf, unitsOf } from './spelling.js';

const MOST_UNITS = 48;
const SHORTEST_FOREIGN_SLIP = 7;
const ENOUGH_EXPLAINED = 0.6;

const sizeOf = (phrases) => phrases.reduce((sum, { size }) => sum + size, 0);

const namesAThing = ({ phrases }) => phrases.some(isThing);

const readUnits = (units, typed, language) => {
  const lexicon = lexiconOf(language);
  const phrases = phrasesOf(units, typed, lexicon);
  const found = findHead(phrases, language);
  const words = phrases.filter(({ key }) => /^[^\d]/.test(key));
  const unknown = words.filter(({ role }) => role === 'unknown');
  return {
    language,
    units,
    phrases,
    unknown,
    code: found && refineHead(found, lexicon),
    share: 1 - sizeOf(unknown) / (sizeOf(words) || 1),
  };
};

/** The first language is believed unless another explains clearly more of the text. */
const readInEach = (typed, languages) => {
  const readings = [];
  for (const language of languages) {
    const reading = readUnits(unitsOf(typed, language).slice(0, MOST_UNITS), typed, language);
    readings.push(reading);
    const isFirst = readings.length === 1;
    const isSettled = reading.code || (isFirst && reading.share === 1 && namesAThing(reading));
    if (isSettled && reading.share >= (isFirst ? ENOUGH_EXPLAINED : 1)) return [reading];
  }
  const [first, ...others] = readings;
  const better = others.filter(({ share }) => share > Math.max(first.share, 0.5));
  return [...new Set([...better.sort((a, b) => b.share - a.share), ...readings])];
};

const respellings = ({ units, unknown, language }) => {
  if (isLatin(language)) {
    const slip = unknown[0].key;
    return wordsNear(slip, language).map((word) =>
      units.map((unit) => (unit.key === slip ? { ...unit, key: word } : unit)),
    );
  }
  const whole = units.map(({ key }) => key).join('');
  return wordsNear(whole, language).map((word) => unitsOf(word, language));
};

/** The one food that the text names if its unknown word is a slip; undefined for none or several. */
const forgiveSlip = (reading, typed) => {
  const { unknown, language } = reading;
  if (unknown.length === 0 || (isLatin(language) && unknown.length > 1)) return undefined;
  const codes = respellings(reading)
    .map((units) => readUnits(units, typed, language))
    // Beside a known food, only a longer name is worth a guess: "almnod milk", but no "Butler eggs".
    .filter(
      ({ code, phrases }) => code && (!reading.code || phrases.length < reading.phrases.length),
    )
    .map(({ code }) => code);
  return new Set(codes).size === 1 ? codes[0] : undefined;
};

/** The best reading of a text: its `phrases`, the `language` that they are in, and a `code` or null. */
export const readName = (text, language) => {
  const typed = text.slice(0, LIMITS.nameLength);
  const [best, ...others] = readInEach(typed, languagesOf(typed, language));
  let code = forgiveSlip(best, typed) ?? best.code;
  // A short word is too often near something in another language: "carpet", "carpe".
  if (!code && best.share === 0 && typed.length >= SHORTEST_FOREIGN_SLIP) {
    code = others.map((reading) => forgiveSlip(reading, typed)).find(Boolean) ?? null;
  }
  return { ...best, code };
};

/** The code of the food that a name means, or null. `language` only breaks ties. */
export const matchIngredient = (text, language) => {
  const { code, phrases, language: read } = readName(text, language);
  if (code || isLatin(read) || phrases.some(isThing)) {
    return code;
  }
  // A Latin name with a CJK size or note: "Nutella 2個".
  const latin = text
    .slice(0, LIMITS.nameLength)
    .normalize('NFKC')
    .replace(/[^ -ɏ]+/g, ' ');
  const isNote = phrases.every(({ role }) => role !== 'unknown' && role !== 'nonfood');
  return isNote ? readName(latin, language).code : null;
};
