import { commit } from '@/shared/db/commit';
import type { Db, Trx } from '@/shared/db/tables';
import { newId } from '@/shared/records/newId';
import { revise } from '@/shared/records/parts';
import { markDeleted, nextStamp } from '@/shared/records/record';
import { checked } from '@/shared/records/schemas';
import { localDay } from '@/shared/utils/days';
import { Refusal } from '@/shared/utils/errors';

import { stateOf, type Medicine } from '../domain/medicine';
import { draftOf, faultsOf, type MedicineDraft } from '../domain/medicineDraft';
import { MEDICINE_PARTS } from '../domain/medicineParts';
import { medicineSchema } from '../domain/medicineSchema';
import { reschedule, wallTime } from '../domain/schedule';
import { findMedicine, medicineTable } from '../infrastructure/medicineTable';
import { keptDraft } from './keptDraft';

type MedicineKey = Pick<Medicine, 'id' | 'profileId'>;

function valid(draft: MedicineDraft): MedicineDraft {
  const [fault] = Object.values(faultsOf(draft));
  if (fault) throw new Refusal(fault);
  return draft;
}

async function store(
  trx: Trx,
  before: MedicineKey | Medicine,
  draft: MedicineDraft,
): Promise<Medicine> {
  const stored = 'schedules' in before ? before : undefined;
  const fields = {
    name: draft.name.trim(),
    strength: draft.strength.trim(),
    ...reschedule(stored?.schedules ?? [], draft, draft.times, wallTime(Date.now())),
  };
  const medicine = checked(
    medicineSchema,
    stored
      ? revise(MEDICINE_PARTS, stored, fields)
      : { ...before, ...fields, updatedAt: nextStamp() },
  );
  await medicineTable.put(trx, [medicine]);
  return medicine;
}

function change(
  db: Db,
  { id, profileId }: MedicineKey,
  edit: (current: MedicineDraft) => MedicineDraft,
): Promise<Medicine> {
  return commit(db, async (trx) => {
    const stored = await findMedicine(trx, profileId, id);
    if (!stored) throw new Refusal('This medicine has been deleted.');
    await keptDraft(id).clear(trx, profileId);
    return store(trx, stored, edit(draftOf(stored)));
  });
}

export const addMedicine = (db: Db, profileId: string, draft: MedicineDraft): Promise<Medicine> =>
  commit(db, async (trx) => {
    await keptDraft().clear(trx, profileId);
    return store(trx, { id: newId(), profileId }, valid(draft));
  });

/** Writes only the given fields, so a change that arrived meanwhile is kept. */
export const editMedicine = (
  db: Db,
  key: MedicineKey,
  changes: Partial<MedicineDraft>,
): Promise<Medicine> => change(db, key, (current) => valid({ ...current, ...changes }));

export const pauseMedicine = (db: Db, key: MedicineKey): Promise<Medicine> =>
  change(db, key, (current) => ({ ...current, active: false }));

export const stopMedicine = (db: Db, key: MedicineKey): Promise<Medicine> =>
  change(db, key, (current) => {
    const today = localDay();
    const startDate = current.startDate < today ? current.startDate : today;
    return { ...current, active: false, startDate, endDate: today };
  });

/** A paused medicine keeps its end date. A stopped one starts again without one. */
export const resumeMedicine = (db: Db, key: MedicineKey): Promise<Medicine> =>
  change(db, key, (current) => ({
    ...current,
    active: true,
    endDate: stateOf(current, localDay()) === 'stopped' ? undefined : current.endDate,
  }));

/** Its doses go with it. */
export function deleteMedicine(db: Db, { id, profileId }: MedicineKey): Promise<void> {
  return commit(db, async (trx) => {
    const stored = await findMedicine(trx, profileId, id);
    await keptDraft(id).clear(trx, profileId);
    if (stored) await medicineTable.put(trx, [markDeleted(stored)]);
  });
}
