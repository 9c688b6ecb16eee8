import { MOST_PROFILES_NAMED, type SignInReply } from '@/features/sync/domain/protocol';

import type { Database } from '../db/tables';
import { readEntry } from './entryText';

/** Lets a phone see, before it sends anything, that the account has a logbook for its person. */
export async function profileNames(
  db: Database,
  accountId: string,
): Promise<SignInReply['profiles']> {
  const rows = await db
    .selectFrom('entries')
    .select('body')
    .where((row) => row.and({ account_id: accountId, kind: 'profiles' }))
    .limit(MOST_PROFILES_NAMED)
    .execute();
  return rows
    .flatMap(readEntry)
    .flatMap(({ record }) => ('name' in record ? { id: record.id, name: record.name } : []));
}
