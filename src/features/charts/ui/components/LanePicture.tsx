import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import Svg, { Path, Text } from 'react-native-svg';

import { useClock } from '@/shared/hooks/useClock';
import { FONTS, type ColourName } from '@/shared/ui/theme/tokens';
import { usePalette } from '@/shared/ui/theme/useTheme';

import { bandShape, drawLane, type Look } from '../../domain/drawing';
import type { Lane, Mark, TimeAxis } from '../../domain/lane';
import type { LaneLayout } from '../../domain/laneLayout';
import { describeLane } from '../../domain/laneWords';
import { limitsOf } from '../../domain/valueAxis';

const BAND_OPACITY = 0.16;

const LOOKS: Record<Look, { colour: ColourName; opacity?: number }> = {
  within: { colour: 'green-mark' },
  above: { colour: 'yellow-mark' },
  below: { colour: 'blue-mark' },
  plain: { colour: 'link' },
  band: { colour: 'main', opacity: BAND_OPACITY },
  range: { colour: 'bar', opacity: 0.4 },
  bar: { colour: 'bar' },
  grid: { colour: 'line' },
  mark: { colour: 'soft' },
};

/** The room that chart-kit leaves around its plot when it has no labels of its own. */
const KIT_PADDING = { left: 10, right: 18, top: 16, bottom: 12 };

const noLabel = (): string => '';

interface Props {
  lane: Lane;
  axis: TimeAxis;
  marks: readonly Mark[];
  layout: LaneLayout;
}

const spansLane = ({ bands }: Lane): boolean => bands.length <= 1;

/** The line over its target band. chart-kit's axis spans its data, so the period's ends go in too. */
function LineOverBand({ lane, axis, layout }: Omit<Props, 'marks'>): ReactElement {
  const palette = usePalette();
  const { plot, bottom, top } = layout;
  const onAxis = (value: number): number => Math.min(top, Math.max(bottom, value));
  // A row without a value breaks the line.
  const rows = [
    { minute: 0, value: null },
    ...lane.line.flatMap((piece) => [
      ...piece.map(({ minute, value }) => ({ minute, value: onAxis(value) })),
      { minute: piece.at(-1)?.minute ?? 0, value: null },
    ]),
    { minute: axis.span, value: null },
  ];
  const bands = spansLane(lane) ? lane.bands : [];
  return (
    <View
      aria-hidden
      className="absolute"
      style={{ left: plot.left - KIT_PADDING.left, top: plot.top - KIT_PADDING.top }}
    >
      <LineChart
        accessibilityLabel={lane.title}
        data={rows}
        xKey="minute"
        series={[{ yKey: 'value', color: palette.link, strokeWidth: 2, dot: false }]}
        curve={lane.style === 'dots' && !lane.numbered ? 'monotone' : 'linear'}
        width={plot.right - plot.left + KIT_PADDING.left + KIT_PADDING.right}
        height={layout.plotHeight + KIT_PADDING.top + KIT_PADDING.bottom}
        yDomain={[bottom, top]}
        decimation={false}
        legend={false}
        labelStrategy="hide"
        formatXLabel={noLabel}
        formatYLabel={noLabel}
        yAxisLabelWidth={0}
        referenceBands={bands.map(({ low = bottom, high = top }) => ({
          y1: low,
          y2: high,
          color: palette.main,
          opacity: BAND_OPACITY,
        }))}
        referenceLines={limitsOf({ bands }).map((y) => ({
          y,
          color: palette.link,
          opacity: 0.45,
          strokeWidth: 1,
        }))}
        theme={{ background: 'transparent', plotBackground: 'transparent' }}
      />
    </View>
  );
}

/** chart-kit draws the line and the band. It has no ranges, marks or labelled limits, so those lie beneath. */
export const LanePicture = memo(function LanePicture({
  lane,
  axis,
  marks,
  layout,
}: Props): ReactElement {
  useClock();
  const palette = usePalette();
  const { shapes, labels } = drawLane(lane, axis, marks, layout);
  const stepped = spansLane(lane) ? [] : [bandShape(lane.bands, layout)];
  return (
    <View accessible role="img" aria-label={describeLane(lane, axis)} className="overflow-hidden">
      <Svg width={layout.width} height={layout.height}>
        {[...stepped, ...shapes].map(({ look, path, pen }, index) => {
          const { colour, opacity } = LOOKS[look];
          return (
            <Path
              key={index}
              testID={`${look}-${pen ? 'strokes' : 'shapes'}`}
              d={path}
              opacity={opacity}
              fill={pen ? 'none' : palette[colour]}
              stroke={pen ? palette[colour] : undefined}
              strokeWidth={pen}
              strokeLinecap={look === 'range' ? 'round' : 'butt'}
              strokeDasharray={look === 'mark' ? '3 3' : undefined}
            />
          );
        })}
        {labels.map(({ x, y, text, anchor, strong }, index) => (
          <Text
            key={index}
            {...{ x, y }}
            textAnchor={anchor}
            fontFamily={strong ? FONTS.strong : FONTS.regular}
            fontSize={layout.fontSize}
            fill={strong ? palette.ink : palette.soft}
          >
            {text}
          </Text>
        ))}
      </Svg>
      {(lane.line.length > 0 || lane.bands.length === 1) && (
        <LineOverBand {...{ lane, axis, layout }} />
      )}
    </View>
  );
});
