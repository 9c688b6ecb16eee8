import { createSignal } from '@/shared/utils/signal';

import type { TestReminder } from '../domain/testReminder';

/** Fires after a save in which the person asked to be reminded to test again. */
export const testReminderChosen = createSignal<{ profileId: string; reminder: TestReminder }>();
