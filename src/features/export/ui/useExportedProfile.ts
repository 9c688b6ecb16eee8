import { useEffect, useState } from 'react';

import { requestAccess } from '@/features/profiles/application/access';
import type { Profile } from '@/features/profiles/domain/profile';
import { listProfiles } from '@/features/profiles/infrastructure/profileTable';
import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useDbQuery } from '@/shared/hooks/useDbQuery';
import { onBackground } from '@/shared/utils/appState';

export interface ExportedProfile {
  profile: Profile;
  everyone: Profile[];
  /** Takes effect only once that profile's PIN, if it has one, is given. */
  choose: Action<[Profile]>;
}

export function useExportedProfile(): ExportedProfile {
  const open = useOpenProfile();
  const everyone = useDbQuery(['exportableProfiles'], listProfiles).data ?? [];
  const [grantedId, setGrantedId] = useState<string>();
  const choose = useAction(async (wanted: Profile) => {
    if (await requestAccess(wanted)) setGrantedId(wanted.id);
  });

  // Whoever picks the phone up next has not given the other person's PIN.
  useEffect(() => onBackground(() => setGrantedId(undefined)), []);

  return { profile: everyone.find(({ id }) => id === grantedId) ?? open, everyone, choose };
}
