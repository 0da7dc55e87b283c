import { allergens, littleWords, meanings } from '../data/dislikeWords.js';
import { kindOfKey } from '../dishKinds.js';
import { foldText } from './foldText.js';
import { lexiconOf, meaningOf, perLanguage } from './lexicon.js';
import { languagesOf, unitsOf } from './spelling.js';

const CJK = '々ぁ-ゖァ-ヺー\\u3400-\\u9fff가-힣';
const MARKS = ',;:.!?()、。・/&+\\d\\n';
// Whatever isn't CJK, a mark or a gap is part of a word, so that no script is passed over.
const WORD = `[^${CJK}${MARKS}\\s'"%*=_~[\\]«»¿¡·–—“”「」-]+(?:'(?:s|t|m|re|ve)\\b)?`;
const TOKEN = new RegExp(`([${CJK}])|([${MARKS}])|${WORD}`, 'gi');
const MOST_TOKENS = { latin: 6, cjk: 12 };
const WORTH = { food: 1, other: 0.8 };
const JOINING_ROLES = { and: 'and', pause: 'or', with: 'with', in: 'with', for: 'for', use: 'use' };
// These hide a food inside a phrase, as "egg free" does, so their words are read one by one.
const UNREAD_ROLES = ['glutenFree', 'lactoseFree', 'dairyFree', 'vegan', 'vegetarian'];

const indexWords = (table, meaningOfRow) =>
  Object.entries(table).flatMap(([row, words]) =>
    `${words.toLowerCase()}|${foldText(words.replaceAll('\n', '|'))}`
      .split(/[|\n]/)
      .map((word) => [word.replaceAll(' ', ''), meaningOfRow(row)]),
  );

let ownWords;
const ownMeaningOf = (spelling) => {
  ownWords ??= new Map([
    ...indexWords(littleWords, (role) => ({ role })),
    ...indexWords(meanings, (codes) => ({ codes: codes.split(' ') })),
    ...indexWords(allergens, (allergen) => ({ allergen })),
  ]);
  return ownWords.get(spelling);
};

const tokensOf = (text) => {
  let end = -1;
  return Array.from(text.matchAll(TOKEN), ({ 0: token, 1: cjk, 2: mark, index: start }) => {
    const glued = start === end;
    end = start + token.length;
    return { spelling: token.toLowerCase(), start, end, glued, isCjk: !!cjk, isMark: !!mark };
  });
};

const knownMeaningOf = (key, typed, language) => {
  const lexicon = lexiconOf(language);
  const { code, role } = (lexicon.keys.has(key) && meaningOf(key, typed, lexicon)) || {};
  // Pâté is spelt like pâtes, and is no kind of dish.
  const kind = code && lexicon.entriesOf(key)[1]?.code ? undefined : kindOfKey(key, language);
  if (code) return { codes: [code], kind, isPart: lexicon.partKeys.has(key), isName: true };
  if (JOINING_ROLES[role]) return { role: JOINING_ROLES[role] };
  if (role === 'product' || !role) return kind && { kind };
  return UNREAD_ROLES.includes(role) ? undefined : { kind, isDescriptive: true };
};

/** A little word gives way to a food of the first language only: "the" is tea to the French alone. */
const meaningOfSpan = ({ spelling, keys, typed }, languages) => {
  const own = ownMeaningOf(spelling);
  if (own && !own.role) return own;
  const known = languages.map((each, at) => keys[at] && knownMeaningOf(keys[at], typed, each));
  if (own) return known[0]?.codes ? known[0] : own;
  return known.find((meaning) => meaning?.codes || meaning?.kind) ?? known.find(Boolean);
};

const keysBySpelling = perLanguage(() => new Map());

// The same words come up in name after name, and folding them is most of the work.
const keyOf = (spelling, language) => {
  const known = keysBySpelling(language);
  if (!known.has(spelling)) {
    known.set(
      spelling,
      unitsOf(spelling, language).reduce((all, { key }) => all + key, ''),
    );
  }
  return known.get(spelling);
};

