import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OwnerButton } from '@/features/profiles/ui/components/OwnerButton';
import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { useMinute } from '@/shared/hooks/useClock';
import { RoundButton } from '@/shared/ui/RoundButton';
import { ThemedText } from '@/shared/ui/ThemedText';
import { weekdayAndDate } from '@/shared/utils/dateWords';
import { clockOf, localDay, toZonedTime, type ClockTime } from '@/shared/utils/days';

const partOfDay = (time: ClockTime): string =>
  time < '12:00' ? 'morning' : time < '17:00' ? 'afternoon' : 'evening';

export function Greeting(): ReactElement {
  const navigation = useNavigation();
  const { name } = useOpenProfile();
  const now = useMinute();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <OwnerButton />
      <View className="shrink grow basis-[8rem]">
        <ThemedText role="heading" aria-level={1} size="lead" weight="strong" colour="header-ink">
          Good {partOfDay(clockOf(toZonedTime(now)))}, {name}
        </ThemedText>
        <ThemedText size="detail" colour="header-ink">
          {weekdayAndDate(localDay(now))}
        </ThemedText>
      </View>
      <RoundButton
        icon="settings"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}
