import { loadSeries } from '@/features/charts/application/loadSeries';
import { FOODS } from '@/features/foods/infrastructure/foods';
import { adherenceBetween } from '@/features/medicines/application/adherenceBetween';
import { currentOf } from '@/features/medicines/domain/history';
import { stateOf } from '@/features/medicines/domain/medicine';
import { listMedicines } from '@/features/medicines/infrastructure/medicineTable';
import type { Profile } from '@/features/profiles/domain/profile';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { DayRange } from '@/features/readings/domain/period';
import type { LoggedReading } from '@/features/readings/domain/reading';
import { countReadings, eachReadingBatch } from '@/features/readings/infrastructure/readingQueries';
import { loadContextFigures } from '@/features/sugar/application/loadContextFigures';
import type { Db } from '@/shared/db/tables';
import { letScreenDraw, type OnProgress } from '@/shared/utils/batches';
import { dayOf, localDay } from '@/shared/utils/days';
import { Refusal } from '@/shared/utils/errors';
import { countOf } from '@/shared/utils/numbers';

import { documentHtml } from '../domain/doctorPage/document';
import type { ListedMedicine } from '../domain/doctorPage/contents';
import { loadTypeFigures } from './loadTypeFigures';

/** More than a year at ten readings a day, and already well over a hundred pages. */
export const MAX_PDF_READINGS = 5000;

async function loadLog(
  db: Db,
  profile: Profile,
  filter: ReadingFilter,
  onProgress?: OnProgress,
): Promise<LoggedReading[]> {
  const total = await countReadings(db, profile, filter);
  if (total > MAX_PDF_READINGS) {
    throw new Refusal(
      `A PDF holds at most ${countOf(MAX_PDF_READINGS, 'reading')}, and you chose ${countOf(total, 'reading')}. Choose shorter dates, or export as CSV.`,
    );
  }
  const readings: LoggedReading[] = [];
  await eachReadingBatch(db, profile, filter, async (batch) => {
    readings.push(...batch);
    onProgress?.(readings.length, total);
    await letScreenDraw();
  });
  return readings;
}

/** Those with a dose in the period and, if it reaches today, every current one. */
async function loadMedicines(
  db: Db,
  profileId: string,
  { from, to }: DayRange,
): Promise<ListedMedicine[]> {
  const today = localDay();
  const passed = { from, to: to < today ? to : today };
  const { byMedicine } = await adherenceBetween(db, profileId, passed, Date.now());
  return (await listMedicines(db, profileId)).map(currentOf).flatMap((medicine) => {
    const periods = byMedicine.filter((own) => own.medicine.id === medicine.id);
    const current = to >= today && stateOf(medicine, today) === 'current';
    return periods.length > 0 || current ? [{ medicine, periods }] : [];
  });
}

/** The document for a doctor, ready to print on A4. It loads nothing and runs no script. */
export async function doctorPageHtml(
  db: Db,
  profile: Profile,
  filter: ReadingFilter,
  { includeNotes, onProgress }: { includeNotes: boolean; onProgress?: OnProgress },
): Promise<string> {
  const readings = await loadLog(db, profile, filter, onProgress);
  const types = await loadTypeFigures(db, profile, filter);
  const [first, last, charted] = [readings[0], readings.at(-1), types[0]];
  if (!first || !last || !charted) throw new Refusal('There are no readings for these choices.');

  const today = localDay();
  const logged = { from: dayOf(first.takenAt), to: dayOf(last.takenAt) };
  const period = {
    from: filter.from ?? logged.from,
    to: filter.to ?? (logged.to > today ? logged.to : today),
  };
  const bounded = { ...filter, ...logged };
  const hasSugar = charted.type === 'glucose';
  return documentHtml({
    profile,
    filter,
    includeNotes,
    today,
    period,
    logged,
    readings,
    types,
    contexts: hasSugar ? (await loadContextFigures(db, profile, bounded)).contexts : [],
    chart: { subject: charted, series: await loadSeries(db, profile, charted.type, bounded) },
    medicines: await loadMedicines(db, profile.id, period),
    foods: FOODS,
  });
}
