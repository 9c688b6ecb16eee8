import { timeProblem } from '@/features/readings/domain/entryChecks';
import { readingTable } from '@/features/readings/infrastructure/readingTable';
import { unseenOf } from '@/features/readings/application/storeDeviceReadings';
import { commit } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';
import { derivedId } from '@/shared/records/derivedId';
import { nextStamp } from '@/shared/records/record';
import { Refusal } from '@/shared/utils/errors';

import type { KnownMeter } from '../domain/meter';
import type { MeterRecord } from '../domain/meterRecord';
import { changeMeter } from './knownMeters';
import { saveOrHold, type Intake } from './saveOrHold';

function release(meter: KnownMeter, records: readonly MeterRecord[]): void {
  const released = new Set(records.map(({ sourceId }) => sourceId));
  meter.held = meter.held.filter(({ sourceId }) => !released.has(sourceId));
}

/** Says whether a user of a cuff is the person. Another user's records stay held for their owner. */
export function answerUser(
  db: Db,
  profileId: string,
  meterId: string,
  answer: { user: number; own: boolean },
): Promise<Intake> {
  return commit(db, (trx) =>
    changeMeter(trx, profileId, meterId, (meter) => {
      meter.isOwnUser[answer.user] = answer.own;
      const records = meter.held.filter(({ user }) => user === answer.user);
      release(meter, records);
      return saveOrHold(trx, profileId, meter, records);
    }),
  );
}

/** Saves held records at the times that the person has confirmed. */
export async function saveHeld(
  db: Db,
  profileId: string,
  meterId: string,
  records: readonly MeterRecord[],
): Promise<Intake> {
  const problem = records.map(({ takenAt }) => timeProblem(takenAt, Date.now())).find(Boolean);
  if (problem) throw new Refusal(problem);
  return commit(db, (trx) =>
    changeMeter(trx, profileId, meterId, (meter) => {
      release(meter, records);
      const dated = records.map((record) => ({ ...record, doubt: undefined }));
      return saveOrHold(trx, profileId, meter, dated);
    }),
  );
}

/** Leaves a deletion marker for each, so that the next import does not ask again. */
export function discardHeld(
  db: Db,
  profileId: string,
  meterId: string,
  records: readonly MeterRecord[],
): Promise<void> {
  return commit(db, async (trx) => {
    await changeMeter(trx, profileId, meterId, (meter) => release(meter, records));
    const marker = { profileId, updatedAt: nextStamp(), deleted: true } as const;
    const unseen = await unseenOf(trx, profileId, 'ble', records);
    await readingTable.put(
      trx,
      unseen.map(({ sourceId }) => ({ ...marker, id: derivedId(profileId, 'ble', sourceId) })),
    );
  });
}
