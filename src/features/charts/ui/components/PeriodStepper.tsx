import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  daysIn,
  EARLIEST_DAY,
  nameLength,
  periodNameOf,
  periodUpTo,
  rangeOf,
  stepRange,
  type DayRange,
  type Period,
} from '@/features/readings/domain/period';
import { PeriodChoices } from '@/features/readings/ui/filter/PeriodChoice';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { ActionButton } from '@/shared/ui/ActionButton';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { Icon } from '@/shared/ui/Icon';
import { RoundButton } from '@/shared/ui/RoundButton';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';
import { formatDay, nameDayRange } from '@/shared/utils/dateWords';
import type { Day } from '@/shared/utils/days';

/** Up to 90 days that end this year need no year, and fit one line without it. */
function nameDates(range: DayRange, today: Day): string {
  const { from, to } = range;
  const recent = from !== to && to.slice(0, 4) === today.slice(0, 4) && daysIn(range) <= 90;
  return recent
    ? `${formatDay(from, 'D\u00a0MMM')} – ${formatDay(to, 'D\u00a0MMM')}`
    : nameDayRange(from, to);
}

interface Props {
  period: Period;
  onChange: (period: Period) => void;
  /** The dates of what is on screen, which lag behind the period while that loads. */
  shown?: DayRange;
}

/** The dates between arrows that step by a whole period. A tap on them chooses any other period. */
export function PeriodStepper({ period, onChange, shown }: Props): ReactElement {
  const today = useCurrentDay();
  const [choosing, setChoosing] = useState(false);
  const close = (): void => setChoosing(false);
  const range = rangeOf(period, today);
  const named = shown ?? range;
  const dates = nameDates(named, today);
  const words = periodNameOf(named) ? dates : `${nameLength(named)} · ${dates}`;
  const step = (steps: number): void =>
    onChange(periodUpTo(daysIn(range), stepRange(range, steps).to, today));

  function choose(next: Period | undefined): void {
    if (!next) return;
    onChange(next);
    // Chosen dates take two more steps; any other choice is complete.
    if (next.to === undefined) close();
  }

  return (
    <View className="-mx-3 -my-2 flex-row items-center">
      <RoundButton
        on="card"
        icon="chevron-left"
        label={`Previous ${nameLength(range)}`}
        disabled={range.from <= EARLIEST_DAY}
        onPress={() => step(-1)}
      />
      <View role="heading" aria-level={2} aria-live="polite" className="flex-1">
        <Touchable
          aria-label={`${words}. Change the dates`}
          onPress={() => setChoosing(true)}
          className="min-h-12 flex-row items-center justify-center gap-1.5"
        >
          <ThemedText size="detail" weight="strong" className="shrink text-center">
            {words}
          </ThemedText>
          <Icon name="calendar" size={16} colour="link" />
        </Touchable>
      </View>
      <RoundButton
        on="card"
        icon="chevron-right"
        label={`Next ${nameLength(range)}`}
        disabled={range.to >= today}
        onPress={() => step(1)}
      />
      {choosing && (
        <BottomSheet
          title="Dates"
          onClose={close}
          footer={<ActionButton label="Done" onPress={close} />}
        >
          <PeriodChoices value={period} onChange={choose} />
        </BottomSheet>
      )}
    </View>
  );
}
