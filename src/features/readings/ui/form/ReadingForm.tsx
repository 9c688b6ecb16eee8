import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { FoodPicker } from '@/features/foods/ui/components/FoodPicker';
import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { useAction } from '@/shared/hooks/useAction';
import { useMinute } from '@/shared/hooks/useClock';
import { useDb } from '@/shared/hooks/useDb';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { ActionButton } from '@/shared/ui/ActionButton';
import { FormPage } from '@/shared/ui/FormPage';
import { Problem } from '@/shared/ui/Notice';
import { ResumedNotice } from '@/shared/ui/ResumedNotice';
import { hideMessage, showMessage } from '@/shared/ui/snackbar';
import { TextField } from '@/shared/ui/TextField';
import { ThemedText } from '@/shared/ui/ThemedText';
import { nameMoment } from '@/shared/utils/dateWords';
import { MINUTE_MS } from '@/shared/utils/days';

import type { FormStart } from '../../application/openForm';
import { addReading, editReading } from '../../application/saveReading';
import { testReminderChosen } from '../../application/testReminderChosen';
import { dangerOf } from '../../domain/assess';
import { checkDraft, faultsToShow } from '../../domain/draft';
import { KINDS } from '../../domain/kinds';
import { testRemindersAfter } from '../../domain/testReminder';
import { DeleteReadingButton } from './DeleteReadingButton';
import { NoteField } from './NoteField';
import { NumberInputs } from './NumberInputs';
import { TagField } from './TagField';
import { TestReminderChoice } from './TestReminderChoice';
import { TimingChoices } from './TimingChoices';
import { TypeChoice } from './TypeChoice';
import { useReadingForm } from './useReadingForm';
import { ValueCard } from './ValueCard';
import { WhenField } from './WhenField';

export function ReadingForm({ start }: { start: FormStart }): ReactElement {
  const db = useDb();
  const profile = useOpenProfile();
  const navigation = useNavigation();
  const minute = useMinute();
  const { stored } = start;
  const { opened, draft, takenAt, unsaved, resumed, change, startAgain, forget } =
    useReadingForm(start);
  const { leave, hasLeft } = useLeaveGuard(unsaved, forget);
  const scroll = useRef<ScrollView>(null);
  const [triedToSave, setTriedToSave] = useState(false);
  const [remindInHours, setRemindInHours] = useState<number>();
  const { fields, extras = [] } = KINDS[draft.type];
  const faults = faultsToShow(checkDraft(draft, minute + MINUTE_MS, stored), triedToSave);
  const fieldProps = { draft, change };
  useEffect(hideMessage, []);

  const save = useAction(async () => {
    if (hasLeft()) return;
    const checked = checkDraft(draft, Date.now(), stored);
    if ('faults' in checked) {
      setTriedToSave(true);
      if (checked.faults.takenAt || fields.some(({ key }) => checked.faults[key]))
        scroll.current?.scrollTo({ y: 0 });
      else scroll.current?.scrollToEnd();
      return;
    }
    const reading = await (stored
      ? editReading(db, profile, stored.id, opened, draft)
      : addReading(db, profile, draft));
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(console.warn);
    leave();
    // A critical reading is confirmed by its banner, which nothing may cover.
    if (!dangerOf(reading)) showMessage('Reading saved');
    const reminder = testRemindersAfter(reading, Date.now()).find(
      ({ timing }) => timing.hoursAfter === remindInHours,
    );
    if (reminder) testReminderChosen.emit({ profileId: profile.id, reminder });
  });

  return (
    <FormPage
      title={stored ? 'Edit reading' : 'Add reading'}
      onBack={navigation.goBack}
      scrollRef={scroll}
      footer={
        <>
          <Problem text={save.problem} />
          <ActionButton label="Save" busy={save.busy} onPress={save.run} />
        </>
      }
    >
      {resumed && (
        <ResumedNotice
          what={stored ? 'This change' : `This reading (${nameMoment(takenAt)})`}
          onStartAgain={startAgain}
        />
      )}
      {!stored && (
        <TypeChoice
          draft={draft}
          change={(changes) => {
            setTriedToSave(false);
            change(changes);
          }}
        />
      )}
      {stored && (
        <ThemedText weight="strong" className="px-1">
          {KINDS[draft.type].label}
        </ThemedText>
      )}
      <ValueCard {...fieldProps} takenAt={takenAt} stored={stored} faults={faults}>
        <NumberInputs
          key={draft.type}
          {...fieldProps}
          faults={faults}
          focused={!stored}
          onSubmit={save.run}
        />
      </ValueCard>
      <TimingChoices {...fieldProps} stored={stored} />
      {extras.includes('kind') && (
        <TextField
          label="Kind of insulin"
          placeholder="Optional"
          value={draft.insulinKind}
          onChangeText={(insulinKind) => change({ insulinKind })}
          error={faults.insulinKind?.problem}
        />
      )}
      {extras.includes('foodIds') && (
        <FoodPicker
          foodIds={draft.foodIds}
          onChange={(foodIds, carbsG) =>
            change({
              foodIds,
              numbers: { ...draft.numbers, carbsG: String(carbsG ?? '') },
            })
          }
        />
      )}
      <WhenField
        takenAt={takenAt}
        onChange={(time) => change({ takenAt: time })}
        error={faults.takenAt?.problem}
      />
      <TestReminderChoice
        offered={testRemindersAfter({ ...draft, takenAt }, minute)}
        hours={remindInHours}
        onChange={setRemindInHours}
      />
      <TagField {...fieldProps} error={faults.tags?.problem} />
      <NoteField {...fieldProps} error={faults.note?.problem} />
      {stored && <DeleteReadingButton reading={stored} onDeleted={leave} />}
    </FormPage>
  );
}
