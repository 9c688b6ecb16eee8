import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ThemedText } from './ThemedText';

interface Props {
  label: string;
  done: number;
  total: number;
}

export function ProgressLine({ label, done, total }: Props): ReactElement {
  const percent = total > 0 ? Math.min(100, Math.round((100 * done) / total)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1"
    >
      <ThemedText size="detail" colour="soft">
        {label}
      </ThemedText>
      <View className="h-2 overflow-hidden rounded-full bg-line">
        <View className="h-2 rounded-full bg-link" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
