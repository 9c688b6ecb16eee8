import type { Selectable } from 'kysely';

import { namesOf } from '@/features/foods/domain/food';
import { foodsIn } from '@/features/foods/infrastructure/foods';
import { recordFromRow, recordTable } from '@/shared/db/recordTable';
import type { Tables } from '@/shared/db/tables';
import { dayOf } from '@/shared/utils/days';
import { foldForSearch } from '@/shared/utils/text';

import { factsOf } from '../domain/assess';
import type { Reading, ReadingValues } from '../domain/reading';
import { tagKey } from '../domain/tags';

export type ReadingRow = Selectable<Tables['readings']>;

export const readingFromRow = (row: ReadingRow): Reading => ({
  ...recordFromRow(row),
  profileId: row.profileId,
  type: row.type as Reading['type'],
  takenAt: row.takenAt,
  values: JSON.parse(row.valuesJson) as ReadingValues,
  context: (row.context ?? undefined) as Reading['context'],
  meal: (row.meal ?? undefined) as Reading['meal'],
  hoursAfter: (row.hoursAfter ?? undefined) as Reading['hoursAfter'],
  note: row.note ?? undefined,
  tags: JSON.parse(row.tags) as string[],
  foodsOffered: row.foodsOffered ? true : undefined,
  source: row.source as Reading['source'],
  sourceId: row.sourceId ?? undefined,
});

/** What the tag filter and the search read. */
export function foldedColumns({
  note = '',
  tags,
  values,
}: Pick<Reading, 'note' | 'tags' | 'values'>): Pick<ReadingRow, 'tagKeys' | 'searchText'> {
  const words = [note, ...tags, ...foodsIn(values.foodIds).flatMap(namesOf)].join('\n');
  return {
    tagKeys: JSON.stringify(tags.map(tagKey)),
    searchText: words ? foldForSearch(words) : null,
  };
}

export const readingTable = recordTable<Reading, 'readings'>('readings', {
  fromRow: readingFromRow,
  toRow(reading) {
    const { amount, secondAmount, offScale } = factsOf(reading);
    return {
      profileId: reading.profileId,
      type: reading.type,
      takenAt: reading.takenAt,
      valuesJson: JSON.stringify(reading.values),
      context: reading.context ?? null,
      meal: reading.meal ?? null,
      hoursAfter: reading.hoursAfter ?? null,
      note: reading.note ?? null,
      tags: JSON.stringify(reading.tags),
      foodsOffered: reading.foodsOffered ? 1 : null,
      source: reading.source,
      sourceId: reading.sourceId ?? null,
      day: dayOf(reading.takenAt),
      instant: Date.parse(reading.takenAt),
      amount: amount ?? null,
      secondAmount: secondAmount ?? null,
      offScale: offScale ?? null,
      ...foldedColumns(reading),
    };
  },
});
