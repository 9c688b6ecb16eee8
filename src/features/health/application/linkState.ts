import type { Profile } from '@/features/profiles/domain/profile';
import { listProfiles } from '@/features/profiles/infrastructure/profileTable';
import { commit } from '@/shared/db/commit';
import { localState } from '@/shared/db/localState';
import type { Db, Trx } from '@/shared/db/tables';

import { typesOn, type HealthLink } from '../domain/healthLink';

const linkState = localState<HealthLink>('healthLink');

export const readLink = async (db: Db, profileId: string): Promise<HealthLink> =>
  (await linkState.read(db, profileId)) ?? { on: {}, refused: [], unsent: [], unsuitable: [] };

/** Stores whatever `change` does to the link, together with what it writes through `trx`. */
export function changeLink<Result>(
  db: Db,
  profileId: string,
  change: (link: HealthLink, trx: Trx) => Promise<Result> | Result,
): Promise<Result> {
  return commit(db, async (trx) => {
    const link = await readLink(trx, profileId);
    const result = await change(link, trx);
    await linkState.write(trx, link, profileId);
    return result;
  });
}

/** The platform holds one person's data, so at most one profile has anything switched on. */
export async function linkedProfile(db: Db): Promise<Profile | undefined> {
  for (const profile of await listProfiles(db)) {
    if (typesOn(await readLink(db, profile.id)).length > 0) return profile;
  }
  return undefined;
}
