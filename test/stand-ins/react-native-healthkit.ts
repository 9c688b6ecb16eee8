import { dailyTotals, failIfDown, OWN_APP, removeRecords, store, upsertOwn } from './healthStore';

export const AuthorizationStatus = { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 };

const PREFIX = 'HKQuantityTypeIdentifier';
const PRESSURE = 'HKCorrelationTypeIdentifierBloodPressure';
const QUANTITIES = {
  [`${PREFIX}BloodGlucose`]: { type: 'glucose', key: 'mgdl', unit: 'mg/dL' },
  [`${PREFIX}BodyMass`]: { type: 'weight', key: 'kg', unit: 'kg' },
  [`${PREFIX}HeartRate`]: { type: 'heartRate', key: 'bpm', unit: 'count/min' },
  [`${PREFIX}StepCount`]: { type: 'steps', key: 'count', unit: 'count' },
  [`${PREFIX}BloodPressureSystolic`]: { type: 'bp', key: 'sys', unit: 'mmHg' },
  [`${PREFIX}BloodPressureDiastolic`]: { type: 'bp', key: 'dia', unit: 'mmHg' },
};
const MEAL_TIMES = { beforeMeal: 1, afterMeal: 2 };

/** What only HealthKit does. */
export const healthKit = { refusesReading: false, pressureUnit: 'mmHg' };

const typeOf = (identifier) => (identifier === PRESSURE ? 'bp' : QUANTITIES[identifier].type);

function matches(record, { date, sources, metadata, uuid, NOT }) {
  return (
    (!date || record.time >= date.startDate) &&
    (!sources || sources.some(({ bundleIdentifier }) => bundleIdentifier === record.origin)) &&
    (!metadata ||
      (metadata.withMetadataKey === 'HKMetadataKeySyncIdentifier' &&
        record.clientId === metadata.value)) &&
    (!uuid || record.id === uuid) &&
    !NOT?.every((filter) => matches(record, filter))
  );
}

function select(identifier, { filter, unit, anchor = '0', limit = 0 }) {
  failIfDown();
  if (!store.granted.has(typeOf(identifier))) throw new Error('Authorization not determined');
  if (unit !== QUANTITIES[identifier]?.unit) throw new Error('The preferred unit would apply');
  return store.records
    .filter((record) => record.type === typeOf(identifier) && record.serial > Number(anchor))
    .filter((record) => matches(record, filter))
    .filter(({ origin }) => origin === OWN_APP || !healthKit.refusesReading)
    .slice(0, limit || undefined);
}

function anchored(identifier, options, listName, sampleOf) {
  const page = select(identifier, options);
  const newAnchor = String(page.at(-1)?.serial ?? store.serial);
  return { [listName]: page.map(sampleOf), deletedSamples: [], newAnchor };
}

const quantityOf = (identifier) => (record) => ({
  uuid: record.id,
  startDate: record.time,
  quantity: record.values[QUANTITIES[identifier].key],
  metadata: { HKBloodGlucoseMealTime: MEAL_TIMES[record.context] },
});

const correlationOf = ({ id, time, values }) => ({
  uuid: id,
  startDate: time,
  objects: ['Diastolic', 'Systolic'].map((part) => {
    const quantityType = `${PREFIX}BloodPressure${part}`;
    const unit = healthKit.pressureUnit;
    const mmHg = values[QUANTITIES[quantityType].key];
    return { quantityType, unit, quantity: unit === 'kPa' ? mmHg * 0.133322 : mmHg };
  }),
});

function save(identifier, parts, time, metadata) {
  failIfDown();
  if (!store.granted.has(typeOf(identifier))) throw new Error('Not authorized');
  const values = {};
  for (const { quantityType, unit, quantity } of parts) {
    if (unit !== QUANTITIES[quantityType].unit) throw new Error('Incompatible unit');
    values[QUANTITIES[quantityType].key] = quantity;
  }
  const { id } = upsertOwn({
    type: typeOf(identifier),
    time,
    values,
    context: Object.keys(MEAL_TIMES).find(
      (name) => MEAL_TIMES[name] === metadata.HKBloodGlucoseMealTime,
    ),
    clientId: metadata.HKMetadataKeySyncIdentifier,
    version: metadata.HKMetadataKeySyncVersion,
  });
  return { uuid: id };
}

export const isHealthDataAvailable = () => store.available;
export const currentAppSource = () => ({ bundleIdentifier: OWN_APP });
export const authorizationStatusFor = (identifier) =>
  store.granted.has(typeOf(identifier)) ? 2 : 1;

/** Resolves to true whatever the person answers. */
export async function requestAuthorization({ toRead, toShare }) {
  if ([...toRead, ...toShare].includes(PRESSURE)) throw new Error('Authorization is disallowed');
  if (store.allows) toShare.forEach((identifier) => store.granted.add(typeOf(identifier)));
  return true;
}

export const queryQuantitySamples = async (identifier, options) =>
  select(identifier, options).map(quantityOf(identifier));
export const queryCorrelationSamples = async (identifier, options) =>
  select(identifier, options).map(correlationOf);
export const queryQuantitySamplesWithAnchor = async (identifier, options) =>
  anchored(identifier, options, 'samples', quantityOf(identifier));
export const queryCorrelationSamplesWithAnchor = async (identifier, options) =>
  anchored(identifier, options, 'correlations', correlationOf);

export const queryStatisticsCollectionForQuantity = async (
  identifier,
  _sum,
  _from,
  _day,
  options,
) =>
  dailyTotals(select(identifier, options)).map(([midnight, quantity]) => ({
    startDate: new Date(midnight),
    sumQuantity: { quantity },
  }));

export const saveQuantitySample = async (quantityType, unit, quantity, start, _end, metadata) =>
  save(quantityType, [{ quantityType, unit, quantity }], start, metadata);
export const saveCorrelationSample = async (identifier, parts, start, _end, metadata) =>
  save(identifier, parts, start, metadata);

export const deleteObjects = async (identifier, filter) =>
  removeRecords(
    (record) =>
      record.type === typeOf(identifier) && record.origin === OWN_APP && matches(record, filter),
  );
