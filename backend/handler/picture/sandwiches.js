import { drawMorsel, isSmall } from './morsels.js';
import { CRUMB, CRUST, FRIED } from './palette.js';
import { darker, line, lit, oval, placed, repeat, shadow, shape, slab } from './paint.js';
import { plate } from './vessels.js';

/** The first foods as level layers, the main one lowest. A shredded or minced food is a slab. */
const layers = ({ morsels, body }, width, y) =>
  slab(0, y - 14, width - 16, 52, 18, lit(body)) +
  morsels
    .filter(({ form }) => form !== 'fleck')
    .slice(0, 3)
    .map((morsel, level) => {
      if (isSmall(morsel) || morsel.form === 'crumbs') {
        return slab(
          0,
          y - level * 20,
          width,
          isSmall(morsel) ? 18 : 38,
          14,
          lit(morsel.colours[0]),
        );
      }
      const count = Math.round(width / 56);
      const piece = `<g transform="scale(1.4 .85)">${drawMorsel(morsel)}</g>`;
      return repeat(count, (index) =>
        placed((index - (count - 1) / 2) * 54, y - level * 20, piece, 1, index % 2 ? 7 : -7),
      );
    })
    .join('');

const bun = (dish, top) =>
  slab(0, 66, 276, 60, 30, lit(CRUST)) + layers(dish, 284, 32) + placed(0, -4, top);

const FRANKFURTER = { form: 'crumbs', colours: ['#c25a3a'] };
const DOME = shape('M-142-26C-148-150 148-150 142-26Q142-8 0-8T-142-26', lit(FRIED));
const ROUND = slab(0, -44, 280, 72, 34, lit(FRIED));
const BAGEL = DOME + oval(0, -88, 44, 15, CRUST) + oval(0, -85, 30, 9, darker(CRUST, 0.5));
const CROISSANT = [-2, 2, -1, 1, 0]
  .map((at) =>
    placed(at * 56, at * at * 9 - 58, oval(0, 0, 46, 58 - at * at * 5, lit(FRIED)), 1, at * 16),
  )
  .join('');

const long = (dish, scores) =>
  placed(
    0,
    0,
    slab(0, 56, 392, 56, 28, lit(CRUST)) +
      layers(dish, 372, 24) +
      shape('M-200-28C-196-104 196-104 200-28Q198-14 0-16T-200-28', lit(FRIED)) +
      repeat(scores, (index) => line(`M${index * 72 - 128}-44l42-22`, CRUMB, 11, 0.9)),
    1,
    -11,
  );

const sliced = (dish) => {
  const isToasted = dish.isNamed(/grilled|melt|toa?st|croque|reuben/);
  const crumb = dish.has('rye_bread') ? '#b98a58' : isToasted ? '#f3c468' : '#fdf0cf';
  const slice = (y) =>
    slab(0, y + 11, 300, 26, 8, darker(CRUST, 0.15)) +
    slab(0, y + 10, 286, 20, 5, '#fdf0cf') +
    line(`M-144 ${y - 4}L0 ${y - 92}L144 ${y - 4}Z`, CRUST, 12) +
    shape(`M-138 ${y + 2}L0 ${y - 86}L138 ${y + 2}Z`, lit(crumb));
  const marks = isToasted ? line('M-66-58l26 12M-32-80l66 34M0-100l96 52', CRUST, 7, 0.7) : '';
  const half = shadow(0, 66, 180, 34) + slice(40) + layers(dish, 290, 26) + slice(-40) + marks;
  return placed(58, -20, half, 0.8, 7) + placed(-22, 44, half, 0.92, -4);
};

const pocket = (dish) =>
  oval(0, -30, 150, 52, CRUST) +
  layers(dish, 270, -22) +
  shape('M-152-28Q0 14 152-28C150 150-150 150-152-28', lit(CRUMB)) +
  line('M-70 36l18 8M10 66l20-2M64 30l16-8M-16 26h14', CRUST, 8, 0.45);

const breadOf = (dish) => {
  if (dish.has('pita', 'arepa_flour')) return pocket(dish);
  if (dish.has('hot_dog')) return long({ ...dish, morsels: [FRANKFURTER] }, 0);
  if (dish.has('baguette', 'ciabatta', 'hot_dog_bun') || dish.isNamed(/-sub$/))
    return long(dish, 4);
  if (dish.has('bagel')) return bun(dish, BAGEL);
  if (dish.has('croissant')) return bun(dish, CROISSANT);
  if (dish.has('english_muffin')) return bun(dish, ROUND);
  return dish.has('burger_bun', 'bread_roll') ? bun(dish, DOME) : sliced(dish);
};

export const sandwich = (dish) => plate(dish) + shadow(0, 76, 170, 44) + breadOf(dish);
