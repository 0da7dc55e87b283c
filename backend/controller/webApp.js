// Expo puts a hash of the content in every name but the page's own.
const cacheFor = (path) =>
  /index\.html/.test(path) ? 'no-cache' : 'public, max-age=31536000, immutable';

export const webAppRoutes = async (app, { folder }) => {
  // Imported here, so that the API alone starts without it.
  await app.register(import('@fastify/static'), {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) => response.setHeader('cache-control', cacheFor(path)),
  });
};
