import { useEffect, type ReactElement } from 'react';

import { healthBridge } from '@/features/health/application/healthBridge';
import { keepHealthLinked } from '@/features/health/application/importAndSend';
import { keepHealingMedicines } from '@/features/medicines/application/healDates';
import { clearLeftovers } from '@/features/profiles/application/clearLeftovers';
import { PinRequestHost } from '@/features/profiles/ui/components/PinRequestHost';
import { keepDigests } from '@/features/readings/application/keepDigests';
import { keepPlanning } from '@/features/reminders/application/keepPlanning';
import { PageReminders } from '@/features/reminders/ui/components/PageReminders';
import { announceTimers } from '@/features/routine/ui/announceTimers';
import { syncAutomatically } from '@/features/sync/application/syncAutomatically';
import { SYNC_CONFIGURED } from '@/features/sync/infrastructure/settings';
import type { Db } from '@/shared/db/tables';
import { useDb } from '@/shared/hooks/useDb';
import { showFailure } from '@/shared/ui/snackbar';
import { stopAll } from '@/shared/utils/stopAll';

import { respondToReminders } from './respondToReminders';

function startServices(db: Db): () => void {
  const health = healthBridge.get();
  return stopAll(
    respondToReminders(db),
    keepHealingMedicines(db, showFailure),
    keepPlanning(db),
    keepDigests(db),
    announceTimers(db),
    clearLeftovers(db, showFailure),
    SYNC_CONFIGURED ? syncAutomatically(db) : undefined,
    health ? keepHealthLinked(db, health) : undefined,
  );
}

/** What works behind the screens or shows over them, whether or not a profile is open. */
export function Services(): ReactElement {
  const db = useDb();
  useEffect(() => startServices(db), [db]);
  return (
    <>
      <PinRequestHost />
      <PageReminders />
    </>
  );
}
