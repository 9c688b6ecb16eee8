import type { DoseSubject } from '@/features/reminders/domain/reminder';
import { commit } from '@/shared/db/commit';
import { localState } from '@/shared/db/localState';
import type { Db, Trx } from '@/shared/db/tables';
import { revise } from '@/shared/records/parts';
import { markDeleted, nextStamp, type Stamp, type Stored } from '@/shared/records/record';
import { sameData } from '@/shared/utils/canonicalJson';
import { DAY_MS, toZonedTime } from '@/shared/utils/days';
import { Refusal } from '@/shared/utils/errors';

import {
  canSnooze,
  doseId,
  doseName,
  isSettled,
  SNOOZE_MS,
  todaysDoses,
  type Answer,
  type Dose,
  type DoseEvent,
} from '../domain/dose';
import { DOSE_PARTS } from '../domain/medicineParts';
import { doseEventTable } from '../infrastructure/doseEventTable';
import { loadDoses } from './loadDoses';

const REMEMBERED_ANSWERS = 200;
// Longer than the days on which one dose can be answered and snoozed.
const SNOOZE_BACKDATING_MS = 7 * DAY_MS;

/** The latest reminder buttons that were acted on. Android can deliver one several times. */
const answeredReminders = localState<string[]>('answeredReminders');

/** An answer that was written, and the one that it replaced. `undoAnswers` takes these. */
export interface GivenAnswer {
  before?: DoseEvent;
  after: DoseEvent;
}

/** The dose as it is stored now, which may differ from what the screen shows. */
export async function findAgain(trx: Trx, shown: Dose): Promise<Dose> {
  const { medicine, day } = shown;
  const { doses } = await loadDoses(trx, medicine.profileId, { from: day, to: day }, [medicine.id]);
  const current = doses.find((dose) => doseName(dose) === doseName(shown));
  if (!current) throw new Refusal('This dose is no longer in the schedule.');
  return current;
}

const justAfter = (stamp: Stamp): Stamp => new Date(Date.parse(stamp) + 1).toISOString();

/**
 * A snooze is stamped in the past, though after the version that it replaces. So the last write
 * can still win everywhere, and a Taken or Skipped that this phone has not seen yet beats it.
 */
function snoozeStamp(now: number, previous?: Stamp): Stamp {
  const backdated = new Date(now - SNOOZE_BACKDATING_MS).toISOString();
  return previous && previous >= backdated ? justAfter(previous) : backdated;
}

async function record(trx: Trx, dose: Dose, status: Answer, now: number): Promise<GivenAnswer> {
  const { medicine, medicineId, day, slotId, dosingId, event: before } = dose;
  const isTakenNow =
    status === 'taken' && (todaysDoses([dose], now).length > 0 || dose.dueAt > now);
  const answer = {
    status,
    actedAt: new Date(now).toISOString(),
    takenAt: isTakenNow ? toZonedTime(now) : undefined,
    snoozeUntil: status === 'snoozed' ? new Date(now + SNOOZE_MS).toISOString() : undefined,
  };
  const id = before?.id ?? doseId(dose);
  const previous = (await doseEventTable.find(trx, [id])).get(id)?.updatedAt;
  const after: DoseEvent =
    before && isSettled(dose)
      ? revise(DOSE_PARTS, before, answer)
      : {
          ...{ id, profileId: medicine.profileId, medicineId, day, slotId, dosingId },
          ...answer,
          scheduledAt: toZonedTime(dose.scheduledAt),
          updatedAt: status === 'snoozed' ? snoozeStamp(now, previous) : nextStamp(previous),
          deleted: false,
        };
  await doseEventTable.put(trx, [after]);
  return { before, after };
}

/**
 * Answers doses together, or corrects their answers. One that has been settled since it was shown
 * is left as it is, so a second tap changes nothing.
 */
export function answerDoses(
  db: Db,
  shown: readonly Dose[],
  answer: Answer,
): Promise<GivenAnswer[]> {
  return commit(db, async (trx) => {
    const now = Date.now();
    const given: GivenAnswer[] = [];
    for (const seen of shown) {
      const dose = await findAgain(trx, seen);
      if (isSettled(dose) && (!isSettled(seen) || dose.event?.status === answer)) continue;
      if (answer === 'snoozed' && !canSnooze(dose, now)) {
        throw new Refusal('This dose can no longer be snoozed.');
      }
      given.push(await record(trx, dose, answer, now));
    }
    return given;
  });
}

const contentOf = ({
  updatedAt,
  stamps,
  ...content
}: Stored<DoseEvent> & Pick<DoseEvent, 'stamps'>): object => content;

/**
 * Takes back the answers that still stand as they were given. Each is stamped just after the one
 * that it takes back, so a later answer from another phone still wins.
 */
export function undoAnswers(db: Db, given: readonly GivenAnswer[]): Promise<void> {
  return commit(db, async (trx) => {
    const stored = await doseEventTable.find(
      trx,
      given.map(({ after }) => after.id),
    );
    const undone = given.flatMap(({ before, after }): Stored<DoseEvent>[] => {
      const current = stored.get(after.id);
      if (!current || !sameData(contentOf(current), contentOf(after))) return [];
      const restored = before ? { ...before, stamps: undefined } : markDeleted(after);
      return [{ ...restored, updatedAt: justAfter(current.updatedAt) }];
    });
    if (undone.length === 0)
      throw new Refusal('This was not undone, because the dose has been changed since.');
    await doseEventTable.put(trx, undone);
  });
}

/** Leaves the dose pending or missed, as the clock decides. An extra dose is removed. */
export function withdrawAnswer(db: Db, shown: Dose): Promise<void> {
  return commit(db, async (trx) => {
    const { event } = await findAgain(trx, shown);
    if (event) await doseEventTable.put(trx, [markDeleted(event)]);
  });
}

/**
 * A reminder's button. It counts once, and never overrules an answer that was given meanwhile.
 * Returns the number of doses that it answered.
 */
export function answerReminder(
  db: Db,
  reminderId: string,
  { profileId, day, ids }: DoseSubject,
  answer: Answer,
): Promise<number> {
  return commit(db, async (trx) => {
    const now = Date.now();
    const tap = `${reminderId}/${answer}`;
    const earlier = (await answeredReminders.read(trx, profileId)) ?? [];
    if (earlier.includes(tap)) return 0;
    const { doses } = await loadDoses(trx, profileId, { from: day, to: day });
    const named = doses.filter((dose) => ids.includes(doseId(dose)));
    if (named.length === 0) return 0;
    const open = named.filter((dose) =>
      answer === 'snoozed' ? canSnooze(dose, now) : !isSettled(dose),
    );
    for (const dose of open) await record(trx, dose, answer, now);
    await answeredReminders.write(trx, [...earlier, tap].slice(-REMEMBERED_ANSWERS), profileId);
    return open.length;
  });
}
