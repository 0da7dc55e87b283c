import { createPictures } from '../handler/picture/render.js';

const THIRTY_DAYS = 30 * 24 * 60 * 60;

export const picturesRoute = async (app, { catalogue }) => {
  const pictureOf = createPictures(catalogue);

  app.get('/pictures/:id.webp', async (request, reply) => {
    const { bytes, etag } = await pictureOf(request.params.id);
    reply.headers({ etag, 'cache-control': `public, max-age=${THIRTY_DAYS}` });
    if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
    return reply.type('image/webp').send(bytes);
  });
};
