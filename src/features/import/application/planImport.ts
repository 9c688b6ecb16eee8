import type { Profile } from '@/features/profiles/domain/profile';
import type { DayRange } from '@/features/readings/domain/period';
import type { Reading } from '@/features/readings/domain/reading';
import { describeValue } from '@/features/readings/domain/wording';
import { eachReadingBatch } from '@/features/readings/infrastructure/readingQueries';
import { readingTable } from '@/features/readings/infrastructure/readingTable';
import { refuseIfNoRoom } from '@/features/records/application/roomForImport';
import type { Db } from '@/shared/db/tables';
import { batchesOf } from '@/shared/utils/batches';
import { formatDay, nameMoment } from '@/shared/utils/dateWords';
import { addDays, dayOf } from '@/shared/utils/days';
import { countOf } from '@/shared/utils/numbers';

import type { Ask, Question } from '../domain/questions';
import { compare, type Identified, type Pair } from '../domain/sameReading';
import { undoneImports } from './importMemory';

const IDS_IN_A_QUERY = 20_000;

export function daysSpanned(found: readonly Identified[]): DayRange | undefined {
  const days = [...new Set(found.map(({ entry }) => dayOf(entry.takenAt)))].sort();
  return days[0] ? { from: days[0], to: days.at(-1) ?? days[0] } : undefined;
}

function aboutCorrected([{ line, entry }, logged]: Pair, count: number, units: Profile): Question {
  const [now, before] = [entry, logged].map(
    (one) => `${describeValue(one, units)} on ${nameMoment(one.takenAt, formatDay)}`,
  );
  return {
    key: 'corrected',
    title: `${countOf(count, 'reading')} changed since the last import. Which is right?`,
    hint: `Line ${line} now says ${now}. The logbook has ${before}.`,
    options: { file: 'The file', logbook: 'The logbook', both: 'Both: they are separate readings' },
    forThisFileOnly: true,
  };
}

const aboutDeleted = (count: number): Question => ({
  key: 'deleted',
  title: `Bring back ${countOf(count, 'reading')} that you deleted?`,
  options: { no: 'No', yes: 'Yes' },
  proposed: 'no',
  forThisFileOnly: true,
});

export interface Plan {
  toAdd: Identified[];
  /** The logbook's readings that the file corrects. */
  toReplace: Reading[];
  alreadyThere: number;
  deletedEarlier: number;
}

/** Works out what a file adds to the logbook as it is now. */
export async function planImport(
  db: Db,
  profile: Profile,
  found: Identified[],
  ask: Ask,
): Promise<Plan> {
  const logged = new Map<string, Reading>();
  const days = daysSpanned(found);
  if (!days) return { toAdd: [], toReplace: [], alreadyThere: 0, deletedEarlier: 0 };
  // In another time zone the same moment can fall on the day before or after.
  const around = { from: addDays(days.from, -1), to: addDays(days.to, 1) };
  await eachReadingBatch(db, profile, around, (some) =>
    some.forEach((one) => logged.set(one.id, one)),
  );

  // A reading that came in before and is not on the file's days any more was moved or deleted.
  const undone = (await undoneImports.read(db, profile.id)) ?? [];
  const wasUndone = (stamp: string): boolean =>
    undone.some(([from, to]) => stamp >= from && stamp <= to);
  const [marked, deleted] = [new Set<string>(), new Set<string>()];
  const missing = found.map(({ id }) => id).filter((id) => !logged.has(id));
  for (const ids of batchesOf(missing, IDS_IN_A_QUERY)) {
    for (const [id, one] of await readingTable.find(db, ids)) {
      if (one.deleted) marked.add(id);
      else logged.set(id, one);
      if (one.deleted && !wasUndone(one.updatedAt)) deleted.add(id);
    }
  }
  if (deleted.size > 0 && ask(aboutDeleted(deleted.size)) === 'yes') deleted.clear();

  const wanted = found.filter(({ id }) => !deleted.has(id));
  const { fresh, corrected } = compare(wanted, logged);
  const right = corrected[0] && ask(aboutCorrected(corrected[0], corrected.length, profile));
  const toAdd = right === 'logbook' ? fresh : [...fresh, ...corrected.map(([one]) => one)];
  const toReplace = right === 'file' ? corrected.map(([, old]) => old) : [];
  await refuseIfNoRoom(db, profile.id, toAdd, toAdd.filter(({ id }) => marked.has(id)).length);
  const alreadyThere = wanted.length - toAdd.length;
  return { toAdd, toReplace, alreadyThere, deletedEarlier: deleted.size };
}
