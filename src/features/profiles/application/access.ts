import { create } from 'zustand';

import type { Db } from '@/shared/db/tables';
import { createSignal } from '@/shared/utils/signal';

import type { Profile } from '../domain/profile';
import { readLock } from '../infrastructure/lockStore';
import { listProfiles } from '../infrastructure/profileTable';
import { useActiveProfileId } from './activeProfile';

export type Named = Pick<Profile, 'id' | 'name'>;

/** Fires with a profile's id after its PIN or fingerprint setting is set, changed or removed. */
export const lockChanged = createSignal<string>();

/** The one profile whose PIN has been given. It is never stored, so a cold start locks. */
export const useUnlockedId = create<{ id?: string }>(() => ({}));

export interface PinRequest {
  profile: Named;
  allowsFingerprint: boolean;
  answer: (granted: boolean) => void;
}

export const usePinRequest = create<{ request?: PinRequest }>(() => ({}));

export const withdrawPinRequest = (): void => usePinRequest.getState().request?.answer(false);

function ask(profile: Named, allowsFingerprint: boolean): Promise<boolean> {
  withdrawPinRequest();
  return new Promise((resolve) => {
    const request: PinRequest = {
      profile,
      allowsFingerprint,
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
 * True at once for the open profile and for one without a PIN. Otherwise it asks for the PIN in a
 * sheet, which iOS cannot show over another sheet: call it from a page.
 */
export async function requestAccess(profile: Named): Promise<boolean> {
  if (!(await hasPin(profile.id)) || useUnlockedId.getState().id === profile.id) return true;
  return ask(profile, true);
}

export async function requestAccessToEach(profiles: readonly Named[]): Promise<boolean> {
  for (const profile of profiles) if (!(await requestAccess(profile))) return false;
  return true;
}

/** Comes before anything that touches every profile, such as `deleteAllData`. */
export const requestAccessToAll = async (db: Db): Promise<boolean> =>
  requestAccessToEach(await listProfiles(db));

/** Asks for the PIN itself, even of the open profile, before its lock is changed. */
export const confirmPin = async (profile: Named): Promise<boolean> =>
  !(await hasPin(profile.id)) || ask(profile, false);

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
