import type { ReactElement } from 'react';

import { Notice } from '@/shared/ui/Notice';
import { ThemedText } from '@/shared/ui/ThemedText';
import { weekdayAndDate } from '@/shared/utils/dateWords';
import { localDay } from '@/shared/utils/days';

import { reminderScheduler } from '../../application/reminderScheduler';
import { usePlanning } from '../../application/replanReminders';

/** Says how far ahead reminders are set, and what keeps any from being heard. */
export function ReminderLimits(): ReactElement {
  const { access, endsAt, crowded } = usePlanning();
  const { needsOpenPage, capacity } = reminderScheduler.get();
  const reach = endsAt ? `Your reminders are set until ${weekdayAndDate(localDay(endsAt))}. ` : '';
  return (
    <>
      <ThemedText size="detail" colour="soft">
        {needsOpenPage
          ? 'In a browser, reminders appear only while this page is open.'
          : `${reach}More reminders are set each time you answer one or open the app. Open the app when you arrive in another time zone.`}
      </ThemedText>
      {crowded && (
        <Notice
          tone="yellow"
          text={`This phone can hold only ${capacity.slots} reminders, and the next 7 days of medicines come first. Some reminders to test will not ring, and some medicines will not ring a second time. Medicines that are due at the same time share one reminder.`}
        />
      )}
      {access === 'silent' && (
        <Notice
          tone="yellow"
          icon="volume-x"
          text="Reminders arrive without a sound. You can turn it on in your phone’s notification settings."
        />
      )}
    </>
  );
}
