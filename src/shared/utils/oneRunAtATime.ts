import { Mutex } from 'async-mutex';

/** For work that catches up with the present: runs never overlap, and calls during one share the next. */
export function oneRunAtATime<Input>(
  work: (input: Input) => Promise<void>,
): (input: Input) => Promise<void> {
  const mutex = new Mutex();
  const waiting = new Map<Input, Promise<void>>();
  return (input) => {
    const next =
      waiting.get(input) ??
      mutex.runExclusive(() => {
        waiting.delete(input);
        return work(input);
      });
    waiting.set(input, next);
    return next;
  };
}
