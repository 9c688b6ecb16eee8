import { Mutex } from 'async-mutex';

import type { Profile } from '@/features/profiles/domain/profile';
import { readingChanged } from '@/features/readings/application/readingChanged';
import type { Db } from '@/shared/db/tables';
import { nextStamp } from '@/shared/records/record';
import { onForeground } from '@/shared/utils/appState';
import { explainError } from '@/shared/utils/errors';
import { stopAll } from '@/shared/utils/stopAll';

import { typesOn, type HealthType } from '../domain/healthLink';
import type { HealthBridge } from './healthBridge';
import { importSamples, importSteps } from './importFromPlatform';
import { changeLink, linkedProfile, readLink } from './linkState';
import { noteChange, sendChanges } from './sendToPlatform';
import { noteRefusal } from './switchType';

// One job at a time, so that a deletion cannot overtake the write before it.
const platform = new Mutex();

async function importType(
  db: Db,
  bridge: HealthBridge,
  profile: Profile,
  type: HealthType,
): Promise<number> {
  if (!(await bridge.hasAccess(type))) await noteRefusal(db, profile.id, type);
  const position = (await readLink(db, profile.id)).on[type];
  if (!position) return 0;
  return type === 'steps'
    ? importSteps(db, bridge, profile, position)
    : importSamples(db, bridge, profile, type, position);
}

/**
 * Imports what is new and sends what is waiting, for the linked profile. Returns how many readings
 * came in, or undefined if the platform failed; the link then keeps the reason.
 */
export function importAndSend(db: Db, bridge: HealthBridge): Promise<number | undefined> {
  return platform.runExclusive(async () => {
    const profile = await linkedProfile(db);
    if (!profile) return 0;
    let imported = 0;
    let problem: string | undefined;
    for (const type of typesOn(await readLink(db, profile.id))) {
      try {
        imported += await importType(db, bridge, profile, type);
      } catch (error) {
        problem = explainError(error, `${bridge.name} could not be read. Try again later.`);
      }
    }
    await sendChanges(db, bridge, profile.id);
    await changeLink(db, profile.id, (link) => {
      link.problem = problem;
      if (!problem) link.lastImportAt = nextStamp();
    });
    return problem ? undefined : imported;
  });
}

/** Imports and sends now and whenever the app is opened, and sends each typed change. Returns its stop. */
export function keepHealthLinked(db: Db, bridge: HealthBridge): () => void {
  const catchUp = (): void => void importAndSend(db, bridge).catch(console.error);
  const stopListening = readingChanged.listen(({ before, after }) => {
    // An edit that changes the type leaves a record of the old type to remove.
    for (const reading of before?.type === after?.type ? [after] : [before, after]) {
      if (!reading) continue;
      noteChange(db, reading)
        .then((noted) =>
          noted
            ? platform.runExclusive(() => sendChanges(db, bridge, reading.profileId))
            : undefined,
        )
        .catch(console.error);
    }
  });
  catchUp();
  return stopAll(onForeground(catchUp), stopListening);
}
