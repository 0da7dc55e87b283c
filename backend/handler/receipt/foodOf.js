import { among, isKindOf } from '../../../kitchen/names/foodGroups.js';
import { isHeadFirst } from '../../../kitchen/names/phrases.js';
import { isLatin, languagesOf } from '../../../kitchen/names/spelling.js';
import { FINISHED, SEASONINGS, VAGUE } from '../../data/receipts/foodRoles.js';
import { brandedFood } from './brandedFood.js';
import { matchLine } from './matchLine.js';
import { mendCjk } from './mendCjk.js';
import { mendBoldly, mendCarefully, tidy } from './mendLine.js';
import { decisiveFood, impliedFood, isNotFood } from './productWords.js';

const [isFinished, isSeasoning, isVague] = [FINISHED, SEASONINGS, VAGUE].map(among);
const isHousehold = among('@household');

/** A guess overrules a food that was printed in full only as the product that the food is in. */
const isProductOf = (guess, sure) => {
  if (!guess.code || !isFinished(guess.code) || isFinished(sure.code)) return false;
  const head = guess.foods.at(isHeadFirst(guess.language) ? 0 : -1);
  return isSeasoning(sure.code) || (isFinished(head) && !isHousehold(head));
};

const withProductWords = (named, text, language) => {
  const decided = decisiveFood(text, language);
  if (!decided || !named) return decided ?? named;
  return isKindOf(named, decided) || (isVague(decided) && isFinished(named)) ? named : decided;
};

const latinFoodOf = (name, language) => {
  const line = tidy(name);
  const spelled = mendCarefully(line, language);
  const sure = matchLine(spelled, language);
  const guessed = mendBoldly(spelled, language);
  const guess = guessed === spelled ? sure : matchLine(guessed, language);
  const isGuessed = !sure.code || isProductOf(guess, sure);
  // A brand is better evidence than a guess at a word.
  const named = isGuessed ? (brandedFood(line, null) ?? guess.code) : brandedFood(line, sure.code);
  return withProductWords(named, spelled, language) ?? impliedFood(spelled, language);
};

const cjkFoodOf = (name, language) => {
  const { code } = matchLine(mendCjk(name, language), language);
  return withProductWords(brandedFood(name, code), name, language);
};

/** The code of the food on a receipt line, or null where there is none or it is in doubt. */
export const foodOf = (name, printedIn) => {
  const [language] = languagesOf(name, printedIn);
  if (isLatin(language)) return isNotFood(name, language) ? null : latinFoodOf(name, language);
  // A stray mark on a Chinese receipt is often read as a kana.
  return cjkFoodOf(name, printedIn === 'zh-Hans' && language === 'ja' ? printedIn : language);
};
