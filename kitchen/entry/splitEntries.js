import { isLatin, languagesOf } from '../names/spelling.js';
import { LIMITS } from '../terms.js';
import { dropBullet } from './cutLine.js';
import { dropHeading, isHeading } from './dropHeading.js';
import { gatherParts, narrows, separatorOf } from './listParts.js';
import { splitRun } from './splitRun.js';

const BREAK = /[\n\r\u2028;；]+/;
// A comma between digits is a decimal one. A list's last comma may bring an "and".
const COMMA = separatorOf(
  '(?:(?<![\\d０-９])[,，、]|[,，、](?![\\d０-９]))[\\s,，、]*(?:(?:and|&|et|y)\\s)?',
);
const LOOSE_COMMAS = /^[\s,，、]+|[\s,，、]{1,9}$/g;

const splitAtCommas = (line, language) => {
  const pieces = line
    .split(COMMA)
    .map((piece, at) => (at % 2 === 0 ? dropHeading(piece, language) : piece));
  if (pieces.length === 1) return pieces;
  // "Whole Peeled" and "500 g" only say more about the food beside them.
  const describes = (part, before) =>
    [part, before].some(({ name, isOnlyWords }) => !name || isOnlyWords);
  const parts = gatherParts(pieces, language, describes);
  const isInverted =
    parts.length === 2 && isLatin(languagesOf(line, language)[0]) && narrows(parts[1], parts[0]);
  return isInverted ? [pieces.join('')] : parts.map(({ text }) => text);
};

/** The lines of a pasted list, one for each item. A text past the limit stays whole, to be refused. */
export const splitEntries = (text, language) => {
  if (text.length > LIMITS.listLength) return [text];
  return text
    .split(BREAK)
    .map(dropBullet)
    .filter((line) => !isHeading(line))
    .flatMap((line) => {
      const parts = splitAtCommas(line.replace(LOOSE_COMMAS, ''), language);
      return parts.flatMap((part) => splitRun(part.trim(), language, parts.length > 1));
    })
    .map((entry) => entry.trim())
    .filter(Boolean);
};
