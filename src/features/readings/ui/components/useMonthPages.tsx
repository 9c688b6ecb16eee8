import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/shared/ui/RoundButton';
import { ThemedText } from '@/shared/ui/ThemedText';
import { formatDay } from '@/shared/utils/dateWords';
import type { Day } from '@/shared/utils/days';

import type { DayRange } from '../../domain/period';
import { periodPages } from '../../domain/periodPages';

/** The part of a long period that a table of days shows, and the row that steps through the parts. */
export function useMonthPages(range: DayRange): { page: DayRange; stepper?: ReactElement } {
  const [wanted, setWanted] = useState<Day>();
  const pages = periodPages(range);
  const index = Math.max(
    0,
    pages.findIndex(({ from }) => from === wanted),
  );
  const page = pages[index] ?? range;
  if (pages.length === 1) return { page };

  const step = (icon: 'chevron-left' | 'chevron-right', other?: DayRange): ReactElement => (
    <RoundButton
      on="card"
      icon={icon}
      label={icon === 'chevron-left' ? 'Show the month before' : 'Show the month after'}
      disabled={!other}
      onPress={() => setWanted(other?.from)}
    />
  );
  const stepper = (
    <View className="flex-row items-center rounded-card bg-inset">
      {step('chevron-left', pages[index + 1])}
      <ThemedText size="detail" weight="strong" aria-live="polite" className="flex-1 text-center">
        {formatDay(page.from, 'MMMM YYYY')}
      </ThemedText>
      {step('chevron-right', pages[index - 1])}
    </View>
  );
  return { page, stepper };
}
