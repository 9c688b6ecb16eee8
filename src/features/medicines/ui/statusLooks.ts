import type { IconName } from '@/shared/ui/Icon';
import type { Tone } from '@/shared/utils/tone';

import { statusOf, type Answer, type Dose, type DoseStatus } from '../domain/dose';
import type { MedicineState } from '../domain/medicine';

interface Look {
  label: string;
  icon: IconName;
  tone: Tone;
}

const LOOKS: Record<DoseStatus, Look> = {
  pending: { label: 'Due', icon: 'clock', tone: 'yellow' },
  snoozed: { label: 'Snoozed', icon: 'bell', tone: 'yellow' },
  taken: { label: 'Taken', icon: 'check', tone: 'green' },
  skipped: { label: 'Skipped', icon: 'minus', tone: 'grey' },
  missed: { label: 'Missed', icon: 'alert-circle', tone: 'red' },
};
const LATER: Look = { label: 'Later', icon: 'clock', tone: 'grey' };

export function lookOf(dose: Dose, now: number): Look {
  const status = statusOf(dose, now);
  return status === 'pending' && dose.dueAt > now ? LATER : LOOKS[status];
}

export const ANSWER_MESSAGES: Record<Answer, string> = {
  taken: 'Marked as taken',
  skipped: 'Marked as skipped',
  snoozed: 'Snoozed for 10 minutes',
};

/** In the order that the list shows them. */
export const STATE_LOOKS: Record<MedicineState, Omit<Look, 'tone'> & Partial<Look>> = {
  current: { label: 'Being taken', icon: 'repeat' },
  paused: { label: 'Paused', icon: 'pause-circle', tone: 'grey' },
  stopped: { label: 'Stopped', icon: 'stop-circle', tone: 'grey' },
};
