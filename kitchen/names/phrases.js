import { meaningOf } from './lexicon.js';
import { isLatin } from './spelling.js';

const MOST_WORDS = 8;
const MOST_CHARACTERS = 16;

export const isHeadFirst = (language) => language === 'fr' || language === 'es';

const roleOfStray = ({ key, text }, language) => {
  if (/[([{<【「『〈《]/.test(text)) return 'open';
  if (/[)\]}>】」』〉》]/.test(text)) return 'close';
  if (key === '') return 'pause';
  const isSize = /^(?:\d|[a-z]$)/.test(key);
  return isSize || (!isLatin(language) && /^[a-z]/.test(key)) ? 'plain' : 'unknown';
};

/** For each unit, the length of the phrase that starts there in the best reading of the rest. */
const bestLengths = (units, { keys, language }) => {
  const most = isLatin(language) ? MOST_WORDS : MOST_CHARACTERS;
  // Of two equal readings, the one with the longer phrase on the head's side wins.
  const lean = isHeadFirst(language) ? -0.001 : 0.001;
  const scores = new Array(units.length + 1).fill(0);
  const lengths = new Array(units.length).fill(1);
  for (let from = units.length - 1; from >= 0; from -= 1) {
    scores[from] = scores[from + 1];
    const last = Math.min(units.length, from + most);
    for (let to = from, key = ''; to < last && units[to].key; to += 1) {
      key += units[to].key;
      if (!keys.has(key)) continue;
      const length = to - from + 1;
      const score = length ** 1.5 * (1 + lean * from) + scores[to + 1];
      if (score > scores[from]) [scores[from], lengths[from]] = [score, length];
    }
  }
  return lengths;
};

/** Groups units into the longest known phrases, each `{ key, glued, size }` with a `code` or a `role`. */
export const phrasesOf = (units, typed, lexicon) => {
  const lengths = bestLengths(units, lexicon);
  const phrases = [];
  for (let at = 0; at < units.length; at += lengths[at]) {
    const words = units.slice(at, at + lengths[at]).map((unit) => unit.key);
    const key = words.join('');
    const { code, role } = (key && meaningOf(key, typed, lexicon)) || {
      role: roleOfStray(units[at], lexicon.language),
    };
    const { glued } = units[at];
    const previous = phrases.at(-1);
    if (role === 'unknown' && glued && previous?.role === 'unknown') {
      previous.key += key;
      previous.size += 1;
    } else {
      const isPart = lexicon.partKeys.has(key);
      phrases.push({ key, glued, size: words.length, code, role, isPart });
    }
  }
  return phrases;
};
