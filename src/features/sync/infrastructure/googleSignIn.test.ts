import { createHash } from 'node:crypto';

import { Platform } from 'react-native';

import appConfig from '../../../../app.config';
import { APP_RETURN_URL } from '../domain/protocol';
import { googleSignIn } from './googleSignIn';

// expo-auth-session runs for real, over a stand-in for the browser that it opens.
const browser = jest.requireActual(
  require.resolve('expo-web-browser', { paths: [require.resolve('expo-auth-session')] }),
);

// The real one needs a built app's manifest.
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  makeRedirectUri: () => 'https://site.invalid/signed-in.html',
}));

const settings = {
  serverUrl: 'https://server.invalid',
  clientId: 'client',
  authorizationEndpoint: 'https://provider.invalid/authorize',
  tokenEndpoint: 'https://provider.invalid/token',
};
const sha256 = (text, encoding) => createHash('sha256').update(text).digest(encoding);
let asked;

function signInOn(system, answer) {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(browser, 'openAuthSessionAsync').mockImplementation(async (url, returnUrl) => {
    asked = Object.fromEntries(new URL(url).searchParams);
    if (!answer) return { type: 'cancel' };
    return { type: 'success', url: `${returnUrl}${answer.replace('STATE', asked.state)}` };
  });
  return googleSignIn(settings);
}

afterEach(() => jest.restoreAllMocks());

test('the return address uses the app’s own scheme', () => {
  expect(APP_RETURN_URL).toBe(`${appConfig.scheme}:/oauthredirect`);
});

test('Android is answered through the server, and the secret never enters the browser', async () => {
  const { idToken, secret } = await signInOn('android', '#state=STATE&id_token=from-google');
  expect(idToken).toBe('from-google');
  expect(asked).toMatchObject({
    redirect_uri: 'https://server.invalid/auth/google/return',
    response_type: 'id_token',
    nonce: sha256(secret, 'hex'),
  });
  expect(JSON.stringify(asked)).not.toContain(secret);
  expect(browser.openAuthSessionAsync.mock.lastCall[1]).toBe(APP_RETURN_URL);
});

test('iOS exchanges a code with its PKCE verifier', async () => {
  const tokens = { access_token: 'unused', id_token: 'from-google' };
  const fetch = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ headers: new Map(), json: async () => tokens });
  const { idToken, secret } = await signInOn('ios', '?state=STATE&code=the-code');
  const [url, { body }] = fetch.mock.lastCall;
  const { code, code_verifier } = Object.fromEntries(new URLSearchParams(body));
  expect([idToken, url, code]).toEqual(['from-google', settings.tokenEndpoint, 'the-code']);
  expect(asked).toMatchObject({
    redirect_uri: APP_RETURN_URL,
    code_challenge: sha256(code_verifier, 'base64url'),
    nonce: sha256(secret, 'hex'),
  });
});

test('closing the browser or saying no is no error; an answer to another request is', async () => {
  expect(await signInOn('android')).toBeUndefined();
  expect(await signInOn('android', '#state=STATE&error=access_denied')).toBeUndefined();
  await expect(signInOn('android', '#state=other&id_token=x')).rejects.toThrow('did not finish');
});

test('a sign-in window that the browser blocks is explained', async () => {
  jest.replaceProperty(Platform, 'OS', 'web');
  jest
    .spyOn(browser, 'openAuthSessionAsync')
    .mockRejectedValue({ code: 'ERR_WEB_BROWSER_BLOCKED' });
  await expect(googleSignIn(settings)).rejects.toThrow('Allow pop-ups');
});
