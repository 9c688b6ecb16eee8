import { DAY_MS, daysBetween, localDay } from '@/shared/utils/days';

import type { Reminder } from './reminder';

export interface Capacity {
  /** How many reminders can wait at once. */
  slots: number;
  /** How many days after today are planned, if the slots allow it. */
  days: number;
  /** Of the later days, this many go to doses before any goes to measurements. */
  doseDays: number;
}

export interface Plan {
  /** Those that have rung and still stand, then those that lie ahead, soonest first. */
  reminders: Reminder[];
  /** When the notices begin. Unset if everything that will ever be due is planned. */
  endsAt?: number;
  /** Whether doses have taken the slot of a measurement or second ring of the next 24 hours. */
  crowded: boolean;
}

interface Moment {
  now: number;
  /** The end of the last day that is planned. */
  horizon: number;
}

const FIRST_DAYS = 7;
const SECOND_RING_DAYS = 2;
// Far enough for a medicine that is taken once a week or once a fortnight.
const SPARE_SECOND_RING_DAYS = 15;
const DAYS_BETWEEN_NOTICES = 3;
const MOST_NOTICES = 20;
// A mistyped year must not reach the system's calendar.
const FURTHEST_DAYS = 3650;

const LAST_MEASUREMENT = 'This is your last reminder to test. Open the app to get more.';

/** The lower the rank, the sooner it gets a slot. Without a rank it gets none. */
function rankOf({ purpose, at }: Reminder, now: number, doseDays: number): number | undefined {
  const days = (at - now) / DAY_MS;
  switch (purpose) {
    case 'dose':
      return days <= FIRST_DAYS ? 1 : days <= doseDays ? 4 : 5;
    case 'measurement':
      return days <= FIRST_DAYS ? 2 : 5;
    case 'secondRing':
      return days <= SECOND_RING_DAYS ? 3 : days <= SPARE_SECOND_RING_DAYS ? 6 : undefined;
    default:
      return 0;
  }
}

const notice = (id: string, at: number): Omit<Reminder, 'body'> => ({
  id: `notice/${id}`,
  purpose: 'notice',
  at,
  until: at,
  title: 'Open the app to keep your reminders',
  subject: { kind: 'notice' },
});

/**
 * One notice in the place of the first reminder that is left out, then some that repeat for ever.
 * A repeating one cannot be given a start, so its interval must be longer than the plan. The
 * intervals run up to twice that length, where the first one comes round again.
 */
function noticesFrom(first: Reminder, now: number): Reminder[] {
  const today = localDay(now);
  const shortest = daysBetween(today, localDay(first.at)) + 1;
  const step = Math.max(DAYS_BETWEEN_NOTICES, Math.ceil(shortest / MOST_NOTICES));
  const repeating = Array.from({ length: Math.ceil(shortest / step) }, (_, index): Reminder => {
    const everyDays = shortest + index * step;
    const body = 'Your reminders have run out. They start again when you open the app.';
    return { ...notice(`${today}/${everyDays}`, now + everyDays * DAY_MS), everyDays, body };
  });
  const body = 'A reminder is due now. The next ones are set when you open the app.';
  const { at, followsClock } = first;
  return [{ ...notice(String(at), at), followsClock, body }, ...repeating];
}

const profileOf = ({ subject }: Reminder): string | undefined =>
  subject.kind === 'notice' ? undefined : subject.profileId;

const isMeasurement = ({ purpose }: Reminder): boolean => purpose === 'measurement';

/** Measurements can run out before the doses do, so each person's last one says that it is. */
function withLastWords(planned: Reminder[], leftOut: readonly Reminder[]): Reminder[] {
  const lasts = [...new Set(leftOut.filter(isMeasurement).map(profileOf))].map((profileId) =>
    planned.findLast((each) => isMeasurement(each) && profileOf(each) === profileId),
  );
  return planned.map((each) =>
    lasts.includes(each) ? { ...each, body: `${each.body} ${LAST_MEASUREMENT}` } : each,
  );
}

function planWith(chosen: ReadonlySet<Reminder>, ahead: readonly Reminder[], now: number): Plan {
  const planned = ahead.filter((each) => chosen.has(each));
  const leftOut = ahead.filter((each) => !chosen.has(each));
  const lastAt = planned.at(-1)?.at ?? now;
  const silent = leftOut.filter(({ purpose, at }) => purpose !== 'secondRing' && at >= lastAt);
  // The notices wait for a dose that is soon due, since the last measurement gives its own warning.
  const soon = (silent[0]?.at ?? now) + DAY_MS;
  const first = silent.find(({ purpose, at }) => purpose === 'dose' && at <= soon) ?? silent[0];
  return {
    reminders: [...withLastWords(planned, leftOut), ...(first ? noticesFrom(first, now) : [])],
    endsAt: first?.at,
    crowded: leftOut.some(({ at }) => at <= now + DAY_MS),
  };
}

/**
 * Gives the slots to timers, to 7 days of doses, to 7 days of measurements, to the second rings of
 * 48 hours and then to later days, and keeps as many as the notices need.
 */
export function planReminders(
  wanted: readonly Reminder[],
  { now, horizon }: Moment,
  { slots, doseDays }: Capacity,
): Plan {
  const sorted = wanted
    .filter(({ at, until }) => until > now && at < now + FURTHEST_DAYS * DAY_MS)
    .sort((a, b) => a.at - b.at);
  const rung = sorted.filter(({ at }) => at <= now);
  const ahead = sorted.slice(rung.length);
  const queue = ahead
    .flatMap((reminder) => {
      const rank = reminder.at < horizon ? rankOf(reminder, now, doseDays) : undefined;
      return rank === undefined ? [] : { reminder, rank };
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ reminder }) => reminder);

  for (let count = Math.min(queue.length, slots); ; count -= 1) {
    const plan = planWith(new Set(queue.slice(0, count)), ahead, now);
    if (plan.reminders.length <= slots || count === 0) {
      return { ...plan, reminders: [...rung, ...plan.reminders] };
    }
  }
}
