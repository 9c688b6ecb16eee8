import { useState, type ReactElement } from 'react';

import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Choice } from '@/shared/ui/Choice';
import { confirm } from '@/shared/ui/confirm';
import { Problem } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';
import { showMessage } from '@/shared/ui/snackbar';
import { ThemedText } from '@/shared/ui/ThemedText';

import { deleteAccount } from '../../application/deleteAccount';
import { useSyncActivity } from '../../application/syncNow';

/** Stays mounted after a sign-out, which a refused deletion can cause, to say what happened. */
export function DeleteAccountPanel({ signedIn }: { signedIn: boolean }): ReactElement {
  const db = useDb();
  const [alsoOnPhone, setAlsoOnPhone] = useState(false);
  const explained = useSyncActivity().status === 'error';
  const remove = useAction(async () => {
    const sure = await confirm({
      title: 'Delete your account?',
      message: alsoOnPhone
        ? 'Everything in the account, and every profile on this phone, will be deleted. This cannot be undone.'
        : 'Everything in the account will be deleted. The logbook on this phone stays. This cannot be undone.',
      action: 'Delete',
      destructive: true,
    });
    if (!sure || !(await deleteAccount(db, { alsoOnPhone }))) return;
    setAlsoOnPhone(false);
    showMessage('Your account has been deleted');
  });

  // Once a later sync has found the account gone, an earlier doubt is no longer true.
  if (!signedIn) return <Problem text={explained ? undefined : remove.problem} />;
  return (
    <Panel title="Delete account and data">
      <ThemedText size="detail" colour="soft">
        This removes everything from the server and signs out all your phones. Your other phones
        keep their own copies.
      </ThemedText>
      <Choice
        role="checkbox"
        icon={alsoOnPhone ? 'check-square' : 'square'}
        label="Also delete on this phone"
        picked={alsoOnPhone}
        onPress={() => setAlsoOnPhone(!alsoOnPhone)}
      />
      <Problem text={remove.problem} />
      <ActionButton
        look="danger"
        icon="trash-2"
        label="Delete account"
        busy={remove.busy}
        onPress={remove.run}
      />
    </Panel>
  );
}
