import { MAX_NOTE_LENGTH } from '@/features/readings/domain/reading';
import type { ZonedTime } from '@/shared/utils/days';
import { characterCount } from '@/shared/utils/text';

import { isExtra, type Dose } from './dose';
import { textFault } from './medicineDraft';
import { ALLOWED_LEAD_MS } from './wrongClock';

/** What a person can say about a dose beyond its answer. Only an extra dose has its own amount. */
export interface DoseDetails {
  takenAt?: ZonedTime;
  amount?: string;
  note?: string;
}

/** What a settled dose's form starts from. A time that was never given starts as the planned one. */
export function detailsOf(dose: Dose): DoseDetails {
  const { status, takenAt, scheduledAt, note = '' } = dose.event ?? {};
  return {
    takenAt: status === 'taken' ? (takenAt ?? scheduledAt) : undefined,
    amount: isExtra(dose) ? dose.amount : undefined,
    note,
  };
}

export function detailFaults(
  { takenAt, amount = '', note = '' }: DoseDetails,
  now: number,
): Partial<Record<keyof DoseDetails, string>> {
  const isAhead = takenAt !== undefined && Date.parse(takenAt) > now + ALLOWED_LEAD_MS;
  return {
    takenAt: isAhead ? 'This time is in the future' : undefined,
    amount: textFault(amount),
    note:
      characterCount(note.trim()) > MAX_NOTE_LENGTH
        ? `Use at most ${MAX_NOTE_LENGTH} characters`
        : undefined,
  };
}
