import { clockChanged } from '@/shared/clock/clock';
import { committed } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';
import { onForeground } from '@/shared/utils/appState';
import { HOUR_MS } from '@/shared/utils/days';
import { stopAll } from '@/shared/utils/stopAll';

import { replanReminders } from './replanReminders';
import { secondRingChosen } from './secondRing';

/** Plans now, and again whenever the plan may be out of date. Returns the function that stops. */
export function keepPlanning(db: Db): () => void {
  const replan = (): void => void replanReminders(db);
  const stopCommits = committed.listen((kinds) => {
    // Every kind of record has a say: a reading can tick off a measurement.
    if (kinds.size > 0) replan();
  });
  // A page can stay open for longer than the plan lasts.
  const timer = setInterval(replan, HOUR_MS);
  replan();
  return stopAll(
    stopCommits,
    secondRingChosen.listen(replan),
    clockChanged.listen(replan),
    onForeground(replan),
    () => clearInterval(timer),
  );
}
