import { sql } from 'kysely';

import type { Trx } from '@/shared/db/tables';
import { BATCH_SIZE } from '@/shared/utils/batches';

import type { ReadingValues } from '../domain/reading';
import { tidyTags } from '../domain/tags';
import { foldedColumns, type ReadingRow } from './readingTable';

type Row = Pick<ReadingRow, 'rowKey' | 'note' | 'tags' | 'valuesJson' | 'tagKeys' | 'searchText'>;

const WORDS = sql`coalesce(note, '') || tags`;
// ASCII, whose characters are one byte each, has always been folded in the same way.
const MAY_DIFFER = sql`(length(${WORDS}) != length(cast(${WORDS} as blob))
  or (type = 'meal' and valuesJson ->> 'foodIds' != '[]'))`;

/** The row's new columns, unless it has them already. */
function refolded(row: Row): unknown[][] {
  const tags = tidyTags(JSON.parse(row.tags) as string[]);
  const values = JSON.parse(row.valuesJson) as ReadingValues;
  const { tagKeys, searchText } = foldedColumns({ note: row.note ?? undefined, tags, values });
  const same = tagKeys === row.tagKeys && searchText === row.searchText;
  return same ? [] : [[row.rowKey, JSON.stringify(tags), tagKeys, searchText]];
}

/**
 * For a migration: folds stored notes, tags and foods by today's rules. Of two tags on a reading
 * that are now one, the first stays. Every phone and the server do the same, so no stamp changes.
 */
export async function refoldReadings(trx: Trx): Promise<void> {
  for (let after = 0; ;) {
    const { rows } = await sql<Row>`
      select rowKey, note, tags, valuesJson, tagKeys, searchText from readings
      where rowKey > ${after} and ${MAY_DIFFER} order by rowKey limit ${BATCH_SIZE}`.execute(trx);
    const last = rows.at(-1);
    if (!last) return;
    after = last.rowKey;
    const changes = sql`json_each(${JSON.stringify(rows.flatMap(refolded))}) where rowKey = value ->> 0`;
    await sql`update readings set searchText = value ->> 3 from ${changes}`.execute(trx);
    // Writing the tags indexes them anew, which few readings need.
    await sql`update readings set tags = value ->> 1, tagKeys = value ->> 2
      from ${changes} and tagKeys != value ->> 2`.execute(trx);
  }
}
