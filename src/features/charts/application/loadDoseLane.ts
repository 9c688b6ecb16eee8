import { loadDoses } from '@/features/medicines/application/loadDoses';
import { nameDose } from '@/features/medicines/domain/wording';
import type { Db } from '@/shared/db/tables';
import { nameTime } from '@/shared/utils/dateWords';
import { clockOf, dayOf, minuteOfDay, type Day } from '@/shared/utils/days';
import { countOf } from '@/shared/utils/numbers';

import type { Lane, Point } from '../domain/lane';

// Tablets that are swallowed together are rarely marked in the same minute.
const TOGETHER_MINUTES = 20;

/** One day's taken doses, at the time when they were taken if that is known. */
export async function loadDoseLane(db: Db, profileId: string, day: Day): Promise<Lane[]> {
  const { doses } = await loadDoses(db, profileId, { from: day, to: day });
  const taken = doses
    .filter(({ event }) => event?.status === 'taken')
    .map((dose) => {
      const takenAt = dose.event?.takenAt;
      return { dose, time: takenAt && dayOf(takenAt) === day ? clockOf(takenAt) : dose.time };
    })
    .sort((a, b) => minuteOfDay(a.time) - minuteOfDay(b.time));

  const sittings: (typeof taken)[] = [];
  for (const one of taken) {
    const last = sittings.at(-1);
    if (last?.[0] && minuteOfDay(one.time) - minuteOfDay(last[0].time) <= TOGETHER_MINUTES)
      last.push(one);
    else sittings.push([one]);
  }
  const points = sittings.flatMap(([first, ...others]): Point[] => {
    if (!first) return [];
    const lines = [first, ...others].map(({ dose, time }) =>
      [`${nameTime(time)}: ${nameDose(dose)}`, dose.amount].filter(Boolean).join(', '),
    );
    const label =
      others.length > 0 ? countOf(lines.length, 'dose') : first.dose.medicine.name.slice(0, 14);
    return [{ minute: minuteOfDay(first.time), event: { label, words: lines.join('\n') } }];
  });
  return points.length > 0
    ? [
        {
          key: 'doses',
          title: 'Doses taken',
          style: 'events',
          bands: [],
          line: [],
          numbered: true,
          points,
        },
      ]
    : [];
}
