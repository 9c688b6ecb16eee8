import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useCurrentDay } from '@/shared/hooks/useClock';
import { ChoiceGroup, optionsOf } from '@/shared/ui/Choice';
import { DateTimeField } from '@/shared/ui/DateTimeField';
import type { Day } from '@/shared/utils/days';

import { describeDates } from '../../domain/filterWords';
import { periodEnding, PERIODS, type DayRange, type Period } from '../../domain/period';
import { FilterPill } from './FilterPill';

const RANGES = {
  all: 'All dates',
  day: 'Today',
  week: 'Last 7 days',
  month: 'Last 30 days',
  year: 'Last 365 days',
  custom: 'Choose dates',
};
type RangeName = keyof typeof RANGES;

// Both keys are present, so that spreading this over a filter clears its dates.
const ALL_DATES = { from: undefined, to: undefined };

interface Props {
  value: Partial<DayRange>;
  onChange: (value: Partial<DayRange>) => void;
}

function nameOf({ from, to }: Partial<DayRange>, today: Day): RangeName {
  if (!from && !to) return 'all';
  const matches = (period: Period): boolean =>
    to === today && from === periodEnding(period, today).from;
  return (Object.keys(PERIODS) as Period[]).find(matches) ?? 'custom';
}

function DateChoices({ value, onChange, today }: Props & { today: Day }): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const name = nameOf(value, today);
  const shown = choosing && name !== 'all' ? 'custom' : name;
  const { to = today, from = periodEnding('month', to).from } = value;

  function pick(range: RangeName): void {
    setChoosing(range === 'custom');
    if (range === 'all') onChange(ALL_DATES);
    else onChange(range === 'custom' ? { from, to } : periodEnding(range, today));
  }

  return (
    <>
      <ChoiceGroup label="Dates" options={optionsOf(RANGES)} value={shown} onChange={pick} />
      {shown === 'custom' && (
        // One end pushes the other along, so the range is never backwards.
        <View className="flex-row flex-wrap gap-3">
          <DateTimeField
            label="From"
            mode="date"
            value={from}
            onChange={(day) => onChange({ from: day, to: day > to ? day : to })}
          />
          <DateTimeField
            label="To"
            mode="date"
            value={to}
            onChange={(day) => onChange({ from: day < from ? day : from, to: day })}
          />
        </View>
      )}
    </>
  );
}

export function DateRangeChoice({ value, onChange }: Props): ReactElement {
  const today = useCurrentDay();
  const name = nameOf(value, today);
  return (
    <FilterPill
      title="Dates"
      unset={RANGES.all}
      chosen={name === 'all' || name === 'custom' ? describeDates(value) : RANGES[name]}
      onClear={() => onChange(ALL_DATES)}
    >
      <DateChoices value={value} onChange={onChange} today={today} />
    </FilterPill>
  );
}
