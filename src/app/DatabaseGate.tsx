import { useEffect, useState, type ReactNode } from 'react';

import { lockAgain } from '@/features/profiles/application/access';
import { whenReady } from '@/features/records/infrastructure/connect';
import { logbook } from '@/features/records/infrastructure/logbook';
import { damageFound } from '@/shared/db/dialect';
import { forgetFailedOpening } from '@/shared/db/openFile';
import { queryClient } from '@/shared/hooks/queryClient';
import { DbContext } from '@/shared/hooks/useDb';
import { withdrawQuestion } from '@/shared/ui/confirm';
import { isDamage } from '@/shared/utils/errors';

import { DamagePage } from './DamagePage';
import { FailurePage } from './FailurePage';

/** Its children start at once, and their queries wait for the file. Any of them may find damage. */
export function DatabaseGate({ children }: { children: ReactNode }): ReactNode {
  const [failure, setFailure] = useState<{ error: unknown }>();
  useEffect(() => {
    if (failure) return;
    const fail = (error: unknown): void => {
      // The gate that would lock a profile after a minute away goes with the children.
      lockAgain();
      withdrawQuestion();
      setFailure({ error });
    };
    whenReady(logbook).catch(fail);
    return damageFound.listen(fail);
  }, [failure]);

  if (!failure) return <DbContext value={logbook}>{children}</DbContext>;

  const startAgain = (): void => {
    queryClient.clear();
    setFailure(undefined);
  };
  const retry = (): void => {
    forgetFailedOpening();
    startAgain();
  };
  if (isDamage(failure.error)) return <DamagePage onRescued={startAgain} onRetry={retry} />;
  return (
    <FailurePage title="The logbook could not be opened" error={failure.error} onRetry={retry} />
  );
}
