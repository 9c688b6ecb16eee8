import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MintGradient } from '@/shared/ui/MintGradient';

interface Props {
  header: ReactNode;
  children: ReactNode;
}

/** Home's header scrolls away, so the status bar keeps a strip of the gradient to itself. */
export function HomeFrame({ header, children }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page">
      <MintGradient level style={{ height: top }} />
      <ScrollView className="flex-1">
        <MintGradient level className="gap-3 overflow-hidden rounded-b-header px-5 py-4">
          {header}
        </MintGradient>
        <View className="gap-3 px-5 pb-8 pt-3">{children}</View>
      </ScrollView>
    </View>
  );
}
