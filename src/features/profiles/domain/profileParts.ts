import type { Parts } from '@/shared/records/parts';

import type { Profile } from './profile';

/** The main part is the name. */
export const PROFILE_PARTS: Parts<Profile> = {
  unitGlucose: { fields: ['unitGlucose'] },
  unitWeight: { fields: ['unitWeight'] },
  // The targets are valid only as a set, so they are one part.
  targets: { fields: ['targets'] },
  lock: { fields: ['locked', 'pinHash', 'lockFamily'] },
};
