import { createHash } from 'node:crypto';
import { describeIngredient, lineageOf } from '../../../kitchen/index.js';
import {
  besideOnly,
  neverBeside,
  servedByArt,
  servedByCode,
  unlikeTheirArt,
} from '../../data/art/servings.js';
import { BOWLS_AND_PANS } from './bowlsAndPans.js';
import { BREADS_AND_DRINKS } from './breadsAndDrinks.js';
import { eggs } from './eggs.js';
import { NAMED_DISHES } from './namedDishes.js';
import { lighter, oval, placed, shadow, slab, toSvg } from './paint.js';
import { sandwich } from './sandwiches.js';

const PICTURE_PIXELS = 512;
const MOST_MORSELS = 5;
const DISHES = { ...BOWLS_AND_PANS, ...BREADS_AND_DRINKS, eggs, sandwich };
const BODIES = {
  white: '#f8f0dc',
  cream: '#f5dfa8',
  golden: '#f0b849',
  orange: '#f28c30',
  red: '#dc4a2c',
  brown: '#a5632f',
  green: '#8fbf52',
  pink: '#f59aa6',
  purple: '#a83a66',
};
// Purple fruit or vegetables lie on these dishes without dyeing them.
const UNDYED = { bake: 'golden', pie: 'golden', toast: 'white', cereal: 'white', salad: 'green' };
const TINTS = ['#cdebcf', '#ffe3bd', '#cfe7f8', '#ffd9d2', '#e6dcf5', '#fbefb4', '#c8ece4'];
const GLAZES = ['#3f9c8f', '#4a86cf', '#e2694e', '#4caf50', '#f0b03c', '#46608f'];
// Beside the dish and inside the recipe page's crop, for the main food and the next.
const SPOTS = [
  { x: 172, y: 94, size: 144 },
  { x: -188, y: 112, size: 108 },
];
// An egg that binds a batter or a filling is not seen in the dish.
const SHOWS_EGG = [
  'rice',
  'stir_fry',
  'soup',
  'noodles',
  'salad',
  'toast',
  'sandwich',
  'wrap',
  'curry',
];
const WHOLE_EGG = ['noodles', 'salad', 'toast', 'curry'];

const seededBy = (id) => {
  let draws = 0;
  return () => createHash('sha1').update(`${id} ${draws++}`).digest().readUInt32BE() / 2 ** 32;
};

const artOf = (code) => describeIngredient(code).art;

const servingOf = (code) => {
  const special = lineageOf(code).find((kind) => kind in servedByCode);
  return special ? servedByCode[special] : servedByArt[artOf(code)];
};

const morselsOf = (codes, category) =>
  [
    ...new Set(
      codes.filter((code) => code !== 'egg' || SHOWS_EGG.includes(category)).map(servingOf),
    ),
  ]
    .filter(Boolean)
    .slice(0, MOST_MORSELS)
    .map((serving) => {
      if (serving === servedByArt.egg && WHOLE_EGG.includes(category)) {
        return { form: 'egg', colours: [] };
      }
      const [form, ...colours] = serving.split(' ');
      return { form, colours };
    });

const artBeside = (codes) => {
  const recognisable = codes.filter(
    (code) => !unlikeTheirArt.includes(code) && !neverBeside.includes(artOf(code)),
  );
  const seen = recognisable.filter(servingOf).map(artOf);
  const unseen = recognisable.map(artOf).filter((art) => besideOnly.includes(art));
  return [...new Set([...seen, ...unseen])].slice(0, SPOTS.length);
};

const drawingFor = (id, category) => {
  if (/-soup$|sujebi/.test(id)) return DISHES.soup;
  if (/shepherds-pie/.test(id)) return DISHES.bake;
  if (/smorrebrod/.test(id)) return DISHES.toast;
  return NAMED_DISHES.find(([pattern]) => pattern.test(id))?.[1] ?? DISHES[category];
};

/**
 * A recipe's picture as an SVG of the dish, the morsels drawn in it, and the food art to lay beside
 * it. Same id, same picture.
 */
export const composePicture = ({ id, category, colour, ingredients }) => {
  const random = seededBy(id);
  const pick = (choices) => choices[Math.floor(random() * choices.length)];
  const codes = ingredients.map(({ code }) => code);
  const tint = pick(TINTS);
  const side = pick([1, -1]);
  const beside = artBeside(codes).map((art, index) => ({
    art,
    ...SPOTS[index],
    x: SPOTS[index].x * side,
  }));
  const morsels = morselsOf(codes, category);
  const dish = drawingFor(
    id,
    category,
  )({
    random,
    colour,
    body: BODIES[(colour === 'purple' && UNDYED[category]) || colour],
    glaze: pick(GLAZES),
    morsels,
    has: (...kinds) => codes.flatMap(lineageOf).some((kind) => kinds.includes(kind)),
    isNamed: (pattern) => pattern.test(id),
  });
  const drawing =
    slab(0, 0, PICTURE_PIXELS, PICTURE_PIXELS, 0, tint) +
    oval(side * (110 + random() * 70), -170, 200, 200, lighter(tint, 0.4)) +
    oval(side * -190, 190 + random() * 50, 150, 150, lighter(tint, 0.25)) +
    placed(0, -4, dish) +
    beside.map(({ x, y, size }) => shadow(x, y + size * 0.38, size * 0.42, size * 0.13)).join('');
  return {
    svg: toSvg(drawing, PICTURE_PIXELS),
    morsels,
    beside: beside.map(({ art, x, y, size }) => ({
      art,
      size,
      left: (PICTURE_PIXELS - size) / 2 + x,
      top: (PICTURE_PIXELS - size) / 2 + y,
    })),
  };
};
