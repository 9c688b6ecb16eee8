import { timersChanged } from '@/features/readings/application/testTimers';
import type { TestTimer } from '@/features/readings/domain/testTimer';
import {
  confirmReminders,
  replanReminders,
} from '@/features/reminders/application/replanReminders';
import type { Db } from '@/shared/db/tables';
import { showFailure, showMessage } from '@/shared/ui/snackbar';
import { nameTimeOf } from '@/shared/utils/dateWords';

async function announce(db: Db, { at }: TestTimer): Promise<void> {
  showMessage(
    (await confirmReminders(db))
      ? `Saved. You will be reminded to test at ${nameTimeOf(at)}.`
      : 'Saved, but the reminder cannot ring, because notifications are off.',
  );
}

/** Plans after each change of a timer, and says whether a new one will ring. Returns its stop. */
export const announceTimers = (db: Db): (() => void) =>
  timersChanged.listen(
    ({ set }) => void (set ? announce(db, set) : replanReminders(db)).catch(showFailure),
  );
