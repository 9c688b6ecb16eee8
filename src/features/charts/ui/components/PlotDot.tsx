import type { ReactElement } from 'react';
import { Circle, Path, Text } from 'react-native-svg';

import type { Palette } from '@/shared/ui/theme/tokens';

import type { ChartPoint } from '../../domain/series';

export const isAnnotated = ({ reading }: ChartPoint): boolean =>
  reading.note !== undefined || reading.tags.length > 0;

const RING = 1.5;

interface Props {
  x: number;
  y: number;
  point: ChartPoint;
  colour: string;
  radius: number;
  picked: boolean;
  /** Whether there is room to write HI or LO beside its arrow. */
  named: boolean;
  font: { fontFamily: string; fontSize: number };
  palette: Palette;
}

/** A disc for a number and an arrow for HI or LO. A ring says that there is a note or a tag. */
export function PlotDot({
  x,
  y,
  point,
  colour,
  radius,
  picked,
  named,
  font,
  palette,
}: Props): ReactElement {
  const ringed = isAnnotated(point);
  const tip = point.offScale === 'HI' ? -1 : 1;
  const size = radius + 1.5;
  return (
    <>
      {picked && (
        <Circle cx={x} cy={y} r={13} fill={colour} fillOpacity={0.25} stroke={palette.ink} />
      )}
      {ringed && (
        <Circle
          testID="note-ring"
          cx={x}
          cy={y}
          r={radius * RING}
          fill={palette.card}
          stroke={colour}
          strokeWidth={radius / 3.5}
        />
      )}
      {point.offScale ? (
        <Path
          testID="chart-dot"
          d={`M${x} ${y + tip * size}l${size} ${-tip * size * 1.6}h${-2 * size}z`}
          fill={colour}
        />
      ) : (
        <Circle testID="chart-dot" cx={x} cy={y} r={ringed ? radius * 0.8 : radius} fill={colour} />
      )}
      {point.offScale && named && (
        <Text
          {...font}
          x={x - radius * RING - 3}
          y={y + font.fontSize / 3}
          textAnchor="end"
          fill={palette.ink}
        >
          {point.offScale}
        </Text>
      )}
    </>
  );
}
