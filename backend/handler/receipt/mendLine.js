import { perLanguage } from '../../../kitchen/names/lexicon.js';
import { STORE_LABELS } from '../../data/receipts/shortWords.js';
import { guessWords, peel, spellOutPhrases, spellOutShortForms, unglue } from './mendWords.js';
import { tillLexiconOf } from './tillLexicon.js';

const DIGIT_LETTERS = { 0: 'o', 1: 'i', 5: 's', 8: 'b' };

/** A line in Latin letters in lower case, with its words apart and no digit in place of a letter. */
export const tidy = (name) =>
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

/** American tills file a food under its noun: "butter peanut", "pepper bell red". */
const putNounLast = (text, { isName }) =>
  text.replace(/([a-z]{3,}) +([a-z]{3,})/, (printed, noun, kind) =>
    !isName(printed) && isName(`${kind} ${noun}`) ? `${kind} ${noun}` : printed,
  );

const mend = (text, language, repairs) =>
  repairs.reduce((line, repair) => repair(line, tillLexiconOf(language)), text);

/** A tidy line with the repairs that seldom go wrong. */
export const mendCarefully = (line, language) => {
  const bare = line.replace(storeLabelOf(language), '');
  const spelled = mend(bare, language, [
    unglue,
    spellOutPhrases,
    spellOutShortForms,
    spellOutPhrases,
  ]);
  return language === 'en' ? mend(spelled, language, [putNounLast]) : spelled;
};

/** A carefully mended line with a guess at each word that is still unknown. */
export const mendBoldly = (line, language) =>
  mend(line, language, [guessWords, peel, unglue, spellOutShortForms, spellOutPhrases]);
