import { upsertRows } from './bulk';
import type { Db } from './tables';

/** With a profile id the value is that profile's own, and goes when the profile does. */
export interface LocalState<Value> {
  read(db: Db, profileId?: string): Promise<Value | undefined>;
  write(db: Db, value: Value, profileId?: string): Promise<void>;
  clear(db: Db, profileId?: string): Promise<void>;
}

/** A value that stays on this phone and can change in the same transaction as the records. */
export function localState<Value>(name: string): LocalState<Value> {
  const keyOf = (profileId?: string): string => (profileId ? `${name}/${profileId}` : name);
  return {
    async read(db, profileId) {
      const row = await db
        .selectFrom('localState')
        .select('value')
        .where('key', '=', keyOf(profileId))
        .executeTakeFirst();
      return row && (JSON.parse(row.value) as Value);
    },
    write: (db, value, profileId) =>
      upsertRows(db, 'localState', [
        { key: keyOf(profileId), profileId: profileId ?? null, value: JSON.stringify(value) },
      ]),
    async clear(db, profileId) {
      await db.deleteFrom('localState').where('key', '=', keyOf(profileId)).execute();
    },
  };
}
