import { useRef, useState } from 'react';

import { explainError } from '@/shared/utils/errors';

export interface Action<Input extends unknown[]> {
  run: (...input: Input) => Promise<void>;
  busy: boolean;
  /** Why the last run failed, in words for the screen. */
  problem: string | undefined;
}

/** Runs one piece of work at a time, so a double tap counts once, and keeps its failure. */
export function useAction<Input extends unknown[]>(
  work: (...input: Input) => Promise<unknown>,
): Action<Input> {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function run(...input: Input): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setProblem(undefined);
    try {
      await work(...input);
    } catch (error) {
      setProblem(explainError(error));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return { run, busy, problem };
}
