import type { Trx } from '@/shared/db/tables';
import { isLive, nextStamp, ownerOf, type RecordKind } from '@/shared/records/record';
import { sameData } from '@/shared/utils/canonicalJson';

import type { Account } from '../domain/account';
import { medicineOf, type SyncReply } from '../domain/protocol';
import { RECORD_KINDS, type RecordLists, type RecordOf } from '../domain/recordRules';
import { accountState, followsCursor, newlyChosen } from '../infrastructure/accountState';
import { RECORD_TABLES } from '../infrastructure/recordTables';
import { liveIds, markSent, markUnsent, unsentAmong } from '../infrastructure/unsentFlags';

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

/** Turning sync on never deletes a logbook: it brings back one that the account had deleted. */
async function keepNewlyChosen(trx: Trx, sent: RecordLists, reply: SyncReply): Promise<void> {
  for (const { id } of sent.profiles) {
    if (!(await newlyChosen.read(trx, id))) continue;
    await newlyChosen.clear(trx, id);
    const answer = reply.profiles.find((profile) => profile.id === id);
    const own = (await RECORD_TABLES.profiles.find(trx, [id])).get(id);
    if (!answer?.deleted || !isLive(own)) continue;
    await RECORD_TABLES.profiles.put(trx, [{ ...own, updatedAt: nextStamp(answer.updatedAt) }]);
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
  await receive(
    trx,
    'profiles',
    profiles.filter(({ id }) => before[id]),
  );
  return choices;
}

export async function storeReply(
  trx: Trx,
  account: Account,
  sent: RecordLists,
  reply: SyncReply,
): Promise<Account> {
  for (const kind of RECORD_KINDS) await acknowledge(trx, kind, sent[kind]);
  if (reply.revived.length > 0) await markUnsent(trx, reply.revived);
  await keepNewlyChosen(trx, sent, reply);

  const choices = await receiveProfiles(trx, account.choices, reply.profiles);
  const profiles = await liveIds(trx, 'profiles');
  const wanted = (record: RecordOf): boolean =>
    choices[ownerOf(record)] === true && profiles.has(ownerOf(record));
  await receive(trx, 'readings', reply.readings.filter(wanted));
  await receive(trx, 'medicines', reply.medicines.filter(wanted));

  const medicines = await liveIds(trx, 'medicines');
  const hasMedicine = (record: RecordOf): boolean => {
    const medicineId = medicineOf(record);
    return medicineId === undefined || medicines.has(medicineId);
  };
  await receive(trx, 'doseEvents', reply.doseEvents.filter(wanted).filter(hasMedicine));

  const after = { ...account, choices, cursor: reply.cursor };
  await accountState.write(trx, after);
  return after;
}
