import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startProduct } from './product.js';

const product = await startProduct();
after(product.stop);

/** A test on a fresh install. It also fails if the page throws, or asks any other host for anything. */
export const browserTest = (name, run, contextOptions) =>
  test(name, async () => {
    const page = await product.newPage(contextOptions);
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.context().on('request', (request) => {
      if (/^https?:/.test(request.url()) && !request.url().startsWith(product.origin))
        faults.push(request.url());
    });
    try {
      await run(page);
      assert.deepEqual(faults, []);
    } finally {
      await page.context().close();
    }
  });
