import type { Trx } from '@/shared/db/tables';
import { derivedId } from '@/shared/records/derivedId';
import { nextStamp } from '@/shared/records/record';

import type { Reading, ReadingEntry } from '../domain/reading';
import { readingSchema } from '../domain/readingSchema';
import { readingTable } from '../infrastructure/readingTable';
import { storeNewReadings } from './storeReadings';

/** A reading from a meter or the health platform, with the name that it has there. */
export type DeviceEntry = ReadingEntry & { sourceId: string };

type DeviceSource = Extract<Reading['source'], 'ble' | 'health'>;

/** Whether the logbook can hold these values. */
export function arePossible({ type, values }: Pick<ReadingEntry, 'type' | 'values'>): boolean {
  const now = nextStamp();
  const reading = { id: 'any', profileId: 'any', takenAt: now, updatedAt: now, type, values };
  return readingSchema.safeParse(reading).success;
}

/** Leaves out repeats and what the profile has or once had, so a deleted import stays deleted. */
export async function unseenOf<Entry extends { sourceId: string }>(
  trx: Trx,
  profileId: string,
  source: DeviceSource,
  entries: readonly Entry[],
): Promise<Entry[]> {
  const byId = new Map<string, Entry>();
  for (const entry of entries) {
    const id = derivedId(profileId, source, entry.sourceId);
    if (!byId.has(id)) byId.set(id, entry);
  }
  for (const id of (await readingTable.find(trx, [...byId.keys()])).keys()) byId.delete(id);
  return [...byId.values()];
}

/** Adds the entries that are new to the profile, and returns those. */
export async function storeDeviceReadings(
  trx: Trx,
  profileId: string,
  source: DeviceSource,
  entries: readonly DeviceEntry[],
): Promise<Reading[]> {
  const unseen = await unseenOf(trx, profileId, source, entries);
  return storeNewReadings(
    trx,
    profileId,
    unseen.map((entry) => ({ ...entry, source, id: derivedId(profileId, source, entry.sourceId) })),
  );
}
