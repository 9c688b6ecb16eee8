import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { ThemedText } from '@/shared/ui/ThemedText';

/** The title of the screens that come before any logbook. */
export function AppName(): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-12 w-12 items-center justify-center rounded-full bg-card">
        <Icon name="droplet" size={22} colour="link" />
      </View>
      <ThemedText
        role="heading"
        aria-level={1}
        size="title"
        weight="strong"
        colour="header-ink"
        className="flex-1"
      >
        BP Sugar Logbook
      </ThemedText>
    </View>
  );
}
