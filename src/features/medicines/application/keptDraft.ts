import { localState, type LocalState } from '@/shared/db/localState';

import type { MedicineDraft } from '../domain/medicineDraft';

export interface KeptDraft {
  /** The form as it was opened, so that only what was changed is taken up again. */
  opened: MedicineDraft;
  draft: MedicineDraft;
}

/** A half-written medicine, or edit of one, which outlives a lock or the app being closed. */
export const keptDraft = (medicineId: string = 'new'): LocalState<KeptDraft> =>
  localState(`medicineDraft/${medicineId}`);
