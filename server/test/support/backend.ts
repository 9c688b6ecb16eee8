import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cpSync, existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Client } from 'pg';

import { FORMAT } from '@/features/records/domain/kinds';

import { embeddedPool } from '../../src/db/embeddedPool';
import { CLIENT_ID, startProvider } from './provider';

async function administer(statement: string) {
  const client = new Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

// Installing the dependencies, and so any other PGlite, removes it.
const BLANK_FOLDER = 'node_modules/.cache/blank-pglite';

/** PGlite takes seconds to set up a folder, so tests start from copies of one. */
async function blankFolder() {
  if (existsSync(BLANK_FOLDER)) return BLANK_FOLDER;
  mkdirSync(path.dirname(BLANK_FOLDER), { recursive: true });
  const folder = mkdtempSync(BLANK_FOLDER);
  await (await embeddedPool(folder)).end();
  // Another process may have finished first.
  await rename(folder, BLANK_FOLDER).catch(() => rmSync(folder, { recursive: true }));
  return BLANK_FOLDER;
}

/** An empty PGlite folder, or with TEST_DATABASE_URL an empty database on that PostgreSQL. */
export async function freshStorage() {
  if (!process.env.TEST_DATABASE_URL) {
    const folder = mkdtempSync(path.join(tmpdir(), 'logbook-server-'));
    cpSync(await blankFolder(), folder, { recursive: true });
    return {
      settings: { DATA_DIR: folder, DATABASE_URL: '' },
      remove: async () => rmSync(folder, { recursive: true }),
    };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return {
    settings: { DATA_DIR: '', DATABASE_URL: url.href },
    remove: () => administer(`drop database ${name} with (force)`),
  };
}

// A test ends before optimising PGlite's WebAssembly would pay.
const QUICK_START = ['--liftoff-only'];

/** The real server, as a process of its own on a free loopback port. */
export async function startProcess(settings, nodeFlags = QUICK_START) {
  const child = spawn(process.execPath, [...nodeFlags, '--import', 'tsx', 'server/src/main.ts'], {
    env: { PATH: process.env.PATH, PORT: '0', ...settings },
  });
  const closed = once(child, 'close');
  let log = '';
  const url = await new Promise((listening, fail) => {
    const note = (chunk) => {
      log += chunk;
      const address = /listening at (http:[^"]+)/.exec(chunk);
      if (address) listening(address[1]);
    };
    child.stdout.on('data', note);
    child.stderr.on('data', note);
    void closed.then(() => fail(new Error(log)));
  });
  return { url, log: () => log, stop: (signal) => (child.kill(signal), closed) };
}

/** A provider and the server. On PostgreSQL there are two processes, which take requests in turn. */
export async function startBackend({
  settings: extra = {},
  storage: given = undefined,
  nodeFlags = undefined,
} = {}) {
  const provider = await startProvider();
  const storage = given ?? (await freshStorage());
  const settings = {
    ...storage.settings,
    GOOGLE_CLIENT_IDS: `another-client, ${CLIENT_ID}`,
    GOOGLE_ISSUERS: provider.url,
    GOOGLE_KEYS_URL: `${provider.url}/jwks`,
    ...extra,
  };
  const startAll = () =>
    Promise.all(
      Array.from({ length: settings.DATABASE_URL ? 2 : 1 }, () =>
        startProcess(settings, nodeFlags),
      ),
    );
  let servers = await startAll().catch((error) => {
    provider.close();
    throw error;
  });
  const stopAll = (signal) => Promise.all(servers.map((server) => server.stop(signal)));
  let turn = 0;

  async function call(method, route, { token, body, text = JSON.stringify(body) } = {}) {
    const response = await fetch(servers[turn++ % servers.length].url + route, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(text && { 'content-type': 'application/json' }),
      },
      body: text,
    });
    const answer = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(answer) : answer,
    };
  }

  async function succeed(...request) {
    const { status, body } = await call(...request);
    if (status !== 200) throw new Error(`${status} ${body.error}`);
    return body;
  }

  /** Signs in over the API, by default as somebody new. */
  async function signIn(sub = randomUUID()) {
    const body = { idToken: await provider.idToken({ sub }) };
    const { token, userId } = await succeed('POST', '/auth/google', { body });
    const sync = (changes = {}) =>
      succeed('POST', '/sync', { token, body: { version: FORMAT, cursor: 0, ...changes } });
    async function everything() {
      const byId = { profiles: {}, readings: {}, medicines: {}, doseEvents: {} };
      for (let page = { cursor: 0, more: true }; page.more;) {
        page = await sync({ cursor: page.cursor });
        for (const kind in byId) for (const record of page[kind]) byId[kind][record.id] = record;
      }
      return Object.fromEntries(Object.keys(byId).map((kind) => [kind, Object.values(byId[kind])]));
    }
    return { token, userId, sync, everything };
  }

  return {
    provider,
    settings,
    call,
    signIn,
    url: () => servers[0].url,
    log: () => servers.map((server) => server.log()).join(''),
    /** Ends the processes, runs `meanwhile`, and starts them again on the same data. */
    async restart(signal, meanwhile = async () => {}) {
      await stopAll(signal);
      await meanwhile();
      servers = await startAll();
    },
    async stop() {
      await stopAll();
      provider.close();
      await storage.remove();
    },
  };
}
