import { offsetOf, toZonedTime, type ZonedTime } from '@/shared/utils/days';

import type { Assessable } from './assess';
import { isFilled, numbersOf, timeOf, type DraftPart, type ReadingDraft } from './draft';
import { checkTypedNumber, noteProblem, timeProblem, type NumberFault } from './entryChecks';
import { KINDS } from './kinds';
import {
  MAX_KIND_LENGTH,
  timingFor,
  type NumberKey,
  type ReadingEntry,
  type ReadingValues,
} from './reading';
import { formatStored, type Units } from './scale';
import { tagsProblem, tidyTags } from './tags';
import { typedInOf } from './wording';

export type DraftFaults = Partial<
  Record<NumberKey | 'insulinKind' | 'takenAt' | 'note' | 'tags', NumberFault>
>;

const settled = (problem?: string): NumberFault | undefined =>
  problem === undefined ? undefined : { problem, settled: true };

export const hasFault = (faults: DraftFaults): boolean => Object.values(faults).some(Boolean);

/** A part's values. A number that still reads as it did in `stored` keeps its exact stored value. */
export function readValues(
  part: DraftPart,
  units: Units,
  stored?: ReadingEntry,
): { values: ReadingValues; faults: DraftFaults } {
  const { fields, extras = [], conflict, entryConflict } = KINDS[part.type];
  if (part.offScale && extras.includes('offScale'))
    return { values: { offScale: part.offScale }, faults: {} };

  const values: ReadingValues = {};
  const faults: DraftFaults = {};
  for (const field of fields) {
    const typed = part.numbers[field.key]?.trim() ?? '';
    if (typed === '' && field.optional) continue;
    const before = stored?.values[field.key];
    const untouched = before !== undefined && typed === formatStored(before, field.scale(units));
    const result = untouched ? { stored: before } : checkTypedNumber(field, typed, units);
    if ('stored' in result) values[field.key] = result.stored;
    else faults[field.key] = result;
  }
  const retyped = fields.some(({ key }) => values[key] !== stored?.values[key]);
  const clash = conflict?.(values) ?? (retyped ? entryConflict?.(values) : undefined);
  if (clash) faults[clash.key] = { problem: clash.message };

  if (extras.includes('kind')) values.kind = part.insulinKind.trim();
  if ((values.kind?.length ?? 0) > MAX_KIND_LENGTH)
    faults.insulinKind = settled(
      `The kind of insulin can have at most ${MAX_KIND_LENGTH} characters`,
    );
  if (extras.includes('foodIds')) values.foodIds = part.foodIds;
  const typedIn = typedInOf(part.type, units);
  return { values: typedIn ? { ...values, typedIn } : values, faults };
}

/** A part as far as its numbers can be read. Once `complete`, it has a category. */
export function typedReading(
  part: DraftPart,
  draft: ReadingDraft,
  stored?: ReadingEntry,
): Assessable & { complete: boolean } {
  const { values, faults } = readValues(part, draft.units, stored);
  const { fields } = KINDS[part.type];
  const complete =
    (values.offScale ?? values[fields[0].key]) !== undefined &&
    fields.every(({ key, optional }) => optional || !faults[key]);
  return { type: part.type, values, ...timingFor(part.type, draft), complete };
}

/** Valid numbers are shown in the new unit. Any others were typed for it, and stay as they are. */
export function inUnits(
  draft: ReadingDraft,
  units: Units,
  stored?: ReadingEntry,
): Pick<ReadingDraft, 'units' | 'numbers'> {
  const { values, complete } = typedReading(draft, draft, stored);
  return {
    units,
    numbers: { ...draft.numbers, ...(complete && numbersOf(draft.type, values, units)) },
  };
}

export interface CheckedDraft {
  /** What Save stores, with the form's main reading last. It is empty while there is any fault. */
  entries: ReadingEntry[];
  /** Of the main reading, and of what all share. */
  faults: DraftFaults;
  /** Of each of `others`. */
  otherFaults: DraftFaults[];
}

const millisecondsLater = (time: ZonedTime, count: number): ZonedTime =>
  count === 0 ? time : toZonedTime(Date.parse(time) + count, offsetOf(time));

/** Applies the entry rules. When `stored` is being edited, they apply only to what changed. */
export function checkDraft(draft: ReadingDraft, now: number, stored?: ReadingEntry): CheckedDraft {
  const filled = [...draft.others, draft].filter(isFilled);
  const parts = filled.length > 0 ? filled : [draft];
  const read = new Map(parts.map((part) => [part, readValues(part, draft.units, stored)]));
  const takenAt = timeOf(draft, now);
  const note = draft.note.trim();
  const tags = tidyTags([...draft.tags, draft.typedTag]);

  const otherFaults = draft.others.map((part) => read.get(part)?.faults ?? {});
  const faults: DraftFaults = {
    ...read.get(draft)?.faults,
    takenAt: settled(takenAt === stored?.takenAt ? undefined : timeProblem(takenAt, now)),
    note: settled(note === stored?.note ? undefined : noteProblem(note)),
    tags: settled(tagsProblem(tags)),
  };
  if (draft.type === 'meal' && !isFilled(draft) && !note)
    faults.carbsG = { problem: 'Pick a food, enter the carbs or write a note' };
  if ([faults, ...otherFaults].some(hasFault)) return { entries: [], faults, otherFaults };

  const entries = [...read].map(([{ type }, { values }], place) => ({
    type,
    // A millisecond apart, a sitting's readings keep their order on every phone and in every file.
    takenAt: millisecondsLater(takenAt, draft.type === 'bp' ? place : 0),
    values,
    ...timingFor(type, draft),
    note: (place === parts.length - 1 && note) || undefined,
    tags,
    ...(type === 'glucose' && draft.offer?.hasFoods && { foodsOffered: true as const }),
  }));
  return { entries, faults, otherFaults };
}

/** Until Save has been tried, a number that may only be unfinished is not called wrong. */
export const faultsToShow = (faults: DraftFaults, triedToSave: boolean): DraftFaults =>
  Object.fromEntries(
    Object.entries(faults).filter(([, fault]) => fault && (triedToSave || fault.settled)),
  );
