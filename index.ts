import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import '@/app/wiring/reminderTask';

registerRootComponent(App);
