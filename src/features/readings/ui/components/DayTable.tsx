import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, ScrollView, useWindowDimensions, View, type Role } from 'react-native';

import { useGradualCount } from '@/shared/hooks/useGradualCount';
import { useWidth } from '@/shared/hooks/useWidth';
import { useTextScale } from '@/shared/ui/theme/useTextScale';
import { ThemedText } from '@/shared/ui/ThemedText';
import { formatDay, weekdayAndDate } from '@/shared/utils/dateWords';
import type { Day } from '@/shared/utils/days';

import { eachDayOf, type DayRange } from '../../domain/period';

const DAY_WIDTH = 58;
const ROWS_AT_A_TIME = 2;
// What the header, the tabs, the dates and the tab bar take of the screen's height.
const AROUND_THE_ROWS = 440;
const LEAST_ROWS_HEIGHT = 260;

interface Column {
  key: string;
  label: string;
}

interface Props<Own extends Column> {
  label: string;
  range: DayRange;
  columns: readonly Own[];
  /** The least that a column needs at the usual text size. */
  columnWidth: number;
  /** `place` is the cell in words: "After lunch, Wed 6 Jan". */
  cellOf: (day: Day, column: Own, place: string) => ReactNode;
  averageOf: (column: Own) => string;
  /** Draws a rule between the days. */
  ruled?: boolean;
}

interface LineProps {
  heading: string;
  cells: ReactNode[];
  roles?: [heading: Role, cell: Role];
  dayWidth: number;
  scrolled: Animated.Value;
  className?: string;
}

const caption = (text: string): ReactElement => (
  <ThemedText size="caption" colour="soft" className="py-1 text-center">
    {text}
  </ThemedText>
);

function Line({
  heading,
  cells,
  roles: [headingRole, cellRole] = ['rowheader', 'cell'],
  dayWidth,
  scrolled,
  className = '',
}: LineProps): ReactElement {
  return (
    <View role="row" className={`flex-row ${className}`}>
      <Animated.View
        role={headingRole}
        style={{ width: dayWidth, zIndex: 1, transform: [{ translateX: scrolled }] }}
      >
        <View className="grow justify-center bg-card">{caption(heading)}</View>
      </Animated.View>
      {cells.map((cell, index) => (
        <View key={index} role={cellRole} className="flex-1 justify-center p-px">
          {cell}
        </View>
      ))}
    </View>
  );
}

function DayLine<Own extends Column>({
  day,
  columns,
  cellOf,
  ...line
}: Pick<Props<Own>, 'columns' | 'cellOf'> & Omit<LineProps, 'heading' | 'cells'> & { day: Day }) {
  const date = weekdayAndDate(day);
  const cells = columns.map((column) => cellOf(day, column, `${column.label}, ${date}`));
  return <Line {...line} heading={formatDay(day, 'ddd D')} cells={cells} />;
}

// Rows arrive a few at a time, and the earlier ones must not be drawn again for it.
const KeptDayLine = memo(DayLine) as typeof DayLine;

function Rows<Own extends Column>({
  range,
  ...line
}: Omit<Parameters<typeof DayLine<Own>>[0], 'day'> & { range: DayRange }): ReactElement[] {
  const days = eachDayOf(range);
  const count = useGradualCount(days.length, ROWS_AT_A_TIME);
  return days.slice(0, count).map((day) => <KeptDayLine key={day} {...line} day={day} />);
}

/** Days down and columns across. The headings, the days and the averages stay while the rest scrolls. */
export function DayTable<Own extends Column>(props: Props<Own>): ReactElement {
  const { label, range, columns, columnWidth, cellOf, averageOf, ruled } = props;
  const [scrolled] = useState(() => new Animated.Value(0));
  const [available, onLayout] = useWidth();
  const textScale = useTextScale();
  const maxHeight = Math.max(LEAST_ROWS_HEIGHT, useWindowDimensions().height - AROUND_THE_ROWS);
  const line = { dayWidth: DAY_WIDTH * textScale, scrolled };
  const needed = line.dayWidth + columns.length * columnWidth * textScale;
  return (
    <View className="-mx-3" onLayout={onLayout}>
      <Animated.ScrollView
        horizontal
        bounces={false}
        scrollEventThrottle={16}
        contentContainerStyle={{ width: '100%', minWidth: needed }}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrolled } } }], {
          useNativeDriver: Platform.OS !== 'web',
        })}
      >
        <View role="table" aria-label={label} className="flex-1">
          <Line
            {...line}
            heading="Day"
            cells={columns.map((column) => caption(column.label))}
            roles={['columnheader', 'columnheader']}
            className="border-b border-line"
          />
          <ScrollView
            key={range.from}
            role="rowgroup"
            tabIndex={0}
            nestedScrollEnabled
            persistentScrollbar
            style={{ maxHeight }}
          >
            <Rows
              {...line}
              {...{ range, columns, cellOf }}
              className={ruled ? 'border-b border-line' : ''}
            />
          </ScrollView>
          <Line
            {...line}
            heading="Average"
            className="-mt-px border-t border-line"
            cells={columns.map((column) => (
              <ThemedText
                key={column.key}
                size="detail"
                weight="strong"
                className="py-1 text-center"
              >
                {averageOf(column)}
              </ThemedText>
            ))}
          />
        </View>
      </Animated.ScrollView>
      {available > 0 && needed > available && caption('Swipe sideways for more columns.')}
    </View>
  );
}
