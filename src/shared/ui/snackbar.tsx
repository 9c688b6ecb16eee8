import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useScreenShown } from '@/shared/hooks/useScreenShown';
import { explainError } from '@/shared/utils/errors';

import { ActionButton } from './ActionButton';
import { RoundButton } from './RoundButton';
import { ThemedText } from './ThemedText';

interface Message {
  text: string;
  action?: { label: string; run: () => unknown };
}

const READING_TIME_MS = 5000;
const DECIDING_TIME_MS = 15_000;
const ABOVE_TAB_BAR = 96;

const useMessage = create<{ message?: Message }>(() => ({}));

export const hideMessage = (): void => useMessage.setState({ message: undefined });

/** Says what just happened, optionally with Undo or another follow-up. */
export function showMessage(text: string, action?: Message['action']): void {
  useMessage.setState({ message: { text, action } });
}

export const showFailure = (error: unknown): void => showMessage(explainError(error));

const useLift = create(() => ({ lift: 0 }));

/** For what sits on the tab bar and must stay in sight: messages appear above it. */
export function UnderMessages({ children }: { children: ReactNode }): ReactElement {
  const [height, setHeight] = useState(0);
  const shown = useScreenShown();
  useEffect(() => {
    useLift.setState({ lift: shown ? height : 0 });
    return () => useLift.setState({ lift: 0 });
  }, [shown, height]);
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>
  );
}

export function SnackbarHost(): ReactElement | null {
  const { message } = useMessage();
  const { lift } = useLift();
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(message?.text);
  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(hideMessage, message.action ? DECIDING_TIME_MS : READING_TIME_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  const { text, action } = message;
  const follow = (run: () => unknown): void => {
    hideMessage();
    Promise.resolve().then(run).catch(showFailure);
  };
  return (
    <View
      role="status"
      className="absolute inset-x-5 flex-row flex-wrap items-center justify-end gap-x-1 rounded-card border border-link bg-tint py-1 pl-4 shadow-low"
      style={{ bottom: bottom + ABOVE_TAB_BAR + lift }}
    >
      <ThemedText size="detail" className="shrink grow py-1 basis-[8rem]">
        {text}
      </ThemedText>
      {action && (
        <ActionButton look="link" compact label={action.label} onPress={() => follow(action.run)} />
      )}
      <RoundButton on="card" icon="x" label="Dismiss" onPress={hideMessage} />
    </View>
  );
}
