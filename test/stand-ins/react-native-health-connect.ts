import { toZonedTime } from '@/shared/utils/days';

import { dailyTotals, failIfDown, OWN_APP, removeRecords, store, upsertOwn } from './healthStore';

export const { SdkAvailabilityStatus, RelationToMeal } = jest.requireActual(
  'react-native-health-connect/src/constants',
);
export const { RecordingMethod } = jest.requireActual(
  'react-native-health-connect/src/types/metadata.types',
);

const PAGE = 1000;
const TYPES = {
  BloodGlucose: 'glucose',
  BloodPressure: 'bp',
  Weight: 'weight',
  HeartRate: 'heartRate',
  Steps: 'steps',
};
const RELATIONS = { fasting: 2, beforeMeal: 3, afterMeal: 4 };

const failure = (code: string) => Object.assign(new Error(code), { code });

function permitted(recordType) {
  failIfDown();
  if (!store.granted.has(TYPES[recordType])) throw failure('PERMISSION_ERROR');
  return store.records.filter(({ type }) => type === TYPES[recordType]);
}

function resultOf({ id, origin, clientId, type, values, context, offset, ...record }) {
  const time = record.time.toISOString();
  const zone = offset === undefined ? null : { totalSeconds: offset * 60 };
  const moment = { time, zoneOffset: zone };
  const span = { startTime: time, endTime: time, startZoneOffset: zone };
  const fields = {
    glucose: {
      ...moment,
      level: { inMilligramsPerDeciliter: values.mgdl },
      relationToMeal: RELATIONS[context] ?? 0,
    },
    bp: {
      ...moment,
      systolic: { inMillimetersOfMercury: values.sys },
      diastolic: { inMillimetersOfMercury: values.dia },
    },
    weight: { ...moment, weight: { inKilograms: values.kg } },
    heartRate: { ...span, samples: [{ time, beatsPerMinute: values.bpm }] },
    steps: { ...span, count: values.count },
  };
  return { ...fields[type], metadata: { id, dataOrigin: origin, clientRecordId: clientId } };
}

/** An empty list of origins lets every app through. */
const select = (recordType, { timeRangeFilter: { startTime, endTime }, dataOriginFilter = [] }) =>
  permitted(recordType).filter(
    ({ time, origin }) =>
      time >= new Date(startTime) &&
      !(time >= new Date(endTime)) &&
      (dataOriginFilter.length === 0 || dataOriginFilter.includes(origin)),
  );

export const getSdkStatus = async () => (store.available ? 3 : 1);
export const initialize = async () => true;

export const getGrantedPermissions = async () =>
  Object.keys(TYPES)
    .filter((recordType) => store.granted.has(TYPES[recordType]))
    .flatMap((recordType) => ['read', 'write'].map((accessType) => ({ accessType, recordType })));

export async function requestPermission(permissions) {
  if (store.allows) permissions.forEach(({ recordType }) => store.granted.add(TYPES[recordType]));
  return getGrantedPermissions();
}

export async function readRecords(recordType, options) {
  const all = select(recordType, options);
  const start = Number(options.pageToken ?? 0);
  return {
    records: all.slice(start, start + PAGE).map(resultOf),
    pageToken: start + PAGE < all.length ? String(start + PAGE) : null,
  };
}

export async function getChanges({ changesToken, recordTypes }) {
  const [recordType, after] = changesToken?.split('@') ?? [recordTypes[0], store.serial];
  const changed = permitted(recordType).filter(({ serial }) => serial > Number(after));
  const changesTokenExpired = Boolean(changesToken) && store.tokensExpired;
  const page = changesTokenExpired ? [] : changed.slice(0, PAGE);
  return {
    upsertionChanges: page.map((record) => ({ record: resultOf(record) })),
    deletionChanges: [],
    nextChangesToken: `${recordType}@${page.at(-1)?.serial ?? after}`,
    hasMore: changed.length > PAGE,
    changesTokenExpired,
  };
}

export const aggregateGroupByPeriod = async (request) =>
  dailyTotals(select(request.recordType, request)).map(([midnight, COUNT_TOTAL]) => ({
    startTime: toZonedTime(midnight).slice(0, 16),
    result: { COUNT_TOTAL },
  }));

export async function insertRecords([{ recordType, metadata, ...record }]) {
  permitted(recordType);
  const inUnit = (amount, unit) => (amount?.unit === unit ? amount.value : undefined);
  const values = {
    mgdl: inUnit(record.level, 'milligramsPerDeciliter'),
    sys: inUnit(record.systolic, 'millimetersOfMercury'),
    dia: inUnit(record.diastolic, 'millimetersOfMercury'),
    kg: inUnit(record.weight, 'kilograms'),
    bpm: record.samples?.[0].beatsPerMinute,
    count: record.count,
  };
  const time = record.time ?? record.startTime;
  const emptySpan = recordType === 'Steps' && record.startTime >= record.endTime;
  if (values.sys > 200 || emptySpan || new Date(time) > new Date() || !time.endsWith('Z'))
    throw failure('ARGUMENT_VALIDATION_ERROR');
  const { id } = upsertOwn({
    type: TYPES[recordType],
    time,
    values,
    context: Object.keys(RELATIONS).find((name) => RELATIONS[name] === record.relationToMeal),
    clientId: metadata.clientRecordId,
    version: metadata.clientRecordVersion,
  });
  return [id];
}

export async function deleteRecordsByUuids(recordType, _ids, clientIds) {
  const own = permitted(recordType).filter(({ origin }) => origin === OWN_APP);
  const removed = removeRecords(
    (record) => own.includes(record) && clientIds.includes(record.clientId),
  );
  if (removed === 0) throw failure('UNDERLYING_ERROR');
}
