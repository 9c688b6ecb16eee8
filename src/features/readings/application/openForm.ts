import type { Profile } from '@/features/profiles/domain/profile';
import type { Db } from '@/shared/db/tables';
import { clockOf, localDay, localInstant, toZonedTime, type Day } from '@/shared/utils/days';

import { blankDraft, draftOf, type ReadingDraft } from '../domain/draft';
import { usualClock, type PastSlot } from '../domain/habit';
import { slotFor, type Reading, type ReadingType, type SugarSlot } from '../domain/reading';
import { recentSugarSlots } from '../infrastructure/habitQueries';
import { findReading } from '../infrastructure/readingQueries';
import { keptDraft, lastTypeUsed } from './formMemory';

/** What a grid cell or a test reminder already knows about the reading. */
export interface Prefill extends SugarSlot {
  type?: ReadingType;
  day?: Day;
}

export interface FormStart {
  /** The form with nothing typed in it yet. */
  fresh: ReadingDraft;
  kept?: { opened: ReadingDraft; draft: ReadingDraft };
  /** Set when a reading is being edited. */
  stored?: Reading;
  pastSlots: PastSlot[];
}

export async function openNewReading(
  db: Db,
  profile: Profile,
  { type, day, ...slot }: Prefill,
): Promise<FormStart> {
  const pastSlots = await recentSugarSlots(db, profile);
  const chosenType =
    type ?? (slot.context ? 'glucose' : await lastTypeUsed.read(db, profile.id)) ?? 'glucose';
  const fresh = { ...blankDraft(chosenType, profile), ...slotFor(chosenType, slot) };
  if (day && day < localDay()) {
    const clock = usualClock(pastSlots, slot) ?? clockOf(toZonedTime(Date.now()));
    fresh.takenAt = toZonedTime(localInstant(day, clock));
  }
  return { fresh, kept: await keptDraft().read(db, profile.id), pastSlots };
}

/** Null when the profile has no such reading. */
export async function openStoredReading(
  db: Db,
  profile: Profile,
  id: string,
): Promise<FormStart | null> {
  const stored = await findReading(db, profile.id, id);
  if (!stored) return null;
  return {
    fresh: draftOf(stored, profile),
    kept: await keptDraft(id).read(db, profile.id),
    stored,
    pastSlots: [],
  };
}
