import { HOUR_MS } from '@/shared/utils/days';

/** What this phone knows about its account. It outlives a sign-out; the token is kept apart. */
export interface Account {
  userId: string;
  email?: string;
  /** New at each sign-in and absent after a sign-out, so that a late reply can be told. */
  signInId?: string;
  cursor: number;
  /** The server's name for the account as this phone last saw it. */
  state?: string;
  /** Whether each profile syncs, by id. A deleted one stays here, so that its marker is sent. */
  choices: Record<string, boolean>;
  lastSyncAt?: number;
  /** The server had more to give when it last answered. */
  unfinished?: boolean;
  /** This phone asked for the account's deletion, and no answer came. */
  deletionUnconfirmed?: boolean;
  /** When the first of an unbroken run of failures happened. */
  failingSince?: number;
  /** What the person should hear of without opening the Sync screen. */
  trouble?: 'failing' | 'signedOut';
}

export type SignedInAccount = Account & { signInId: string };

/** What the account lacks of the profiles that sync. */
export interface Unsent {
  changes: number;
  deletedProfiles: number;
}

export const NO_TROUBLE = { failingSince: undefined, trouble: undefined };

const PATIENCE_MS = 24 * HOUR_MS;

/** A fault that may pass by itself, such as being offline, is trouble only once it has lasted. */
export function afterFailure(account: Account, mayPass: boolean, now: number): Account {
  const failingSince = Math.min(account.failingSince ?? now, now);
  const serious = !mayPass || now - failingSince >= PATIENCE_MS;
  return { ...account, failingSince, trouble: serious ? 'failing' : account.trouble };
}

export const syncedProfileIds = ({ choices }: Account): string[] =>
  Object.keys(choices).filter((id) => choices[id]);
