import { useEffect, useMemo, useState } from 'react';

import type { Entry } from '../domain/entries';

// More than fill a phone's screen.
const FIRST_ROWS = 14;

/**
 * Counts drawn frames up to `total`. Unlike `useGradualCount` it starts no transition, since
 * FlashList crashes after a render that React throws away.
 */
export function useFrames(total: number): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (count >= total) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    // The frame's callback runs before the drawing, and the timer after it.
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setCount(count + 1))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [count, total]);
  return count;
}

/** FlashList draws a whole screenful in one go, so as History opens it is given a few rows a frame. */
export function useFirstRows(all: Entry[] | undefined): { entries?: Entry[]; complete: boolean } {
  const wanted = Math.min(all?.length ?? 0, FIRST_ROWS);
  const rows = 2 * (useFrames(Math.ceil(wanted / 2) - 1) + 1);
  const complete = rows >= wanted;
  const entries = useMemo(() => (complete ? all : all?.slice(0, rows)), [all, complete, rows]);
  return { entries, complete };
}
