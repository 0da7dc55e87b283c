import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import { sendJson } from './recipeJson.js';

const WORTH_COMPRESSING = 2048;
const TAKES_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/i;
const compress = promisify(gzip);

/** Sends JSON bytes, gzipped off the main thread if they are many and the client takes that. */
export const sendCompressed = async (request, reply, json) => {
  reply.header('vary', 'Accept-Language, Accept-Encoding');
  if (json.length < WORTH_COMPRESSING || !TAKES_GZIP.test(request.headers['accept-encoding'])) {
    return sendJson(reply, json);
  }
  // Room for the whole output, so that it takes one trip to the thread pool.
  const zipped = await compress(json, { level: constants.Z_BEST_SPEED, chunkSize: json.length });
  return sendJson(reply.header('content-encoding', 'gzip'), zipped);
};
