import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenProfile, useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { DayRange } from '@/features/readings/domain/period';
import type { Units } from '@/features/readings/domain/scale';
import { summaryFigures } from '@/features/readings/domain/summaryFigures';
import { DayTable } from '@/features/readings/ui/components/DayTable';
import { NoReadings } from '@/features/readings/ui/components/NoReadings';
import { SelectedReadings } from '@/features/readings/ui/components/SelectedReadings';
import { useMonthPages } from '@/features/readings/ui/components/useMonthPages';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { ToggleRow } from '@/shared/ui/InsetRow';
import { Loaded } from '@/shared/ui/Loaded';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';
import type { Day } from '@/shared/utils/days';
import { countOf } from '@/shared/utils/numbers';

import { loadDiary } from '../../application/loadDiary';
import { describeCell, diaryAverage, diaryColumns, type Diary } from '../../domain/diary';
import { hoursOf, type TimeOfDay } from '../../domain/timesOfDay';

const COLUMN_WIDTH = 72;

type Filter = Pick<ReadingFilter, 'tags'> & DayRange;

interface Place {
  day: Day;
  time: TimeOfDay;
  title: string;
}

interface SheetProps {
  diary: Diary;
  filter: Filter;
  onOpen: (place: Place) => void;
}

const Sheet = memo(function Sheet({ diary, filter, onOpen }: SheetProps): ReactElement {
  const profile = useOpenProfile();
  if (Object.keys(diary.cells).length === 0) return <NoReadings type="bp" filter={filter} />;

  function cellOf(day: Day, { key: time }: { key: TimeOfDay }, title: string): ReactElement {
    const cell = diary.cells[day]?.[time];
    const leftOut = day === diary.leftOut;
    const words = cell ? describeCell(cell, profile).join('\u2002') : '–';
    const text = (
      <ThemedText
        size="detail"
        colour={leftOut || !cell ? 'soft' : 'ink'}
        className={`py-1 text-center ${leftOut && cell ? 'line-through' : 'no-underline'}`}
      >
        {words}
      </ThemedText>
    );
    if (!cell) return <View className="min-h-12 justify-center">{text}</View>;
    return (
      <Touchable
        aria-label={`${title}: ${words}${leftOut ? ', left out' : ''}`}
        onPress={() => onOpen({ day, time, title })}
        className="min-h-12 justify-center"
      >
        {text}
      </Touchable>
    );
  }

  return (
    <DayTable
      ruled
      label="Pressure diary in mmHg"
      range={filter}
      columns={diaryColumns(diary)}
      columnWidth={COLUMN_WIDTH}
      averageOf={({ key }) => diaryAverage(diary, key, profile)}
      cellOf={cellOf}
    />
  );
});

function Average({ diary: { figures }, units }: { diary: Diary; units: Units }): ReactElement {
  const { summary } = figures.all;
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-center">
      <ThemedText size="headline">{summaryFigures('bp', units, summary).average.value} </ThemedText>
      <ThemedText size="detail" colour="soft" className="shrink text-center">
        average of {countOf(summary.count, 'reading')}
      </ThemedText>
    </View>
  );
}

interface Props {
  filter: Filter;
  leaveOutFirstDay: boolean;
  onLeaveOutChange: (leaveOut: boolean) => void;
}

/** The home sheet that doctors ask for: readings each morning and evening, the first day left out. */
export function PressureDiary({
  filter: { tags, ...range },
  leaveOutFirstDay,
  onLeaveOutChange,
}: Props): ReactElement {
  const profile = useOpenProfile();
  const { page, stepper } = useMonthPages(range);
  const [open, setOpen] = useState<Place>();
  const close = (): void => setOpen(undefined);
  const filter = { ...page, tags };
  // The first day of each month of a long period is nobody's first day of measuring.
  const leavesOut = leaveOutFirstDay && !stepper;
  const query = useProfileQuery(['diary', filter, leavesOut], async (db) => ({
    diary: await loadDiary(db, profile, filter, leavesOut),
    filter,
  }));
  const data = useDeferredValue(query.data);
  const diary = data?.diary;
  return (
    <>
      {stepper}
      <Loaded query={{ data, error: query.error, refetch: query.refetch }}>
        {(shown) => <Sheet {...shown} onOpen={setOpen} />}
      </Loaded>
      {diary && diary.figures.all.summary.count > 0 && <Average diary={diary} units={profile} />}
      {diary?.firstDay && !stepper && (
        <ToggleRow
          title="Leave out the first day"
          on={leaveOutFirstDay}
          onChange={onLeaveOutChange}
        />
      )}
      {open && (
        <BottomSheet title={open.title} onClose={close}>
          <SelectedReadings
            selection={{
              filter: { types: ['bp'], from: open.day, to: open.day, tags },
              only: { hour: hoursOf(open.time) },
            }}
            onLeave={close}
          />
        </BottomSheet>
      )}
    </>
  );
}
