const BULLET =
  /^(?:\s|[-–—*•·・●○◯◎■□▪☐☑✓✔★☆◆◇※>+①-⑳]|\[[ xX]?\]|[(（]?[\d０-９]{1,2}(?:[)）、]|[.．](?![\d０-９])))+/;
const EDGES = /^[\s,，、:：;=…・/.\-–—]+|[\s,，、:：;=…・/\-–—]+$/g;
const LINK = /^(?:(?:of|de|du|des)\s+|d['’]|[の的])/i;
const ABOUT =
  /(?:(?:^|(?<=[\s(]))(?:about|approx\.?|environ|aprox\.?|unos|unas|qty:?|qté ?:?|약|of|de)|大约|[約约~])\s*$/i;
const TRAILING = /^\s?(?:分|ほど|くらい|程度|左右|정도|environ|aprox\.?)(?=$|[\s)）])/;

/** A line without the bullet or number that a list gave it. */
export const dropBullet = (line) => line.replace(BULLET, '').trim();

/** What stands before and after an amount, less the words that go with it: "about", "くらい". */
export const beforeAmount = (line, { start }) => line.slice(0, start).replace(ABOUT, '');
export const afterAmount = (line, { end }) => line.slice(end).replace(TRAILING, '');

const cut = (line, span) => {
  const [before, after] = [beforeAmount(line, span), afterAmount(line, span)];
  return before.trim() ? `${before} ${after}` : after.trim().replace(LINK, '');
};

/** A line without some stretches of it, each a `{ start, end }`, and without what they leave over. */
export const without = (line, spans) =>
  spans.length === 0
    ? line
    : spans
        .reduceRight(cut, line)
        .replace(/[(（[][\s,/]*[)）\]]/g, '')
        .replace(/\s+/g, ' ')
        .replace(/ ?,? ?([,)])/g, '$1')
        .replace(/\([ ,]+/g, '(')
        .replace(EDGES, '');
