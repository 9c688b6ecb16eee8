import type { Addressee, ReminderSource } from '@/features/reminders/application/replanReminders';
import { isCurrent, PLANNED_DAYS } from '@/features/reminders/domain/plan';
import type { Reminder } from '@/features/reminders/domain/reminder';
import { nameTimeFrom } from '@/shared/utils/dateWords';
import { addDays, localDay, localInstant } from '@/shared/utils/days';
import { countOf } from '@/shared/utils/numbers';

import { doseId, willRing, type Dose } from '../domain/dose';
import { dosesAfter } from '../domain/dosesBetween';
import { describeDose, joinDetails, nameDose } from '../domain/wording';
import { listMedicines } from '../infrastructure/medicineTable';
import { loadDosesOf } from './loadDoses';

// Yesterday's dose can be snoozed past midnight.
const DAYS_BACK = 2;

type DueTogether = [Dose, ...Dose[]];

function reminderFor(doses: DueTogether, { id, name, locked }: Addressee): Reminder {
  const [first] = doses;
  const { day, time, dueAt: at } = first;
  const due = `due at ${nameTimeFrom(localDay(at), `${day}T${time}`)}`;
  const subject = { kind: 'doses' as const, profileId: id, day, ids: doses.map(doseId) };
  if (locked) {
    const title = `${name}: ${countOf(doses.length, 'medicine')} ${due}`;
    const body = 'Open this to see more.';
    return { id: `doses/${id}/${day}/${time}/${at}`, at, title, body, subject };
  }
  const body = joinDetails(`${name}: ${due}`, describeDose(first));
  return { id: `dose/${doseId(first)}/${at}`, at, title: nameDose(first), body, subject };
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
  const to = addDays(today, PLANNED_DAYS);
  const medicines = await listMedicines(db, addressee.id);
  const near = await loadDosesOf(db, medicines, { from: addDays(today, -DAYS_BACK), to });
  const beyond = localInstant(addDays(to, 1), '00:00');
  const far = medicines.flatMap((medicine) => dosesAfter(medicine, [], beyond, 1));
  const open = [...near, ...far].filter(
    (dose) => willRing(dose) && isCurrent({ at: dose.dueAt }, now),
  );
  const groups = addressee.locked ? groupByTime(open) : open.map((dose): DueTogether => [dose]);
  return groups.map((doses) => reminderFor(doses, addressee));
};
