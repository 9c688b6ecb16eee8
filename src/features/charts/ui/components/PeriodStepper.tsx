import type { ReactElement } from 'react';
import { View } from 'react-native';

import { stepRange, type DayRange, type PeriodName } from '@/features/readings/domain/period';
import { RoundButton } from '@/shared/ui/RoundButton';
import { ThemedText } from '@/shared/ui/ThemedText';
import { nameDayRange } from '@/shared/utils/dateWords';
import type { Day } from '@/shared/utils/days';

interface Props {
  period: PeriodName;
  range: DayRange;
  /** The dates of what is on screen, which lag behind `range` while that loads. */
  shown?: DayRange;
  today: Day;
  onGoTo: (lastDay: Day) => void;
}

export function PeriodStepper({
  period,
  range,
  shown = range,
  today,
  onGoTo,
}: Props): ReactElement {
  return (
    <View className="-mx-3 -mb-2 -mt-3 flex-row items-center">
      <RoundButton
        on="card"
        icon="chevron-left"
        label={`Previous ${period}`}
        onPress={() => onGoTo(stepRange(range, -1).to)}
      />
      <ThemedText role="heading" aria-level={2} aria-live="polite" className="flex-1 text-center">
        {nameDayRange(shown.from, shown.to)}
      </ThemedText>
      <RoundButton
        on="card"
        icon="chevron-right"
        label={`Next ${period}`}
        disabled={range.to >= today}
        onPress={() => onGoTo(stepRange(range, 1).to)}
      />
    </View>
  );
}
