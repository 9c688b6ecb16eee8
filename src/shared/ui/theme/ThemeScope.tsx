import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { PALETTES, type Palette } from './tokens';
import { usePhoneLook } from './usePhoneLook';
import { useScheme } from './useTheme';

const variablesOf = (palette: Palette): ReturnType<typeof vars> =>
  vars(Object.fromEntries(Object.entries(palette).map(([name, colour]) => [`--${name}`, colour])));

const VARIABLES = { light: variablesOf(PALETTES.light), dark: variablesOf(PALETTES.dark) };

/** Gives the colour classes inside it their light or dark values. */
export function ThemeScope({ children }: { children: ReactNode }): ReactElement {
  usePhoneLook();
  return (
    <View className="flex-1" style={VARIABLES[useScheme()]}>
      {children}
    </View>
  );
}
