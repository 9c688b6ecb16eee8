import type { Reading } from '@/features/readings/domain/reading';
import { findReading } from '@/features/readings/infrastructure/readingQueries';
import type { Db } from '@/shared/db/tables';
import { newId } from '@/shared/records/newId';

import { isHealthType, type Change } from '../domain/healthLink';
import type { HealthBridge } from './healthBridge';
import { changeLink, readLink } from './linkState';

const otherThan =
  ({ readingId, type }: Change) =>
  (change: Change): boolean =>
    change.readingId !== readingId || change.type !== type;

/** Notes that a reading was touched. False where that does not concern the platform. */
export async function noteChange(db: Db, reading: Reading): Promise<boolean> {
  const { id: readingId, profileId, type, source } = reading;
  if (source !== 'manual' || !isHealthType(type)) return false;
  if (!(await readLink(db, profileId)).on[type]) return false;
  const change = { id: newId(), readingId, type };
  await changeLink(db, profileId, (link) => {
    link.unsent = [...link.unsent.filter(otherThan(change)), change];
  });
  return true;
}

/** Makes the platform agree with the reading as it is now. False if it cannot hold that reading. */
async function send(
  db: Db,
  bridge: HealthBridge,
  profileId: string,
  change: Change,
): Promise<boolean> {
  const reading = await findReading(db, profileId, change.readingId);
  const present = reading?.type === change.type;
  // The platforms have no way to say HI or LO.
  if (present && !reading.values.offScale && (await bridge.write(change.type, reading)))
    return true;
  await bridge.remove(change.type, change.readingId);
  return !present;
}

/** A change that fails stays for the next try, and holds up no other. */
export async function sendChanges(db: Db, bridge: HealthBridge, profileId: string): Promise<void> {
  const { unsent, on } = await readLink(db, profileId);
  for (const change of unsent.filter(({ type }) => on[type])) {
    const suitable = await send(db, bridge, profileId, change).catch(() => undefined);
    if (suitable === undefined) continue;
    await changeLink(db, profileId, (link) => {
      link.unsent = link.unsent.filter(({ id }) => id !== change.id);
      link.unsuitable = [
        ...link.unsuitable.filter(otherThan(change)),
        ...(suitable ? [] : [change]),
      ];
    });
  }
}
