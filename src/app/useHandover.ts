import { useEffect, useState } from 'react';

import { withdrawPinRequest } from '@/features/profiles/application/access';
import { queryClient } from '@/shared/hooks/queryClient';
import { withdrawQuestion } from '@/shared/ui/confirm';
import { hideMessage } from '@/shared/ui/snackbar';

import { forgetAddress } from './forgetAddress';

/**
 * True once nothing is left of the logbook that was on screen before. The gate shows nothing
 * until then, so the old screens are gone when their results are dropped.
 */
export function useHandover(profileId: string | undefined, open: boolean): boolean {
  const [shown, setShown] = useState({ profileId, open });
  // The first profile to be shown has no earlier logbook to wait for.
  if (!shown.profileId && profileId) setShown({ profileId, open });
  const settled = shown.profileId === profileId && shown.open === open;

  useEffect(() => {
    if (settled) return;
    if (shown.open) {
      hideMessage();
      withdrawQuestion();
      withdrawPinRequest();
    }
    queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    // An address that was asked for at start-up waits behind the lock for its own profile only.
    if (shown.open || shown.profileId !== profileId) forgetAddress();
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the empty render in between is the point
    setShown({ profileId, open });
  }, [settled, shown, profileId, open]);
  return settled;
}
