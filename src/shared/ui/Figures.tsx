import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ThemedText } from './ThemedText';

export interface Figure {
  label: string;
  value: string;
  unit?: string;
}

interface Props {
  figures: readonly Figure[];
  /** Without the rule, for the top of a card. */
  bare?: boolean;
}

/** A line of small labelled numbers under a rule, at the foot of a card. */
export function Figures({ figures, bare }: Props): ReactElement {
  return (
    <View className={`flex-row flex-wrap gap-2 ${bare ? '' : 'border-t border-line pt-3'}`}>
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
          <ThemedText size="lead" className="text-center">
            {value}
          </ThemedText>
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
