import { foodName, matchIngredient } from '../../../kitchen/index.js';
import { isSlipOf } from '../../../kitchen/names/slips.js';
import { languagesOf } from '../../../kitchen/names/spelling.js';
import { lettersOf } from '../../repository/search/spellings.js';

const SHORTEST_START = 2;
const withoutDoubles = (letters) => letters.replace(/(.)\1|[ーっ]/g, '$1');

/** The known spelling that an unknown word is the start of, or a slip for; else undefined. */
export const mendWord = (word, isBeingTyped, language, index) => {
  const typed = lettersOf(word);
  const single = withoutDoubles(typed);
  const isStart = (letters) =>
    isBeingTyped && typed.length >= SHORTEST_START && letters.startsWith(typed);
  const isAlike = (other) => other === single || isSlipOf(single, other);
  const isSlip = (letters) => isSlipOf(typed, letters) || isAlike(withoutDoubles(letters));

  const languages = languagesOf(word, language);
  for (const each of languages) {
    const spellings = index.spellingsOf(each).filter(({ letters }) => letters[0] === typed[0]);
    const found =
      spellings.find(({ letters }) => isStart(letters)) ??
      spellings.find(({ letters }) => isSlip(letters));
    if (found) return found.text;
  }
  const code = matchIngredient(word, language);
  return code && index.foods.kindsOf(code).length > 0 ? foodName(code, languages[0]) : undefined;
};
