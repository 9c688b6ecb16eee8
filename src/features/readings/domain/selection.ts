import type { ReadingFilter } from './filter';

/** The readings behind a point or a cell: a filter, and the few things that a filter cannot say. */
export interface Selection {
  filter: ReadingFilter;
  /** The values that each of these may have. Null stands for none. */
  only?: Partial<Record<'rowKey' | 'hour' | 'meal' | 'hoursAfter', (string | number | null)[]>>;
}
