import { useNavigation } from '@react-navigation/native';
import { useId, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { useOpenProfile, useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { allowReminders } from '@/features/reminders/application/replanReminders';
import { useAction } from '@/shared/hooks/useAction';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { useDb } from '@/shared/hooks/useDb';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { ActionButton } from '@/shared/ui/ActionButton';
import { confirm } from '@/shared/ui/confirm';
import { FormPage } from '@/shared/ui/FormPage';
import { Loaded } from '@/shared/ui/Loaded';
import { Notice, Problem } from '@/shared/ui/Notice';
import { showFailure } from '@/shared/ui/snackbar';
import { changedFields, sameData } from '@/shared/utils/canonicalJson';

import { addTest, editTest, removeTest } from '../../application/saveRoutine';
import {
  dailyTest,
  faultsOf,
  type RoutineTest,
  type Tested,
  type TestPlan,
} from '../../domain/routineTest';
import { nameTested } from '../../domain/wording';
import { listRoutine } from '../../infrastructure/routineTable';
import { TestedFields, WhenFields } from '../components/TestFields';

/** Adds a test, or edits the given one. */
function TestForm({ stored }: { stored?: RoutineTest }): ReactElement {
  const navigation = useNavigation();
  const db = useDb();
  const profile = useOpenProfile();
  const today = useCurrentDay();
  const scroll = useRef<ScrollView>(null);
  const [opened] = useState<TestPlan>(stored ?? dailyTest({ type: 'glucose', context: 'fasting' }));
  const [plan, setPlan] = useState(opened);
  const [tried, setTried] = useState(false);
  const { leave, hasLeft } = useLeaveGuard(!sameData(plan, opened));
  const change = (changes: Partial<TestPlan>): void => setPlan({ ...plan, ...changes });

  function changeTested(tested: Tested): void {
    // The time follows what is tested until the person has chosen one.
    const isSuggested = !stored && sameData(plan.times, dailyTest(plan).times);
    change({ ...tested, ...(isSuggested && { times: dailyTest(tested).times }) });
  }

  const save = useAction(async () => {
    if (hasLeft()) return;
    setTried(true);
    if (Object.keys(faultsOf(plan, today)).length > 0) return scroll.current?.scrollToEnd();
    await (stored
      ? editTest(db, stored.id, changedFields(opened, plan))
      : addTest(db, profile.id, plan));
    leave();
    allowReminders(db).catch(showFailure);
  });
  const remove = useAction(async ({ id }: RoutineTest) => {
    const sure = await confirm({
      title: `Remove “${nameTested(opened)}” from your routine?`,
      message: 'Its reminders will stop. Your readings are kept.',
      action: 'Remove',
      destructive: true,
    });
    if (!sure) return;
    await removeTest(db, id);
    leave();
  });

  return (
    <FormPage
      title={stored ? 'Edit test' : 'Add a test'}
      onBack={navigation.goBack}
      scrollRef={scroll}
      footer={
        <>
          <Problem text={save.problem ?? remove.problem} />
          <ActionButton label="Save" busy={save.busy} onPress={save.run} />
        </>
      }
    >
      <TestedFields plan={plan} onChange={changeTested} />
      <WhenFields plan={plan} faults={tried ? faultsOf(plan, today) : {}} onChange={change} />
      {stored && (
        <ActionButton
          look="danger"
          icon="trash-2"
          label="Remove from routine"
          onPress={() => remove.run(stored)}
        />
      )}
    </FormPage>
  );
}

function StoredTestForm({ id }: { id: string }): ReactElement {
  const navigation = useNavigation();
  const query = useProfileQuery(
    ['routineTest', id, useId()],
    async (db, profile) =>
      (await listRoutine(db, profile.id)).find((test) => test.id === id) ?? null,
  );
  // The form stays as it opened, also while it closes after a removal.
  const [stored, setStored] = useState<RoutineTest>();
  if (query.data && !stored) setStored(query.data);
  if (stored) return <TestForm stored={stored} />;
  return (
    <FormPage title="Edit test" onBack={navigation.goBack} footer={null}>
      <Loaded query={query}>
        {() => <Notice text="This test is no longer in your routine." />}
      </Loaded>
    </FormPage>
  );
}

export function RoutineTestScreen({ id }: { id?: string }): ReactElement {
  return id ? <StoredTestForm key={id} id={id} /> : <TestForm />;
}
