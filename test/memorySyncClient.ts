import { OutOfStep, SessionEnded, Unavailable } from '@/features/sync/application/ports';
import { BYTES_PER_REQUEST, syncReplySchema } from '@/features/sync/domain/protocol';
import { ownerOf } from '@/shared/records/record';
import { Refusal } from '@/shared/utils/errors';

import { answerSync } from '../server/src/sync/answerSync';
import { readSyncRequest } from '../server/src/sync/readSyncRequest';

let statesMade = 0;

/** The server's ledger on a Map, which keeps its rows in the order of their positions. */
function memoryLedger(account) {
  const entries = () => [...account.rows.values()].map(({ entry }) => entry);
  const start = account.counter;
  return {
    counter: () => account.counter,
    format: account.format,
    find: async (kind, ids) =>
      new Map(
        ids.flatMap((id) => {
          const row = account.rows.get(`${kind} ${id}`);
          return row ? [[id, row.entry]] : [];
        }),
      ),
    async append(added) {
      for (const entry of added) {
        const key = `${entry.kind} ${entry.record.id}`;
        account.rows.delete(key);
        account.rows.set(key, { position: ++account.counter, entry });
      }
    },
    async removeChildren(kind, id) {
      for (const [key, { entry }] of account.rows) {
        const parent = kind === 'profiles' ? ownerOf(entry.record) : entry.record.medicineId;
        if (parent === id && entry.kind !== kind) account.rows.delete(key);
      }
    },
    dosesOf: async (id) => entries().filter(({ record }) => record.medicineId === id),
    async after(cursor, limit) {
      const page = [...account.rows.values()]
        .filter(({ position }) => position > cursor)
        .slice(0, limit);
      return { entries: page.map(({ entry }) => entry), cursor: page.at(-1)?.position };
    },
    hasBeenIn: async (state) => account.states.includes(state),
    async finish(format) {
      if (account.counter > start) account.format = format;
      if (account.counter > start || account.states.length === 0) {
        account.states = [...account.states, `state-${statesMade++}`];
      }
      return account.states.at(-1);
    },
  };
}

const OFFLINE = new Unavailable('The server could not be reached.');

/** A sync client that keeps records in memory under the real server's rules. */
export function memorySyncClient() {
  const accounts = new Map();
  const tokens = new Map();
  let made = 0;

  function personOf(token) {
    client.calls++;
    if (client.offline) throw OFFLINE;
    if (!tokens.has(token)) throw new SessionEnded();
    return tokens.get(token);
  }

  async function beforeReply() {
    const delay = client.beforeReply;
    client.beforeReply = undefined;
    await delay?.();
  }

  const client = {
    accounts,
    calls: 0,
    /** Every sync request that arrived, with the server's time. */
    requests: [],
    offline: false,
    /** How far the phone's clock, which tests set, runs ahead of the server's. */
    phoneLead: 0,
    /** Runs once, after the server's work and before its reply. Throwing loses the reply. */
    beforeReply: undefined,
    loseNextReply() {
      client.beforeReply = () => Promise.reject(OFFLINE);
    },
    /** Copies the server's data, and gives the function that puts the copy back. */
    backUp() {
      const copy = new Map(accounts);
      return () => copy.forEach((account, person) => accounts.set(person, account));
    },
    held: (kind, person = 'asha') =>
      [...accounts.get(person).rows.values()]
        .filter(({ entry }) => entry.kind === kind)
        .map(({ entry }) => entry.record),

    async signIn({ idToken: person }) {
      if (!accounts.has(person)) {
        accounts.set(person, {
          userId: `user ${made++}`,
          counter: 0,
          format: 1,
          states: [],
          rows: new Map(),
        });
      }
      const token = `token ${made++}`;
      tokens.set(token, person);
      const profiles = client.held('profiles', person).filter(({ deleted }) => !deleted);
      return { token, userId: accounts.get(person).userId, profiles };
    },
    async sync(token, sent) {
      const person = personOf(token);
      const body = JSON.stringify(sent);
      if (Buffer.byteLength(body) > BYTES_PER_REQUEST) throw new Refusal('Too large');
      const request = readSyncRequest(JSON.parse(body));
      const now = Date.now() - client.phoneLead;
      client.requests.push({ ...request, now });
      const draft = { ...accounts.get(person), rows: new Map(accounts.get(person).rows) };
      const reply = await answerSync(memoryLedger(draft), request, now).catch((error) => {
        throw error.statusCode === 409 ? new OutOfStep() : error;
      });
      accounts.set(person, draft);
      await beforeReply();
      return syncReplySchema.parse(JSON.parse(JSON.stringify(reply)));
    },
    async signOut(token) {
      personOf(token);
      tokens.delete(token);
    },
    async deleteAccount(token) {
      const person = personOf(token);
      accounts.delete(person);
      for (const [other, holder] of tokens) if (holder === person) tokens.delete(other);
      await beforeReply();
    },
  };
  return client;
}
