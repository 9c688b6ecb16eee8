import type { RecordLists } from '@/features/records/domain/kinds';
import { RECORD_TABLES } from '@/features/records/infrastructure/recordTables';
import { commit } from '@/shared/db/commit';
import type { Db, Trx } from '@/shared/db/tables';
import { revive } from '@/shared/records/parts';
import { isLive } from '@/shared/records/record';
import { PROFILE_PARTS } from '@/features/profiles/domain/profileParts';

import type { Account } from '../domain/account';
import { deletedNames, keptAfterDeletion, newlyChosen } from '../infrastructure/accountState';
import { holdsUnsent } from '../infrastructure/unsentFlags';

/**
 * Decides what becomes of each profile here that the reply says is deleted, and gives the choices
 * that follow. It comes before the request is marked as sent, since the server dropped its records.
 */
export async function meetDeletions(
  trx: Trx,
  before: Account['choices'],
  sent: RecordLists,
  reply: RecordLists,
): Promise<Account['choices']> {
  const choices = { ...before };
  for (const marker of reply.profiles) {
    const { id } = marker;
    if (!marker.deleted || !choices[id]) continue;
    const own = (await RECORD_TABLES.profiles.find(trx, [id])).get(id);
    if (!isLive(own)) continue;
    if (await newlyChosen.read(trx, id)) {
      // Turning sync on never deletes a logbook: it brings back one that the account had deleted.
      await RECORD_TABLES.profiles.put(trx, [revive(PROFILE_PARTS, own, marker)]);
    } else if (await holdsUnsent(trx, id)) {
      choices[id] = false;
      await keptAfterDeletion.write(trx, true, id);
    } else {
      await deletedNames.write(trx, [...((await deletedNames.read(trx)) ?? []), own.name]);
      await RECORD_TABLES.profiles.put(trx, [marker], { onServer: true });
    }
  }
  for (const { id } of sent.profiles) await newlyChosen.clear(trx, id);
  return choices;
}

export const forgetDeletedNames = (db: Db): Promise<void> =>
  commit(db, (trx) => deletedNames.clear(trx));

export const keepOnThisPhone = (db: Db, profileId: string): Promise<void> =>
  commit(db, (trx) => keptAfterDeletion.clear(trx, profileId));
