import { useEffect, useState } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { keepDraft } from '@/shared/db/keepDraft';
import { useDb } from '@/shared/hooks/useDb';
import { changedFields, sameData } from '@/shared/utils/canonicalJson';
import { localDay } from '@/shared/utils/days';

import { keptDraft, type KeptDraft } from '../../application/keptDraft';
import type { FormStart } from '../../application/openMedicineForm';
import { restartOf, type MedicineDraft } from '../../domain/medicineDraft';

interface DraftState extends KeptDraft {
  unsaved: boolean;
  resumed: boolean;
  change: (changes: Partial<MedicineDraft>) => void;
  startAgain: () => void;
  forget: () => void;
}

/** With `restart`, the form opens with the dates of a new course. */
export function useMedicineDraft(
  { medicine, fresh, kept }: FormStart,
  restart?: boolean,
): DraftState {
  const db = useDb();
  const profileId = useOpenProfile().id;
  const [opened] = useState(fresh);
  const [draft, setDraft] = useState({
    ...opened,
    ...(restart && restartOf(opened, localDay())),
    ...(kept && changedFields(kept.opened, kept.draft)),
  });
  const [resumed, setResumed] = useState(kept !== undefined);
  const unsaved = !sameData(opened, draft);
  const id = medicine?.id;

  useEffect(() => {
    keepDraft(db, keptDraft(id), profileId, unsaved ? { opened, draft } : undefined);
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
    forget: () => keepDraft(db, keptDraft(id), profileId, undefined),
  };
}
