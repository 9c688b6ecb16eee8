import { admit, requestAccess } from '@/features/profiles/application/access';
import { deleteProfile } from '@/features/profiles/application/deleteData';
import type { Profile } from '@/features/profiles/domain/profile';
import { listProfiles } from '@/features/profiles/infrastructure/profileTable';
import { copyLogbook } from '@/features/records/application/copyLogbook';
import { commit } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';

import type { Account } from '../domain/account';
import { mayBeSamePerson } from '../domain/samePerson';

/** The account's logbook for someone who made a second one on this phone before signing in. */
export async function accountsOwnLogbook(
  db: Db,
  { choices }: Account,
  profile: Profile,
): Promise<Profile | undefined> {
  if (choices[profile.id] !== undefined) return undefined;
  return (await listProfiles(db)).find(
    (other) => choices[other.id] && mayBeSamePerson(other, profile),
  );
}

/** Moves all that `own` holds into `target`, after that one's PIN, and opens it. */
export async function joinLogbook(db: Db, own: Profile, target: Profile): Promise<void> {
  if (!(await requestAccess(target))) return;
  // If the app is closed between the two steps, the offer returns and the copy adds nothing twice.
  await commit(db, (trx) => copyLogbook(trx, own.id, target.id));
  admit(target);
  await deleteProfile(db, own.id);
}
