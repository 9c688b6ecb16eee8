import {
  authorizationStatusFor,
  AuthorizationStatus,
  currentAppSource,
  deleteObjects,
  isHealthDataAvailable,
  queryCorrelationSamples,
  queryCorrelationSamplesWithAnchor,
  queryQuantitySamples,
  queryQuantitySamplesWithAnchor,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
  saveCorrelationSample,
  saveQuantitySample,
  type CorrelationSample,
  type FilterForSamples,
} from '@kingstinct/react-native-healthkit';

import { MMHG_PER_KPA } from '@/features/readings/domain/kinds/pressure';
import type { Reading, SugarContext } from '@/features/readings/domain/reading';
import { localDay } from '@/shared/utils/days';
import { Refusal } from '@/shared/utils/errors';

import type { HealthBridge } from '../application/healthBridge';
import type { HealthType } from '../domain/healthLink';
import { contextNumbered, spanOf, versionOf, type HealthSample } from '../domain/healthSample';

const QUANTITIES = {
  glucose: { key: 'mgdl', identifier: 'HKQuantityTypeIdentifierBloodGlucose', unit: 'mg/dL' },
  weight: { key: 'kg', identifier: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg' },
  heartRate: { key: 'bpm', identifier: 'HKQuantityTypeIdentifierHeartRate', unit: 'count/min' },
  steps: { key: 'count', identifier: 'HKQuantityTypeIdentifierStepCount', unit: 'count' },
} as const;

const PRESSURE = 'HKCorrelationTypeIdentifierBloodPressure';
const PRESSURE_PARTS = [
  { key: 'sys', identifier: 'HKQuantityTypeIdentifierBloodPressureSystolic', unit: 'mmHg' },
  { key: 'dia', identifier: 'HKQuantityTypeIdentifierBloodPressureDiastolic', unit: 'mmHg' },
] as const;
const MMHG_PER: Record<string, number> = { mmHg: 1, kPa: MMHG_PER_KPA };

/** HealthKit knows only before and after a meal. */
const MEAL_TIMES: Partial<Record<SugarContext, number>> = {
  beforeMeal: 1,
  fasting: 1,
  afterMeal: 2,
};
const SYNC_ID = 'HKMetadataKeySyncIdentifier';
const PAGE_SIZE = 1000;

type Quantity = (typeof QUANTITIES)[keyof typeof QUANTITIES] | (typeof PRESSURE_PARTS)[number];

const quantitiesOf = (type: HealthType): readonly Quantity[] =>
  type === 'bp' ? PRESSURE_PARTS : [QUANTITIES[type]];

/** HealthKit never tells whether reading was refused, so this goes by writing. */
const hasAccess = async (type: HealthType): Promise<boolean> =>
  quantitiesOf(type).every(
    ({ identifier }) =>
      authorizationStatusFor(identifier) === AuthorizationStatus.sharingAuthorized,
  );

const fromOthersSince = (startDate: Date): FilterForSamples => ({
  date: { startDate },
  NOT: [{ sources: [currentAppSource()] }],
});

const syncIdOf = (readingId: string, quantity?: Quantity): string =>
  quantity ? `${readingId}/${quantity.key}` : readingId;

function metadataOf(
  reading: Reading,
  quantity?: Quantity,
): Record<string, string | number | boolean> {
  const mealTime = reading.context && MEAL_TIMES[reading.context];
  return {
    [SYNC_ID]: syncIdOf(reading.id, quantity),
    HKMetadataKeySyncVersion: versionOf(reading),
    HKWasUserEntered: true,
    ...(mealTime && { HKBloodGlucoseMealTime: mealTime }),
  };
}

/** A correlation comes in the unit that the person prefers, whichever is asked for. */
function pressureValues({ objects }: Pick<CorrelationSample, 'objects'>): HealthSample['values'] {
  const values: HealthSample['values'] = {};
  for (const object of objects) {
    if (!('quantityType' in object)) continue;
    const part = PRESSURE_PARTS.find(({ identifier }) => identifier === object.quantityType);
    if (part) values[part.key] = object.quantity * (MMHG_PER[object.unit] ?? NaN);
  }
  return values;
}

export const phoneHealth: HealthBridge | null = {
  name: 'Apple Health',
  permissionsPlace: 'the Health app, under your picture and then Apps',
  hasAccess,

  async requestAccess(type) {
    if (!isHealthDataAvailable())
      throw new Refusal('Apple Health is not available on this device.');
    // Pressure is authorised by its two parts; naming the correlation is an error.
    const identifiers = quantitiesOf(type).map(({ identifier }) => identifier);
    await requestAuthorization({ toRead: identifiers, toShare: identifiers });
    return hasAccess(type);
  },

  async read(type, since, anchor) {
    const query = { anchor, limit: PAGE_SIZE, filter: fromOthersSince(since) };
    let samples: HealthSample[];
    let page;
    if (type === 'bp') {
      page = await queryCorrelationSamplesWithAnchor(PRESSURE, query);
      samples = page.correlations.map((sample) => ({
        id: sample.uuid,
        instant: sample.startDate.getTime(),
        values: pressureValues(sample),
      }));
    } else {
      const { key, identifier, unit } = QUANTITIES[type];
      page = await queryQuantitySamplesWithAnchor(identifier, { ...query, unit });
      samples = page.samples.map((sample) => ({
        id: sample.uuid,
        instant: sample.startDate.getTime(),
        values: { [key]: sample.quantity },
        context: contextNumbered(MEAL_TIMES, sample.metadata?.HKBloodGlucoseMealTime),
      }));
    }
    // An empty page may mean that reading is refused. Staying put loses nothing once it is allowed.
    const more = samples.length + page.deletedSamples.length > 0;
    return { samples, more, bookmark: more ? page.newAnchor : anchor };
  },

  async readSteps(since) {
    const { identifier, unit } = QUANTITIES.steps;
    const days = await queryStatisticsCollectionForQuantity(
      identifier,
      ['cumulativeSum'],
      since,
      { day: 1 },
      { unit, filter: fromOthersSince(since) },
    );
    // A walk across the first midnight gives a part of the day before, which is no total.
    return days.flatMap(({ startDate, sumQuantity }) =>
      startDate && startDate >= since && sumQuantity
        ? [{ day: localDay(startDate.getTime()), count: Math.round(sumQuantity.quantity) }]
        : [],
    );
  },

  async write(type, reading) {
    const { start, end } = spanOf(reading);
    const amountOf = ({ key }: Quantity): number => reading.values[key] ?? NaN;
    let saved;
    if (type === 'bp') {
      const parts = PRESSURE_PARTS.map((part) => ({
        quantityType: part.identifier,
        unit: part.unit,
        quantity: amountOf(part),
        startDate: start,
        endDate: end,
        metadata: metadataOf(reading, part),
      }));
      saved = await saveCorrelationSample(PRESSURE, parts, start, end, metadataOf(reading));
    } else {
      const quantity = QUANTITIES[type];
      const { identifier, unit } = quantity;
      const metadata = metadataOf(reading, quantity);
      saved = await saveQuantitySample(identifier, unit, amountOf(quantity), start, end, metadata);
    }
    if (!saved) throw new Error('Apple Health did not save the reading');
    return true;
  },

  async remove(type, readingId) {
    const named = (quantity?: Quantity): { limit: number; filter: FilterForSamples } => ({
      limit: 0,
      filter: {
        sources: [currentAppSource()],
        metadata: { withMetadataKey: SYNC_ID, value: syncIdOf(readingId, quantity) },
      },
    });
    for (const quantity of quantitiesOf(type)) {
      const { identifier, unit } = quantity;
      for (const { uuid } of await queryQuantitySamples(identifier, { ...named(quantity), unit }))
        await deleteObjects(identifier, { uuid });
    }
    if (type !== 'bp') return;
    for (const { uuid } of await queryCorrelationSamples(PRESSURE, named()))
      await deleteObjects(PRESSURE, { uuid });
  },
};
