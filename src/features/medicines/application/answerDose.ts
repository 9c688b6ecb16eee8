import type { DoseSubject } from '@/features/reminders/domain/reminder';
import { commit } from '@/shared/db/commit';
import { localState } from '@/shared/db/localState';
import type { Db, Trx } from '@/shared/db/tables';
import { markDeleted, nextStamp, type Stamp } from '@/shared/records/record';
import { DAY_MS, toZonedTime } from '@/shared/utils/days';
import { Refusal } from '@/shared/utils/errors';

import { canSnooze, doseId, isSettled, SNOOZE_MS, type Answer, type Dose } from '../domain/dose';
import { doseEventTable } from '../infrastructure/doseEventTable';
import { loadDoses } from './loadDoses';

const REMEMBERED_ANSWERS = 200;
// Longer than the days on which one dose can be answered and snoozed.
const SNOOZE_BACKDATING_MS = 7 * DAY_MS;

/** The latest reminder buttons that were acted on. Android can deliver one several times. */
const answeredReminders = localState<string[]>('answeredReminders');

async function findDoses(
  trx: Trx,
  { profileId, day, ids }: Omit<DoseSubject, 'kind'>,
): Promise<Dose[]> {
  const { doses } = await loadDoses(trx, profileId, { from: day, to: day });
  return doses.filter((dose) => ids.includes(doseId(dose)));
}

async function findAgain(trx: Trx, dose: Dose): Promise<Dose> {
  const { profileId } = dose.medicine;
  const [current] = await findDoses(trx, { profileId, day: dose.day, ids: [doseId(dose)] });
  if (!current) throw new Refusal('This dose is no longer in the schedule.');
  return current;
}

/**
 * A snooze is stamped in the past, though after the version that it replaces. So the last write
 * can still win everywhere, and a Taken or Skipped that this phone has not seen yet beats it.
 */
function snoozeStamp(now: number, previous?: Stamp): Stamp {
  const earliest = previous ? Date.parse(previous) + 1 : 0;
  return new Date(Math.max(now - SNOOZE_BACKDATING_MS, earliest)).toISOString();
}

async function record(trx: Trx, dose: Dose, status: Answer, now: number): Promise<void> {
  const { medicine, medicineId, day, slotId, event } = dose;
  const id = doseId(dose);
  const previous = (await doseEventTable.find(trx, [id])).get(id)?.updatedAt;
  await doseEventTable.put(trx, [
    {
      id,
      profileId: medicine.profileId,
      medicineId,
      day,
      slotId,
      scheduledAt: event && isSettled(dose) ? event.scheduledAt : toZonedTime(dose.scheduledAt),
      status,
      actedAt: new Date(now).toISOString(),
      snoozeUntil: status === 'snoozed' ? new Date(now + SNOOZE_MS).toISOString() : undefined,
      updatedAt: status === 'snoozed' ? snoozeStamp(now, previous) : nextStamp(previous),
      deleted: false,
    },
  ]);
}

/** An answer given in the app, which may correct an earlier one. */
export function answerDose(db: Db, dose: Dose, answer: Answer): Promise<void> {
  return commit(db, async (trx) => {
    const now = Date.now();
    const current = await findAgain(trx, dose);
    if (answer === 'snoozed' && !canSnooze(current, now)) {
      throw new Refusal('This dose can no longer be snoozed.');
    }
    await record(trx, current, answer, now);
  });
}

/** Puts the dose back as it was when it was loaded. */
export function undoAnswer(db: Db, before: Dose): Promise<void> {
  return commit(db, async (trx) => {
    const { event } = await findAgain(trx, before);
    if (!event) return;
    const restored = before.event && { ...before.event, updatedAt: nextStamp(event.updatedAt) };
    await doseEventTable.put(trx, [restored ?? markDeleted(event)]);
  });
}

/** Leaves the dose pending or missed, as the clock decides. */
export const withdrawAnswer = (db: Db, dose: Dose): Promise<void> =>
  undoAnswer(db, { ...dose, event: undefined });

/**
 * A reminder's button. It counts once, and never overrules an answer that was given meanwhile.
 * Returns the number of doses that it answered.
 */
export function answerReminder(
  db: Db,
  reminderId: string,
  subject: DoseSubject,
  answer: Answer,
): Promise<number> {
  return commit(db, async (trx) => {
    const now = Date.now();
    const tap = `${reminderId}/${answer}`;
    const earlier = (await answeredReminders.read(trx, subject.profileId)) ?? [];
    if (earlier.includes(tap)) return 0;
    const doses = await findDoses(trx, subject);
    if (doses.length === 0) return 0;
    const open = doses.filter((dose) =>
      answer === 'snoozed' ? canSnooze(dose, now) : !isSettled(dose),
    );
    for (const dose of open) await record(trx, dose, answer, now);
    const remembered = [...earlier, tap].slice(-REMEMBERED_ANSWERS);
    await answeredReminders.write(trx, remembered, subject.profileId);
    return open.length;
  });
}
