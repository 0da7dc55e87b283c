import { SHAPES, scatter, spread } from './morsels.js';
import { CRUMB, CRUST, RICE } from './palette.js';
import { darker, lighter, line, lit, oval, placed, shadow } from './paint.js';
import { ON_PLATE, bowl, ovenDish, pan, plate, pot } from './vessels.js';

const IN_BOWL = { y: -38, rx: 130, ry: 64 };
const SWIRL = line('M-126-22C-130-104 130-110 128-34S-60 52-84-10', '#fffdf0', 7, 0.28);

const rice = ({ random }, area, colour) =>
  oval(area.x ?? 0, area.y, area.rx + 14, area.ry + 12, lit(colour)) +
  spread(random, Math.round((area.rx * area.ry) / 85), area, (x, y, index) => {
    const shade = index % 3 ? lighter(colour, 0.6) : darker(colour, 0.12);
    return placed(x, y, oval(0, 0, 9, 4, shade), 1, random() * 180);
  });

const strands = ({ random }, area, colour) =>
  spread(random, 30, area, (x, y) => {
    const path = 'M-40 8C-34-28 34-28 40 8M-28 12C-22-14 22-14 28 12';
    const loops = line(path, darker(colour, 0.22), 11) + line(path, colour, 7.5);
    return placed(x, y, loops, 1, random() * 140 - 70);
  });

// A lightened red would be pink.
const starchOf = ({ body, colour }) => (colour === 'red' ? '#ee8340' : lighter(body, 0.35));

const soup = (dish) => bowl(dish, dish.body) + SWIRL + scatter(dish, IN_BOWL, 10, 0.9);

const stew = (dish) => pot(dish, dish.body) + SWIRL + scatter(dish, IN_BOWL, 15);

const curry = (dish) =>
  dish.has('rice', 'cooked_rice')
    ? plate(dish) +
      oval(14, 20, 156, 96, lit(dish.body)) +
      rice(dish, { x: -78, y: -12, rx: 74, ry: 62 }, RICE) +
      scatter(dish, { x: 68, y: 26, rx: 70, ry: 60 }, 8, 0.95)
    : stew(dish);

const riceBowl = (dish) => {
  const colour = dish.isNamed(
    /fried|paella|biryani|risotto|jollof|jambalaya|goreng|pollo|lemon|pinto/,
  )
    ? starchOf(dish)
    : RICE;
  return (
    bowl(dish, colour) +
    rice(dish, { y: -42, rx: 150, ry: 84 }, colour) +
    scatter(dish, { y: -48, rx: 108, ry: 56 }, 11)
  );
};

const noodles = (dish) =>
  bowl(dish, dish.body) +
  strands(
    dish,
    { y: -34, rx: 124, ry: 64 },
    dish.colour === 'brown' ? '#e6b466' : lighter(dish.body, 0.55),
  ) +
  scatter(dish, IN_BOWL, 8);

const pasta = (dish) =>
  plate(dish) +
  oval(0, 16, 146, 88, lit(dish.body)) +
  (dish.has('spaghetti')
    ? strands(dish, { y: 12, rx: 114, ry: 70 }, '#f8d67c')
    : spread(dish.random, 40, ON_PLATE, (x, y, index) => {
        const colour = index % 3 ? '#f8d06c' : starchOf(dish);
        return placed(x, y, SHAPES.tube(colour), 1.1, dish.random() * 180);
      })) +
  placed(0, 0, SHAPES.chunk(dish.body), 2.3) +
  scatter(dish, { rx: 100, ry: 56 }, 7, 0.9);

const porridge = (dish) =>
  bowl(dish, starchOf(dish)) +
  rice(dish, { y: -34, rx: 146, ry: 76 }, starchOf(dish)) +
  scatter(dish, { x: 16, y: -40, rx: 92, ry: 48 }, 8);

const cereal = (dish) => bowl(dish, lighter(dish.body, 0.6)) + SWIRL + scatter(dish, IN_BOWL, 14);

const platter = (dish) =>
  plate(dish) +
  oval(0, 18, 146, 86, dish.colour === 'green' ? starchOf(dish) : CRUMB) +
  scatter(dish, ON_PLATE, 19, 1.15);

const skillet = (dish) => pan(darker(dish.body, 0.1)) + scatter(dish, ON_PLATE, 12, 1.25);

const stirFry = (dish) => pan(darker(dish.body, 0.2)) + scatter(dish, ON_PLATE, 22);

const roast = (dish) =>
  ovenDish('#69727b', '#efd9ae') + scatter(dish, { y: -4, rx: 150, ry: 72 }, 15, 1.25);

const bake = (dish) =>
  ovenDish(dish.glaze, dish.body) +
  spread(dish.random, 18, { rx: 150, ry: 78 }, (x, y, index) =>
    oval(x, y, 22, 12, index % 2 ? lighter(dish.body, 0.3) : darker(dish.body, 0.14)),
  ) +
  scatter(dish, { rx: 142, ry: 68 }, 10);

const DUMPLING =
  shadow(0, 8, 36, 18) +
  placed(0, 4, SHAPES.parcel(CRUST, CRUST)) +
  SHAPES.parcel('#fbe7b8', '#cf9f58');

const dumplings = (dish) =>
  plate(dish) +
  oval(0, 14, 188, 118, lit('#3d5570')) +
  spread(dish.random, 7, { y: 10, rx: 116, ry: 66 }, (x, y) => placed(x, y, DUMPLING, 1.8, x / 8));

export const BOWLS_AND_PANS = {
  soup,
  stew,
  curry,
  noodles,
  pasta,
  porridge,
  cereal,
  skillet,
  roast,
  bake,
  dumplings,
  rice: riceBowl,
  stir_fry: stirFry,
  salad: platter,
  steamed: platter,
  grill: platter,
};
