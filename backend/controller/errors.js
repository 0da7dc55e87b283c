import { ZodError } from 'zod';
import { Refusal } from '../handler/Refusal.js';

const CODES = { 404: 'not_found', 413: 'too_large', 415: 'unsupported_type', 429: 'rate_limited' };

const refusalOf = (error) => {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) {
    const [{ path, message }] = error.issues;
    return new Refusal(400, 'bad_request', `${path.join('.') || 'request'}: ${message}`);
  }
  if (error.statusCode < 500) {
    return new Refusal(error.statusCode, CODES[error.statusCode] ?? 'bad_request', error.message);
  }
  // Only the frames: a message may quote the request.
  console.error(
    error.name,
    error.stack
      ?.split('\n')
      .filter((line) => /^\s+at /.test(line))
      .join('\n'),
  );
  return new Refusal(500, 'internal', 'The server could not answer.');
};

export const sendError = (error, request, reply) => {
  const { statusCode, code, message } = refusalOf(error);
  reply.code(statusCode).send({ error: { code, message } });
};

export const sendNotFound = (request, reply) =>
  sendError(new Refusal(404, 'not_found', 'There is nothing at this address.'), request, reply);
