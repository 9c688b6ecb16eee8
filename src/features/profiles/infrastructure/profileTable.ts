import type { Selectable } from 'kysely';

import { recordFromRow, recordTable } from '@/shared/db/recordTable';
import type { Db, Tables } from '@/shared/db/tables';

import type { Profile, SugarUnit, WeightUnit } from '../domain/profile';
import type { Targets } from '../domain/targets';

const fromRow = (row: Selectable<Tables['profiles']>): Profile => ({
  ...recordFromRow(row),
  name: row.name,
  unitGlucose: row.unitGlucose as SugarUnit,
  unitWeight: row.unitWeight as WeightUnit,
  locked: row.locked === 1,
  targets: JSON.parse(row.targets) as Targets,
  createdAt: row.createdAt,
});

export const profileTable = recordTable<Profile, 'profiles'>('profiles', {
  fromRow,
  toRow: (profile) => ({
    name: profile.name,
    unitGlucose: profile.unitGlucose,
    unitWeight: profile.unitWeight,
    locked: profile.locked ? 1 : 0,
    targets: JSON.stringify(profile.targets),
    createdAt: profile.createdAt,
  }),
});

export async function listProfiles(db: Db): Promise<Profile[]> {
  return (await db.selectFrom('profiles').selectAll().orderBy('createdAt').execute()).map(fromRow);
}
