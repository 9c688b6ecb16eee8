import { doseReminders } from '@/features/medicines/application/doseReminders';
import { reminderScheduler } from '@/features/reminders/application/reminderScheduler';
import { oneOffReminders } from '@/features/reminders/application/remindToTest';
import { reminderSources } from '@/features/reminders/application/replanReminders';
import { scheduler } from '@/features/reminders/infrastructure/scheduler';

// Shared by the screens' wiring and by the task that runs without any screen.
reminderScheduler.provide(scheduler);
reminderSources.provide([doseReminders, oneOffReminders]);
