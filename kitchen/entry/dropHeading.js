import { headings } from '../data/words/amounts.js';
import { foldText } from '../names/foldText.js';
import { matchIngredient } from '../names/matchIngredient.js';
import { describeIngredient } from '../vocabulary.js';
import { readPart } from './listParts.js';
import { once, spellingsOf } from './patterns.js';

const TITLE = /^#+\s|[:：]\**$|^【[^】]*】$|^=.*=$/;
const LABELLED = /^([^:：\d]+)[:：](.+)$/;

const headingWords = once(() => new Set(spellingsOf(headings)));
const isHeadingWord = (text) =>
  headingWords().has(foldText(text.replace('&', 'and').replace(/[*[\]<>]/g, '')));

/** Whether a whole line only heads the lines below it: "Dairy:", "## Produce", "【野菜】". */
export const isHeading = (line) => TITLE.test(line) || isHeadingWord(line);

/** "Dairy: milk" is milk. In "milk: 2 l" and "yogurt: strawberry" the food comes first. */
export const dropHeading = (text, language) => {
  const [, label, rest] = text.match(LABELLED) ?? [];
  if (!label) return text;
  if (isHeadingWord(label)) return rest;
  const { code, things } = readPart(rest.split(/[/・]|\s(?:and|et|y)\s/)[0], language);
  if (!code || things[0]?.isPart) return text;
  const labelled = describeIngredient(matchIngredient(label, language));
  return !labelled || labelled.section === describeIngredient(code).section ? rest : text;
};
