import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/shared/utils/tone';

import { usePalette } from './theme/useTheme';
import { ThemedText } from './ThemedText';

/** A word on its colour: a category or a dose's status. */
export function Badge({ label, tone }: { label: string; tone: Tone }): ReactElement {
  return (
    <View
      className="max-w-full rounded-card px-3 py-1"
      style={{ backgroundColor: usePalette()[`${tone}-fill`] }}
    >
      <ThemedText size="detail" weight="strong" colour={`${tone}-ink`}>
        {label}
      </ThemedText>
    </View>
  );
}
