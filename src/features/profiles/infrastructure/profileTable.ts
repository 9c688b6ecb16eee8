import type { Selectable } from 'kysely';

import { recordFromRow, recordTable, type RecordTable } from '@/shared/db/recordTable';
import type { Db, Tables } from '@/shared/db/tables';
import { isLive, type Stored } from '@/shared/records/record';

import { joinPins, pinIdsOf, splitPins } from '../domain/pinHash';
import type { Profile, SugarUnit, WeightUnit } from '../domain/profile';
import type { Targets } from '../domain/targets';
import { readPins, storePins } from './lockStore';

const fromRow = (row: Selectable<Tables['profiles']>): Profile => ({
  ...recordFromRow(row),
  name: row.name,
  unitGlucose: row.unitGlucose as SugarUnit,
  unitWeight: row.unitWeight as WeightUnit,
  locked: row.locked === 1,
  lockFamily: row.lockFamily ?? undefined,
  pinIds: row.pinIds?.split(' '),
  targets: JSON.parse(row.targets) as Targets,
  createdAt: row.createdAt,
});

const rows = recordTable<Profile, 'profiles'>('profiles', {
  fromRow,
  toRow: (profile) => ({
    name: profile.name,
    unitGlucose: profile.unitGlucose,
    unitWeight: profile.unitWeight,
    locked: profile.locked ? 1 : 0,
    lockFamily: profile.lockFamily ?? null,
    pinIds: pinIdsOf(profile).join(' ') || null,
    targets: JSON.stringify(profile.targets),
    createdAt: profile.createdAt,
  }),
});

async function withPinHash(record: Stored<Profile>): Promise<Stored<Profile>> {
  if (!isLive(record)) return record;
  const { pinIds, ...profile } = record;
  if (!pinIds) return profile;
  const pins = await readPins(record);
  // A lock whose hashes secure storage has lost has no claim against the account's.
  if (pins.length === 0) return { ...profile, lockFamily: undefined };
  return { ...profile, pinHash: joinPins(pins) };
}

const withPinHashes = (records: Stored<Profile>[]): Promise<Stored<Profile>[]> =>
  Promise.all(records.map(withPinHash));

/** Reads and writes whole records. Their `pinHash` goes to secure storage, never into a row. */
export const profileTable: RecordTable<Profile> = {
  kind: rows.kind,
  async find(db, ids) {
    const found = await withPinHashes([...(await rows.find(db, ids)).values()]);
    return new Map(found.map((record) => [record.id, record]));
  },
  async put(trx, records, options) {
    for (const { id, pinHash } of records.filter(isLive)) await storePins(id, splitPins(pinHash));
    await rows.put(trx, records, options);
  },
  eachBatch: (db, profileId, visit) =>
    rows.eachBatch(db, profileId, async (records) => visit(await withPinHashes(records))),
  unsent: async (db, profileId, limit) => withPinHashes(await rows.unsent(db, profileId, limit)),
};

/** For screens: these carry `pinIds`, and no hashes. */
export async function listProfiles(db: Db): Promise<Profile[]> {
  return (await db.selectFrom('profiles').selectAll().orderBy('createdAt').execute()).map(fromRow);
}
