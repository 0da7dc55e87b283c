import commonFoods from '../data/commonFoods.js';
import { LIMITS } from '../terms.js';
import { foodName, ingredientCodes, lineageOf } from '../vocabulary.js';
import { foldText } from './foldText.js';
import { isHousehold } from './foodGroups.js';
import { allNamesOf, perLanguage } from './lexicon.js';
import { matchIngredient } from './matchIngredient.js';
import { isSlipOf } from './slips.js';
import { isLatin, knownLanguage, languagesOf, simplifyHan } from './spelling.js';

const FINAL_LETTERS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ';
const DOUBLE_VOWELS = 'ㅘㅗㅏ ㅙㅗㅐ ㅚㅗㅣ ㅝㅜㅓ ㅞㅜㅔ ㅟㅜㅣ ㅢㅡㅣ';
const FIRST_FINAL = 0x11a8;
const PENALTY = { word: 4, otherName: 2, rare: 3, kind: 0.5, household: 1.5, letter: 0.05 };

/** The codes of the foods that households of a language most often hold. */
export const commonFoodsOf = (language) => commonFoods[knownLanguage(language)].split(' ');

// "양ㅍ" and "샄" are on their way to 양파 and 사케, so Hangul is compared as the keys that type it.
const keystrokes = () => [
  ...FINAL_LETTERS.normalize('NFKD')
    .split(' ')
    .map((keys, at) => [String.fromCharCode(FIRST_FINAL + at), keys]),
  ...DOUBLE_VOWELS.normalize('NFKD')
    .split(' ')
    .map((letters) => [letters[0], letters.slice(1)]),
];

const searchForm = (text, language) => {
  const folded = foldText(text);
  if (isLatin(language)) return folded.replace(/['-]/g, ' ');
  const letters = folded.replaceAll(' ', '');
  if (language !== 'ko') return letters;
  return keystrokes().reduce(
    (typed, [letter, keys]) => typed.replaceAll(letter, keys),
    letters.normalize('NFD'),
  );
};

const rarityOf = perLanguage((language) => {
  const own = commonFoodsOf(language);
  const anywhere = new Set(Object.keys(commonFoods).flatMap(commonFoodsOf));
  const rarity = (code) => {
    if (own.includes(code)) return own.indexOf(code) / own.length;
    if (anywhere.has(code)) return PENALTY.rare / 2;
    // One letter starts hundreds of foods: too many to describe in full between two keys.
    if (isHousehold(code)) return PENALTY.rare + PENALTY.household;
    return PENALTY.rare + (lineageOf(code).length > 1 ? PENALTY.kind : 0);
  };
  const known = new Map();
  return (code) => known.get(code) ?? known.set(code, rarity(code)).get(code);
});

const indexOf = perLanguage((language) => {
  const list = allNamesOf(language);
  const text = `|${searchForm(list, language)}|`;
  const forms = text.split('|').slice(1, -1);
  const names = list.split('|');
  const starts = new Map();
  const owners = [];
  for (let at = 0, start = 1, food = 0; at < forms.length; at += 1) {
    if (names[at] === '') food += 1;
    owners.push(ingredientCodes[food]);
    starts.set(start, at);
    start += forms[at].length + 1;
  }
  return { text, forms, names, owners, starts };
});

/** Each name that has `needle` in it, with a penalty for those that don't start with it. */
const hitsOf = (needle, { text, starts }, penalty) => {
  const hits = [];
  for (let at = text.indexOf(needle); at >= 0; at = text.indexOf(needle, at + 1)) {
    hits.push({ at: starts.get(text.lastIndexOf('|', at) + 1), penalty });
  }
  return hits;
};

const slipHits = (typed, index) =>
  hitsOf(`|${typed[0]}`, index, 0).filter(({ at }) =>
    [0, 1, -1].some((more) => isSlipOf(typed, index.forms[at].slice(0, typed.length + more))),
  );

const SEARCHES = [
  (typed, index, language, most) => {
    const starting = hitsOf(`|${typed}`, index, 0);
    // One letter starts hundreds of names: there is no need to look inside others.
    if (typed.length === 1 && starting.length > most * 4) return starting;
    return [...starting, ...hitsOf(isLatin(language) ? ` ${typed}` : typed, index, PENALTY.word)];
  },
  slipHits,
];

const offersOf = (search, text, language, rarity, most) => {
  const index = indexOf(language);
  const typed = searchForm(language === 'zh-Hans' ? simplifyHan(text) : text, language);
  const best = new Map();
  for (const { at, penalty } of search(typed, index, language, most)) {
    const [code, form] = [index.owners[at], index.forms[at]];
    const isShown = at === 0 || index.names[at - 1] === '';
    const usual = penalty + (isShown ? 0 : PENALTY.otherName) + form.length * PENALTY.letter;
    const cost = rarity(code) + (form === typed ? -PENALTY.rare : usual);
    if (!(best.get(code)?.cost <= cost)) best.set(code, { code, name: index.names[at], cost });
  }
  return [...best.values()].sort((a, b) => a.cost - b.cost).slice(0, most);
};

const isReading = (name) => /^[ぁ-ゖー]+$/.test(name);

/** Up to `most` foods that the typed text could be the start of, likeliest first. */
export const completeFood = (text, language, most = 8) => {
  const typed = text.slice(0, LIMITS.nameLength).replaceAll('|', ' ').trim();
  if (!foldText(typed)) return [];
  const own = knownLanguage(language);
  const languages = languagesOf(typed, own);
  const offers = new Map();
  for (const search of SEARCHES) {
    for (const tried of languages) {
      if (offers.size >= most) break;
      for (const { code, name } of offersOf(search, typed, tried, rarityOf(own), most)) {
        if (!offers.has(code)) offers.set(code, isReading(name) ? foodName(code, 'ja') : name);
      }
    }
    if (offers.size > 0)
      return Array.from(offers, ([code, name]) => ({ code, name })).slice(0, most);
  }
  const code = matchIngredient(typed, own);
  return code ? [{ code, name: foodName(code, own) }].slice(0, most) : [];
};
