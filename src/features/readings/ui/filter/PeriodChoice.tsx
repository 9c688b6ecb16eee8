import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { Choice } from '@/shared/ui/Choice';
import { DateTimeField } from '@/shared/ui/DateTimeField';
import { sameData } from '@/shared/utils/canonicalJson';
import { nameDayRange } from '@/shared/utils/dateWords';
import type { Day } from '@/shared/utils/days';

import { lastPdfDay } from '../../application/lastPdf';
import { PERIOD_DAYS, rangeOf, type DayRange, type Period } from '../../domain/period';
import { FilterPill } from './FilterPill';

const ALL_DATES = 'All dates';

interface Preset {
  label: string;
  period: Period | undefined;
}

const RECENT: Preset[] = [
  { label: 'Today', period: { days: 1 } },
  ...[7, 14, 30, 90, 365].map((days) => ({ label: `Last ${days} days`, period: { days } })),
];

function usePresets(): Preset[] {
  const today = useCurrentDay();
  const { data: from } = useProfileQuery(
    ['lastPdfDay', today],
    async (db, { id }) => (await lastPdfDay(db, id, today)) ?? null,
  );
  return from ? [...RECENT, { label: 'Since the last PDF', period: { from } }] : RECENT;
}

/** One end pushes the other along, so the range is never backwards. */
function RangeFields({
  range: { from, to },
  onChange,
}: {
  range: DayRange;
  onChange: (range: DayRange) => void;
}): ReactElement {
  return (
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
  );
}

interface Props {
  /** Unset means all dates. */
  value: Period | undefined;
  onChange: (value: Period | undefined) => void;
}

/** The content of a sheet that chooses a period. Each choice applies at once. */
export function PeriodChoices({
  value,
  onChange,
  offersAll,
}: Props & { offersAll?: boolean }): ReactElement {
  const today = useCurrentDay();
  const presets = [
    ...(offersAll ? [{ label: ALL_DATES, period: undefined }] : []),
    ...usePresets(),
  ];
  const range = rangeOf(value ?? { days: PERIOD_DAYS.month }, today);
  // The fields show what was typed, also a date in the future on the way to the wanted one.
  const typed = value?.to !== undefined && 'from' in value ? { ...value, to: value.to } : range;
  const choosing = value?.to !== undefined;
  return (
    <>
      <View role="radiogroup" aria-label="Dates" className="flex-row flex-wrap gap-2">
        {presets.map(({ label, period }) => (
          <Choice
            key={label}
            label={label}
            picked={sameData(period, value)}
            onPress={() => onChange(period)}
          />
        ))}
        <Choice label="Choose dates" picked={choosing} onPress={() => onChange(range)} />
      </View>
      {choosing && <RangeFields range={typed} onChange={onChange} />}
    </>
  );
}

/** "Last 7 days", "All dates", or the dates themselves. */
export function namePeriod(value: Period | undefined, today: Day): string {
  if (!value) return ALL_DATES;
  const { from, to } = rangeOf(value, today);
  return RECENT.find(({ period }) => sameData(period, value))?.label ?? nameDayRange(from, to);
}

/** A filter pill that chooses a period, or all dates. */
export function PeriodPill({ value, onChange }: Props): ReactElement {
  const today = useCurrentDay();
  return (
    <FilterPill
      title="Dates"
      unset={ALL_DATES}
      chosen={value && namePeriod(value, today)}
      onClear={() => onChange(undefined)}
    >
      <PeriodChoices offersAll value={value} onChange={onChange} />
    </FilterPill>
  );
}
