import type { ReactElement } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { useDbQuery } from '@/shared/hooks/useDbQuery';
import { ActionButton } from '@/shared/ui/ActionButton';
import { confirm } from '@/shared/ui/confirm';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Problem } from '@/shared/ui/Notice';
import { formatDay, nameMoment } from '@/shared/utils/dateWords';

import { findLastReplace, undoReplace } from '../../application/undoReplace';

export function UndoReplaceRow({ onUndone }: { onUndone: () => void }): ReactElement | null {
  const db = useDb();
  const { id } = useOpenProfile();
  const last = useDbQuery(['lastReplace', id], (handle) => findLastReplace(handle, id)).data;
  const undo = useAction(async () => {
    const sure = await confirm({
      title: 'Undo the last Replace?',
      message:
        'Your logbook goes back to how it was before the Replace. Anything you added or edited since then stays.',
      action: 'Undo',
    });
    if (sure && (await undoReplace(db, id))) onUndone();
  });

  if (!last) return null;
  return (
    <>
      <InsetRow
        icon="rotate-ccw"
        title="Last Replace"
        subtitle={`${last.profiles.map(({ name }) => name).join(', ')}: ${nameMoment(last.at, formatDay)}`}
        trailing={
          <ActionButton
            compact
            look="quiet"
            label="Undo"
            spokenLabel="Undo Replace"
            busy={undo.busy}
            onPress={undo.run}
          />
        }
      />
      <Problem text={undo.problem} />
    </>
  );
}
