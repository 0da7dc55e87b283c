import { isThing } from '../names/findHead.js';
import { isKindOf } from '../names/foodGroups.js';
import { readName } from '../names/matchIngredient.js';
import { LIMITS } from '../terms.js';
import { readEntry } from './readEntry.js';

/** A separator as `String.split` keeps it. One within brackets belongs to a note. */
export const separatorOf = (pattern) => new RegExp(`((?:${pattern})(?![^(（]{0,80}[)）]))`, 'i');

/** A piece of a list, read as an entry. One that `isOnlyWords` names no thing: "Whole Peeled". */
export const readPart = (text, language) => {
  const entry = readEntry(text, language);
  const { phrases, units, share } = readName(entry.name ?? '', language);
  const things = phrases.filter(isThing);
  const isOnlyWords = Boolean(entry.name) && share > 0.5 && things.length === 0;
  return { ...entry, text, things, isOnlyWords, words: units.map(({ key }) => key) };
};

/** Whether a part says which kind the one before it is: "Cheese, Cheddar", but not "rice, brown rice". */
export const narrows = (part, before) =>
  Boolean(part.code) &&
  isKindOf(part.code, before.code) &&
  before.quantity === null &&
  !part.words.some((word) => before.words.includes(word));

/** Parts and the separators between them, put together again wherever `belongs` says so. */
export const gatherParts = (pieces, language, belongs) => {
  const parts = [];
  for (let at = 0; at < pieces.length; at += 2) {
    let part = { ...readPart(pieces[at], language), separator: pieces[at - 1] };
    while (parts.length > 0 && belongs(part, parts.at(-1))) {
      const before = parts.pop();
      const text = before.text + part.separator + part.text;
      // Only so much of a name is read, so more of it changes nothing.
      const read = before.text.length < LIMITS.nameLength ? readPart(text, language) : before;
      part = { ...read, text, separator: before.separator };
    }
    parts.push(part);
  }
  return parts;
};
