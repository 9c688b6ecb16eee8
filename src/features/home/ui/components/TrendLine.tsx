import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import type { Amounts } from '@/features/readings/domain/summary';
import { usePalette } from '@/shared/ui/theme/useTheme';

const MARGIN_PERCENT = 8;
// Without a least span, a steady week would be drawn as steep as a wild one.
const LEAST_SPAN = 0.15;

interface Point {
  x: string;
  y: string;
}

const percent = (share: number): string =>
  `${MARGIN_PERCENT + share * (100 - 2 * MARGIN_PERCENT)}%`;

/** One line for the amounts and, for pressure, one for the diastolic, both on one scale. */
function linesOf(days: readonly (Amounts | null)[]): Point[][] {
  const series = (['amount', 'secondAmount'] as const).map((key) => days.map((day) => day?.[key]));
  const values = series.flat().filter((value) => value !== undefined);
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const middle = (lowest + highest) / 2;
  const span = Math.max(highest - lowest, middle * LEAST_SPAN) || 1;
  return series.map((line) =>
    line.flatMap((value, day) =>
      value === undefined
        ? []
        : {
            x: `${2 + (96 * day) / (days.length - 1)}%`,
            y: percent(0.5 - (value - middle) / span),
          },
    ),
  );
}

/** The week's daily averages, as decoration beside their figures. It needs two days. */
export function TrendLine({ days }: { days: readonly (Amounts | null)[] }): ReactElement | null {
  const { link } = usePalette();
  if (days.filter(Boolean).length < 2) return null;
  return (
    <View aria-hidden className="h-8">
      <Svg width="100%" height="100%">
        {linesOf(days).flatMap((points, line) =>
          points.map(({ x, y }, index) => {
            const next = points[index + 1];
            const key = `${line}/${index}`;
            return next ? (
              <Line
                key={key}
                {...{ x1: x, y1: y, x2: next.x, y2: next.y }}
                stroke={link}
                strokeWidth={2}
                strokeLinecap="round"
              />
            ) : (
              <Circle key={key} cx={x} cy={y} r={2.5} fill={link} />
            );
          }),
        )}
      </Svg>
    </View>
  );
}
