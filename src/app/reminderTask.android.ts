import { registerTaskAsync, type NotificationTaskPayload } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { actOnReminder } from '@/features/medicines/application/actOnReminder';
import { readResponse } from '@/features/reminders/infrastructure/notificationPayload';
import { logbook } from '@/features/records/infrastructure/logbook';

const TASK = 'answerReminder';

// Android starts the app without a screen for this, so it is defined as the bundle loads.
defineTask<NotificationTaskPayload>(TASK, async ({ data }) => {
  const response = data && 'actionIdentifier' in data && readResponse(data);
  if (response) await actOnReminder(logbook, response);
});
registerTaskAsync(TASK).catch(console.error);
