import { foldText } from '../names/foldText.js';
import { narrowText } from './readNumber.js';

export const spellingsOf = (list) => foldText(list.replaceAll('\n', '|')).split('|');

/** A pattern for any spelling of these word lists, the longest first. */
export const anyOf = (...lists) =>
  `(?:${spellingsOf(lists.join('|'))
    .sort((a, b) => b.length - a.length)
    .join('|')
    .replace(/[.$]/g, '\\$&')})`;

/** The same, for a table of such lists. */
export const anyIn = (table) => anyOf(...Object.values(table));

/** Builds a value at first use, so that loading costs next to nothing. */
export const once = (build) => {
  let built;
  return () => (built ??= build());
};

/** Folds each character by itself, so that a place in the result is the same place in the line. */
export const foldInPlace = (line) =>
  narrowText(line).replace(/[^ -@[-~ぁ-ゖ\u3400-\u9fff가-힣]/g, (character) => {
    const folded = foldText(character);
    return folded.length === 1 ? folded : character;
  });
