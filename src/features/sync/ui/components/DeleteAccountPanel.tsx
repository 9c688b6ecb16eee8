import { useState, type ReactElement } from 'react';

import { requestAccessToAll } from '@/features/profiles/application/access';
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

/** Stays mounted after a sign-out, which a refused deletion can cause, to say what happened. */
export function DeleteAccountPanel({ signedIn }: { signedIn: boolean }): ReactElement {
  const db = useDb();
  const [alsoOnPhone, setAlsoOnPhone] = useState(false);
  const remove = useAction(async () => {
    if (alsoOnPhone && !(await requestAccessToAll(db))) return;
    const sure = await confirm({
      title: 'Delete your account?',
      message: alsoOnPhone
        ? 'Everything in the account, and every profile on this phone, will be deleted. This cannot be undone.'
        : 'Everything in the account will be deleted. The logbook on this phone stays. This cannot be undone.',
      action: 'Delete',
      destructive: true,
    });
    if (!sure) return;
    await deleteAccount(db, { alsoOnPhone });
    setAlsoOnPhone(false);
    showMessage('Your account has been deleted');
  });

  if (!signedIn) return <Problem text={remove.problem} />;
  return (
    <Panel title="Delete account and data">
      <ThemedText size="detail" colour="soft">
        Removes everything from the server and signs out all your phones. Your other phones keep
        their own copies.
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
