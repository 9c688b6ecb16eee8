import type { Profile } from '@/features/profiles/domain/profile';
import type { Db } from '@/shared/db/tables';
import { createPort } from '@/shared/utils/port';

import type { Due } from '../domain/opening';

/** Tells the form what is due to be measured, so that it opens on that. */
export const dueNow =
  createPort<(db: Db, profile: Profile, now: number) => Promise<Due | undefined>>('routine');

// Without a routine, nothing is due.
dueNow.provide(async () => undefined);
