import { countOf } from '@/shared/utils/numbers';

import type { Unsent } from './account';

export const describeDeleted = (names: readonly string[]): string =>
  names
    .map(
      (name) => `${name}’s logbook was deleted on another phone, so it has gone from this one too.`,
    )
    .concat('Only a backup file can bring it back.')
    .join(' ');

/** Nothing when the account has everything. */
export function describeUnsent({ changes, deletedProfiles }: Unsent): string | undefined {
  const sentences = [
    changes > 0 && `The account is still missing ${countOf(changes, 'change')} from this phone.`,
    deletedProfiles > 0 &&
      'A profile that was deleted here is still in the account, and would come back at the next sign-in.',
  ];
  return sentences.filter(Boolean).join(' ') || undefined;
}
