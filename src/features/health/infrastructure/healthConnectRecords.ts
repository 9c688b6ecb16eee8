import {
  RecordingMethod,
  RelationToMeal,
  type HealthConnectRecord,
  type RecordResult,
} from 'react-native-health-connect';

import type { Reading } from '@/features/readings/domain/reading';

import type { HealthType, SampleType } from '../domain/healthLink';
import { contextNumbered, spanOf, versionOf, type HealthSample } from '../domain/healthSample';

export const RECORD_TYPES = {
  glucose: 'BloodGlucose',
  bp: 'BloodPressure',
  weight: 'Weight',
  heartRate: 'HeartRate',
  steps: 'Steps',
} as const;

export type SampleRecord = {
  [Type in SampleType]: RecordResult<(typeof RECORD_TYPES)[Type]>;
}[SampleType];

const RELATIONS = {
  random: RelationToMeal.GENERAL,
  bedtime: RelationToMeal.GENERAL,
  fasting: RelationToMeal.FASTING,
  beforeMeal: RelationToMeal.BEFORE_MEAL,
  afterMeal: RelationToMeal.AFTER_MEAL,
};
const UNKNOWN = 0;

export function samplesOf(record: SampleRecord): HealthSample[] {
  const id = record.metadata?.id ?? '';
  // The library sends a heart rate's offset, though its types leave that out.
  const { zoneOffset, startZoneOffset } = record as Partial<
    Record<'zoneOffset' | 'startZoneOffset', { totalSeconds: number } | null>
  >;
  const seconds = (zoneOffset ?? startZoneOffset)?.totalSeconds;
  const offset = seconds === undefined ? undefined : Math.round(seconds / 60);
  const at = (time: string): Omit<HealthSample, 'values'> => ({
    id,
    offset,
    instant: Date.parse(time),
  });

  if ('samples' in record)
    return record.samples.map((beat) => ({
      ...at(beat.time),
      values: { bpm: beat.beatsPerMinute },
    }));
  if ('weight' in record)
    return [{ ...at(record.time), values: { kg: record.weight.inKilograms } }];
  if ('level' in record) {
    const context = contextNumbered(RELATIONS, record.relationToMeal);
    return [
      { ...at(record.time), values: { mgdl: record.level.inMilligramsPerDeciliter }, context },
    ];
  }
  const sys = record.systolic.inMillimetersOfMercury;
  return [{ ...at(record.time), values: { sys, dia: record.diastolic.inMillimetersOfMercury } }];
}

export function recordOf(type: HealthType, reading: Reading): HealthConnectRecord {
  const { mgdl = NaN, sys = NaN, dia = NaN, kg = NaN, bpm = NaN, count = NaN } = reading.values;
  const { start, end } = spanOf(reading);
  const metadata = {
    clientRecordId: reading.id,
    clientRecordVersion: versionOf(reading),
    recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
  };
  const time = end.toISOString();
  const span = { metadata, startTime: start.toISOString(), endTime: time };
  const records: Record<HealthType, HealthConnectRecord> = {
    glucose: {
      recordType: 'BloodGlucose',
      metadata,
      time,
      level: { value: mgdl, unit: 'milligramsPerDeciliter' },
      relationToMeal: reading.context ? RELATIONS[reading.context] : UNKNOWN,
      specimenSource: UNKNOWN,
      mealType: UNKNOWN,
    },
    bp: {
      recordType: 'BloodPressure',
      metadata,
      time,
      systolic: { value: sys, unit: 'millimetersOfMercury' },
      diastolic: { value: dia, unit: 'millimetersOfMercury' },
      bodyPosition: UNKNOWN,
      measurementLocation: UNKNOWN,
    },
    weight: { recordType: 'Weight', metadata, time, weight: { value: kg, unit: 'kilograms' } },
    heartRate: { recordType: 'HeartRate', ...span, samples: [{ time, beatsPerMinute: bpm }] },
    steps: { recordType: 'Steps', ...span, count },
  };
  return records[type];
}
