import type { ReactElement } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Problem } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';
import { showMessage } from '@/shared/ui/snackbar';
import { ThemedText } from '@/shared/ui/ThemedText';

import { reminderScheduler } from '../../application/reminderScheduler';
import { sendTrialReminder, TRIAL_SECONDS } from '../../application/remindToTest';

const OUTCOMES = {
  set: `A test reminder will arrive in ${TRIAL_SECONDS} seconds.`,
  refused: 'Notifications are off. Turn them on in the system settings.',
};

export function ReminderPanel(): ReactElement {
  const db = useDb();
  const profile = useOpenProfile();
  const trial = useAction(async () =>
    showMessage(OUTCOMES[await sendTrialReminder(db, profile.id)]),
  );
  return (
    <Panel title="Reminders">
      <ThemedText size="detail" colour="soft">
        {reminderScheduler.get().needsOpenPage
          ? 'In a browser, reminders appear only while this page is open.'
          : 'Reminders are set up to a week ahead, each time you answer one or open the app. Open it after you change time zone.'}
      </ThemedText>
      <ActionButton
        compact
        look="quiet"
        icon="bell"
        label="Send a test reminder"
        busy={trial.busy}
        onPress={trial.run}
      />
      <Problem text={trial.problem} />
    </Panel>
  );
}
