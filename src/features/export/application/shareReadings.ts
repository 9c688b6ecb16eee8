import type { Profile } from '@/features/profiles/domain/profile';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import { doctorPageHtml } from '@/features/reports/application/doctorPage';
import type { Db } from '@/shared/db/tables';
import { sharePdf, shareText } from '@/shared/files/shareFile';
import { localDay } from '@/shared/utils/days';

import { csvPieces, type ExportOptions } from './csvPieces';

export type ExportFormat = 'pdf' | 'csv';

/** Makes the file and opens the share sheet on it. The caller has asked for access to the profile. */
export async function shareReadings(
  db: Db,
  profile: Profile,
  filter: ReadingFilter,
  options: ExportOptions & { format: ExportFormat },
): Promise<void> {
  const dates = filter.from ? `${filter.from} to ${filter.to}` : `to ${localDay()}`;
  const title = `${profile.name} readings ${dates}`;
  if (options.format === 'pdf')
    await sharePdf(title, await doctorPageHtml(db, profile, filter, options));
  else await shareText(title, 'csv', await csvPieces(db, profile, filter, options));
}
