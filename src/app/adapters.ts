import { healthBridge } from '@/features/health/application/healthBridge';
import { phoneHealth } from '@/features/health/infrastructure/phoneHealth';
import { doseReminders } from '@/features/medicines/application/doseReminders';
import { reminderScheduler } from '@/features/reminders/application/reminderScheduler';
import { oneOffReminders } from '@/features/reminders/application/remindToTest';
import { reminderSources } from '@/features/reminders/application/replanReminders';
import { scheduler } from '@/features/reminders/infrastructure/scheduler';
import { syncClient } from '@/features/sync/application/ports';
import { httpSyncClient } from '@/features/sync/infrastructure/httpSyncClient';
import { SYNC_SETTINGS } from '@/features/sync/infrastructure/settings';

reminderScheduler.provide(scheduler);
reminderSources.provide([doseReminders, oneOffReminders]);
syncClient.provide(httpSyncClient(SYNC_SETTINGS.serverUrl));
healthBridge.provide(phoneHealth);
