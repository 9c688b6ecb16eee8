import { settleLock } from '@/features/profiles/domain/travellingLock';
import type { Trx } from '@/shared/db/tables';
import { isLive, ownerOf, RECORD_KINDS, type RecordKind } from '@/shared/records/record';
import { sameData } from '@/shared/utils/canonicalJson';

import type { Account } from '../domain/account';
import type { SyncReply } from '../domain/protocol';
import {
  parentId,
  STORED_KINDS,
  type RecordLists,
  type RecordOf,
} from '@/features/records/domain/kinds';
import { accountState, followsCursor } from '../infrastructure/accountState';
import { RECORD_TABLES } from '@/features/records/infrastructure/recordTables';
import { liveIds, markSent, markUnsent, unsentAmong } from '../infrastructure/unsentFlags';
import { meetDeletions } from './deletedElsewhere';

const idsOf = (records: RecordOf[]): string[] => records.map(({ id }) => id);

/** A record that was edited while the request was under way stays unsent. */
async function acknowledge<Kind extends RecordKind>(
  trx: Trx,
  kind: Kind,
  sent: RecordOf<Kind>[],
): Promise<void> {
  if (sent.length === 0) return;
  const stored = await RECORD_TABLES[kind].find(trx, idsOf(sent));
  const untouched = sent.filter((record) => sameData(record, stored.get(record.id)));
  await markSent(trx, kind, idsOf(untouched));
}

/**
 * Only the server merges. Its version is taken outright, unless this phone has an unsent one:
 * that goes with the next request, whose reply brings the two settled.
 */
async function receive<Kind extends RecordKind>(
  trx: Trx,
  kind: Kind,
  records: RecordOf<Kind>[],
): Promise<void> {
  if (records.length === 0) return;
  const table = RECORD_TABLES[kind];
  const stored = await table.find(trx, idsOf(records));
  const unsent = await unsentAmong(trx, kind, [...stored.keys()]);
  const news = records.filter((record) => {
    const own = stored.get(record.id);
    return !own || !(unsent.has(record.id) || sameData(own, record));
  });
  await table.put(trx, news, { onServer: true });
}

/** A parent can have been deleted here while its children were on their way. */
async function withParentsHere(
  trx: Trx,
  kind: RecordKind,
  records: RecordOf[],
): Promise<RecordOf[]> {
  let kept = records;
  for (const link of STORED_KINDS[kind].parents) {
    if (kept.length === 0) break;
    const here = await liveIds(trx, link.kind);
    kept = kept.filter((record) => {
      const id = parentId(record, link);
      return id === undefined || here.has(id);
    });
  }
  return kept;
}

/** A profile with an unsent edit takes the account's lock at once, since its records come now. */
async function receiveLocks(trx: Trx, profiles: RecordOf<'profiles'>[]): Promise<void> {
  const stored = await RECORD_TABLES.profiles.find(trx, idsOf(profiles));
  const unsent = await unsentAmong(trx, 'profiles', idsOf(profiles));
  for (const held of profiles.filter(isLive)) {
    const own = stored.get(held.id);
    if (!isLive(own) || !unsent.has(own.id) || !held.locked) continue;
    await RECORD_TABLES.profiles.put(trx, [settleLock(own, held, own)]);
  }
}

/** A profile that only the account has comes to this phone. One already here waits to be chosen. */
async function receiveProfiles(
  trx: Trx,
  before: Account['choices'],
  profiles: RecordOf<'profiles'>[],
): Promise<Account['choices']> {
  const choices = { ...before };
  const unmet = profiles.filter(({ id, deleted }) => !deleted && choices[id] === undefined);
  const here = await RECORD_TABLES.profiles.find(trx, idsOf(unmet));
  for (const profile of unmet) {
    const own = here.get(profile.id);
    choices[profile.id] = !own || own.deleted;
    if (choices[profile.id]) await RECORD_TABLES.profiles.put(trx, [profile], { onServer: true });
    if (!own) await followsCursor.write(trx, true, profile.id);
  }
  const synced = profiles.filter(({ id }) => before[id]);
  await receiveLocks(trx, synced);
  await receive(trx, 'profiles', synced);
  return choices;
}

export async function storeReply(
  trx: Trx,
  account: Account,
  sent: RecordLists,
  reply: SyncReply,
): Promise<Account> {
  const chosen = await meetDeletions(trx, account.choices, sent, reply);
  for (const kind of RECORD_KINDS) await acknowledge(trx, kind, sent[kind]);
  if (reply.revived.length > 0) await markUnsent(trx, reply.revived);

  const choices = await receiveProfiles(trx, chosen, reply.profiles);
  for (const kind of RECORD_KINDS.filter((each) => each !== 'profiles')) {
    const synced = (reply[kind] as RecordOf[]).filter((record) => choices[ownerOf(record)]);
    await receive(trx, kind, await withParentsHere(trx, kind, synced));
  }

  const after = {
    ...account,
    choices,
    cursor: reply.cursor,
    state: reply.state,
    unfinished: reply.more,
  };
  await accountState.write(trx, after);
  return after;
}
