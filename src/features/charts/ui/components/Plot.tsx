import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import {
  LineChart,
  type LineChartDotRenderProps,
  type LineChartSeries,
} from 'react-native-chart-kit/v2';
import { Text } from 'react-native-svg';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { categoryOf } from '@/features/readings/domain/assess';
import { CATEGORIES } from '@/features/readings/domain/category';
import type { Scale } from '@/features/readings/domain/scale';
import { FONTS, TEXT_SIZES } from '@/shared/ui/theme/tokens';
import { useTextScale } from '@/shared/ui/theme/useTextScale';
import { usePalette } from '@/shared/ui/theme/useTheme';
import { TapArea } from '@/shared/ui/Touchable';

import { levelLabel, shadedRanges, spacedTicks, valueAxis, type Tick } from '../../domain/axes';
import { dotsOf, namedOffScale, nearestDot, type Dot } from '../../domain/dots';
import type { ChartPoint, LinePoint, Series } from '../../domain/series';
import type { ChartTargets } from '../../domain/targetsInUse';
import { PlotDot } from './PlotDot';

const HEIGHT = 216;
// Any larger, and the labels would leave a narrow phone little room for the readings.
const MAX_LABEL_SCALE = 1.5;
const MANY_DOTS = 36;

function labelSizes(textScale: number) {
  const scale = Math.min(textScale, MAX_LABEL_SCALE);
  const levelWidth = 26 * scale;
  return {
    font: { fontFamily: FONTS.regular, fontSize: TEXT_SIZES.caption[0] * scale },
    tickDrop: 15 + 9 * scale,
    levelWidth,
    offScaleWidth: 36 * scale,
    letterWidth: 8.5 * scale,
    /** The padding that chart-kit puts around the plot. It matters only for finding the nearest dot. */
    inset: { left: levelWidth + 18, right: 18, top: 16, bottom: 34 },
  };
}

/** chart-kit's axis spans its data, so the period's ends and its ticks go in as rows too. */
type Row = {
  minute: number;
  line?: number;
  secondLine?: number;
  mark?: number;
  dot?: Dot;
  tick?: Tick;
};

interface Props {
  /** Says in words what the picture shows. */
  label: string;
  series: Series;
  line: readonly LinePoint[];
  ticks: readonly Tick[];
  targets: ChartTargets;
  scale: Scale;
  /** For a line that only shows the order of unlike readings. */
  faintLine?: boolean;
  picked?: ChartPoint;
  onPick: (point: ChartPoint) => void;
}

function SizedPlot({
  label,
  series,
  line,
  ticks,
  targets,
  scale,
  faintLine,
  picked,
  onPick,
  width,
}: Props & { width: number }): ReactElement {
  const palette = usePalette();
  const profile = useOpenProfile();
  const { points, span } = series;
  const { font, tickDrop, levelWidth, offScaleWidth, letterWidth, inset } =
    labelSizes(useTextScale());
  const plotWidth = width - inset.left - inset.right;

  const { axis, dots } = useMemo(() => {
    const axis = valueAxis(points, targets.limits, scale);
    return { axis, dots: dotsOf(points, scale, axis) };
  }, [points, targets, scale]);
  const widestTick = Math.max(...ticks.map((tick) => tick.label.length)) * letterWidth;
  const rows: Row[] = [
    { minute: 0 },
    { minute: span },
    ...spacedTicks(ticks, (widestTick / plotWidth) * span).map((tick) => ({
      minute: tick.minute,
      mark: axis.bottom,
      tick,
    })),
    ...line.map(({ minute, amount, secondAmount }) => ({
      minute,
      line: scale.fromStored(amount),
      secondLine: secondAmount && scale.fromStored(secondAmount),
    })),
    ...dots.map((dot) => ({ minute: dot.minute, mark: dot.value, dot })),
  ];

  const strokeWidth = faintLine || (!series.thinned && dots.length > MANY_DOTS) ? 1 : 1.75;
  const lines: LineChartSeries<Row>[] = [
    { yKey: 'line', color: faintLine ? palette.outline : palette.link, strokeWidth, dot: false },
    { yKey: 'secondLine', color: palette.soft, strokeWidth, dot: false },
    { yKey: 'mark', color: 'transparent' },
  ];
  const named = namedOffScale(points, (offScaleWidth / plotWidth) * span);

  function drawMark({ x, y, dataIndex }: LineChartDotRenderProps<Row>): ReactNode {
    const { dot, tick } = rows[dataIndex] ?? {};
    if (!dot) {
      // The last label moves in so that it is not cut off.
      const centre = Math.min(x, width - ((tick?.label.length ?? 0) * letterWidth) / 2);
      return (
        <Text {...font} x={centre} y={y + tickDrop} textAnchor="middle" fill={palette.soft}>
          {tick?.label}
        </Text>
      );
    }
    const { tone } = CATEGORIES[categoryOf(dot.point.reading, profile.targets)];
    return (
      <PlotDot
        {...{ x, y, font, palette }}
        point={dot.point}
        colour={palette[`${tone}-mark`]}
        radius={dots.length > 5 * MANY_DOTS ? 2 : dots.length > MANY_DOTS ? 2.75 : 4.5}
        picked={dot.point === picked}
        named={named.has(dot.point)}
      />
    );
  }

  function pickNearest({ nativeEvent }: GestureResponderEvent): void {
    // A browser's click has offsets where a phone's touch has a location.
    const { offsetX = 0, offsetY = 0 } = nativeEvent as { offsetX?: number; offsetY?: number };
    const tap = { x: nativeEvent.locationX ?? offsetX, y: nativeEvent.locationY ?? offsetY };
    const nearest = nearestDot(dots, tap, ({ minute, value }) => ({
      x: inset.left + (minute / span) * plotWidth,
      y:
        inset.top +
        ((axis.top - value) / (axis.top - axis.bottom)) * (HEIGHT - inset.top - inset.bottom),
    }));
    if (nearest) onPick(nearest.point);
  }

  return (
    <>
      <LineChart
        accessibilityLabel={label}
        data={rows}
        xKey="minute"
        series={lines}
        width={width}
        height={HEIGHT}
        connectNulls
        decimation={false}
        legend={false}
        showHorizontalGridLines
        formatXLabel={() => ''}
        formatYLabel={(value) => levelLabel(value, scale)}
        yAxisLabelWidth={levelWidth}
        yDomain={[axis.bottom, axis.top]}
        referenceBands={shadedRanges(targets.bands, points, scale, axis).map(({ bottom, top }) => ({
          y1: bottom,
          y2: top,
          color: palette.main,
          opacity: 0.14,
        }))}
        referenceLines={targets.limits.map((limit) => ({
          y: scale.fromStored(limit),
          color: palette.outline,
          strokeDasharray: [4, 4],
        }))}
        renderDot={drawMark}
        theme={{
          background: 'transparent',
          plotBackground: 'transparent',
          grid: palette.line,
          mutedText: palette.soft,
          typography: { fontFamily: font.fontFamily, axisLabelSize: font.fontSize },
        }}
      />
      {/* Keyboards and screen readers reach the same points through the buttons underneath. */}
      <TapArea testID="plot-taps" onPress={pickNearest} className="absolute inset-0" />
    </>
  );
}

/** Readings on a true time axis, over their target. A tap anywhere picks the nearest one. */
export function Plot(props: Props): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="plot"
      className="-ml-4 -mr-3"
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
    >
      {width > 0 && <SizedPlot {...props} width={width} />}
    </View>
  );
}
