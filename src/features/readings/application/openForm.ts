import type { Profile } from '@/features/profiles/domain/profile';
import type { Db } from '@/shared/db/tables';
import { clockOf, dayOf, localInstant, toZonedTime, type Day } from '@/shared/utils/days';

import { blankDraft, carryChanges, draftOf, type ReadingDraft } from '../domain/draft';
import { isLongPast, usualClock, type PastTiming } from '../domain/habit';
import { timingFor, type Reading, type ReadingType, type SugarTiming } from '../domain/reading';
import { unitsOf } from '../domain/wording';
import { recentSugarTimings } from '../infrastructure/habitQueries';
import { findReading, latestReadings } from '../infrastructure/readingQueries';
import { keptDraft, lastTypeUsed, type KeptDraft } from './formMemory';

/** What a grid cell or a test reminder already knows about the reading. */
export interface Prefill extends SugarTiming {
  type?: ReadingType;
  day?: Day;
}

export interface FormStart {
  /** The form with nothing typed in it yet. */
  fresh: ReadingDraft;
  kept?: KeptDraft;
  /** Set when a reading is being edited. */
  stored?: Reading;
  pastTimings: PastTiming[];
}

/** A number stays in the unit in which it was typed. One not yet typed takes today's unit. */
function resumeNew({ opened, draft }: KeptDraft, profile: Profile): KeptDraft {
  const { numbers, units } = draft;
  const unitGlucose = numbers.mgdl?.trim() ? units.unitGlucose : profile.unitGlucose;
  const unitWeight = numbers.kg?.trim() ? units.unitWeight : profile.unitWeight;
  return { opened, draft: { ...draft, units: { ...units, unitGlucose, unitWeight } } };
}

/** The reading, its tags and the person's unit may all have changed since the edit was left. */
function resumeEdit({ opened, draft }: KeptDraft, stored: Reading, profile: Profile): KeptDraft {
  return { opened: draftOf(stored, profile), draft: carryChanges(opened, draft, stored, profile) };
}

export async function openNewReading(
  db: Db,
  profile: Profile,
  { type, day, ...timing }: Prefill,
): Promise<FormStart> {
  const pastTimings = await recentSugarTimings(db, profile);
  const chosenType =
    type ?? (timing.context ? 'glucose' : await lastTypeUsed.read(db, profile.id)) ?? 'glucose';
  const fresh = { ...blankDraft(chosenType, profile), ...timingFor(chosenType, timing) };
  const [lastHba1c] = await latestReadings(db, profile.id, ['hba1c']);
  if (lastHba1c) fresh.units = unitsOf(lastHba1c, profile);
  const now = toZonedTime(Date.now());
  if (
    day &&
    (day < dayOf(now) || (day === dayOf(now) && isLongPast(pastTimings, timing, clockOf(now))))
  )
    fresh.takenAt = toZonedTime(localInstant(day, usualClock(pastTimings, timing)));
  const kept = await keptDraft().read(db, profile.id);
  return { fresh, kept: kept && resumeNew(kept, profile), pastTimings };
}

/** Null when the profile has no such reading. */
export async function openStoredReading(
  db: Db,
  profile: Profile,
  id: string,
): Promise<FormStart | null> {
  const stored = await findReading(db, profile.id, id);
  if (!stored) return null;
  const kept = await keptDraft(id).read(db, profile.id);
  return {
    fresh: draftOf(stored, profile),
    kept: kept && resumeEdit(kept, stored, profile),
    stored,
    pastTimings: [],
  };
}
