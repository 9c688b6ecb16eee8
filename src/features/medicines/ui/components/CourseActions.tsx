import type { ReactElement } from 'react';

import type { Db } from '@/shared/db/tables';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { confirm } from '@/shared/ui/confirm';
import { LinkRow } from '@/shared/ui/InsetRow';
import { Problem } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';
import { showMessage } from '@/shared/ui/snackbar';

import {
  deleteMedicine,
  pauseMedicine,
  resumeMedicine,
  stopMedicine,
} from '../../application/saveMedicine';
import type { Medicine, MedicineState } from '../../domain/medicine';

interface Props {
  medicine: Medicine;
  state: MedicineState;
  onDeleted: () => void;
}

export function CourseActions({ medicine, state, onDeleted }: Props): ReactElement {
  const db = useDb();
  const { name } = medicine;
  const change = useAction(
    async (
      work: (db: Db, medicine: Medicine) => Promise<unknown>,
      done: string,
      question?: { action: string; message: string },
    ) => {
      const deletes = work === deleteMedicine;
      const title = `${question?.action} ${name}?`;
      if (question && !(await confirm({ ...question, title, destructive: deletes }))) return;
      await work(db, medicine);
      showMessage(`${name} ${done}`);
      if (deletes) onDeleted();
    },
  );
  return (
    <Panel>
      {state === 'current' ? (
        <LinkRow
          icon="pause"
          title="Pause"
          subtitle="No reminders until you resume"
          onPress={() =>
            change.run(pauseMedicine, 'paused', {
              action: 'Pause',
              message: 'You will get no reminders for it until you resume it.',
            })
          }
        />
      ) : (
        <LinkRow
          icon="play"
          title={state === 'paused' ? 'Resume' : 'Start again'}
          subtitle="Reminders begin with the next dose"
          onPress={() => change.run(resumeMedicine, 'resumed')}
        />
      )}
      {state !== 'stopped' && (
        <LinkRow
          icon="square"
          title="Stop"
          subtitle="End it today and keep its history"
          onPress={() =>
            change.run(stopMedicine, 'stopped', {
              action: 'Stop',
              message: 'Its reminders end now. Its past doses stay in your logbook.',
            })
          }
        />
      )}
      <LinkRow
        icon="trash-2"
        tone="red"
        title="Delete"
        subtitle="Remove it with its history"
        onPress={() =>
          change.run(deleteMedicine, 'deleted', {
            action: 'Delete',
            message: 'Its reminders and all of its past doses go too. This cannot be undone.',
          })
        }
      />
      <Problem text={change.problem} />
    </Panel>
  );
}
