import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ThemedText } from './ThemedText';

interface Props {
  /** Those with nothing to say are left out. */
  lines: readonly (string | false | undefined)[];
  size?: 'caption' | 'detail';
}

export function Remarks({ lines, size = 'detail' }: Props): ReactElement | null {
  const said = lines.filter((line) => typeof line === 'string');
  if (said.length === 0) return null;
  return (
    <View className="gap-0.5">
      {said.map((line) => (
        <ThemedText key={line} size={size} colour="soft">
          {line}
        </ThemedText>
      ))}
    </View>
  );
}
