import { commit } from '@/shared/db/commit';
import type { Db, Trx } from '@/shared/db/tables';
import { newId } from '@/shared/records/newId';
import { revise } from '@/shared/records/parts';
import { markDeleted, nextStamp } from '@/shared/records/record';
import { checked } from '@/shared/records/schemas';
import { localDay, toZonedTime } from '@/shared/utils/days';
import { Refusal } from '@/shared/utils/errors';

import { append } from '../domain/editHistory';
import { currentOf, historyFields } from '../domain/history';
import type { Change, Medicine, MedicineKey } from '../domain/medicine';
import {
  applyEdit,
  draftOf,
  faultsOf,
  historyWith,
  readSupply,
  type MedicineDraft,
} from '../domain/medicineDraft';
import { MEDICINE_PARTS } from '../domain/medicineParts';
import { medicineSchema } from '../domain/medicineSchema';
import { ALLOWED_LEAD_MS } from '../domain/wrongClock';
import { lastTakenAt } from '../infrastructure/doseEventTable';
import { findMedicine, medicineTable } from '../infrastructure/medicineTable';
import { healedHistory } from './healDates';
import { keptDraft } from './keptDraft';

export async function requireMedicine(db: Db, { id, profileId }: MedicineKey): Promise<Medicine> {
  const stored = await findMedicine(db, profileId, id);
  if (!stored) throw new Refusal('This medicine has been deleted.');
  return stored;
}

function valid(draft: MedicineDraft): MedicineDraft {
  const [fault] = Object.values(faultsOf(draft));
  if (fault) throw new Refusal(fault);
  return draft;
}

async function store(trx: Trx, unchecked: object): Promise<Medicine> {
  const medicine = checked(medicineSchema, unchecked);
  await medicineTable.put(trx, [medicine]);
  return medicine;
}

type Edit = (current: MedicineDraft, history: Change[]) => { name?: string; history: Change[] };

async function change(trx: Trx, key: MedicineKey, edit: Edit): Promise<Medicine> {
  const stored = await requireMedicine(trx, key);
  const healed = await healedHistory(trx, stored);
  const { name = stored.name, history } = edit(
    draftOf(currentOf({ ...stored, history: healed })),
    healed,
  );
  return store(trx, revise(MEDICINE_PARTS, stored, { name, ...historyFields(history) }));
}

export const addMedicine = (db: Db, profileId: string, draft: MedicineDraft): Promise<Medicine> =>
  commit(db, async (trx) => {
    await keptDraft().clear(trx, profileId);
    const fields = historyFields(historyWith([], valid(draft), Date.now()));
    return store(trx, {
      id: newId(),
      profileId,
      name: draft.name.trim(),
      ...fields,
      updatedAt: nextStamp(),
    });
  });

/** Writes only the given fields, so a change that arrived meanwhile is kept. */
export const editMedicine = (
  db: Db,
  key: MedicineKey,
  changes: Partial<MedicineDraft>,
): Promise<Medicine> =>
  commit(db, async (trx) => {
    await keptDraft(key.id).clear(trx, key.profileId);
    return change(trx, key, (current, history) => {
      const draft = valid(applyEdit(current, changes, localDay()));
      return { name: draft.name.trim(), history: historyWith(history, draft, Date.now()) };
    });
  });

/** Adds a change that needs no form, and leaves a half-written edit of the medicine as it is. */
const addChange = (
  trx: Trx,
  key: MedicineKey,
  parts: Pick<Change, 'state' | 'supply'>,
  at = Date.now(),
): Promise<Medicine> =>
  change(trx, key, (_, history) => ({ history: append(history, parts, toZonedTime(at)) }));

// Pausing, stopping and resuming leave the dates of the course as they are.

export const pauseMedicine = (db: Db, key: MedicineKey): Promise<Medicine> =>
  commit(db, (trx) => addChange(trx, key, { state: 'paused' }));

export const stopMedicine = (db: Db, key: MedicineKey): Promise<Medicine> =>
  commit(db, (trx) => addChange(trx, key, { state: 'stopped' }));

export const resumeMedicine = (db: Db, key: MedicineKey): Promise<Medicine> =>
  commit(db, async (trx) => {
    const { endDate } = await requireMedicine(trx, key);
    if (endDate && endDate < localDay()) {
      throw new Refusal('This course has ended. Give it new dates to start it again.');
    }
    return addChange(trx, key, { state: 'current' });
  });

export const forgetSupply = (db: Db, key: MedicineKey): Promise<Medicine> =>
  commit(db, (trx) => addChange(trx, key, { supply: {} }));

/** A dose that is already recorded is never taken off the new count, even if its time is just ahead. */
export const countSupply = (db: Db, key: MedicineKey, typed: string): Promise<Medicine> =>
  commit(db, async (trx) => {
    const now = Date.now();
    const lead = Date.parse((await lastTakenAt(trx, key.id, now)) ?? '') - now;
    const at = lead >= 0 && lead < ALLOWED_LEAD_MS ? now + lead + 1 : now;
    return addChange(trx, key, { supply: { count: readSupply(typed) } }, at);
  });

/** Its doses go with it. */
export function deleteMedicine(db: Db, { id, profileId }: MedicineKey): Promise<void> {
  return commit(db, async (trx) => {
    const stored = await findMedicine(trx, profileId, id);
    await keptDraft(id).clear(trx, profileId);
    if (stored) await medicineTable.put(trx, [markDeleted(stored)]);
  });
}
