import type { Standing } from '@/features/readings/domain/category';
import { formatInUnit } from '@/features/readings/domain/scale';

import type { Band, Lane, Mark, Point, TimeAxis } from './lane';
import type { LaneLayout } from './laneLayout';
import { timeTicks } from './timeAxis';
import { ruledLevels } from './ruledLevels';
import { limitsOf } from './valueAxis';

/** What a shape stands for. The screen and the paper each give it their own colour. */
export type Look = Standing | 'plain' | 'band' | 'range' | 'bar' | 'grid' | 'mark';

/** All the shapes of one look are one SVG path, so a lane costs the same however many it has. */
export interface Shape {
  look: Look;
  path: string;
  /** The width of the pen. Without it the path is filled. */
  pen?: number;
}

export interface Label {
  x: number;
  y: number;
  text: string;
  anchor: 'start' | 'middle' | 'end';
  strong?: boolean;
}

export interface Drawing {
  /** From the back to the front. */
  shapes: Shape[];
  labels: Label[];
}

const circle = (x: number, y: number, r: number): string =>
  `M${x} ${y}m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const arrow = (x: number, y: number, size: number, tip: 1 | -1): string =>
  `M${x} ${y + tip * size}l${size} ${-tip * size * 1.8}h${-2 * size}z`;

export function bandShape(bands: readonly Band[], { x, y, plot, top, bottom }: LaneLayout): Shape {
  const boxes = bands.map(({ low = bottom, high = top, from, to }) => {
    const [left, right] = [
      from === undefined ? plot.left : x(from),
      to === undefined ? plot.right : x(to),
    ];
    return `M${left} ${y(low)}V${y(high)}H${right}V${y(low)}z`;
  });
  return { look: 'band', path: boxes.join('') };
}

interface Wanted extends Label {
  /** Where it may go if its place is taken. */
  otherY?: number;
}

/** Drops each label that would run into an earlier one, and moves the rest in from the edges. */
function withRoom(
  wanted: readonly Wanted[],
  { width, letterWidth, fontSize }: LaneLayout,
): Label[] {
  const kept: { label: Label; left: number; right: number }[] = [];
  for (const { otherY, ...label } of wanted) {
    const length = label.text.length * letterWidth;
    const start = label.x - length * { start: 0, middle: 0.5, end: 1 }[label.anchor];
    const left = Math.max(0, Math.min(start, width - length));
    const right = left + length;
    const beside = kept.filter((other) => left < other.right + 2 && other.left < right + 2);
    const y = [label.y, otherY ?? label.y].find(
      (place) =>
        place > fontSize * 0.7 &&
        beside.every((other) => Math.abs(other.label.y - place) >= fontSize),
    );
    if (y !== undefined)
      kept.push({ label: { ...label, x: label.x + left - start, y }, left, right });
  }
  return kept.map(({ label }) => label);
}

function drawLevels(lane: Lane, layout: LaneLayout): Drawing {
  const { scale } = lane;
  const { plot, y, fontSize } = layout;
  const rule = (level: number): string => `M${plot.left} ${y(level)}H${plot.right}`;
  if (!scale || (lane.numbered && lane.style === 'bars')) {
    const level = scale ? 0 : (layout.top + layout.bottom) / 2;
    return { shapes: [{ look: 'grid', pen: 1, path: rule(level) }], labels: [] };
  }
  const limits = limitsOf(lane);
  const rounds = ruledLevels(layout, limits, scale.decimals).filter(
    (level) => scale.unit !== '%' || level <= 100,
  );
  const label = (level: number): Label => ({
    x: plot.left - fontSize / 2,
    y: y(level) + fontSize / 3,
    text: formatInUnit(level, scale),
    anchor: 'end',
    strong: limits.includes(level),
  });
  return {
    shapes: [{ look: 'grid', pen: fontSize / 12, path: rounds.map(rule).join('') }],
    labels: [...limits.sort((a, b) => b - a), ...rounds].map(label),
  };
}

/** HI, LO and values beyond the axis: an arrow at the edge, and what it stands for. */
function drawBeyond({ points, scale }: Lane, layout: LaneLayout): Drawing {
  const { x, plot, top, bottom, fontSize } = layout;
  const beyond = (point: Point, side: 'above' | 'below'): string | undefined => {
    const word = side === 'above' ? 'HI' : 'LO';
    if (point.offScale?.includes(word)) return word;
    const value = (side === 'above' ? point.high : point.low) ?? point.value;
    const outside = value !== undefined && (side === 'above' ? value > top : value < bottom);
    return outside && scale ? formatInUnit(value, scale) : undefined;
  };
  const sides = (['above', 'below'] as const).map((side) => {
    const edge = side === 'above' ? plot.top : plot.bottom;
    const found = points.flatMap((point) => {
      const text = beyond(point, side);
      return text ? [{ at: x(point.minute), text }] : [];
    });
    const path = found.map(({ at }) => arrow(at, edge, fontSize / 3, side === 'above' ? -1 : 1));
    // A number is written on a side where it would hide no other arrow.
    const labels = found.flatMap(({ at, text }, index): Label[] => {
      const room = text.length * layout.letterWidth + fontSize;
      const y = edge + fontSize / 3;
      if (at - (found[index - 1]?.at ?? plot.left - fontSize) > room)
        return [{ x: at - fontSize / 2, y, text, anchor: 'end' }];
      return (found[index + 1]?.at ?? plot.right) - at > room
        ? [{ x: at + fontSize / 2, y, text, anchor: 'start' }]
        : [];
    });
    return { shape: { look: side, path: path.join('') }, labels };
  });
  return { shapes: sides.map(({ shape }) => shape), labels: sides.flatMap(({ labels }) => labels) };
}

function drawDots(points: readonly Point[], layout: LaneLayout, radius: number): Shape[] {
  const { x, yOf, top, bottom } = layout;
  const onAxis = points.filter(({ value, offScale }) =>
    value === undefined ? !offScale : value >= bottom && value <= top,
  );
  return (['plain', 'within', 'above', 'below'] as const).flatMap((look) => {
    const own = onAxis.filter(({ standing = 'plain' }) => standing === look);
    const circles = (some: Point[], r: number): string =>
      some.map((point) => circle(x(point.minute), yOf(point), r)).join('');
    // A few lows must not get lost among many small dots.
    const size =
      look === 'below' && own.length <= 14 ? Math.max(radius, layout.fontSize / 4.5) : radius;
    const ringed = own.filter(({ noted }) => noted);
    return [
      { look, path: circles(own, size) },
      { look, path: circles(ringed, size * 1.75), pen: size / 3 },
    ];
  });
}

function drawPoints(lane: Lane, axis: TimeAxis, layout: LaneLayout): Shape[] {
  const { points, style, line } = lane;
  const { x, y, plot, fontSize } = layout;
  const unit = Math.min(fontSize, 14) / 12;
  if (style === 'dots' || style === 'events') {
    const radius =
      points.length > 150 ? 1.5 : points.length > 40 ? 2 : points.length > 14 ? 2.75 : 3.5;
    return drawDots(points, layout, radius * unit);
  }
  const room = ((plot.right - plot.left) * axis.stretch) / axis.span;
  if (style === 'bars') {
    const bars = points.map(({ minute, value = 0 }) => `M${x(minute)} ${y(0)}V${y(value)}`);
    return [{ look: 'bar', pen: Math.min(room * 0.7, 22 * unit), path: bars.join('') }];
  }

  const pen = Math.min(room * 0.6, 10 * unit);
  const ranges = points.map(({ minute, low, high }) => {
    if (low === undefined || high === undefined) return '';
    // The round ends lie inside the range, so that a bar reaches no further than its readings.
    const inset = Math.min(pen, y(low) - y(high)) / 2;
    return `M${x(minute)} ${y(low) - inset}V${y(high) + inset}`;
  });
  // An average gets a dot where there is room, or where no line shows it.
  const onLine = new Set(line.flat().map(({ minute }) => minute));
  const dotted = points.filter(
    ({ minute, value }) => value !== undefined && (points.length <= 14 || !onLine.has(minute)),
  );
  return [
    { look: 'range', pen, path: ranges.join('') },
    ...drawDots(dotted, layout, Math.max(2, Math.min(3, pen / 2)) * unit),
  ];
}

/** Each point's number or name goes on the side that the line leaves free, or failing that the other. */
function numberPoints(
  { points, scale, style }: Lane,
  { x, yOf, fontSize, plot, dated }: LaneLayout,
): Wanted[] {
  const labels = points.flatMap((point, index): Wanted[] => {
    const { minute, value, event } = point;
    const text = scale && value !== undefined ? formatInUnit(value, scale) : event?.label;
    if (!text) return [];
    // A short bar's number must clear a taller bar beside it.
    const close =
      style === 'bars'
        ? points.filter((other) => Math.abs(x(other.minute) - x(minute)) < fontSize)
        : [point];
    const y = Math.min(...close.map(yOf));
    const above = y - fontSize * (style === 'bars' ? 0.35 : 0.8);
    const below = y + fontSize * 1.45;
    const neighbours = [points[index - 1], points[index + 1]].flatMap((other) => other ?? []);
    const inDip = neighbours.reduce((sum, other) => sum + y - yOf(other), 0) > fontSize;
    const roomBelow = style !== 'bars' && below < plot.bottom + (dated ? 0 : fontSize * 0.6);
    const [first, second] =
      inDip && roomBelow ? [below, above] : [above, roomBelow ? below : above - fontSize * 1.01];
    return [{ x: x(minute), y: first, otherY: second, text, anchor: 'middle', strong: true }];
  });
  // Where they crowd, the latest are named.
  return labels.reverse();
}

/** Everything in a lane but its bands and its line, which a chart library or a page draws. */
export function drawLane(
  lane: Lane,
  axis: TimeAxis,
  marks: readonly Mark[],
  layout: LaneLayout,
): Drawing {
  const { x, plot, fontSize, letterWidth, dated, namesMarks } = layout;
  const centred = (minute: number, y: number, text: string): Label => ({
    x: x(minute),
    y,
    text,
    anchor: 'middle',
  });
  const levels = drawLevels(lane, layout);
  const beyond = drawBeyond(lane, layout);
  const ticks = dated ? timeTicks(axis, (plot.right - plot.left) / letterWidth) : [];
  const shapes: Shape[] = [
    ...levels.shapes,
    {
      look: 'grid',
      pen: fontSize / 12,
      path: ticks.map(({ minute }) => `M${x(minute)} ${plot.bottom}v${fontSize / 3}`).join(''),
    },
    {
      look: 'mark',
      pen: fontSize / 12,
      path: marks
        .map(({ minute }) => `M${x(minute)} ${plot.top - fontSize / 3}V${plot.bottom}`)
        .join(''),
    },
    ...drawPoints(lane, axis, layout),
    ...beyond.shapes,
  ];
  const labels = [
    ...levels.labels,
    ...ticks.map(({ minute, label }) => centred(minute, plot.bottom + fontSize * 1.45, label)),
    ...(namesMarks ? [...marks].reverse() : []).map(({ minute, label }) =>
      centred(minute, fontSize, label),
    ),
    ...beyond.labels,
    ...(lane.numbered ? numberPoints(lane, layout) : []),
  ];
  return { shapes: shapes.filter(({ path }) => path !== ''), labels: withRoom(labels, layout) };
}
