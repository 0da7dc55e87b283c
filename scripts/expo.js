import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const CLIENT = fileURLToPath(new URL('../client/', import.meta.url));

/** Runs Expo's command line in the client, with its telemetry and its calls home turned off. */
export const runExpo = async (args, variables = {}) => {
  const cli = createRequire(CLIENT).resolve('expo/bin/cli');
  const env = { EXPO_OFFLINE: '1', ...process.env, EXPO_NO_TELEMETRY: '1', ...variables };
  const [code] = await once(
    spawn(process.execPath, [cli, ...args], { cwd: CLIENT, env, stdio: 'inherit' }),
    'exit',
  );
  if (code) throw new Error(`expo ${args[0]} failed`);
};
