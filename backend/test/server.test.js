import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { createServer } from 'node:net';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { readSettings } from '../settings.js';
import { startServer } from './support/serverProcess.js';

const headers = { 'content-type': 'application/json' };
const BODY = JSON.stringify({
  ingredients: [{ code: 'spinach', quantity: 'plenty', expiry: 'within_2_days' }],
  slots: ['breakfast', 'dinner'],
});
const post = (address, body) => fetch(`${address}/suggestions`, { method: 'POST', headers, body });

test('settings have defaults, and an empty variable is unset', () => {
  const defaults = { port: 4100, host: '127.0.0.1', rateLimit: 600, trustProxy: undefined };
  assert.deepEqual(readSettings({}), defaults);
  assert.deepEqual(
    readSettings({ PORT: '', HOST: '', RATE_LIMIT: ' ', TRUST_PROXY: '' }),
    defaults,
  );
  assert.deepEqual(readSettings({ TRUST_PROXY: '10.0.0.0/8, loopback' }).trustProxy, [
    '10.0.0.0/8',
    'loopback',
  ]);
});

test('a bad setting is named', () => {
  const bad = {
    PORT: ['abc', '-1', '70000', '80.5'],
    RATE_LIMIT: ['many', '-5'],
    TRUST_PROXY: ['true', '10.0.0'],
  };
  for (const [name, values] of Object.entries(bad)) {
    for (const value of values) {
      assert.throws(() => readSettings({ [name]: value }), {
        message: new RegExp(`^${name} must .*$`),
      });
    }
  }
});

test('a bad setting or a busy port ends the process with one line', async (t) => {
  const squatter = createServer().listen(0, '127.0.0.1');
  t.after(() => squatter.close());
  await once(squatter, 'listening');
  const busy = String(squatter.address().port);
  for (const [PORT, reason] of [
    ['abc', 'PORT must'],
    [busy, `Port ${busy} is in use`],
  ]) {
    const { code, output } = await (await startServer({ PORT })).ended;
    assert.equal(code, 1);
    assert.match(output, new RegExp(`^Meal Planner could not start: ${reason}.*\n$`));
  }
});

test('two instances agree, and print nothing of a request', async (t) => {
  const servers = await Promise.all([startServer(), startServer({ TZ: 'Asia/Tokyo' })]);
  t.after(() => Promise.all(servers.map(({ stop }) => stop())));
  const calls = [
    (address) => post(address, BODY),
    (address) => post(address, '{"ingredients":[],"slots":["lunch"],"page":1}'),
    (address) => post(address, '{"private'),
    (address) => fetch(`${address}/search?q=leek`),
    (address) => fetch(`${address}/private`),
  ];
  for (const call of calls) {
    const [one, other] = await Promise.all(
      servers.map(async ({ address }) => (await call(address)).text()),
    );
    assert.equal(one, other);
  }
  const [{ address, stop }] = servers;
  assert.deepEqual(await stop(), { code: 0, output: `The Meal Planner API is at ${address}\n` });
});

test(
  'SIGTERM lets a request in hand finish, then ends though the client stays',
  { timeout: 20_000 },
  async (t) => {
    const { address, stop } = await startServer();
    const agent = new Agent({ keepAlive: true });
    t.after(() => agent.destroy());
    const call = request(`${address}/suggestions`, {
      method: 'POST',
      agent,
      headers: { ...headers, expect: '100-continue' },
    });
    call.flushHeaders();
    await once(call, 'continue');

    const ended = stop();
    const isListening = () =>
      fetch(`${address}/health`).then(
        () => true,
        () => false,
      );
    while (await isListening()) await pause(20);
    const [reply] = await once(call.end(BODY), 'response');
    assert.equal((await json(reply)).slots.dinner.length, 6);
    assert.equal((await ended).code, 0);
  },
);
