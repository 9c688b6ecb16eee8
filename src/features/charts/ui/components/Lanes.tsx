import { memo, useMemo, useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { useGradualCount } from '@/shared/hooks/useGradualCount';
import { TEXT_SIZES } from '@/shared/ui/theme/tokens';
import { useTextScale } from '@/shared/ui/theme/useTextScale';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';
import { DAY_MINUTES } from '@/shared/utils/days';

import type { Chart, Lane, Mark, Point, TimeAxis } from '../../domain/lane';
import { laneLayout, nearestPoint } from '../../domain/laneLayout';
import { LanePicture } from './LanePicture';
import { PickedPoint } from './PickedPoint';

// Any larger, and the labels would leave a narrow phone little room for the readings.
const MOST_LABEL_SCALE = 1.5;
const PLOT_HEIGHTS = { alone: 168, stacked: 92, sparse: 48, entries: 32, events: 40 };
const RING = 22;
const NO_MARKS: Mark[] = [];

function plotHeightOf(lane: Lane, lanes: readonly Lane[]): number {
  const isStrip = ({ style, numbered }: Lane): boolean =>
    style === 'events' || (style === 'bars' && Boolean(numbered));
  if (lane.style === 'events') return PLOT_HEIGHTS.events;
  if (isStrip(lane) && lanes.length > 1) return PLOT_HEIGHTS.entries;
  if (lanes.filter((other) => !isStrip(other)).length < 2) return PLOT_HEIGHTS.alone;
  return lanes.length > 2 && lane.points.length < 3 ? PLOT_HEIGHTS.sparse : PLOT_HEIGHTS.stacked;
}

/** The last lane has the time axis. In a tall stack of full lanes, so has every second one above it. */
const isDated = (fromEnd: number, { span }: TimeAxis): boolean =>
  fromEnd === 0 || (fromEnd % 2 === 0 && span > DAY_MINUTES);

// A point keeps its place in the lane's list only until the next change, so it is known by this.
const idOf = ({ rowKey, minute }: Point): string => `${rowKey}/${minute}`;

interface LaneProps {
  lane: Lane;
  axis: TimeAxis;
  marks: readonly Mark[];
  width: number;
  plotHeight: number;
  dated: boolean;
  namesMarks: boolean;
  titled: boolean;
  /** Until then its place is kept empty. */
  drawn: boolean;
}

const TappableLane = memo(function TappableLane({
  lane,
  axis,
  marks,
  titled,
  drawn,
  ...frame
}: LaneProps): ReactElement {
  const scale = Math.min(useTextScale(), MOST_LABEL_SCALE);
  const { width, plotHeight, dated, namesMarks } = frame;
  const layout = useMemo(
    () =>
      laneLayout(lane, axis, {
        width,
        dated,
        namesMarks,
        plotHeight: plotHeight * scale,
        fontSize: TEXT_SIZES.caption[0] * scale,
      }),
    [lane, axis, width, dated, namesMarks, plotHeight, scale],
  );
  const [pick, setPick] = useState<{ id: string; firstDay?: string; span: number }>();
  const { points } = lane;
  const samePeriod = pick?.firstDay === axis.firstDay && pick?.span === axis.span;
  const index = samePeriod ? points.findIndex((point) => idOf(point) === pick?.id) : -1;
  const picked = points[index];

  function pickAt(at: number): void {
    const point = points.at(at % points.length);
    setPick(point && { id: idOf(point), ...axis });
  }

  function pickNearest({ nativeEvent }: GestureResponderEvent): void {
    // A browser's click has offsets where a phone's touch has a location. A key has neither.
    const { offsetX, offsetY } = nativeEvent as { offsetX?: number; offsetY?: number };
    const [x, y] = [nativeEvent.locationX ?? offsetX, nativeEvent.locationY ?? offsetY];
    pickAt(x && y ? nearestPoint(lane, layout, { x, y }) : -1);
  }

  return (
    <View>
      {titled && (
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <ThemedText
            role="heading"
            aria-level={3}
            size="detail"
            weight="strong"
            className="shrink"
          >
            {lane.title}
          </ThemedText>
          <ThemedText size="caption" colour="soft" className="shrink">
            {lane.target}
          </ThemedText>
        </View>
      )}
      <View className="min-h-12" style={{ height: layout.height }}>
        {drawn && <LanePicture {...{ lane, axis, marks, layout }} />}
        {picked && (
          <View
            className="absolute rounded-full border-2 border-ink"
            style={{
              width: RING,
              height: RING,
              left: layout.x(picked.minute) - RING / 2,
              top: layout.yOf(picked) - RING / 2,
            }}
          />
        )}
        <Touchable
          aria-label={`Read ${lane.title} point by point`}
          onPress={pickNearest}
          className="absolute inset-0"
        />
      </View>
      {picked && (
        <PickedPoint
          {...{ lane, axis }}
          point={picked}
          onStep={(steps) => pickAt(index + steps)}
          onClose={() => setPick(undefined)}
        />
      )}
    </View>
  );
});

interface Props {
  chart: Chart;
  width: number;
  marks?: readonly Mark[];
  /** Off where the card's own title names the one lane. */
  titled?: boolean;
}

/** A chart's lanes, drawn one in each frame. A tap anywhere in one picks its nearest point. */
export function Lanes({
  chart: { axis, lanes },
  width,
  marks = NO_MARKS,
  titled = true,
}: Props): ReactElement[] {
  const drawnCount = useGradualCount(lanes.length, 1);
  return lanes.map((lane, index) => (
    <TappableLane
      key={lane.key}
      {...{ lane, axis, marks, width, titled }}
      plotHeight={plotHeightOf(lane, lanes)}
      dated={isDated(lanes.length - 1 - index, axis)}
      namesMarks={index === 0 && marks.length > 0}
      drawn={index < drawnCount}
    />
  ));
}
