import { requestAccess, type ProfileIdentity } from '@/features/profiles/application/access';

/** Asks for each locked profile's PIN in turn, and gives the profiles that may be touched. */
export async function permittedOf<Item extends ProfileIdentity>(
  profiles: readonly Item[],
): Promise<Item[]> {
  const permitted: Item[] = [];
  for (const profile of profiles) if (await requestAccess(profile)) permitted.push(profile);
  return permitted;
}
