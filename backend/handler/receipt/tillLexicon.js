import { commonFoodsOf, foldText, ingredientCodes, namesOf } from '../../../kitchen/index.js';
import words from '../../../kitchen/data/words.js';
import { abbreviations } from '../../../kitchen/data/words/spellings.js';
import { lexiconOf, perLanguage } from '../../../kitchen/names/lexicon.js';
import { keyOfStems, stemText } from '../../../kitchen/names/spelling.js';
import { LOOKALIKES, PLAIN_WORDS, SHORT_FORMS } from '../../data/receipts/shortWords.js';

const COMMON_WEIGHT = 30;

export const LITTLE_WORD = /^(?:of|the|and|n|d[eu]?|del|des|l[ae]?|el|[ae]n|a|au|aux|et|y)$/;

const byInitial = (list, wordOf) => {
  const groups = new Map();
  for (const each of list) {
    const [initial] = wordOf(each);
    if (!groups.has(initial)) groups.set(initial, []);
    groups.get(initial).push(each);
  }
  return groups;
};

const wordsIn = (text) => foldText(text).match(/[a-z]+/g) ?? [];

/** A test of whether two letters are the same, or alike enough for OCR to mix them up. */
export const likenessIn = (script) => {
  const pairs = new Set(
    LOOKALIKES[script]
      .split(' ')
      .flatMap((group) => [...group].flatMap((a) => [...group].map((b) => a + b))),
  );
  return (a, b) => a === b || pairs.has(a + b);
};

/** Every food's names in a language, each `{ name, isCommon }`. */
export const foodNamesOf = perLanguage((language) => {
  const common = new Set(commonFoodsOf(language));
  return ingredientCodes.flatMap((code) =>
    namesOf(code, language).map((name, at) => ({ name, isCommon: at === 0 && common.has(code) })),
  );
});

/** What a till in a language of Latin letters may print. A word's weight says how likely it is. */
export const tillLexiconOf = perLanguage((language) => {
  const weights = new Map();
  const weigh = (word, weight) => weights.set(word, (weights.get(word) ?? 0) + weight);
  const phrases = [];
  for (const { name, isCommon } of foodNamesOf(language)) {
    const parts = wordsIn(name).filter((word) => !LITTLE_WORD.test(word));
    for (const word of parts) weigh(word, isCommon ? COMMON_WEIGHT : 1);
    if (parts.length > 1) phrases.push({ name, parts, isCommon });
  }
  const others = [...Object.values(words[language]), PLAIN_WORDS[language]].join(' ');
  for (const word of new Set(wordsIn(others))) weigh(word, 1);
  const longForms = new Map([...Object.entries(abbreviations[language]), ...SHORT_FORMS[language]]);

  return {
    longForms,
    phrasesByInitial: byInitial(phrases, ({ parts }) => parts[0]),
    words: [...weights.keys()],
    weightOf: (word) => weights.get(word) ?? 0,
    isCommon: (word) => weights.get(word) >= COMMON_WEIGHT,
    isName: (text) =>
      lexiconOf(language)
        .entriesOf(keyOfStems(stemText(foldText(text), language)))
        .some(({ code }) => code),
    isKnown: (word) =>
      [word, word.replace(/e?s$/, ''), word.replace(/s$/, ''), `${word}s`].some((form) =>
        weights.has(form),
      ),
  };
});
