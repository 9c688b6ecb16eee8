import { rem } from 'nativewind';
import { useLayoutEffect } from 'react';
import { Appearance, useWindowDimensions } from 'react-native';

import { MAX_TEXT_SCALE } from './tokens';
import { useThemeChoice } from './useTheme';

/** Makes widths in rem grow with the phone's text, and its keyboard and dialogs follow the theme. */
export function usePhoneLook(): void {
  const { fontScale } = useWindowDimensions();
  const { choice } = useThemeChoice();
  useLayoutEffect(() => rem.set(16 * Math.min(fontScale, MAX_TEXT_SCALE)), [fontScale]);
  useLayoutEffect(
    () => Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),
    [choice],
  );
}
