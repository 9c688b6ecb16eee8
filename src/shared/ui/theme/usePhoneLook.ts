import { rem } from 'nativewind';
import { useLayoutEffect } from 'react';
import { Appearance } from 'react-native';

import { useTextScale } from './useTextScale';
import { useThemeChoice } from './useTheme';

/** Makes widths in rem grow with the phone's text, and its keyboard and dialogs follow the theme. */
export function usePhoneLook(): void {
  const textScale = useTextScale();
  const { choice } = useThemeChoice();
  useLayoutEffect(() => rem.set(16 * textScale), [textScale]);
  useLayoutEffect(
    () => Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),
    [choice],
  );
}
