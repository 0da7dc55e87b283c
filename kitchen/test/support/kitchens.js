import { UNMEASURED, addDays, marksOfIngredients } from '../../index.js';

export const TODAY = '2027-03-09';

export const inDays = (days) => addDays(TODAY, days);

let made = 0;

/** An inventory item, such as `itemOf('milk', { amount: '1 l', days: 2 })`. */
export const itemOf = (code, { amount = `1 ${UNMEASURED}`, days = null } = {}) => {
  const [quantity, unit] = amount.split(' ');
  made += 1;
  return {
    id: `item-${made}`,
    name: `My ${code}`,
    ingredientCode: code,
    location: 'fridge',
    quantity: Number(quantity),
    initialQuantity: Number(quantity),
    unit,
    expiresOn: days === null ? null : inDays(days),
    remind: true,
    createdAt: `${TODAY}T08:00:00.000Z`,
  };
};

/** A recipe from lines such as `'egg 2 piece'`, `'chives 1 tbsp optional'` or `'salt'`. */
export const recipeOf = (...lines) => {
  const ingredients = lines.map((line) => {
    const [code, amount, unit = null, optional] = line.split(' ');
    return {
      code,
      name: code,
      amount: amount ? Number(amount) : null,
      unit,
      optional: Boolean(optional),
    };
  });
  const codes = ingredients.map(({ code }) => code);
  return { id: lines.join('+'), title: 'Dish', ingredients, ...marksOfIngredients(codes) };
};
