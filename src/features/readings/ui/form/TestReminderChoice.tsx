import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Choice } from '@/shared/ui/Choice';
import { FieldLabel } from '@/shared/ui/TextField';
import { countOf } from '@/shared/utils/numbers';

import type { TestReminder } from '../../domain/testReminder';

interface Props {
  offered: readonly TestReminder[];
  hours: number | undefined;
  onChange: (hours: number | undefined) => void;
}

export function TestReminderChoice({ offered, hours, onChange }: Props): ReactElement | null {
  if (offered.length === 0) return null;
  return (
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
            onPress={() => onChange(hours === hoursAfter ? undefined : hoursAfter)}
          />
        ))}
      </View>
    </View>
  );
}
