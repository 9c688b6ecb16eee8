import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { IconTile } from '@/shared/ui/Icon';
import { RoundButton } from '@/shared/ui/RoundButton';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';

import type { Reminder, ReminderResponse } from '../../domain/reminder';
import { pageResponse, pageScheduler, useRinging } from '../../infrastructure/pageScheduler';
import { DoseButtons } from './DoseButtons';

function ReminderCard({ id, title, body, subject }: Reminder): ReactElement {
  const respond = (action: ReminderResponse['action']): void =>
    pageResponse.emit({ reminderId: id, subject, action });
  return (
    <View
      role="alert"
      aria-label={`Reminder: ${title}`}
      className="gap-2 rounded-hero border border-link bg-card p-3 shadow-raised"
    >
      <View className="flex-row items-start">
        <Touchable
          aria-label={`Open: ${title}. ${body}`}
          onPress={() => respond('open')}
          className="min-h-12 flex-1 flex-row flex-wrap items-center gap-x-3"
        >
          <IconTile name="bell" />
          <View className="shrink grow basis-[8rem]">
            <ThemedText weight="strong">{title}</ThemedText>
            <ThemedText size="detail" colour="soft">
              {body}
            </ThemedText>
          </View>
        </Touchable>
        <RoundButton
          on="card"
          icon="x"
          label="Close reminder"
          onPress={() => pageScheduler.cancel(id)}
        />
      </View>
      {subject.kind === 'doses' && <DoseButtons onPress={respond} />}
    </View>
  );
}

/** Stands in for the phone's notifications in a browser, without blocking the screen beneath. */
export function PageReminders(): ReactElement | null {
  const { ringing } = useRinging();
  if (ringing.length === 0) return null;
  return (
    <ScrollView className="absolute inset-x-0 top-0 max-h-[70%]">
      <View className="gap-2 px-3 pb-6 pt-3">
        {ringing.map((reminder) => (
          <ReminderCard key={reminder.id} {...reminder} />
        ))}
      </View>
    </ScrollView>
  );
}
