import Constants from 'expo-constants';
import {
  aggregateGroupByPeriod,
  deleteRecordsByUuids,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type Permission,
  type ReadRecordsOptions,
} from 'react-native-health-connect';

import { addDays, dayOf, localDay, localInstant } from '@/shared/utils/days';
import { Refusal } from '@/shared/utils/errors';

import type { HealthBridge, SamplePage } from '../application/healthBridge';
import type { HealthType, SampleType } from '../domain/healthLink';
import type { HealthSample } from '../domain/healthSample';
import { RECORD_TYPES, recordOf, samplesOf, type SampleRecord } from './healthConnectRecords';

type Metadata = NonNullable<SampleRecord['metadata']>;

/** The history is read by pages; after that, only what has changed. */
interface Bookmark {
  changesToken: string;
  pageToken?: string;
}

const ownPackage = (): string => Constants.expoConfig?.android?.package ?? '';

async function open(): Promise<void> {
  const status = await getSdkStatus();
  if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) {
    throw new Refusal(
      status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED
        ? 'Install or update Health Connect in the Play Store, then try again.'
        : 'Health Connect is not available on this phone.',
    );
  }
  await initialize();
}

const permissionsFor = (type: HealthType): Permission[] =>
  (['read', 'write'] as const).map((accessType) => ({
    accessType,
    recordType: RECORD_TYPES[type],
  }));

async function hasAccess(type: HealthType): Promise<boolean> {
  await open();
  const granted = await getGrantedPermissions();
  return permissionsFor(type).every(({ accessType, recordType }) =>
    granted.some((given) => given.accessType === accessType && given.recordType === recordType),
  );
}

const after = (time: Date): ReadRecordsOptions => ({
  timeRangeFilter: { operator: 'after', startTime: time.toISOString() },
});

const fromOthers = (records: SampleRecord[]): HealthSample[] =>
  records.filter(({ metadata }) => metadata?.dataOrigin !== ownPackage()).flatMap(samplesOf);

async function read(type: SampleType, since: Date, mark?: string): Promise<SamplePage> {
  const recordType = RECORD_TYPES[type];
  const bookmark = mark === undefined ? undefined : (JSON.parse(mark) as Bookmark);
  if (bookmark && !bookmark.pageToken) {
    const changes = await getChanges({ changesToken: bookmark.changesToken });
    if (changes.changesTokenExpired) return read(type, since);
    return {
      samples: fromOthers(changes.upsertionChanges.map(({ record }) => record as SampleRecord)),
      bookmark: JSON.stringify({ changesToken: changes.nextChangesToken }),
      more: changes.hasMore,
    };
  }
  // The token is taken first, so that nothing added while the history is being read is missed.
  const changesToken =
    bookmark?.changesToken ?? (await getChanges({ recordTypes: [recordType] })).nextChangesToken;
  const page = await readRecords(recordType, { ...after(since), pageToken: bookmark?.pageToken });
  return {
    samples: fromOthers(page.records as SampleRecord[]),
    bookmark: JSON.stringify({ changesToken, pageToken: page.pageToken || undefined }),
    more: Boolean(page.pageToken),
  };
}

async function metadataOfAll(type: HealthType, options: ReadRecordsOptions): Promise<Metadata[]> {
  const all: Metadata[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(RECORD_TYPES[type], { ...options, pageToken });
    all.push(...page.records.map(({ metadata }) => metadata ?? {}));
    pageToken = page.pageToken;
  } while (pageToken);
  return all;
}

export const phoneHealth: HealthBridge | null = {
  name: 'Health Connect',
  permissionsPlace: 'Health Connect, under App permissions',
  hasAccess,
  read,

  async requestAccess(type) {
    await open();
    await requestPermission(permissionsFor(type));
    return hasAccess(type);
  },

  async readSteps(since) {
    // A total can be limited to some apps, but cannot leave one out; and no apps means all.
    const origins = (await metadataOfAll('steps', after(since))).flatMap(
      ({ dataOrigin }) => dataOrigin ?? [],
    );
    const others = [...new Set(origins)].filter((origin) => origin !== ownPackage());
    if (others.length === 0) return [];
    const endTime = new Date(localInstant(addDays(localDay(), 1), '00:00')).toISOString();
    const days = await aggregateGroupByPeriod({
      recordType: 'Steps',
      timeRangeFilter: { operator: 'between', startTime: since.toISOString(), endTime },
      timeRangeSlicer: { period: 'DAYS', length: 1 },
      dataOriginFilter: others,
    });
    // These start times are on the wall clock, without a zone.
    return days.map(({ startTime, result }) => ({
      day: dayOf(startTime),
      count: result.COUNT_TOTAL,
    }));
  },

  async write(type, reading) {
    await open();
    try {
      await insertRecords([recordOf(type, reading)]);
      return true;
    } catch (error) {
      // Older versions refuse a systolic above 200. A time just ahead of the clock is refused
      // in the same words, but only for now.
      const invalid = (error as { code?: string }).code === 'ARGUMENT_VALIDATION_ERROR';
      if (invalid && Date.parse(reading.takenAt) <= Date.now()) return false;
      throw error;
    }
  },

  async remove(type, readingId) {
    await open();
    try {
      await deleteRecordsByUuids(RECORD_TYPES[type], [], [readingId]);
    } catch (error) {
      // Deleting a record that is not there may fail too.
      const own = await metadataOfAll(type, {
        ...after(new Date(0)),
        dataOriginFilter: [ownPackage()],
      });
      if (own.some(({ clientRecordId }) => clientRecordId === readingId)) throw error;
    }
  },
};
