import { loadChart } from '@/features/charts/application/loadChart';
import type { Figures } from '@/features/charts/domain/figures';
import type { Chart } from '@/features/charts/domain/lane';
import { adherenceBetween } from '@/features/medicines/application/adherenceBetween';
import { loadChanges } from '@/features/medicines/application/loadChanges';
import { currentOf } from '@/features/medicines/domain/history';
import { stateOf } from '@/features/medicines/domain/medicine';
import { listMedicines } from '@/features/medicines/infrastructure/medicineTable';
import type { Profile } from '@/features/profiles/domain/profile';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import { EARLIEST_DAY } from '@/features/readings/domain/period';
import type { ReadingType } from '@/features/readings/domain/reading';
import { countReadings } from '@/features/readings/infrastructure/readingQueries';
import { loadLogbookGrid } from '@/features/sugar/application/loadLogbookGrid';
import type { Db } from '@/shared/db/tables';
import { Refusal } from '@/shared/utils/errors';
import { countOf } from '@/shared/utils/numbers';

import type { ListedMedicine, Printing } from '../domain/doctorPage/contents';
import { doctorDocument } from '../domain/doctorPage/document';
import { crowdedDays, listedReadings } from '../infrastructure/reportQueries';
import { loadPrinting } from './loadPrinting';
import { loadAllFigures } from './loadReport';

/** More than a year at ten readings a day, and already well over a hundred pages. */
export const MAX_PDF_READINGS = 5000;

/** Those with a dose or a change in the period and, if it reaches today, every current one. */
async function loadMedicines(
  db: Db,
  { profile, filter, today }: Printing,
): Promise<ListedMedicine[]> {
  const { from, to } = filter;
  const { byMedicine } = await adherenceBetween(
    db,
    profile.id,
    { from, to: to < today ? to : today },
    Date.now(),
  );
  const allChanges = await loadChanges(db, profile.id, { from: EARLIEST_DAY, to });
  return (await listMedicines(db, profile.id)).map(currentOf).flatMap((medicine) => {
    const periods = byMedicine.filter((own) => own.medicine.id === medicine.id);
    const changes = allChanges.filter(({ medicineId }) => medicineId === medicine.id);
    const current = to >= today && stateOf(medicine, today) === 'current';
    const listed = periods.length > 0 || current || changes.some(({ day }) => day >= from);
    return listed ? [{ medicine, periods, changes }] : [];
  });
}

/** One each for sugar and pressure. Without either, one for the first type that has a trend. */
async function loadCharts(
  db: Db,
  { profile, filter }: Printing,
  all: Figures[],
): Promise<Partial<Record<ReadingType, Chart>>> {
  const trends = all.filter((figures) => figures.all.summary.count > 1);
  const main = trends.filter(({ type }) => type === 'glucose' || type === 'bp');
  const charts: Partial<Record<ReadingType, Chart>> = {};
  for (const figures of main.length > 0 ? main : trends.slice(0, 1)) {
    charts[figures.type] = await loadChart(db, profile, figures, filter);
  }
  return charts;
}

/** The document for a doctor, ready to print on A4. It loads nothing and runs no script. */
export async function doctorPageHtml(
  db: Db,
  profile: Profile,
  wanted: ReadingFilter,
  { includeNotes }: { includeNotes: boolean },
): Promise<string> {
  const printing = await loadPrinting(db, profile, wanted, includeNotes);
  const { filter } = printing;
  const crowded = await crowdedDays(db, profile, filter);
  const count = await countReadings(db, profile, filter);
  const readings = await listedReadings(db, profile, filter, crowded, MAX_PDF_READINGS);
  if (!readings) {
    throw new Refusal(
      `A PDF lists at most ${countOf(MAX_PDF_READINGS, 'reading')}, and you chose ${countOf(count, 'reading')}. Choose fewer days, or export as CSV.`,
    );
  }
  const figures = await loadAllFigures(db, profile, filter);
  const hasSugar = figures.some(({ type }) => type === 'glucose');
  return doctorDocument({
    ...printing,
    count,
    readings,
    crowded,
    figures,
    charts: await loadCharts(db, printing, figures),
    grid: hasSugar ? await loadLogbookGrid(db, profile, filter) : undefined,
    medicines: await loadMedicines(db, printing),
  });
}
