import { isThing } from '../names/findHead.js';
import { readName } from '../names/matchIngredient.js';
import { LIMITS } from '../terms.js';
import { isKindOf } from '../names/foodGroups.js';
import { dropBullet, readEntry } from './readEntry.js';

const MOST_ENTRIES = 200;
const BREAK = /[\n\r\u2028;；]+/;
// A comma between digits is a decimal one, and one within brackets belongs to a note.
const COMMA = /((?:(?<![\d０-９])[,，、]|[,，、](?![\d０-９]))(?![^(（]{0,80}[)）]))/;

/** Whether a text is known words that name no thing: "Whole Peeled". */
const isOnlyWords = (text, language) => {
  const { phrases, share } = readName(text, language);
  return share > 0.5 && !phrases.some(isThing);
};

/** Whether a part only says more about the one before it: "Whole Peeled", "500 g", "Cheese, Cheddar". */
const describes = (part, before, language) => {
  const [entry, earlier] = [part, before].map((text) => readEntry(text, language));
  if (!entry.name || !earlier.name) return !entry.name;
  if (entry.quantity !== null && entry.code) return false;
  if (entry.code) return isKindOf(entry.code, earlier.code);
  return isOnlyWords(entry.name, language);
};

const splitLine = (line, language) => {
  const [first, ...pieces] = line.split(COMMA, MOST_ENTRIES * 2 - 1);
  const entries = [first];
  for (let at = 0; at < pieces.length; at += 2) {
    const [comma, part] = [pieces[at], pieces[at + 1]];
    const before = entries.at(-1);
    if (!part.trim()) continue;
    if (isOnlyWords(before, language) || describes(part, before, language)) {
      entries[entries.length - 1] = before + comma + part;
    } else entries.push(part);
  }
  return entries;
};

/** The lines of a pasted list, one for each item. */
export const splitEntries = (text, language) =>
  text
    .slice(0, MOST_ENTRIES * LIMITS.nameLength)
    .split(BREAK)
    .map(dropBullet)
    .flatMap((line) => splitLine(line, language))
    .map((entry) => entry.trim())
    .filter(Boolean);
