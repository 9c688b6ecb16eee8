import type { ReactElement } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Problem } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';

import { signIn } from '../../application/signIn';
import { syncNow, useSyncActivity } from '../../application/syncNow';

export function SignInPanel(): ReactElement {
  const db = useDb();
  const profile = useOpenProfile();
  const activity = useSyncActivity();
  const action = useAction(async () => (await signIn(db, profile.id)) && syncNow(db));
  return (
    <Panel title="Sync is off">
      <InsetRow
        icon="cloud"
        title="A copy for your other phones"
        subtitle={`Signing in sends ${profile.name}’s readings and medicines to the app’s server. Other profiles are sent only if you turn them on.`}
      />
      <InsetRow
        icon="shield"
        title="You do not have to sign in"
        subtitle="The app works fully without an account. Google only confirms who you are, and sees none of your readings."
      />
      <Problem
        text={action.problem ?? (activity.status === 'error' ? activity.problem : undefined)}
      />
      <ActionButton
        icon="log-in"
        label="Sign in with Google"
        busy={action.busy}
        onPress={action.run}
      />
    </Panel>
  );
}
