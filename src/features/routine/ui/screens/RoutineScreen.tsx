import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useOpenProfile, useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { KINDS } from '@/features/readings/domain/kinds';
import { allowReminders } from '@/features/reminders/application/replanReminders';
import { ReminderLimits } from '@/features/reminders/ui/components/ReminderLimits';
import { ReminderWarning } from '@/features/reminders/ui/components/ReminderWarning';
import { useAction } from '@/shared/hooks/useAction';
import { useMinute } from '@/shared/hooks/useClock';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Loaded } from '@/shared/ui/Loaded';
import { Problem } from '@/shared/ui/Notice';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';
import { showFailure, showMessage } from '@/shared/ui/snackbar';
import { ThemedText } from '@/shared/ui/ThemedText';
import { nameTimes } from '@/shared/utils/dateWords';
import { localDay, toZonedTime } from '@/shared/utils/days';

import { addMissingTests } from '../../application/saveRoutine';
import {
  hasEnded,
  missingFrom,
  startingPoints,
  type RoutineTest,
  type TestPlan,
} from '../../domain/routineTest';
import { describeTest, nameTested } from '../../domain/wording';
import { listRoutine } from '../../infrastructure/routineTable';

interface Props {
  routine: RoutineTest[];
  now: number;
}

function Tests({ routine, now }: Props): ReactElement {
  const { navigate } = useNavigation();
  const today = localDay(now);
  return (
    <Panel title="Your tests">
      {routine.length === 0 && (
        <ThemedText size="detail" colour="soft">
          Be reminded to test your sugar, pressure or weight. The Home screen shows each test when
          it is due, and ticks it off when you add the reading.
        </ThemedText>
      )}
      {routine.map((test) => (
        <InsetRow
          key={test.id}
          icon={KINDS[test.type].icon}
          tone={hasEnded(test, today) ? 'grey' : undefined}
          title={nameTested(test)}
          subtitle={describeTest(test, today)}
          onPress={() => navigate('RoutineTest', { id: test.id })}
        />
      ))}
      <ActionButton
        look="quiet"
        icon="plus"
        label="Add a test"
        onPress={() => navigate('RoutineTest')}
      />
    </Panel>
  );
}

function StartingPoints({ routine, now }: Props): ReactElement | null {
  const db = useDb();
  const profile = useOpenProfile();
  const start = useAction(async (tests: TestPlan[]) => {
    await addMissingTests(db, profile.id, tests);
    showMessage('Added to your routine. Tap a test to change its times.');
    allowReminders(db).catch(showFailure);
  });
  const offered = startingPoints(toZonedTime(now)).filter(
    ({ tests }) => missingFrom(routine, tests, localDay(now)).length > 0,
  );
  if (offered.length === 0) return null;
  return (
    <Panel title="Ready-made routines">
      {offered.map(({ name, tests }) => (
        <InsetRow
          key={name}
          title={name}
          subtitle={nameTimes(tests.flatMap(({ times }) => times))}
          trailing={
            <ActionButton
              compact
              look="quiet"
              label="Add"
              spokenLabel={`Add: ${name}`}
              onPress={() => start.run(tests)}
            />
          }
        />
      ))}
      <Problem text={start.problem} />
      <ThemedText size="detail" colour="soft">
        These only fill in times for you. Your doctor or clinic decides how often you should test.
      </ThemedText>
    </Panel>
  );
}

export function RoutineScreen(): ReactElement {
  const navigation = useNavigation();
  const now = useMinute();
  const query = useProfileQuery(['routine'], (db, profile) => listRoutine(db, profile.id));
  return (
    <Page title="Testing routine" onBack={navigation.goBack}>
      <Loaded query={query}>
        {(routine) => (
          <>
            {routine.length > 0 && <ReminderWarning />}
            <Tests routine={routine} now={now} />
            <StartingPoints routine={routine} now={now} />
            {routine.length > 0 && (
              <Panel title="Reminders">
                <ReminderLimits />
              </Panel>
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
