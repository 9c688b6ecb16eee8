import { createHash, randomUUID } from 'node:crypto';

import { aProfile } from './logbooks';

export const PIN = '2468';
export const RECOVERY_CODE = '1111 2222 3333';

/** The hashes of a PIN, under the names that version 1 stored them with. */
export function hashesOf(pin: string) {
  const salt = randomUUID();
  const hash = (secret) => createHash('sha256').update(`${salt}:${secret}`).digest('hex');
  return { salt, pinHash: hash(pin), recoveryHash: hash(RECOVERY_CODE.replaceAll(' ', '')) };
}

/** A profile that opens with `PIN`. `aProfile({ locked: true })` is one whose PIN did not travel. */
export const aLockedProfile = (fields = {}) =>
  aProfile({
    locked: true,
    pinHash: Object.values(hashesOf(PIN)).join(':'),
    lockFamily: 'first',
    ...fields,
  });
