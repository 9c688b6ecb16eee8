import { commit } from '@/shared/db/commit';
import { localState } from '@/shared/db/localState';
import type { Db } from '@/shared/db/tables';
import { createSignal } from '@/shared/utils/signal';

export const SECOND_RING_MINUTES = 30;

const choice = localState<boolean>('secondRing');

export const secondRingChosen = createSignal();

/** Whether this profile's unanswered doses ring again on this phone. They do until it is switched off. */
export const wantsSecondRing = async (db: Db, profileId: string): Promise<boolean> =>
  (await choice.read(db, profileId)) ?? true;

export async function chooseSecondRing(db: Db, profileId: string, on: boolean): Promise<void> {
  await commit(db, (trx) => choice.write(trx, on, profileId));
  secondRingChosen.emit();
}
