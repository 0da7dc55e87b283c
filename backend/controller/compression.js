import { constants, gzipSync } from 'node:zlib';
import { sendJson } from './recipeJson.js';

const WORTH_COMPRESSING = 2048;
const TAKES_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/i;

/** Sends JSON bytes, gzipped if they are many and the client takes that. */
export const sendCompressed = (request, reply, json) => {
  reply.header('vary', 'Accept-Language, Accept-Encoding');
  if (json.length < WORTH_COMPRESSING || !TAKES_GZIP.test(request.headers['accept-encoding'])) {
    return sendJson(reply, json);
  }
  // On this thread: in the pool, a rush of searches would hold all their replies in memory at once.
  const zipped = gzipSync(json, { level: constants.Z_BEST_SPEED });
  return sendJson(reply.header('content-encoding', 'gzip'), zipped);
};
