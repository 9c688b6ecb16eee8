import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, View, type LayoutChangeEvent, type Role } from 'react-native';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import type { LoggedReading } from '@/features/readings/domain/reading';
import { formatStored } from '@/features/readings/domain/scale';
import { mainScale } from '@/features/readings/domain/wording';
import { useClock } from '@/shared/hooks/useClock';
import { TEXT_SIZES } from '@/shared/ui/theme/tokens';
import { ThemedText } from '@/shared/ui/ThemedText';
import { formatDay, weekdayAndDate } from '@/shared/utils/dateWords';

import type { GridColumn, LogbookGrid } from '../../domain/logbookGrid';
import { GridCell } from './GridCell';

const CELL_WIDTH = 54;
const BREAKFAST_WIDTH = 64;
const TWELVE_HOUR_WIDTH = 72;

function Caption({
  text,
  onLayout,
}: {
  text: string;
  onLayout?: (event: LayoutChangeEvent) => void;
}): ReactElement {
  return (
    <ThemedText size="caption" colour="soft" className="text-center" onLayout={onLayout}>
      {text}
    </ThemedText>
  );
}

/** Days down and columns across. When it is wider than the screen it scrolls, and the days stay. */
export function GridTable({
  grid: { columns, rows },
}: {
  grid: LogbookGrid<LoggedReading>;
}): ReactElement {
  const scale = mainScale('glucose', useOpenProfile());
  const [scrolled] = useState(() => new Animated.Value(0));
  const [available, setAvailable] = useState(0);
  // Measured, because a browser does not say how far its text is enlarged.
  const [textScale, setTextScale] = useState(1);
  const measureText = ({ nativeEvent }: LayoutChangeEvent): void =>
    setTextScale((known) => nativeEvent.layout.height / TEXT_SIZES.caption[1] || known);

  const hasOffScale = rows.some(({ cells }) => cells.flat().some(({ values }) => values.offScale));
  const dayWidth = CELL_WIDTH * textScale;
  const timeWidth = useClock().hourStyle === '12' ? TWELVE_HOUR_WIDTH : CELL_WIDTH;
  const widthOf = ({ timing }: GridColumn): number =>
    Math.max(timeWidth, timing.meal === 'breakfast' ? BREAKFAST_WIDTH : 0) * textScale;
  const needed = columns.reduce((sum, column) => sum + widthOf(column), dayWidth);

  const line = (
    key: string,
    heading: ReactNode,
    cell: (column: GridColumn, index: number) => ReactNode,
    [headingRole, cellRole]: Role[] = ['rowheader', 'cell'],
  ): ReactElement => (
    <View key={key} role="row" className="flex-row">
      <Animated.View
        role={headingRole}
        style={{ width: dayWidth, zIndex: 1, transform: [{ translateX: scrolled }] }}
      >
        <View className="grow justify-center bg-card">{heading}</View>
      </Animated.View>
      {columns.map((column, index) => (
        <View
          key={column.key}
          role={cellRole}
          className="grow justify-center gap-0.5 p-px"
          style={{ flexBasis: widthOf(column) }}
        >
          {cell(column, index)}
        </View>
      ))}
    </View>
  );

  return (
    <View
      className="-mx-3 gap-2"
      onLayout={({ nativeEvent }) => setAvailable(nativeEvent.layout.width)}
    >
      {available > 0 && needed > available && <Caption text="Swipe sideways for more columns" />}
      <Animated.ScrollView
        horizontal
        bounces={false}
        scrollEventThrottle={16}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrolled } } }], {
          useNativeDriver: Platform.OS !== 'web',
        })}
      >
        <View
          role="table"
          aria-label={`Logbook in ${scale.unit}`}
          style={{ width: Math.max(needed, available) }}
        >
          {line(
            'head',
            <Caption text="Day" onLayout={measureText} />,
            ({ label }) => (
              <Caption text={label.replace(' ', '\n')} />
            ),
            ['columnheader', 'columnheader'],
          )}
          {rows.map(({ day, cells }) => {
            const date = weekdayAndDate(day);
            return line(
              day,
              <Caption text={formatDay(day, 'ddd D')} />,
              ({ label, timing }, index) => (
                <GridCell
                  readings={cells[index] ?? []}
                  day={day}
                  timing={timing}
                  place={`${label}, ${date}`}
                />
              ),
            );
          })}
          {line('foot', <Caption text="Average" />, ({ average }) => (
            <ThemedText size="detail" weight="strong" className="py-2 text-center">
              {average === undefined ? '–' : formatStored(average, scale)}
            </ThemedText>
          ))}
        </View>
      </Animated.ScrollView>
      <View className="px-3">
        <Caption text={`${scale.unit} · ↑ above, ↓ below your target · • has a note`} />
        {hasOffScale && <Caption text="HI and LO are left out of the averages" />}
      </View>
    </View>
  );
}
