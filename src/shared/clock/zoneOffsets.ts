import { currentClock } from './clock';
import { DAY_MINUTES, MINUTE_MS } from './durations';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

// Intl is a call into the system on a phone, so it is asked once for each stretch of this length.
// No zone has changed its offset twice in under six days.
const STRETCH_MINUTES = 6 * DAY_MINUTES;

/** From minutes since 1970 to minutes east of UTC. */
type OffsetLookup = (minute: number) => number;

interface Stretch {
  before: number;
  after: number;
  /** The first minute that has the offset `after`. */
  changesAt: number;
}

function wallClockFormat(timeZone: string | undefined): Intl.DateTimeFormat {
  const fields = {
    weekday: 'short',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  } as const;
  try {
    return new Intl.DateTimeFormat('en-US', { ...fields, ...(timeZone && { timeZone }) });
  } catch {
    // Intl refuses some names that a system gives its own zone, such as Android's "GMT+05:30".
    return new Intl.DateTimeFormat('en-US', fields);
  }
}

/** Reads "Wed 14:30". An iPhone's own setting can make that "Wed 2:30 PM", whatever was asked for. */
function minuteOfWeek(text: string): number {
  const [hour = NaN, minute = NaN] = text.match(/\d+/g)?.map(Number) ?? [];
  const hours = /[ap]m/i.test(text) ? (hour % 12) + (/pm/i.test(text) ? 12 : 0) : hour % 24;
  return WEEKDAYS.findIndex((name) => text.includes(name)) * DAY_MINUTES + hours * 60 + minute;
}

// Hermes offers no offset by name on both platforms, and its `formatToParts` guesses on iOS.
function askIntl(timeZone: string | undefined): OffsetLookup {
  const format = wallClockFormat(timeZone);
  const week = 7 * DAY_MINUTES;
  return (minute) => {
    const utc = new Date(minute * MINUTE_MS);
    const inUtc = utc.getUTCDay() * DAY_MINUTES + utc.getUTCHours() * 60 + utc.getUTCMinutes();
    const lead = minuteOfWeek(format.format(utc)) - inUtc;
    return lead - Math.round(lead / week) * week;
  };
}

function measureStretch(ask: OffsetLookup, start: number): Stretch {
  let [from, changesAt] = [start, start + STRETCH_MINUTES];
  const [before, after] = [ask(from), ask(changesAt)];
  while (before !== after && changesAt - from > 1) {
    const middle = Math.floor((from + changesAt) / 2);
    if (ask(middle) === before) from = middle;
    else changesAt = middle;
  }
  return { before, after, changesAt };
}

function remembering(ask: OffsetLookup): OffsetLookup {
  const stretches = new Map<number, Stretch>();
  return (minute) => {
    const index = Math.floor(minute / STRETCH_MINUTES);
    let stretch = stretches.get(index);
    if (!stretch) stretches.set(index, (stretch = measureStretch(ask, index * STRETCH_MINUTES)));
    return minute < stretch.changesAt ? stretch.before : stretch.after;
  };
}

let known: { timeZone?: string; lookUp: OffsetLookup } | undefined;

/**
 * Minutes east of UTC in the phone's zone at an instant. `Date` cannot say: Hermes keeps the zone
 * in which the app started.
 */
export function offsetAt(instant: number): number {
  const { timeZone } = currentClock();
  if (!known || known.timeZone !== timeZone) {
    known = { timeZone, lookUp: remembering(askIntl(timeZone)) };
  }
  return known.lookUp(Math.floor(instant / MINUTE_MS));
}
