import type { Profile } from '@/features/profiles/domain/profile';
import type { Db } from '@/shared/db/tables';
import { dayOf, toZonedTime } from '@/shared/utils/days';

import { draftOf, timeOf, type ReadingDraft } from '../domain/draft';
import { answers, resumeEdit, resumeNew, type KeptDraft } from '../domain/keptDraft';
import { freshDraft, openingFor, type FormRequest, type Opening } from '../domain/opening';
import type { Reading } from '../domain/reading';
import type { Units } from '../domain/scale';
import { unitsOf } from '../domain/wording';
import { listNewDrafts, newDraftId, readDraft } from '../infrastructure/draftStore';
import { recentReadings, recentSugarTimings } from '../infrastructure/habitQueries';
import { findReading, latestReadings } from '../infrastructure/readingQueries';
import { isHeld } from './draftLife';
import { dueNow } from './dueNow';

export interface FormStart {
  draftId: string;
  request: FormRequest;
  /** The form with nothing typed in it yet. */
  fresh: ReadingDraft;
  kept?: KeptDraft;
  /** Set for a new reading. */
  opening?: Opening;
  /** Set when a reading is being edited. */
  stored?: Reading;
}

/** A laboratory result starts in the unit of the last one; cholesterol also in that of the meter. */
async function unitsToTypeIn(db: Db, profile: Profile): Promise<Units> {
  const results = await latestReadings(db, profile.id, ['hba1c', 'cholesterol']);
  const used = results.map((result) => unitsOf(result, profile));
  const { unitGlucose, unitWeight } = profile;
  return {
    unitGlucose,
    unitWeight,
    unitHba1c: used.find((units) => units.unitHba1c)?.unitHba1c,
    unitCholesterol: used.find((units) => units.unitCholesterol)?.unitCholesterol ?? unitGlucose,
  };
}

/** `finish` names a half-written reading that the person asked for. */
export async function openNewReading(
  db: Db,
  profile: Profile,
  { finish, ...request }: FormRequest & { finish?: string },
): Promise<FormStart> {
  const instant = Date.now();
  const now = toZonedTime(instant);
  const known = {
    units: await unitsToTypeIn(db, profile),
    due: await dueNow.get()(db, profile, instant),
    timings: await recentSugarTimings(db, profile),
    readings: await recentReadings(db, profile, dayOf(now)),
  };
  const opening = openingFor(request, known, now);
  const start = { draftId: newDraftId(), request, opening, fresh: freshDraft(opening) };

  const left = (await listNewDrafts(db, profile.id)).find(
    (kept) => !isHeld(kept.id) && (finish ? kept.id === finish : answers(kept, request, instant)),
  );
  const kept = left && (await readDraft(db, profile.id, left.id));
  if (!kept) return start;
  const itsOpening = openingFor(kept.request, known, timeOf(kept.draft, instant));
  const itsFresh = freshDraft(itsOpening, kept.draft.type);
  return { ...start, draftId: kept.id, kept: resumeNew(kept, itsFresh) };
}

/** Null when the profile has no such reading. */
export async function openStoredReading(
  db: Db,
  profile: Profile,
  id: string,
): Promise<FormStart | null> {
  const stored = await findReading(db, profile.id, id);
  if (!stored) return null;
  const kept = await readDraft(db, profile.id, id);
  return {
    draftId: id,
    request: {},
    fresh: draftOf(stored, profile),
    kept: kept && resumeEdit(kept, stored, profile),
    stored,
  };
}
