import { create } from 'zustand';

import type { Db } from '@/shared/db/tables';
import { createSignal } from '@/shared/utils/signal';

import { pinIdsOf, shareAPin, type HasPins } from '../domain/pinHash';
import type { Profile } from '../domain/profile';
import { readPins } from '../infrastructure/lockStore';
import { listProfiles } from '../infrastructure/profileTable';
import { useActiveProfileId } from './activeProfile';

export type ProfileIdentity = Pick<Profile, 'id' | 'name' | 'locked'> & HasPins;

/** Fires after a change to what this phone keeps about a lock, which no commit announces. */
export const lockStateChanged = createSignal();

interface Unlocked {
  id?: string;
  pinIds?: string[];
}

/** The one profile whose PIN has been given. It is never stored, so a cold start locks. */
export const useUnlockedId = create<Unlocked>(() => ({}));

/** A PIN that arrives from another phone shuts a profile that was opened without it. */
export const isOpen = (profile: ProfileIdentity, unlocked = useUnlockedId.getState()): boolean =>
  !profile.locked || (unlocked.id === profile.id && shareAPin(profile, unlocked));

export interface PinRequest {
  profile: ProfileIdentity;
  /** Nothing opens a locked profile that came from version 1, until it is given a PIN. */
  opensWith: 'pin' | 'pinOrFingerprint' | 'nothing';
  hint?: string;
  answer: (granted: boolean) => void;
}

export const usePinRequest = create<{ request?: PinRequest }>(() => ({}));

export const withdrawPinRequest = (): void => usePinRequest.getState().request?.answer(false);

async function ask(
  profile: ProfileIdentity,
  wanted: PinRequest['opensWith'],
  hint?: string,
): Promise<boolean> {
  const opensWith = (await readPins(profile)).length > 0 ? wanted : 'nothing';
  withdrawPinRequest();
  return new Promise((resolve) => {
    const request: PinRequest = {
      profile,
      opensWith,
      hint,
      answer(granted) {
        if (usePinRequest.getState().request === request) {
          usePinRequest.setState({ request: undefined });
        }
        resolve(granted);
      },
    };
    usePinRequest.setState({ request });
  });
}

/**
 * True at once for the open profile and for an unlocked one. Otherwise it asks for the PIN in a
 * sheet, which iOS cannot show over another sheet: call it from a page.
 */
export const requestAccess = async (profile: ProfileIdentity): Promise<boolean> =>
  isOpen(profile) || ask(profile, 'pinOrFingerprint');

/** A profile that is gone has nothing left to guard. */
export async function requestAccessById(db: Db, profileId: string): Promise<boolean> {
  return requestAccessToEach((await listProfiles(db)).filter(({ id }) => id === profileId));
}

export async function requestAccessToEach(profiles: readonly ProfileIdentity[]): Promise<boolean> {
  for (const profile of profiles) if (!(await requestAccess(profile))) return false;
  return true;
}

/** Comes before anything that touches every profile, such as `deleteAllData`. */
export const requestAccessToAll = async (db: Db): Promise<boolean> =>
  requestAccessToEach(await listProfiles(db));

/** Asks for the PIN itself, even of the open profile, before its lock is changed. */
export const confirmPin = async (profile: ProfileIdentity, hint?: string): Promise<boolean> =>
  !profile.locked || ask(profile, 'pin', hint);

export const lockAgain = (): void => useUnlockedId.setState({}, true);

/** Leads to the profile's Lock screen if it has a PIN. The profile that was open locks again. */
export function switchToProfile(profileId: string): void {
  if (useUnlockedId.getState().id !== profileId) lockAgain();
  useActiveProfileId.setState({ id: profileId });
}

/** Opens a profile whose PIN has just been given or chosen. */
export function admit(profile: HasPins & { id: string }): void {
  useUnlockedId.setState({ id: profile.id, pinIds: pinIdsOf(profile) });
  useActiveProfileId.setState({ id: profile.id });
}
