import { listProfiles } from '@/features/profiles/infrastructure/profileTable';
import type { Db, Trx } from '@/shared/db/tables';
import { RECORD_KINDS, type RecordKind } from '@/shared/records/record';

import { syncedProfileIds, type Account, type Unsent } from '../domain/account';
import { BYTES_PER_REQUEST, RECORDS_PER_REQUEST, type SyncRequest } from '../domain/protocol';
import { countRecords, FORMAT, noRecords, type RecordLists } from '@/features/records/domain/kinds';
import { accountState, followsCursor, signedInAccount } from '../infrastructure/accountState';
import { RECORD_TABLES } from '@/features/records/infrastructure/recordTables';
import { liveIds, unsentCount } from '../infrastructure/unsentFlags';
import { awaitsPin, startPinCheck } from './pinCheck';

// UTF-8 needs at most three bytes for each.
const CHARACTERS_PER_REQUEST = BYTES_PER_REQUEST / 3;

/** Parents first, so that the server never meets a child before its parent. */
async function unsentRecords(
  db: Db,
  profileIds: string[],
  limit: number,
  waiting: string[] = [],
): Promise<RecordLists> {
  const lists = noRecords();
  async function add<Kind extends RecordKind>(kind: Kind, profileId: string): Promise<void> {
    if (kind !== 'profiles' && waiting.includes(profileId)) return;
    const room = limit - countRecords(lists);
    if (room > 0) lists[kind].push(...(await RECORD_TABLES[kind].unsent(db, profileId, room)));
  }
  for (const kind of RECORD_KINDS) for (const profileId of profileIds) await add(kind, profileId);
  const fits = limit === 1 || JSON.stringify(lists).length < CHARACTERS_PER_REQUEST;
  return fits ? lists : unsentRecords(db, profileIds, Math.ceil(limit / 2), waiting);
}

/** Starts again from 0 when a profile has missed part of what the cursor has passed. */
async function cursorFor(trx: Trx, account: Account): Promise<number> {
  let { cursor } = account;
  for (const profile of await listProfiles(trx)) {
    const profileId = profile.id;
    if (!account.choices[profileId] || (await followsCursor.read(trx, profileId))) continue;
    cursor = 0;
    await followsCursor.write(trx, true, profileId);
    await startPinCheck(trx, profile);
    await accountState.write(trx, { ...account, cursor });
  }
  return cursor;
}

export async function nextRequest(trx: Trx, account: Account): Promise<SyncRequest> {
  const cursor = await cursorFor(trx, account);
  const waiting: string[] = [];
  for (const profile of await listProfiles(trx)) {
    if (await awaitsPin(trx, profile)) waiting.push(profile.id);
  }
  return {
    version: FORMAT,
    state: account.state,
    cursor,
    ...(await unsentRecords(trx, syncedProfileIds(account), RECORDS_PER_REQUEST, waiting)),
  };
}

export async function hasUnsent(db: Db): Promise<boolean> {
  const account = await signedInAccount(db);
  if (!account) return false;
  return countRecords(await unsentRecords(db, syncedProfileIds(account), 1)) > 0;
}

/** Also after a sign-out, when the account is still the copy that a person may count on. */
export async function countUnsent(db: Db): Promise<Unsent> {
  const account = await accountState.read(db);
  const synced = account ? syncedProfileIds(account) : [];
  const here = await liveIds(db, 'profiles');
  return {
    changes: await unsentCount(
      db,
      synced.filter((id) => here.has(id)),
    ),
    deletedProfiles: await unsentCount(
      db,
      synced.filter((id) => !here.has(id)),
    ),
  };
}
