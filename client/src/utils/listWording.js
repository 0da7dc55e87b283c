import { amountsToBuy, describeIngredient, formatAmount } from '@meal-planner/kitchen';
import { capitalised } from './wording';

/** A row's name. One from the vocabulary follows the language; the cook's own words stay. */
export const listedNameOf = ({ name, ingredientCode }, language) => {
  const names = describeIngredient(ingredientCode)?.names ?? {};
  const isOurs = Object.values(names).some((ours) => capitalised(ours) === name);
  return isOurs ? capitalised(names[language]) : name;
};

export const quantityTextOf = (row, language) =>
  amountsToBuy(row)
    .map(({ amount, unit }) => formatAmount(amount, unit, language))
    .join(' + ');
