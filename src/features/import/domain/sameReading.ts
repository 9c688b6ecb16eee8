import { KINDS } from '@/features/readings/domain/kinds';
import type { ReadingEntry } from '@/features/readings/domain/reading';
import { canonicalJson } from '@/shared/utils/canonicalJson';
import { dayOf, MINUTE_MS } from '@/shared/utils/days';

/**
 * Two readings are the same when they share a key: the type, the value, and the minute either on
 * the clock or in UTC. So a file saved again without seconds, in the other unit, or imported
 * again after a flight, still adds nothing.
 */
export function sameReadingKeys({ type, takenAt, values }: ReadingEntry): string[] {
  if (KINDS[type].perDay === 'single') return [`${type} ${dayOf(takenAt)}`];
  const value = values.mgdl === undefined ? canonicalJson(values) : Math.round(values.mgdl);
  const minute = Math.floor(Date.parse(takenAt) / MINUTE_MS);
  return [`${type} ${takenAt.slice(0, 16)} ${value}`, `${type} ${minute} ${value}`];
}

/** Returns a test for a row that says nothing which an earlier row of the file has not said. */
export function repeatSpotter(): (entry: ReadingEntry) => boolean {
  const seen = new Set<string>();
  return ({ takenAt, values, context, meal, hoursAfter, note, tags }) => {
    const bare = `${takenAt} ${values.mgdl ?? values.offScale}`;
    const hasMore = context !== undefined || note !== undefined || tags.length > 0;
    const full = hasMore ? JSON.stringify([bare, context, meal, hoursAfter, note, tags]) : bare;
    const repeated = seen.has(full);
    seen.add(bare).add(full);
    return repeated;
  };
}
