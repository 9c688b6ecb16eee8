import type { Profile } from '@/features/profiles/domain/profile';
import { refuseIfTooMany } from '@/features/records/application/roomForImport';
import type { Db } from '@/shared/db/tables';
import { BATCH_SIZE, batchesOf, letScreenDraw, type OnProgress } from '@/shared/utils/batches';

import { tableOf } from '../domain/layout';
import { ownColumns, ownRowReader } from '../domain/ownRows';
import { interview, Unanswered, withAnswer, type Answering, type Asked } from '../domain/questions';
import { columnQuestions } from '../domain/roles';
import { identifier } from '../domain/sameReading';
import type { Sheet } from '../domain/sheet';
import { tableRowReader } from '../domain/tableRows';
import { startTally, type Tally } from '../domain/tally';
import { planImport, type Plan } from './planImport';

export type Findings = Plan & Tally;

export interface Preview {
  /** The columns, as confirmed. There are none to confirm in the app's own export. */
  columns: Asked[];
  /** All the other questions so far, with their answers. */
  questions: Asked[];
  /** Unset while a question is open. */
  findings?: Findings;
}

/** Reads every row and saves nothing. `onProgress` may throw to give up. */
export async function previewImport(
  db: Db,
  profile: Profile,
  sheet: Sheet,
  answering: Answering,
  onProgress?: OnProgress,
): Promise<Preview> {
  const { ask, asked } = interview(answering);
  const own = ownColumns(sheet);
  const confirmed = own
    ? []
    : columnQuestions(sheet).map((one) => one && withAnswer(one, answering));
  const columns = confirmed.flatMap((one) => one ?? []);
  if (columns.some(({ answer }) => !answer)) return { columns, questions: [] };
  const roles = confirmed.map((one) => one?.answer ?? 'leftOut');

  try {
    const readRow = own
      ? ownRowReader(sheet, own, ask)
      : tableRowReader(tableOf(sheet, roles, ask));
    const [tally, add] = startTally(readRow, identifier(profile.id), !own);
    for (const [at, rows] of batchesOf(sheet.rows).entries()) {
      await letScreenDraw();
      onProgress?.(at * BATCH_SIZE, sheet.rows.length);
      rows.forEach(add);
      refuseIfTooMany(tally.found.length);
    }
    const plan = await planImport(db, profile, tally.found, ask);
    return { columns, questions: [...asked.values()], findings: { ...tally, ...plan } };
  } catch (error) {
    if (error instanceof Unanswered) return { columns, questions: [...asked.values()] };
    throw error;
  }
}
