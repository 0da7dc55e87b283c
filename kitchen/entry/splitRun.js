import { isThing } from '../names/findHead.js';
import { among, isKindOf } from '../names/foodGroups.js';
import { matchIngredient, readName } from '../names/matchIngredient.js';
import { LIMITS } from '../terms.js';
import { findAmounts } from './findAmounts.js';
import { gatherParts, narrows, separatorOf } from './listParts.js';
import { nameAcross } from './pickAmounts.js';

const CJK = /[ぁ-ヺ\u3400-\u9fff가-힣]/;
const MARK = separatorOf('[・･·|+＋]|(?<!\\bw|\\d)[/／]|(?<=\\d)[/／](?!\\d)');
const AND = separatorOf('\\s(?:and|&|et|y|e)\\s|[と和]|(?:이?랑|하고|[와과])\\s');
const SPACE = separatorOf('\\s+');

const isMeat = among('@meat');
const isNamedByFilling = among('@ready @desserts black_tea green_tea herbal_tea');

/** After a meat, もも is its thigh and no peach. */
const isCutOf = (part, before) =>
  isMeat(before.code) && before.quantity === null && part.things[0]?.isPart && !isMeat(part.code);

/** "김치 참치 볶음밥" and "抹茶 ミルク アイス" are one thing each, with what is in it. */
const isOneDish = (parts) =>
  parts.length === 3 &&
  isNamedByFilling(parts[2].code) &&
  parts.slice(0, 2).every(({ code, quantity }) => quantity === null && !isNamedByFilling(code));

const isWithinOne = (part, before, language) => {
  const both = before.text + part.separator + part.text;
  const [start, end] = [before.text.length, both.length - part.text.length];
  const isInAmount = (amount) => amount.start < start && amount.end > end;
  return (
    nameAcross(both, start, end, readName(both, language)) ||
    findAmounts(both, language).some(isInAmount)
  );
};

const isOneThing = ({ things }) => things.length === 1;
const isOneWord = ({ things, name }) => things.length === 1 && !/\s/.test(name);

/** Two foods side by side are often one: "딸기 요거트", "beef/pork mince", "chicken and mushroom soup". */
const arePair = (parts, separator, { text, language, isInList }) => {
  const [first, second] = parts;
  if (parts.every(({ quantity }) => quantity !== null)) return true;
  if (separator === SPACE || first.code === second.code) return false;
  if (separator === MARK && isKindOf(second.code, first.code)) return false;
  const isPlain =
    isInList || (separator === MARK && /^\s/.test(second.text)) ? isOneThing : isOneWord;
  return parts.every(isPlain) || (separator === AND && !matchIngredient(text, language));
};

const splitAt = (separator, run) => {
  const { text, language } = run;
  const pieces = text.split(separator);
  if (pieces.length === 1 || (separator === SPACE && !CJK.test(text))) return null;
  const belongs = (part, before) =>
    !part.name ||
    !before.name ||
    isWithinOne(part, before, language) ||
    (separator === SPACE && (before.isOnlyWords || narrows(part, before) || isCutOf(part, before)));
  const parts = gatherParts(pieces, language, belongs);
  if (parts.length === 1 || (separator === SPACE && isOneDish(parts))) return null;
  const inner = parts.map((part) =>
    separator === MARK ? splitAt(AND, { ...run, text: part.text, isInList: true }) : null,
  );
  if (!parts.every(({ code }, at) => code || inner[at])) return null;
  const texts = parts.flatMap((part, at) => inner[at] ?? part.text);
  return texts.length > 2 || arePair(parts, separator, run) ? texts : null;
};

/**
 * Foods that run on without commas: "milk / eggs", "eggs and bread", "卵 牛乳 玉ねぎ". Names hold
 * these separators too, so the text stays whole unless every part is a food by itself.
 */
export const splitRun = (text, language, isInList) => {
  if (text.length > LIMITS.nameLength) return [text];
  if (readName(text, language).phrases.filter(isThing).length < 2) return [text];
  const run = { text, language, isInList };
  return splitAt(MARK, run) ?? splitAt(SPACE, run) ?? splitAt(AND, run) ?? [text];
};
