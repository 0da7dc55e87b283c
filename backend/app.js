import cors from '@fastify/cors';
import limitRate from '@fastify/rate-limit';
import fastify from 'fastify';
import { sendConnectionError, sendError, sendNotFound } from './controller/errors.js';
import { receiptsRoute } from './controller/receipts.js';
import { picturesRoute } from './controller/pictures.js';
import { searchRoute } from './controller/search.js';
import { suggestionsRoute } from './controller/suggestions.js';
import { webAppRoutes } from './controller/webApp.js';

const BODY_BYTES = 256 * 1024;
const HEAD_BYTES = 16 * 1024;
const PREFLIGHT_SECONDS = 7200;
// A whole request may take a minute, since it may be a receipt's photo on a slow network.
const TIMEOUTS = { headMs: 10_000, requestMs: 60_000, silenceMs: 120_000 };

const serverOptions = ({ headMs, requestMs, silenceMs }) => ({
  bodyLimit: BODY_BYTES,
  requestTimeout: requestMs,
  connectionTimeout: silenceMs,
  http: {
    maxHeaderSize: HEAD_BYTES,
    headersTimeout: headMs,
    connectionsCheckingInterval: headMs / 10,
  },
  // A request that arrives on an open connection during shutdown is answered like any other.
  return503OnClosing: false,
  // Requests are checked with zod, and loading Fastify's own compilers would slow the start.
  schemaController: { compilersFactory: { buildValidator: () => {}, buildSerializer: () => {} } },
  frameworkErrors: sendError,
  clientErrorHandler: sendConnectionError,
});

/** The API, and the web app too when `webFolder` is given. It logs no request. */
export const buildApp = async ({
  catalogue,
  rateLimit = 0,
  trustProxy = false,
  webFolder,
  timeouts = TIMEOUTS,
}) => {
  const app = fastify({ ...serverOptions(timeouts), trustProxy });
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(sendError).setNotFoundHandler(sendNotFound);
  await app.register(cors, {
    methods: ['GET', 'POST'],
    exposedHeaders: ['Retry-After'],
    maxAge: PREFLIGHT_SECONDS,
  });

  app.get('/health', () => ({ status: 'ok' }));
  await app.register(picturesRoute, { catalogue });
  if (webFolder) await app.register(webAppRoutes, { folder: webFolder });

  await app.register(async (api) => {
    if (rateLimit > 0) await api.register(limitRate, { max: rateLimit, timeWindow: '1 minute' });
    await api.register(suggestionsRoute, { catalogue });
    await api.register(searchRoute, { catalogue });
    await api.register(receiptsRoute);
  });
  return app;
};
