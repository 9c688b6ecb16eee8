import { isOpen } from '@/features/profiles/application/access';
import { shareAPin } from '@/features/profiles/domain/pinHash';
import type { Profile } from '@/features/profiles/domain/profile';
import { localState } from '@/shared/db/localState';
import type { Trx } from '@/shared/db/tables';

import { unsentAmong } from '../infrastructure/unsentFlags';

// Anyone can restore an old backup, empty it and turn sync on. So a profile that starts to sync
// sends nothing but itself, until the account has answered and its PIN has been given here.

const pinsAtStart = localState<string[]>('syncPinsAtStart');

export async function startPinCheck(trx: Trx, { id, pinIds = [] }: Profile): Promise<void> {
  if (!(await pinsAtStart.read(trx, id))) await pinsAtStart.write(trx, pinIds, id);
}

/** Whether the profile's readings, medicines and doses must wait. */
export async function awaitsPin(trx: Trx, profile: Profile): Promise<boolean> {
  const pinIds = await pinsAtStart.read(trx, profile.id);
  if (!pinIds) return false;
  const answered = (await unsentAmong(trx, 'profiles', [profile.id])).size === 0;
  if (!answered || !(isOpen(profile) || shareAPin(profile, { pinIds }))) return true;
  await pinsAtStart.clear(trx, profile.id);
  return false;
}
