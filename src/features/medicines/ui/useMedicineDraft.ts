import { useEffect, useState } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { useDb } from '@/shared/hooks/useDb';
import { changedFields, sameData } from '@/shared/utils/canonicalJson';
import { localDay } from '@/shared/utils/days';

import { keptDraft, type KeptDraft } from '../application/keptDraft';
import type { Medicine } from '../domain/medicine';
import { draftOf, newDraft, type MedicineDraft } from '../domain/medicineDraft';

export interface FormStart {
  /** Set when a medicine is being edited. */
  medicine?: Medicine;
  kept?: KeptDraft;
}

interface DraftState extends KeptDraft {
  unsaved: boolean;
  resumed: boolean;
  change: (changes: Partial<MedicineDraft>) => void;
  startAgain: () => void;
  forget: () => void;
}

export function useMedicineDraft({ medicine, kept }: FormStart): DraftState {
  const db = useDb();
  const profileId = useOpenProfile().id;
  const [opened] = useState(() => (medicine ? draftOf(medicine) : newDraft(localDay())));
  const [draft, setDraft] = useState({
    ...opened,
    ...(kept && changedFields(kept.opened, kept.draft)),
  });
  const [resumed, setResumed] = useState(kept !== undefined);
  const unsaved = !sameData(opened, draft);
  const id = medicine?.id;

  useEffect(() => {
    const memory = keptDraft(id);
    // The form still holds everything if this fails, and Save reports a failing disk.
    (unsaved ? memory.write(db, { opened, draft }, profileId) : memory.clear(db, profileId)).catch(
      console.warn,
    );
  }, [db, profileId, id, opened, draft, unsaved]);

  return {
    opened,
    draft,
    unsaved,
    resumed,
    change: (changes) => setDraft((current) => ({ ...current, ...changes })),
    startAgain() {
      setDraft(opened);
      setResumed(false);
    },
    forget: () => void keptDraft(id).clear(db, profileId).catch(console.warn),
  };
}
