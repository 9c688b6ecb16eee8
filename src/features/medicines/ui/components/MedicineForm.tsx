import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { allowReminders } from '@/features/reminders/application/replanReminders';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { ActionButton } from '@/shared/ui/ActionButton';
import { FormPage } from '@/shared/ui/FormPage';
import { Notice, Problem } from '@/shared/ui/Notice';
import { ResumedNotice } from '@/shared/ui/ResumedNotice';
import { showFailure } from '@/shared/ui/snackbar';
import { TextField } from '@/shared/ui/TextField';
import { changedFields } from '@/shared/utils/canonicalJson';

import { addMedicine, editMedicine } from '../../application/saveMedicine';
import { faultsOf } from '../../domain/medicineDraft';
import { useMedicineDraft, type FormStart } from '../useMedicineDraft';
import { DateFields, DayFields, TimeFields } from './ScheduleFields';

/** Adds a medicine, or edits the given one. */
export function MedicineForm(start: FormStart): ReactElement {
  const { medicine } = start;
  const navigation = useNavigation();
  const db = useDb();
  const profile = useOpenProfile();
  const scroller = useRef<ScrollView>(null);
  const { opened, draft, unsaved, resumed, change, startAgain, forget } = useMedicineDraft(start);
  const [tried, setTried] = useState(false);
  const { leave, hasLeft } = useLeaveGuard(unsaved, forget);

  const save = useAction(async () => {
    if (hasLeft()) return;
    setTried(true);
    const { name, strength, ...schedule } = faultsOf(draft);
    if (name ?? strength) return scroller.current?.scrollTo({ y: 0 });
    if (Object.keys(schedule).length > 0) return scroller.current?.scrollToEnd();
    await (medicine
      ? editMedicine(db, medicine, changedFields(opened, draft))
      : addMedicine(db, profile.id, draft));
    leave();
    allowReminders(db).catch(showFailure);
  });

  const faults = tried ? faultsOf(draft) : {};
  const fields = { draft, faults, onChange: change };
  return (
    <FormPage
      title={medicine ? 'Edit medicine' : 'Add medicine'}
      onBack={navigation.goBack}
      scrollRef={scroller}
      footer={
        <>
          <Problem text={save.problem} />
          <ActionButton label="Save" busy={save.busy} onPress={save.run} />
        </>
      }
    >
      {resumed && (
        <ResumedNotice
          what={medicine ? 'This change' : 'This medicine'}
          onStartAgain={startAgain}
        />
      )}
      <TextField
        label="Medicine name"
        autoFocus={!medicine}
        autoCorrect={false}
        autoCapitalize="words"
        value={draft.name}
        error={faults.name}
        onChangeText={(name) => change({ name })}
      />
      <TextField
        label="Strength"
        placeholder="Optional, as on the pack"
        autoCorrect={false}
        autoCapitalize="none"
        value={draft.strength}
        error={faults.strength}
        onChangeText={(strength) => change({ strength })}
      />
      <TimeFields {...fields} />
      <DayFields {...fields} />
      <DateFields {...fields} />
      {medicine && <Notice text="A new schedule applies from now on. Past doses stay." />}
    </FormPage>
  );
}
