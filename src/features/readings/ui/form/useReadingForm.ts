import { useEffect, useState } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { commit } from '@/shared/db/commit';
import { keepDraft } from '@/shared/db/keepDraft';
import { useMinute } from '@/shared/hooks/useClock';
import { useDb } from '@/shared/hooks/useDb';
import { changedFields } from '@/shared/utils/canonicalJson';
import { clockOf, toZonedTime, type ZonedTime } from '@/shared/utils/days';

import { keptDraft } from '../../application/formMemory';
import type { FormStart } from '../../application/openForm';
import { hasValue, type ReadingDraft } from '../../domain/draft';
import { suggestTiming } from '../../domain/habit';

export interface ReadingFormState {
  opened: ReadingDraft;
  /** With the suggested context filled in, while the person has chosen none. */
  draft: ReadingDraft;
  /** The time that the form shows; it follows the clock until the person sets one. */
  takenAt: ZonedTime;
  unsaved: boolean;
  /** The draft was left from an earlier visit. */
  resumed: boolean;
  change: (changes: Partial<ReadingDraft>) => void;
  startAgain: () => void;
  forget: () => void;
}

function hasContent(opened: ReadingDraft, draft: ReadingDraft, editing: boolean): boolean {
  if (editing) return Object.keys(changedFields(opened, draft)).length > 0;
  return hasValue(draft) || [draft.note, ...draft.tags, draft.typedTag].some(Boolean);
}

export function useReadingForm({ fresh, kept, stored, pastTimings }: FormStart): ReadingFormState {
  const db = useDb();
  const profileId = useOpenProfile().id;
  const now = useMinute();
  const [{ opened, typed, resumed }, setState] = useState({
    opened: kept?.opened ?? fresh,
    typed: kept?.draft ?? fresh,
    resumed: kept !== undefined,
  });
  const readingId = stored?.id;
  const unsaved = hasContent(opened, typed, stored !== undefined);

  useEffect(() => {
    if (typed === opened) return;
    // A resumed draft keeps the time at which it was written.
    const draft = { ...typed, takenAt: typed.takenAt ?? toZonedTime(Date.now()) };
    keepDraft(db, keptDraft(readingId), profileId, unsaved ? { opened, draft } : undefined);
  }, [db, profileId, readingId, opened, typed, unsaved]);

  const takenAt = typed.takenAt ?? toZonedTime(now);
  const suggests = !stored && typed.type === 'glucose' && !typed.context;
  const forget = (): void =>
    void commit(db, (trx) => keptDraft(readingId).clear(trx, profileId)).catch(console.warn);
  return {
    opened,
    draft: suggests ? { ...typed, ...suggestTiming(pastTimings, clockOf(takenAt)) } : typed,
    takenAt,
    unsaved,
    resumed,
    change: (changes) => setState((state) => ({ ...state, typed: { ...state.typed, ...changes } })),
    startAgain() {
      forget();
      setState({ opened: fresh, typed: fresh, resumed: false });
    },
    forget,
  };
}

export interface FieldProps {
  draft: ReadingDraft;
  change: ReadingFormState['change'];
}
