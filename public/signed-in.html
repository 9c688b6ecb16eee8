<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <meta name="referrer" content="no-referrer" />
  <title>Signing in</title>
  <p>You can close this window and return to the logbook.</p>
  <script>
    // The message that expo-auth-session waits for. The app itself cannot open in a second window.
    const state = new URLSearchParams(location.hash.slice(1)).get('state');
    window.opener?.postMessage({ url: location.href, expoSender: state }, location.origin);
  </script>
</html>
