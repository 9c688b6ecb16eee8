import { changedFields, sameData } from '@/shared/utils/canonicalJson';
import { toZonedTime, type ZonedTime } from '@/shared/utils/days';

import { checkTypedNumber, noteProblem, timeProblem, type NumberFault } from './entryChecks';
import { KINDS } from './kinds';
import {
  MAX_KIND_LENGTH,
  timingFor,
  type NumberKey,
  type OffScale,
  type ReadingEntry,
  type ReadingType,
  type ReadingValues,
  type SugarTiming,
} from './reading';
import { formatStored, type Units } from './scale';
import { hasTag, tagsProblem, tidyTags } from './tags';
import { unitsOf } from './wording';

/** A reading as it stands in the form. */
export interface ReadingDraft extends SugarTiming {
  type: ReadingType;
  units: Units;
  numbers: Partial<Record<NumberKey, string>>;
  offScale?: OffScale;
  insulinKind: string;
  foodIds: string[];
  /** Unset means the moment of saving. */
  takenAt?: ZonedTime;
  note: string;
  tags: string[];
  /** Typed but not yet confirmed; it is saved all the same. */
  typedTag: string;
}

export type DraftFaults = Partial<
  Record<NumberKey, NumberFault> & Record<'takenAt' | 'note' | 'tags' | 'insulinKind', NumberFault>
>;

/** What a draft holds for its own type only. */
export const NO_VALUE: Pick<ReadingDraft, 'numbers' | 'offScale' | 'insulinKind' | 'foodIds'> = {
  numbers: {},
  offScale: undefined,
  insulinKind: '',
  foodIds: [],
};

export const hasValue = ({ numbers, offScale, insulinKind, foodIds }: ReadingDraft): boolean =>
  [...Object.values(numbers), offScale, insulinKind, ...foodIds].some(Boolean);

export function blankDraft(type: ReadingType, { unitGlucose, unitWeight }: Units): ReadingDraft {
  return {
    type,
    units: { unitGlucose, unitWeight },
    ...NO_VALUE,
    note: '',
    tags: [],
    typedTag: '',
  };
}

export function draftOf(reading: ReadingEntry, personUnits: Units): ReadingDraft {
  const { type, values, takenAt, note = '', tags } = reading;
  const units = unitsOf(reading, personUnits);
  const numbers: ReadingDraft['numbers'] = {};
  for (const { key, scale } of KINDS[type].fields) {
    if (values[key] !== undefined) numbers[key] = formatStored(values[key], scale(units));
  }
  const { offScale, kind: insulinKind = '', foodIds = [] } = values;
  return {
    type,
    units,
    numbers,
    offScale,
    insulinKind,
    foodIds,
    takenAt,
    ...timingFor(type, reading),
    note,
    tags,
    typedTag: '',
  };
}

/** `stored` as it is now, with what the person changed between `opened` and `edited`. */
export function carryChanges(
  opened: ReadingDraft,
  edited: ReadingDraft,
  stored: ReadingEntry,
  personUnits: Units,
): ReadingDraft {
  const retyped = sameData(opened.units, edited.units)
    ? changedFields(opened.numbers, edited.numbers)
    : edited.numbers;
  const current = draftOf(stored, personUnits);
  const added = edited.tags.filter((tag) => !hasTag(opened.tags, tag));
  const left = current.tags.filter((tag) => hasTag(edited.tags, tag) || !hasTag(opened.tags, tag));
  return {
    ...current,
    ...changedFields(opened, edited),
    // A number means nothing apart from its unit, so the two move together.
    units: Object.keys(retyped).length > 0 ? edited.units : current.units,
    numbers: { ...current.numbers, ...retyped },
    tags: tidyTags([...left, ...added]),
  };
}

/** The draft's values. A number that still reads as it did in `stored` keeps its exact stored value. */
export function readValues(
  draft: ReadingDraft,
  stored?: ReadingEntry,
): { values: ReadingValues; faults: DraftFaults } {
  const { fields, extras = [], conflict } = KINDS[draft.type];
  if (draft.offScale && extras.includes('offScale'))
    return { values: { offScale: draft.offScale }, faults: {} };

  const values: ReadingValues = {};
  const faults: DraftFaults = {};
  for (const field of fields) {
    const typed = draft.numbers[field.key]?.trim() ?? '';
    if (typed === '' && field.optional) continue;
    const before = stored?.values[field.key];
    const untouched =
      before !== undefined && typed === formatStored(before, field.scale(draft.units));
    const result = untouched ? { stored: before } : checkTypedNumber(field, typed, draft.units);
    if ('stored' in result) values[field.key] = result.stored;
    else faults[field.key] = result;
  }
  const clash = conflict?.(values);
  if (clash) faults[clash.key] = { problem: clash.message };

  if (extras.includes('kind')) values.kind = draft.insulinKind.trim();
  if (extras.includes('foodIds')) values.foodIds = draft.foodIds;
  if (extras.includes('typedIn') && draft.units.unitHba1c === 'mmolMol') values.typedIn = 'mmolMol';
  return { values, faults };
}

/** Applies the entry rules. When `stored` is being edited, they apply only to what changed. */
export function checkDraft(
  draft: ReadingDraft,
  now: number,
  stored?: ReadingEntry,
): { entry: ReadingEntry } | { faults: DraftFaults } {
  const { type } = draft;
  const { values, faults } = readValues(draft, stored);
  const takenAt = draft.takenAt ?? toZonedTime(now);
  const note = draft.note.trim();
  const tags = tidyTags([...draft.tags, draft.typedTag]);

  const problems = {
    takenAt: takenAt === stored?.takenAt ? undefined : timeProblem(takenAt, now),
    note: note === stored?.note ? undefined : noteProblem(note),
    tags: tagsProblem(tags),
    insulinKind:
      (values.kind?.length ?? 0) > MAX_KIND_LENGTH
        ? `Use at most ${MAX_KIND_LENGTH} characters`
        : undefined,
  };
  for (const key of ['takenAt', 'note', 'tags', 'insulinKind'] as const) {
    if (problems[key]) faults[key] = { problem: problems[key], settled: true };
  }
  if (type === 'meal' && !draft.numbers.carbsG?.trim() && draft.foodIds.length === 0 && !note) {
    faults.carbsG = { problem: 'Pick a food, enter the carbs or write a note' };
  }

  if (Object.keys(faults).length > 0) return { faults };
  return {
    entry: { type, takenAt, values, ...timingFor(type, draft), note: note || undefined, tags },
  };
}

/** Until Save has been tried, a number that may only be unfinished is not called wrong. */
export function faultsToShow(
  checked: ReturnType<typeof checkDraft>,
  triedToSave: boolean,
): DraftFaults {
  if (!('faults' in checked)) return {};
  return Object.fromEntries(
    Object.entries(checked.faults).filter(([, fault]) => triedToSave || fault.settled),
  );
}
