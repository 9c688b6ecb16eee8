import { STORED_UNITS } from '@/features/export/domain/csvWords';
import { KINDS } from '@/features/readings/domain/kinds';
import type { Reading, ReadingEntry } from '@/features/readings/domain/reading';
import { formatStored } from '@/features/readings/domain/scale';
import { derivedId } from '@/shared/records/derivedId';
import { clockOf, dayOf, MINUTE_MS, minuteOfDay } from '@/shared/utils/days';

import type { Found } from './outcome';
import { remembering } from './words/phrases';

export type Identified = Found & { id: string };

/** The main number as it is shown, so that the other unit, or a missing pulse, changes nothing. */
function valueOf({ type, values }: ReadingEntry): string {
  const {
    fields: [main],
    pairedWith,
  } = KINDS[type];
  const amount = values[main.key];
  const shown =
    amount === undefined ? values.offScale : formatStored(amount, main.scale(STORED_UNITS));
  return `${type} ${shown} ${pairedWith ? values[pairedWith] : ''}`;
}

/** Six hex digits of FNV-1a, which differ with the multiplier. */
function checksum(text: string, multiplier: number): string {
  let sum = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) sum = Math.imul(sum ^ text.charCodeAt(at), multiplier);
  return (sum >>> 8).toString(16).padStart(6, '0');
}

/**
 * Gives each reading an id that follows from what the file says, so that it is known again after it
 * was edited or deleted. The ids are stored: their recipe must not change.
 */
export function identifier(profileId: string): (found: Found) => Identified {
  // A derived id for every row would take seconds on a phone, so the rows of a day share its start.
  const startOf = remembering((day) => derivedId(profileId, 'import', day).slice(0, -12));
  const counts = new Map<string, number>();
  return ({ line, entry, usualClock }) => {
    const key = `${usualClock ?? clockOf(entry.takenAt)} ${valueOf(entry)}`;
    const idOf = (text: string): string =>
      startOf(dayOf(entry.takenAt)) + checksum(text, 0x01000193) + checksum(text, 0x5bd1e995);
    const id = idOf(key);
    const earlier = counts.get(id) ?? 0;
    counts.set(id, earlier + 1);
    return { line, entry, usualClock, id: earlier > 0 ? idOf(`${earlier} ${key}`) : id };
  };
}

/** Imports of files with the same headings share the start of their `sourceId`. */
export const layoutOfImport = (sourceId: string = ''): string => sourceId.split('/')[0] ?? '';

/** Readings with the same key go together, if the rule's test allows. An empty key pairs nothing. */
type Rule = [
  keyOf: (one: ReadingEntry) => string,
  test?: (found: Found, logged: Reading) => unknown,
];

const onDay = (one: ReadingEntry): string => `${dayOf(one.takenAt)} ${valueOf(one)}`;
const isVague = ({ context }: ReadingEntry): boolean => !context || context === 'random';

/** Ways to be the same reading, the surest first. */
const SAME: Rule[] = [
  // The minute on the clock, or in UTC: a flight since the last import changes nothing.
  [(one) => `${one.takenAt.slice(0, 16)} ${valueOf(one)}`],
  [(one) => `${Math.floor(Date.parse(one.takenAt) / MINUTE_MS)} ${valueOf(one)}`],
  // A row without a time, which was typed into the app as well.
  [onDay, ({ usualClock, entry }, logged) => usualClock && entry.context === logged.context],
  [onDay, ({ usualClock, entry }, logged) => usualClock && (isVague(entry) || isVague(logged))],
  [({ type, takenAt }) => (KINDS[type].perDay === 'single' ? `${type} ${dayOf(takenAt)}` : '')],
];
const TWELVE_HOURS_OFF: Rule = [
  (one) => `${onDay(one)} ${minuteOfDay(clockOf(one.takenAt)) % 720}`,
];
/** A correction changes the time, the value or the date, and leaves the other two. */
const CORRECTED: Rule[] = [
  TWELVE_HOURS_OFF,
  [({ type, takenAt }) => `${type} ${takenAt.slice(0, 16)}`],
  [onDay],
  [(one) => `${clockOf(one.takenAt)} ${valueOf(one)}`],
];

export type Pair = [found: Identified, logged: Reading];

/** Pairs readings off one to one, and takes each pair out of the two sets. */
function pairOff(found: Set<Identified>, logged: Set<Reading>, [keyOf, test]: Rule): Pair[] {
  if (found.size === 0 || logged.size === 0) return [];
  const waiting = new Map<string, Reading[]>();
  for (const one of logged) {
    const key = keyOf(one);
    if (key && !waiting.get(key)?.push(one)) waiting.set(key, [one]);
  }
  return [...found].flatMap((one): Pair[] => {
    const twin = waiting
      .get(keyOf(one.entry))
      ?.find((old) => logged.has(old) && (!test || test(one, old)));
    return twin && found.delete(one) && logged.delete(twin) ? [[one, twin]] : [];
  });
}

/** Sorts out the file's readings that the logbook lacks, and those that correct an earlier import. */
export function compare(
  all: Identified[],
  byId: Map<string, Reading>,
): { fresh: Identified[]; corrected: Pair[] } {
  const known = all.flatMap(({ id }) => byId.get(id) ?? []);
  const found = new Set(all.filter(({ id }) => !byId.has(id)));
  const logged = new Set(byId.values());
  for (const one of known) logged.delete(one);
  const same = SAME.flatMap((rule) => pairOff(found, logged, rule));

  // Earlier imports were of this very sheet when over a third of them is still in the file.
  const gone = [...logged].filter(({ source }) => source === 'import');
  const shifted = pairOff(new Set(found), new Set(gone), TWELVE_HOURS_OFF);
  const balance: Record<string, number> = {};
  const weigh = ({ sourceId }: Reading, weight: number): number =>
    (balance[layoutOfImport(sourceId)] = (balance[layoutOfImport(sourceId)] ?? 0) + weight);
  for (const one of [...known, ...[...same, ...shifted].map(([, old]) => old)]) weigh(one, 2);
  for (const one of gone) weigh(one, -1);
  const ofThisSheet = new Set(gone.filter((one) => weigh(one, 0) > 0));
  const corrected = CORRECTED.flatMap((rule) => pairOff(found, ofThisSheet, rule));
  return { fresh: [...found], corrected };
}
