// The backend on the local network, and Expo's dev server. The app finds the backend on the same host.
import { serve } from '../backend/serve.js';
import { runExpo } from './expo.js';

const app = await serve({ variables: { HOST: '0.0.0.0', ...process.env } });
try {
  await runExpo(['start', ...process.argv.slice(2)], {
    EXPO_PUBLIC_API_PORT: String(app.server.address().port),
    // The dev server downloads a desktop debugger, even offline. With no terminal nobody can open it.
    ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
  });
} finally {
  await app.close();
}
