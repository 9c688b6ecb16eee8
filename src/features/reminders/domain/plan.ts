import { DAY_MS } from '@/shared/utils/days';

import type { Reminder } from './reminder';

export const PLANNED_DAYS = 7;

/** One that has rung stays for a day, so that it can still be answered. */
export const isCurrent = ({ at }: Pick<Reminder, 'at'>, now: number): boolean => at > now - DAY_MS;

const closingNotice = (at: number): Reminder => ({
  id: `notice/${at}`,
  at,
  title: 'Open the app to keep your reminders',
  body: 'A reminder is due now. The next ones are set when you open the app.',
  subject: { kind: 'notice' },
});

/**
 * The reminders that have just rung, then the next seven days, soonest first. At most `limit` lie
 * ahead. A notice takes the place of the first one left out, so that it does not pass in silence.
 */
export function planReminders(wanted: readonly Reminder[], now: number, limit: number): Reminder[] {
  const sorted = wanted.filter((each) => isCurrent(each, now)).sort((a, b) => a.at - b.at);
  const rung = sorted.filter(({ at }) => at <= now);
  const ahead = sorted.slice(rung.length);
  const planned = ahead.filter(({ at }) => at <= now + PLANNED_DAYS * DAY_MS).slice(0, limit - 1);
  const firstLeftOut = ahead[planned.length];
  return [...rung, ...planned, ...(firstLeftOut ? [closingNotice(firstLeftOut.at)] : [])];
}
