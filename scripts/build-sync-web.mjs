// The web build for the sync tests. They swap these placeholders for their servers' loopback ports.
import { execSync } from 'node:child_process';

execSync('npx expo export --platform web --output-dir dist-sync', {
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_PUBLIC_SYNC_URL: 'http://server.invalid',
    EXPO_PUBLIC_GOOGLE_AUTH_URL: 'http://provider.invalid/authorize',
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'test-client',
  },
});
