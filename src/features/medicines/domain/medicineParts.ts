import type { Parts } from '@/shared/records/parts';
import { nextStamp } from '@/shared/records/record';
import { sameData } from '@/shared/utils/canonicalJson';
import { toZonedTime } from '@/shared/utils/days';

import type { DoseEvent } from './dose';
import { restate } from './editHistory';
import { historyFields, prescriptionOf, presentSchedule, tidyHistory } from './history';
import type { Change, Medicine } from './medicine';

const joined = (earlier: Medicine, later: Medicine): Change[] =>
  tidyHistory([...earlier.history, ...later.history]);

/** The past stays, and the wanted version's present prescription is in force from now on. */
function goBack(current: Medicine | undefined, wanted: Medicine): Partial<Medicine> {
  const history = current ? joined(wanted, current) : wanted.history;
  const present = (changes: Change[]): ReturnType<typeof prescriptionOf> =>
    prescriptionOf(presentSchedule(changes));
  const prescription = present(wanted.history);
  const inForce = current && sameData(present(history), prescription);
  return historyFields(inForce ? history : restate(history, prescription, toZonedTime(Date.now())));
}

/** The main part is the name. */
export const MEDICINE_PARTS: Parts<Medicine> = {
  history: {
    fields: ['history', 'strength', 'times', 'days', 'startDate', 'endDate', 'active'],
    revives: true,
    join: (earlier, later) => historyFields(joined(earlier, later)),
    revert: goBack,
  },
};

const noteOf = ({ note, notedAt }: DoseEvent): Partial<DoseEvent> => ({ note, notedAt });

/** The main part is the answer. A note has a time of its own, so a later answer without one keeps it. */
export const DOSE_PARTS: Parts<DoseEvent> = {
  note: {
    fields: ['note', 'notedAt'],
    join: (earlier, later) =>
      noteOf((earlier.notedAt ?? '') > (later.notedAt ?? '') ? earlier : later),
    revert: (current, wanted) =>
      current && current.note !== wanted.note
        ? { notedAt: nextStamp(current.notedAt) }
        : noteOf(current ?? wanted),
  },
};
