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
import { showFailure } from '@/shared/ui/snackbar';
import { TextField } from '@/shared/ui/TextField';
import { changedFields, sameData } from '@/shared/utils/canonicalJson';
import { localDay } from '@/shared/utils/days';

import { addMedicine, editMedicine } from '../../application/saveMedicine';
import type { Medicine } from '../../domain/medicine';
import { draftOf, faultsOf, newDraft, type MedicineDraft } from '../../domain/medicineDraft';
import { DateFields, DayFields, TimeFields } from './ScheduleFields';

/** Adds a medicine, or edits the given one. */
export function MedicineForm({ medicine }: { medicine?: Medicine }): ReactElement {
  const navigation = useNavigation();
  const db = useDb();
  const profile = useOpenProfile();
  const scroller = useRef<ScrollView>(null);
  const [opened] = useState(() => (medicine ? draftOf(medicine) : newDraft(localDay())));
  const [draft, setDraft] = useState(opened);
  const [tried, setTried] = useState(false);
  const { leave, hasLeft } = useLeaveGuard(!sameData(opened, draft));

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
  const onChange = (changes: Partial<MedicineDraft>): void =>
    setDraft((current) => ({ ...current, ...changes }));
  const fields = { draft, faults, onChange };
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
      <TextField
        label="Medicine name"
        autoFocus={!medicine}
        autoCorrect={false}
        autoCapitalize="words"
        value={draft.name}
        error={faults.name}
        onChangeText={(name) => onChange({ name })}
      />
      <TextField
        label="Strength"
        placeholder="Optional, as on the pack"
        autoCorrect={false}
        autoCapitalize="none"
        value={draft.strength}
        error={faults.strength}
        onChangeText={(strength) => onChange({ strength })}
      />
      <TimeFields {...fields} />
      <DayFields {...fields} />
      <DateFields {...fields} />
      {medicine && <Notice text="A new schedule applies from now on. Past doses stay." />}
    </FormPage>
  );
}
