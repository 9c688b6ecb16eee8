import { pageOfReadings } from '@/features/readings/infrastructure/readingQueries';

/** A profile's readings, oldest first. */
export const storedReadings = async ({ db, profile }) =>
  (await pageOfReadings(db, profile, {}, { limit: 10_000, oldestFirst: true })).readings;

export const storedValues = async (logbook) =>
  (await storedReadings(logbook)).map(({ values }) => values);
