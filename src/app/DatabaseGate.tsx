import { useEffect, useState, type ReactNode } from 'react';

import { openLogbook } from '@/shared/db/openLogbook';
import type { Db } from '@/shared/db/tables';
import { DbContext } from '@/shared/hooks/useDb';

import { FailurePage } from './FailurePage';

export function DatabaseGate({ children }: { children: ReactNode }): ReactNode {
  const [outcome, setOutcome] = useState<{ db: Db } | { error: unknown }>();
  const waiting = outcome === undefined;
  useEffect(() => {
    if (!waiting) return;
    openLogbook().then(
      (db) => setOutcome({ db }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [waiting]);

  if (waiting) return null;
  if ('error' in outcome) {
    return (
      <FailurePage
        title="The logbook could not be opened"
        error={outcome.error}
        onRetry={() => setOutcome(undefined)}
      />
    );
  }
  return <DbContext value={outcome.db}>{children}</DbContext>;
}
