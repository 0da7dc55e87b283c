import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The path of a Chromium: the one in CHROMIUM, one on PATH, or Playwright's own. */
export const findBrowser = () =>
  [
    process.env.CHROMIUM,
    ...process.env.PATH.split(delimiter).flatMap((folder) =>
      NAMES.map((name) => join(folder, name)),
    ),
    chromium.executablePath(),
  ].find((path) => path && existsSync(path));
