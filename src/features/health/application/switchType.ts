import type { Db } from '@/shared/db/tables';
import { addDays, localDay } from '@/shared/utils/days';
import { Refusal } from '@/shared/utils/errors';

import { HISTORY_DAYS, type HealthType } from '../domain/healthLink';
import type { HealthBridge } from './healthBridge';
import { changeLink, linkedProfile } from './linkState';

/** Changes that have not been sent are kept, in case permission is given again. */
export function noteRefusal(db: Db, profileId: string, type: HealthType): Promise<void> {
  return changeLink(db, profileId, (link) => {
    delete link.on[type];
    link.refused = [...new Set([...link.refused, type])];
  });
}

export async function switchOn(
  db: Db,
  bridge: HealthBridge,
  profileId: string,
  type: HealthType,
): Promise<void> {
  if (!(await bridge.requestAccess(type))) return noteRefusal(db, profileId, type);
  return changeLink(db, profileId, async (link, trx) => {
    const linked = await linkedProfile(trx);
    if (linked && linked.id !== profileId)
      throw new Refusal(`${bridge.name} is linked to ${linked.name}’s logbook.`);
    link.on[type] ??= { since: addDays(localDay(), -HISTORY_DAYS) };
    link.refused = link.refused.filter((other) => other !== type);
  });
}

export function switchOff(db: Db, profileId: string, type: HealthType): Promise<void> {
  return changeLink(db, profileId, (link) => {
    delete link.on[type];
    link.unsent = link.unsent.filter((change) => change.type !== type);
    link.unsuitable = link.unsuitable.filter((change) => change.type !== type);
  });
}
