import { LinearGradient } from 'expo-linear-gradient';
import { cssInterop } from 'nativewind';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { usePalette } from './theme/useTheme';

cssInterop(LinearGradient, { className: 'style' });

/** A `level` one runs straight across, so that one placed under another shows no seam. */
export function MintGradient({ level, ...view }: ViewProps & { level?: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <LinearGradient
      colors={[palette['header-top'], palette['header-foot']]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: level ? 0 : 1 }}
      {...view}
    />
  );
}
