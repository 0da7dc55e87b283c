import { hash } from 'node:crypto';

const orders = new WeakMap();

/**
 * For each recipe, a number from 0 to 1 that settles what the score leaves tied: the well-loved
 * lead, shuffled by the UTC day, so that every instance gives the same order.
 */
export const dailyOrderOf = (catalogue, day) => {
  if (orders.get(catalogue)?.day !== day) {
    const { recipes } = catalogue;
    const lots = recipes.map(({ id, loved }) => `${Number(loved)}${hash('sha1', day + id)}`);
    const order = new Float64Array(recipes.length);
    [...recipes.keys()]
      .sort((a, b) => (lots[a] < lots[b] ? -1 : 1))
      .forEach((position, place) => (order[position] = place / recipes.length));
    orders.set(catalogue, { day, order });
  }
  return orders.get(catalogue).order;
};
