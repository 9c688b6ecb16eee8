import type { ReactElement, ReactNode, Ref } from 'react';
import { View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FieldScroll } from './FieldScroll';
import { KeyboardSafe, PinnedFooter } from './KeyboardSafe';
import { MintGradient } from './MintGradient';
import { TitleBar, type TitleBarProps } from './PageHeader';

interface Props extends TitleBarProps {
  /** A form closes; one step of several goes back. */
  leaves?: 'close' | 'back';
  /** The main button, which stays above the keyboard. */
  footer: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A white sheet over the gradient. */
export function FormPage({
  leaves = 'close',
  footer,
  scrollRef,
  children,
  ...titleBar
}: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-card">
      <KeyboardSafe>
        <MintGradient className="px-5 pb-14" style={{ paddingTop: top + 16 }}>
          <TitleBar
            {...titleBar}
            back={leaves === 'close' ? { icon: 'x', label: 'Close' } : undefined}
          />
        </MintGradient>
        <View className="-mt-10 flex-1 overflow-hidden rounded-t-sheet bg-card">
          <FieldScroll ref={scrollRef} className="flex-1">
            <View className="gap-3 px-5 pb-4 pt-6">{children}</View>
          </FieldScroll>
          <PinnedFooter>{footer}</PinnedFooter>
        </View>
      </KeyboardSafe>
    </View>
  );
}
