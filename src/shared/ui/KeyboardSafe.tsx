import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps its content above the keyboard. Android draws edge to edge, so it needs this as iOS does. */
export function KeyboardSafe({ children }: { children: ReactNode }): ReactElement {
  // The keyboard covers the home bar, whose room the content has already left.
  const offset = -useSafeAreaInsets().bottom;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={offset} className="flex-1">
      {children}
    </KeyboardAvoidingView>
  );
}

/** Holds the main button under the scrolling content, clear of the home bar. */
export function PinnedFooter({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="gap-2 px-5 pt-2" style={{ paddingBottom: useSafeAreaInsets().bottom + 12 }}>
      {children}
    </View>
  );
}
