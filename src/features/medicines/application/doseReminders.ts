import type { DayRange } from '@/features/readings/domain/period';
import type { Addressee, ReminderSource } from '@/features/reminders/application/replanReminders';
import { SECOND_RING_MINUTES, wantsSecondRing } from '@/features/reminders/application/secondRing';
import type { Reminder } from '@/features/reminders/domain/reminder';
import { currentClock } from '@/shared/clock/clock';
import { sameData } from '@/shared/utils/canonicalJson';
import { nameTime, weekdayAndDate } from '@/shared/utils/dateWords';
import { addDays, DAY_MS, localDay, localInstant, MINUTE_MS, type Day } from '@/shared/utils/days';
import { groupBy } from '@/shared/utils/groupBy';
import { countOf } from '@/shared/utils/numbers';

import { daysStillDue, doseId, missedAt, willRing, type Dose } from '../domain/dose';
import { dosesAfter, dosesBetween } from '../domain/dosesBetween';
import { describeDose, joinDetails, nameDose } from '../domain/wording';
import { listMedicines } from '../infrastructure/medicineTable';
import { loadEvents } from './loadDoses';

const STRETCH_DAYS = 14;

type DueTogether = [Dose, ...Dose[]];
type Words = Pick<Reminder, 'title' | 'body'>;

function listDose(dose: Dose): string {
  const how = describeDose(dose);
  return how ? `${nameDose(dose)} (${how})` : nameDose(dose);
}

/** Each names its date, so that one left from yesterday cannot pass for today's. */
function wordsFor(
  doses: DueTogether,
  { name, locked }: Addressee,
): Record<'first' | 'second', Words> {
  const [dose] = doses;
  const [hour, date] = [nameTime(dose.time), weekdayAndDate(dose.day, dose.day)];
  if (doses.length === 1 && !locked) {
    const body = joinDetails(`${name}: due at ${hour} on ${date}`, describeDose(dose));
    return {
      first: { title: nameDose(dose), body },
      second: { title: `Not marked yet: ${nameDose(dose)}`, body },
    };
  }
  const medicines = `${name}: ${countOf(doses.length, 'medicine')}`;
  const list = locked ? 'Open this to see more.' : doses.map(listDose).join(', ');
  return {
    first: { title: `${medicines} due at ${hour}`, body: `For ${date}. ${list}` },
    second: { title: `${medicines} not marked yet`, body: `Due at ${hour} on ${date}. ${list}` },
  };
}

const endOf = (day: Day): number => localInstant(addDays(day, 1), '00:00');

function ringsFor(doses: DueTogether, addressee: Addressee): [first: Reminder, second: Reminder] {
  const { id: profileId, locked } = addressee;
  const [dose] = doses;
  const { day, time, dueAt: at } = dose;
  const { first, second } = wordsFor(doses, addressee);
  // A lock changes the id, so that a reminder that is showing medicines' names is taken away.
  const id = `${locked ? 'doses' : 'namedDoses'}/${profileId}/${day}/${time}/${at}`;
  const shared = {
    locked,
    until: Math.max(endOf(day), missedAt(dose)),
    followsClock: at === dose.scheduledAt,
    subject: { kind: 'doses' as const, profileId, day, ids: doses.map(doseId) },
  };
  const again = at + SECOND_RING_MINUTES * MINUTE_MS;
  return [
    { ...shared, ...first, purpose: 'dose', id, at },
    { ...shared, ...second, purpose: 'secondRing', id: `${id}/again`, at: again },
  ];
}

function remindersFor(doses: readonly Dose[], addressee: Addressee): Reminder[] {
  const groups = groupBy(
    doses.filter(willRing),
    ({ day, time, dueAt }) => `${day}/${time}/${dueAt}`,
  );
  return [...groups.values()].flatMap((together) => ringsFor(together, addressee));
}

/** The days around today, where answers change things, then fortnights that stay put as days pass. */
function stretchesOf(today: Day, lastDay: Day): DayRange[] {
  const stretches = [{ ...daysStillDue(today), to: addDays(today, 1) }];
  for (let from = addDays(today, 2); from <= lastDay;) {
    const end = addDays(from, STRETCH_DAYS - 1 - ((Date.parse(from) / DAY_MS) % STRETCH_DAYS));
    stretches.push({ from, to: end < lastDay ? end : lastDay });
    from = addDays(end, 1);
  }
  return stretches;
}

interface Worked {
  inputs: unknown[];
  reminders: Reminder[];
}

// By profile. Two months of doses take a phone too long to work out again after each answer.
const lastWorked = new Map<string, Worked[]>();

/** One for the unanswered doses that are due together, and a second ring for them if it is wanted. */
export const doseReminders: ReminderSource = async (db, addressee, { now, lastDay }) => {
  const medicines = await listMedicines(db, addressee.id);
  if (medicines.length === 0) return [];
  const worked: Worked[] = [];
  function workOut(own: unknown[], doses: () => Dose[]): void {
    const inputs = [...own, medicines, addressee, currentClock()];
    const known = lastWorked.get(addressee.id)?.find((each) => sameData(each.inputs, inputs));
    worked.push(known ?? { inputs, reminders: remindersFor(doses(), addressee) });
  }

  for (const range of stretchesOf(localDay(now), lastDay)) {
    const events = await loadEvents(db, medicines, range);
    workOut([range, events], () => dosesBetween(medicines, events, range));
  }
  workOut([lastDay], () => medicines.flatMap((each) => dosesAfter(each, [], endOf(lastDay), 1)));
  lastWorked.set(addressee.id, worked);

  const ringsTwice = await wantsSecondRing(db, addressee.id);
  return worked
    .flatMap(({ reminders }) => reminders)
    .filter(({ purpose }) => ringsTwice || purpose === 'dose');
};
