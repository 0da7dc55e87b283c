import { STATUS_CODES } from 'node:http';
import { ZodError } from 'zod';
import { Refusal } from '../handler/Refusal.js';

const LONGEST_MESSAGE = 200;
const CODES = {
  404: 'not_found',
  408: 'timeout',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'rate_limited',
  431: 'headers_too_large',
};
const STATUS_OF_FAULT = { ERR_HTTP_REQUEST_TIMEOUT: 408, HPE_HEADER_OVERFLOW: 431 };

const refusalWith = (status, message) =>
  new Refusal(status, CODES[status] ?? 'bad_request', message);

// A message may quote a field's name, which can be as long as the body.
const bodyOf = ({ code, message }) => ({
  error: { code, message: message.slice(0, LONGEST_MESSAGE) },
});

const refusalOf = (error) => {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) {
    const [{ path, message }] = error.issues;
    return refusalWith(400, `${path.join('.') || 'request'}: ${message}`);
  }
  if (error.statusCode < 500) return refusalWith(error.statusCode, error.message);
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
  const refusal = refusalOf(error);
  reply.code(refusal.statusCode).send(bodyOf(refusal));
};

export const sendNotFound = (request, reply) =>
  sendError(refusalWith(404, 'There is nothing at this address.'), request, reply);

/** Answers what never became a request: broken HTTP, too long a head, or too slow a client. */
export const sendConnectionError = (error, socket) => {
  const status = STATUS_OF_FAULT[error.code] ?? 400;
  const body = JSON.stringify(bodyOf(refusalWith(status, STATUS_CODES[status])));
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Content-Type: application/json; charset=utf-8',
    `Content-Length: ${body.length}`,
    'Connection: close',
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
};
