import type { ReactElement } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { confirm } from '@/shared/ui/confirm';
import { Problem } from '@/shared/ui/Notice';
import { showMessage } from '@/shared/ui/snackbar';
import { nameMoment } from '@/shared/utils/dateWords';

import { deleteReading } from '../../application/deleteReading';
import type { Reading } from '../../domain/reading';
import { describeValue } from '../../domain/wording';

export function DeleteReadingButton({
  reading,
  onDeleted,
}: {
  reading: Reading;
  onDeleted: () => void;
}): ReactElement {
  const db = useDb();
  const profile = useOpenProfile();
  const remove = useAction(async () => {
    const sure = await confirm({
      title: 'Delete this reading?',
      message: `${describeValue(reading, profile)} · ${nameMoment(reading.takenAt)}`,
      action: 'Delete',
      destructive: true,
    });
    if (!sure) return;
    const undo = await deleteReading(db, profile.id, reading.id);
    onDeleted();
    showMessage('Reading deleted', { label: 'Undo', run: undo });
  });
  return (
    <>
      <Problem text={remove.problem} />
      <ActionButton look="danger" icon="trash-2" label="Delete" onPress={remove.run} />
    </>
  );
}
