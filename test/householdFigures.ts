import { loadDoses } from '@/features/medicines/application/loadDoses';
import { stateOf } from '@/features/medicines/domain/medicine';
import { listProfiles } from '@/features/profiles/infrastructure/profileTable';
import { pageOfReadings } from '@/features/readings/infrastructure/readingQueries';
import { summarise } from '@/features/readings/infrastructure/summaryQueries';
import { listTags } from '@/features/readings/infrastructure/tagQueries';

import { adherenceLine, DAYS, doseLines, readingLines } from './householdLines';

// Release 1.0.0 wrote figures.json through these functions. Their output keeps its shape.

const SEARCHES = ['cafe', 'САХАР', '50%', 'ещё', 'ζάχαρο', 'الإفطار', 'थोड़ा', 'कल', '散步', 'walk'];
const TARGETS = [
  'sysMax',
  'diaMax',
  'glucoseFastingMin',
  'glucoseFastingMax',
  'glucosePostMax',
  'glucoseBeforeMealMax',
  'glucoseTwoHourMax',
  'glucoseBedtimeMax',
  'weightGoal',
  'waterGoalMl',
];

const readingsOf = async (db, profile, filter = {}) =>
  (await pageOfReadings(db, profile, filter, { limit: 1000, oldestFirst: true })).readings;
const timesOf = async (db, profile, filter) =>
  (await readingsOf(db, profile, filter)).map(({ takenAt }) => takenAt);

async function byName(names, figureOf) {
  const figures = {};
  for (const name of names) figures[name] = await figureOf(name);
  return figures;
}

async function statisticsOf(db, profile, type) {
  const { count, offScale, numbers, categories, standings } = await summarise(
    db,
    profile,
    type,
    {},
  );
  const { average, lowest, highest, sum, deviation } = numbers;
  const figures = { average, lowest, highest, sum, deviation };
  return JSON.parse(
    JSON.stringify({ count, offScale, ...figures, categories, standings }, (_, value) =>
      typeof value === 'number' ? Number(value.toFixed(4)) : value,
    ),
  );
}

export async function figuresOf(db, profile) {
  const readings = await readingsOf(db, profile);
  const { medicines, doses } = await loadDoses(db, profile.id, DAYS);
  const tags = await listTags(db, profile.id);
  return {
    units: [profile.unitGlucose, profile.unitWeight],
    targets: await byName(TARGETS, (key) => profile.targets[key] ?? null),
    readings: readingLines(readings, profile),
    statistics: await byName(new Set(readings.map(({ type }) => type)), (type) =>
      statisticsOf(db, profile, type),
    ),
    searches: await byName(SEARCHES, (text) => timesOf(db, profile, { text })),
    tags: await byName(
      tags.map(({ name }) => name),
      async (name) => ({
        uses: tags.find((tag) => tag.name === name).uses,
        readings: await timesOf(db, profile, { tags: { match: 'any', names: [name] } }),
      }),
    ),
    medicines: medicines.map((medicine) => {
      const { id, name, strength, days, startDate, endDate = 'no end' } = medicine;
      const times = medicine.times.map(({ time }) => time);
      const adherence = adherenceLine(doses.filter(({ medicineId }) => medicineId === id));
      const state = stateOf(medicine, '2026-11-01');
      return [name, strength, times, days, startDate, endDate, state, adherence].join(' | ');
    }),
    doses: doseLines(doses),
    adherence: adherenceLine(doses),
  };
}

/** Every profile's figures, by its name. */
export async function householdFigures(db) {
  const figures = {};
  for (const profile of await listProfiles(db))
    figures[profile.name] = await figuresOf(db, profile);
  return figures;
}
