import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Choice } from '@/shared/ui/Choice';

import { EVERY_DAY } from '../../domain/medicine';
import { WEEKDAYS } from '../../domain/wording';

interface Props {
  days: readonly number[];
  onChange: (days: number[]) => void;
}

export function WeekdayChoice({ days, onChange }: Props): ReactElement {
  const toggle = (day: number): void =>
    onChange(EVERY_DAY.filter((each) => days.includes(each) !== (each === day)));
  return (
    <View role="group" aria-label="Days of the week" className="flex-row flex-wrap gap-2">
      {WEEKDAYS.map(({ day, name, short }) => (
        <Choice
          key={day}
          role="checkbox"
          label={short}
          spokenLabel={name}
          icon={days.includes(day) ? 'check-square' : 'square'}
          picked={days.includes(day)}
          onPress={() => toggle(day)}
        />
      ))}
    </View>
  );
}
