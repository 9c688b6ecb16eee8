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
  const reach = endsAt ? `They are set until ${weekdayAndDate(localDay(endsAt))} at present. ` : '';
  return (
    <>
      <ThemedText size="detail" colour="soft">
        {needsOpenPage
          ? 'In a browser, reminders appear only while this page is open.'
          : `Reminders are set again each time you answer one or open the app. ${reach}Open the app after you change time zone.`}
      </ThemedText>
      {crowded && (
        <Notice
          tone="yellow"
          text={`This phone can hold only ${capacity.slots} reminders, and a week of medicines comes first. Some second rings or reminders to test will not ring. Medicines that are due at the same time share one reminder.`}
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
