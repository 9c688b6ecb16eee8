import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';

import { useOpenProfile, useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { DayRange } from '@/features/readings/domain/period';
import { formatStored } from '@/features/readings/domain/scale';
import { mainScale } from '@/features/readings/domain/wording';
import { DayTable } from '@/features/readings/ui/components/DayTable';
import { NoReadings } from '@/features/readings/ui/components/NoReadings';
import { NotedReading } from '@/features/readings/ui/components/NotedReading';
import { SelectedReadings } from '@/features/readings/ui/components/SelectedReadings';
import { useMonthPages } from '@/features/readings/ui/components/useMonthPages';
import { useClock } from '@/shared/hooks/useClock';
import { ActionButton } from '@/shared/ui/ActionButton';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { Loaded } from '@/shared/ui/Loaded';
import { Remarks } from '@/shared/ui/Remarks';
import { weekdayAndDate } from '@/shared/utils/dateWords';
import type { Day } from '@/shared/utils/days';

import { loadLogbookGrid } from '../../application/loadLogbookGrid';
import { selectCell, type GridColumn, type LogbookGrid } from '../../domain/logbookGrid';
import { GridCell } from './GridCell';

// The wider one has room for "breakfast" and for "12:30 pm".
const COLUMN_WIDTHS = { usual: 56, wide: 66 };

type Filter = Pick<ReadingFilter, 'tags'> & DayRange;

interface Place {
  day: Day;
  column: GridColumn;
}

interface Shown {
  grid: LogbookGrid;
  filter: Filter;
}

function useAddAt(): (place: Place) => void {
  const navigation = useNavigation();
  return ({ day, column }) =>
    navigation.navigate('AddReading', { type: 'glucose', day, ...column.timing });
}

const Grid = memo(function Grid({
  grid,
  filter,
  onOpen,
}: Shown & { onOpen: (place: Place) => void }): ReactElement {
  const { hourStyle } = useClock();
  const profile = useOpenProfile();
  const addAt = useAddAt();
  const scale = mainScale('glucose', profile);
  if (grid.columns.length === 0) return <NoReadings type="glucose" filter={filter} />;
  const wide = hourStyle === '12' || grid.columns.some(({ timing }) => timing.meal === 'breakfast');
  return (
    <>
      <DayTable
        label={`Logbook in ${scale.unit}`}
        range={filter}
        columns={grid.columns}
        columnWidth={wide ? COLUMN_WIDTHS.wide : COLUMN_WIDTHS.usual}
        averageOf={({ average }) => (average === undefined ? '–' : formatStored(average, scale))}
        cellOf={(day, column, place) => {
          const cell = grid.cells[day]?.[column.key];
          const onPress = (): void => (cell ? onOpen : addAt)({ day, column });
          return <GridCell {...{ cell, profile, place, onPress }} />;
        }}
      />
      <Remarks
        size="caption"
        lines={[
          `Sugar is in ${scale.unit}. ↑ means above target, ↓ means below target, and • marks a note or a tag.`,
          grid.hasExtras && 'Carbs are in grams, and insulin is in units.',
          grid.hasOffScale && 'HI and LO are left out of the averages.',
        ]}
      />
    </>
  );
});

function CellSheet({
  grid,
  filter,
  place,
  onClose,
}: Shown & { place: Place; onClose: () => void }): ReactElement {
  const addAt = useAddAt();
  const { day, column } = place;
  const add = (): void => {
    onClose();
    addAt(place);
  };
  return (
    <BottomSheet
      title={`${column.label}, ${weekdayAndDate(day)}`}
      onClose={onClose}
      footer={<ActionButton look="quiet" icon="plus" label="Add a reading here" onPress={add} />}
    >
      <SelectedReadings selection={selectCell(day, column.timing, filter)} onLeave={onClose} />
      {grid.cells[day]?.[column.key]?.extras.map((extra) => (
        <NotedReading key={extra.id} reading={extra} onLeave={onClose} />
      ))}
    </BottomSheet>
  );
}

/** The grid that clinics ask for. A long period is shown a month at a time. */
export function Logbook({ filter: { tags, ...range } }: { filter: Filter }): ReactElement {
  const { page, stepper } = useMonthPages(range);
  const [open, setOpen] = useState<Place>();
  const filter = { ...page, tags };
  const query = useProfileQuery(['logbookGrid', filter], async (db, profile) => ({
    grid: await loadLogbookGrid(db, profile, filter),
    filter,
  }));
  const data = useDeferredValue(query.data);
  return (
    <>
      {stepper}
      <Loaded query={{ data, error: query.error, refetch: query.refetch }}>
        {(shown) => (
          <>
            <Grid {...shown} onOpen={setOpen} />
            {open && <CellSheet {...shown} place={open} onClose={() => setOpen(undefined)} />}
          </>
        )}
      </Loaded>
    </>
  );
}
