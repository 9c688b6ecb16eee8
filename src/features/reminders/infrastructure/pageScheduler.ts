import { create } from 'zustand';

import { sameData } from '@/shared/utils/canonicalJson';
import { MINUTE_MS } from '@/shared/utils/days';
import { createSignal } from '@/shared/utils/signal';

import type { ReminderScheduler } from '../application/reminderScheduler';
import type { Reminder, ReminderResponse } from '../domain/reminder';

/** The reminders that came due while this page was open, and are still unanswered. */
export const useRinging = create<{ ringing: Reminder[] }>(() => ({ ringing: [] }));

export const pageResponse = createSignal<ReminderResponse>();

let plan: readonly Reminder[] = [];
let ringsAfter = Infinity;
const closed = new Set<string>();

function ringWhatIsDue(): void {
  const now = Date.now();
  const ringing = plan.filter(({ id, at }) => at > ringsAfter && at <= now && !closed.has(id));
  if (!sameData(ringing, useRinging.getState().ringing)) useRinging.setState({ ringing });
}

/** A browser cannot schedule notifications, so the open page shows them itself. */
export const pageScheduler: ReminderScheduler = {
  limit: Infinity,
  needsOpenPage: true,
  access: async () => 'allowed',
  requestAccess: async () => undefined,
  openSettings: async () => undefined,
  async replanAll(next) {
    plan = next;
    ringWhatIsDue();
  },
  async cancel(id) {
    closed.add(id);
    ringWhatIsDue();
  },
  showWhileOpen() {
    // One that came due while the page was loading or reloading still rings.
    ringsAfter = Date.now() - MINUTE_MS;
    // One long timer would ring late after the computer has slept.
    setInterval(ringWhatIsDue, 1000);
  },
  onResponse: pageResponse.listen,
};
