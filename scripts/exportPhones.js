// Bundles for iOS and Android, which catches imports that only the web accepts.
import { runExpo } from './expo.js';

await runExpo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--no-bytecode',
  '--output-dir',
  'dist-phones',
]);
