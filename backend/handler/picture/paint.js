const blend = (colour, target, share) => {
  const channels = [1, 3, 5].map((at, index) =>
    Math.round(parseInt(colour.slice(at, at + 2), 16) * (1 - share) + target[index] * share),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
};

export const lighter = (colour, share) => blend(colour, [255, 253, 240], share);
export const darker = (colour, share) => blend(colour, [84, 36, 20], share);

/** A fill that makes a shape look rounded. `toSvg` defines the gradients that were used. */
export const lit = (colour) => `url(#lit${colour.slice(1)})`;

export const oval = (x, y, rx, ry, fill) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const slab = (x, y, width, height, corner, fill) =>
  `<rect x="${x - width / 2}" y="${y - height / 2}" width="${width}" height="${height}" rx="${corner}" fill="${fill}"/>`;

export const shape = (path, fill) => `<path d="${path}" fill="${fill}"/>`;

export const line = (path, colour, width, opacity = 1) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const placed = (x, y, drawing, scale = 1, turn = 0) =>
  `<g transform="translate(${x} ${y}) scale(${scale}) rotate(${turn})">${drawing}</g>`;

export const shadow = (x, y, rx, ry) => oval(x, y, rx, ry, 'url(#shadow)');

export const repeat = (count, draw) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const gradient = (hex) => `<radialGradient id="lit${hex}" cx=".6" cy=".28" r=".85">
  <stop stop-color="${lighter(`#${hex}`, 0.26)}"/><stop offset=".55" stop-color="#${hex}"/>
  <stop offset="1" stop-color="${darker(`#${hex}`, 0.2)}"/></radialGradient>`;

const SHADOW = `<radialGradient id="shadow"><stop offset=".55" stop-color="#3a2410" stop-opacity=".22"/>
  <stop offset="1" stop-color="#3a2410" stop-opacity="0"/></radialGradient>`;

/** A square document with its origin at the centre. */
export const toSvg = (drawing, size) => {
  const gradients = [...new Set(drawing.match(/(?<=#lit)\w{6}/g))].map(gradient).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    ${SHADOW}${gradients}${placed(size / 2, size / 2, drawing)}</svg>`;
};
