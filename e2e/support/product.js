import { chromium } from 'playwright-core';
import { buildApp } from '../../backend/app.js';
import { loadCatalogue } from '../../backend/repository/catalogue.js';
import { WEB_FOLDER } from '../../scripts/webBuild.js';
import { findBrowser } from './findBrowser.js';

const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'Europe/Paris',
};
const PATIENCE_MS = 20_000;

/** The real backend and web build on loopback, and a browser. `newPage` gives a fresh install. */
export const startProduct = async () => {
  const app = await buildApp({ catalogue: loadCatalogue(), webFolder: WEB_FOLDER });
  const origin = await app.listen({ port: 0, host: '127.0.0.1' });
  const browser = await chromium.launch({ executablePath: findBrowser() });

  const newPage = async (options) => {
    const context = await browser.newContext({ ...PHONE, baseURL: origin, ...options });
    context.setDefaultTimeout(PATIENCE_MS);
    return context.newPage();
  };
  const stop = async () => {
    await browser.close();
    await app.close();
  };
  return { origin, newPage, stop };
};
