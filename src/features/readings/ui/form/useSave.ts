import * as Haptics from 'expo-haptics';
import { useState } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { useAction, type Action } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { confirm } from '@/shared/ui/confirm';
import { showMessage } from '@/shared/ui/snackbar';

import type { FormStart } from '../../application/openForm';
import { possibleSlips } from '../../application/possibleSlips';
import { addReading, editReading } from '../../application/saveReading';
import { bannerFor } from '../../domain/assess';
import { checkDraft, type CheckedDraft } from '../../domain/checkDraft';
import type { ReadingDraft } from '../../domain/draft';
import type { Reading } from '../../domain/reading';
import type { ReadingFormState } from './useReadingForm';

interface Outcomes {
  onFaults: (checked: CheckedDraft) => void;
  onSaved: (reading: Reading) => void;
}

/** Checks the form, asks about what may be a slip, and stores it. The form stands still meanwhile. */
export function useSave(
  { draftId, stored }: FormStart,
  form: ReadingFormState,
  { onFaults, onSaved }: Outcomes,
): Action<[]> {
  const db = useDb();
  const profile = useOpenProfile();
  const [tried, setTried] = useState<ReadingDraft>();

  async function store(draft: ReadingDraft): Promise<boolean> {
    const checked = checkDraft(draft, Date.now(), stored);
    const { entries } = checked;
    if (entries.length === 0) {
      onFaults(checked);
      return false;
    }
    for (const slip of await possibleSlips(db, profile, entries, stored)) {
      if (!(await confirm({ ...slip, action: 'Yes, save it', cancel: 'Change it' }))) return false;
    }
    const reading = await (stored
      ? editReading(db, profile, stored.id, form.opened, draft)
      : addReading(db, profile, draft, draftId));
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(console.warn);
    // A new critical reading is confirmed by its banner.
    if (stored || !entries.some((entry) => bannerFor(entry, Date.now())))
      showMessage(entries.length > 1 ? `${entries.length} readings saved` : 'Reading saved');
    onSaved(reading);
    return true;
  }

  const save = useAction(() => {
    const draft = form.latest();
    setTried(draft);
    return form.life.save(() => store(draft));
  });
  // A refusal is about the form as it was then.
  return { ...save, problem: tried === form.draft ? save.problem : undefined };
}
