import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { allowReminders } from '@/features/reminders/application/replanReminders';
import { useAction } from '@/shared/hooks/useAction';
import { useMinute } from '@/shared/hooks/useClock';
import { useDb } from '@/shared/hooks/useDb';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { ActionButton } from '@/shared/ui/ActionButton';
import { confirm } from '@/shared/ui/confirm';
import { FormPage } from '@/shared/ui/FormPage';
import { Problem } from '@/shared/ui/Notice';
import { ResumedNotice } from '@/shared/ui/ResumedNotice';
import { showFailure } from '@/shared/ui/snackbar';
import { TextField } from '@/shared/ui/TextField';
import { useTextScale } from '@/shared/ui/theme/useTextScale';
import { ThemedText } from '@/shared/ui/ThemedText';
import { changedFields } from '@/shared/utils/canonicalJson';
import { localDay } from '@/shared/utils/days';

import { previewOf, type FormStart } from '../../application/openMedicineForm';
import { addMedicine, editMedicine } from '../../application/saveMedicine';
import type { CurrentMedicine } from '../../domain/medicine';
import { changesDosing, faultsOf, findDouble } from '../../domain/medicineDraft';
import { describeSchedule, fullName } from '../../domain/wording';
import { DatesAndSupply } from './DatesAndSupply';
import { DosingFields, FoodField, ReasonField } from './DosingFields';
import { FrequencyFields } from './FrequencyFields';
import { TimeFields } from './TimeFields';
import { useMedicineDraft } from './useMedicineDraft';

// Larger than this, the next doses above Save would leave the fields no room.
const LARGEST_PINNED_TEXT = 1.3;

const confirmDouble = (double: CurrentMedicine): Promise<boolean> =>
  confirm({
    title: `${double.name} is already in your list`,
    message: `You already have ${fullName(double)} (${describeSchedule(double)}). If you save this one too, both will be listed.`,
    action: 'Keep both',
    cancel: 'Keep editing',
  });

/** Adds a medicine, or edits the given one. */
export function MedicineForm({
  start,
  restart,
}: {
  start: FormStart;
  restart?: boolean;
}): ReactElement {
  const { medicine, others } = start;
  const navigation = useNavigation();
  const db = useDb();
  const now = useMinute();
  const profile = useOpenProfile();
  const scroller = useRef<ScrollView>(null);
  const { opened, draft, unsaved, resumed, change, startAgain, forget } = useMedicineDraft(
    start,
    restart,
  );
  const [tried, setTried] = useState(false);
  const { leave, hasLeft } = useLeaveGuard(unsaved, forget);
  const asksWhy = medicine !== undefined && changesDosing(opened, draft);
  const changes = changedFields(opened, asksWhy ? draft : { ...draft, correctsTyping: undefined });

  const save = useAction(async () => {
    if (hasLeft()) return;
    setTried(true);
    const { name, strength, amount, ...schedule } = faultsOf(draft);
    if (name ?? strength ?? amount) return scroller.current?.scrollTo({ y: 0 });
    if (Object.keys(schedule).length > 0) return scroller.current?.scrollToEnd();
    const double = findDouble(draft, others, localDay());
    const wasDouble = medicine && findDouble(opened, others, localDay());
    if (double && !wasDouble && !(await confirmDouble(double))) return;
    await (medicine ? editMedicine(db, medicine, changes) : addMedicine(db, profile.id, draft));
    leave();
    if (!draft.whenNeeded) allowReminders(db).catch(showFailure);
  });

  const faults = tried ? faultsOf(draft) : {};
  const fields = { draft, faults, onChange: change };
  const pinned = useTextScale() <= LARGEST_PINNED_TEXT;
  const preview = (
    <ThemedText role="status" size="detail" colour="soft">
      {previewOf(start, changes, now)}
    </ThemedText>
  );
  return (
    <FormPage
      title={medicine ? 'Edit medicine' : 'Add medicine'}
      onBack={navigation.goBack}
      scrollRef={scroller}
      footer={
        <>
          {pinned && preview}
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
      <DosingFields {...fields} />
      {asksWhy && <ReasonField {...fields} />}
      <FoodField {...fields} />
      <FrequencyFields {...fields} />
      {!draft.whenNeeded && <TimeFields {...fields} />}
      <DatesAndSupply
        {...fields}
        storedStart={medicine?.startDate}
        onUnfolded={() => scroller.current?.scrollToEnd()}
      />
      {!pinned && preview}
    </FormPage>
  );
}
