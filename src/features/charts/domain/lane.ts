import type { Standing } from '@/features/readings/domain/category';
import type { OffScale, SugarTiming } from '@/features/readings/domain/reading';
import type { Scale } from '@/features/readings/domain/scale';
import type { Selection } from '@/features/readings/domain/selection';
import type { Day } from '@/shared/utils/days';

// A chart is a stack of lanes over one time axis. Their values are in the unit that is shown.

/** Minutes are on the wall clock, counted from the start of the axis. */
export interface TimeAxis {
  /** Unset, all days are laid over the same 24 hours. */
  firstDay?: Day;
  span: number;
  /** The hours, day or weeks by which readings are averaged. */
  stretch: number;
}

export interface LinePoint {
  minute: number;
  value: number;
}

/** One reading, or all those of one stretch of the axis. */
export interface Point {
  minute: number;
  /** The reading or the average. Unset where there is only HI or LO. */
  value?: number;
  /** A stretch's lowest and highest. */
  low?: number;
  high?: number;
  offScale?: readonly OffScale[];
  standing?: Standing;
  /** Has a note or a tag. */
  noted?: boolean;
  /** Set for one reading. */
  rowKey?: number;
  timing?: SugarTiming;
  /** Set for a stretch: how many readings it has, or for a bar how many days. */
  count?: number;
  /** In place of a value: a short name for the picture, and the whole of it in words. */
  event?: { label: string; words: string };
}

/** A missing end is open. Without `from` and `to` it spans the lane. */
export interface Band {
  low?: number;
  high?: number;
  from?: number;
  to?: number;
}

export interface Lane {
  key: string;
  title: string;
  /** The band in words. */
  target?: string;
  /** `events` have a time and no value. */
  style: 'dots' | 'ranges' | 'bars' | 'events';
  scale?: Scale;
  bands: Band[];
  /** In time order. */
  points: Point[];
  /** Its pieces, which gaps keep apart. */
  line: LinePoint[][];
  /** Writes each point's number beside it, as far as there is room. */
  numbered?: boolean;
  /** The readings that the lane is drawn from. */
  selection?: Selection;
}

/** A dated line across every lane. */
export interface Mark {
  minute: number;
  label: string;
}

export interface Chart {
  axis: TimeAxis;
  lanes: Lane[];
}
