import foods from '../data/foods.js';
import words from '../data/words.js';
import { dataKeyOf } from '../terms.js';
import { ingredientCodes } from '../vocabulary.js';
import { foldText } from './foldText.js';
import { keyOfStems, stemText } from './spelling.js';

/** Works a value out at first use, once for each language. */
export const perLanguage = (build) => {
  const built = {};
  return (language) => (built[language] ??= build(language));
};

/** The names of every food in one string: `|` between names, `||` between foods. */
export const allNamesOf = (language) => {
  const key = dataKeyOf(language);
  return ingredientCodes.map((code) => foods[code][key]).join('||');
};

export const keysOf = (list, language) => keyOfStems(stemText(foldText(list), language)).split('|');

// A phone has no JIT, so names are folded as one string, and the loop does as little as it can.
const buildLexicon = (language) => {
  const { parts, ...roles } = words[language];
  const list = [allNamesOf(language), ...Object.values(roles)].join('||').replaceAll('\n', '|');
  const owners = [...ingredientCodes, ...Object.keys(roles)];
  const stems = stemText(foldText(list), language);
  const keys = keyOfStems(stems).split('|');
  const spellings = list.split('|');
  const lastByKey = new Map();
  const earlier = new Int32Array(keys.length);
  const ownerAt = new Uint16Array(keys.length);
  for (let at = 0, owner = 0; at < keys.length; at += 1) {
    if (spellings[at] === '') owner += 1;
    else {
      ownerAt[at] = owner;
      earlier[at] = lastByKey.get(keys[at]) ?? -1;
      lastByKey.set(keys[at], at);
    }
  }

  const entriesFrom = (at) => {
    if (at < 0) return [];
    const field = ownerAt[at] < ingredientCodes.length ? 'code' : 'role';
    return [...entriesFrom(earlier[at]), { [field]: owners[ownerAt[at]], spelling: spellings[at] }];
  };

  return {
    language,
    stems,
    keys: lastByKey,
    partKeys: new Set(keysOf(parts, language)),
    /** Each `{ code or role, spelling }` with this key, foods first. */
    entriesOf: (key) => entriesFrom(lastByKey.get(key) ?? -1),
  };
};

/** One language's food names and other known words, by key. */
export const lexiconOf = perLanguage(buildLexicon);

const longestWithin = (text, entries, spell) =>
  entries
    .filter(({ spelling }) => text.includes(spell(spelling)))
    .sort((a, b) => b.spelling.length - a.spelling.length)[0];

/** What a key means. Where it has several meanings (pâte, pâté, pâtes), the typed spelling decides. */
export const meaningOf = (key, typed, lexicon) => {
  const entries = lexicon.entriesOf(key);
  if (entries.length < 2) return entries[0];
  return (
    longestWithin(typed.normalize('NFKC').toLowerCase(), entries, (name) => name.toLowerCase()) ??
    longestWithin(foldText(typed), entries, foldText) ??
    entries[0]
  );
};
