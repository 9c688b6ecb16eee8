import type { Profile } from '@/features/profiles/domain/profile';
import { DEFAULT_TARGETS } from '@/features/profiles/domain/targets';
import type { Reading } from '@/features/readings/domain/reading';
import { readingSchema } from '@/features/readings/domain/readingSchema';
import { derivedId } from '@/shared/records/derivedId';
import { addDays, localDay, localInstant, toZonedTime } from '@/shared/utils/days';

const CREATED = '2020-01-01T00:00:00.000Z';
let made = 0;

export function aProfile(fields: Partial<Profile> = {}): Profile {
  const name = fields.name ?? 'Test';
  return {
    id: derivedId('profile', name),
    name,
    unitGlucose: 'mgdl',
    unitWeight: 'kg',
    locked: false,
    targets: DEFAULT_TARGETS,
    createdAt: CREATED,
    updatedAt: CREATED,
    deleted: false,
    ...fields,
  };
}

/** By default a sugar reading of 100 mg/dL, taken now by `aProfile()`. */
export function aReading(fields: Partial<Reading> = {}): Reading {
  return readingSchema.parse({
    id: fields.id ?? derivedId('reading', String(made++)),
    profileId: fields.profileId ?? aProfile().id,
    type: 'glucose',
    values: { mgdl: 100 },
    takenAt: toZonedTime(Date.now()),
    updatedAt: CREATED,
    ...fields,
  });
}

/** A time on the phone's clock, some days before today. */
export const daysAgo = (days: number, clock = '08:00') =>
  toZonedTime(localInstant(addDays(localDay(), -days), clock));

/** Park and Miller's generator: numbers from 0 to 1 that repeat for a seed. */
export function seededRandom(seed: number) {
  let state = (Math.abs(seed) % 2147483646) + 1;
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647;
  next();
  return next;
}

const NOTES = [
  'Rice and dal, no walk',
  'थोड़ा चक्कर आया',
  'Café, two cakes',
  'сахар после прогулки',
  'Said "fine"\nbut tired',
  '=slept badly',
  'Ate 50% more 🍰',
  'After a long walk',
];
const TAGS = [
  'ate out',
  'exercise',
  'unwell',
  'stress',
  'त्योहार',
  'late, heavy',
  ...Array.from({ length: 194 }, (_, index) => `tag ${index}`),
];

/** Ten varied readings a day, ending yesterday; a third have notes and a third tags, out of 200. */
export function randomReadings({
  count,
  seed = 1,
  profileId = aProfile().id,
  lastDay = addDays(localDay(), -1),
}): Reading[] {
  const random = seededRandom(seed);
  const between = (low: number, high: number) => Math.round(low + random() * (high - low));
  const pick = (list) => list[Math.floor(random() * list.length)];
  const sugar = (low: number, high: number, timing) => ({
    values:
      random() < 0.004
        ? { offScale: pick(['HI', 'LO']) }
        : { mgdl: random() < 0.03 ? between(45, 69) : between(low, high) },
    ...timing,
  });
  const pressure = () => ({
    type: 'bp',
    values: {
      sys: between(105, random() < 0.03 ? 190 : 150),
      dia: between(62, 95),
      pulse: between(55, 105),
    },
  });
  const other = () =>
    pick([
      { type: 'weight', values: { kg: between(700, 760) / 10 } },
      { type: 'heartRate', values: { bpm: between(50, 110) } },
      { type: 'water', values: { ml: between(2, 25) * 100 } },
      { type: 'spo2', values: { percent: between(88, 100) } },
      { type: 'insulin', values: { units: between(4, 40) / 2, kind: 'Rapid' } },
      { type: 'meal', values: { foodIds: [], carbsG: between(20, 90) }, meal: 'dinner' },
      { type: 'hba1c', values: { percent: between(52, 85) / 10 } },
      { type: 'cholesterol', values: { total: between(150, 260), ldl: between(70, 170) } },
      { type: 'steps', values: { count: between(500, 12000) } },
    ]);
  const day = [
    ['06', () => sugar(80, 135, { context: 'fasting' })],
    ['07', pressure],
    [
      '09',
      () =>
        sugar(105, 210, {
          context: 'afterMeal',
          meal: 'breakfast',
          hoursAfter: pick([1, 2, undefined]),
        }),
    ],
    ['12', () => sugar(80, 130, { context: 'beforeMeal', meal: 'lunch' })],
    ['14', () => sugar(105, 220, { context: 'afterMeal', meal: 'lunch', hoursAfter: 2 })],
    ['16', () => sugar(85, 170, { context: pick(['random', undefined, 'afterMeal']) })],
    ['18', pressure],
    ['19', () => sugar(80, 130, { context: 'beforeMeal', meal: 'dinner' })],
    ['20', other],
    ['22', () => sugar(95, 170, { context: 'bedtime' })],
  ] as const;

  return Array.from({ length: count }, (_, index) => {
    const fromEnd = count - 1 - index;
    const [hour, make] = day[9 - (fromEnd % 10)];
    const clock = `${hour}:${String(between(0, 59)).padStart(2, '0')}`;
    const takenAt = toZonedTime(localInstant(addDays(lastDay, -Math.floor(fromEnd / 10)), clock));
    return aReading({
      id: derivedId(profileId, String(seed), String(index)),
      profileId,
      takenAt,
      note: random() < 1 / 3 ? pick(NOTES) : undefined,
      tags:
        random() < 1 / 3
          ? Array.from(
              { length: between(1, 2) },
              () => TAGS[Math.floor(random() ** 4 * TAGS.length)],
            )
          : [],
      ...make(),
    });
  });
}
