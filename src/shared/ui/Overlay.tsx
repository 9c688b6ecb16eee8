import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FieldScroll } from './FieldScroll';
import { KeyboardSafe, PinnedFooter } from './KeyboardSafe';
import { AwayCover } from './privatePage';
import { RoundButton } from './RoundButton';
import { ThemeScope } from './theme/ThemeScope';
import { ThemedText } from './ThemedText';
import { TapArea } from './Touchable';

export interface OverlayProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The sheet that rises over a dimmed page. Screens use `BottomSheet` and `confirm`. */
export function Overlay({ title, onClose, footer, children }: OverlayProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <View className="flex-1 bg-scrim">
          <KeyboardSafe>
            <View className="flex-1 justify-end" style={{ paddingTop: top + 24 }}>
              <View className="z-10 w-full max-w-app shrink self-center rounded-t-header bg-card">
                <View className="flex-row items-center gap-2 pl-5 pr-3 pt-3">
                  <ThemedText
                    role="heading"
                    aria-level={2}
                    size="lead"
                    weight="strong"
                    className="min-w-0 flex-1"
                  >
                    {title}
                  </ThemedText>
                  <RoundButton on="card" icon="x" label="Close" onPress={onClose} />
                </View>
                <FieldScroll className="shrink grow-0">
                  <View className="gap-3 px-5 py-2">{children}</View>
                </FieldScroll>
                <PinnedFooter>{footer}</PinnedFooter>
              </View>
              <TapArea onPress={onClose} className="absolute inset-0" />
            </View>
          </KeyboardSafe>
          <AwayCover />
        </View>
      </ThemeScope>
    </Modal>
  );
}
