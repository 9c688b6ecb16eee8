import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from './Icon';
import { MintGradient } from './MintGradient';
import { RoundButton } from './RoundButton';
import { ThemedText } from './ThemedText';

/** The button that says whose logbook this is. Every header ends with it. */
export const LogbookOwnerContext = createContext<ReactNode>(null);

export interface TitleBarProps {
  /** Text, or a control that stands in for the title. */
  title: ReactNode;
  onBack?: () => void;
  /** Round buttons before the owner's. */
  actions?: ReactNode;
}

export function TitleBar({
  title,
  onBack,
  actions,
  back = { icon: 'arrow-left', label: 'Back' },
}: TitleBarProps & { back?: { icon: IconName; label: string } }): ReactElement {
  return (
    <View className="min-h-12 flex-row flex-wrap content-center items-center justify-end gap-x-3 gap-y-1">
      {onBack && <RoundButton {...back} onPress={onBack} />}
      <View className="shrink grow basis-[6rem]">
        {typeof title === 'string' ? (
          <ThemedText
            role="heading"
            aria-level={1}
            size="title"
            weight="strong"
            colour="header-ink"
          >
            {title}
          </ThemedText>
        ) : (
          title
        )}
      </View>
      <View className="max-w-full flex-row flex-wrap justify-end gap-2">
        {actions}
        {useContext(LogbookOwnerContext)}
      </View>
    </View>
  );
}

/** The gradient at the top of a page, clear of the status bar. */
export function HeaderGround({ children }: { children: ReactNode }): ReactElement {
  return (
    <MintGradient
      className="gap-3 overflow-hidden rounded-b-header px-5 pb-5"
      style={{ paddingTop: useSafeAreaInsets().top + 16 }}
    >
      {children}
    </MintGradient>
  );
}

/** A title bar on the gradient, with room under it for a search box or segments. */
export function PageHeader({
  children,
  ...titleBar
}: TitleBarProps & { children?: ReactNode }): ReactElement {
  return (
    <HeaderGround>
      <TitleBar {...titleBar} />
      {children}
    </HeaderGround>
  );
}
