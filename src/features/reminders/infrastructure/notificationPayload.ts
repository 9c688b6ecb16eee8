import {
  DEFAULT_ACTION_IDENTIFIER,
  type NotificationRequest,
  type NotificationResponse,
} from 'expo-notifications';

import type { SugarTiming } from '@/features/readings/domain/reading';

import { DOSE_ACTIONS, type ReminderResponse, type Subject } from '../domain/reminder';

/** How release 1.0.0 wrote a reminder to test sugar, which can still be waiting or showing. */
interface Version1Test {
  kind: 'sugarTest';
  profileId: string;
  slot: SugarTiming;
}

/** One string, which both platforms hand back unchanged. */
export const dataFor = (subject: Subject): { subject: string } => ({
  subject: JSON.stringify(subject),
});

/** Undefined for a notification that is not a reminder, such as Android's summary of several. */
export function readSubject({ identifier, ...request }: NotificationRequest): Subject | undefined {
  // A task gets Android's own shape, where the data is still text.
  const content: { data?: object | null; dataString?: string } = request.content;
  const data = (content.data ?? JSON.parse(content.dataString ?? '{}')) as { subject?: string };
  if (!data.subject) return undefined;
  const subject = JSON.parse(data.subject) as Subject | Version1Test;
  if (subject.kind !== 'sugarTest') return subject;
  const form = { ...subject.slot, type: 'glucose' } as const;
  return { kind: 'measurements', profileId: subject.profileId, ids: [identifier], form };
}

/** Reads a listener's response or a background task's. Anything else gives nothing. */
export function readResponse({
  actionIdentifier,
  notification: { request },
}: NotificationResponse): ReminderResponse | undefined {
  const action = actionIdentifier === DEFAULT_ACTION_IDENTIFIER ? 'open' : actionIdentifier;
  if (action !== 'open' && !Object.keys(DOSE_ACTIONS).includes(action)) return undefined;
  const subject = readSubject(request);
  return (
    subject && {
      reminderId: request.identifier,
      subject,
      action: action as ReminderResponse['action'],
    }
  );
}
