import type { z } from 'zod';

import { Refusal } from '@/shared/utils/errors';

import { OutOfStep, SessionEnded, Unavailable, type SyncClient } from '../application/ports';
import { signInReplySchema, syncReplySchema } from '../domain/protocol';

const TIMEOUT_MS = 60_000;

interface Call {
  token?: string;
  body?: object;
}

const REFUSALS: Record<number, string> = {
  426: 'Update the app to keep syncing.',
  501: 'The sync server is older than this app. Sync will go on once the server has been updated.',
  507: 'The account is full. Delete a profile that you no longer need, or stop syncing one.',
};

function refusalFor(status: number, { token }: Call): Refusal {
  if (status === 401) {
    return token ? new SessionEnded() : new Refusal('The sign-in was not accepted. Try again.');
  }
  if (status === 409) return new OutOfStep();
  if (status in REFUSALS) return new Refusal(REFUSALS[status]);
  return status === 429 || status >= 500
    ? new Unavailable('The server is busy or has a fault. Try again later.')
    : new Refusal('The server refused what the app sent. Update the app, then try again.');
}

function read<Reply>(schema: z.ZodType<Reply>, text: string): Reply {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new Refusal('The server’s answer could not be read. Update the app, then try again.');
  }
}

export function httpSyncClient(serverUrl: string): SyncClient {
  async function send(method: string, path: string, call: Call, success: number): Promise<string> {
    const { token, body } = call;
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
    try {
      const response = await fetch(serverUrl + path, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body && { 'content-type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
        signal: timeout.signal,
      });
      // Exactly this status: a Wi-Fi sign-in page answers 200, and must not confirm a deletion.
      if (response.status !== success) throw refusalFor(response.status, call);
      return await response.text();
    } catch (error) {
      if (error instanceof Refusal) throw error;
      throw new Unavailable(
        'The server could not be reached. Check your connection, then try again.',
      );
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    signIn: async (body) =>
      read(signInReplySchema, await send('POST', '/auth/google', { body }, 200)),
    sync: async (token, body) =>
      read(syncReplySchema, await send('POST', '/sync', { token, body }, 200)),
    signOut: async (token) => void (await send('DELETE', '/session', { token }, 204)),
    deleteAccount: async (token) => void (await send('DELETE', '/account', { token }, 204)),
  };
}
