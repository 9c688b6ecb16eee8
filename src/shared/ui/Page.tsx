import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FieldScroll } from './FieldScroll';
import { KeyboardSafe, PinnedFooter } from './KeyboardSafe';
import { PageHeader, type TitleBarProps } from './PageHeader';

interface Props extends TitleBarProps {
  /** Sits on the gradient, under the title. */
  headerContent?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A gradient header over scrolling cards. */
export function Page({ headerContent, footer, children, ...titleBar }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page">
      <KeyboardSafe>
        <PageHeader {...titleBar}>{headerContent}</PageHeader>
        <FieldScroll className="flex-1">
          <View className="gap-3 px-5 pt-3" style={{ paddingBottom: bottom + 32 }}>
            {children}
          </View>
        </FieldScroll>
        {footer ? <PinnedFooter>{footer}</PinnedFooter> : null}
      </KeyboardSafe>
    </View>
  );
}
