import { createHash } from 'node:crypto';

import { APP_RETURN_URL } from '@/features/sync/domain/protocol';

// Google's answer is in the fragment, which a browser never sends, so the server does not see it.
const SCRIPT = `
  const link = document.querySelector('a');
  link.href += location.hash;
  link.click();`;

const scriptHash = createHash('sha256').update(SCRIPT).digest('base64');

/** Hands a sign-in to the Android app. The link is for browsers that open an app only on a tap. */
export const RELAY_PAGE = {
  headers: {
    'content-type': 'text/html; charset=utf-8',
    'content-security-policy': `default-src 'none'; script-src 'sha256-${scriptHash}'; frame-ancestors 'none'`,
    'referrer-policy': 'no-referrer',
  },
  html: `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Signing in</title>
<h1><a href="${APP_RETURN_URL}">Return to the logbook</a></h1>
<script>${SCRIPT}</script>
</html>`,
};
