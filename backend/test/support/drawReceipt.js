import sharp from 'sharp';

const WIDTH = 640;
const MARGIN = 40;
const ROW_HEIGHT = 42;

const textAt = (x, y, anchor, text) =>
  `<text x="${x}" y="${y}" text-anchor="${anchor}">${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</text>`;

/** A receipt as a PNG. A line is a string or `[name, price]`; `degrees` turns the paper. */
export const drawReceipt = (lines, { degrees = 0 } = {}) => {
  const rows = lines.map((line, at) => {
    const [name, price = ''] = [line].flat();
    const y = MARGIN + (at + 1) * ROW_HEIGHT;
    return textAt(MARGIN, y, 'start', name) + textAt(WIDTH - MARGIN, y, 'end', price);
  });
  const height = 2 * MARGIN + (lines.length + 1) * ROW_HEIGHT;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${height}" font-family="sans-serif" font-size="26"><rect width="100%" height="100%" fill="white"/>${rows.join('')}</svg>`;
  return sharp(Buffer.from(svg)).rotate(degrees, { background: '#777' }).png().toBuffer();
};
