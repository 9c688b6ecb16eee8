import { commit } from '@/shared/db/commit';
import type { Db, Trx } from '@/shared/db/tables';
import { newId } from '@/shared/records/newId';
import { revise } from '@/shared/records/parts';
import { nextStamp } from '@/shared/records/record';
import { checked } from '@/shared/records/schemas';
import { dayOf, toZonedTime } from '@/shared/utils/days';
import { Refusal } from '@/shared/utils/errors';

import { doseId, EXTRA_SLOT, isExtra, isSettled, type Dose, type DoseEvent } from '../domain/dose';
import { detailFaults, type DoseDetails } from '../domain/doseDetails';
import { doseEventSchema } from '../domain/doseEventSchema';
import { scheduleAt } from '../domain/dosesBetween';
import type { MedicineKey } from '../domain/medicine';
import { DOSE_PARTS } from '../domain/medicineParts';
import { doseEventTable } from '../infrastructure/doseEventTable';
import { findAgain, type GivenAnswer } from './answerDose';
import { requireMedicine } from './saveMedicine';

function refuseFaults(details: DoseDetails): void {
  const fault = Object.values(detailFaults(details, Date.now())).find(Boolean);
  if (fault) throw new Refusal(fault);
}

function noteFields(typed: string | undefined, before?: DoseEvent): Partial<DoseEvent> {
  const note = typed?.trim() || undefined;
  return typed === undefined || note === before?.note
    ? {}
    : { note, notedAt: nextStamp(before?.notedAt) };
}

async function store(trx: Trx, event: DoseEvent): Promise<DoseEvent> {
  const valid = checked(doseEventSchema, event);
  await doseEventTable.put(trx, [valid]);
  return valid;
}

/** A dose that no schedule asked for. Unless told otherwise, it was the usual amount, taken now. */
export function recordExtraDose(
  db: Db,
  key: MedicineKey,
  details: DoseDetails = {},
): Promise<GivenAnswer> {
  return commit(db, async (trx) => {
    refuseFaults(details);
    const { history } = await requireMedicine(trx, key);
    const { takenAt = toZonedTime(Date.now()) } = details;
    const { amount: usual, dosingId } = scheduleAt(history, Date.parse(takenAt));
    const amount = details.amount?.trim() ?? usual;
    const dose = { medicineId: key.id, day: dayOf(takenAt), slotId: `${EXTRA_SLOT}${newId()}` };
    const after = await store(trx, {
      ...dose,
      id: doseId(dose),
      profileId: key.profileId,
      scheduledAt: takenAt,
      status: 'taken',
      actedAt: nextStamp(),
      takenAt,
      dosingId,
      amount: amount === usual ? undefined : amount,
      ...noteFields(details.note),
      updatedAt: nextStamp(),
      deleted: false,
    });
    return { after };
  });
}

/** Writes only the given details, so a note alone does not count as a new answer. */
export function correctDose(db: Db, shown: Dose, details: DoseDetails): Promise<void> {
  return commit(db, async (trx) => {
    refuseFaults(details);
    const dose = await findAgain(trx, shown);
    const { event } = dose;
    if (!event || !isSettled(dose))
      throw new Refusal('This dose is no longer marked as taken or skipped.');
    const { takenAt, amount } = details;
    const extra = isExtra(dose);
    if (extra && takenAt && dayOf(takenAt) !== dose.day)
      throw new Refusal(
        'An extra dose cannot be moved to another day. Remove it and record it again.',
      );
    await store(
      trx,
      revise(DOSE_PARTS, event, {
        ...(takenAt && event.status === 'taken' && { takenAt }),
        ...(takenAt && extra && { scheduledAt: takenAt }),
        ...(amount !== undefined && extra && { amount: amount.trim() }),
        ...noteFields(details.note, event),
      }),
    );
  });
}
