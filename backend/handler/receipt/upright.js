import { shapeOf } from './rows.js';

const SAMPLES = 3;
const SURE = 0.85;
const CLEARLY_BETTER = 0.1;

const fromLast = ([a, b, c, d]) => [d, a, b, c];
const quarterTurn = ({ points, corners }) => ({
  points: fromLast(points).map(({ x, y }) => ({ x: -y, y: x })),
  corners: fromLast(corners),
});
const halfTurn = (box) => quarterTurn(quarterTurn(box));

const elongationOf = (box) => {
  const { width, height } = shapeOf(box);
  return Math.log((width || 1) / (height || 1));
};

/** The boxes of a receipt that may lie on its side or upside down, as if it stood upright. */
export const standUpright = async (found, read) => {
  const isSideways = found.reduce((sum, box) => sum + elongationOf(box), 0) < 0;
  const boxes = isSideways ? found.map(quarterTurn) : found;
  // Boxes of a word or a price: quick to read, and digits are legible in any language.
  const samples = boxes.filter((box) => elongationOf(box) > 0.7 && elongationOf(box) < 1.8);
  const legibility = async (some) => {
    let sum = 0;
    for (const box of some) sum += (await read(box)).confidence;
    return sum / some.length;
  };
  const middle = samples.slice(Math.max(0, (samples.length >> 1) - SAMPLES)).slice(0, 2 * SAMPLES);
  const asItLies = await legibility(middle);
  if (asItLies >= SURE) return boxes;
  const isUpsideDown = (await legibility(middle.map(halfTurn))) > asItLies + CLEARLY_BETTER;
  return isUpsideDown ? boxes.map(halfTurn) : boxes;
};
