import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { Choice } from '@/shared/ui/Choice';
import { FieldLabel } from '@/shared/ui/TextField';
import type { ZonedTime } from '@/shared/utils/days';
import { countOf } from '@/shared/utils/numbers';

import { testReminderChosen } from '../../application/testReminderChosen';
import type { ReadingDraft } from '../../domain/draft';
import type { Reading } from '../../domain/reading';
import { testRemindersAfter } from '../../domain/testReminder';

interface TestAgain {
  row: ReactNode;
  /** Sets the chosen reminder, once the form's main reading is stored. */
  onSaved: (reading: Reading) => void;
}

/** The offer of a reminder to test again. */
export function useTestAgain(draft: ReadingDraft, takenAt: ZonedTime, now: number): TestAgain {
  const profileId = useOpenProfile().id;
  const [hours, setHours] = useState<number>();
  const offered = testRemindersAfter({ ...draft, takenAt }, now);
  return {
    row: offered.length > 0 && (
      <View className="gap-1">
        <FieldLabel text="Remind me to test" />
        <View className="flex-row flex-wrap gap-2">
          {offered.map(({ timing: { hoursAfter } }) => (
            <Choice
              key={hoursAfter}
              role="checkbox"
              icon="bell"
              label={`In ${countOf(hoursAfter, 'hour')}`}
              spokenLabel={`Remind me to test in ${countOf(hoursAfter, 'hour')}`}
              picked={hours === hoursAfter}
              onPress={() => setHours(hours === hoursAfter ? undefined : hoursAfter)}
            />
          ))}
        </View>
      </View>
    ),
    onSaved({ takenAt: savedAt }) {
      const reminder = testRemindersAfter({ ...draft, takenAt: savedAt }, Date.now()).find(
        ({ timing }) => timing.hoursAfter === hours,
      );
      if (reminder) testReminderChosen.emit({ profileId, reminder });
    },
  };
}
