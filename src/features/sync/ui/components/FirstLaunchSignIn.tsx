import type { ReactElement } from 'react';

import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { LinkRow } from '@/shared/ui/InsetRow';
import { Problem } from '@/shared/ui/Notice';

import { signInOnNewPhone } from '../../application/signIn';
import { SYNC_CONFIGURED } from '../../infrastructure/settings';

/** Lets a new phone fetch its logbooks instead of creating a profile. */
export function FirstLaunchSignIn(): ReactElement | null {
  const db = useDb();
  const signIn = useAction(() => signInOnNewPhone(db));
  if (!SYNC_CONFIGURED) return null;
  return (
    <>
      <LinkRow
        icon="cloud"
        title="Sign in with Google"
        subtitle={signIn.busy ? 'Signing in…' : 'If you use sync on another phone'}
        onPress={signIn.run}
      />
      <Problem text={signIn.problem} />
    </>
  );
}
