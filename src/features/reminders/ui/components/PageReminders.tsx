import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { requestAccessById } from '@/features/profiles/application/access';
import { useDb } from '@/shared/hooks/useDb';
import { IconTile } from '@/shared/ui/Icon';
import { RoundButton } from '@/shared/ui/RoundButton';
import { showFailure } from '@/shared/ui/snackbar';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';

import type { DoseAction, Reminder, ReminderResponse } from '../../domain/reminder';
import { pageResponse, pageScheduler, useRinging } from '../../infrastructure/pageScheduler';
import { DoseButtons } from './DoseButtons';

function ReminderCard({ id, title, body, subject }: Reminder): ReactElement {
  const db = useDb();
  const respond = (action: ReminderResponse['action']): void =>
    pageResponse.emit({ reminderId: id, subject, action });
  // The card shows over any profile, so a housemate can reach its buttons.
  const answer = (profileId: string, action: DoseAction): void => {
    requestAccessById(db, profileId).then((granted) => granted && respond(action), showFailure);
  };
  return (
    <View
      role="alert"
      aria-label={`Reminder: ${title}`}
      className="gap-2 rounded-hero border border-link bg-card p-3"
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
            {/* A long list of medicines would push the buttons out of sight. */}
            <ThemedText size="detail" colour="soft" numberOfLines={3}>
              {body}
            </ThemedText>
          </View>
        </Touchable>
        <RoundButton
          on="card"
          icon="x"
          label="Close reminder"
          onPress={() => pageScheduler.dismiss(id)}
        />
      </View>
      {subject.kind === 'doses' && (
        <DoseButtons onPress={(action) => answer(subject.profileId, action)} />
      )}
    </View>
  );
}

/** Stands in for the phone's notifications in a browser, above the screen and covering none of it. */
export function PageReminders(): ReactElement | null {
  const { ringing } = useRinging();
  const { top, left, right } = useSafeAreaInsets();
  if (ringing.length === 0) return null;
  return (
    <ScrollView
      className="max-h-[45%] shrink-0 grow-0 bg-page"
      style={{ marginTop: top, marginLeft: left, marginRight: right }}
    >
      <View className="gap-2 p-3">
        {ringing.map((reminder) => (
          <ReminderCard key={reminder.id} {...reminder} />
        ))}
      </View>
    </ScrollView>
  );
}
