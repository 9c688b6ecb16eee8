import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ActionButton } from './ActionButton';
import { ThemedText } from './ThemedText';

interface Props {
  title?: string;
  /** A link beside the title. */
  action?: { label: string; onPress: () => void; spokenLabel?: string };
  children: ReactNode;
}

/** A white card, usually titled, that holds rows or text. */
export function Panel({ title, action, children }: Props): ReactElement {
  return (
    <View className="gap-2 rounded-card bg-card p-4 shadow-low">
      {title !== undefined && (
        <View
          className={`flex-row flex-wrap items-center justify-between gap-x-2 ${action ? '-my-2' : 'pb-1'}`}
        >
          <ThemedText role="heading" aria-level={2} weight="strong" className="shrink">
            {title}
          </ThemedText>
          {action && <ActionButton look="link" compact {...action} />}
        </View>
      )}
      {children}
    </View>
  );
}
