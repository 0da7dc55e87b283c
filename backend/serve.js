import { buildApp } from './app.js';
import { loadCatalogue } from './repository/catalogue.js';
import { readSettings } from './settings.js';

/** Listens until SIGTERM or SIGINT, then finishes the requests in hand. */
export const serve = async ({ variables = process.env, webFolder } = {}) => {
  const { port, host, ...options } = readSettings(variables);
  const app = await buildApp({ catalogue: loadCatalogue(), webFolder, ...options });
  const address = await app.listen({ port, host });
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => app.close());
  console.log(`${webFolder ? 'Meal Planner' : 'The Meal Planner API'} is at ${address}`);
  return app;
};
