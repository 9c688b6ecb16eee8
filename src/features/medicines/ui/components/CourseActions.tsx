import type { ReactElement } from 'react';

import type { Db } from '@/shared/db/tables';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { confirm } from '@/shared/ui/confirm';
import type { IconName } from '@/shared/ui/Icon';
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

interface Change {
  title: string;
  subtitle: string;
  icon: IconName;
  /** Whatever silences a reminder asks first. */
  warning?: string;
  apply: (db: Db, medicine: Medicine) => Promise<unknown>;
  done: string;
}

const PAUSE: Change = {
  title: 'Pause',
  subtitle: 'Quiet until you resume',
  icon: 'pause-circle',
  warning: 'You will get no reminders for it until you resume it.',
  apply: pauseMedicine,
  done: 'paused',
};
const RESUME: Change = {
  title: 'Resume',
  subtitle: 'From the next dose',
  icon: 'play-circle',
  apply: resumeMedicine,
  done: 'resumed',
};
const STOP: Change = {
  title: 'Stop',
  subtitle: 'End it, keep its history',
  icon: 'stop-circle',
  warning: 'Its reminders end now. Its past doses stay in your logbook.',
  apply: stopMedicine,
  done: 'stopped',
};
const DELETE: Change = {
  title: 'Delete',
  subtitle: 'Remove it with its history',
  icon: 'trash-2',
  warning: 'Its reminders and all of its past doses go too. This cannot be undone.',
  apply: deleteMedicine,
  done: 'deleted',
};

const CHANGES: Record<MedicineState, Change[]> = {
  current: [PAUSE, STOP, DELETE],
  paused: [RESUME, STOP, DELETE],
  stopped: [{ ...RESUME, title: 'Start again' }, DELETE],
};

interface Props {
  medicine: Medicine;
  state: MedicineState;
  onDeleted: () => void;
}

export function CourseActions({ medicine, state, onDeleted }: Props): ReactElement {
  const db = useDb();
  const make = useAction(async (change: Change) => {
    const { title: action, warning: message, apply, done } = change;
    const destructive = change === DELETE;
    const title = `${action} ${medicine.name}?`;
    if (message && !(await confirm({ title, message, action, destructive }))) return;
    await apply(db, medicine);
    showMessage(`${medicine.name} ${done}`);
    if (destructive) onDeleted();
  });
  return (
    <Panel>
      {CHANGES[state].map((change) => (
        <LinkRow
          key={change.title}
          icon={change.icon}
          tone={change === DELETE ? 'red' : undefined}
          title={change.title}
          subtitle={change.subtitle}
          onPress={() => make.run(change)}
        />
      ))}
      <Problem text={make.problem} />
    </Panel>
  );
}
