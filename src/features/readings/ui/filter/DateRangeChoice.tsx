import { useState, type ReactElement } from 'react';

import { useCurrentDay } from '@/shared/hooks/useClock';

import { rangeOf, type DayRange, type Period } from '../../domain/period';
import { PeriodPill } from './PeriodChoice';

interface Props {
  value: Partial<DayRange>;
  onChange: (value: Partial<DayRange>) => void;
}

/** `PeriodPill` for a screen that keeps fixed dates in its filter. */
export function DateRangeChoice({ value: { from, to }, onChange }: Props): ReactElement {
  const today = useCurrentDay();
  const [picked, setPicked] = useState<Period>();
  const range = picked && rangeOf(picked, today);
  const fixed = from === undefined ? undefined : { from, to };
  return (
    <PeriodPill
      value={range?.from === from && range?.to === to ? picked : fixed}
      onChange={(period) => {
        setPicked(period);
        onChange(period ? rangeOf(period, today) : { from: undefined, to: undefined });
      }}
    />
  );
}
