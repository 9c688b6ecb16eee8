import { DUE_FOR_MS } from '@/features/readings/domain/testTimer';
import type { Addressee, ReminderSource } from '@/features/reminders/application/replanReminders';
import type { Reminder } from '@/features/reminders/domain/reminder';
import { nameTime, weekdayAndDate } from '@/shared/utils/dateWords';
import { addDays } from '@/shared/utils/days';
import { groupBy } from '@/shared/utils/groupBy';

import type { Measurement } from '../domain/measurement';
import type { TestedType } from '../domain/routineTest';
import { nameMeasurement } from '../domain/wording';
import { loadMeasurements } from './loadMeasurements';

const DAYS_IN_A_WEEK = 7;

const IN_A_SENTENCE: Record<TestedType, string> = {
  glucose: 'blood sugar',
  bp: 'blood pressure',
  weight: 'weight',
};

const joinWithAnd = (words: readonly string[]): string =>
  words.join(', ').replace(/, (?!.*, )/, ' and ');

function reminderFor(group: [Measurement, ...Measurement[]], addressee: Addressee): Reminder {
  const { id: profileId, name, locked } = addressee;
  const [first] = group;
  const { day, time, at, timer } = first;
  const things = [...new Set(group.map(({ tested }) => IN_A_SENTENCE[tested.type]))];
  const what = locked ? 'Due' : `${group.map(nameMeasurement).join(', ')}: due`;
  const ring = timer ? first.id : `measurements/${profileId}/${at}`;
  return {
    // A lock changes the id, so that a reminder that is showing what to test is taken away.
    id: locked ? `${ring}/locked` : ring,
    purpose: timer ? 'timer' : 'measurement',
    at,
    until: at + DUE_FOR_MS,
    followsClock: !timer,
    locked,
    title: `${name}: ${locked ? 'time for a reading' : `time to check your ${joinWithAnd(things)}`}`,
    body: `${what} at ${nameTime(time)} on ${weekdayAndDate(day, day)}.`,
    subject: {
      kind: 'measurements',
      profileId,
      ids: group.map(({ id }) => id),
      form: first.tested,
    },
  };
}

/** One for each timer, and one for the routine's measurements that are due together. */
export const measurementReminders: ReminderSource = async (db, addressee, { now, lastDay }) => {
  // A routine repeats each week, so the week after the last day holds its next measurement.
  const all = await loadMeasurements(db, addressee.id, now, addDays(lastDay, DAYS_IN_A_WEEK));
  const open = all.filter(({ reading }) => !reading);
  const groups = groupBy(open, ({ id, at, timer }) => (timer ? id : at));
  return [...groups.values()].map((group) => reminderFor(group, addressee));
};
