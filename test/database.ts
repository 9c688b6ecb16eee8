import { profileTable } from '@/features/profiles/infrastructure/profileTable';
import { readingTable } from '@/features/readings/infrastructure/readingTable';
import { storeSubtotals } from '@/features/readings/infrastructure/storeSubtotals';
import { storeYearWords } from '@/features/readings/infrastructure/yearWords';
import { commit } from '@/shared/db/commit';
import { connect } from '@/features/records/infrastructure/connect';

import { aProfile } from './logbooks';
import { openInMemory } from './stand-ins/expo-sqlite';

/** Real SQLite with the app's schema. `also(trx)` adds any other records. */
export async function testLogbook({
  profiles = [aProfile()],
  readings = [],
  also = async (_trx) => {},
} = {}) {
  const file = await openInMemory();
  const db = connect(async () => file);
  await commit(db, async (trx) => {
    await profileTable.put(trx, profiles);
    await readingTable.put(trx, readings);
    await also(trx);
  });
  await storeSubtotals(db);
  await storeYearWords(db);
  return { db, profile: profiles[0], file };
}
