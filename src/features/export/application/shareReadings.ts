import type { Profile } from '@/features/profiles/domain/profile';
import { notePdfMade } from '@/features/readings/application/lastPdf';
import { doctorPageHtml } from '@/features/reports/application/doctorPage';
import { sheetHtml } from '@/features/reports/application/sheets';
import type { Db } from '@/shared/db/tables';
import { sharePdf, shareText } from '@/shared/files/shareFile';
import type { OnProgress } from '@/shared/utils/batches';
import type { Day } from '@/shared/utils/days';

import { filterOf, sheetOf, type ExportChoices } from '../domain/exportChoices';
import { csvPieces } from './csvPieces';

/** Makes the file and opens the share sheet on it. The caller has asked for access to the profile. */
export async function shareReadings(
  db: Db,
  profile: Profile,
  choices: ExportChoices,
  today: Day,
  onProgress?: OnProgress,
): Promise<void> {
  const filter = filterOf(choices, today);
  const options = { ...choices, onProgress };
  const sheet = sheetOf(choices);
  const dates = filter.from ? `${filter.from} to ${filter.to}` : `to ${today}`;
  const title = `${profile.name} ${sheet ?? 'readings'} ${dates}`;
  if (choices.format === 'csv') {
    return shareText(title, 'csv', await csvPieces(db, profile, filter, options));
  }
  const html = await (sheet
    ? sheetHtml(db, profile, sheet, filter, options)
    : doctorPageHtml(db, profile, filter, options));
  await sharePdf(title, html);
  // The file has gone out, so a failure to remember its date must not call the export failed.
  await notePdfMade(db, profile.id, today).catch(console.warn);
}
