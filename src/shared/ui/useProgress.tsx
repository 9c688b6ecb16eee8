import { useState, type ReactNode } from 'react';

import type { OnProgress } from '@/shared/utils/batches';

import { ProgressLine } from './ProgressLine';

interface Progress {
  /** Starts a stage of the work, and gives the function that reports on it. */
  begin: (label: string) => OnProgress;
  line: ReactNode;
}

export function useProgress(): Progress {
  const [stage, setStage] = useState<{ label: string; done: number; total: number }>();
  return {
    begin(label) {
      setStage({ label, done: 0, total: 0 });
      return (done, total) => setStage({ label, done, total });
    },
    line: stage && <ProgressLine {...stage} />,
  };
}
