import type { Db, Trx } from '@/shared/db/tables';
import { newId } from '@/shared/records/newId';
import { nextStamp } from '@/shared/records/record';
import { checked } from '@/shared/records/schemas';

import type { Reading, ReadingEntry } from '../domain/reading';
import { readingSchema } from '../domain/readingSchema';
import { tagKey } from '../domain/tags';
import { readingTable } from '../infrastructure/readingTable';
import { listTags } from '../infrastructure/tagQueries';

/** An imported reading brings an id derived from its source; others get a new one. */
export type NewReading = ReadingEntry & Pick<Reading, 'source' | 'sourceId'> & { id?: string };

/** Returns a function that gives each tag the spelling which the profile met first. */
export async function tagSpeller(db: Db, profileId: string): Promise<(tag: string) => string> {
  const spellings = new Map((await listTags(db, profileId)).map(({ key, name }) => [key, name]));
  return (tag) => {
    const key = tagKey(tag);
    const spelling = spellings.get(key) ?? tag;
    spellings.set(key, spelling);
    return spelling;
  };
}

/** Adds readings to a profile, whether typed, imported or measured. */
export async function storeNewReadings(
  trx: Trx,
  profileId: string,
  entries: readonly NewReading[],
): Promise<Reading[]> {
  const spell = entries.some(({ tags }) => tags.length > 0)
    ? await tagSpeller(trx, profileId)
    : String;
  const updatedAt = nextStamp();
  const readings = entries.map((entry) =>
    checked(readingSchema, {
      ...entry,
      id: entry.id ?? newId(),
      profileId,
      tags: entry.tags.map((tag) => spell(tag)),
      updatedAt,
    }),
  );
  await readingTable.put(trx, readings);
  return readings;
}
