import assert from 'node:assert/strict';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { LIMITS } from '../../kitchen/index.js';
import { buildApp } from '../app.js';
import { loadCatalogue } from '../repository/catalogue.js';

const catalogue = loadCatalogue();
const app = await buildApp({
  catalogue,
  timeouts: { headMs: 300, requestMs: 600, silenceMs: 10_000 },
});
await app.listen({ port: 0, host: '127.0.0.1' });
after(() => app.close());

const assertRefusal = ({ statusCode, body }, status, code) => {
  const reply = JSON.parse(body);
  assert.equal(statusCode, status);
  assert.deepEqual(reply, { error: { code, message: reply.error.message } });
  assert.match(reply.error.message, /^.{1,200}$/s);
};

const post = (payload, type = 'application/json') =>
  app.inject({ method: 'POST', url: '/suggestions', payload, headers: { 'content-type': type } });

const sendRaw = async (bytes) => {
  const socket = connect(app.server.address().port, '127.0.0.1');
  socket.write(bytes);
  const [head, body] = (await text(socket)).split('\r\n\r\n');
  return { statusCode: Number(head.split(' ')[1]), body };
};

const postHead = (length) =>
  `POST /suggestions HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nContent-Length: ${length}\r\n\r\n`;

test('a body that is not the JSON asked for is refused', async () => {
  const bodies = [
    '',
    '{"slots"',
    'null',
    '[]',
    '7',
    '{"__proto__":{"page":1}}',
    '['.repeat(100_000),
    `{"ingredients":[],"slots":["lunch"],"${'x'.repeat(9000)}":1}`,
  ];
  for (const body of bodies) assertRefusal(await post(body), 400, 'bad_request');
  for (const type of ['text/plain', 'application/xml']) {
    assertRefusal(await post('{}', type), 415, 'unsupported_type');
  }
});

test('the most foods and the longest query are taken, and one more is not', async () => {
  const code = 'a'.repeat(64);
  const withFoods = (length) =>
    post({
      ingredients: Array(length).fill({ code, quantity: 'plenty', expiry: 'within_2_days' }),
      dislikes: Array(length).fill(code),
      slots: ['lunch'],
    });
  assert.equal((await withFoods(LIMITS.foodsPerRequest)).statusCode, 200);
  assertRefusal(await withFoods(LIMITS.foodsPerRequest + 1), 400, 'bad_request');

  const withQuery = (length) => app.inject({ url: '/search', query: { q: '卵'.repeat(length) } });
  assert.equal((await withQuery(LIMITS.queryLength)).statusCode, 200);
  assertRefusal(await withQuery(LIMITS.queryLength + 1), 400, 'bad_request');
});

test('a search needs one query and a known mode', async () => {
  for (const query of ['', 'q=egg&mode=title', 'q=egg&q=ham', 'q=egg&user=1']) {
    assertRefusal(await app.inject(`/search?${query}`), 400, 'bad_request');
  }
});

test('an unknown route or method is not found', async () => {
  assertRefusal(await app.inject('/recipes'), 404, 'not_found');
  assertRefusal(await app.inject('/suggestions'), 404, 'not_found');
  assertRefusal(await app.inject({ method: 'DELETE', url: '/search' }), 404, 'not_found');
  assertRefusal(await app.inject('/%E0%A4%A'), 400, 'bad_request');
});

test('too large a body is refused before it is sent', async () => {
  assertRefusal(await sendRaw(postHead(50_000_000)), 413, 'too_large');
});

test('broken HTTP, and too long an address or header, are refused in the same shape', async () => {
  const long = 'a'.repeat(17_000);
  assertRefusal(await sendRaw('HELLO\r\n\r\n'), 400, 'bad_request');
  assertRefusal(await sendRaw(`GET /search?q=${long} HTTP/1.1\r\n\r\n`), 431, 'headers_too_large');
  assertRefusal(
    await sendRaw(`GET /health HTTP/1.1\r\nCookie: ${long}\r\n\r\n`),
    431,
    'headers_too_large',
  );
});

test('a client that stalls in its headers or its body times out', async () => {
  const replies = await Promise.all(['GET /health HTTP/1.1\r\n', `${postHead(100)}{`].map(sendRaw));
  for (const reply of replies) assertRefusal(reply, 408, 'timeout');
});

const forwardedStatuses = async (trustProxy) => {
  const limited = await buildApp({ catalogue, rateLimit: 1, trustProxy });
  const statuses = [];
  for (const client of ['192.0.2.1', '192.0.2.2', '192.0.2.1']) {
    const reply = await limited.inject({
      url: '/search?q=',
      headers: { 'x-forwarded-for': client },
    });
    statuses.push(reply.statusCode);
  }
  await limited.close();
  return statuses;
};

test('the rate limit is shared by the calls, says when to return, and spares /health', async (t) => {
  const limited = await buildApp({ catalogue, rateLimit: 1 });
  t.after(() => limited.close());
  assert.equal((await limited.inject('/search?q=')).statusCode, 200);
  const refused = await limited.inject({ method: 'POST', url: '/suggestions', payload: {} });
  assertRefusal(refused, 429, 'rate_limited');
  assert.ok(refused.headers['retry-after'] > 0 && refused.headers['retry-after'] <= 60);
  assert.equal((await limited.inject('/health')).statusCode, 200);
});

test('a forwarded address counts only when it comes from a trusted proxy', async () => {
  assert.deepEqual(await forwardedStatuses(undefined), [200, 429, 429]);
  assert.deepEqual(await forwardedStatuses(['10.0.0.0/8']), [200, 429, 429]);
  assert.deepEqual(await forwardedStatuses(['loopback']), [200, 200, 429]);
});

test('a fault of ours is a 500 that neither says nor logs what was asked', async (t) => {
  const logged = t.mock.method(console, 'error', () => {});
  const faulty = await buildApp({ catalogue });
  t.after(() => faulty.close());
  faulty.get('/fault', ({ query }) => {
    throw new Error(query.q);
  });
  const reply = await faulty.inject('/fault?q=durian');
  assertRefusal(reply, 500, 'internal');
  assert.equal(logged.mock.callCount(), 1);
  assert.doesNotMatch(reply.body + logged.mock.calls[0].arguments.join(), /durian/);
});
