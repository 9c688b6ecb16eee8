import type { Lane, Point, TimeAxis } from './lane';
import { valueAxis, type ValueAxis } from './valueAxis';

/** The room for one lane, on screen or on paper. */
export interface Frame {
  width: number;
  /** Of the plot alone, without the labels above and below it. */
  plotHeight: number;
  fontSize: number;
  /** Whether the time axis is labelled under this lane. */
  dated: boolean;
  /** Whether the marks are labelled above this lane. */
  namesMarks: boolean;
}

export interface LaneLayout extends Frame, ValueAxis {
  height: number;
  plot: { left: number; right: number; top: number; bottom: number };
  letterWidth: number;
  x(minute: number): number;
  /** A value beyond the axis stays at its edge. */
  y(value: number): number;
  yOf(point: Point): number;
}

const toTenth = (position: number): number => Math.round(position * 10) / 10;

export function laneLayout(lane: Lane, { span }: TimeAxis, frame: Frame): LaneLayout {
  const { width, plotHeight, fontSize, dated, namesMarks } = frame;
  const { bottom, top } = valueAxis(lane);
  const letterWidth = fontSize * 0.62;
  const above =
    fontSize *
    (0.6 + (namesMarks ? 1.1 : 0) + (lane.numbered ? (lane.style === 'bars' ? 1.5 : 0.9) : 0));
  const plot = {
    left: Math.max(4.6, String(Math.floor(top)).length + 1.2) * letterWidth,
    right: width - fontSize / 2,
    top: above,
    bottom: above + plotHeight,
  };
  const y = (value: number): number =>
    toTenth(plot.bottom - plotHeight * Math.min(1, Math.max(0, (value - bottom) / (top - bottom))));
  return {
    ...frame,
    bottom,
    top,
    plot,
    letterWidth,
    height: plot.bottom + fontSize * (dated ? 1.9 : 0.6),
    x: (minute) => toTenth(plot.left + ((plot.right - plot.left) * minute) / span),
    y,
    yOf: ({ value, offScale }) =>
      y(value ?? (offScale ? (offScale.includes('HI') ? top : bottom) : (top + bottom) / 2)),
  };
}

/** The point nearest to a tap, however far away, so that no tap misses. */
export function nearestPoint(
  { points, style }: Lane,
  layout: LaneLayout,
  tap: { x: number; y: number },
): number {
  // A bar or a range is tall, so only its place in time counts.
  const distances = points.map((point) =>
    Math.hypot(layout.x(point.minute) - tap.x, style === 'dots' ? layout.yOf(point) - tap.y : 0),
  );
  return distances.indexOf(Math.min(...distances));
}
