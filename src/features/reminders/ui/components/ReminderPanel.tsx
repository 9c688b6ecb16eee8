import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useOpenProfile, useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { LinkRow, ToggleRow } from '@/shared/ui/InsetRow';
import { Problem } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';
import { showFailure, showMessage } from '@/shared/ui/snackbar';

import {
  chooseSecondRing,
  SECOND_RING_MINUTES,
  wantsSecondRing,
} from '../../application/secondRing';
import { sendTrialReminder, TRIAL_SECONDS } from '../../application/trialReminder';
import { ReminderLimits } from './ReminderLimits';

function SecondRingSwitch(): ReactElement {
  const db = useDb();
  const { id } = useOpenProfile();
  const { data: on } = useProfileQuery(['secondRing'], (from) => wantsSecondRing(from, id));
  return (
    <ToggleRow
      title="Ring a second time"
      subtitle={`After ${SECOND_RING_MINUTES} minutes, if a medicine is not marked yet`}
      on={on ?? true}
      disabled={on === undefined}
      onChange={(wanted) => chooseSecondRing(db, id, wanted).catch(showFailure)}
    />
  );
}

export function ReminderPanel(): ReactElement {
  const { navigate } = useNavigation();
  const db = useDb();
  const profile = useOpenProfile();
  const trial = useAction(async () =>
    showMessage(
      (await sendTrialReminder(db, profile.id))
        ? `A sample reminder will arrive in ${TRIAL_SECONDS} seconds.`
        : 'Notifications are off. Turn them on in your phone’s settings.',
    ),
  );
  return (
    <Panel title="Reminders">
      <SecondRingSwitch />
      <LinkRow
        title="Testing routine"
        subtitle="Reminders for sugar, pressure and weight"
        onPress={() => navigate('Routine')}
      />
      <ReminderLimits />
      <ActionButton
        compact
        look="quiet"
        icon="bell"
        label="Send a sample reminder"
        busy={trial.busy}
        onPress={trial.run}
      />
      <Problem text={trial.problem} />
    </Panel>
  );
}
