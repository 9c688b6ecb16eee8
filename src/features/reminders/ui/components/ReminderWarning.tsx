import type { ReactElement } from 'react';

import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Notice, Problem } from '@/shared/ui/Notice';

import { reminderScheduler } from '../../application/reminderScheduler';
import { allowReminders, usePlanning } from '../../application/replanReminders';

const SILENT = 'Notifications are off, so reminders will not ring.';
const WARNINGS = {
  unasked: { text: SILENT, remedy: 'Allow notifications' },
  refused: { text: SILENT, remedy: 'Open system settings' },
  inexact: {
    text: 'Reminders can be an hour late until you allow “Alarms & reminders” for this app.',
    remedy: 'Allow exact reminders',
  },
};

/** Says when reminders will not ring on time, with the way to mend it. */
export function ReminderWarning(): ReactElement | null {
  const db = useDb();
  const { access = 'allowed', problem } = usePlanning();
  const mend = useAction(() =>
    problem || access === 'unasked'
      ? allowReminders(db)
      : reminderScheduler.get().openSettings(access),
  );
  const warning = problem
    ? { text: `Some reminders could not be set. ${problem}`, remedy: 'Try again' }
    : access !== 'allowed' && access !== 'silent' && WARNINGS[access];
  if (!warning) return null;
  return (
    <Notice tone="orange" icon="bell-off" text={warning.text}>
      <ActionButton compact label={warning.remedy} busy={mend.busy} onPress={mend.run} />
      <Problem text={mend.problem} />
    </Notice>
  );
}
