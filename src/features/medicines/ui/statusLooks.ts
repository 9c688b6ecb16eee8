import type { IconName } from '@/shared/ui/Icon';
import { nameTimeFrom } from '@/shared/utils/dateWords';
import type { Tone } from '@/shared/utils/tone';

import type { DayMark } from '../domain/calendar';
import {
  isExtra,
  isSettled,
  isSnoozing,
  statusOf,
  type Answer,
  type Dose,
  type DoseStatus,
} from '../domain/dose';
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
  if (status === 'snoozed' && !isSnoozing(dose, now)) return LOOKS.pending;
  return status === 'pending' && dose.dueAt > now ? LATER : LOOKS[status];
}

export const DAY_LOOKS: Record<DayMark, Look> = {
  taken: { ...LOOKS.taken, label: 'All taken' },
  skipped: LOOKS.skipped,
  missed: LOOKS.missed,
  pending: { ...LATER, label: 'To take' },
};

export const ANSWER_MESSAGES: Record<Answer, string> = {
  taken: 'Marked as taken',
  skipped: 'Marked as skipped',
  snoozed: 'Snoozed for 10 minutes',
};

/** What was done about a dose and when, or until when it is snoozed. */
export function describeAnswer(dose: Dose, now: number): string | undefined {
  const { day, dueAt, event } = dose;
  if (isSnoozing(dose, now)) return `Snoozed until ${nameTimeFrom(day, dueAt)}`;
  if (!event || !isSettled(dose)) return undefined;
  if (isExtra(dose))
    return 'This dose was not scheduled, so it does not count towards your percentage';
  if (event.takenAt) return `Taken at ${nameTimeFrom(day, event.takenAt)}`;
  return event.actedAt && `${ANSWER_MESSAGES[event.status]} at ${nameTimeFrom(day, event.actedAt)}`;
}

/** In the order that the list shows them. */
export const STATE_LOOKS: Record<MedicineState, Omit<Look, 'tone'> & Partial<Look>> = {
  current: { label: 'Being taken', icon: 'repeat' },
  paused: { label: 'Paused', icon: 'pause-circle', tone: 'grey' },
  stopped: { label: 'Stopped', icon: 'stop-circle', tone: 'grey' },
};
