import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { useMinute } from '@/shared/hooks/useClock';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { ActionButton } from '@/shared/ui/ActionButton';
import { FormPage } from '@/shared/ui/FormPage';
import { Problem } from '@/shared/ui/Notice';
import { ResumedNotice } from '@/shared/ui/ResumedNotice';
import { hideMessage } from '@/shared/ui/snackbar';
import { ThemedText } from '@/shared/ui/ThemedText';
import { nameMoment } from '@/shared/utils/dateWords';
import { dayOf, MINUTE_MS } from '@/shared/utils/days';

import type { FormStart } from '../../application/openForm';
import {
  checkDraft,
  faultsToShow,
  hasFault,
  readValues,
  type CheckedDraft,
  type DraftFaults,
} from '../../domain/checkDraft';
import { timeOf, type DraftPart } from '../../domain/draft';
import { KINDS } from '../../domain/kinds';
import { freshDraft, withType } from '../../domain/opening';
import { Companions } from './Companions';
import { DeleteReadingButton } from './DeleteReadingButton';
import { InsulinKind } from './InsulinKind';
import { LabUnitChoice } from './LabUnitChoice';
import { MealFoods } from './MealFoods';
import { MealTags } from './MealTags';
import { NoteField } from './NoteField';
import { createNumberBoxes, type PartProps } from './partProps';
import { AddAnother, EarlierInSitting } from './Sitting';
import { TagField } from './TagField';
import { TimingChoices } from './TimingChoices';
import { TypeChoice } from './TypeChoice';
import { useReadingForm, type ReadingFormState } from './useReadingForm';
import { useSave } from './useSave';
import { useTestAgain } from './useTestAgain';
import { ValueCard } from './ValueCard';
import { Warnings } from './Warnings';
import { WhenField } from './WhenField';

interface Props {
  start: FormStart;
  form: ReadingFormState;
  leave: () => void;
}

function Fields({ start, form, leave }: Props): ReactElement {
  const { stored, opening } = start;
  const { draft, change } = form;
  const navigation = useNavigation();
  const now = useMinute();
  const scroll = useRef<ScrollView>(null);
  const [boxes] = useState(createNumberBoxes);
  const [showsAllFaults, setShowsAllFaults] = useState(false);
  const { label, fields, extras = [] } = KINDS[draft.type];
  const takenAt = timeOf(draft, now);
  const testAgain = useTestAgain(draft, takenAt, now, stored);

  function pointOut({ faults, otherFaults }: Omit<CheckedDraft, 'entries'>): void {
    setShowsAllFaults(true);
    const [first] = [draft, ...draft.others].flatMap(({ type }, place) =>
      KINDS[type].fields
        .filter(({ key }) => [faults, ...otherFaults][place]?.[key])
        .map(({ key }) => ({ place, key })),
    );
    if (first) return boxes.focus(first.place === 0 ? 'main' : first.place - 1, first.key);
    Keyboard.dismiss();
    scroll.current?.scrollToEnd();
  }

  function refusesAnother(): boolean {
    const { faults } = readValues(draft, draft.units);
    setShowsAllFaults(false);
    if (hasFault(faults)) pointOut({ faults, otherFaults: [] });
    return hasFault(faults);
  }

  const save = useSave(start, form, {
    onFaults: pointOut,
    onSaved(reading) {
      leave();
      testAgain.onSaved(reading);
    },
  });

  const checked = checkDraft(draft, now + MINUTE_MS, stored);
  const faults = faultsToShow(checked.faults, showsAllFaults);
  const otherFaults = checked.otherFaults.map((each) => faultsToShow(each, showsAllFaults));
  const main: PartProps = {
    draft,
    change,
    place: 'main',
    faults,
    boxes,
    autoFocus: !stored && !fields[0].optional,
    onSubmit: save.run,
    stored,
  };
  const others = draft.others.map((part, place): [DraftPart, DraftFaults] => [
    part,
    otherFaults[place] ?? {},
  ]);
  const moment = { draft, takenAt, now, stored };
  const isSitting = !stored && draft.type === 'bp';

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
      {form.resumed && (
        <ResumedNotice
          what={stored ? 'This change' : `This reading (${nameMoment(takenAt)})`}
          onStartAgain={() => form.begin(start.fresh)}
        />
      )}
      {opening ? (
        <TypeChoice
          draft={draft}
          onChange={(type) => {
            const fresh = freshDraft(opening, type);
            form.begin(fresh, withType(form.latest(), fresh));
          }}
        />
      ) : (
        <ThemedText weight="strong" className="px-1">
          {label}
        </ThemedText>
      )}
      {isSitting && <EarlierInSitting {...main} />}
      <ValueCard {...main} day={dayOf(takenAt)} />
      <Warnings {...moment} parts={[[draft, faults], ...(isSitting ? others : [])]} />
      <LabUnitChoice {...main} />
      <TimingChoices {...main} />
      {opening && <MealTags {...main} takenAt={takenAt} />}
      {extras.includes('kind') && <InsulinKind {...main} />}
      {extras.includes('foodIds') && <MealFoods {...main} />}
      {isSitting && <AddAnother {...main} refuses={refusesAnother} />}
      {opening && draft.type === 'glucose' && (
        <>
          <Companions {...main} opening={opening} otherFaults={otherFaults} />
          <Warnings {...moment} parts={others} />
        </>
      )}
      <WhenField
        takenAt={takenAt}
        now={now}
        onChange={(time) => change({ takenAt: time })}
        error={faults.takenAt?.problem}
      />
      <TagField {...main} error={faults.tags?.problem}>
        <NoteField {...main} error={faults.note?.problem} />
      </TagField>
      {testAgain.row}
      {stored && (
        <DeleteReadingButton
          reading={stored}
          onDeleted={() => {
            form.life.discard();
            leave();
          }}
        />
      )}
    </FormPage>
  );
}

export function ReadingForm({ start }: { start: FormStart }): ReactElement {
  const form = useReadingForm(start);
  const { leave } = useLeaveGuard(form.unsaved, form.life.discard);
  useEffect(hideMessage, []);
  return <Fields key={form.round} start={start} form={form} leave={leave} />;
}
