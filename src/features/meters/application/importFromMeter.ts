import { commit } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';
import { nextStamp } from '@/shared/records/record';

import type { Meter } from '../domain/meter';
import { fetchPressure } from './fetchPressure';
import { fetchSugar } from './fetchSugar';
import { changeMeter, rememberMeter } from './knownMeters';
import type { MeterRadio } from './meterRadio';
import { collectFromOthers, saveOrHold, type Intake } from './saveOrHold';
import { Inbox, type Transfer, type TransferEnd } from './transfer';

export interface ImportProgress extends Intake {
  received: number;
  /** Only a sugar meter says how many records it has. */
  total?: number;
}

export const NO_PROGRESS: ImportProgress = { saved: [], skipped: [], received: 0 };

export const withIntake = (progress: ImportProgress, intake: Intake): ImportProgress => ({
  ...progress,
  saved: [...progress.saved, ...intake.saved],
  skipped: [...progress.skipped, ...intake.skipped],
});

interface ImportRequest {
  profileId: string;
  meter: Meter;
  onProgress: (progress: ImportProgress) => void;
  signal: AbortSignal;
}

/** Remembers the meter and saves each of its records as it arrives, so that a drop loses none. */
export async function importFromMeter(
  db: Db,
  radio: MeterRadio,
  { profileId, meter, onProgress, signal }: ImportRequest,
): Promise<TransferEnd> {
  let progress = NO_PROGRESS;
  const report = (next: ImportProgress): void => onProgress((progress = next));

  const { bookmark, collected } = await commit(db, async (trx) => {
    await rememberMeter(trx, profileId, meter);
    return changeMeter(trx, profileId, meter.id, async (known) => ({
      bookmark: known.bookmark,
      collected: await saveOrHold(
        trx,
        profileId,
        known,
        await collectFromOthers(trx, profileId, known),
      ),
    }));
  });
  report(withIntake(progress, collected));

  const inbox = new Inbox();
  const link = await radio.connect(meter, inbox, signal);
  const transfer: Transfer = {
    link,
    inbox,
    expect: (count) => report({ ...progress, total: progress.received + count }),
    async save(arrivals) {
      if (arrivals.length === 0) return;
      const intake = await commit(db, (trx) =>
        changeMeter(trx, profileId, meter.id, (known) =>
          saveOrHold(trx, profileId, known, arrivals),
        ),
      );
      report({ ...withIntake(progress, intake), received: progress.received + arrivals.length });
    },
  };
  try {
    const { end, ...position } =
      meter.kind === 'glucose'
        ? await fetchSugar(transfer, bookmark)
        : { end: await fetchPressure(transfer) };
    const reached = end === 'finished' || progress.received > 0;
    await commit(db, (trx) =>
      changeMeter(trx, profileId, meter.id, (known) =>
        Object.assign(known, position, reached && { lastSync: nextStamp() }),
      ),
    );
    return end;
  } finally {
    await link.close();
  }
}
