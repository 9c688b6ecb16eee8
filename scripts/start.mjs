// Runs Expo's development server. The browser keeps one logbook per address, so the port is fixed.
import { createRequire } from 'node:module';

const port = process.env.PORT ?? '8081';
process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';
if (!process.stdout.isTTY) process.env.EXPO_UNSTABLE_HEADLESS ??= '1';

console.log(`Open the logbook at http://localhost:${port}`);
process.argv.splice(2, 0, 'start', '--port', port);
createRequire(import.meta.url)('expo/bin/cli');
