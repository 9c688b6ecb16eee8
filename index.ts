import '@/app/adapters';
import '@/app/reminderTask';

import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { reminderScheduler } from '@/features/reminders/application/reminderScheduler';

// Before anything is drawn, so that a reminder that falls due during start-up is shown.
reminderScheduler.get().showWhileOpen();

registerRootComponent(App);
