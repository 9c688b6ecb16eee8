import '@/app/adapters';
import '@/app/reminderTask';

import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { whenReady } from '@/features/records/infrastructure/connect';
import { logbook } from '@/features/records/infrastructure/logbook';
import { reminderScheduler } from '@/features/reminders/application/reminderScheduler';

// Before anything is drawn, so that a reminder that falls due during start-up is shown.
reminderScheduler.get().start();

// The file opens while the fonts load. `DatabaseGate` shows a failure.
whenReady(logbook).catch(() => undefined);

registerRootComponent(App);
