import type { ReactElement } from 'react';

import {
  PERIOD_DAYS,
  periodNameOf,
  periodUpTo,
  rangeOf,
  type Period,
  type PeriodName,
} from '@/features/readings/domain/period';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { Segments } from '@/shared/ui/Segments';
import { capitalise } from '@/shared/utils/text';

interface Props {
  names: readonly PeriodName[];
  period: Period;
  onChange: (period: Period) => void;
}

/** Changes a period's length and keeps its last day. None is lit for any other length. */
export function PeriodSegments({ names, period, onChange }: Props): ReactElement {
  const today = useCurrentDay();
  const range = rangeOf(period, today);
  return (
    <Segments<PeriodName | undefined>
      label="Period"
      options={names.map((value) => ({ value, label: capitalise(value) }))}
      value={periodNameOf(range)}
      onChange={(name) => name && onChange(periodUpTo(PERIOD_DAYS[name], range.to, today))}
    />
  );
}
