import { isLatin, languagesOf } from '../../../kitchen/names/spelling.js';
import { keyOf, scriptOf, unitsOf } from '../../repository/search/keys.js';

const MOST_UNITS = { latin: 6, cjk: 16 };
// What a unit is worth in each sort of term. Every term has a cost, so longer ones win; a name
// is worth more than a piece of a title, so "番茄鸡蛋" is two foods though a title has it.
const WORTH = { name: 10, titleCharacter: 9, titleWord: 7, little: 8.5 };
const TERM_COST = 2.9;
const LITTLE_COST = 0.01;
const MOST_TITLE_WORDS = 2;
const SHORTEST_FOREIGN_WORD = 4;

// The script is told from the typed text, since folding turns katakana into hiragana.
const languagesFor = (text, language) => {
  const latin = languagesOf('', language);
  const found = languagesOf(text, language);
  const cjk = isLatin(found[0]) ? ['ja'] : found;
  return { latin, cjk };
};

const keyedUnitsOf = (text, language) => {
  const languages = languagesFor(text, language);
  return unitsOf(text).map((unit) => {
    const script = scriptOf(unit.text);
    const keys = languages[script].map((each) => [each, keyOf(unit.text, each)]);
    return { ...unit, script, keys };
  });
};

/** The runs of units in one script that start at `from`, each with its key in every language. */
const spansFrom = (units, from) => {
  const { script } = units[from];
  const spans = [];
  for (let to = from; to < from + MOST_UNITS[script] && units[to]?.script === script; to += 1) {
    const before = spans.at(-1)?.keys;
    const keys = units[to].keys.map(([each, key], at) => [each, (before?.[at][1] ?? '') + key]);
    spans.push({ from, size: to - from + 1, script, keys });
  }
  return spans;
};

const nameOf = ({ keys, size }, typed, index) => {
  for (const [language, key] of keys) {
    if (key === '' && size === 1) return keys[0][1] === '' ? { role: 'filler' } : null;
    const meaning = key && index.dictionaryOf(language).lookUp(key, typed);
    if (meaning) return { ...meaning, language };
  }
  return null;
};

const isAlone = (units, { from, size }) => !units[from].glued && !units[from + size]?.glued;

// A particle follows its word: the 나 of 나물 is no "or".
const beginsKoreanWord = (units, { from, size }) =>
  size === 1 && /[가-힣]/.test(units[from].text) && !units[from].glued && units[from + 1]?.glued;

const titlePieceOf = (span, units, index) => {
  const { keys, script, size } = span;
  if (script === 'latin' && size > MOST_TITLE_WORDS) return null;
  if (size === 1 && (script === 'cjk' ? !isAlone(units, span) : keys[0][1].length < 3)) return null;
  // Any two kana are in some title.
  if (size === 2 && /^[ぁ-ゖー]+$/.test(keys[0][1]) && !isAlone(units, span)) return null;
  const describing = keys.find(([each, key]) => index.dictionaryOf(each).isDescriptive(key));
  const isInTitle = keys.some(
    ([each, key], at) =>
      (at === 0 || script === 'cjk' || key.length >= SHORTEST_FOREIGN_WORD) &&
      key &&
      index.dictionaryOf(each).synonymsOf(key).some(index.titlesOf(each).has),
  );
  if (isInTitle) return { isTitle: true, isDescriptive: describing === keys[0] };
  return describing && (size === 1 || script === 'cjk') ? { role: 'filler' } : null;
};

const worthOf = ({ role, isTitle }, { script, size }) => {
  if (role) return WORTH.little * size - LITTLE_COST;
  const titleWorth = script === 'latin' ? WORTH.titleWord : WORTH.titleCharacter;
  return (isTitle ? titleWorth : WORTH.name) * size - TERM_COST;
};

/** The terms that explain the units best. A unit that nothing explains `isUnknown`. */
const bestTerms = (units, meaningOf) => {
  const best = new Array(units.length + 1).fill({ worth: 0 });
  for (let from = units.length - 1; from >= 0; from -= 1) {
    const spans = spansFrom(units, from);
    best[from] = { worth: best[from + 1].worth, term: { ...spans[0], isUnknown: true } };
    for (const span of spans) {
      const meaning = meaningOf(span);
      const worth = meaning && worthOf(meaning, span) + best[from + span.size].worth;
      if (worth > best[from].worth) best[from] = { worth, term: { ...span, ...meaning } };
    }
  }
  const terms = [];
  for (let at = 0; at < units.length; at += best[at].term.size) terms.push(best[at].term);
  return terms;
};

// "파" ends "소파" and "ハム" ends "グラハム": beside unknown characters, so short a term is chance.
const doubtShortTerms = (terms, units) =>
  terms.map((term, at) => {
    const { from, size, script, keys } = term;
    const isBesideUnknown =
      (terms[at - 1]?.isUnknown && units[from].glued) ||
      (terms[at + 1]?.isUnknown && units[from + size].glued);
    const isShort = term.isTitle || /^(?:[가-힣]|[ぁ-ゖー]{1,2})$/.test(keys[0]?.[1]);
    return script === 'cjk' && isBesideUnknown && isShort
      ? { from, size, script, keys, isUnknown: true }
      : term;
  });

// A stray letter or an article of another language is no reason to find nothing.
const excuseLittleWords = (term) =>
  term.isUnknown && term.script === 'latin' && term.keys.some(([, key]) => key.length < 2)
    ? { ...term, isUnknown: false, role: 'filler' }
    : term;

/** Splits text with no commas into names, little words, pieces of titles and unknown units. */
export const splitTerms = (text, language, index) => {
  const units = keyedUnitsOf(text, language);
  const asName = (span) => {
    const meaning = nameOf(span, text, index);
    return meaning?.role && meaning.role !== 'without' && beginsKoreanWord(units, span)
      ? null
      : meaning;
  };
  let terms = bestTerms(units, asName);
  if (terms.some(({ isUnknown }) => isUnknown)) {
    terms = bestTerms(units, (span) => asName(span) ?? titlePieceOf(span, units, index));
  }
  return doubtShortTerms(terms, units).map(excuseLittleWords);
};
