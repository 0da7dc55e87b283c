import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const BACKEND = new URL('../../index.js', import.meta.url);

/**
 * Runs a server on a free loopback port. Resolves once it has printed its `address`, or has ended
 * without one. `ended` gives its exit code and all that it printed.
 */
export const startServer = async (variables = {}, script = BACKEND) => {
  const env = { PATH: process.env.PATH, PORT: '0', RATE_LIMIT: '0', ...variables };
  const child = spawn(process.execPath, [fileURLToPath(script)], { env });
  let output = '';
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  const address = await new Promise((resolve) => {
    const collect = (text) => {
      output += text;
      const printed = /http:\S+(?=\n)/.exec(output);
      if (printed) resolve(printed[0]);
    };
    for (const stream of [child.stdout, child.stderr]) stream.on('data', collect);
    ended.then(() => resolve(null));
  });
  const stop = () => {
    child.kill('SIGTERM');
    return ended;
  };
  return { address, pid: child.pid, ended, stop };
};
