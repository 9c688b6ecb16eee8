import { STORED_KINDS } from '@/features/records/domain/kinds';
import { RECORD_TABLES } from '@/features/records/infrastructure/recordTables';
import { exchangeAll } from '@/features/sync/application/exchangeAll';
import { syncClient } from '@/features/sync/application/ports';
import { signIn } from '@/features/sync/application/signIn';
import * as google from '@/features/sync/infrastructure/googleSignIn';
import { tokenStore } from '@/features/sync/infrastructure/tokenStore';
import { commit } from '@/shared/db/commit';
import { asFreshEdit, revise } from '@/shared/records/parts';
import { markDeleted, RECORD_KINDS } from '@/shared/records/record';

import { testLogbook } from './database';
import { memorySyncClient } from './memorySyncClient';
import { withPlans } from './routines';

export function newCloud() {
  const cloud = memorySyncClient();
  syncClient.provide(cloud);
  return cloud;
}

export const googleAnswers = (proof) => jest.spyOn(google, 'googleSignIn').mockResolvedValue(proof);

/** A logbook with a token store of its own. Use cases act for the phone that was used last. */
export async function newPhone({
  medicines = [],
  doseEvents = [],
  routine = [],
  ...contents
} = {}) {
  const also = withPlans({ medicines, doseEvents, routine });
  const { db, profile, file } = await testLogbook({ ...contents, also });
  const phone = {
    db,
    file,
    token: null,
    use() {
      Object.assign(tokenStore, {
        read: async () => phone.token,
        write: async (token) => void (phone.token = token),
        clear: async () => void (phone.token = null),
      });
      return db;
    },
    sync: () => exchangeAll(phone.use()),
    async signIn(person = 'asha', openProfileId = profile?.id) {
      googleAnswers({ idToken: person });
      await signIn(phone.use(), openProfileId);
      await phone.sync();
    },
    find: async (kind, { id }) => (await RECORD_TABLES[kind].find(db, [id])).get(id),
    put: (kind, ...records) => commit(db, (trx) => RECORD_TABLES[kind].put(trx, records)),
    async edit(kind, record, changes = {}) {
      const stored = await phone.find(kind, record);
      const { parts } = STORED_KINDS[kind];
      const edited = stored.deleted
        ? asFreshEdit(parts, stored, { ...record, ...changes })
        : revise(parts, stored, changes);
      await phone.put(kind, edited);
      return edited;
    },
    remove: async (kind, record) => phone.put(kind, markDeleted(await phone.find(kind, record))),
    /** Every live record, by kind and in the order of the ids. */
    async contents() {
      const lists = {};
      for (const kind of RECORD_KINDS) {
        const ids = (await db.selectFrom(kind).select('id').execute()).map(({ id }) => id).sort();
        const found = await RECORD_TABLES[kind].find(db, ids);
        lists[kind] = ids.map((id) => found.get(id));
      }
      return lists;
    },
  };
  return phone;
}

/** Phones of one account that all hold these contents. */
export async function phonesInStep(contents = {}, count = 2) {
  const cloud = newCloud();
  const phones = [];
  while (phones.length < count) {
    const phone = await newPhone(phones.length === 0 ? contents : { profiles: [] });
    await phone.signIn();
    phones.push(phone);
  }
  return { cloud, phones };
}

export async function syncInTurn(...phones) {
  for (const phone of phones) await phone.sync();
}
