import { useEffect, useState, type ReactNode } from 'react';

import { whenReady } from '@/features/records/infrastructure/connect';
import { logbook } from '@/features/records/infrastructure/logbook';
import { forgetFailedOpening } from '@/shared/db/openFile';
import { DbContext } from '@/shared/hooks/useDb';

import { FailurePage } from './FailurePage';

/** Its children start at once, and their queries wait for the file. */
export function DatabaseGate({ children }: { children: ReactNode }): ReactNode {
  const [failure, setFailure] = useState<{ error: unknown }>();
  useEffect(() => {
    if (!failure) whenReady(logbook).catch((error: unknown) => setFailure({ error }));
  }, [failure]);

  if (!failure) return <DbContext value={logbook}>{children}</DbContext>;
  return (
    <FailurePage
      title="The logbook could not be opened"
      error={failure.error}
      onRetry={() => {
        forgetFailedOpening();
        setFailure(undefined);
      }}
    />
  );
}
