import type { ReactElement } from 'react';

import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Problem } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';

import { signOut } from '../../application/signIn';
import type { Account } from '../../domain/account';

export function AccountPanel({ account }: { account: Account }): ReactElement {
  const db = useDb();
  const leave = useAction(() => signOut(db));
  return (
    <Panel title="Account">
      <InsetRow icon="user" title="Signed in with Google" subtitle={account.email} />
      <Problem text={leave.problem} />
      <ActionButton look="quiet" icon="log-out" label="Sign out" onPress={leave.run} />
    </Panel>
  );
}
