import { lockAgain, usePinRequest } from '@/features/profiles/application/access';
import { storeLock } from '@/features/profiles/application/changeLock';
import { trySecret } from '@/features/profiles/application/unlock';

import { keychain } from './stand-ins/expo-secure-store';

export const PIN = '2468';
export const RECOVERY_CODE = '1111 2222 3333';

export const givePin = (profile) =>
  storeLock(profile.id, { pin: PIN, recoveryCode: RECOVERY_CODE });

let stopAnswering;

/** Types this PIN whenever one is asked for, giving up if it is wrong. Lists who was asked. */
export function answerPinRequests(pin: string) {
  const asked = [];
  stopAnswering?.();
  stopAnswering = usePinRequest.subscribe(async ({ request }) => {
    if (!request) return;
    asked.push(request.profile.name);
    const { opensWith, profile } = request;
    request.answer(opensWith !== 'nothing' && (await trySecret(profile.id, 'pin', pin)));
  });
  return asked;
}

export function resetLocks() {
  stopAnswering?.();
  keychain.clear();
  lockAgain();
}
