import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ThemedText } from '@/shared/ui/ThemedText';

import { initialsOf } from '../../domain/profile';

export function Avatar({ name }: { name: string }): ReactElement {
  return (
    <View aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-main">
      <ThemedText
        size="lead"
        weight="strong"
        colour="main-ink"
        maxFontSizeMultiplier={1.4}
        numberOfLines={1}
      >
        {initialsOf(name)}
      </ThemedText>
    </View>
  );
}
