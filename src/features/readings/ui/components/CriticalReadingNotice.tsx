import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useOpenProfile, useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { useMinute } from '@/shared/hooks/useClock';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { showFailure, UnderMessages } from '@/shared/ui/snackbar';
import { ThemedText } from '@/shared/ui/ThemedText';
import { nameMoment } from '@/shared/utils/dateWords';

import { criticalReadings, dismissCriticalReadings } from '../../application/criticalReading';
import { bannerFor } from '../../domain/assess';
import { DANGERS } from '../../domain/category';
import { describeValue } from '../../domain/wording';
import { CriticalBanner } from './CriticalBanner';

// More would crowd out the screen. The rest follow once these have been seen.
const SHOWN_AT_ONCE = 3;

/** Keeps the critical banner in sight after Save, on whichever tab the person returns to. */
export function CriticalReadingNotice(): ReactElement | null {
  const db = useDb();
  const profile = useOpenProfile();
  const now = useMinute();
  // With large text the banners would otherwise leave nothing of the screen.
  const maxHeight = useWindowDimensions().height / 2;
  const { data = [] } = useProfileQuery(['criticalReadings'], () =>
    criticalReadings(db, profile.id),
  );
  const shown = data.filter((reading) => bannerFor(reading, now)).slice(0, SHOWN_AT_ONCE);
  if (shown.length === 0) return null;
  const groups = DANGERS.map((danger) => ({
    danger,
    readings: shown.filter((reading) => bannerFor(reading, now) === danger),
  })).filter(({ readings }) => readings.length > 0);
  return (
    <UnderMessages>
      <ScrollView
        tabIndex={0}
        className="bg-page"
        style={{ maxHeight }}
        contentContainerClassName="gap-1 px-3 pb-4 pt-2"
      >
        {groups.map(({ danger, readings }) => (
          <CriticalBanner key={danger} danger={danger}>
            <View className="flex-row flex-wrap items-center justify-between gap-2 pl-8">
              <View className="shrink">
                {readings.map((reading) => (
                  <ThemedText key={reading.id} size="detail" colour="crimson-ink">
                    {describeValue(reading, profile)} · {nameMoment(reading.takenAt)}
                  </ThemedText>
                ))}
              </View>
              <ActionButton
                // The next readings get a new button, which a double tap does not reach.
                key={readings[0]?.id}
                look="danger"
                compact
                label="Got it"
                spokenLabel={groups.length > 1 ? `Got it, very ${danger}` : undefined}
                onPress={() => dismissCriticalReadings(db, profile.id, readings).catch(showFailure)}
              />
            </View>
          </CriticalBanner>
        ))}
      </ScrollView>
    </UnderMessages>
  );
}
