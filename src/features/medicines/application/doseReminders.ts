import type { Addressee, ReminderSource } from '@/features/reminders/application/replanReminders';
import { isCurrent, PLANNED_DAYS } from '@/features/reminders/domain/plan';
import type { Reminder } from '@/features/reminders/domain/reminder';
import { nameTimeFrom } from '@/shared/utils/dateWords';
import { addDays, localDay } from '@/shared/utils/days';
import { countOf } from '@/shared/utils/numbers';

import { doseId, dosesBetween, isSettled, type Dose } from '../domain/dose';
import { fullName } from '../domain/wording';
import { loadDoses } from './loadDoses';

// Yesterday's dose can be snoozed past midnight.
const DAYS_BACK = 2;
// Every schedule repeats within a week, so this finds the first dose that the plan leaves out.
const WEEK = 7;

type DueTogether = [Dose, ...Dose[]];

function reminderFor(doses: DueTogether, { id, name, locked }: Addressee): Reminder {
  const [first] = doses;
  const { medicine, day, time, dueAt: at } = first;
  const due = `due at ${nameTimeFrom(localDay(at), `${day}T${time}`)}`;
  const subject = { kind: 'doses' as const, profileId: id, day, ids: doses.map(doseId) };
  if (locked) {
    const title = `${name}: ${countOf(doses.length, 'medicine')} ${due}`;
    const body = 'Open this to see more.';
    return { id: `doses/${id}/${day}/${time}/${at}`, at, title, body, subject };
  }
  const title = fullName(medicine);
  return { id: `dose/${doseId(first)}/${at}`, at, title, body: `${name}: ${due}`, subject };
}

function groupByTime(doses: readonly Dose[]): DueTogether[] {
  const groups = new Map<string, DueTogether>();
  for (const dose of doses) {
    const key = `${dose.day}/${dose.time}/${dose.dueAt}`;
    groups.set(key, [dose, ...(groups.get(key) ?? [])]);
  }
  return [...groups.values()];
}

/** One for each unanswered dose. A locked profile's name no medicine, so those due together share one. */
export const doseReminders: ReminderSource = async (db, addressee, now) => {
  const today = localDay(now);
  const to = addDays(today, PLANNED_DAYS + WEEK);
  const near = await loadDoses(db, addressee.id, { from: addDays(today, -DAYS_BACK), to });
  const far = near.medicines
    .filter(({ startDate }) => startDate > addDays(today, PLANNED_DAYS))
    .flatMap((medicine) =>
      dosesBetween([medicine], [], {
        from: medicine.startDate,
        to: addDays(medicine.startDate, WEEK),
      }),
    )
    .filter(({ day }) => day > to);
  const open = [...near.doses, ...far].filter(
    (dose) => dose.medicine.active && !isSettled(dose) && isCurrent({ at: dose.dueAt }, now),
  );
  const groups = addressee.locked ? groupByTime(open) : open.map((dose): DueTogether => [dose]);
  return groups.map((doses) => reminderFor(doses, addressee));
};
