/** Adds a recipe's position to an index, once. Positions must come in order. */
export const listUnder = (index, key, position) => {
  const positions = index.get(key);
  if (!positions) index.set(key, [position]);
  else if (positions.at(-1) !== position) positions.push(position);
};

export const positionsWhere = (list, test) => {
  const positions = [];
  for (let at = 0; at < list.length; at += 1) if (test(list[at])) positions.push(at);
  return positions;
};
