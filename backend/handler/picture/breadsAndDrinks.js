import { SHAPES, drawMorsel, scatter, spread } from './morsels.js';
import { CRUMB, CRUST, FRIED } from './palette.js';
import { darker, lighter, line, lit, oval, placed, repeat, shadow, shape, slab } from './paint.js';
import { board, plate } from './vessels.js';

const cake = (x, y, rx, ry) =>
  oval(x, y + 16, rx, ry, darker(FRIED, 0.2)) +
  oval(x, y + 9, rx + 2, ry, CRUMB) +
  oval(x, y, rx - 4, ry - 3, lit(FRIED));

const pancakes = (dish) =>
  plate(dish) +
  repeat(4, (index) => cake(dish.random() * 14 - 7, 34 - index * 27, 140, 74)) +
  scatter(dish, { y: -54, rx: 84, ry: 38 }, 6, 0.95);

const fritters = (dish) =>
  plate(dish) +
  spread(dish.random, 5, { y: 4, rx: 108, ry: 58 }, (x, y) => {
    const crisp = (cx, cy) => oval(cx, cy, 6, 3, darker(FRIED, 0.22));
    return cake(x, y, 64, 44) + spread(dish.random, 10, { x, y, rx: 46, ry: 28 }, crisp);
  });

const SLICE = 'M-128 92V-30C-176-112-60-118 0-108 60-118 176-112 128-30V92Q0 106-128 92';

const topping = (dish) => {
  const morsels = dish.morsels.filter(({ form }) => form !== 'egg');
  // In these the egg soaks into the bread or its topping.
  const showsEgg = morsels.length < dish.morsels.length && !dish.isNamed(/french|bostock|rarebit/);
  return (
    scatter({ ...dish, morsels }, { rx: 82, ry: 56 }, 8, 1.1) +
    (showsEgg ? placed(0, 0, SHAPES.egg(), 2.3) : '')
  );
};

const toast = (dish) =>
  plate(dish) +
  placed(0, 20, shape(SLICE, darker(CRUST, 0.2)), 1, -6) +
  placed(0, 4, shape(SLICE, CRUST) + placed(0, 0, shape(SLICE, lit(CRUMB)), 0.9), 1, -6) +
  placed(0, 0, slab(0, 0, 206, 150, 54, lit(dish.body)), 1, -6) +
  topping(dish);

const wrap = (dish) => {
  const half =
    shadow(-8, 30, 84, 120) +
    shape('M-68-56-58 84Q0 126 58 84L68-56Z', lit(CRUMB)) +
    line('M-64 0Q0 26 56 80M26 14l14-5M-36 56l14 8', CRUST, 4, 0.5) +
    oval(0, -58, 69, 48, lighter(CRUMB, 0.4)) +
    oval(0, -58, 59, 39, lit(dish.body));
  const filled = () => half + scatter(dish, { y: -64, rx: 40, ry: 26 }, 7, 0.8);
  return plate(dish) + placed(-66, -4, filled(), 1.1, -16) + placed(64, 8, filled(), 1.1, 16);
};

const round = (dish, base, rim) =>
  base + rim + oval(0, 2, 154, 94, lit(dish.body)) + scatter(dish, { rx: 122, ry: 68 }, 11);

const pizza = (dish) =>
  round(dish, board(), oval(0, 12, 180, 116, CRUST) + oval(0, 2, 180, 116, lit(FRIED)));

const pie = (dish) => {
  const crimp = (index) => {
    const angle = (index * Math.PI) / 14;
    return oval(Math.cos(angle) * 162, Math.sin(angle) * 100 + 2, 22, 18, lit(FRIED));
  };
  return round(dish, plate(dish) + oval(0, 28, 172, 106, CRUST), repeat(28, crimp));
};

const baking = (dish) => {
  const isLoaf = dish.isNamed(/bread|loaf/);
  if (isLoaf) {
    const slice = shape(SLICE, darker(CRUST, 0.3)) + placed(0, 0, shape(SLICE, lit(FRIED)), 0.9);
    return board() + repeat(4, (index) => placed(66 - index * 44, index * 22 - 36, slice, 0.75));
  }
  const muffin = () =>
    shape('M-62 0-46 78Q0 94 46 78L62 0Z', lit(dish.glaze)) +
    shape('M-74 4C-84-96 84-96 74 4Q0 34-74 4', lit(FRIED)) +
    scatter(dish, { y: -26, rx: 46, ry: 26 }, 5, 0.5);
  return plate(dish) + placed(-74, -24, muffin(), 1.1) + placed(62, 8, muffin(), 1.15);
};

const smoothie = (dish) =>
  shadow(-6, 146, 120, 26) +
  shape('M-98-108-76 138Q0 172 76 138L98-108Z', '#f8fcfd') +
  shape('M-89-92-69 126Q0 156 69 126L89-92Z', lit(dish.body)) +
  oval(0, -108, 98, 28, '#ffffff') +
  oval(0, -102, 89, 24, lighter(dish.body, 0.35)) +
  line('M20-102 36-154l44-6', dish.glaze, 14) +
  line('M-64-56-52 104', '#ffffff', 11, 0.4) +
  dish.morsels
    .slice(0, 1)
    .map((morsel) => placed(-84, -114, drawMorsel(morsel), 1.6, -25))
    .join('');

export const BREADS_AND_DRINKS = {
  pancakes,
  fritters,
  toast,
  wrap,
  pizza,
  pie,
  baking,
  smoothie,
};
