import { commit } from '@/shared/db/commit';
import { localState } from '@/shared/db/localState';
import type { Db, Trx } from '@/shared/db/tables';
import { Refusal } from '@/shared/utils/errors';

import type { KnownMeter, Meter } from '../domain/meter';

const knownMeters = localState<KnownMeter[]>('meters');

export const listMeters = async (db: Db, profileId: string): Promise<KnownMeter[]> =>
  (await knownMeters.read(db, profileId)) ?? [];

export async function rememberMeter(
  trx: Trx,
  profileId: string,
  { id, name, kind }: Meter,
): Promise<KnownMeter> {
  const meters = await listMeters(trx, profileId);
  const known = meters.find((meter) => meter.id === id);
  if (known) return known;
  const added = { id, name, kind, isOwnUser: {}, held: [] };
  await knownMeters.write(trx, [...meters, added], profileId);
  return added;
}

/** Stores whatever `change` does to the meter that it is given. */
export async function changeMeter<Result>(
  trx: Trx,
  profileId: string,
  meterId: string,
  change: (meter: KnownMeter) => Promise<Result> | Result,
): Promise<Result> {
  const meters = await listMeters(trx, profileId);
  const meter = meters.find(({ id }) => id === meterId);
  if (!meter) throw new Refusal('This meter has been forgotten.');
  const result = await change(meter);
  await knownMeters.write(trx, meters, profileId);
  return result;
}

export function forgetMeter(db: Db, profileId: string, meterId: string): Promise<void> {
  return commit(db, async (trx) => {
    const others = (await listMeters(trx, profileId)).filter(({ id }) => id !== meterId);
    await knownMeters.write(trx, others, profileId);
  });
}
