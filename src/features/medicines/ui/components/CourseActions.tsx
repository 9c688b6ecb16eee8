import { useNavigation } from '@react-navigation/native';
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
import type { Day } from '@/shared/utils/days';

import {
  deleteMedicine,
  pauseMedicine,
  resumeMedicine,
  stopMedicine,
} from '../../application/saveMedicine';
import { stateOf, type CurrentMedicine, type MedicineState } from '../../domain/medicine';

interface CourseAction {
  title: string;
  subtitle: string;
  icon: IconName;
  /** Whatever silences a reminder asks first. */
  warning?: string;
  apply: (db: Db, medicine: CurrentMedicine) => Promise<unknown>;
  done: string;
}

const PAUSE: CourseAction = {
  title: 'Pause',
  subtitle: 'Turn its reminders off for a while',
  icon: 'pause-circle',
  warning: 'You will get no reminders for it until you resume it.',
  apply: pauseMedicine,
  done: 'paused',
};
const RESUME: CourseAction = {
  title: 'Resume',
  subtitle: 'Reminders start with the next dose',
  icon: 'play-circle',
  apply: resumeMedicine,
  done: 'resumed',
};
const START_AGAIN: CourseAction = { ...RESUME, title: 'Start again', done: 'started again' };
const STOP: CourseAction = {
  title: 'Stop',
  subtitle: 'End its reminders and keep its past doses',
  icon: 'stop-circle',
  warning: 'Its reminders end now. Its past doses stay in your logbook.',
  apply: stopMedicine,
  done: 'stopped',
};
const DELETE: CourseAction = {
  title: 'Delete',
  subtitle: 'Remove it and all of its past doses',
  icon: 'trash-2',
  warning: 'Its reminders and all of its past doses are deleted too. This cannot be undone.',
  apply: deleteMedicine,
  done: 'deleted',
};

const CHANGES: Record<MedicineState, CourseAction[]> = {
  current: [PAUSE, STOP, DELETE],
  paused: [RESUME, STOP, DELETE],
  stopped: [START_AGAIN, DELETE],
};

interface Props {
  medicine: CurrentMedicine;
  today: Day;
  onDeleted: () => void;
}

export function CourseActions({ medicine, today, onDeleted }: Props): ReactElement {
  const navigation = useNavigation();
  const db = useDb();
  const make = useAction(async (change: CourseAction) => {
    // A course that has reached its end needs new dates, which only the person can give.
    if (change === START_AGAIN && medicine.endDate && medicine.endDate <= today) {
      return navigation.navigate('MedicineForm', { id: medicine.id, restart: true });
    }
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
      {CHANGES[stateOf(medicine, today)].map((change) => (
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
