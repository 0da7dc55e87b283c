import { foldText, matchIngredient } from '../../../kitchen/index.js';
import { perLanguage } from '../../../kitchen/names/lexicon.js';
import { readName } from '../../../kitchen/names/matchIngredient.js';
import { isLatin, languagesOf } from '../../../kitchen/names/spelling.js';
import { NOT_FOOD, STORE_LABELS } from '../../data/receipts/shortWords.js';
import { brandedFood } from './brandedFood.js';
import { mendCjk } from './mendCjk.js';
import { guessWords, peel, spellOutPhrases, spellOutShortForms, unglue } from './mendWords.js';
import { tillLexiconOf } from './tillLexicon.js';

const DIGIT_LETTERS = { 0: 'o', 1: 'i', 5: 's', 8: 'b' };

const tidy = (name) =>
  name
    .replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' ')
    .toLowerCase()
    .replace(/\bw\//g, 'with ')
    .replace(
      /(?<=[a-z])[0158](?=[a-z]{2})|(?<=[a-z]{2})0(?![\d.,%])|(?<=[a-z]{3})[15](?=[a-z]\b(?<![glkx]))|(?<!\d)0(?=[a-z]{3})/g,
      (digit) => DIGIT_LETTERS[digit],
    )
    .replace(
      /(?<=[a-z]{2})(?=\d)|(?<=\d)(?=[a-z]{3})|(?<=[a-z]\.)(?=[a-z]{2})|(?<=[a-z]{2})[/-](?=[a-z]{2})/g,
      ' ',
    );

const storeLabelOf = perLanguage(
  (language) => new RegExp(`^(?:${STORE_LABELS[language].replace('\n', '')}) (?=.*[a-z]{3})`),
);

/** Tills surround a food with brands and codes, so the words that mean nothing are left out. */
const matchKnownWords = (text, language) => {
  const { code, phrases, language: read } = readName(text, language);
  if (code || phrases.some(({ role }) => role === 'nonfood' || role === 'product')) return code;
  // What comes after "with" or "no" is not what was bought.
  const tail = phrases.findIndex(
    ({ role }, at) => at > 0 && (role === 'with' || role === 'without'),
  );
  const things = phrases
    .slice(0, tail < 0 ? undefined : tail)
    .filter((phrase) => phrase.code && phrase.key.length > 1);
  if (things.length < 2) return things[0]?.code ?? null;
  return matchIngredient(things.map(({ key }) => key).join(' '), read);
};

const match = (text, language) =>
  matchIngredient(text, language) ?? matchKnownWords(text.replaceAll('.', ' '), language);

const isOneName = (words) => {
  const { code, phrases } = readName(words, 'en');
  return code !== null && phrases.length === 1;
};

/** American tills file a food under its noun: "butter peanut", "pepper bell red". */
const putNounLast = (text) =>
  text.replace(/([a-z]{3,}) +([a-z]{3,})/, (printed, noun, kind) =>
    !isOneName(printed) && isOneName(`${kind} ${noun}`) ? `${kind} ${noun}` : printed,
  );

const latinFoodOf = (name, language) => {
  const lexicon = tillLexiconOf(language);
  const mend = (text, ...repairs) => repairs.reduce((line, repair) => repair(line, lexicon), text);
  const line = tidy(name);
  const bare = line.replace(storeLabelOf(language), '');
  const spelledOut = mend(bare, unglue, spellOutShortForms, spellOutPhrases);
  const spelled = language === 'en' ? putNounLast(spelledOut) : spelledOut;
  // A brand is better evidence than a guess at a word.
  return (
    brandedFood(line, match(spelled, language) ?? matchIngredient(name, language)) ??
    match(mend(spelled, guessWords, peel, unglue, spellOutShortForms, spellOutPhrases), language)
  );
};

/** The code of the food on a receipt line, or null. Bolder repairs are tried only if need be. */
export const foodOf = (name, printedIn) => {
  const [language] = languagesOf(name, printedIn);
  if (isLatin(language)) return NOT_FOOD.test(foldText(name)) ? null : latinFoodOf(name, language);
  // A stray mark on a Chinese receipt is often read as a kana.
  const script = printedIn === 'zh-Hans' && language === 'ja' ? printedIn : language;
  return brandedFood(name, match(mendCjk(name, script), script) ?? match(name, language));
};
