import { statusOf, type Dose } from '@/features/medicines/domain/dose';
import { nameDose } from '@/features/medicines/domain/wording';
import type { Units } from '@/features/readings/domain/scale';
import { headlineOf } from '@/features/readings/domain/wording';
import type { Measurement } from '@/features/routine/domain/measurement';
import { nameMeasurement, SHORT_NAMES } from '@/features/routine/domain/wording';
import { groupBy } from '@/shared/utils/groupBy';
import { countOf } from '@/shared/utils/numbers';
import { capitalise } from '@/shared/utils/text';

import { stateOfDose, stateOfMeasurement, statesOf, type Tasks } from './agenda';

function describeMeasurement(measurement: Measurement, units: Units, now: number): string {
  const { reading, tested } = measurement;
  const words = reading
    ? `${SHORT_NAMES[tested.type]} ${headlineOf(reading, units).figure}`
    : nameMeasurement(measurement);
  const ending = stateOfMeasurement(measurement, now) === 'missed' ? ' not logged' : '';
  return `${words.charAt(0).toLowerCase()}${words.slice(1)}${ending}`;
}

function describeDoses(doses: readonly Dose[], now: number): string[] {
  const outcomeOf = (dose: Dose): string =>
    ['done', 'missed'].includes(stateOfDose(dose, now)) ? ` ${statusOf(dose, now)}` : '';
  return [...groupBy(doses, outcomeOf)].map(
    ([outcome, alike]) =>
      `${alike.length > 1 ? countOf(alike.length, 'medicine') : nameDose(alike[0])}${outcome}`,
  );
}

/** "Sugar 112, pressure 132/84", "2 medicines taken, Aspirin 75 mg missed", "Sugar after lunch". */
export function describeTasks({ doses, measurements }: Tasks, units: Units, now: number): string {
  const tests = measurements.map((each) => describeMeasurement(each, units, now)).join(', ');
  return [capitalise(tests), ...describeDoses(doses, now)].filter(Boolean).join(', ');
}

/** "2 of 8 done". */
export function describeProgress(tasks: Tasks, now: number): string {
  const states = statesOf(tasks, now);
  return `${states.filter((state) => state === 'done').length} of ${states.length} done`;
}

/** "5 done, 1 medicine missed, 2 tests not logged". */
export function describePast({ doses, measurements }: Tasks, now: number): string {
  const count = (tasks: Partial<Tasks>, wanted: string): number =>
    statesOf({ doses: [], measurements: [], ...tasks }, now).filter((state) => state === wanted)
      .length;
  const done = count({ doses, measurements }, 'done');
  const [missed, unlogged] = [count({ doses }, 'missed'), count({ measurements }, 'missed')];
  return [
    done > 0 && `${done} done`,
    missed > 0 && `${countOf(missed, 'medicine')} missed`,
    unlogged > 0 && `${countOf(unlogged, 'test')} not logged`,
  ]
    .filter(Boolean)
    .join(', ');
}
