import { healthBridge } from '@/features/health/application/healthBridge';
import { phoneHealth } from '@/features/health/infrastructure/phoneHealth';
import { doseReminders } from '@/features/medicines/application/doseReminders';
import { dueNow } from '@/features/readings/application/dueNow';
import { reminderScheduler } from '@/features/reminders/application/reminderScheduler';
import { reminderSources } from '@/features/reminders/application/replanReminders';
import { trialReminder } from '@/features/reminders/application/trialReminder';
import { scheduler } from '@/features/reminders/infrastructure/scheduler';
import { measurementsDue } from '@/features/routine/application/loadMeasurements';
import { measurementReminders } from '@/features/routine/application/measurementReminders';
import { syncClient } from '@/features/sync/application/ports';
import { httpSyncClient } from '@/features/sync/infrastructure/httpSyncClient';
import { SYNC_SETTINGS } from '@/features/sync/infrastructure/settings';

reminderScheduler.provide(scheduler);
reminderSources.provide([doseReminders, measurementReminders, trialReminder]);
dueNow.provide(measurementsDue);
syncClient.provide(httpSyncClient(SYNC_SETTINGS.serverUrl));
healthBridge.provide(phoneHealth);
