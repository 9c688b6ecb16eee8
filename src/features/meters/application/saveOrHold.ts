import { listProfiles } from '@/features/profiles/infrastructure/profileTable';
import {
  arePossible,
  storeDeviceReadings,
  unseenOf,
} from '@/features/readings/application/storeDeviceReadings';
import type { Reading } from '@/features/readings/domain/reading';
import type { Trx } from '@/shared/db/tables';

import { isOwn, type KnownMeter } from '../domain/meter';
import type { MeterRecord, Skip } from '../domain/meterRecord';
import { changeMeter, listMeters } from './knownMeters';

/** What became of some records. Those that wait for an answer are on the meter's `held`. */
export interface Intake {
  saved: Reading[];
  skipped: Skip[];
}

/** Saves what is certainly the person's and certainly dated, and holds the rest on `meter`. */
export async function saveOrHold(
  trx: Trx,
  profileId: string,
  meter: KnownMeter,
  arrivals: readonly (MeterRecord | Skip)[],
): Promise<Intake> {
  const skipped: Skip[] = [];
  const records: MeterRecord[] = [];
  for (const arrival of arrivals) {
    if (typeof arrival === 'string') skipped.push(arrival);
    else if (arePossible(arrival)) records.push(arrival);
    else skipped.push('impossible');
  }
  const unseen = new Set(await unseenOf(trx, profileId, 'ble', records));
  const held = new Set(meter.held.map(({ sourceId }) => sourceId));
  const ready: MeterRecord[] = [];
  for (const record of records) {
    const own = isOwn(meter, record);
    if (own === false) skipped.push('otherUser');
    else if (!unseen.has(record)) skipped.push('known');
    if (!unseen.has(record) || held.has(record.sourceId)) continue;
    (own && !record.doubt ? ready : meter.held).push(record);
  }
  return { saved: await storeDeviceReadings(trx, profileId, 'ble', ready), skipped };
}

/** Takes over the records that other profiles fetched from this cuff and said are not theirs. */
export async function collectFromOthers(
  trx: Trx,
  profileId: string,
  meter: KnownMeter,
): Promise<MeterRecord[]> {
  const collected: MeterRecord[] = [];
  for (const other of await listProfiles(trx)) {
    if (other.id === profileId) continue;
    if (!(await listMeters(trx, other.id)).some(({ id }) => id === meter.id)) continue;
    await changeMeter(trx, other.id, meter.id, (theirs) => {
      const moves = (record: MeterRecord): boolean =>
        isOwn(theirs, record) === false && isOwn(meter, record) !== false;
      collected.push(...theirs.held.filter(moves));
      theirs.held = theirs.held.filter((record) => !moves(record));
    });
  }
  return collected;
}
