import {
  AuthRequest,
  exchangeCodeAsync,
  makeRedirectUri,
  Prompt,
  ResponseType,
  type AuthRequestConfig,
  type AuthSessionResult,
} from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { Refusal } from '@/shared/utils/errors';

import { APP_RETURN_URL, RELAY_PATH, type GoogleProof } from '../domain/protocol';
import type { SyncSettings } from './settings';

type Common = Omit<AuthRequestConfig, 'redirectUri'>;
/** Gives Google's ID token, or undefined when the person cancels. */
type Flow = (common: Common, settings: SyncSettings) => Promise<string | undefined>;

const FAILED = 'Google did not finish the sign-in. Try again.';
const POP_UP_BLOCKED =
  'The browser blocked the sign-in window. Allow pop-ups for this page, then try again.';
const DIRECT_TOKEN = { responseType: ResponseType.IdToken, usePKCE: false };

function answerOf(result: AuthSessionResult, name: string): string | undefined {
  if (!('params' in result) || result.params.error === 'access_denied') return undefined;
  if (result.type === 'error' || !result.params[name]) throw new Refusal(FAILED);
  return result.params[name];
}

const withCodeExchange: Flow = async (common, settings) => {
  const request = new AuthRequest({ ...common, redirectUri: APP_RETURN_URL });
  const code = answerOf(await request.promptAsync(settings), 'code');
  if (!code) return undefined;
  const { clientId, redirectUri, codeVerifier = '' } = request;
  const exchange = { clientId, redirectUri, code, extraParams: { code_verifier: codeVerifier } };
  const tokens = await exchangeCodeAsync(exchange, settings).catch(() => undefined);
  if (!tokens?.idToken) throw new Refusal(FAILED);
  return tokens.idToken;
};

/** Google redirects to no Android app, so it answers to the server's page, which opens the app. */
const throughRelay: Flow = async (common, settings) => {
  const config = { ...common, ...DIRECT_TOKEN };
  const relayed = new AuthRequest({ ...config, redirectUri: settings.serverUrl + RELAY_PATH });
  const url = await relayed.makeAuthUrlAsync(settings);
  const request = new AuthRequest({ ...config, state: relayed.state, redirectUri: APP_RETURN_URL });
  return answerOf(await request.promptAsync(settings, { url }), 'id_token');
};

const inPopUp: Flow = async (common, settings) => {
  const request = new AuthRequest({
    ...common,
    ...DIRECT_TOKEN,
    redirectUri: makeRedirectUri({ path: 'signed-in.html' }),
  });
  const result = await request.promptAsync(settings).catch((error: { code?: string }) => {
    throw error.code === 'ERR_WEB_BROWSER_BLOCKED' ? new Refusal(POP_UP_BLOCKED) : error;
  });
  return answerOf(result, 'id_token');
};

/**
 * The token carries the hash of a secret that stays in the app, and is worthless without it.
 * Gives undefined when the person cancels.
 */
export async function googleSignIn(settings: SyncSettings): Promise<GoogleProof | undefined> {
  const secret = randomUUID() + randomUUID();
  const common = {
    clientId: settings.clientId,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, secret) },
  };
  const flow = { ios: withCodeExchange, android: throughRelay }[Platform.OS as string] ?? inPopUp;
  const idToken = await flow(common, settings);
  return idToken ? { idToken, secret } : undefined;
}
