import { DEFAULT_ACTION_IDENTIFIER, type NotificationResponse } from 'expo-notifications';

import { DOSE_ACTIONS, type ReminderResponse, type Subject } from '../domain/reminder';

/** One string, which both platforms hand back unchanged. */
export const dataFor = (subject: Subject): { subject: string } => ({
  subject: JSON.stringify(subject),
});

/** Reads a listener's response or a background task's. Anything else gives nothing. */
export function readResponse({
  actionIdentifier,
  notification: { request },
}: NotificationResponse): ReminderResponse | undefined {
  const action = actionIdentifier === DEFAULT_ACTION_IDENTIFIER ? 'open' : actionIdentifier;
  if (action !== 'open' && !Object.keys(DOSE_ACTIONS).includes(action)) return undefined;
  // A task gets Android's own shape, where the data is still text.
  const content: { data?: object | null; dataString?: string } = request.content;
  const { subject } = (content.data ?? JSON.parse(content.dataString ?? '{}')) as {
    subject?: string;
  };
  if (!subject) return undefined;
  return {
    reminderId: request.identifier,
    subject: JSON.parse(subject) as Subject,
    action: action as ReminderResponse['action'],
  };
}
