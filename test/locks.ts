import { lockAgain, usePinRequest } from '@/features/profiles/application/access';
import { setPin } from '@/features/profiles/application/changeLock';
import { trySecret } from '@/features/profiles/application/unlock';
import { listProfiles } from '@/features/profiles/infrastructure/profileTable';

import { PIN, RECOVERY_CODE } from './lockedProfiles';
import { keychain } from './stand-ins/expo-secure-store';

export { aLockedProfile, PIN, RECOVERY_CODE } from './lockedProfiles';

/** The profile as a screen would get it now. */
export const listed = async (db, { id }) => (await listProfiles(db)).find((each) => each.id === id);

/** Sets a stored profile's PIN, and gives the profile, shut. */
export async function givePin(db, profile, pin = PIN) {
  await setPin(db, await listed(db, profile), { pin, recoveryCode: RECOVERY_CODE });
  lockAgain();
  return listed(db, profile);
}

let stopAnswering;

/** Types these PINs whenever one is asked for, giving up if none is right. Lists who was asked. */
export function answerPinRequests(...pins: string[]) {
  const asked = [];
  stopAnswering?.();
  stopAnswering = usePinRequest.subscribe(async ({ request }) => {
    if (!request) return;
    asked.push(request.profile.name);
    let right = false;
    for (const pin of request.opensWith === 'nothing' ? [] : pins) {
      right ||= await trySecret(request.profile, 'pin', pin);
    }
    request.answer(right);
  });
  return asked;
}

export function resetLocks() {
  stopAnswering?.();
  keychain.clear();
  lockAgain();
}
