import { derivedId } from '@/shared/records/derivedId';

import type { Profile } from './profile';

// A profile's `pinHash` holds one PIN, as `salt:hash of the PIN:hash of the recovery code`.
// Several stand side by side, with spaces, only where phones of version 1 each had their own.

/** Twice as many still fit in one entry of secure storage. */
export const MOST_PINS = 5;

const ONE_PIN = '[\\w-]{1,36}:[0-9a-f]{64}:[0-9a-f]{64}';
export const PIN_HASH_PATTERN = new RegExp(`^${ONE_PIN}( ${ONE_PIN}){0,${MOST_PINS - 1}}$`);

export interface PinHashes {
  salt: string;
  pin: string;
  recovery: string;
}

export const writePin = ({ salt, pin, recovery }: PinHashes): string =>
  [salt, pin, recovery].join(':');

export function readPin(text: string): PinHashes {
  const [salt = '', pin = '', recovery = ''] = text.split(':');
  return { salt, pin, recovery };
}

export const splitPins = (pinHash: string | undefined): string[] => pinHash?.split(' ') ?? [];

export const joinPins = (pins: readonly string[]): string | undefined =>
  [...new Set(pins)].sort().join(' ') || undefined;

/** Names a PIN without giving anything to guess it from, since the salt is not beside it. */
export const pinIdOf = (pin: string): string => derivedId('pin', pin);

export type HasPins = Pick<Profile, 'pinHash' | 'pinIds'>;

export const pinIdsOf = ({ pinHash, pinIds = [] }: HasPins): string[] =>
  pinHash ? splitPins(pinHash).map(pinIdOf) : pinIds;

export const shareAPin = (a: HasPins, b: HasPins): boolean =>
  pinIdsOf(a).some((id) => pinIdsOf(b).includes(id));
