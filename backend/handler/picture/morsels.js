import { lighter, line, lit, oval, placed, repeat, shadow, shape, slab } from './paint.js';

const GOLDEN_ANGLE = 2.39996;
const SMALL_SHAPES = ['fleck', 'rings', 'shred'];

const cluster = (draw) =>
  placed(-11, -6, draw, 1, 30) + placed(12, -5, draw, 1, -40) + placed(0, 12, draw, 1, 85);

/** Each is about 50 units across, and takes one or two colours. */
export const SHAPES = {
  cube: (c) => slab(0, 0, 36, 34, 8, lit(c)) + slab(0, -4, 28, 20, 6, lighter(c, 0.25)),
  chunk: (c) => shape('M-21-8Q-16-22 2-19T22-2Q23 16 4 19T-21-8', lit(c)),
  slice: (rim, flesh) =>
    oval(0, 0, 22, 21, lit(rim)) +
    oval(0, -1, 18, 17, lit(flesh)) +
    line('M-6-5h1M6-5h1M0 6h1', lighter(flesh, 0.55), 4),
  wedge: (skin, flesh) =>
    shape('M-29-7Q0-14 29-7C22 24-22 24-29-7', lit(skin)) +
    shape('M-25-8Q0-14 25-8C18 16-18 16-25-8', lit(flesh)),
  leaf: (c) =>
    shape('M-29 0C-18-24 16-22 30 0 16 22-18 24-29 0', lit(c)) +
    line('M-27 0H20M-10 0 1-9M-4 0 7 9', lighter(c, 0.4), 2),
  baton: (c) => slab(0, 0, 58, 15, 7, lit(c)) + line('M-18-3h30', lighter(c, 0.4), 2.5),
  strip: (c, fat) =>
    shape('M-27-12q14-7 27 0t27 0v24q-14 7-27 0t-27 0Z', lit(c)) +
    line('M-24-1q11-6 24 1t24 1', fat, 5),
  sliver: (c) => line('M-20 6Q0-16 20 6', c, 7),
  shred: (c) => cluster(slab(0, 0, 28, 6, 3, lit(c))),
  fleck: (c) => cluster(shape('M-7 0Q0-8 7 0 0 8-7 0', c)),
  rings: (c) => repeat(2, (i) => line(`M${i * 20 - 16} ${i * 9}a6 6 0 1 0 0-.1`, c, 4.5)),
  beans: (c) => cluster(oval(0, 0, 12, 8, lit(c))),
  pearls: (c) => cluster(oval(0, 0, 11, 11, lit(c))),
  crumbs: (c) => cluster(slab(0, 0, 19, 16, 6, lit(c)) + oval(8, 6, 6, 6, lit(c))),
  mushroom: (cap, stem) =>
    slab(0, 9, 16, 26, 6, lit(stem)) + shape('M-24 4C-26-27 26-27 24 4Q0-1-24 4', lit(cap)),
  floret: (c, stem) =>
    slab(0, 13, 14, 26, 5, lit(stem)) + placed(0, -5, cluster(oval(0, 0, 15, 15, lit(c))), 1, 180),
  fillet: (c, marks) =>
    shape('M-32-7Q-29-20-6-19T32-9Q37 13 12 18T-26 15Q-34 9-32-7', lit(c)) +
    line('M-14-11l-5 20M0-12l-5 23M14-10 9 11', marks, 3, 0.8),
  curl: (c, bands) =>
    shape('M14-20C-30-34-36 22 2 22l17 5-4-9 7-7-19 1C-12 10-10-6 12-3q10-8 2-17', lit(c)) +
    line('M-2-20l2 12M-17-11l9 7M-18 8l9-3', bands, 3),
  shell: (c, flesh) => oval(0, 0, 29, 20, lit(c)) + oval(1, 0, 18, 11, lit(flesh)),
  parcel: (c, pleats) =>
    shape('M-32 10C-28-26 28-26 32 10Q0 24-32 10', lit(c)) +
    line('M-18-8l4 9M-6-14l1 11M6-14 5-3M18-8l-4 9', pleats, 2.5),
  egg: () => oval(0, 0, 29, 23, lit('#fffdf5')) + oval(2, -1, 12, 12, lit('#ffb92a')),
  tube: (c) =>
    shape('M-20-9h46l-8 18h-46Z', lit(c)) + line('M-17-3h36M-20 3h36', lighter(c, 0.35), 2),
};

export const isSmall = ({ form }) => SMALL_SHAPES.includes(form);

export const drawMorsel = ({ form, colours }) => SHAPES[form](...colours);

/** Spreads drawings evenly over an oval, as a sunflower does its seeds, from back to front. */
export const spread = (random, count, { x = 0, y = 0, rx, ry }, draw) => {
  const start = random() * Math.PI * 2;
  return Array.from({ length: count }, (_, index) => {
    const reach = Math.sqrt((index + 0.4) / count);
    const angle = start + index * GOLDEN_ANGLE + random() * 0.25;
    return [x + Math.cos(angle) * reach * rx, y + Math.sin(angle) * reach * ry, index];
  })
    .sort((a, b) => a[1] - b[1])
    .map((spot) => draw(...spot))
    .join('');
};

/** The recipe's foods over an area: the main one most often and largest, the garnishes on top. */
export const scatter = ({ random, morsels }, area, count, scale = 1) => {
  const pieces = morsels.filter((morsel) => !isSmall(morsel));
  const turns = [...pieces, ...pieces.slice(0, 1)];
  const drawPiece = (x, y, index) => {
    const piece = turns[index % turns.length];
    const size = scale * (piece === pieces[0] ? 1.25 : 1.05);
    return (
      shadow(x - 2, y + 7, 27 * size, 19 * size) +
      placed(x, y, drawMorsel(piece), size, random() * 110 - 55)
    );
  };
  const garnish = (morsel) =>
    spread(random, 6, area, (x, y) => placed(x, y, drawMorsel(morsel), 0.85, random() * 360));
  return (
    spread(random, pieces.length ? count : 0, area, drawPiece) +
    morsels.filter(isSmall).map(garnish).join('')
  );
};
