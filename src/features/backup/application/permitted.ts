import {
  confirmPin,
  requestAccess,
  type ProfileIdentity,
} from '@/features/profiles/application/access';
import type { Profile } from '@/features/profiles/domain/profile';
import { lockOf, vouchesFor } from '@/features/profiles/domain/travellingLock';

/** Asks for each locked profile's PIN in turn, and gives the profiles that may be touched. */
export async function permittedOf<Item extends ProfileIdentity>(
  profiles: readonly Item[],
): Promise<Item[]> {
  const permitted: Item[] = [];
  for (const profile of profiles) if (await requestAccess(profile)) permitted.push(profile);
  return permitted;
}

/** What a file holds may be guarded by a PIN that the profile on this phone knows nothing of. */
export async function mayRestoreOver(here: Profile, filed: Profile): Promise<boolean> {
  if (vouchesFor(lockOf(here), lockOf(filed))) return requestAccess(here);
  if (here.pinHash && !(await requestAccess(here))) return false;
  return confirmPin(filed, 'Enter the PIN that this profile had when the backup was made.');
}