/** The terms that start at a token, shortest first. The first is there even if it means nothing. */
const termsFrom = (from, tokens, text, languages) => {
  const { start, isCjk, isMark, glued } = tokens[from];
  const [terms, most] = [[], isMark ? 1 : MOST_TOKENS[isCjk ? 'cjk' : 'latin']];
  let span = { spelling: '', keys: languages.map(() => '') };
  for (let size = 1; size <= most && from + size <= tokens.length; size += 1) {
    const token = tokens[from + size - 1];
    // Japanese and Chinese have spaces only between the foods of a list.
    const isApart = isCjk && token.isCjk && !token.glued && languages[0] !== 'ko';
    // "Pork and beans" is two foods, though a can has that name.
    const isList = !isCjk && token.isJoint && terms.at(-1)?.codes && terms.at(-1).size === size - 1;
    if (size > 1 && (isApart || isList || (token.isMark && token.spelling !== '&'))) break;
    span = {
      spelling: span.spelling + token.spelling,
      keys: span.keys.map((key, at) => key + token.keys[at]),
      typed: text.slice(start, token.end),
    };
    // An article has no key, and is no part of the name beside it.
    const hasLooseEnd = size > 1 && !(token.keys[0] && tokens[from].keys[0]);
    const meaning = hasLooseEnd ? ownMeaningOf(span.spelling) : meaningOfSpan(span, languages);
    const stray = isMark ? { role: 'pause' } : { isUnknown: true };
    if (meaning || size === 1) {
      terms.push({ ...(meaning || stray), start, end: token.end, size, glued, isCjk });
    }
  }
  return terms;
};

const worthOf = ({ codes, allergen, isUnknown, size }) =>
  isUnknown ? 0 : size ** 1.5 * (codes || allergen ? WORTH.food : WORTH.other);

const bestTerms = (text, languages) => {
  const tokens = tokensOf(text).map((token) => ({
    ...token,
    keys: languages.map((language) => keyOf(token.spelling, language)),
    isJoint: /^(?:and|&|et|y)$/.test(token.spelling),
  }));
  const best = new Array(tokens.length + 1).fill({ worth: -1 }).fill({ worth: 0 }, -1);
  for (let from = tokens.length - 1; from >= 0; from -= 1) {
    for (const term of termsFrom(from, tokens, text, languages)) {
      const worth = worthOf(term) + best[from + term.size].worth;
      if (worth > best[from].worth) best[from] = { worth, term };
    }
  }
  const terms = [];
  for (let at = 0; at < tokens.length; at += best[at].term.size) terms.push(best[at].term);
  return terms;
};

/** Text in the form that a term's `start` and `end` count in. */
export const tidyText = (text) => text.normalize('NFKC').replaceAll('’', "'");

/**
 * Splits tidy text into terms, keeping every food. Each has its `codes`, an `allergen`, a `kind` of
 * dish or a little word's `role`; or it `isDescriptive`, or `isUnknown`.
 */
export const scanFoods = (text, language) => {
  const likely = languagesOf(text, language);
  const terms = bestTerms(text, likely.slice(0, 1));
  const hasStrangeWord = terms.some(({ isCjk, isUnknown }) => isUnknown && !isCjk);
  const languages = new Set([...likely, ...(hasStrangeWord ? languagesOf('', language) : [])]);
  return terms.some(({ isUnknown }) => isUnknown) ? bestTerms(text, [...languages]) : terms;
};

/** "ハム" ends "グラハム" and "파" ends "소파": after unknown characters, so short a name is chance. */
export const isChance = (term, before, text) =>
  Boolean(term.glued && before?.isUnknown && before.isCjk) &&
  /^(?:[\u3400-\u9fff가-힣]|[ぁ-ー]{1,2})$/.test(text.slice(term.start, term.end));
