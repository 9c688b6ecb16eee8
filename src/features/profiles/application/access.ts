import { create } from 'zustand';

import type { Db } from '@/shared/db/tables';
import { createSignal } from '@/shared/utils/signal';

import type { Profile } from '../domain/profile';
import { readLock } from '../infrastructure/lockStore';
import { listProfiles } from '../infrastructure/profileTable';
import { useActiveProfileId } from './activeProfile';

export type ProfileIdentity = Pick<Profile, 'id' | 'name' | 'locked'>;

/** Fires with a profile's id after its PIN or fingerprint setting is set, changed or removed. */
export const lockChanged = createSignal<string>();

/** The one profile whose PIN has been given. It is never stored, so a cold start locks. */
export const useUnlockedId = create<{ id?: string }>(() => ({}));

export interface PinRequest {
  profile: ProfileIdentity;
  /** Nothing opens a profile that was locked on another phone, until it has a PIN on this one. */
  opensWith: 'pin' | 'pinOrFingerprint' | 'nothing';
  answer: (granted: boolean) => void;
}

export const usePinRequest = create<{ request?: PinRequest }>(() => ({}));

export const withdrawPinRequest = (): void => usePinRequest.getState().request?.answer(false);

function ask(profile: ProfileIdentity, opensWith: PinRequest['opensWith']): Promise<boolean> {
  withdrawPinRequest();
  return new Promise((resolve) => {
    const request: PinRequest = {
      profile,
      opensWith,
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

/** Needs no screen and no wiring, so a background task can ask too. */
export const hasPin = async (profileId: string): Promise<boolean> =>
  (await readLock(profileId)) !== undefined;

/**
 * True at once for the open profile and for an unlocked one. Otherwise it asks for the PIN in a
 * sheet, which iOS cannot show over another sheet: call it from a page.
 */
export async function requestAccess(profile: ProfileIdentity): Promise<boolean> {
  if (!(await hasPin(profile.id))) return !profile.locked || ask(profile, 'nothing');
  return useUnlockedId.getState().id === profile.id || ask(profile, 'pinOrFingerprint');
}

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
export const confirmPin = async (profile: ProfileIdentity): Promise<boolean> =>
  !(await hasPin(profile.id)) || ask(profile, 'pin');

export const lockAgain = (): void => useUnlockedId.setState({ id: undefined });

/** Leads to the profile's Lock screen if it has a PIN. The profile that was open locks again. */
export function switchToProfile(profileId: string): void {
  if (useUnlockedId.getState().id !== profileId) lockAgain();
  useActiveProfileId.setState({ id: profileId });
}

/** Opens a profile whose PIN has just been given or chosen. */
export function admit(profileId: string): void {
  useUnlockedId.setState({ id: profileId });
  useActiveProfileId.setState({ id: profileId });
}
