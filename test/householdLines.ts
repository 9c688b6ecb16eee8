import { adherenceOf } from '@/features/medicines/domain/adherence';
import { statusOf } from '@/features/medicines/domain/dose';
import { categoryOf } from '@/features/readings/domain/assess';

/** The version 1 household's phone was last used at this moment, in this zone. */
export const NOW = Date.parse('2026-11-01T20:05:00+01:00');
export const ZONE = 'Europe/Berlin';
/** Its two weeks, which hold the end of summer time, and the week ahead. */
export const DAYS = { from: '2026-10-18', to: '2026-11-08' };

const line = (...parts) => parts.filter((part) => part !== undefined).join(' | ');

/** Each reading but for its tags, with its category, in the order of time. */
export const readingLines = (readings, { targets }) =>
  readings
    .map((reading) =>
      line(
        reading.takenAt,
        reading.type,
        Object.entries(reading.values)
          .map(([key, value]) => `${key} ${value}`)
          .sort()
          .join(', '),
        reading.context,
        reading.meal,
        reading.hoursAfter,
        reading.source,
        reading.note,
        // Water's category needs the day's total, which the statistics cover.
        reading.type === 'water' ? undefined : categoryOf(reading, targets),
      ),
    )
    .sort();

export const doseLines = (doses) =>
  doses
    .map((dose) =>
      line(
        `${dose.day} ${dose.time}`,
        dose.medicine.name,
        statusOf(dose, NOW),
        new Date(dose.dueAt).toISOString(),
      ),
    )
    .sort();

export function adherenceLine(doses) {
  const { taken, skipped, missed, percent } = adherenceOf(doses, NOW);
  return `${taken} taken, ${skipped} skipped, ${missed} missed: ${percent ?? 'no '}%`;
}
