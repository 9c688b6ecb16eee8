import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { KINDS } from '@/features/readings/domain/kinds';
import type { DayRange } from '@/features/readings/domain/period';
import type { Part } from '@/features/readings/domain/summary';
import { mainScale } from '@/features/readings/domain/wording';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { ActionButton } from '@/shared/ui/ActionButton';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { Choice } from '@/shared/ui/Choice';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Loaded } from '@/shared/ui/Loaded';
import { Remarks } from '@/shared/ui/Remarks';
import { formatDay, nameDayRange } from '@/shared/utils/dateWords';
import { countOf } from '@/shared/utils/numbers';

import { loadAroundChange, type AroundChange } from '../../application/loadAroundChange';
import type { ChartView } from '../../application/loadChartView';
import { figureColumns, type Shown } from '../../domain/figureColumns';
import { nameChangeDay, type ChangeDay } from '../../domain/medicineChanges';
import { FigureTable } from './FigureTable';

const FIRST_SHOWN = 3;
const MORE_SHOWN = 12;

const COLUMNS = ['Average before', 'Average after'].map((label) => ({ label, width: 100 }));

function Comparison({
  view: { figures },
  around,
}: {
  view: ChartView;
  around: AroundChange;
}): ReactElement {
  const { type, units } = figures;
  const { ranges, rows } = around;
  const { average } = figureColumns(figures);
  const cell = (part?: Part): Shown => ({
    value: part
      ? `${average.of(part).value}\n${countOf(part.summary.count, 'reading')}`
      : 'No readings',
  });
  const dates = ({ from, to }: DayRange): string => nameDayRange(from, to);
  return (
    <>
      {rows.length > 0 && (
        <FigureTable
          label={`${KINDS[type].label} before and after`}
          corner={mainScale(type, units).unit}
          columns={COLUMNS}
          rows={rows.map(({ label, before, after }) => ({
            label,
            cells: [cell(before), cell(after)],
          }))}
        />
      )}
      <Remarks
        lines={[
          rows.length === 0 && 'There are no readings near this day.',
          `“Before” covers ${dates(ranges.before)}.`,
          ranges.after
            ? `“After” covers ${dates(ranges.after)}.`
            : 'Readings from tomorrow on will count as “after”.',
          'A difference does not show its cause. Food, illness and other medicines change readings too.',
        ]}
      />
    </>
  );
}

function ChangeSheet({
  view,
  changed,
  onClose,
}: {
  view: ChartView;
  changed: ChangeDay;
  onClose: () => void;
}): ReactElement {
  const { type, filter } = view;
  const { day, changes } = changed;
  const today = useCurrentDay();
  const query = useProfileQuery(['aroundChange', type, filter.tags, day, today], (db, profile) =>
    loadAroundChange(db, profile, type, filter, day, today),
  );
  return (
    <BottomSheet title={`Before and after ${formatDay(day)}`} onClose={onClose}>
      {changes.map(({ name, text }, index) => (
        <InsetRow key={index} title={name} subtitle={text} />
      ))}
      <Loaded query={query}>{(around) => <Comparison {...{ view, around }} />}</Loaded>
    </BottomSheet>
  );
}

/** Names the chart's dashed marks. A tap gives the averages before and after one. */
export function MedicineChanges({ view }: { view: ChartView }): ReactElement | null {
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const [open, setOpen] = useState<ChangeDay>();
  const { changes } = view;
  if (changes.length === 0) return null;
  return (
    <View
      role="group"
      aria-label="Medicine changes"
      className="flex-row flex-wrap justify-center gap-2"
    >
      {changes.length > limit && (
        <ActionButton
          look="link"
          compact
          label={`Show ${countOf(changes.length - limit, 'earlier change')}`}
          onPress={() => setLimit(limit + MORE_SHOWN)}
        />
      )}
      {changes.slice(-limit).map((changed) => (
        <Choice
          key={changed.day}
          role="button"
          label={nameChangeDay(changed)}
          picked={false}
          onPress={() => setOpen(changed)}
        />
      ))}
      {open && <ChangeSheet view={view} changed={open} onClose={() => setOpen(undefined)} />}
    </View>
  );
}
