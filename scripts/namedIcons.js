import { readFileSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SOURCE = new URL('../client/src/', import.meta.url);

export const FULL_FONT = require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`);

/** The code point of each Ionicons name that stands in quotes anywhere in the app's code. */
export const findNamedIcons = () => {
  const quoted = new Set(
    readdirSync(SOURCE, { recursive: true })
      .filter((file) => file.endsWith('.js'))
      .flatMap((file) =>
        readFileSync(new URL(file, SOURCE), 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g),
      ),
  );
  const glyphs = Object.entries(require(`${VENDOR}/glyphmaps/Ionicons.json`));
  return Object.fromEntries(glyphs.filter(([name]) => quoted.has(name)));
};
