import { useState, type ReactElement, type ReactNode } from 'react';

import { useOpenProfile, useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { useDb } from '@/shared/hooks/useDb';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { ChoiceGroup } from '@/shared/ui/Choice';
import { showFailure } from '@/shared/ui/snackbar';
import { nameTimeOf } from '@/shared/utils/dateWords';
import { MINUTE_MS, type ZonedTime } from '@/shared/utils/days';
import { countOf } from '@/shared/utils/numbers';

import { changeTimers, runningTimers } from '../../application/testTimers';
import { categoryOf, type Assessable } from '../../domain/assess';
import { readValues } from '../../domain/checkDraft';
import type { ReadingDraft } from '../../domain/draft';
import type { Reading } from '../../domain/reading';
import { timersAfter, type TestTimer } from '../../domain/testTimer';
import { SettingRow } from './SettingRow';

const OFFER = 'Remind me to test again';
const NO_REMINDER = 0;

const minutesOf = ({ at, after }: TestTimer): number => Math.ceil((at - after) / MINUTE_MS);

function labelOf(timer: TestTimer): string {
  const minutes = minutesOf(timer);
  const wait = minutes < 60 ? countOf(minutes, 'minute') : countOf(minutes / 60, 'hour');
  return `After ${wait}, at ${nameTimeOf(timer.at)}`;
}

interface RowProps {
  offered: TestTimer[];
  timer?: TestTimer;
  onChange: (minutes: number) => void;
}

function TestAgainRow({ offered, timer, onChange }: RowProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SettingRow
        icon="bell"
        words={timer ? `Test again at ${nameTimeOf(timer.at)}` : OFFER}
        action={timer ? 'Change' : 'Set'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <BottomSheet title={OFFER} onClose={() => setOpen(false)}>
          <ChoiceGroup
            label={OFFER}
            options={[
              ...offered.map((each) => ({ value: minutesOf(each), label: labelOf(each) })),
              { value: NO_REMINDER, label: 'No reminder' },
            ]}
            value={timer ? minutesOf(timer) : NO_REMINDER}
            onChange={(minutes) => {
              onChange(minutes);
              setOpen(false);
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}

interface TestAgain {
  row: ReactNode;
  /** Sets or cancels the timer as chosen, once the form's main reading is stored. */
  onSaved: (reading: Reading) => void;
}

/** The offer of a reminder to test again. A stored reading's timer stays unless it is changed here. */
export function useTestAgain(
  draft: ReadingDraft,
  takenAt: ZonedTime,
  now: number,
  stored?: Reading,
): TestAgain {
  const db = useDb();
  const profile = useOpenProfile();
  const [minutes, setMinutes] = useState<number>();
  const { data: timers } = useProfileQuery(['timersOf', stored?.id], async (from) =>
    stored ? runningTimers(from, profile.id, Date.now()) : [],
  );
  const running = timers?.find(({ readingId }) => readingId === stored?.id);
  const offersAfter = (reading: Assessable & { takenAt: ZonedTime }, at: number): TestTimer[] =>
    timersAfter(reading, categoryOf(reading, profile.targets) === 'low', at);
  const chosenOf = (offers: TestTimer[]): TestTimer | undefined =>
    offers.find((each) => minutesOf(each) === minutes);

  const { values } = readValues(draft, draft.units);
  const offered = offersAfter({ ...draft, values, takenAt }, now);
  const timer = minutes === undefined ? running : chosenOf(offered);
  return {
    row: (offered.length > 0 || running) && (
      <TestAgainRow offered={offered} timer={timer} onChange={setMinutes} />
    ),
    onSaved(reading) {
      const chosen = chosenOf(offersAfter(reading, Date.now()));
      if (minutes === undefined || !(chosen ?? running)) return;
      const set = chosen && { ...chosen, readingId: reading.id };
      changeTimers(db, profile.id, { set, cancel: running }).catch(showFailure);
    },
  };
}
