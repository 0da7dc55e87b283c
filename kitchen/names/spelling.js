import { abbreviations, traditionalPairs } from '../data/words/spellings.js';
import { LANGUAGES } from '../terms.js';
import { foldText } from './foldText.js';

const KANA = /[\u3041-\u30fa\uff66-\uff9d]/;
const HANGUL = /[\uac00-\ud7a3\u1100-\u11ff\u3131-\u3163]/;
const HAN = /[\u3400-\u9fff]/;
const LATIN_LANGUAGES = ['en', 'fr', 'es'];

const UNIT =
  /[a-z]+|\d+(?:[.,/⁄]\d+)*|[,;:/()[\]{}<>【】「」『』〈〉《》、。]| [-–—] |[々ぁ-ゖー\u3400-\u9fff가-힣]/g;
const NOT_IN_KEY = /[^a-z\d|々ぁ-ゖー\u3400-\u9fff가-힣]+/g;

// Each step makes the spellings of one word alike: no little words, and one form for singular and plural.
const STEPS = {
  en: [
    [/'|\b(?:of|the)\b/g, ''],
    [/[&+]|\bn\b/g, ' and '],
    [/chil(?:li|e)/g, 'chili'],
    [/(?:ies?|ys?)\b/g, 'i'],
    [/(lea|loa|hal)ves\b/g, '$1f'],
    [/(o|ch|sh|x|ss)es?\b|([a-rt-z])s\b/g, '$1$2'],
  ],
  fr: [
    [/\b(?:d[eu]?|des|l[ae]?|les)\b/g, ''],
    [/[&+]/g, ' et '],
    [/\B[sx]\b/g, ''],
  ],
  es: [
    [/\b(?:del?|el|las?|los)\b/g, ''],
    [/[&+]/g, ' y '],
    [/ces?\b/g, 'z'],
    [/([lnrdj])es?\b|\Bs\b/g, '$1'],
  ],
  ja: [[/[ぁぃぅぇぉ]/g, (small) => String.fromCharCode(small.charCodeAt(0) + 1)]],
  ko: [],
  'zh-Hans': [],
};

export const isLatin = (language) => LATIN_LANGUAGES.includes(language);

/** The languages that a text could be in, by its script; the given one leads if it is among them. */
export const languagesOf = (text, language) => {
  if (HANGUL.test(text)) return ['ko'];
  if (KANA.test(text)) return ['ja'];
  const possible = HAN.test(text) ? ['zh-Hans', 'ja'] : LATIN_LANGUAGES;
  return possible.includes(language) ? [...new Set([language, ...possible])] : possible;
};

export const knownLanguage = (language) => (LANGUAGES.includes(language) ? language : 'en');

/** Folded text with its words in the form that keys are made of. It takes whole word lists too. */
export const stemText = (folded, language) =>
  STEPS[language].reduce((text, [pattern, to]) => text.replace(pattern, to), folded);

/** Keys have no spaces, so "corn starch" is "cornstarch" and Korean spacing is free. */
export const keyOfStems = (stems) => stems.replace(NOT_IN_KEY, '');

export const simplifyHan = (text) =>
  text.replace(/[\u3400-\u9fff]/g, (character) => {
    const at = traditionalPairs.indexOf(character);
    return at % 2 === 0 ? traditionalPairs[at + 1] : character;
  });

const spellOut = (folded, language) => {
  if (language === 'zh-Hans') return simplifyHan(folded);
  const longForms = abbreviations[language];
  if (!longForms) return folded;
  return folded.replace(/[a-z]+\/?/g, (word) =>
    Object.hasOwn(longForms, word) ? `${longForms[word]} ` : word,
  );
};

/** Typed text as words, numbers, CJK characters and punctuation; `glued` ones touch the one before. */
export const unitsOf = (text, language) => {
  const stems = stemText(spellOut(foldText(text), language), language);
  let end = -1;
  return Array.from(stems.matchAll(UNIT), ({ 0: unit, index }) => {
    const glued = index === end;
    end = index + unit.length;
    return { key: keyOfStems(unit), glued, text: unit };
  });
};
