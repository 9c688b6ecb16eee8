import { registerRootComponent } from 'expo';

import { openLogbookFile } from '@/shared/db/openFile';

import { App } from './App';

// A worker starts only while this thread is free. Given a moment's lead, SQLite's gets ready
// while the app's modules run, which Metro puts off until `App` is first used.
const WORKER_LEAD_MS = 25;

// A failure is shown by the app, which waits on this same attempt.
openLogbookFile().catch(() => undefined);
setTimeout(() => registerRootComponent(App), WORKER_LEAD_MS);
