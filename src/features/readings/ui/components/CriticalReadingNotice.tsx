import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenProfile, useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { showFailure, UnderMessages } from '@/shared/ui/snackbar';
import { ThemedText } from '@/shared/ui/ThemedText';
import { nameMoment } from '@/shared/utils/dateWords';

import { criticalReading, dismissCriticalReading } from '../../application/criticalReading';
import { describeValue } from '../../domain/wording';
import { CriticalBanner } from './CriticalBanner';

/** Keeps the critical banner in sight after Save, on whichever tab the person returns to. */
export function CriticalReadingNotice(): ReactElement | null {
  const db = useDb();
  const profile = useOpenProfile();
  const today = useCurrentDay();
  const { data: reading } = useProfileQuery(['criticalReading', today], () =>
    criticalReading(db, profile.id),
  );
  if (!reading) return null;
  return (
    <UnderMessages>
      <View className="bg-page px-3 pb-4 pt-2">
        <CriticalBanner reading={reading}>
          <View className="flex-row flex-wrap items-center justify-between gap-2 pl-8">
            <ThemedText size="detail" colour="crimson-ink" className="shrink">
              {describeValue(reading, profile)} · {nameMoment(reading.takenAt)}
            </ThemedText>
            <ActionButton
              look="danger"
              compact
              label="Got it"
              onPress={() => dismissCriticalReading(db, profile.id).catch(showFailure)}
            />
          </View>
        </CriticalBanner>
      </View>
    </UnderMessages>
  );
}
