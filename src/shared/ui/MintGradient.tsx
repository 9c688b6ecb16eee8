import { LinearGradient } from 'expo-linear-gradient';
import { cssInterop } from 'nativewind';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { usePalette } from './theme/useTheme';

cssInterop(LinearGradient, { className: 'style' });

export function MintGradient(view: ViewProps): ReactElement {
  const palette = usePalette();
  return (
    <LinearGradient
      colors={[palette['header-top'], palette['header-foot']]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...view}
    />
  );
}
