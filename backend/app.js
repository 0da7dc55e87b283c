import cors from '@fastify/cors';
import limitRate from '@fastify/rate-limit';
import fastify from 'fastify';
import { sendError, sendNotFound } from './controller/errors.js';
import { searchRoute } from './controller/search.js';
import { suggestionsRoute } from './controller/suggestions.js';
import { webAppRoutes } from './controller/webApp.js';

const BODY_BYTES = 256 * 1024;

/** The API, and the web app too when `webFolder` is given. It logs no request. */
export const buildApp = async ({ catalogue, rateLimit = 0, trustProxy = false, webFolder }) => {
  const app = fastify({ bodyLimit: BODY_BYTES, trustProxy, frameworkErrors: sendError });
  app.setErrorHandler(sendError).setNotFoundHandler(sendNotFound);
  await app.register(cors, { methods: ['GET', 'POST'] });

  app.get('/health', () => ({ status: 'ok' }));
  if (webFolder) await app.register(webAppRoutes, { folder: webFolder });

  await app.register(async (api) => {
    if (rateLimit > 0) await api.register(limitRate, { max: rateLimit, timeWindow: '1 minute' });
    await api.register(suggestionsRoute, { catalogue });
    await api.register(searchRoute, { catalogue });
  });
  return app;
};
