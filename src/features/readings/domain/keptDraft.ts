import { changedFields, sameData } from '@/shared/utils/canonicalJson';
import { HOUR_MS } from '@/shared/utils/days';

import { carryChanges, draftOf, hasValue, type ReadingDraft } from './draft';
import type { FormRequest } from './opening';
import { timingFor, type NumberKey, type ReadingEntry } from './reading';
import type { Units } from './scale';

/** A half-written new reading, or edit of one, which outlives the app being closed. */
export interface KeptDraft {
  /** For an edit, the reading's id. */
  id: string;
  /** What the form was opened for. */
  request: FormRequest;
  /** The form as it was opened, so that an edit still writes only what changed. */
  opened: ReadingDraft;
  draft: ReadingDraft;
  /** When it was last changed. */
  keptAt: number;
}

/** Whether the person is back for what they were just doing. Any other draft waits on Home. */
export const answers = (kept: KeptDraft, request: FormRequest, now: number): boolean =>
  sameData(kept.request, request) && Math.abs(now - kept.keptAt) < HOUR_MS;

/** `fresh` is how the form opens for the draft's own request, type and time. */
export function resumeNew(kept: KeptDraft, fresh: ReadingDraft): KeptDraft {
  const { opened, draft } = kept;
  // Without a value it is no reading yet, so only what the person set is carried over.
  if (!hasValue(draft))
    return {
      ...kept,
      opened: fresh,
      draft: { ...fresh, ...changedFields(opened, draft), units: fresh.units },
    };

  // A number stays in the unit in which it was typed. One not yet typed takes today's unit.
  const unitsFor = (key: NumberKey): Units =>
    [draft, ...draft.others].some(({ numbers }) => numbers[key]?.trim())
      ? draft.units
      : fresh.units;
  const { unitGlucose } = unitsFor('mgdl');
  const { unitWeight } = unitsFor('kg');
  const units = { ...draft.units, unitGlucose, unitWeight };
  // Release 1.0.0 did not store a context that it had only suggested.
  const timing = draft.type === 'glucose' && !draft.context && timingFor('glucose', fresh);
  return { ...kept, draft: { ...draft, ...timing, units } };
}

/** The reading, its tags and the person's unit may all have changed since the edit was left. */
export function resumeEdit(kept: KeptDraft, stored: ReadingEntry, units: Units): KeptDraft {
  const draft = carryChanges(kept.opened, kept.draft, stored, units);
  return { ...kept, opened: draftOf(stored, units), draft };
}
