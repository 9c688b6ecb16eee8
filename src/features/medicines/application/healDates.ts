import { listProfiles } from '@/features/profiles/infrastructure/profileTable';
import { commit, committed } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';
import { revise } from '@/shared/records/parts';
import { onForeground } from '@/shared/utils/appState';
import { MINUTE_MS } from '@/shared/utils/days';
import { oneRunAtATime } from '@/shared/utils/oneRunAtATime';
import { stopAll } from '@/shared/utils/stopAll';

import { historyFields } from '../domain/history';
import type { Change, Medicine } from '../domain/medicine';
import { MEDICINE_PARTS } from '../domain/medicineParts';
import { healDates, mayBeMisdated } from '../domain/wrongClock';
import { lastAnsweredDay } from '../infrastructure/doseEventTable';
import { listMedicines, medicineTable } from '../infrastructure/medicineTable';

/** The medicine's own history, unless a wrong clock has misdated some of it. */
export async function healedHistory(db: Db, { history, profileId }: Medicine): Promise<Change[]> {
  if (!mayBeMisdated(history, Date.now())) return history;
  return healDates(history, Date.now(), await lastAnsweredDay(db, profileId));
}

async function healedMedicines(db: Db): Promise<Medicine[]> {
  const healed: Medicine[] = [];
  for (const profile of await listProfiles(db)) {
    for (const stored of await listMedicines(db, profile.id)) {
      const history = await healedHistory(db, stored);
      if (history !== stored.history)
        healed.push(revise(MEDICINE_PARTS, stored, historyFields(history)));
    }
  }
  return healed;
}

/** Writes nothing, and reloads no screen, while every date is sound. */
export async function healMedicines(db: Db): Promise<void> {
  if ((await healedMedicines(db)).length === 0) return;
  await commit(db, async (trx) => medicineTable.put(trx, await healedMedicines(trx)));
}

/** The clock can be corrected at any moment, and no event says so. Returns the function that stops. */
export function keepHealingMedicines(db: Db, onFailure: (error: unknown) => void): () => void {
  const run = oneRunAtATime(healMedicines);
  const heal = (): void => void run(db).catch(onFailure);
  const timer = setInterval(heal, MINUTE_MS);
  heal();
  return stopAll(
    committed.listen((kinds) => kinds.has('medicines') && heal()),
    onForeground(heal),
    () => clearInterval(timer),
  );
}
