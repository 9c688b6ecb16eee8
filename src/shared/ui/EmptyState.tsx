import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

interface Props {
  icon: IconName;
  text: string;
  /** The way forward, usually a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, text, children }: Props): ReactElement {
  return (
    <View className="items-center gap-3 px-2 py-6">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-tint">
        <Icon name={icon} size={28} colour="link" />
      </View>
      <ThemedText colour="soft" className="max-w-full text-center">
        {text}
      </ThemedText>
      {children}
    </View>
  );
}
