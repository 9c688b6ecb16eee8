import { toAsciiDigits } from '@/shared/utils/numbers';

export const PIN_LENGTH = { min: 4, max: 6 };
export const MAX_WRONG_TRIES = 5;
const WAIT_SECONDS = 30;
export const BACKGROUND_LIMIT_MS = 60_000;

export interface WrongTries {
  wrongTries: number;
  /** When the last allowed try went wrong. */
  blockedAt?: number;
}

/** What each phone keeps to itself about a profile's lock. PINs are named by their ids. */
export interface LockState extends WrongTries {
  /** The fingerprint works while this PIN does. A PIN from another phone turns it off. */
  fingerprintPin?: string;
  /** The last PIN that was chosen or given on this phone. */
  lastPin?: string;
}

export function pinFault(pin: string): string | undefined {
  const fits = /^\d+$/.test(pin) && pin.length >= PIN_LENGTH.min && pin.length <= PIN_LENGTH.max;
  return fits ? undefined : `A PIN has ${PIN_LENGTH.min} to ${PIN_LENGTH.max} digits`;
}

/** A clock that is put back a long way must not shut the owner out until it catches up. */
export function secondsToWait({ blockedAt }: WrongTries, now: number): number {
  if (blockedAt === undefined) return 0;
  return Math.max(0, Math.ceil(WAIT_SECONDS - Math.abs(now - blockedAt) / 1000));
}

export function afterWrongTry({ wrongTries }: WrongTries, now: number): WrongTries {
  return wrongTries + 1 < MAX_WRONG_TRIES
    ? { wrongTries: wrongTries + 1, blockedAt: undefined }
    : { wrongTries: 0, blockedAt: now };
}

/** What a person chooses, and is shown once, when a PIN is set. */
export interface LockSecrets {
  pin: string;
  recoveryCode: string;
}

export const digitsOf = (typed: string): string => toAsciiDigits(typed).replace(/\D/g, '');
