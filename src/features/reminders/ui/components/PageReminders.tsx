import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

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

const DOUBLE_TAP_MS = 600;

interface CardProps {
  reminder: Reminder;
  onTap: () => void;
}

function ReminderCard({ reminder: { id, title, body, subject }, onTap }: CardProps): ReactElement {
  const db = useDb();
  const respond = (action: ReminderResponse['action']): void =>
    pageResponse.emit({ reminderId: id, subject, action });
  // The card shows over any profile, so a housemate can reach its buttons.
  const answer = (profileId: string, action: DoseAction): void => {
    onTap();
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
          onPress={() => {
            onTap();
            respond('open');
          }}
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
          onPress={() => {
            onTap();
            return pageScheduler.cancel(id);
          }}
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
  // The next card slides under the finger, so a double tap would answer another medicine.
  const [settling, setSettling] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettling(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [settling, ringing]);
  if (ringing.length === 0) return null;
  return (
    <ScrollView className="max-h-[45%] shrink-0 grow-0 bg-page">
      <View className={`gap-2 p-3 ${settling ? 'pointer-events-none' : ''}`}>
        {ringing.map((reminder) => (
          <ReminderCard key={reminder.id} reminder={reminder} onTap={() => setSettling(true)} />
        ))}
      </View>
    </ScrollView>
  );
}
