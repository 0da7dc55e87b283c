import { SHAPES, scatter, spread } from './morsels.js';
import { CRUST, FRIED, YOLK } from './palette.js';
import { darker, line, lit, oval, placed, repeat, shadow, shape, slab } from './paint.js';
import { ON_PLATE, pan, plate } from './vessels.js';

export const omelette = (dish) =>
  plate(dish) +
  shadow(0, 44, 170, 60) +
  shape('M-160 44C-150-116 150-116 160 44Q0 100-160 44', lit(YOLK)) +
  line('M-146 38Q0 84 146 38M-70-36q20-14 44-12M30-46q26 2 44 16', FRIED, 7, 0.7) +
  scatter(dish, { y: 4, rx: 104, ry: 40 }, 6, 0.85);

const rolled = (dish) => {
  const slice =
    shadow(0, 40, 76, 30) +
    slab(12, -12, 112, 84, 36, lit(FRIED)) +
    slab(0, 0, 112, 84, 36, lit(YOLK)) +
    line('M0 0h12c14 0 14-14 0-14h-24c-26 0-26 36 0 36h32', FRIED, 4);
  return plate(dish) + repeat(4, (index) => placed(96 - index * 64, index * 20 - 28, slice, 1.15));
};

const scrambled = (dish) =>
  plate(dish) +
  shadow(0, 26, 160, 92) +
  spread(dish.random, 34, { y: 4, rx: 112, ry: 60 }, (x, y, index) => {
    const curd = SHAPES.crumbs(index % 3 ? YOLK : '#ffe38a');
    return placed(x, y, curd, 1.35, dish.random() * 360);
  }) +
  scatter(dish, { rx: 96, ry: 50 }, 6, 0.85);

const frittata = (dish) =>
  plate(dish) +
  oval(0, 26, 160, 96, CRUST) +
  oval(0, 2, 160, 96, lit(YOLK)) +
  spread(dish.random, 14, { rx: 128, ry: 72 }, (x, y) => oval(x, y, 18, 9, FRIED)) +
  scatter(dish, { rx: 116, ry: 62 }, 9, 0.8) +
  line('M-56 92 0 2 96 79', darker(FRIED, 0.2), 4);

const whole = (dish) =>
  pan(dish.body) +
  scatter(dish, ON_PLATE, 12) +
  spread(dish.random, 3, { y: 12, rx: 100, ry: 52 }, (x, y) => placed(x, y, SHAPES.egg(), 1.8));

export const eggs = (dish) => {
  if (dish.isNamed(/tamagoyaki|mari$/)) return rolled(dish);
  if (dish.isNamed(/omelet|khai-jiao|tortang/)) return omelette(dish);
  if (dish.isNamed(/frittata|tortilla|kuku|mayai|souffle|jjim|bites/)) return frittata(dish);
  const isWhole = dish.isNamed(/shakshuka|huevos-r|cilbir|cocotte|flamenca|balado|eggs|egg-cups/);
  return isWhole && !dish.isNamed(/scrambled/) ? whole(dish) : scrambled(dish);
};
