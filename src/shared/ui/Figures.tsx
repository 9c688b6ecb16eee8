import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ThemedText } from './ThemedText';

export interface Figure {
  label: string;
  value: string;
  unit?: string;
}

/** A line of small labelled numbers under a rule, at the foot of a card. */
export function Figures({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2 border-t border-line pt-3">
      {figures.map(({ label, value, unit }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}${unit ? ` ${unit}` : ''}`}
          className="max-w-full grow items-center"
        >
          <ThemedText size="caption" colour="soft" className="text-center">
            {label}
          </ThemedText>
          <ThemedText size="lead">{value}</ThemedText>
          {unit ? (
            <ThemedText size="caption" colour="soft">
              {unit}
            </ThemedText>
          ) : null}
        </View>
      ))}
    </View>
  );
}
