import { changedFields, sameData } from '@/shared/utils/canonicalJson';
import { toZonedTime, type ZonedTime } from '@/shared/utils/days';

import { KINDS } from './kinds';
import {
  timingFor,
  type NumberKey,
  type OffScale,
  type ReadingEntry,
  type ReadingType,
  type ReadingValues,
  type SugarTiming,
} from './reading';
import { formatStored, type Units } from './scale';
import type { OfferedTags } from './tagOffer';
import { hasTag, tidyTags } from './tags';
import { unitsOf } from './wording';

/** What is typed for one reading. */
export interface DraftPart {
  type: ReadingType;
  numbers: Partial<Record<NumberKey, string>>;
  offScale?: OffScale;
  insulinKind: string;
  foodIds: string[];
}

/** A form's contents: one reading, and any others of the same moment. */
export interface ReadingDraft extends DraftPart, SugarTiming, OfferedTags {
  /** What is added to a sugar reading, or the earlier readings of a pressure sitting. */
  others: DraftPart[];
  units: Units;
  /** Set by the person, or by the grid cell that they tapped. */
  takenAt?: ZonedTime;
  /** When the first value was typed, which is the time unless another is set. */
  typedAt?: ZonedTime;
  note: string;
  /** Typed but not yet confirmed; it is saved all the same. */
  typedTag: string;
}

/** What can be logged with a sugar reading, in the order of the form. */
export const COMPANION_TYPES: readonly ReadingType[] = ['meal', 'insulin', 'bp', 'weight'];

export function blankPart(type: ReadingType, insulinKind: string = ''): DraftPart {
  return { type, numbers: {}, offScale: undefined, insulinKind, foodIds: [] };
}

export function blankDraft(type: ReadingType, { unitGlucose, unitWeight }: Units): ReadingDraft {
  return {
    ...blankPart(type),
    others: [],
    units: { unitGlucose, unitWeight },
    note: '',
    tags: [],
    typedTag: '',
  };
}

export const isFilled = ({ numbers, offScale, foodIds }: DraftPart): boolean =>
  [...Object.values(numbers), offScale, ...foodIds].some((typed) => typed?.trim());

export const hasValue = (draft: ReadingDraft): boolean => [draft, ...draft.others].some(isFilled);

/** Whether leaving a new reading would lose anything that the person put in. */
export const hasContent = (opened: ReadingDraft, draft: ReadingDraft): boolean =>
  hasValue(draft) ||
  `${draft.note}${draft.typedTag}`.trim() !== '' ||
  draft.tags.some((tag) => !hasTag([...opened.tags, ...(draft.preTicked ?? [])], tag));

/** The time that the form shows and Save stores. */
export const timeOf = ({ takenAt, typedAt }: ReadingDraft, now: number): ZonedTime =>
  takenAt ?? typedAt ?? toZonedTime(now);

/** The clock stops at the first value, and runs again if every value is taken out. */
export const withTypingTime = (draft: ReadingDraft, now: number): ReadingDraft => ({
  ...draft,
  typedAt: hasValue(draft) ? (draft.typedAt ?? toZonedTime(now)) : undefined,
});

/** Moves the typed reading up among the sitting's earlier ones, which leaves room for the next. */
export function startAnother(draft: ReadingDraft): ReadingDraft {
  const earlier = { ...blankPart(draft.type), numbers: draft.numbers };
  return { ...draft, numbers: {}, others: [...draft.others, earlier] };
}

export function numbersOf(
  type: ReadingType,
  values: ReadingValues,
  units: Units,
): DraftPart['numbers'] {
  const numbers: DraftPart['numbers'] = {};
  for (const { key, scale } of KINDS[type].fields) {
    if (values[key] !== undefined) numbers[key] = formatStored(values[key], scale(units));
  }
  return numbers;
}

export function draftOf(reading: ReadingEntry, personUnits: Units): ReadingDraft {
  const { type, values, takenAt, note = '', tags } = reading;
  const units = unitsOf(reading, personUnits);
  const { offScale, kind: insulinKind = '', foodIds = [] } = values;
  return {
    ...blankDraft(type, units),
    units,
    numbers: numbersOf(type, values, units),
    offScale,
    insulinKind,
    foodIds,
    takenAt,
    ...timingFor(type, reading),
    note,
    tags,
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
  // A number means nothing apart from its unit, so the untouched ones follow a retyped one's.
  const units = Object.keys(retyped).length > 0 ? edited.units : current.units;
  const added = edited.tags.filter((tag) => !hasTag(opened.tags, tag));
  const left = current.tags.filter((tag) => hasTag(edited.tags, tag) || !hasTag(opened.tags, tag));
  return {
    ...current,
    ...changedFields(opened, edited),
    units,
    numbers: { ...numbersOf(stored.type, stored.values, units), ...retyped },
    tags: tidyTags([...left, ...added]),
  };
}
