import type { DayRange } from '@/features/readings/domain/period';
import type { Reading } from '@/features/readings/domain/reading';
import { localState, type LocalState } from '@/shared/db/localState';
import type { Db } from '@/shared/db/tables';
import { derivedId } from '@/shared/records/derivedId';
import type { Stamp } from '@/shared/records/record';
import type { OnProgress } from '@/shared/utils/batches';

import type { Answers } from '../domain/questions';
import { readSheet, type Sheet } from '../domain/sheet';

export interface FinishedImport {
  /** Each of its readings carries this as `sourceId`. */
  id: string;
  fileName: string;
  count: number;
  days: DayRange;
  /** The readings that the file corrected, for Undo to put back. */
  replaced?: Reading[];
}

/** Kept so that a wrong import can still be undone after a look at History. */
export const lastImport = localState<FinishedImport>('lastImport');

/** The stamps between which each Undo deleted readings. The person did not mean those to stay out. */
export const undoneImports = localState<[first: Stamp, last: Stamp][]>('undoneImports');

export const answersFor = (layout: string): LocalState<Answers> =>
  localState(`importAnswers/${layout}`);

export interface ChosenFile {
  name: string;
  sheet: Sheet;
  /** The same for any file with these headings. */
  layout: string;
  /** From the last import of such a file. */
  remembered: Answers;
}

export async function openFile(
  db: Db,
  profileId: string,
  { name, text }: { name: string; text: string },
  onProgress?: OnProgress,
): Promise<ChosenFile> {
  const sheet = await readSheet(text, onProgress);
  const headings = sheet.columns.map(({ heading }) => heading);
  const layout = derivedId('import', ...headings);
  // Two files without headings have nothing to show that they are alike.
  const remembered = headings.join('') && (await answersFor(layout).read(db, profileId));
  return { name, sheet, layout, remembered: remembered || {} };
}
