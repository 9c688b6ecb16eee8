import type { DraftFaults, MedicineDraft } from '../../domain/medicineDraft';

export interface FieldProps {
  draft: MedicineDraft;
  faults: DraftFaults;
  onChange: (changes: Partial<MedicineDraft>) => void;
}
