import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { sameData } from '@/shared/utils/canonicalJson';
import { MINUTE_MS } from '@/shared/utils/days';
import { createSignal } from '@/shared/utils/signal';

import type { ReminderScheduler } from '../application/reminderScheduler';
import { overlap, type Reminder, type ReminderResponse } from '../domain/reminder';

/** The reminders that came due while the app was open, and are still unanswered. */
export const useRinging = create<{ ringing: Reminder[] }>(() => ({ ringing: [] }));

export const pageResponse = createSignal<ReminderResponse>();

/** What has become of each reminder that has rung, by id. It outlasts a reload. */
const fates = create<{ byId: Record<string, 'showing' | 'closed'> }>()(
  persist(() => ({ byId: {} }), {
    name: 'pageReminders',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

let plan: readonly Reminder[] | undefined;
let ringsAfter = Infinity;

function ringWhatIsDue(): void {
  if (!plan) return;
  const now = Date.now();
  const known = fates.getState().byId;
  const rung = plan.filter(
    ({ id, at, until }) => at <= now && now < until && (at > ringsAfter || id in known),
  );
  const byId = Object.fromEntries(rung.map(({ id }) => [id, known[id] ?? 'showing'] as const));
  if (!sameData(byId, known)) fates.setState({ byId });
  // A second ring takes the place of the first.
  const ringing = rung.filter(
    ({ id, at, subject }) =>
      byId[id] === 'showing' &&
      !rung.some((later) => later.at > at && overlap(later.subject, subject)),
  );
  if (!sameData(ringing, useRinging.getState().ringing)) useRinging.setState({ ringing });
}

/** A browser cannot schedule notifications, so the open page shows them itself. */
export const pageScheduler: ReminderScheduler = {
  // An open page plans again each hour.
  capacity: { slots: Infinity, days: 2, doseDays: 2 },
  needsOpenPage: true,
  start() {
    // One that came due while the page was loading or reloading still rings.
    ringsAfter = Date.now() - MINUTE_MS;
    // One long timer would ring late after the computer has slept.
    setInterval(ringWhatIsDue, 1000);
  },
  access: async () => 'allowed',
  requestAccess: async () => undefined,
  openSettings: async () => undefined,
  async replanAll(next) {
    if (!plan) await fates.persist.rehydrate();
    plan = next;
    ringWhatIsDue();
  },
  async dismiss(id) {
    fates.setState(({ byId }) => ({ byId: { ...byId, [id]: 'closed' } }));
    ringWhatIsDue();
  },
  onResponse: pageResponse.listen,
};
