const LIGATURES = { œ: 'oe', æ: 'ae', ß: 'ss', '’': "'" };
const KANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

const foldLetter = (letter) =>
  LIGATURES[letter] ?? String.fromCharCode(letter.charCodeAt(0) - KANA_OFFSET);

/** Text as it is compared: no case, accents, ligatures or width, hiragana for katakana, single spaces. */
export const foldText = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[œæß’ァ-ヶ]/g, foldLetter)
    .replace(/\s\s+|[^\S ]/g, ' ')
    .trim();
