import { omelette } from './eggs.js';
import { SHAPES, drawMorsel, scatter, spread } from './morsels.js';
import { CRUMB, CRUST, FRIED, RICE } from './palette.js';
import { darker, line, lit, oval, placed, repeat, shadow, shape, slab } from './paint.js';
import { ON_PLATE, plate } from './vessels.js';

const NORI = '#24402f';

const toasted = ({ random }, count, area, colour = CRUST) =>
  spread(random, count, area, (x, y) => line(`M${x - 3} ${y}h6`, colour, 7, 0.5));

const trio = (dish, draw) =>
  plate(dish) + placed(-78, -26, draw()) + placed(78, -22, draw()) + placed(0, 44, draw(), 1.08);

const tacos = (dish) => {
  const taco = () =>
    shadow(0, 56, 124, 26) +
    shape('M-92 44C-96-92 122-92 112 44Z', lit(FRIED)) +
    oval(6, -4, 88, 46, lit(dish.body)) +
    scatter(dish, { x: 4, y: -24, rx: 76, ry: 22 }, 8, 0.75) +
    shape('M-110 56C-100-44 92-44 104 56Q0 68-110 56', lit(CRUMB)) +
    toasted(dish, 7, { y: 26, rx: 64, ry: 22 });
  return plate(dish) + placed(40, -42, taco(), 1.15, 6) + placed(-26, 40, taco(), 1.25, -4);
};

const folded = (dish, filling) =>
  trio(dish, () => {
    const quarter = 'M-96 20 10-70 96 20Q0 64-96 20';
    return (
      shadow(0, 40, 104, 34) +
      placed(0, 20, shape(quarter, lit(FRIED))) +
      line('M-88 30Q0 70 88 30', filling, 13) +
      shape(quarter, lit(CRUMB)) +
      toasted(dish, 11, { x: 4, rx: 48, ry: 28 })
    );
  });

const quesadillas = (dish) => folded(dish, '#ffc933');

const crepes = (dish) => folded(dish, dish.has('jam') ? '#c92f43' : CRUST);

const flatPancake = (dish) =>
  plate(dish) +
  oval(0, 20, 166, 102, CRUST) +
  oval(0, 10, 166, 102, lit(dish.has('kimchi') ? '#ee8340' : FRIED)) +
  toasted(dish, 30, { y: 10, rx: 148, ry: 88 }) +
  scatter(dish, ON_PLATE, 10, 0.8);

const onigiri = (dish) =>
  trio(dish, () => {
    const grain = (x, y) => line(`M${x} ${y}l6 3`, '#ffffff', 5, 0.8);
    const triangle = 'M-28-62Q0-96 28-62L70 12Q88 58 40 58H-40Q-88 58-70 12Z';
    return (
      shadow(0, 52, 92, 28) +
      line(triangle, darker(RICE, 0.2), 3) +
      shape(triangle, lit(dish.isNamed(/yaki/) ? FRIED : RICE)) +
      spread(dish.random, 20, { rx: 46, ry: 50 }, grain) +
      (dish.has('nori') ? slab(0, 30, 58, 58, 6, lit(NORI)) : '')
    );
  });

const gimbap = (dish) => {
  const fillings = dish.morsels.map(({ colours }) => colours[0]);
  const filling = (x, y, index) => slab(x, y, 17, 14, 4, fillings[index % fillings.length]);
  const slice = (x, y) =>
    slab(x, y + 12, 104, 104, 44, lit(NORI)) +
    oval(x, y, 46, 35, RICE) +
    spread(dish.random, 6, { x, y, rx: 21, ry: 15 }, filling);
  return plate(dish) + spread(dish.random, 7, { y: -4, rx: 128, ry: 70 }, slice);
};

const skewers = (dish) => {
  const piece = drawMorsel(dish.morsels[0]);
  const skewer =
    line('M-168 0H140', '#c99a5c', 7) + repeat(5, (at) => placed(at * 46 - 84, 0, piece, 1, 80));
  return plate(dish) + repeat(3, (at) => placed(at * 14 - 14, at * 62 - 52, skewer, 1, -12));
};

const crumbed = (dish, scale) =>
  shadow(0, 10 * scale, 30 * scale, 18 * scale) +
  placed(0, 0, SHAPES.chunk('#e09a3c'), scale) +
  toasted(dish, scale * 8, { rx: 17 * scale, ry: 14 * scale }, darker(CRUST, 0.25));

const cutlets = (dish) =>
  plate(dish) + placed(-58, -16, crumbed(dish, 4), 1, -20) + placed(56, 26, crumbed(dish, 4));

const nuggets = (dish) =>
  plate(dish) +
  spread(dish.random, 9, { y: 6, rx: 112, ry: 62 }, (x, y) =>
    placed(x, y, crumbed(dish, 2), 1, dish.random() * 80 - 40),
  );

const lasagna = (dish) =>
  plate(dish) +
  shadow(0, 84, 160, 40) +
  repeat(6, (at) =>
    slab(0, 84 - at * 17, 236 + (at % 2) * 8, 26, 12, lit(at % 2 ? dish.body : CRUMB)),
  ) +
  shape('M-96-78H96L126-8Q0 12-126-8Z', lit('#f6c95e')) +
  toasted(dish, 22, { y: -38, rx: 92, ry: 28 });

const empanadas = (dish) => trio(dish, () => placed(0, 0, SHAPES.parcel(FRIED, CRUST), 2.7));

/** Dishes that look unlike the rest of their category, by a pattern of the recipe's id. */
export const NAMED_DISHES = [
  [/-tacos/, tacos],
  [/quesadilla|gozleme/, quesadillas],
  [/^crepes/, crepes],
  [
    /okonomiyaki|pajeon|(kimchi|gamja)-jeon|socca|chilla|paratha|dosa|scallion-pancake/,
    flatPancake,
  ],
  [/galette|jianbing|dutch-baby|oven-pancake|matafan|flour-omelette/, flatPancake],
  [/onigiri/, onigiri],
  [/gimbap/, gimbap],
  [/satay|souvlaki|skewer/, skewers],
  [/schnitzel|tonkatsu/, cutlets],
  [/lasagna/, lasagna],
  [/empanadas/, empanadas],
  [/karaage/, nuggets],
  [/omurice/, (dish) => omelette({ ...dish, morsels: [] })],
];
