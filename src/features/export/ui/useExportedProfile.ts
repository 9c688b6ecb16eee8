import { useEffect, useState } from 'react';

import { isOpen, requestAccess } from '@/features/profiles/application/access';
import { pinIdsOf } from '@/features/profiles/domain/pinHash';
import type { Profile } from '@/features/profiles/domain/profile';
import { useProfiles } from '@/features/profiles/ui/useLocks';
import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { onBackground } from '@/shared/utils/appState';

export interface ExportedProfile {
  /** Changes only when the person picks another. Unset if it has been deleted since. */
  profile: Profile | undefined;
  /** True while nothing of it may be shown or exported, until its PIN is given again. */
  lockedOut: boolean;
  everyone: Profile[];
  /** Takes effect only once that profile's PIN, if it has one, is given. */
  choose: Action<[Profile]>;
}

export function useExportedProfile(onChanged: () => void): ExportedProfile {
  const open = useOpenProfile();
  const everyone = useProfiles().data ?? [];
  const [chosenId, setChosenId] = useState(open.id);
  const [pinGiven, setPinGiven] = useState<Parameters<typeof isOpen>[1]>({});
  const choose = useAction(async (wanted: Profile) => {
    if (!(await requestAccess(wanted))) return;
    if (wanted.id !== chosenId) onChanged();
    setChosenId(wanted.id);
    setPinGiven({ id: wanted.id, pinIds: pinIdsOf(wanted) });
  });

  // Whoever picks the phone up next has not given the other person's PIN.
  useEffect(() => onBackground(() => setPinGiven({})), []);

  if (chosenId === open.id) return { profile: open, lockedOut: false, everyone, choose };
  const profile = everyone.find(({ id }) => id === chosenId);
  return {
    profile,
    lockedOut: profile !== undefined && !isOpen(profile, pinGiven),
    everyone,
    choose,
  };
}
