const NEIGHBOURS = 5;
const LONG_ENOUGH = 2.8;
const SAME_ROW = 0.55;

const median = (values) => [...values].sort((a, b) => a - b)[values.length >> 1];
const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** Centre, size and slope of a box, whose `points` run clockwise from the top left. */
export const shapeOf = ({ points: [a, b, c, d] }) => ({
  x: (a.x + b.x + c.x + d.x) / 4,
  y: (a.y + b.y + c.y + d.y) / 4,
  width: distance(a, b),
  height: distance(a, d),
  slope: (b.y - a.y + c.y - d.y) / (b.x - a.x + c.x - d.x || 1),
});

// Paper curls, so the slope is taken from the long boxes nearby.
const slopeNear = (box, guides) =>
  median(
    [...guides]
      .sort((a, b) => distance(a, box) - distance(b, box))
      .slice(0, NEIGHBOURS)
      .map(({ slope }) => slope),
  ) ?? 0;

const overlap = (a, b) =>
  (a.width + b.width) / 2 - Math.abs(a.x - b.x) > Math.min(a.width, b.width) / 2;

const offsetBetween = (a, b) =>
  Math.abs(b.y - a.y - ((a.slope + b.slope) / 2) * (b.x - a.x)) / ((a.height + b.height) / 2);

/** The printed rows, top to bottom, each a list of boxes from left to right. */
export const rowsOf = (found) => {
  const shapes = found.map((box) => ({ ...box, ...shapeOf(box) }));
  const guides = shapes.filter(({ width, height }) => width > LONG_ENOUGH * height);
  const boxes = shapes.map((box) => ({ ...box, slope: slopeNear(box, guides) }));

  // The best aligned pairs join first, and a row never holds one box above another.
  const rowOf = new Map(boxes.map((box) => [box, [box]]));
  const pairs = boxes
    .flatMap((a, at) => boxes.slice(at + 1).map((b) => ({ a, b, offset: offsetBetween(a, b) })))
    .filter(({ offset }) => offset < SAME_ROW)
    .sort((one, other) => one.offset - other.offset);
  for (const { a, b } of pairs) {
    const [left, right] = [rowOf.get(a), rowOf.get(b)];
    if (left === right || left.some((one) => right.some((other) => overlap(one, other)))) continue;
    left.push(...right);
    for (const box of right) rowOf.set(box, left);
  }

  const middle = median(boxes.map(({ x }) => x));
  const levelOf = (row) => median(row.map(({ x, y, slope }) => y - slope * (x - middle)));
  return [...new Set(rowOf.values())]
    .sort((a, b) => levelOf(a) - levelOf(b))
    .map((row) => row.sort((a, b) => a.x - b.x));
};
