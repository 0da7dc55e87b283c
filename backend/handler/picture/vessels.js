import { darker, lighter, line, lit, oval, shadow, shape, slab } from './paint.js';

const CHINA = '#fdfcf8';
const IRON = '#3f464e';

/** Where food lies on a plate or in a pan. */
export const ON_PLATE = { y: 8, rx: 128, ry: 72 };

export const plate = ({ glaze }) =>
  shadow(-4, 44, 228, 138) +
  oval(0, 24, 206, 134, darker(glaze, 0.15)) +
  oval(0, 14, 208, 134, lit(glaze)) +
  oval(0, 13, 196, 124, CHINA) +
  oval(0, 16, 166, 102, '#f1eee6');

export const board = () =>
  shadow(-4, 60, 236, 116) +
  slab(0, 44, 404, 212, 56, '#a9713f') +
  slab(0, 32, 404, 212, 56, lit('#d5a066'));

/** Its filling is an oval around (0, -36). */
export const bowl = ({ glaze }, filling) =>
  shadow(-6, 130, 170, 44) +
  oval(0, 138, 78, 22, darker(glaze, 0.25)) +
  shape('M-192-42C-190 84-104 148 0 148S190 84 192-42Z', lit(glaze)) +
  line('M156 54Q136 94 96 112', CHINA, 8, 0.35) +
  oval(0, -42, 192, 114, CHINA) +
  oval(0, -42, 181, 104, '#e9e3d6') +
  oval(0, -35, 172, 96, darker(filling, 0.12)) +
  oval(0, -33, 167, 92, lit(filling));

export const pot = (dish, filling) =>
  line('M-180-34q-50 16-4 52M180-34q50 16 4 52', darker(dish.glaze, 0.2), 17) +
  shadow(-6, 100, 206, 72) +
  shape('M-190-42-180 62C-160 180 160 180 180 62L190-42Z', lit(dish.glaze)) +
  oval(0, -42, 192, 114, lighter(dish.glaze, 0.4)) +
  oval(0, -42, 179, 103, darker(dish.glaze, 0.3)) +
  oval(0, -34, 172, 95, lit(filling));

export const pan = (filling) =>
  shadow(-4, 52, 216, 124) +
  line('M-150-50-232-118', IRON, 22) +
  line('M-196-88-240-125', '#b97c46', 32) +
  oval(0, 34, 186, 122, '#2c3137') +
  oval(0, 8, 198, 128, '#69727b') +
  oval(0, 8, 188, 119, lit(IRON)) +
  oval(0, 17, 166, 101, lit(filling));

export const ovenDish = (glaze, filling) =>
  shadow(-4, 70, 240, 104) +
  slab(0, -4, 448, 84, 26, darker(glaze, 0.12)) +
  slab(0, 32, 384, 224, 52, lit(glaze)) +
  slab(0, -4, 396, 236, 52, lighter(glaze, 0.35)) +
  slab(0, -4, 368, 208, 40, darker(filling, 0.3)) +
  slab(0, -1, 358, 198, 38, lit(filling));
