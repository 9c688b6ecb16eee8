import type { ReactElement } from 'react';

import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { confirm } from '@/shared/ui/confirm';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Problem } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';

import { countUnsent } from '../../application/nextRequest';
import { signOut } from '../../application/signOut';
import type { Account } from '../../domain/account';
import { describeUnsent } from '../../domain/wording';

export function AccountPanel({ account }: { account: Account }): ReactElement {
  const db = useDb();
  const leave = useAction(async () => {
    const behind = describeUnsent(await countUnsent(db));
    const sure =
      !behind ||
      (await confirm({
        title: 'Sign out before everything is sent?',
        message: `${behind} To send everything, stay signed in and tap Sync.`,
        action: 'Sign out anyway',
        cancel: 'Stay signed in',
      }));
    if (sure) await signOut(db);
  });
  return (
    <Panel title="Account">
      <InsetRow icon="user" title="Signed in with Google" subtitle={account.email} />
      <Problem text={leave.problem} />
      <ActionButton look="quiet" icon="log-out" label="Sign out" onPress={leave.run} />
    </Panel>
  );
}
